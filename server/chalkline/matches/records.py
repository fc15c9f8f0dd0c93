"""Validated input of the ingest code, in the feed contract's format. Unknown fields are ignored."""

from datetime import UTC, datetime
from typing import Annotated, Any, Self

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints, model_validator

from chalkline.database import MAX_INTEGER
from chalkline.matches.enums import CardColour, CoverageLevel, EventOutcome, EventType, MatchStatus, Position, SetPiece
from chalkline.schemas import ApiModel

MAX_ID_LENGTH = 128
# PostgreSQL cannot store NUL, and a slash cannot be part of a path parameter.
TEXT_PATTERN = r"^[^\x00]*$"
PATH_ID_PATTERN = r"^[^\x00/]+$"
MAX_MINUTE = 200
EARLIEST_INSTANT = datetime(1850, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)
EVENT_TYPES_WITHOUT_COORDINATES = (EventType.CARD, EventType.SUBSTITUTION)


def clamp_coordinate(value: float) -> float:
    return min(max(value, 0.0), 100.0)


def convert_to_utc(instant: datetime) -> datetime:
    if not EARLIEST_INSTANT <= instant <= LATEST_INSTANT:
        raise ValueError(f"year must be between {EARLIEST_INSTANT.year} and {LATEST_INSTANT.year}")
    return instant.astimezone(UTC)


def assume_utc(instant: datetime) -> datetime:
    return convert_to_utc(instant if instant.tzinfo else instant.replace(tzinfo=UTC))


def discard_unknown_status(value: object) -> object:
    return value if value in list(MatchStatus) else None


Id = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH, pattern=TEXT_PATTERN)]
PathId = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH, pattern=PATH_ID_PATTERN)]
OptionalId = Annotated[Id | None, BeforeValidator(lambda value: value or None)]
Text = Annotated[str, StringConstraints(max_length=200, pattern=TEXT_PATTERN)]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Coordinate = Annotated[float, Field(allow_inf_nan=False), AfterValidator(clamp_coordinate)]
Minute = Annotated[int, Field(ge=0, le=MAX_MINUTE)]
Score = Annotated[int, Field(ge=0, le=999)]
Seq = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class Record(ApiModel):
    @model_validator(mode="before")
    @classmethod
    def discard_null_fields(cls, data: Any) -> Any:
        """A null field takes its default, like an absent one."""
        return {name: value for name, value in data.items() if value is not None} if isinstance(data, dict) else data


class CompetitionRecord(Record):
    id: PathId
    name: Text
    country: Text
    season_id: Id
    season_label: Text
    coverage_level: CoverageLevel


class TeamRecord(Record):
    id: Id
    name: Text
    short_name: Text
    colour_hex: Text


class PlayerRecord(Record):
    id: Id
    name: Text
    team_id: Id
    shirt_number: int = Field(ge=0, le=999)
    position: Position
    is_starter: bool = True


class MatchRecord(Record):
    id: PathId
    competition_id: PathId
    kickoff_utc: Annotated[datetime, AfterValidator(assume_utc)]
    home_team_id: Id
    away_team_id: Id
    status: Annotated[MatchStatus | None, BeforeValidator(discard_unknown_status)] = None
    minute: Minute | None = None
    home_score: Score
    away_score: Score
    venue: Text = ""
    last_event_seq: Seq = 0
    coordinates_normalized: bool = True

    @property
    def signature(self) -> str:
        """The values whose change in a fixture list means that the match has to be fetched."""
        return f"{self.status} {self.home_score}-{self.away_score} {self.last_event_seq}"


class SequencedRecord(Record):
    seq: Seq


class RetractionRecord(SequencedRecord):
    """The fields that identify a retraction. The rest is taken from the stored event."""

    id: Id


class EventRecord(SequencedRecord):
    id: Id
    period: int = Field(ge=1, le=5)
    minute: Minute
    second: int = Field(ge=0, le=59)
    team_id: Id
    player_id: OptionalId = None
    type: EventType
    outcome: EventOutcome
    x: Coordinate
    y: Coordinate
    end_x: Coordinate | None = None
    end_y: Coordinate | None = None
    card_colour: CardColour | None = None
    related_player_id: OptionalId = None
    set_piece: SetPiece | None = None
    is_deleted: bool = False
    is_own_goal: bool = False
    is_header: bool = False

    @model_validator(mode="before")
    @classmethod
    def fill_meaningless_coordinates(cls, data: Any) -> Any:
        if isinstance(data, dict) and data.get("type") in EVENT_TYPES_WITHOUT_COORDINATES:
            return {**data, "x": data.get("x") or 0, "y": data.get("y") or 0}
        return data

    @model_validator(mode="after")
    def discard_partial_end_point(self) -> Self:
        if (self.end_x is None) != (self.end_y is None):
            self.end_x = self.end_y = None
        return self


class PossessionRecord(Record):
    minute: Minute
    home_share: float = Field(ge=0, le=1)


class MatchFile(ApiModel):
    """A complete copy of one match. `teams` is home, away; `events` is the delivery log."""

    competition: CompetitionRecord
    teams: tuple[TeamRecord, TeamRecord]
    match: MatchRecord
    players: list[PlayerRecord]
    events: list[EventRecord | RetractionRecord]
    possession: list[PossessionRecord]
