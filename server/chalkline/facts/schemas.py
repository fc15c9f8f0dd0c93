from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from chalkline.matches.schemas import Match, Team
from chalkline.schemas import ApiModel


class MatchResult(StrEnum):
    WIN = auto()
    DRAW = auto()
    LOSS = auto()


class FactCategory(StrEnum):
    GOALS = auto()
    FORM = auto()
    DEFENCE = auto()
    HEAD_TO_HEAD = auto()


class FormResult(ApiModel):
    match_id: str
    kickoff_utc: datetime
    opponent: Team
    is_home: bool
    goals_for: int
    goals_against: int
    result: MatchResult


class HeadToHead(ApiModel):
    """Counts cover every stored meeting. Home and away are the teams of the coming match."""

    home_win_count: int
    draw_count: int
    away_win_count: int
    meetings: list[Match] = Field(description="Newest first, at most 5.")


class PreMatchFact(ApiModel):
    match_id: str
    team_id: str | None
    category: FactCategory
    text: str


class PreMatch(ApiModel):
    home_form: list[FormResult] = Field(description="Oldest first, at most 5.")
    away_form: list[FormResult] = Field(description="Oldest first, at most 5.")
    head_to_head: HeadToHead
    facts: list[PreMatchFact]
