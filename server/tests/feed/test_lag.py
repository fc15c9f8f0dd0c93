import pytest

from tests.harness.viewers import get_json

pytestmark = pytest.mark.anyio


async def test_lag_is_the_time_since_the_last_poll(feed, sync_feed, operator_client, advance_clock):
    feed.add_match(status="live")
    await sync_feed()

    advance_clock(minutes=10)

    [lag] = await get_json(operator_client, "/feed/lag")
    assert (lag["matchId"], lag["lagSeconds"] // 60) == ("m1", 10)


async def test_finished_and_imported_matches_are_not_listed(feed, sync_feed, store_match, operator_client):
    feed.add_match(status="finished")
    await sync_feed()
    await store_match(id="imported", status="live")

    assert await get_json(operator_client, "/feed/lag") == []
