from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.clock import get_current_time
from chalkline.jobs.models import JobRow, JobState

Job = TypeVar("Job", bound=JobRow)


async def claim_job(session: AsyncSession, table: type[Job], job_id: UUID, lease_seconds: float) -> Job | None:
    """Take the job's lease and commit. Return None if the job is finished or another task holds the lease."""
    now = get_current_time()
    result = await session.exec(
        update(table)
        .where(col(table.id) == job_id, col(table.state) == JobState.PENDING, col(table.lease_expires_at) <= now)
        .values(lease_expires_at=now + timedelta(seconds=lease_seconds), attempt_count=table.attempt_count + 1)
    )
    job = await session.get(table, job_id) if result.rowcount else None
    await session.commit()
    return job
