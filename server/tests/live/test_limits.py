import pytest

from chalkline.errors import ApiError
from chalkline.live.limits import ConnectionLimiter


def count_accepted(limiter, addresses):
    """Hold a connection for each address in turn, until one is refused."""
    if not addresses:
        return 0
    try:
        with limiter.reserve_connection(addresses[0]):
            return 1 + count_accepted(limiter, addresses[1:])
    except ApiError:
        return 0


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [
        pytest.param(["192.0.2.1", "192.0.2.1"], 1, id="one address"),
        pytest.param(["192.0.2.1", "192.0.2.2", "192.0.2.3"], 2, id="several addresses"),
        pytest.param(["127.0.0.1"] * 3, 2, id="a proxy on this host"),
    ],
)
def test_connections_are_limited_in_total_and_per_address(addresses, expected):
    assert count_accepted(ConnectionLimiter(max_count=2, max_count_per_address=1), addresses) == expected


def test_closed_connection_frees_its_reservation():
    limiter = ConnectionLimiter(max_count=1, max_count_per_address=1)

    assert [count_accepted(limiter, ["192.0.2.1"]) for _ in range(2)] == [1, 1]
