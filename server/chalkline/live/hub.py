"""The channels of this worker's sockets."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from chalkline.database import SessionFactory
from chalkline.feed.on_demand import OnDemandBackfill
from chalkline.live.channel import MatchChannel
from chalkline.matches.parameters import MAX_DELAY_SECONDS
from chalkline.scheduling import Scheduler


class LiveHub:
    def __init__(
        self,
        session_factory: SessionFactory,
        backfill: OnDemandBackfill,
        scheduler: Scheduler,
        heartbeat_seconds: float,
    ) -> None:
        self._session_factory = session_factory
        self._backfill = backfill
        self._scheduler = scheduler
        self._heartbeat_seconds = heartbeat_seconds
        self._channels: dict[tuple[str, int], MatchChannel] = {}

    def notify_change(self, match_id: str) -> None:
        for delay_seconds in range(MAX_DELAY_SECONDS + 1):
            if channel := self._channels.get((match_id, delay_seconds)):
                channel.wake_up()

    @asynccontextmanager
    async def join_channel(self, match_id: str, delay_seconds: int) -> AsyncIterator[MatchChannel]:
        """Raises `ApiError` for a match that is unknown or whose events are not available."""
        key = (match_id, delay_seconds)
        if key not in self._channels:
            async with self._session_factory() as session:
                snapshot = await self._backfill.load_complete_snapshot(session, match_id, delay_seconds)
            # Another viewer can have opened the channel while the snapshot loaded.
            if key not in self._channels:
                self._channels[key] = MatchChannel(
                    self._session_factory, snapshot, delay_seconds, self._heartbeat_seconds
                )
                self._scheduler.start_task(self._channels[key].follow_match())
        channel = self._channels[key]
        channel.viewer_count += 1
        try:
            yield channel
        finally:
            channel.viewer_count -= 1
            if channel.viewer_count == 0:
                del self._channels[key]
                channel.wake_up()
