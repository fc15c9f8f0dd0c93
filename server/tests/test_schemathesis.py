"""Sends generated requests, valid and invalid, for every operation of the OpenAPI file."""

import pytest
import schemathesis
from fastapi_users.schemas import BaseUserCreate
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from chalkline.accounts.manager import open_operator_manager
from chalkline.openapi import OPENAPI_PATH
from tests.harness.builders import build_event, build_player
from tests.harness.server_process import run_server_process

pytestmark = pytest.mark.anyio

CONFIG = {"seed": 1, "generation": {"max-examples": 20, "database": "none"}, "suppress-health-check": ["all"]}
OPERATOR = {"email": "operator@example.com", "password": "a long test password"}
STORED_IDS = {"matchId": "m1", "competitionId": "c1"}


@pytest.fixture
async def server(settings, session_factory, store_match):
    await store_match(status="live", events=[build_event()], players=[build_player()])
    async with open_operator_manager(session_factory, settings) as manager:
        await manager.create(BaseUserCreate(**OPERATOR))
    environment = {"DATABASE_URL": settings.database_url, "SECRET_KEY": "s" * 32, "FEEDBACK_RATE_LIMIT": "9999/hour"}
    with run_server_process(environment) as server:
        yield server


@pytest.fixture
async def headers(client):
    form = {"username": OPERATOR["email"], "password": OPERATOR["password"]}
    return {"Authorization": f"Bearer {(await client.post('/auth/login', data=form)).json()['access_token']}"}


@pytest.fixture
def api_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


# Logging out would revoke the token that the other operations need.
schema = schemathesis.pytest.from_fixture("api_schema").exclude(path="/auth/logout")


@schema.parametrize()
def test_no_request_gets_a_server_error_or_an_undocumented_body(case, server, headers):
    def send_case():
        checks = [not_a_server_error, response_schema_conformance]
        case.call_and_validate(base_url=server.url, headers=headers, checks=checks)

    send_case()
    # A generated id is a 404, which would leave the other parameters untested.
    if stored_ids := {name: STORED_IDS[name] for name in case.path_parameters or () if name in STORED_IDS}:
        case.path_parameters = stored_ids
        send_case()
