"""Sends generated requests, valid and invalid, for every operation of the OpenAPI file."""

import asyncio

import httpx2
import pytest
import schemathesis
from fastapi_users.schemas import BaseUserCreate
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from chalkline.accounts.manager import open_operator_manager
from chalkline.config import Settings
from chalkline.database import open_database
from chalkline.matches.match_files import ingest_match_file
from chalkline.matches.records import MatchFile
from chalkline.openapi import OPENAPI_PATH
from tests.conftest import copy_database
from tests.harness.builders import build_event, build_match_file, build_player
from tests.harness.server_process import run_server_process

CONFIG = {"seed": 1, "generation": {"max-examples": 10, "database": "none"}, "suppress-health-check": ["all"]}
CHECKS = [not_a_server_error, response_schema_conformance]
OPERATOR = BaseUserCreate(email="operator@example.com", password="a long test password")
STORED_IDS = {"matchId": "m1", "competitionId": "c1"}

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


async def seed_database(database_url):
    match_file = build_match_file(status="live", events=[build_event()], players=[build_player()])
    async with open_database(database_url) as session_factory:
        async with session_factory.begin() as session:
            await ingest_match_file(session, MatchFile.model_validate(match_file))
        async with open_operator_manager(session_factory, Settings(database_url=database_url)) as manager:
            await manager.create(OPERATOR)


@pytest.fixture(scope="module")
def server(template_database_url, tmp_path_factory):
    with copy_database(template_database_url, tmp_path_factory.mktemp("schemathesis")) as database_url:
        asyncio.run(seed_database(database_url))
        with run_server_process({"DATABASE_URL": database_url, "FEEDBACK_RATE_LIMIT": "9999/hour"}) as server:
            yield server


@pytest.fixture(scope="module")
def headers(server):
    form = {"username": OPERATOR.email, "password": OPERATOR.password}
    token = httpx2.post(f"{server.url}/auth/login", data=form, timeout=30).json()["access_token"]
    return {"Authorization": f"Bearer {token}"}


# Logging out would revoke the token that the other operations need.
@schema.exclude(path="/auth/logout").parametrize()
def test_no_request_gets_a_server_error_or_an_undocumented_body(case, server, headers):
    case.call_and_validate(base_url=server.url, headers=headers, checks=CHECKS)

    # A generated id is a 404, which would leave the other parameters untested.
    if stored_ids := {name: STORED_IDS[name] for name in case.path_parameters or () if name in STORED_IDS}:
        case.path_parameters = stored_ids
        case.call_and_validate(base_url=server.url, headers=headers, checks=CHECKS)
