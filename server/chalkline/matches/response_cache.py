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
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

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
    match_id: str | None
    revision: int
    expires_at: float
    # A client chooses the length of the URL, which the cache keeps as the key.
    url_length: int

    def get_size(self) -> int:
        return len(self.body) + len(self.gzip_body) + self.url_length + ENTRY_OVERHEAD_BYTES

    def create_response(self, request_headers: Headers) -> Response:
        headers = {"etag": self.etag, "cache-control": CACHE_CONTROL, "vary": "Accept-Encoding"}
        if self.etag in request_headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if ACCEPTS_GZIP.search(request_headers.get("accept-encoding", "")):
            headers["content-encoding"] = "gzip"
            return Response(self.gzip_body, headers=headers, media_type="application/json")
        return Response(self.body, headers=headers, media_type="application/json")


def get_cache_key(scope: Scope) -> Hashable:
    return scope["path"], scope["query_string"]


class ResponseCache:
    def __init__(self, session_factory: SessionFactory, watcher: ChangeWatcher, max_size_bytes: int) -> None:
        self._session_factory = session_factory
        self._watcher = watcher
        self._entries: LRUCache[Hashable, CachedResponse] = LRUCache(max_size_bytes, CachedResponse.get_size)
        self._pending_loads: dict[Hashable, asyncio.Task[CachedResponse]] = {}

    def find_fresh_entry(self, scope: Scope) -> CachedResponse | None:
        entry = self._entries.get(get_cache_key(scope))
        if (
            entry
            and entry.revision == self._watcher.get_revision(entry.match_id)
            and time.monotonic() < entry.expires_at
        ):
            return entry
        return None

    async def load_response(
        self, scope: Scope, load: Loader, match_id: str | None, delay_seconds: int
    ) -> CachedResponse:
        """Run `load` once for concurrent requests of the same URL, and keep its result."""
        key = get_cache_key(scope)
        revision = self._watcher.get_revision(match_id)
        expires_at = time.monotonic() + (DELAYED_LIFETIME_SECONDS if delay_seconds else LIFETIME_SECONDS)

        async def load_entry() -> CachedResponse:
            try:
                async with self._session_factory() as session:
                    content = await load(session)
                body = content if isinstance(content, bytes) else to_json(content)
                gzip_body = await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL)
            finally:
                del self._pending_loads[key, revision]
            etag = f'W/"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'
            url_length = len(scope["path"]) + len(scope["query_string"])
            entry = CachedResponse(body, gzip_body, etag, match_id, revision, expires_at, url_length)
            if entry.get_size() <= self._entries.maxsize:
                self._entries[key] = entry
            return entry

        if (key, revision) not in self._pending_loads:
            self._pending_loads[key, revision] = asyncio.create_task(load_entry())
        return await asyncio.shield(self._pending_loads[key, revision])


class ResponseCacheMiddleware:
    """Answers a cached URL before routing and parameter validation, which cost more than the answer itself."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_get = scope["type"] == "http" and scope["method"] == "GET"
        entry = scope["app"].state.response_cache.find_fresh_entry(scope) if is_get else None
        app = entry.create_response(Headers(scope=scope)) if entry else self._app
        await app(scope, receive, send)


async def cache_response(
    request: Request, load: Loader, *, match_id: str | None = None, delay_seconds: int = 0
) -> Response:
    """Answer with the result of `load`, and let the middleware repeat it to anyone: use it only for public data.

    With `match_id`, only a change of that match invalidates the entry; without it, a change of any match does.
    """
    cache: ResponseCache = request.app.state.response_cache
    entry = await cache.load_response(request.scope, load, match_id, delay_seconds)
    return entry.create_response(request.headers)
