"""Elects the one worker that polls the feed."""

import time
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlmodel import col

from chalkline.clock import get_current_time
from chalkline.database import SessionFactory
from chalkline.feed.models import PollerLeaseRow


class PollerLease:
    def __init__(self, session_factory: SessionFactory, duration_seconds: float) -> None:
        self._session_factory = session_factory
        self._duration_seconds = duration_seconds
        self._holder_id = uuid4().hex
        self._held_until = 0.0

    def is_held(self) -> bool:
        return time.monotonic() < self._held_until

    async def renew(self) -> None:
        """Extend the lease, or take it when its holder has let it expire."""
        held_until = time.monotonic() + self._duration_seconds
        now = get_current_time()
        statement = (
            update(PollerLeaseRow)
            .where((col(PollerLeaseRow.holder_id) == self._holder_id) | (col(PollerLeaseRow.expires_at) <= now))
            .values(holder_id=self._holder_id, expires_at=now + timedelta(seconds=self._duration_seconds))
        )
        async with self._session_factory.begin() as session:
            result = await session.exec(statement)
        self._held_until = held_until if result.rowcount else 0

    async def release(self) -> None:
        self._held_until = 0
        statement = update(PollerLeaseRow).where(col(PollerLeaseRow.holder_id) == self._holder_id)
        async with self._session_factory.begin() as session:
            await session.exec(statement.values(expires_at=get_current_time()))
