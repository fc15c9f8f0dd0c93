"""Tells a worker which matches have changed, whichever process stored the change."""

import asyncio
from collections.abc import Callable

from sqlmodel import select

from chalkline.database import SessionFactory
from chalkline.matches.models import MatchRow, RevisionCounterRow

CHECK_INTERVAL_SECONDS = 0.1


class ChangeWatcher:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._lock = asyncio.Lock()
        self._listeners: list[Callable[[str], None]] = []
        self._revision_by_match_id: dict[str, int] = {}
        self._latest_revision = 0

    async def load_latest_revision(self) -> None:
        async with self._session_factory() as session:
            self._latest_revision = (await session.exec(select(RevisionCounterRow.revision))).one()

    def add_listener(self, listener: Callable[[str], None]) -> None:
        """Call `listener` with the id of each match that changes."""
        self._listeners.append(listener)

    def get_revision(self, match_id: str | None) -> int:
        """Return a number that rises when the match changes, or, for None, when any match changes."""
        return self._latest_revision if match_id is None else self._revision_by_match_id.get(match_id, 0)

    async def check_for_changes(self) -> None:
        async with self._lock, self._session_factory() as session:
            statement = select(MatchRow.id, MatchRow.revision).where(MatchRow.revision > self._latest_revision)
            for match_id, revision in await session.exec(statement):
                self._revision_by_match_id[match_id] = revision
                self._latest_revision = max(self._latest_revision, revision)
                for listener in self._listeners:
                    listener(match_id)
