import asyncio
from uuid import UUID

import pytest

from chalkline.feedback.tasks import deliver_feedback
from tests.harness.jobs import build_feedback
from tests.harness.server_process import find_free_port
from tests.harness.viewers import get_json

pytestmark = pytest.mark.anyio


@pytest.fixture
def send_feedback(client, run_queued_tasks):
    async def send_feedback(**fields):
        (await client.post("/feedback", json=build_feedback(**fields))).raise_for_status()
        await run_queued_tasks()

    return send_feedback


async def test_feedback_is_mailed_with_the_app_version(smtp, send_feedback):
    await send_feedback(message="Más estadísticas ⚽", appVersion="2.0.1")

    [mail] = smtp.mails
    assert mail["To"].addresses[0].addr_spec == "feedback@example.com"
    assert mail.get_body().get_content() == "App version: 2.0.1\nWritten: 2026-01-10 15:00 UTC\n\nMás estadísticas ⚽"


async def test_message_goes_only_in_a_plain_text_body(smtp, send_feedback):
    message = "Hi\r\nBcc: other@example.com\r\n.\r\n<b>{{ 7 * 7 }}</b>"

    await send_feedback(message=message)

    [mail] = smtp.mails
    [part] = mail.iter_parts()
    assert (part.get_content_type(), part.get_content().endswith(message)) == ("text/plain", True)
    assert not any("other@example.com" in value for value in mail.values())


async def test_mailed_feedback_is_listed_as_succeeded(smtp, send_feedback, operator_client):
    await send_feedback()

    [feedback] = await get_json(operator_client, "/feedback")
    assert (feedback["state"], feedback["attemptCount"], feedback["error"]) == ("succeeded", 1, None)


async def test_duplicate_tasks_send_one_mail(smtp, client, session_factory, settings):
    feedback = build_feedback()
    await client.post("/feedback", json=feedback)

    await asyncio.gather(*(deliver_feedback(session_factory, settings, UUID(feedback["id"])) for _ in range(3)))
    await deliver_feedback(session_factory, settings, UUID(feedback["id"]))

    assert len(smtp.mails) == 1


async def test_refused_mail_is_delivered_later(smtp, send_feedback, app, advance_clock, run_queued_tasks):
    smtp.is_refusing = True
    await send_feedback()
    smtp.is_refusing = False

    advance_clock(minutes=1)
    await app.state.job_queue.enqueue_due_jobs()
    await run_queued_tasks()

    assert len(smtp.mails) == 1


async def test_unreachable_smtp_server_is_reported(smtp, settings, send_feedback, operator_client):
    settings.smtp_port = find_free_port()

    await send_feedback()

    [feedback] = await get_json(operator_client, "/feedback")
    assert feedback["state"] == "pending"
    assert f"port {settings.smtp_port}" in feedback["error"]


async def test_stalled_smtp_server_times_out_within_the_lease(smtp, settings, send_feedback, operator_client):
    settings.job_lease_seconds = 0.4
    smtp.is_stalling = True

    await send_feedback()

    [feedback] = await get_json(operator_client, "/feedback")
    assert (feedback["state"], feedback["error"]) == ("pending", "The SMTP server did not answer within 0.2 seconds")


async def test_feedback_waits_for_smtp_settings(send_feedback, operator_client):
    await send_feedback()

    [feedback] = await get_json(operator_client, "/feedback")
    assert (feedback["state"], feedback["error"]) == ("pending", "SMTP_HOST is not set")
