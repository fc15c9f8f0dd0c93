"""Maps a provider's match to a match file."""

from hashlib import sha256

from kloppy.domain import EventDataset, Period
from pydantic import ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from chalkline.imports.errors import InvalidImportError
from chalkline.imports.match_file import ParsedMatch
from chalkline.imports.providers.events import map_event, qualify_id
from chalkline.imports.providers.lineups import map_players, map_team
from chalkline.imports.providers.source import MatchHeader, ProviderMatch
from chalkline.imports.schemas import MatchOverrides
from chalkline.matches.enums import CoverageLevel, EventType, MatchStatus
from chalkline.matches.lifecycle import SHOOTOUT_PERIOD
from chalkline.matches.parsing import parse_records
from chalkline.matches.records import CompetitionRecord, EventRecord, Instant, MatchFile, MatchRecord, Text
from chalkline.schemas import ApiModel


class MatchDetails(ApiModel):
    """The values that come from the form, or else from the header."""

    model_config = ConfigDict(str_strip_whitespace=True)

    competition_name: Text
    competition_country: Text
    season_label: Text
    kickoff_utc: Instant
    venue: Text = ""


def map_match(provider_match: ProviderMatch, overrides: MatchOverrides) -> ParsedMatch:
    header, dataset = provider_match.header, provider_match.dataset
    provider = dataset.metadata.provider
    home, away = dataset.metadata.teams
    home_team = map_team(home, provider, header, overrides.home_colour)
    away_team = map_team(away, provider, header, overrides.away_colour)
    match_id = qualify_id(provider, header.match_id)
    details = _merge_details(header, overrides)
    competition = _map_competition(details)
    events = _map_events(dataset, match_id)
    status = _get_status(dataset.metadata.periods)
    home_score, away_score = _count_score(events, home_team.id)

    match = MatchRecord(
        id=match_id,
        competition_id=competition.id,
        kickoff_utc=details.kickoff_utc,
        home_team_id=home_team.id,
        away_team_id=away_team.id,
        status=status,
        minute=events[-1].minute if events and status == MatchStatus.LIVE else None,
        home_score=home_score,
        away_score=away_score,
        venue=details.venue,
    )
    match_file = MatchFile(
        competition=competition,
        teams=(home_team, away_team),
        match=match,
        players=[*map_players(home, provider, header), *map_players(away, provider, header)],
        events=[*events],
        possession=[],
    )
    return ParsedMatch(match_file, skipped_event_count=len(dataset.events) - len(events))


def _map_competition(details: MatchDetails) -> CompetitionRecord:
    """The name and country identify a competition, so that matches from several providers can share one."""
    digest = sha256(f"{details.competition_country}\n{details.competition_name}".casefold().encode()).hexdigest()
    return CompetitionRecord(
        id=f"import-{digest[:12]}",
        name=details.competition_name,
        country=details.competition_country,
        season_id=details.season_label,
        season_label=details.season_label,
        coverage_level=CoverageLevel.FULL,
    )


def _map_events(dataset: EventDataset, match_id: str) -> list[EventRecord]:
    mapped_events = filter(None, (map_event(event, dataset.metadata.provider) for event in dataset.events))
    raw_records = [{**fields, "seq": seq} for seq, fields in enumerate(mapped_events, start=1)]
    return parse_records(EventRecord, raw_records, f"match {match_id}")


def _get_status(periods: list[Period]) -> MatchStatus:
    last_period = periods[-1]
    if last_period.end_timestamp is None:
        return MatchStatus.LIVE
    return {1: MatchStatus.HALFTIME, 3: MatchStatus.LIVE}.get(last_period.id, MatchStatus.FINISHED)


def _count_score(events: list[EventRecord], home_team_id: str) -> tuple[int, int]:
    """Count the goals, because kloppy's score can be missing or include a shoot-out."""
    goals = [event for event in events if event.type == EventType.GOAL and event.period != SHOOTOUT_PERIOD]
    home_score = sum((goal.team_id == home_team_id) != goal.is_own_goal for goal in goals)
    return home_score, len(goals) - home_score


def _merge_details(header: MatchHeader, overrides: MatchOverrides) -> MatchDetails:
    values = {name: getattr(overrides, name) or getattr(header, name) for name in MatchDetails.model_fields}
    try:
        return MatchDetails.model_validate({to_camel(name): value for name, value in values.items() if value})
    except ValidationError as error:
        field_names = ", ".join(str(entry["loc"][0]) for entry in error.errors())
        raise InvalidImportError(f"The files lack these values. Send them as form fields: {field_names}") from error
