"""The running poller, with a feed that fails in the middle of a match."""

import pytest

from chalkline.config import Settings
from tests.harness.fake_feed import Fault
from tests.harness.viewers import get_update, list_seqs, open_socket, receive_events, wait_for_seq, wait_until

pytestmark = pytest.mark.anyio

FAULTS = {
    "slow": Fault(delay_seconds=60),
    "down": Fault(is_down=True),
    "401": Fault(status=401),
    "429": Fault(status=429, headers={"Retry-After": "1"}),
    "503": Fault(status=503),
    "invalid JSON": Fault(body=b'[{"id": "e9", "se'),
    "wrong JSON": Fault(body=b'"maintenance"'),
}


@pytest.fixture
def match(feed):
    match = feed.add_match()
    match.deliver_event()
    return match


@pytest.fixture
def settings(database_url, feed, match):
    return Settings(
        database_url=database_url,
        feed_url=feed.url,
        feed_timeout_seconds=1,
        feed_match_interval_seconds=0.05,
        feed_fixtures_interval_seconds=0.2,
        feed_max_backoff_seconds=0.1,
    )


@pytest.fixture(autouse=True)
async def first_sync(client):
    await wait_for_seq(client, 1)


async def inject_fault(feed, fault):
    feed.fault = fault
    feed.requests.clear()
    await wait_until(lambda: feed.count_requests("^/matches/") > 0)


@pytest.mark.parametrize("fault", FAULTS.values(), ids=FAULTS)
async def test_viewer_ends_with_the_feeds_events_and_score(feed, match, client, port, fault):
    async with open_socket(port) as socket:
        await inject_fault(feed, fault)
        match.deliver_goal()
        match.deliver_event()

        feed.fault = None

        assert list_seqs(await receive_events(socket, last_seq=3)) == [1, 2, 3]
    assert (await get_update(client))["match"]["homeScore"] == 1


async def test_stored_data_is_served_while_the_feed_is_down(feed, client):
    await inject_fault(feed, FAULTS["down"])

    assert list_seqs((await get_update(client))["events"]) == [1]


async def test_retracted_goal_reaches_the_viewer_with_the_lower_score(match, client, port):
    goal = match.deliver_goal()
    await wait_for_seq(client, 2)

    async with open_socket(port, "afterSeq=2") as socket:
        match.record["homeScore"] = 0
        match.deliver_event(id=goal["id"], isDeleted=True)

        [retraction] = await receive_events(socket, last_seq=3)
    assert retraction["isDeleted"]
    assert (await get_update(client))["match"]["homeScore"] == 0


async def test_correction_after_full_time_reaches_the_viewer(match, client, port):
    match.record["status"] = "finished"
    match.deliver_event()
    await wait_for_seq(client, 2)

    async with open_socket(port, "afterSeq=2") as socket:
        match.deliver_event(id="e1", playerId="p2")

        [correction] = await receive_events(socket, last_seq=3)
    assert (correction["id"], correction["playerId"]) == ("e1", "p2")
