import asyncio
from io import StringIO

import pytest

from chalkline.accounts import __main__ as command
from tests.harness.jobs import OPERATOR_EMAIL, OPERATOR_PASSWORD, log_in

pytestmark = pytest.mark.anyio


@pytest.fixture
def run_command(monkeypatch, settings):
    """Returns the command's error message, or None."""
    monkeypatch.setattr(command, "load_settings", lambda: settings)

    def run_main():
        try:
            return command.main()
        except SystemExit as error:
            return error.code

    async def run_command(*arguments, password=OPERATOR_PASSWORD):
        monkeypatch.setattr("sys.argv", ["accounts", *arguments])
        monkeypatch.setattr("sys.stdin", StringIO(f"{password}\n"))
        return await asyncio.to_thread(run_main)

    return run_command


async def test_created_operator_can_log_in(run_command, client):
    await run_command("create", OPERATOR_EMAIL)

    assert (await log_in(client)).status_code == 200


async def test_short_password_is_refused(run_command):
    error = await run_command("create", OPERATOR_EMAIL, password="short")

    assert error == "error: password must have 12 to 128 characters"


async def test_existing_address_is_refused(run_command, operator):
    assert await run_command("create", OPERATOR_EMAIL) == f"error: operator {OPERATOR_EMAIL} already exists"


async def test_invalid_address_is_refused(run_command):
    assert (await run_command("create", "operator")).startswith("error: email: ")


async def test_deleted_operator_is_logged_out(run_command, operator_client):
    await run_command("delete", OPERATOR_EMAIL)

    assert (await operator_client.get("/feedback")).status_code == 401


async def test_empty_database_names_the_migration_command(run_command, settings, tmp_path):
    settings.database_url = f"sqlite:///{tmp_path / 'empty.db'}"

    assert "alembic upgrade head" in await run_command("create", OPERATOR_EMAIL)
