"""Tables of competitions, teams, matches, lineups and events."""

from datetime import datetime
from typing import Any
from uuid import uuid4

from sqlalchemy import JSON, BigInteger, Index
from sqlmodel import Field, Relationship, SQLModel

from chalkline.database import create_enum_type
from chalkline.matches.enums import CoverageLevel, DataSource, EventType, MatchStatus, Position


class RevisionCounterRow(SQLModel, table=True):
    """A single row that every ingest transaction increments first.

    Its lock serialises ingest across processes, so revisions become visible in ascending order.
    """

    __tablename__ = "revision_counter"

    id: int = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)


class CompetitionRow(SQLModel, table=True):
    __tablename__ = "competitions"

    id: str = Field(primary_key=True)
    name: str
    country: str
    season_id: str
    season_label: str
    coverage_level: CoverageLevel = Field(sa_type=create_enum_type(CoverageLevel))
    source: DataSource = Field(sa_type=create_enum_type(DataSource))
    sort_index: int = 0


class TeamRow(SQLModel, table=True):
    __tablename__ = "teams"

    id: str = Field(primary_key=True)
    name: str
    short_name: str
    colour_hex: str
    search_text: str


class MatchState(SQLModel):
    """The columns of a match that the TV delay holds back."""

    status: MatchStatus = Field(default=MatchStatus.SCHEDULED, sa_type=create_enum_type(MatchStatus))
    minute: int | None = None
    period: int | None = None
    home_score: int = 0
    away_score: int = 0
    home_shootout_score: int | None = None
    away_shootout_score: int | None = None
    last_event_seq: int = 0
    home_share_by_minute: dict[str, float] = Field(default_factory=dict, sa_type=JSON)
    updated_at: datetime


def create_relationship(column_name: str) -> Any:
    """Return a read-only relationship of `MatchRow`, which a query has to load explicitly."""
    options = {"foreign_keys": f"MatchRow.{column_name}", "viewonly": True, "lazy": "raise"}
    return Relationship(sa_relationship_kwargs=options)


class MatchRow(MatchState, table=True):
    __tablename__ = "matches"
    __table_args__ = (
        Index(None, "competition_id", "kickoff_utc"),
        Index(None, "home_team_id", "kickoff_utc"),
        Index(None, "away_team_id", "kickoff_utc"),
        Index(None, "home_team_id", "away_team_id", "kickoff_utc"),
        Index(None, "status", "kickoff_utc"),
        Index(None, "is_sync_due", "kickoff_utc"),
    )

    id: str = Field(primary_key=True)
    source: DataSource = Field(sa_type=create_enum_type(DataSource))
    competition_id: str = Field(foreign_key="competitions.id")
    season_id: str
    season_label: str
    kickoff_utc: datetime = Field(index=True)
    venue: str
    home_team_id: str = Field(foreign_key="teams.id")
    away_team_id: str = Field(foreign_key="teams.id")
    coordinates_normalized: bool = True
    log_id: str = Field(default_factory=lambda: uuid4().hex)
    lineup_version: int = 0
    # The revision counter's value when the match last changed. Every worker watches this column.
    revision: int = Field(default=0, sa_type=BigInteger, index=True)
    # False for a match that had started when it was first listed, until its event log is stored.
    is_backfilled: bool = True
    # The fixture list differs from `synced_signature`, so the match has to be fetched.
    is_sync_due: bool = False
    # `MatchRecord.signature`, the feed's `lastEventSeq` and the time, all of the last successful fetch.
    synced_signature: str | None = None
    feed_event_seq: int | None = None
    feed_synced_at: datetime | None = None

    competition: CompetitionRow = create_relationship("competition_id")
    home_team: TeamRow = create_relationship("home_team_id")
    away_team: TeamRow = create_relationship("away_team_id")


class PastMatchStateRow(MatchState, table=True):
    """A state that a match had until `replaced_at`. It is kept for as long as the longest TV delay."""

    __tablename__ = "past_match_states"

    match_id: str = Field(primary_key=True, foreign_key="matches.id")
    revision: int = Field(primary_key=True, sa_type=BigInteger)
    replaced_at: datetime = Field(index=True)


class PlayerRow(SQLModel, table=True):
    """A player in one match's lineup. Team and shirt number belong to the match."""

    __tablename__ = "lineup_players"

    match_id: str = Field(primary_key=True, foreign_key="matches.id")
    id: str = Field(primary_key=True)
    name: str
    team_id: str
    shirt_number: int
    position: Position = Field(sa_type=create_enum_type(Position))
    is_starter: bool
    sort_index: int
    search_text: str


class EventRow(SQLModel, table=True):
    """One version of an event. A correction or retraction adds a row."""

    __tablename__ = "events"
    __table_args__ = ({"sqlite_with_rowid": False},)

    match_id: str = Field(primary_key=True, foreign_key="matches.id")
    seq: int = Field(primary_key=True)
    event_id: str
    is_latest: bool
    is_deleted: bool
    period: int
    minute: int
    team_id: str
    type: EventType = Field(sa_type=create_enum_type(EventType))
    # The `MatchEvent` as JSON. Responses join these strings without parsing them.
    payload: str
