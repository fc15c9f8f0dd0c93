"""Follows one match at one delay for all of its viewers in this worker."""

import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import suppress

from cachetools import LRUCache

from chalkline.clock import get_current_time
from chalkline.database import SessionFactory
from chalkline.matches.queries import require_snapshot
from chalkline.matches.snapshots import MatchSnapshot, serialize_update

logger = logging.getLogger(__name__)

MAX_MESSAGES_PER_PUBLICATION = 8
RELOAD_RETRY_SECONDS = 1


class Publication:
    """One snapshot. Viewers at the same cursor, which is nearly all of them, share one serialised message."""

    def __init__(self, session_factory: SessionFactory, snapshot: MatchSnapshot) -> None:
        self.snapshot = snapshot
        self.created_at = time.monotonic()
        self.replaced = asyncio.Event()
        self._session_factory = session_factory
        self._lock = asyncio.Lock()
        self._message_by_cursor: LRUCache[int, str] = LRUCache(MAX_MESSAGES_PER_PUBLICATION)

    async def get_message(self, after_seq: int) -> str:
        if after_seq in self._message_by_cursor:
            return self._message_by_cursor[after_seq]
        async with self._lock:
            if after_seq not in self._message_by_cursor:
                async with self._session_factory() as session:
                    message = await serialize_update(session, self.snapshot, after_seq)
                self._message_by_cursor[after_seq] = message.decode()
            return self._message_by_cursor[after_seq]


class MatchChannel:
    def __init__(
        self, session_factory: SessionFactory, snapshot: MatchSnapshot, delay_seconds: int, heartbeat_seconds: float
    ) -> None:
        self.viewer_count = 0
        self._session_factory = session_factory
        self._delay_seconds = delay_seconds
        self._heartbeat_seconds = heartbeat_seconds
        self._publication = Publication(session_factory, snapshot)
        self._wake_up = asyncio.Event()

    def wake_up(self) -> None:
        self._wake_up.set()

    async def stream_messages(self, after_seq: int) -> AsyncIterator[str]:
        """Yield the backlog, then each change. A slow viewer has no queue: its next message holds all it missed."""
        while True:
            publication = self._publication
            yield await publication.get_message(after_seq)
            after_seq = publication.snapshot.match.last_event_seq
            await publication.replaced.wait()

    async def follow_match(self) -> None:
        """Publish changes and heartbeats until the last viewer has left."""
        while self.viewer_count:
            self._wake_up.clear()
            try:
                wait_seconds = await self._reload_snapshot()
            except Exception:
                logger.exception("Match %r was not reloaded", self._publication.snapshot.match.id)
                wait_seconds = RELOAD_RETRY_SECONDS
            with suppress(TimeoutError):
                async with asyncio.timeout(wait_seconds):
                    await self._wake_up.wait()

    async def _reload_snapshot(self) -> float:
        """Return the seconds until the next heartbeat or the next delayed change."""
        previous = self._publication
        async with self._session_factory() as session:
            snapshot = await require_snapshot(session, previous.snapshot.match.id, self._delay_seconds)
        # Every change of a match's state, possession included, changes its `updated_at`.
        if snapshot.match != previous.snapshot.match or self._get_heartbeat_wait_seconds() <= 0:
            publication = Publication(self._session_factory, snapshot)
            # Serialised before the viewers wake, so that they do not queue on the publication's lock.
            await publication.get_message(previous.snapshot.match.last_event_seq)
            self._publication = publication
            previous.replaced.set()
        if snapshot.expires_at is None:
            return self._get_heartbeat_wait_seconds()
        return min(self._get_heartbeat_wait_seconds(), (snapshot.expires_at - get_current_time()).total_seconds())

    def _get_heartbeat_wait_seconds(self) -> float:
        return self._publication.created_at + self._heartbeat_seconds - time.monotonic()
