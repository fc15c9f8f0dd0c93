import re

import httpx2
import pytest
from pydantic import SecretStr, ValidationError

from chalkline.config import Settings
from tests.harness.jobs import OPERATOR_EMAIL, log_in

pytestmark = pytest.mark.anyio

NEW_PASSWORD = "another long password"
OPERATOR_ROUTES = [
    ("GET", "/feed/lag"),
    ("GET", "/feedback"),
    ("GET", "/imports"),
    ("GET", "/imports/{importId}"),
    ("POST", "/auth/logout"),
    ("POST", "/imports"),
]


@pytest.fixture
def request_reset(client, settings, smtp, operator, run_queued_tasks):
    settings.secret_key = SecretStr("0123456789abcdef" * 2)

    async def request_reset(email=OPERATOR_EMAIL):
        response = await client.post("/auth/forgot-password", json={"email": email})
        await run_queued_tasks()
        return response

    return request_reset


@pytest.fixture
async def reset_token(request_reset, smtp):
    await request_reset()
    [mail] = smtp.mails
    return re.search(r"^\S+\.\S+\.\S+$", mail.get_body().get_content(), re.MULTILINE)[0]


async def reset_password(client, token, password=NEW_PASSWORD):
    return await client.post("/auth/reset-password", json={"token": token, "password": password})


async def test_operator_routes_are_all_listed_here(app):
    paths = app.openapi()["paths"]
    routes = [(method.upper(), path) for path in paths for method in paths[path] if "security" in paths[path][method]]

    assert sorted(routes) == OPERATOR_ROUTES


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}], ids=["anonymous", "unknown token"])
async def test_operator_routes_refuse_a_request_without_a_login(client, headers):
    responses = [await client.request(method, path, headers=headers) for method, path in OPERATOR_ROUTES]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(401, "unauthorized")}


async def test_there_is_no_registration_route(client):
    assert (await client.post("/auth/register", json={})).status_code == 404


async def test_login_ignores_the_case_of_the_address(client, operator):
    assert (await log_in(client, username=OPERATOR_EMAIL.upper())).status_code == 200


@pytest.mark.parametrize(
    "credentials", [{"password": "incorrect"}, {"username": "other@example.com"}, {"username": "a\x00@example.com"}]
)
async def test_incorrect_credentials_are_refused_alike(client, operator, credentials):
    response = await log_in(client, **credentials)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credentials")


async def test_logout_revokes_the_token(operator_client):
    (await operator_client.post("/auth/logout")).raise_for_status()

    assert (await operator_client.get("/feedback")).status_code == 401


async def test_token_expires(client, operator, advance_clock):
    advance_clock(hours=-8, seconds=-1)
    token = (await log_in(client)).json()["access_token"]

    response = await client.get("/feedback", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_login_attempts_are_limited_per_address(client, settings, operator):
    settings.login_rate_limit = "1/hour"
    await log_in(client, username="other@example.com")

    assert (await log_in(client)).status_code == 429


async def test_login_attempts_are_limited_per_account(app, client, settings, operator):
    settings.login_rate_limit = "1/hour"
    await log_in(client, password="incorrect")
    transport = httpx2.ASGITransport(app, client=("192.0.2.1", 1234))

    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as other_client:
        assert (await log_in(other_client)).status_code == 429


async def test_mailed_token_replaces_the_password(client, reset_token):
    (await reset_password(client, reset_token)).raise_for_status()

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(client)).status_code == 400


async def test_reset_revokes_existing_logins(operator_client, reset_token):
    await reset_password(operator_client, reset_token)

    assert (await operator_client.get("/feedback")).status_code == 401


async def test_reset_token_works_once(client, reset_token):
    await reset_password(client, reset_token)

    assert (await reset_password(client, reset_token)).json()["code"] == "invalid_token"


async def test_reset_refuses_a_short_password(client, reset_token):
    response = await reset_password(client, reset_token, password="a" * 11)

    assert response.json() == {"code": "invalid_password", "message": "password must have 12 to 128 characters"}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/reset-password", rb'{"token": "\ud83d", "password": "another long password"}'),
        ("/auth/forgot-password", rb'{"email": "\ud83d@example.com"}'),
    ],
)
async def test_lone_surrogate_is_refused(client, request_reset, path, body):
    response = await client.post(path, content=body, headers={"Content-Type": "application/json"})

    assert response.status_code == 422


async def test_reset_of_an_unknown_address_is_accepted_and_sends_nothing(request_reset, smtp):
    response = await request_reset("other@example.com")

    assert (response.status_code, smtp.mails) == (202, [])


async def test_reset_mails_are_limited_per_account(request_reset):
    assert [(await request_reset()).status_code for _ in range(4)] == [202, 202, 202, 429]


async def test_reset_is_disabled_without_a_secret_key(client, smtp):
    assert (await reset_password(client, "token")).json()["code"] == "password_reset_disabled"


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(secret_key="changeme")
