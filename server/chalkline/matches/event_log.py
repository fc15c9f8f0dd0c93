"""A match's append-only log of event versions."""

import logging
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import case, insert, update
from sqlmodel import col, func, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.matches.enums import EventType
from chalkline.matches.lifecycle import SHOOTOUT_PERIOD
from chalkline.matches.models import EventRow, MatchRow
from chalkline.matches.records import EventRecord, RetractionRecord
from chalkline.matches.schemas import MatchEvent

logger = logging.getLogger(__name__)

ROTATED_PERIODS = (2, 4)
COORDINATE_FIELDS = ("x", "y", "end_x", "end_y")
# Removes the binary noise of 100 - value without changing any value that a feed sends.
ROTATION_DECIMALS = 8


@dataclass(frozen=True)
class LogSummary:
    last_period: int = 0
    last_minute: int = 0
    home_shootout_score: int | None = None
    away_shootout_score: int | None = None


def build_event(match: MatchRow, record: EventRecord, first_seq: int) -> MatchEvent:
    fields = vars(record).copy()
    if not match.coordinates_normalized and record.period in ROTATED_PERIODS:
        for name in COORDINATE_FIELDS:
            if fields[name] is not None:
                fields[name] = round(100 - fields[name], ROTATION_DECIMALS)
    return MatchEvent(match_id=match.id, first_seq=first_seq, **fields)


def build_version(
    match: MatchRow, record: EventRecord | RetractionRecord, previous: MatchEvent | None
) -> MatchEvent | None:
    """Return the version that `record` adds after `previous`, or None when it does not apply to this match."""
    if isinstance(record, RetractionRecord):
        return previous.model_copy(update={"seq": record.seq, "is_deleted": True}) if previous else None
    if record.team_id not in (match.home_team_id, match.away_team_id):
        logger.warning("Skipped event id=%r of match %r: teamId=%r does not play", record.id, match.id, record.team_id)
        return None
    return build_event(match, record, previous.first_seq if previous else record.seq)


async def load_latest_versions(
    session: AsyncSession, match_id: str, event_ids: Collection[str] | None = None
) -> dict[str, MatchEvent]:
    """Return the latest version, retracted or not, of each of `event_ids` or of every event."""
    statement = select(EventRow.event_id, EventRow.payload).where(EventRow.match_id == match_id, EventRow.is_latest)
    if event_ids is not None:
        statement = statement.where(col(EventRow.event_id).in_(event_ids))
    return {event_id: MatchEvent.model_validate_json(payload) for event_id, payload in await session.exec(statement)}


async def append_events(
    session: AsyncSession, match: MatchRow, records: Sequence[EventRecord | RetractionRecord]
) -> int:
    """Store the records above the match's `last_event_seq`, and return how many versions were added."""
    records_by_seq = {record.seq: record for record in records if record.seq > match.last_event_seq}
    if not records_by_seq:
        return 0
    event_ids = {record.id for record in records_by_seq.values()}
    stored_versions = await load_latest_versions(session, match.id, event_ids) if match.last_event_seq else {}
    latest_versions = dict(stored_versions)
    new_versions = []
    for _seq, record in sorted(records_by_seq.items()):
        if version := build_version(match, record, latest_versions.get(record.id)):
            latest_versions[record.id] = version
            new_versions.append(version)
    if not new_versions:
        return 0

    replaced_seqs = [stored.seq for stored in stored_versions.values() if latest_versions[stored.id] is not stored]
    if replaced_seqs:
        is_replaced = (col(EventRow.match_id) == match.id) & col(EventRow.seq).in_(replaced_seqs)
        await session.exec(update(EventRow).where(is_replaced).values(is_latest=False))
    rows = [
        {
            "match_id": match.id,
            "seq": version.seq,
            "event_id": version.id,
            "is_latest": latest_versions[version.id] is version,
            "is_deleted": version.is_deleted,
            "period": version.period,
            "minute": version.minute,
            "team_id": version.team_id,
            "type": version.type,
            "payload": version.model_dump_json(exclude_defaults=True),
        }
        for version in new_versions
    ]
    connection = await session.connection()
    await connection.execute(insert(EventRow), rows)
    return len(rows)


async def summarize_log(session: AsyncSession, match: MatchRow) -> LogSummary:
    """Summarise the last period that has a current event."""
    is_goal = col(EventRow.type) == EventType.GOAL
    statement = (
        select(
            EventRow.period,
            func.max(EventRow.minute),
            func.count(case((is_goal & (col(EventRow.team_id) == match.home_team_id), 1))),
            func.count(case((is_goal & (col(EventRow.team_id) == match.away_team_id), 1))),
        )
        .where(EventRow.match_id == match.id, EventRow.is_latest, not_(EventRow.is_deleted))
        .group_by(col(EventRow.period))
        .order_by(col(EventRow.period).desc())
    )
    last_period_row = (await session.exec(statement)).first()
    if last_period_row is None:
        return LogSummary()
    period, minute, home_goal_count, away_goal_count = last_period_row
    if period == SHOOTOUT_PERIOD:
        return LogSummary(period, minute, home_goal_count, away_goal_count)
    return LogSummary(period, minute)
