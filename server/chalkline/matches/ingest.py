"""Stores records from the feed and from imports. The caller starts with `begin_ingest` and commits."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.clock import get_current_time
from chalkline.matches.enums import DataSource
from chalkline.matches.event_log import LogSummary, append_events, summarize_log
from chalkline.matches.lifecycle import MatchClock, resolve_period, resolve_status
from chalkline.matches.models import (
    MatchRow,
    MatchState,
    PastMatchStateRow,
    PlayerRow,
    RevisionCounterRow,
    TeamRow,
)
from chalkline.matches.parameters import MAX_DELAY_SECONDS
from chalkline.matches.records import (
    CompetitionRecord,
    EventRecord,
    MatchRecord,
    PlayerRecord,
    PossessionRecord,
    RetractionRecord,
    TeamRecord,
)
from chalkline.matches.search import normalize_search_text

PAST_STATE_RETENTION = timedelta(seconds=MAX_DELAY_SECONDS + 60)


@dataclass(frozen=True)
class MatchDelivery:
    """What one fetch or file says about a match. A part that is None or empty leaves the stored part as it is."""

    record: MatchRecord | None = None
    players: Sequence[PlayerRecord] = ()
    possession: Sequence[PossessionRecord] = ()
    events: Sequence[EventRecord | RetractionRecord] = ()
    # The highest seq delivered, invalid records included.
    last_seq: int = 0


async def begin_ingest(session: AsyncSession) -> int:
    """Take the ingest lock until the transaction ends, and return the revision of its changes."""
    revision = col(RevisionCounterRow.revision)
    result = await session.exec(update(RevisionCounterRow).values(revision=revision + 1).returning(revision))
    return int(result.scalar_one())


async def store_teams(session: AsyncSession, records: Iterable[TeamRecord]) -> None:
    records_by_id = {record.id: record for record in records}
    rows = {row.id: row for row in await session.exec(select(TeamRow).where(col(TeamRow.id).in_(records_by_id)))}
    for record in records_by_id.values():
        fields = {**dict(record), "search_text": normalize_search_text(f"{record.name} / {record.short_name}")}
        if record.id in rows:
            rows[record.id].sqlmodel_update(fields)
        else:
            session.add(TeamRow(**fields))
    await session.flush()


def get_fixture_fields(competition: CompetitionRecord, record: MatchRecord) -> dict[str, Any]:
    return {
        "competition_id": competition.id,
        "season_id": competition.season_id,
        "season_label": competition.season_label,
        "kickoff_utc": record.kickoff_utc,
        "venue": record.venue,
        "home_team_id": record.home_team_id,
        "away_team_id": record.away_team_id,
    }


def create_match_row(competition: CompetitionRecord, record: MatchRecord, source: DataSource) -> MatchRow:
    """Return a row without a known state: the first delivery that is applied to it is not held back."""
    return MatchRow(
        id=record.id,
        source=source,
        is_backfilled=False,
        updated_at=get_current_time(),
        **get_fixture_fields(competition, record),
    )


def update_match_fields(match: MatchRow, fields: dict[str, Any], revision: int) -> None:
    if any(getattr(match, name) != value for name, value in fields.items()):
        match.sqlmodel_update({**fields, "revision": revision})


async def store_lineups(session: AsyncSession, match: MatchRow, records: Sequence[PlayerRecord], revision: int) -> None:
    players = list({record.id: record for record in records}.values())
    statement = select(PlayerRow).where(PlayerRow.match_id == match.id).order_by(col(PlayerRow.sort_index))
    if players == [PlayerRecord.model_validate(row) for row in await session.exec(statement)]:
        return
    await session.exec(delete(PlayerRow).where(col(PlayerRow.match_id) == match.id))
    session.add_all(
        PlayerRow(match_id=match.id, sort_index=index, search_text=normalize_search_text(player.name), **dict(player))
        for index, player in enumerate(players)
    )
    update_match_fields(match, {"lineup_version": match.lineup_version + 1}, revision)


async def replace_state(session: AsyncSession, match: MatchRow, changes: dict[str, Any], revision: int) -> None:
    """Apply `changes` to the match's state, and keep the previous state for delayed viewers."""
    previous_state = {name: getattr(match, name) for name in MatchState.model_fields}
    if previous_state | changes == previous_state:
        return
    now = get_current_time()
    # A state without its event log was never true, so delayed viewers start from the first complete one.
    if match.is_backfilled:
        session.add(PastMatchStateRow(match_id=match.id, revision=revision, replaced_at=now, **previous_state))
        is_expired = col(PastMatchStateRow.replaced_at) < now - PAST_STATE_RETENTION
        await session.exec(delete(PastMatchStateRow).where(is_expired).execution_options(synchronize_session=False))
    match.sqlmodel_update({**changes, "updated_at": now, "revision": revision})


async def apply_delivery(session: AsyncSession, match: MatchRow, delivery: MatchDelivery, revision: int) -> None:
    """Store `delivery`. Applying the same delivery again changes nothing."""
    changes: dict[str, Any] = {"last_event_seq": max(match.last_event_seq, delivery.last_seq)}
    if record := delivery.record:
        update_match_fields(match, {"kickoff_utc": record.kickoff_utc, "venue": record.venue}, revision)
        if "coordinates_normalized" in record.model_fields_set:
            match.coordinates_normalized = record.coordinates_normalized
        changes |= {"minute": record.minute, "home_score": record.home_score, "away_score": record.away_score}
    if delivery.players:
        await store_lineups(session, match, delivery.players, revision)
    if delivery.possession:
        samples = sorted(delivery.possession, key=lambda sample: sample.minute)
        changes["home_share_by_minute"] = {str(sample.minute): sample.home_share for sample in samples}

    has_new_events = await append_events(session, match, delivery.events) > 0
    summary = await summarize_log(session, match) if changes["last_event_seq"] else LogSummary()
    status = resolve_status(match.status, record.status if record else None, has_new_events)
    previous_clock = MatchClock(match.status, match.period if match.is_backfilled else None)
    minute = changes.get("minute", match.minute)
    changes |= {
        "status": status,
        "period": resolve_period(previous_clock, status, minute, summary.last_period, summary.last_minute),
        "home_shootout_score": summary.home_shootout_score,
        "away_shootout_score": summary.away_shootout_score,
    }
    await replace_state(session, match, changes, revision)
