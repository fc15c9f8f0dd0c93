"""A request body limit per route, which answers with an `ErrorResponse`."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from chalkline.errors import ApiError


def limit_request_body(request: Request, max_bytes: int) -> Request:
    """Return a request whose body raises a 413 when it is read, if its declared or actual size exceeds `max_bytes`."""
    declared_bytes = int(request.headers.get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            message = f"The request body exceeds the limit of {max_bytes:,} bytes."
            raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)

    async def receive_message() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return Request(request.scope, receive_message)


class SmallBodyRoute(APIRoute):
    # 2,000 code points of feedback take 24,000 bytes as escaped surrogate pairs.
    MAX_BYTES = 32 * 1024

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            return await handle_request(limit_request_body(request, self.MAX_BYTES))

        return handle_limited_request
