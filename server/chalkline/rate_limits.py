"""Rate limits, counted in Redis when it is the broker and otherwise in each process."""

import logging
import math
import time
from http import HTTPStatus
from ipaddress import IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError
from starlette.requests import HTTPConnection

from chalkline.config import Settings
from chalkline.errors import ApiError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._local_limiter = self._limiter = MovingWindowRateLimiter(MemoryStorage())
        if settings.redis_url:
            storage = RedisStorage(
                settings.redis_url,
                implementation="redispy",
                wrap_exceptions=True,
                key_prefix=f"{settings.broker_namespace}:limits",
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
            self._limiter = MovingWindowRateLimiter(storage)

    async def enforce_limit(self, limit: str, *key: str) -> None:
        """Count one request under `key`, and answer 429 if that exceeds `limit`, such as "10/minute"."""
        try:
            await count_request(self._limiter, limit, key)
        except StorageError as error:
            logger.warning("Redis is unavailable, so this process counts requests alone: %s", error.storage_error)
            await count_request(self._local_limiter, limit, key)


async def count_request(limiter: MovingWindowRateLimiter, limit: str, key: tuple[str, ...]) -> None:
    item = parse(limit)
    if await limiter.hit(item, *key):
        return
    window = await limiter.get_window_stats(item, *key)
    retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise ApiError(
        HTTPStatus.TOO_MANY_REQUESTS,
        "rate_limited",
        f"The limit is {item}. Retry in {retry_seconds} seconds.",
        {"Retry-After": str(retry_seconds)},
    )


def get_client_key(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls whole."""
    host = connection.client.host if connection.client else ""
    if "." in host:
        return host
    try:
        return str(IPv6Network((host, 64), strict=False))
    except ValueError:
        return host


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
