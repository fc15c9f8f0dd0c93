"""Keeps read responses serialised and compressed, so that a repeated request costs no query."""

import asyncio
import gzip
import hashlib
import re
import time
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic_core import to_json
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.database import SessionFactory
from chalkline.matches.changes import ChangeWatcher

# A change of a match invalidates its entries at once. The lifetime covers what changes without a revision:
# names, `isStale`, and the moving instant of a delayed response.
LIFETIME_SECONDS = 5.0
DELAYED_LIFETIME_SECONDS = 0.5
CACHE_CONTROL = "public, max-age=0, s-maxage=1"
GZIP_LEVEL = 6
# gzip, unless it is listed with a quality of zero.
ACCEPTS_GZIP = re.compile(r"gzip(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))")
ENTRY_OVERHEAD_BYTES = 1024

# Returns JSON as bytes, or a value to serialise.
Loader = Callable[[AsyncSession], Awaitable[object]]


@dataclass(frozen=True)
class CachedResponse:
    body: bytes
    gzip_body: bytes
    etag: str
    revision: int
    expires_at: float

    def get_size(self) -> int:
        return len(self.body) + len(self.gzip_body) + ENTRY_OVERHEAD_BYTES

    def create_response(self, request: Request) -> Response:
        headers = {"etag": self.etag, "cache-control": CACHE_CONTROL, "vary": "Accept-Encoding"}
        if self.etag in request.headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
            headers["content-encoding"] = "gzip"
            return Response(self.gzip_body, headers=headers, media_type="application/json")
        return Response(self.body, headers=headers, media_type="application/json")


class ResponseCache:
    def __init__(self, session_factory: SessionFactory, watcher: ChangeWatcher, max_size_bytes: int) -> None:
        self._session_factory = session_factory
        self._watcher = watcher
        self._entries: LRUCache[Hashable, CachedResponse] = LRUCache(max_size_bytes, CachedResponse.get_size)
        self._pending_loads: dict[Hashable, asyncio.Task[CachedResponse]] = {}

    async def get_response(
        self, request: Request, load: Loader, *, match_id: str | None = None, delay_seconds: int = 0
    ) -> Response:
        """Answer from the cache, or from one `load` that concurrent requests for the same URL share.

        With `match_id`, only a change of that match invalidates the entry; without it, a change of any match does.
        """
        key = (request.scope["path"], request.scope["query_string"])
        revision = self._watcher.get_revision(match_id)
        entry = self._entries.get(key)
        if entry is None or entry.revision != revision or entry.expires_at <= time.monotonic():
            load_key = (key, revision)
            task = self._pending_loads.get(load_key)
            if task is None:
                lifetime_seconds = DELAYED_LIFETIME_SECONDS if delay_seconds else LIFETIME_SECONDS
                task = asyncio.create_task(self._load_entry(key, load, revision, lifetime_seconds))
                task.add_done_callback(lambda _task: self._pending_loads.pop(load_key))
                self._pending_loads[load_key] = task
            entry = await asyncio.shield(task)
        return entry.create_response(request)

    async def _load_entry(self, key: Hashable, load: Loader, revision: int, lifetime_seconds: float) -> CachedResponse:
        expires_at = time.monotonic() + lifetime_seconds
        async with self._session_factory() as session:
            content = await load(session)
        body = content if isinstance(content, bytes) else to_json(content)
        gzip_body = await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL)
        etag = f'W/"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'
        entry = CachedResponse(body, gzip_body, etag, revision, expires_at)
        if entry.get_size() <= self._entries.maxsize:
            self._entries[key] = entry
        return entry


def get_response_cache(request: Request) -> ResponseCache:
    """A plain function, because resolving a dependency is a measurable share of a cached response's cost."""
    cache: ResponseCache = request.app.state.response_cache
    return cache
