"""Stores the feed's competitions and fixture lists."""

import logging
from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.matches.enums import STARTED_STATUSES, DataSource
from chalkline.matches.ingest import (
    MatchDelivery,
    apply_delivery,
    create_match_row,
    get_fixture_fields,
    update_match_fields,
)
from chalkline.matches.models import CompetitionRow, MatchRow, TeamRow
from chalkline.matches.records import CompetitionRecord, MatchRecord

logger = logging.getLogger(__name__)


async def store_competition(session: AsyncSession, record: CompetitionRecord, sort_index: int) -> None:
    await session.merge(CompetitionRow(source=DataSource.FEED, sort_index=sort_index, **dict(record)))


async def apply_listed_state(session: AsyncSession, match: MatchRow, record: MatchRecord, revision: int) -> None:
    """Apply the list's score and status only while no event is stored, so that a score never precedes its goal."""
    has_started = record.status in STARTED_STATUSES or record.last_event_seq > 0
    is_never_fetched = match.feed_synced_at is None
    if is_never_fetched or not (has_started or match.status in STARTED_STATUSES):
        await apply_delivery(session, match, MatchDelivery(record), revision)
    if is_never_fetched:
        has_started = has_started or match.status in STARTED_STATUSES
        match.is_backfilled = not has_started
    if has_started and record.signature != match.synced_signature:
        match.is_sync_due = True


async def store_fixtures(
    session: AsyncSession,
    competition: CompetitionRecord,
    records: Sequence[MatchRecord],
    revision: int,
) -> None:
    """Add and update the listed matches. Matches that are no longer listed, such as last season's, stay stored."""
    team_ids = {team_id for record in records for team_id in (record.home_team_id, record.away_team_id)}
    known_team_ids = set(await session.exec(select(TeamRow.id).where(col(TeamRow.id).in_(team_ids))))
    records_by_id = {record.id: record for record in records}
    stored_matches = await session.exec(select(MatchRow).where(col(MatchRow.id).in_(records_by_id)))
    matches_by_id = {match.id: match for match in stored_matches}

    for record in records_by_id.values():
        if not {record.home_team_id, record.away_team_id} <= known_team_ids:
            logger.warning("Skipped match id=%r of competition %r: a team is not listed", record.id, competition.id)
            continue
        match = matches_by_id.get(record.id)
        if match is None:
            match = create_match_row(competition, record, DataSource.FEED)
            match.revision = revision
            session.add(match)
        if match.source == DataSource.FEED:
            update_match_fields(match, get_fixture_fields(competition, record), revision)
            await apply_listed_state(session, match, record, revision)
