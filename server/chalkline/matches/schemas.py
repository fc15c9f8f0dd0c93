"""Response schemas of the read API."""

from datetime import datetime

from pydantic import Field

from chalkline.matches.enums import CardColour, CoverageLevel, EventOutcome, EventType, MatchStatus, Position, SetPiece
from chalkline.schemas import ApiModel


class Competition(ApiModel):
    id: str
    name: str
    country: str
    season_id: str
    season_label: str
    coverage_level: CoverageLevel


class Team(ApiModel):
    id: str
    name: str
    short_name: str
    colour_hex: str


class Player(ApiModel):
    id: str
    name: str
    team_id: str
    shirt_number: int
    position: Position
    is_starter: bool


class PossessionSample(ApiModel):
    match_id: str
    minute: int
    home_share: float


class Match(ApiModel):
    id: str
    competition_id: str
    competition: Competition
    kickoff_utc: datetime
    venue: str
    home_team_id: str
    away_team_id: str
    home_team: Team
    away_team: Team
    status: MatchStatus
    minute: int | None = Field(description="Elapsed match clock, like an event's minute.")
    period: int | None = Field(description="1 to 4, or 5 for a shoot-out. Null before kick-off.")
    home_score: int
    away_score: int
    home_shootout_score: int | None
    away_shootout_score: int | None
    last_event_seq: int = Field(description="The afterSeq of the next request, once this response's events are merged.")
    log_id: str = Field(description="Changes when the event log is rebuilt. A client then starts from afterSeq=0.")
    lineup_version: int = Field(description="Changes when the lineups change.")
    updated_at: datetime = Field(description="Time of the last event or change.")
    fetched_at: datetime = Field(description="Time at which the server stored this state of the match.")
    is_stale: bool = Field(description="In play, with no event or change for 30 minutes.")


class MatchEvent(ApiModel):
    """One version of an event. Fields at their default are omitted."""

    id: str
    match_id: str
    seq: int
    first_seq: int = Field(description="The seq at which this id first arrived.")
    period: int
    minute: int
    second: int
    team_id: str
    player_id: str | None = None
    type: EventType
    outcome: EventOutcome
    x: float
    y: float
    end_x: float | None = None
    end_y: float | None = None
    card_colour: CardColour | None = None
    related_player_id: str | None = None
    set_piece: SetPiece | None = None
    is_deleted: bool = False
    is_own_goal: bool = False
    is_header: bool = False


class MatchUpdate(ApiModel):
    """The events response and the socket message. `possession` always holds every sample."""

    match: Match
    possession: list[PossessionSample]
    events: list[MatchEvent]


class MatchDetail(ApiModel):
    match: Match
    players: list[Player]


class MatchSearchResult(ApiModel):
    match: Match
    players: list[Player] = Field(description="The lineup players whose name matches the query.")
