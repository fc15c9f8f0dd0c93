"""Runs the Celery worker as a process of its own."""

import subprocess
import sys

import pytest

from tests.harness.jobs import build_feedback
from tests.harness.server_process import SERVER_DIRECTORY, run_worker_process
from tests.harness.viewers import get_json, get_update, wait_until
from tests.imports.opta_files import GOAL, Action, build_opta_files

pytestmark = pytest.mark.anyio

WORKER_TIMEOUT_SECONDS = 120


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"job_retry_seconds": 0.5})


def build_environment(settings):
    fields = settings.model_dump(exclude_defaults=True, exclude_none=True)
    return {name.upper(): str(value) for name, value in fields.items()}


async def wait_for_first_job(operator_client, path):
    async def is_finished():
        return (await get_json(operator_client, path))[0]["state"] != "pending"

    await wait_until(is_finished, WORKER_TIMEOUT_SECONDS)


async def test_worker_imports_an_upload(operator_client, settings):
    await operator_client.post("/imports", data={"format": "opta"}, files=build_opta_files([Action(GOAL)]))

    with run_worker_process(build_environment(settings)):
        await wait_for_first_job(operator_client, "/imports")

    assert (await get_update(operator_client, "opta-7001"))["match"]["homeScore"] == 1


async def test_feedback_is_mailed_once_after_its_worker_is_killed(operator_client, settings, smtp):
    settings.job_lease_seconds = 6
    smtp.is_stalling = True
    await operator_client.post("/feedback", json=build_feedback())
    with run_worker_process(build_environment(settings)):
        await wait_until(lambda: smtp.stalled_count, WORKER_TIMEOUT_SECONDS)

    smtp.is_stalling = False
    with run_worker_process(build_environment(settings)):
        await wait_for_first_job(operator_client, "/feedback")

    assert len(smtp.mails) == 1


def test_web_process_does_not_import_kloppy():
    script = "import sys, chalkline.main; sys.exit('kloppy' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", script], cwd=SERVER_DIRECTORY).returncode == 0
