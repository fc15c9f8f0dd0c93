import asyncio

import pytest

from tests.harness.fake_feed import Fault
from tests.harness.viewers import get_json, get_update

pytestmark = pytest.mark.anyio


@pytest.fixture(autouse=True)
async def listed_match(feed, synchronizer):
    feed.add_match(status="finished").deliver_goal()
    await synchronizer.sync_fixtures()


async def test_listed_match_is_answered_in_full(client):
    assert len((await get_update(client))["events"]) == 1


async def test_concurrent_requests_fetch_the_match_once(feed, client):
    await asyncio.gather(*(get_update(client, delaySeconds=delay_seconds) for delay_seconds in range(40)))

    assert feed.count_requests("^/matches/m1$") == 1


async def test_unlisted_id_never_reaches_the_feed(feed, client):
    response = await client.get("/matches/unlisted/events")

    assert (response.status_code, feed.count_requests("unlisted")) == (404, 0)


async def test_missing_log_is_a_503_while_the_feed_is_down(feed, client):
    feed.fault = Fault(is_down=True)

    response = await client.get("/matches/m1/events")

    assert (response.status_code, response.json()["code"]) == (503, "feed_unavailable")


async def test_listed_score_is_served_while_the_feed_is_down(feed, client):
    feed.fault = Fault(is_down=True)

    assert (await get_json(client, "/matches/m1"))["match"]["homeScore"] == 1


async def test_requests_during_the_backoff_do_not_reach_the_feed(feed, client):
    feed.fault = Fault(status=500)

    await asyncio.gather(*(client.get(f"/matches/m1/events?afterSeq={after_seq}") for after_seq in range(8)))

    assert feed.count_requests("^/matches/") == 1
