"""Fixtures that put matches into the application under test."""

import asyncio
import socket
from datetime import datetime, timedelta

import pytest
import uvicorn

from chalkline.feed.client import FeedClient, create_http_client
from chalkline.feed.on_demand import OnDemandBackfill
from chalkline.feed.synchronizer import FeedSynchronizer
from chalkline.matches.match_files import ingest_match_file
from chalkline.matches.records import MatchFile
from chalkline.scheduling import Scheduler
from tests.harness.builders import build_match_file
from tests.harness.fake_feed import serve_fake_feed
from tests.harness.viewers import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def feed():
    with serve_fake_feed() as feed:
        yield feed


@pytest.fixture
async def synchronizer(app, settings, feed):
    """Connects the application to `feed` without a poller, so that the test decides when it fetches."""
    feed_settings = settings.model_copy(update={"feed_url": feed.url})
    scheduler = Scheduler()
    async with create_http_client(feed_settings) as http_client:
        client = FeedClient(http_client, TIMEOUT_SECONDS)
        synchronizer = FeedSynchronizer(
            client, app.state.session_factory, app.state.change_watcher, scheduler, feed_settings
        )
        app.state.backfill = OnDemandBackfill(synchronizer)
        yield synchronizer
        await scheduler.stop()


@pytest.fixture
def sync_feed(synchronizer, feed):
    async def sync_feed():
        assert await synchronizer.sync_fixtures()
        for match_id in feed.matches:
            assert await synchronizer.start_match_sync(match_id)

    return sync_feed


@pytest.fixture
def store_match(app):
    """Ingests `build_match_file(**fields)`."""

    async def store_match(**fields):
        async with app.state.session_factory.begin() as session:
            result = await ingest_match_file(session, MatchFile.model_validate(build_match_file(**fields)))
        await app.state.change_watcher.check_for_changes()
        return result

    return store_match


@pytest.fixture
def advance_clock(monkeypatch):
    class ShiftedDatetime(datetime):
        offset = timedelta()

        @classmethod
        def now(cls, tz=None):
            return datetime.now(tz) + cls.offset

    def advance_clock(**duration):
        ShiftedDatetime.offset += timedelta(**duration)

    monkeypatch.setattr("chalkline.clock.datetime", ShiftedDatetime)
    return advance_clock


@pytest.fixture
async def port(app):
    """Serves the application on a loopback port, for tests that need a real connection."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        yield listener.getsockname()[1]
        server.should_exit = True
        await task
