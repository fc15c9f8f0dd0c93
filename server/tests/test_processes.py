"""Real server processes that share one database."""

import asyncio
from contextlib import ExitStack

import httpx2
import pytest

from tests.harness.server_process import run_server_process
from tests.harness.viewers import get_update, list_seqs, open_socket, receive_events, wait_for_seq, wait_until

pytestmark = pytest.mark.anyio


@pytest.fixture
def start_worker(database_url, feed):
    """Each worker has its own API key, by which the feed's request log tells them apart."""
    with ExitStack() as stack:

        def start_worker(api_key):
            environment = {
                "DATABASE_URL": database_url,
                "FEED_URL": feed.url,
                "FEED_API_KEY": api_key,
                "FEED_MATCH_INTERVAL_SECONDS": "0.05",
                "FEED_LEASE_SECONDS": "3",
            }
            return stack.enter_context(run_server_process(environment))

        yield start_worker


async def wait_until_stored(worker, seq):
    async with httpx2.AsyncClient(base_url=worker.url) as client:
        await wait_for_seq(client, seq)
        return await get_update(client)


async def deliver_events(match, event_count):
    for _ in range(event_count):
        match.deliver_event()
        await asyncio.sleep(0.02)


async def test_two_workers_poll_once_and_both_deliver_every_event(feed, start_worker):
    match = feed.add_match()
    match.deliver_event()
    poller, follower = start_worker("poller"), start_worker("follower")
    await wait_until_stored(follower, 1)

    async with open_socket(poller.port) as poller_socket, open_socket(follower.port) as follower_socket:
        await deliver_events(match, 30)

        for socket in (poller_socket, follower_socket):
            assert list_seqs(await receive_events(socket, last_seq=31)) == list_seqs(match.events)
    assert {authorization for _path, authorization in feed.requests} == {"Bearer poller"}


async def test_worker_takes_over_from_a_killed_poller_without_a_gap(feed, start_worker):
    match = feed.add_match()
    match.deliver_event()
    poller, follower = start_worker("poller"), start_worker("follower")
    await wait_until_stored(follower, 1)

    async with open_socket(follower.port) as socket:
        await deliver_events(match, 10)
        poller.process.kill()
        await deliver_events(match, 10)

        assert list_seqs(await receive_events(socket, last_seq=21)) == list_seqs(match.events)


async def test_server_killed_during_ingest_ends_with_the_feeds_log(feed, start_worker):
    match = feed.add_match()
    match.deliver_event()
    worker = start_worker("first")
    await wait_until_stored(worker, 1)
    match.record["homeScore"] = 1
    for index in range(5000):
        match.deliver_event(type="goal" if index == 4999 else "pass")

    # The request for the empty last page precedes the transaction that stores all of the pages.
    await wait_until(lambda: feed.count_requests("afterSeq=5001"))
    await asyncio.sleep(0.03)
    worker.process.kill()

    update = await wait_until_stored(start_worker("second"), 5001)
    assert list_seqs(update["events"]) == list_seqs(match.events)
    assert update["match"]["homeScore"] == 1
