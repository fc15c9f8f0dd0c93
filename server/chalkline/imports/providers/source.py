from dataclasses import dataclass, field
from datetime import datetime

from kloppy.domain import EventDataset

from chalkline.imports.errors import InvalidImportError

# The type of the event that opens a period, in Opta and Stats Perform files.
PERIOD_START_TYPE_ID = 32


@dataclass(frozen=True)
class MatchHeader:
    """What a provider's files state about the match and kloppy's model omits.

    All ids are the provider's own.
    """

    match_id: str
    kickoff_utc: datetime | None = None
    competition_name: str | None = None
    competition_country: str | None = None
    season_label: str | None = None
    venue: str | None = None
    team_short_names: dict[str, str] = field(default_factory=dict)
    team_colours: dict[str, str] = field(default_factory=dict)
    player_names: dict[str, str] = field(default_factory=dict)
    # In the provider's words, such as "Goalkeeper".
    substitute_positions: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class ProviderMatch:
    """`dataset` is in Opta's coordinate system, in the acting team's direction of attack."""

    header: MatchHeader
    dataset: EventDataset


def require_same_match(events_match_id: str, lineups_match_id: str) -> None:
    if events_match_id != lineups_match_id:
        raise InvalidImportError(
            f"eventsFile is of match {events_match_id!r}, but lineupsFile is of match {lineups_match_id!r}"
        )


def require_kickoff(started_periods: set[int]) -> None:
    if not started_periods:
        raise InvalidImportError("eventsFile has no start of a period. Upload it after kick-off.")


def require_periods(started_periods: set[int], dataset: EventDataset) -> None:
    """kloppy silently drops the events of a period that the lineups file does not list."""
    if missing_periods := started_periods - {period.id for period in dataset.metadata.periods}:
        raise InvalidImportError(
            f"eventsFile has period {min(missing_periods)}, but lineupsFile does not. Upload a newer lineupsFile."
        )
