from uuid import UUID
from zlib import crc32

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.imports.errors import InvalidImportError
from chalkline.imports.formats import parse_upload
from chalkline.imports.models import ImportRow, UploadRow
from chalkline.imports.schemas import MatchOverrides
from chalkline.jobs.leases import claim_job
from chalkline.jobs.models import JobState
from chalkline.matches.match_files import MatchFileError, ingest_match_file
from chalkline.matches.models import TeamRow
from chalkline.matches.records import TeamRecord

MAX_ATTEMPT_COUNT = 3
DEFAULT_TEAM_COLOURS = ("#D1242F", "#0969DA", "#1A7F37", "#BF8700", "#8250DF", "#E16F24", "#1B9AAA", "#BF3989")


async def run_import(session_factory: SessionFactory, settings: Settings, import_id: UUID) -> None:
    """Store the match and the import's result in one transaction.

    An unexpected error, such as a lost database connection, leaves the import pending for another attempt.
    """
    async with session_factory() as session:
        job = await claim_job(session, ImportRow, import_id, settings.job_lease_seconds)
        if job is None:
            return
        try:
            await store_match(session, job)
            job.finish_job()
        except (InvalidImportError, MatchFileError) as error:
            await session.rollback()
            job.finish_job(error=str(error))
        await session.exec(delete(UploadRow).where(col(UploadRow.import_id) == import_id))
        await session.commit()


async def store_match(session: AsyncSession, job: ImportRow) -> None:
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        raise InvalidImportError(f"The worker stopped during each of {MAX_ATTEMPT_COUNT} attempts. See its log.")
    upload = await session.get_one(UploadRow, job.id)
    overrides = MatchOverrides.model_validate(job.overrides)
    parsed_match = parse_upload(job.format, upload.events_content, upload.lineups_content, overrides)
    match_file = parsed_match.match_file
    for team in match_file.teams:
        team.colour_hex = team.colour_hex or await choose_team_colour(session, team)

    result = await ingest_match_file(session, match_file)
    await require_newest_upload(session, job, match_file.match.id)
    job.match_id = match_file.match.id
    job.kept_event_count = result.event_count
    job.skipped_event_count = parsed_match.skipped_event_count
    job.changed_event_count = result.added_count + result.corrected_count + result.retracted_count


async def choose_team_colour(session: AsyncSession, team: TeamRecord) -> str:
    """Return the stored colour, or for a new team one that its id selects."""
    stored_colour = (await session.exec(select(TeamRow.colour_hex).where(TeamRow.id == team.id))).first()
    return stored_colour or DEFAULT_TEAM_COLOURS[crc32(team.id.encode()) % len(DEFAULT_TEAM_COLOURS)]


async def require_newest_upload(session: AsyncSession, job: ImportRow, match_id: str) -> None:
    """Tasks can finish out of order. The caller holds the ingest lock, so no other import commits meanwhile."""
    statement = select(ImportRow.id).where(
        ImportRow.match_id == match_id, ImportRow.state == JobState.SUCCEEDED, ImportRow.received_at > job.received_at
    )
    if newer_id := (await session.exec(statement)).first():
        raise InvalidImportError(f"Import {newer_id} has already stored a later upload of match {match_id!r}.")
