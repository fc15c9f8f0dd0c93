import asyncio
from uuid import UUID

import pytest

from chalkline.config import Settings
from chalkline.feedback.models import FeedbackRow
from chalkline.jobs.broker import get_broker_url
from chalkline.jobs.leases import claim_job
from chalkline.jobs.queue import JobQueue
from chalkline.main import JOB_TABLES
from tests.harness.jobs import build_feedback, take_queued_tasks
from tests.harness.server_process import find_free_port

pytestmark = pytest.mark.anyio


@pytest.fixture
async def lost_job_id(client, settings):
    """A pending job whose message was lost."""
    await client.post("/feedback", json=build_feedback())
    [(_, job_id)] = take_queued_tasks(settings)
    return job_id


@pytest.fixture
def list_enqueued_ids(app, settings):
    async def list_enqueued_ids():
        await app.state.job_queue.enqueue_due_jobs()
        return [job_id for _, job_id in take_queued_tasks(settings)]

    return list_enqueued_ids


async def test_lost_job_is_enqueued_again(lost_job_id, list_enqueued_ids, advance_clock):
    advance_clock(minutes=1)

    assert await list_enqueued_ids() == [lost_job_id]


async def test_retry_delay_grows_with_the_age_of_the_job(lost_job_id, list_enqueued_ids, advance_clock):
    advance_clock(minutes=10)
    await list_enqueued_ids()

    advance_clock(minutes=5)

    assert await list_enqueued_ids() == []


async def test_retry_delay_is_at_most_15_minutes(lost_job_id, list_enqueued_ids, advance_clock):
    advance_clock(days=3)
    await list_enqueued_ids()

    advance_clock(minutes=15)

    assert await list_enqueued_ids() == [lost_job_id]


async def test_leased_job_is_not_enqueued(lost_job_id, list_enqueued_ids, advance_clock, session_factory):
    async with session_factory() as session:
        await claim_job(session, FeedbackRow, UUID(lost_job_id), lease_seconds=600)

    advance_clock(minutes=1)

    assert await list_enqueued_ids() == []


async def test_several_processes_enqueue_a_job_once(lost_job_id, advance_clock, settings, session_factory):
    queues = [JobQueue(settings, session_factory, JOB_TABLES) for _ in range(3)]
    advance_clock(minutes=1)

    await asyncio.gather(*(queue.enqueue_due_jobs() for queue in queues))

    assert len(take_queued_tasks(settings)) == 1


async def test_job_survives_an_unreachable_broker(app, client, settings, list_enqueued_ids, advance_clock):
    working_queue = app.state.job_queue
    unreachable = settings.model_copy(update={"broker_url": f"redis://127.0.0.1:{find_free_port()}"})
    app.state.job_queue = JobQueue(unreachable, app.state.session_factory, JOB_TABLES)
    feedback = build_feedback()
    (await client.post("/feedback", json=feedback)).raise_for_status()

    app.state.job_queue = working_queue
    advance_clock(minutes=1)

    assert await list_enqueued_ids() == [feedback["id"]]


def test_default_broker_is_a_file_beside_the_database():
    settings = Settings(database_url="sqlite:////data/chalkline.db", broker_url=None)

    assert get_broker_url(settings) == "sqla+sqlite:////data/chalkline.db-broker"
