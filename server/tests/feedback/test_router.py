import asyncio
import json

import pytest

from tests.harness.jobs import build_feedback
from tests.harness.viewers import get_json

pytestmark = pytest.mark.anyio

FOOTBALL_FAN = "\U0001f64c"


async def post_escaped_json(client, body):
    return await client.post("/feedback", content=json.dumps(body), headers={"Content-Type": "application/json"})


async def test_feedback_is_stored_as_pending_before_the_response(client, operator_client):
    response = await client.post("/feedback", json=build_feedback(message="Great app"))

    [feedback] = await get_json(operator_client, "/feedback")
    assert response.status_code == 202
    assert (feedback["message"], feedback["appVersion"], feedback["state"]) == ("Great app", "1.2.3", "pending")


async def test_repeated_id_succeeds_and_keeps_the_first_message(client, operator_client):
    feedback = build_feedback(message="First")
    await client.post("/feedback", json=feedback)

    response = await client.post("/feedback", json={**feedback, "message": "Second"})

    assert response.status_code == 202
    assert [entry["message"] for entry in await get_json(operator_client, "/feedback")] == ["First"]


async def test_concurrent_requests_with_one_id_store_one_row(client, operator_client):
    feedback = build_feedback()

    responses = await asyncio.gather(*(client.post("/feedback", json=feedback) for _ in range(5)))

    assert {response.status_code for response in responses} == {202}
    assert len(await get_json(operator_client, "/feedback")) == 1


async def test_length_is_counted_in_code_points(client):
    response = await post_escaped_json(client, build_feedback(message=FOOTBALL_FAN * 2000))

    assert response.status_code == 202


@pytest.mark.parametrize(
    "message", ["", FOOTBALL_FAN * 2001, "a\x00b", "a\ud83db"], ids=["empty", "too long", "NUL", "lone surrogate"]
)
async def test_invalid_message_is_refused(client, message):
    response = await post_escaped_json(client, build_feedback(message=message))

    assert response.status_code == 422
    assert response.json()["message"].startswith("body.message: ")


async def test_app_version_with_a_line_break_is_refused(client):
    response = await client.post("/feedback", json=build_feedback(appVersion="1.0\n"))

    assert response.status_code == 422


async def test_oversized_body_is_refused(client):
    response = await client.post("/feedback", json=build_feedback(message="a" * 40_000))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused_at_the_limit(client):
    sent_chunks = []

    async def generate_chunks():
        for index in range(100):
            sent_chunks.append(index)
            yield b" " * 20_000

    response = await client.post("/feedback", content=generate_chunks(), headers={"Content-Type": "application/json"})

    assert (response.status_code, len(sent_chunks)) == (413, 2)


async def test_requests_past_the_rate_limit_are_told_when_to_retry(client, settings):
    settings.feedback_rate_limit = "2/hour"

    responses = [await client.post("/feedback", json=build_feedback()) for _ in range(3)]

    assert [response.status_code for response in responses] == [202, 202, 429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


async def test_list_is_paged_newest_first(client, operator_client):
    for message in ("One", "Two", "Three"):
        await client.post("/feedback", json=build_feedback(message=message))

    page = await get_json(operator_client, "/feedback", limit=2, offset=1)

    assert [entry["message"] for entry in page] == ["Two", "One"]
