import asyncio
from datetime import timedelta

import pytest

from chalkline.clock import get_current_time
from chalkline.feed.backoff import Backoff
from chalkline.feed.lease import PollerLease
from chalkline.feed.poller import FeedPoller
from chalkline.feed.synchronizer import MAX_MISSING_EVENT_RETRIES
from chalkline.scheduling import Scheduler
from tests.harness.builders import build_event
from tests.harness.fake_feed import Fault
from tests.harness.viewers import get_update, wait_for_seq

pytestmark = pytest.mark.anyio

LEASE_SECONDS = 600


@pytest.fixture
async def poller(synchronizer, session_factory, settings):
    lease = PollerLease(session_factory, LEASE_SECONDS)
    await lease.renew()
    scheduler = Scheduler()
    yield FeedPoller(synchronizer, lease, session_factory, scheduler, settings)
    await scheduler.stop()


@pytest.mark.parametrize(
    ("status", "minutes_to_kickoff", "is_polled"),
    [
        ("scheduled", 7, False),
        ("scheduled", 4, True),
        ("scheduled", -20, True),
        ("scheduled", -24 * 60, False),
        ("live", -20, True),
        ("halftime", -50, True),
        ("finished", -120, False),
        ("postponed", 0, False),
    ],
)
async def test_matches_are_polled_from_before_kickoff_until_full_time(
    feed, synchronizer, poller, status, minutes_to_kickoff, is_polled
):
    feed.add_match(status=status, kickoffUtc=(get_current_time() + timedelta(minutes=minutes_to_kickoff)).isoformat())
    await synchronizer.sync_fixtures()

    assert await poller.list_due_match_ids() == (["m1"] if is_polled else [])


@pytest.mark.parametrize(("seconds_since_poll", "expected"), [(1, []), (31, ["m1"])])
async def test_stale_match_is_polled_slowly(feed, sync_feed, advance_clock, poller, seconds_since_poll, expected):
    feed.add_match()
    await sync_feed()
    advance_clock(minutes=31)
    await sync_feed()

    advance_clock(seconds=seconds_since_poll)

    assert await poller.list_due_match_ids() == expected


async def test_imported_live_match_is_not_polled(store_match, poller):
    await store_match(status="live")

    assert await poller.list_due_match_ids() == []


async def test_slow_match_does_not_delay_another(feed, synchronizer, poller, client):
    feed.add_match(id="slow")
    feed.add_match(id="fast").deliver_event()
    await synchronizer.sync_fixtures()
    feed.fault = Fault(delay_seconds=60, path_pattern="slow")

    await poller.poll_matches()

    await wait_for_seq(client, 1, "fast")
    assert not synchronizer.start_match_sync("slow").done()


async def test_backfill_takes_the_newest_match_first(feed, synchronizer, poller):
    feed.add_match(id="old", status="finished", kickoffUtc="2024-08-01T14:00:00Z")
    feed.add_match(id="new", status="finished", kickoffUtc="2024-09-01T14:00:00Z")
    await synchronizer.sync_fixtures()

    await poller.backfill_matches()

    assert [path for path, _ in feed.requests if path.count("/") == 2 and path.startswith("/matches")] == [
        "/matches/new",
        "/matches/old",
    ]


async def test_failing_match_does_not_block_the_backfill(feed, synchronizer, poller):
    feed.add_match(id="old", status="finished", kickoffUtc="2024-08-01T14:00:00Z")
    feed.add_match(id="new", status="finished", kickoffUtc="2024-09-01T14:00:00Z")
    await synchronizer.sync_fixtures()
    feed.fault = Fault(status=500, path_pattern="new")

    await poller.backfill_matches()
    await poller.backfill_matches()

    assert feed.count_requests("^/matches/old$") == 1


async def test_late_correction_of_a_finished_match_is_fetched_once(feed, synchronizer, poller, client):
    match = feed.add_match(status="finished")
    match.deliver_event(id="shot")
    await synchronizer.sync_fixtures()
    await poller.backfill_matches()
    match.deliver_event(id="shot", playerId="p2")
    feed.requests.clear()

    for _ in range(3):
        await synchronizer.sync_fixtures()
        await poller.backfill_matches()

    assert (await get_update(client))["events"][-1]["playerId"] == "p2"
    assert (feed.count_requests("afterSeq=0"), feed.count_requests("afterSeq=1")) == (0, 1)


async def test_match_that_left_the_feed_is_not_requested_again(feed, synchronizer, poller):
    feed.add_match(status="finished")
    await synchronizer.sync_fixtures()
    feed.matches.clear()

    await poller.backfill_matches()
    await poller.backfill_matches()

    assert feed.count_requests("^/matches/m1$") == 1


async def test_one_of_several_workers_gets_the_lease(session_factory):
    leases = [PollerLease(session_factory, LEASE_SECONDS) for _ in range(4)]

    await asyncio.gather(*(lease.renew() for lease in leases))

    assert sum(lease.is_held() for lease in leases) == 1


async def test_released_lease_is_free_at_once(session_factory):
    holder, successor = PollerLease(session_factory, LEASE_SECONDS), PollerLease(session_factory, LEASE_SECONDS)
    await holder.renew()

    await holder.release()
    await successor.renew()

    assert successor.is_held()


async def test_events_that_lag_behind_full_time_are_fetched_again(feed, synchronizer, poller, client, monkeypatch):
    monkeypatch.setattr(Backoff, "is_waiting", lambda _backoff: False)
    match = feed.add_match(status="finished", lastEventSeq=1)
    await synchronizer.sync_fixtures()
    await poller.backfill_matches()
    match.events.append(build_event(1))

    await poller.backfill_matches()

    assert len((await get_update(client))["events"]) == 1


async def test_events_that_never_arrive_are_not_requested_forever(feed, synchronizer, poller, monkeypatch):
    monkeypatch.setattr(Backoff, "is_waiting", lambda _backoff: False)
    feed.add_match(status="finished", lastEventSeq=1)

    for _ in range(MAX_MISSING_EVENT_RETRIES + 3):
        await synchronizer.sync_fixtures()
        await poller.backfill_matches()

    assert feed.count_requests("^/matches/m1$") == 1 + MAX_MISSING_EVENT_RETRIES


async def test_final_events_of_a_recent_match_are_retried_until_they_arrive(
    feed, synchronizer, poller, client, monkeypatch
):
    monkeypatch.setattr(Backoff, "is_waiting", lambda _backoff: False)
    match = feed.add_match(status="finished", lastEventSeq=1, kickoffUtc=get_current_time().isoformat())
    await synchronizer.sync_fixtures()
    for _ in range(MAX_MISSING_EVENT_RETRIES + 1):
        await poller.backfill_matches()
    match.events.append(build_event(1))

    await poller.backfill_matches()

    assert len((await get_update(client))["events"]) == 1
