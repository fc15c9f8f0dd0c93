"""Decides what to fetch from the feed and when. Every worker runs these jobs; only the lease holder acts."""

import asyncio
import random
import time
from datetime import datetime, timedelta

from sqlmodel import and_, col, or_, select

from chalkline.clock import get_current_time
from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.feed.backoff import Backoff
from chalkline.feed.lease import PollerLease
from chalkline.feed.synchronizer import FeedSynchronizer
from chalkline.matches.enums import IN_PLAY_STATUSES, DataSource, MatchStatus
from chalkline.matches.models import MatchRow
from chalkline.matches.snapshots import STALE_AFTER
from chalkline.scheduling import Scheduler

POLL_BEFORE_KICKOFF = timedelta(minutes=5)
# A match that is still scheduled this long after its kick-off is left to the fixture list.
POLL_AFTER_KICKOFF = timedelta(hours=6)
BACKFILL_PAUSE_SECONDS = 0.05


class FeedPoller:
    def __init__(
        self,
        synchronizer: FeedSynchronizer,
        lease: PollerLease,
        session_factory: SessionFactory,
        scheduler: Scheduler,
        settings: Settings,
    ) -> None:
        self._synchronizer = synchronizer
        self._lease = lease
        self._session_factory = session_factory
        self._scheduler = scheduler
        self._settings = settings
        self._fixtures_due_at = 0.0
        self._fixtures_backoff = Backoff(settings.feed_match_interval_seconds, settings.feed_fixtures_interval_seconds)

    async def poll_fixtures(self) -> None:
        if not self._lease.is_held() or time.monotonic() < self._fixtures_due_at or self._fixtures_backoff.is_waiting():
            return
        due_at = time.monotonic() + self._settings.feed_fixtures_interval_seconds
        if await self._synchronizer.sync_fixtures():
            self._fixtures_due_at = due_at
            self._fixtures_backoff.reset()
        else:
            self._fixtures_backoff.record_failure()

    async def poll_matches(self) -> None:
        """Start a sync of each match that is in play or near its kick-off. A slow match delays no other."""
        if self._lease.is_held():
            for match_id in await self.list_due_match_ids():
                self._scheduler.start_task(self._sync_at_offset(match_id))

    async def list_due_match_ids(self) -> list[str]:
        now = get_current_time()
        is_near_kickoff = and_(
            MatchRow.status == MatchStatus.SCHEDULED,
            col(MatchRow.kickoff_utc).between(now - POLL_AFTER_KICKOFF, now + POLL_BEFORE_KICKOFF),
        )
        statement = select(MatchRow).where(
            MatchRow.source == DataSource.FEED, or_(col(MatchRow.status).in_(IN_PLAY_STATUSES), is_near_kickoff)
        )
        async with self._session_factory() as session:
            matches = (await session.exec(statement)).all()
        return [match.id for match in matches if self._is_poll_due(match, now)]

    async def backfill_matches(self) -> None:
        """Fetch the matches that the fixture list marked as due, one at a time, until one fails."""
        while self._lease.is_held():
            sync = await self._start_next_backfill()
            if sync is None or not await sync:
                return
            await asyncio.sleep(BACKFILL_PAUSE_SECONDS)

    async def _sync_at_offset(self, match_id: str) -> None:
        """A fixed offset for each match spreads the syncs over the interval, so that they do not queue together."""
        await asyncio.sleep(random.Random(match_id).uniform(0, self._settings.feed_match_interval_seconds))
        self._synchronizer.start_match_sync(match_id)

    def _is_poll_due(self, match: MatchRow, now: datetime) -> bool:
        is_active = now - max(match.updated_at, match.kickoff_utc) < STALE_AFTER
        if is_active or match.feed_synced_at is None:
            return True
        return (now - match.feed_synced_at).total_seconds() >= self._settings.feed_stale_match_interval_seconds

    async def _start_next_backfill(self) -> asyncio.Task[bool] | None:
        """Corrections come first, then the newest matches. Matches that have failed come last."""
        statement = (
            select(MatchRow.id)
            .where(MatchRow.is_sync_due)
            .order_by(col(MatchRow.is_backfilled).desc(), col(MatchRow.kickoff_utc).desc())
        )
        async with self._session_factory() as session:
            match_ids = (await session.exec(statement)).all()
        for match_id in sorted(match_ids, key=self._synchronizer.get_failure_count):
            if sync := self._synchronizer.start_match_sync(match_id):
                return sync
        return None
