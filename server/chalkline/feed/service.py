"""Starts the feed's jobs in a worker."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.feed.client import FeedClient, create_http_client
from chalkline.feed.lease import PollerLease
from chalkline.feed.poller import FeedPoller
from chalkline.feed.synchronizer import FeedSynchronizer
from chalkline.matches.changes import ChangeWatcher
from chalkline.scheduling import Scheduler

RENEWALS_PER_LEASE = 4


@asynccontextmanager
async def poll_feed(
    settings: Settings, session_factory: SessionFactory, watcher: ChangeWatcher
) -> AsyncIterator[FeedSynchronizer]:
    async with create_http_client(settings) as http_client:
        scheduler = Scheduler()
        client = FeedClient(http_client, settings.feed_timeout_seconds)
        synchronizer = FeedSynchronizer(client, session_factory, watcher, scheduler, settings)
        lease = PollerLease(session_factory, settings.feed_lease_seconds)
        poller = FeedPoller(synchronizer, lease, session_factory, scheduler, settings)

        await lease.renew()
        await scheduler.repeat_job(lease.renew, settings.feed_lease_seconds / RENEWALS_PER_LEASE)
        for job in (poller.poll_fixtures, poller.poll_matches, poller.backfill_matches):
            await scheduler.repeat_job(job, settings.feed_match_interval_seconds)
        try:
            yield synchronizer
        finally:
            await scheduler.stop()
            await lease.release()
