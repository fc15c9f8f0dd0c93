"""Fixtures for operators, mail and jobs. The broker is SQLite, or Redis when TEST_BROKER_URL is set."""

import asyncio
from email import message_from_bytes, policy
from uuid import UUID, uuid4

import httpx2
import pytest
from aiosmtpd.smtp import SMTP
from fastapi_users.schemas import BaseUserCreate

from chalkline.accounts.manager import open_operator_manager
from chalkline.accounts.tasks import send_password_reset
from chalkline.feedback.tasks import deliver_feedback
from chalkline.imports.tasks import run_import
from chalkline.jobs.broker import TaskName, create_celery_app

OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "a password for tests"


class SmtpRecorder:
    def __init__(self):
        self.mails = []
        self.is_refusing = False
        self.is_stalling = False
        self.stalled_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_stalling:
            self.stalled_count += 1
            await asyncio.Event().wait()
        if self.is_refusing:
            return "451 Try again later"
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def smtp(settings):
    """Starts an SMTP server on a loopback port, and points `settings` at it."""
    recorder = SmtpRecorder()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(recorder, hostname="localhost"), "127.0.0.1", 0)
    settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
    settings.smtp_security = "none"
    settings.mail_from = "chalkline@example.com"
    settings.feedback_recipient = "feedback@example.com"
    yield recorder
    server.close()


def build_feedback(**fields):
    return {
        "id": str(uuid4()),
        "message": "Hello",
        "appVersion": "1.2.3",
        "createdAt": "2026-01-10T15:00:00Z",
        **fields,
    }


def take_queued_tasks(settings):
    """Remove every message from the broker, and return each as its task's name and argument."""
    tasks = []
    with create_celery_app(settings).connection_for_read() as connection:
        while message := connection.default_channel.basic_get(settings.broker_namespace, no_ack=True):
            [argument], _, _ = message.decode()
            tasks.append((message.headers["task"], argument))
    return tasks


@pytest.fixture
def run_queued_tasks(app, settings, session_factory):
    """Does a worker's job inside the test's process."""

    async def run_queued_tasks():
        for task_name, argument in take_queued_tasks(settings):
            match task_name:
                case TaskName.DELIVER_FEEDBACK:
                    await deliver_feedback(session_factory, settings, UUID(argument))
                case TaskName.RUN_IMPORT:
                    await run_import(session_factory, settings, UUID(argument))
                case TaskName.SEND_PASSWORD_RESET:
                    await send_password_reset(session_factory, settings, argument)
        await app.state.change_watcher.check_for_changes()

    return run_queued_tasks


@pytest.fixture
async def operator(settings, session_factory):
    async with open_operator_manager(session_factory, settings) as manager:
        return await manager.create(BaseUserCreate(email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD))


async def log_in(client, username=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
    return await client.post("/auth/login", data={"username": username, "password": password})


@pytest.fixture
async def operator_client(app, operator):
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver") as client:
        token = (await log_in(client)).raise_for_status().json()["access_token"]
        client.headers["Authorization"] = f"Bearer {token}"
        yield client
