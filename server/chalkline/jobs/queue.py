"""The web process's side of the jobs: it sends pending rows to the broker until they are finished."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlmodel import col, select, update

from chalkline.clock import get_current_time
from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.jobs.broker import TaskName, create_celery_app
from chalkline.jobs.models import JobRow, JobState

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY = timedelta(minutes=15)
BATCH_SIZE = 100


class JobQueue:
    def __init__(
        self, settings: Settings, session_factory: SessionFactory, tables: Mapping[TaskName, type[JobRow]]
    ) -> None:
        self._celery_app = create_celery_app(settings)
        self._min_retry_delay = timedelta(seconds=settings.job_retry_seconds)
        self._session_factory = session_factory
        self._tables = tables

    async def send_task(self, task_name: TaskName, argument: str) -> bool:
        """Return whether the broker accepted the message."""
        try:
            await asyncio.to_thread(self._publish_message, task_name, argument)
        except Exception as error:
            logger.warning("The broker did not accept task %s: %s", task_name, error)
            return False
        return True

    async def enqueue_due_jobs(self) -> None:
        """Send new jobs, and again those whose attempt failed or whose message or worker was lost."""
        for task_name, table in self._tables.items():
            for job_id in await self._reserve_due_jobs(table):
                if not await self.send_task(task_name, str(job_id)):
                    break

    def _publish_message(self, task_name: TaskName, argument: str) -> None:
        with self._celery_app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            self._celery_app.send_task(task_name, args=[argument], connection=connection)

    async def _reserve_due_jobs(self, table: type[JobRow]) -> list[UUID]:
        """Move each due job's `enqueue_at` forward, and return those that no other process moved first."""
        now = get_current_time()
        is_due = (
            col(table.state) == JobState.PENDING,
            col(table.enqueue_at) <= now,
            col(table.lease_expires_at) <= now,
        )
        due_jobs = select(table.id, table.received_at).where(*is_due).order_by(col(table.received_at)).limit(BATCH_SIZE)
        job_ids = []
        async with self._session_factory() as session:
            for job_id, received_at in (await session.exec(due_jobs)).all():
                # A delay as long as the job's age is an exponential backoff.
                delay = max(self._min_retry_delay, min(now - received_at, MAX_RETRY_DELAY))
                result = await session.exec(
                    update(table).where(col(table.id) == job_id, *is_due).values(enqueue_at=now + delay)
                )
                if result.rowcount:
                    job_ids.append(job_id)
            await session.commit()
        return job_ids


async def get_job_queue(request: Request) -> JobQueue:
    job_queue: JobQueue = request.app.state.job_queue
    return job_queue


JobQueueDependency = Annotated[JobQueue, Depends(get_job_queue)]
