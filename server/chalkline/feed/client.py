"""The feed's HTTP API. Records are validated one by one; only an unusable response raises."""

import asyncio
import json
import time
from dataclasses import dataclass
from email.utils import mktime_tz, parsedate_tz
from http import HTTPStatus
from typing import Any, TypeVar
from urllib.parse import quote

import httpx2
from pydantic import BaseModel, TypeAdapter

from chalkline.config import Settings
from chalkline.database import MAX_INTEGER
from chalkline.matches.parsing import parse_events, parse_record, parse_records
from chalkline.matches.records import (
    CompetitionRecord,
    EventRecord,
    MatchRecord,
    PlayerRecord,
    PossessionRecord,
    RetractionRecord,
    TeamRecord,
)

MAX_RETRY_AFTER_SECONDS = 900

Body = TypeVar("Body")


class FeedError(Exception):
    """A request failed. The message names the path and never the API key."""


class FeedNotFoundError(FeedError):
    pass


class FixturesBody(BaseModel):
    teams: list[Any]
    matches: list[Any]


class MatchBody(BaseModel):
    match: Any
    players: list[Any] | None = None


LIST_BODY = TypeAdapter(list[Any])
FIXTURES_BODY = TypeAdapter(FixturesBody)
MATCH_BODY = TypeAdapter(MatchBody)


@dataclass(frozen=True)
class EventBatch:
    events: list[EventRecord | RetractionRecord]
    # The highest seq delivered, invalid records included.
    last_seq: int


def parse_retry_after(header: str) -> float:
    """Return the seconds to wait for a `Retry-After` of either form, or 0 for any other value."""
    if header.isdecimal():
        return min(int(header), MAX_RETRY_AFTER_SECONDS)
    date = parsedate_tz(header)
    return min(mktime_tz(date) - time.time(), MAX_RETRY_AFTER_SECONDS) if date else 0


def get_seq(raw_record: object) -> int:
    seq = raw_record.get("seq") if isinstance(raw_record, dict) else None
    return seq if isinstance(seq, int) and seq <= MAX_INTEGER else 0


def create_http_client(settings: Settings) -> httpx2.AsyncClient:
    api_key = settings.feed_api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value().strip()}"} if api_key else {}
    # FeedClient limits each whole request, which the per-read timeouts of this client would not.
    return httpx2.AsyncClient(base_url=str(settings.feed_url), headers=headers, timeout=None)


class FeedClient:
    def __init__(self, http_client: httpx2.AsyncClient, timeout_seconds: float) -> None:
        self._http_client = http_client
        self._timeout_seconds = timeout_seconds
        self._retry_at = 0.0

    async def fetch_competitions(self) -> list[CompetitionRecord]:
        return parse_records(CompetitionRecord, await self._fetch("/competitions", LIST_BODY), "/competitions")

    async def fetch_fixtures(self, competition_id: str) -> tuple[list[TeamRecord], list[MatchRecord]]:
        path = f"/competitions/{quote(competition_id)}/matches"
        body = await self._fetch(path, FIXTURES_BODY)
        return parse_records(TeamRecord, body.teams, path), parse_records(MatchRecord, body.matches, path)

    async def fetch_match(self, match_id: str) -> tuple[MatchRecord | None, list[PlayerRecord]]:
        path = f"/matches/{quote(match_id)}"
        body = await self._fetch(path, MATCH_BODY)
        return parse_record(MatchRecord, body.match, path), parse_records(PlayerRecord, body.players or [], path)

    async def fetch_possession(self, match_id: str) -> list[PossessionRecord]:
        path = f"/matches/{quote(match_id)}/possession"
        return parse_records(PossessionRecord, await self._fetch_optional_list(path), path)

    async def fetch_events(self, match_id: str, after_seq: int) -> EventBatch:
        """Fetch pages until one brings no higher seq."""
        path = f"/matches/{quote(match_id)}/events"
        events: list[EventRecord | RetractionRecord] = []
        while True:
            page = await self._fetch_optional_list(f"{path}?afterSeq={after_seq}")
            page_events = parse_events(page, path)
            last_seq = max([*map(get_seq, page), *(event.seq for event in page_events)], default=0)
            if last_seq <= after_seq:
                return EventBatch(events, after_seq)
            events += page_events
            after_seq = last_seq

    async def _fetch_optional_list(self, path: str) -> list[Any]:
        """A feed can answer 404 for the events or possession of a match with basic coverage."""
        try:
            return await self._fetch(path, LIST_BODY)
        except FeedNotFoundError:
            return []

    async def _fetch(self, path: str, body_adapter: TypeAdapter[Body]) -> Body:
        if time.monotonic() < self._retry_at:
            raise FeedError(f"GET {path} was not sent: the feed's Retry-After has not passed")
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._http_client.get(path)
        except (TimeoutError, httpx2.HTTPError) as error:
            # The text of a protocol error can quote a request header.
            raise FeedError(f"GET {path} failed: {type(error).__name__}") from None
        if response.status_code != HTTPStatus.OK:
            retry_after_seconds = parse_retry_after(response.headers.get("Retry-After", ""))
            self._retry_at = max(self._retry_at, time.monotonic() + retry_after_seconds)
            error_class = FeedNotFoundError if response.status_code == HTTPStatus.NOT_FOUND else FeedError
            raise error_class(f"GET {path} answered {response.status_code}")
        try:
            # Pydantic's own parser refuses a whole page for one unpaired surrogate.
            return body_adapter.validate_python(json.loads(response.content))
        except ValueError as error:
            raise FeedError(
                f"GET {path} answered a body that is not the expected JSON: {type(error).__name__}"
            ) from None
