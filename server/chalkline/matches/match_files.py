"""Ingests a complete copy of a match, by appending its difference from the stored events."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlmodel import func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.matches.enums import DataSource
from chalkline.matches.event_log import build_event, load_latest_versions
from chalkline.matches.ingest import (
    MatchDelivery,
    apply_delivery,
    begin_ingest,
    create_match_row,
    get_fixture_fields,
    store_teams,
    update_match_fields,
)
from chalkline.matches.models import CompetitionRow, MatchRow
from chalkline.matches.records import EventRecord, MatchFile, RetractionRecord


class MatchFileError(ValueError):
    """The file cannot be stored. The message is meant for the operator."""


@dataclass(frozen=True)
class MatchFileResult:
    event_count: int
    added_count: int
    corrected_count: int
    retracted_count: int


def select_current_events(match_file: MatchFile) -> list[EventRecord]:
    """Return the latest version of each event of the two teams, in order of first delivery, without retracted ones."""
    team_ids = (match_file.match.home_team_id, match_file.match.away_team_id)
    latest_records = {
        record.id: record
        for record in sorted(match_file.events, key=lambda record: record.seq)
        if isinstance(record, RetractionRecord) or record.team_id in team_ids
    }
    return [record for record in latest_records.values() if isinstance(record, EventRecord) and not record.is_deleted]


def assign_seqs(
    records: Iterable[EventRecord | RetractionRecord], after_seq: int
) -> list[EventRecord | RetractionRecord]:
    return [record.model_copy(update={"seq": seq}) for seq, record in enumerate(records, after_seq + 1)]


async def store_competition(session: AsyncSession, match_file: MatchFile) -> None:
    """An imported competition follows its latest match. The feed's competitions are left as they are."""
    record = match_file.competition
    competition = await session.get(CompetitionRow, record.id)
    if competition is None:
        session.add(CompetitionRow(source=DataSource.IMPORT, **dict(record)))
    elif competition.source == DataSource.IMPORT:
        statement = select(func.max(MatchRow.kickoff_utc)).where(MatchRow.competition_id == record.id)
        latest_kickoff = (await session.exec(statement)).one()
        if latest_kickoff is None or match_file.match.kickoff_utc >= latest_kickoff:
            competition.sqlmodel_update(dict(record))


async def is_feed_team(session: AsyncSession, team_id: str) -> bool:
    is_playing = or_(MatchRow.home_team_id == team_id, MatchRow.away_team_id == team_id)
    statement = select(MatchRow.id).where(is_playing, MatchRow.source == DataSource.FEED).limit(1)
    return (await session.exec(statement)).first() is not None


async def store_fixture(session: AsyncSession, match_file: MatchFile, revision: int) -> MatchRow:
    record = match_file.match
    if {team.id for team in match_file.teams} != {record.home_team_id, record.away_team_id}:
        raise MatchFileError("The ids in teams must be match.homeTeamId and match.awayTeamId.")
    match = await session.get(MatchRow, record.id, populate_existing=True)
    if match and match.source == DataSource.FEED:
        raise MatchFileError(f"Match {record.id!r} comes from the feed, so an import cannot replace it.")
    await store_competition(session, match_file)
    await store_teams(session, [team for team in match_file.teams if not await is_feed_team(session, team.id)])
    if match is None:
        match = create_match_row(match_file.competition, record, DataSource.IMPORT)
        match.revision = revision
        session.add(match)
        await session.flush()
    update_match_fields(match, get_fixture_fields(match_file.competition, record), revision)
    match.coordinates_normalized = record.coordinates_normalized
    return match


async def ingest_match_file(session: AsyncSession, match_file: MatchFile) -> MatchFileResult:
    """Store `match_file` without committing. The session holds the ingest lock until it commits or rolls back."""
    revision = await begin_ingest(session)
    match = await store_fixture(session, match_file, revision)

    latest_versions = await load_latest_versions(session, match.id)
    stored_events = {event_id: event for event_id, event in latest_versions.items() if not event.is_deleted}
    current_records = select_current_events(match_file)
    changed_records = [
        record
        for record in current_records
        if (stored := stored_events.get(record.id)) is None
        or stored != build_event(match, record.model_copy(update={"seq": stored.seq}), stored.first_seq)
    ]
    current_ids = {record.id for record in current_records}
    retractions = [RetractionRecord(id=event_id, seq=0) for event_id in stored_events if event_id not in current_ids]

    events = assign_seqs([*changed_records, *retractions], match.last_event_seq)
    last_seq = match.last_event_seq + len(events)
    delivery = MatchDelivery(match_file.match, match_file.players, match_file.possession, events, last_seq)
    await apply_delivery(session, match, delivery, revision)
    match.is_backfilled = True

    corrected_count = sum(record.id in stored_events for record in changed_records)
    return MatchFileResult(
        event_count=len(current_records),
        added_count=len(changed_records) - corrected_count,
        corrected_count=corrected_count,
        retracted_count=len(retractions),
    )
