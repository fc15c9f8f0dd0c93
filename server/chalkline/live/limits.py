from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from chalkline.errors import ApiError

# A proxy on this host that forwards no client address gives every viewer one of these values of `get_client_key`.
LOOPBACK_ADDRESSES = ("127.0.0.1", "::/64")


class ConnectionLimiter:
    def __init__(self, max_count: int, max_count_per_address: int) -> None:
        self._max_count = max_count
        self._max_count_per_address = max_count_per_address
        self._count = 0
        self._count_by_address: Counter[str] = Counter()

    @contextmanager
    def reserve_connection(self, address: str) -> Iterator[None]:
        is_address_full = self._count_by_address[address] >= self._max_count_per_address
        if self._count >= self._max_count or (is_address_full and address not in LOOPBACK_ADDRESSES):
            raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "too_many_connections", "The socket limit is reached.")
        self._count += 1
        self._count_by_address[address] += 1
        try:
            yield
        finally:
            self._count -= 1
            self._count_by_address[address] -= 1
            if self._count_by_address[address] == 0:
                del self._count_by_address[address]
