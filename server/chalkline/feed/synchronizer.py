"""Fetches from the feed and stores the result. The poller decides when."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import timedelta

from cachetools import LRUCache, TTLCache
from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.clock import get_current_time
from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.feed.backoff import Backoff
from chalkline.feed.client import FeedClient, FeedError, FeedNotFoundError
from chalkline.feed.fixtures import store_competition, store_fixtures
from chalkline.matches.changes import ChangeWatcher
from chalkline.matches.enums import MatchStatus
from chalkline.matches.ingest import MatchDelivery, apply_delivery, begin_ingest, store_teams
from chalkline.matches.models import MatchRow
from chalkline.matches.records import CompetitionRecord, MatchRecord, PossessionRecord, TeamRecord
from chalkline.scheduling import Scheduler

logger = logging.getLogger(__name__)

MAX_CATCH_UP_ROUNDS = 3
# A finished match's `lastEventSeq` is taken to be wrong once this time since kick-off and these retries have passed.
MISSING_EVENT_RETRY_PERIOD = timedelta(hours=6)
MAX_MISSING_EVENT_RETRIES = 3
MAX_TRACKED_MATCH_COUNT = 1000
MAX_TRACKED_FIXTURE_COUNT = 20_000
# A fixture that equals the last stored one is skipped for this long, then compared with the database again.
STORED_FIXTURE_LIFETIME_SECONDS = 300
# Polls that bring no change write their time at most this often, because each write holds the ingest lock.
IDLE_POLL_RECORD_INTERVAL = timedelta(seconds=5)


class FeedSynchronizer:
    def __init__(
        self,
        client: FeedClient,
        session_factory: SessionFactory,
        watcher: ChangeWatcher,
        scheduler: Scheduler,
        settings: Settings,
    ) -> None:
        self._client = client
        self._session_factory = session_factory
        self._watcher = watcher
        self._scheduler = scheduler
        self._settings = settings
        self._ingest_lock = asyncio.Lock()
        self._running_syncs: dict[str, asyncio.Task[bool]] = {}
        self._backoffs: dict[str, Backoff] = {}
        self._recent_possession_fetches: TTLCache[str, bool] = TTLCache(
            MAX_TRACKED_MATCH_COUNT, settings.feed_possession_interval_seconds
        )
        self._stored_deliveries: LRUCache[str, MatchDelivery] = LRUCache(MAX_TRACKED_MATCH_COUNT)
        self._stored_possession: LRUCache[str, Sequence[PossessionRecord]] = LRUCache(MAX_TRACKED_MATCH_COUNT)
        self._stored_competitions: dict[str, tuple[CompetitionRecord, int, list[TeamRecord]]] = {}
        self._stored_fixtures: TTLCache[str, MatchRecord] = TTLCache(
            MAX_TRACKED_FIXTURE_COUNT, STORED_FIXTURE_LIFETIME_SECONDS
        )

    async def sync_fixtures(self) -> bool:
        """Store every competition's fixture list, and return whether all of them were fetched."""
        try:
            competitions = await self._client.fetch_competitions()
        except FeedError as error:
            logger.warning("Competitions were not updated: %s", error)
            return False
        return all(await asyncio.gather(*map(self._sync_competition, competitions, range(len(competitions)))))

    def get_failure_count(self, match_id: str) -> int:
        return backoff.failure_count if (backoff := self._backoffs.get(match_id)) else 0

    def start_match_sync(self, match_id: str) -> asyncio.Task[bool] | None:
        """Return the match's running sync, a new one, or None during its backoff. The task's result is its success."""
        if match_id not in self._running_syncs:
            if (backoff := self._backoffs.get(match_id)) and backoff.is_waiting():
                return None
            self._running_syncs[match_id] = self._scheduler.start_task(self._run_match_sync(match_id))
        return self._running_syncs[match_id]

    @asynccontextmanager
    async def _open_transaction(self) -> AsyncIterator[tuple[AsyncSession, int]]:
        # The database would serialise these too, but SQLite makes a waiting writer sleep and retry.
        async with self._ingest_lock, self._session_factory.begin() as session:
            yield session, await begin_ingest(session)
        await self._watcher.check_for_changes()

    async def _sync_competition(self, competition: CompetitionRecord, sort_index: int) -> bool:
        try:
            teams, records = await self._client.fetch_fixtures(competition.id)
        except FeedNotFoundError:
            teams, records = [], []
        except FeedError as error:
            logger.warning("Competition %r was not updated: %s", competition.id, error)
            return False
        is_competition_changed = self._stored_competitions.get(competition.id) != (competition, sort_index, teams)
        if not is_competition_changed:
            records = [record for record in records if self._stored_fixtures.get(record.id) != record]
        if is_competition_changed or records:
            async with self._open_transaction() as (session, revision):
                if is_competition_changed:
                    await store_competition(session, competition, sort_index)
                    await store_teams(session, teams)
                await store_fixtures(session, competition, records, revision)
            self._stored_competitions[competition.id] = (competition, sort_index, teams)
            self._stored_fixtures.update({record.id: record for record in records})
        return True

    async def _run_match_sync(self, match_id: str) -> bool:
        try:
            await self._sync_match(match_id)
        except Exception as error:
            logger.warning("Match %r was not updated: %s", match_id, error, exc_info=not isinstance(error, FeedError))
            backoff = Backoff(self._settings.feed_match_interval_seconds, self._settings.feed_max_backoff_seconds)
            self._backoffs.setdefault(match_id, backoff).record_failure()
            return False
        finally:
            del self._running_syncs[match_id]
        self._backoffs.pop(match_id, None)
        return True

    async def _sync_match(self, match_id: str) -> None:
        columns = select(MatchRow.last_event_seq, MatchRow.is_sync_due, MatchRow.feed_synced_at)
        async with self._session_factory() as session:
            after_seq, is_sync_due, synced_at = (await session.exec(columns.where(MatchRow.id == match_id))).one()
        delivery = await self._fetch_delivery(match_id, after_seq)

        record = delivery.record
        is_finished = record is not None and record.status == MatchStatus.FINISHED
        missing_part = None
        is_possession_due = match_id not in self._recent_possession_fetches
        has_stored_delivery = match_id in self._stored_deliveries
        if is_finished or (is_possession_due and not has_stored_delivery):
            possession = await self._fetch_possession(match_id)
            delivery = replace(delivery, possession=possession or ())
            missing_part = "its possession samples" if possession is None else None
        elif is_possession_due:
            self._scheduler.start_task(self._sync_possession(match_id))
        if record and record.last_event_seq > delivery.last_seq and self._should_retry_missing_events(record):
            missing_part = f"its events after seq {delivery.last_seq}"

        # A finished match is not polled again, so it stays due until it is complete.
        is_complete = not (is_finished and missing_part)
        if is_finished or delivery != self._stored_deliveries.get(match_id):
            await self._store_delivery(match_id, delivery, is_complete)
        elif is_sync_due or synced_at is None or get_current_time() - synced_at >= IDLE_POLL_RECORD_INTERVAL:
            await self._record_idle_poll(match_id)
        if not is_complete:
            raise FeedError(f"the feed has not delivered {missing_part}")

    def _should_retry_missing_events(self, record: MatchRecord) -> bool:
        is_recent = get_current_time() - record.kickoff_utc < MISSING_EVENT_RETRY_PERIOD
        return is_recent or self.get_failure_count(record.id) < MAX_MISSING_EVENT_RETRIES

    async def _fetch_possession(self, match_id: str) -> list[PossessionRecord] | None:
        self._recent_possession_fetches[match_id] = True
        try:
            return await self._client.fetch_possession(match_id)
        except FeedError as error:
            logger.warning("Possession of match %r was not updated: %s", match_id, error)
            return None

    async def _sync_possession(self, match_id: str) -> None:
        """Runs beside the polls of a match in play, so that a slow response delays no event."""
        possession = await self._fetch_possession(match_id)
        if possession and possession != self._stored_possession.get(match_id):
            async with self._open_transaction() as (session, revision):
                match = await session.get_one(MatchRow, match_id)
                # The poll that finished the match has stored later samples.
                if match.status != MatchStatus.FINISHED:
                    await apply_delivery(session, match, MatchDelivery(possession=possession), revision)
            self._stored_possession[match_id] = possession

    async def _fetch_delivery(self, match_id: str, after_seq: int) -> MatchDelivery:
        """Fetch the events and then the match, again if the match is ahead, so that a score arrives with its goal."""
        delivery = MatchDelivery(last_seq=after_seq)
        for round_index in range(MAX_CATCH_UP_ROUNDS):
            batch = await self._client.fetch_events(match_id, delivery.last_seq)
            if round_index > 0 and batch.last_seq == delivery.last_seq:
                break
            try:
                record, players = await self._client.fetch_match(match_id)
            except FeedNotFoundError:
                logger.warning("Match %r is no longer in the feed; its stored data stays", match_id)
                record, players = None, []
            delivery = MatchDelivery(record, players, events=[*delivery.events, *batch.events], last_seq=batch.last_seq)
            if record is None or record.last_event_seq <= delivery.last_seq:
                break
        return delivery

    async def _record_idle_poll(self, match_id: str) -> None:
        statement = update(MatchRow).where(col(MatchRow.id) == match_id)
        async with self._ingest_lock, self._session_factory.begin() as session:
            await session.exec(statement.values(feed_synced_at=get_current_time(), is_sync_due=False))

    async def _store_delivery(self, match_id: str, delivery: MatchDelivery, is_complete: bool) -> None:
        async with self._open_transaction() as (session, revision):
            match = await session.get_one(MatchRow, match_id)
            # Another worker has stored a later fetch in the meantime.
            if delivery.last_seq < match.last_event_seq:
                return
            await apply_delivery(session, match, delivery, revision)
            match.is_backfilled = True
            match.is_sync_due = not is_complete
            match.feed_synced_at = get_current_time()
            if record := delivery.record:
                match.feed_event_seq = record.last_event_seq
                match.synced_signature = record.signature
        if record and record.status != MatchStatus.FINISHED:
            # What the next poll delivers when nothing has happened.
            self._stored_deliveries[match_id] = replace(delivery, events=[], possession=())
            if delivery.possession:
                self._stored_possession[match_id] = delivery.possession
        else:
            self._stored_deliveries.pop(match_id, None)
            self._stored_possession.pop(match_id, None)
        # The next fixture list is compared with the new signature, even if the list is unchanged.
        self._stored_fixtures.pop(match_id, None)
