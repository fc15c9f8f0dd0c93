"""The lists of the read API."""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.errors import ApiError
from chalkline.matches.enums import IN_PLAY_STATUSES
from chalkline.matches.models import CompetitionRow, MatchRow, PastMatchStateRow, PlayerRow
from chalkline.matches.schemas import Competition, Match, Player
from chalkline.matches.snapshots import MatchSnapshot, load_matches, load_snapshot

MATCHES_BY_KICKOFF = select(MatchRow).order_by(col(MatchRow.kickoff_utc), col(MatchRow.id))


async def require_competition(session: AsyncSession, competition_id: str) -> CompetitionRow:
    competition = await session.get(CompetitionRow, competition_id)
    if competition is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "competition_not_found", f"No competition has id {competition_id!r}.")
    return competition


async def require_snapshot(session: AsyncSession, match_id: str, delay_seconds: int) -> MatchSnapshot:
    snapshot = await load_snapshot(session, match_id, delay_seconds)
    if snapshot is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "match_not_found", f"No match has id {match_id!r}.")
    return snapshot


async def load_competitions(session: AsyncSession) -> list[Competition]:
    statement = select(CompetitionRow).order_by(
        col(CompetitionRow.source), col(CompetitionRow.sort_index), col(CompetitionRow.name)
    )
    return [Competition.model_validate(row) for row in await session.exec(statement)]


async def load_kickoffs(session: AsyncSession, competition_id: str) -> list[datetime]:
    competition = await require_competition(session, competition_id)
    statement = (
        select(MatchRow.kickoff_utc)
        .where(MatchRow.competition_id == competition_id, MatchRow.season_id == competition.season_id)
        .distinct()
        .order_by(col(MatchRow.kickoff_utc))
    )
    return list(await session.exec(statement))


async def load_fixtures(
    session: AsyncSession, competition_id: str, start: datetime, end: datetime, delay_seconds: int
) -> list[Match]:
    await require_competition(session, competition_id)
    statement = MATCHES_BY_KICKOFF.where(
        MatchRow.competition_id == competition_id, MatchRow.kickoff_utc >= start, MatchRow.kickoff_utc < end
    )
    return await load_matches(session, statement, delay_seconds)


async def load_live_matches(session: AsyncSession, delay_seconds: int) -> list[Match]:
    recently_in_play_ids = select(PastMatchStateRow.match_id).where(col(PastMatchStateRow.status).in_(IN_PLAY_STATUSES))
    statement = MATCHES_BY_KICKOFF.where(
        or_(col(MatchRow.status).in_(IN_PLAY_STATUSES), col(MatchRow.id).in_(recently_in_play_ids))
    )
    return [
        match for match in await load_matches(session, statement, delay_seconds) if match.status in IN_PLAY_STATUSES
    ]


async def load_matches_by_id(session: AsyncSession, match_ids: Sequence[str], delay_seconds: int) -> list[Match]:
    return await load_matches(session, MATCHES_BY_KICKOFF.where(col(MatchRow.id).in_(match_ids)), delay_seconds)


async def load_players(session: AsyncSession, match_id: str) -> list[Player]:
    statement = select(PlayerRow).where(PlayerRow.match_id == match_id).order_by(col(PlayerRow.sort_index))
    return [Player.model_validate(row) for row in await session.exec(statement)]
