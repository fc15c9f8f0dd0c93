"""The Celery worker: `celery --app chalkline.worker worker`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

import chalkline.tables  # noqa: F401
from chalkline.accounts.tasks import send_password_reset
from chalkline.config import Settings, load_settings
from chalkline.database import SessionFactory, open_database
from chalkline.feedback.tasks import deliver_feedback
from chalkline.imports.tasks import run_import
from chalkline.jobs.broker import TaskName, create_celery_app

Argument = TypeVar("Argument")

settings = load_settings()
app = create_celery_app(settings)


async def run_job(job: Callable[[SessionFactory, Settings, Argument], Awaitable[None]], argument: Argument) -> None:
    async with open_database(settings.database_url) as session_factory:
        await job(session_factory, settings, argument)


@app.task(name=TaskName.DELIVER_FEEDBACK.value)
def deliver_feedback_task(feedback_id: str) -> None:
    asyncio.run(run_job(deliver_feedback, UUID(feedback_id)))


@app.task(name=TaskName.RUN_IMPORT.value)
def run_import_task(import_id: str) -> None:
    asyncio.run(run_job(run_import, UUID(import_id)))


@app.task(name=TaskName.SEND_PASSWORD_RESET.value)
def send_password_reset_task(email: str) -> None:
    asyncio.run(run_job(send_password_reset, email))
