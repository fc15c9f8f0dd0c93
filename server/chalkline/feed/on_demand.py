"""Fetches a listed match when it is requested before the backfill has reached it."""

import asyncio
from contextlib import suppress
from http import HTTPStatus

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import HTTPConnection

from chalkline.errors import ApiError
from chalkline.feed.synchronizer import FeedSynchronizer
from chalkline.matches.queries import require_snapshot
from chalkline.matches.snapshots import MatchSnapshot

# Below the app's request timeout of 8 seconds.
WAIT_SECONDS = 6
MAX_CONCURRENT_FETCHES = 4
RETRY_AFTER_SECONDS = 5


class OnDemandBackfill:
    def __init__(self, synchronizer: FeedSynchronizer | None) -> None:
        self._synchronizer = synchronizer
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_FETCHES)

    async def load_snapshot(self, session: AsyncSession, match_id: str, delay_seconds: int) -> MatchSnapshot:
        """Return the match after an attempt to backfill it. An unlisted id is a 404 that never reaches the feed."""
        snapshot = await require_snapshot(session, match_id, delay_seconds)
        if snapshot.is_backfilled or self._synchronizer is None:
            return snapshot
        # The sync needs a connection from the same pool.
        await session.close()
        with suppress(TimeoutError):
            async with asyncio.timeout(WAIT_SECONDS), self._semaphore:
                is_backfilled = (await require_snapshot(session, match_id, delay_seconds)).is_backfilled
                await session.close()
                if not is_backfilled and (sync := self._synchronizer.start_match_sync(match_id)):
                    await asyncio.shield(sync)
        return await require_snapshot(session, match_id, delay_seconds)

    async def load_complete_snapshot(self, session: AsyncSession, match_id: str, delay_seconds: int) -> MatchSnapshot:
        """Like `load_snapshot`, but a 503 in place of an empty log that a client would take for the whole match."""
        snapshot = await self.load_snapshot(session, match_id, delay_seconds)
        if not snapshot.is_backfilled and self._synchronizer:
            message = f"The events of match {match_id!r} are not stored yet, and the feed did not deliver them."
            headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
            raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "feed_unavailable", message, headers)
        return snapshot


def get_backfill(connection: HTTPConnection) -> OnDemandBackfill:
    backfill: OnDemandBackfill = connection.app.state.backfill
    return backfill
