import asyncio

import pytest

from chalkline.scheduling import Scheduler
from tests.harness.viewers import wait_until

pytestmark = pytest.mark.anyio

INTERVAL_SECONDS = 0.001


@pytest.fixture
async def scheduler():
    scheduler = Scheduler()
    yield scheduler
    await scheduler.stop()


async def test_job_repeats_after_an_exception(scheduler, caplog):
    async def raise_error():
        raise ValueError("job failure")

    await scheduler.repeat_job(raise_error, INTERVAL_SECONDS)

    await wait_until(lambda: len(caplog.records) >= 2)
    assert "job failure" in caplog.text


async def test_running_job_is_not_started_again(scheduler):
    started_jobs = []

    async def run_blocked_job():
        started_jobs.append("blocked")
        await asyncio.Event().wait()

    async def run_quick_job():
        started_jobs.append("quick")

    await scheduler.repeat_job(run_blocked_job, INTERVAL_SECONDS)
    await scheduler.repeat_job(run_quick_job, INTERVAL_SECONDS)

    await wait_until(lambda: started_jobs.count("quick") >= 5)
    assert started_jobs.count("blocked") == 1
