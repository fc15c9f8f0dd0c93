"""Reads matches as they were `delay_seconds` ago. Every response that holds a match is built here."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy.orm import defer, joinedload
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from chalkline.clock import get_current_time
from chalkline.matches.enums import IN_PLAY_STATUSES
from chalkline.matches.models import EventRow, MatchRow, MatchState, PastMatchStateRow
from chalkline.matches.schemas import Competition, Match, PossessionSample, Team

STALE_AFTER = timedelta(minutes=30)

possession_adapter = TypeAdapter(list[PossessionSample])


@dataclass(frozen=True)
class MatchSnapshot:
    match: Match
    home_share_by_minute: dict[str, float]
    is_backfilled: bool
    # When a change that is already stored becomes visible at this delay.
    expires_at: datetime | None

    def serialize_possession(self) -> bytes:
        samples = [
            PossessionSample(match_id=self.match.id, minute=int(minute), home_share=home_share)
            for minute, home_share in self.home_share_by_minute.items()
        ]
        return possession_adapter.dump_json(samples)


def build_match(row: MatchRow, state: MatchState) -> Match:
    return Match(
        id=row.id,
        competition_id=row.competition_id,
        competition=Competition(
            id=row.competition.id,
            name=row.competition.name,
            country=row.competition.country,
            coverage_level=row.competition.coverage_level,
            season_id=row.season_id,
            season_label=row.season_label,
        ),
        kickoff_utc=row.kickoff_utc,
        venue=row.venue,
        home_team_id=row.home_team_id,
        away_team_id=row.away_team_id,
        home_team=Team.model_validate(row.home_team),
        away_team=Team.model_validate(row.away_team),
        log_id=row.log_id,
        lineup_version=row.lineup_version,
        status=state.status,
        minute=state.minute,
        period=state.period,
        home_score=state.home_score,
        away_score=state.away_score,
        home_shootout_score=state.home_shootout_score,
        away_shootout_score=state.away_shootout_score,
        last_event_seq=state.last_event_seq,
        updated_at=state.updated_at,
        fetched_at=state.updated_at,
        is_stale=state.status in IN_PLAY_STATUSES and get_current_time() - state.updated_at >= STALE_AFTER,
    )


async def load_past_states(
    session: AsyncSession, match_ids: Sequence[str], delay_seconds: int
) -> dict[str, PastMatchStateRow]:
    """Return the state `delay_seconds` ago of each of `match_ids` that has changed since."""
    if not delay_seconds:
        return {}
    instant = get_current_time() - timedelta(seconds=delay_seconds)
    first_replaced = (
        select(PastMatchStateRow.match_id, func.min(PastMatchStateRow.revision).label("revision"))
        .where(col(PastMatchStateRow.match_id).in_(match_ids), PastMatchStateRow.replaced_at > instant)
        .group_by(col(PastMatchStateRow.match_id))
        .subquery()
    )
    statement = select(PastMatchStateRow).where(
        PastMatchStateRow.match_id == first_replaced.c.match_id, PastMatchStateRow.revision == first_replaced.c.revision
    )
    return {state.match_id: state for state in await session.exec(statement)}


async def load_rows(
    session: AsyncSession, statement: SelectOfScalar[MatchRow], delay_seconds: int
) -> list[tuple[MatchRow, PastMatchStateRow | None]]:
    """Return each match with the state that it had `delay_seconds` ago, or None when that is its current state."""
    rows = (await session.exec(statement.options(joinedload("*")))).all()
    # Past states are read after the rows. In the other order, a change between the two reads would not be held back.
    past_states = await load_past_states(session, [row.id for row in rows], delay_seconds)
    return [(row, past_states.get(row.id)) for row in rows]


async def load_matches(session: AsyncSession, statement: SelectOfScalar[MatchRow], delay_seconds: int) -> list[Match]:
    without_possession = statement.options(defer(MatchRow.home_share_by_minute))  # type: ignore[arg-type]
    rows = await load_rows(session, without_possession, delay_seconds)
    return [build_match(row, past_state or row) for row, past_state in rows]


async def load_snapshot(session: AsyncSession, match_id: str, delay_seconds: int) -> MatchSnapshot | None:
    rows = await load_rows(session, select(MatchRow).where(MatchRow.id == match_id), delay_seconds)
    if not rows:
        return None
    [(row, past_state)] = rows
    state = past_state or row
    return MatchSnapshot(
        match=build_match(row, state),
        home_share_by_minute=state.home_share_by_minute,
        is_backfilled=row.is_backfilled,
        expires_at=past_state.replaced_at + timedelta(seconds=delay_seconds) if past_state else None,
    )


async def serialize_update(session: AsyncSession, snapshot: MatchSnapshot, after_seq: int) -> bytes:
    """Return a `MatchUpdate` as JSON.

    The log only grows, so the events up to the snapshot's `last_event_seq` always agree with its score.
    """
    match = snapshot.match
    payloads: Sequence[str] = ()
    if after_seq < match.last_event_seq:
        statement = (
            select(EventRow.payload)
            .where(EventRow.match_id == match.id, EventRow.seq > after_seq, EventRow.seq <= match.last_event_seq)
            .order_by(col(EventRow.seq))
        )
        payloads = (await session.exec(statement)).all()
    return b'{"match":%b,"possession":%b,"events":[%b]}' % (
        match.model_dump_json().encode(),
        snapshot.serialize_possession(),
        ",".join(payloads).encode(),
    )
