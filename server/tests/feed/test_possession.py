"""Possession of a match in play, which is fetched beside its events."""

import threading
from functools import partial

import pytest

from tests.harness.viewers import get_json, get_update, wait_until

pytestmark = pytest.mark.anyio


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feed_possession_interval_seconds": 1e-9})


@pytest.fixture
async def match(feed, sync_feed):
    match = feed.add_match()
    await sync_feed()
    return match


async def test_new_sample_is_stored(match, sync_feed, client):
    match.possession = [{"minute": 1, "homeShare": 0.6}]

    await sync_feed()

    await wait_until(lambda: get_json(client, "/matches/m1/possession"))
    assert (await get_update(client))["possession"] == [{"matchId": "m1", "minute": 1, "homeShare": 0.6}]


async def test_goal_does_not_wait_for_a_possession_response(feed, match, sync_feed, client, caplog):
    response_allowed = threading.Event()
    feed.on_request = lambda path: path.endswith("/possession") and response_allowed.wait()
    match.deliver_goal()

    await sync_feed()
    response_allowed.set()

    assert (await get_update(client))["match"]["homeScore"] == 1
    assert "TimeoutError" not in caplog.text


async def test_revised_sample_replaces_the_stored_one(match, sync_feed, client):
    async def has_home_share(expected):
        return [sample["homeShare"] for sample in await get_json(client, "/matches/m1/possession")] == [expected]

    for home_share in (0.6, 0.7, 0.6):
        match.possession = [{"minute": 1, "homeShare": home_share}]
        await sync_feed()

        await wait_until(partial(has_home_share, home_share))
