"""Earlier results. A pre-match needs dozens, so they are read as a few columns and not as snapshots."""

from datetime import datetime
from typing import NamedTuple

import sqlalchemy
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.facts.schemas import MatchResult
from chalkline.matches.enums import MatchStatus
from chalkline.matches.models import MatchRow
from chalkline.matches.snapshots import load_past_states

# With `status = 'finished'`, SQLite walks the status index over every stored result in place of the team indexes.
IS_FINISHED = col(MatchRow.status).not_in([status for status in MatchStatus if status != MatchStatus.FINISHED])


class TeamScore(NamedTuple):
    """A final score from one team's side."""

    is_home: bool
    goals_for: int
    goals_against: int

    @property
    def result(self) -> MatchResult:
        """A match decided by a shoot-out counts as a draw, as in official records."""
        if self.goals_for == self.goals_against:
            return MatchResult.DRAW
        return MatchResult.WIN if self.goals_for > self.goals_against else MatchResult.LOSS


class StoredResult(NamedTuple):
    """The fields are columns of `MatchRow`."""

    id: str
    kickoff_utc: datetime
    home_team_id: str
    away_team_id: str
    home_score: int
    away_score: int

    def get_team_score(self, team_id: str) -> TeamScore:
        if team_id == self.home_team_id:
            return TeamScore(True, self.home_score, self.away_score)
        return TeamScore(False, self.away_score, self.home_score)

    def get_opponent_id(self, team_id: str) -> str:
        return self.away_team_id if team_id == self.home_team_id else self.home_team_id


async def load_results(
    session: AsyncSession, condition: sqlalchemy.ColumnElement[bool], limit: int | None, delay_seconds: int
) -> list[StoredResult]:
    """Return the matches that meet `condition` and had finished `delay_seconds` ago, newest first."""
    statement = (
        sqlalchemy.select(*(getattr(MatchRow, name) for name in StoredResult._fields))
        .where(condition, IS_FINISHED)
        .order_by(col(MatchRow.kickoff_utc).desc())
        .limit(limit)
    )
    connection = await session.connection()
    results = [StoredResult(*row) for row in await connection.execute(statement)]
    past_states = await load_past_states(session, [result.id for result in results], delay_seconds)
    delayed_results = []
    for result in results:
        state = past_states.get(result.id)
        if state is None:
            delayed_results.append(result)
        elif state.status == MatchStatus.FINISHED:
            delayed_results.append(result._replace(home_score=state.home_score, away_score=state.away_score))
    return delayed_results
