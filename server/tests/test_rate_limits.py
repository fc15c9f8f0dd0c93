import pytest
from fastapi import Request

from chalkline.errors import ApiError
from chalkline.rate_limits import RateLimiter, get_client_key
from tests.conftest import TEST_BROKER_URL
from tests.harness.server_process import find_free_port

pytestmark = pytest.mark.anyio


def get_key_of_host(host):
    return get_client_key(Request({"type": "http", "client": (host, 1234)}))


@pytest.mark.skipif(not TEST_BROKER_URL, reason="TEST_BROKER_URL is not set")
async def test_hosts_share_a_limit_through_redis(settings):
    await RateLimiter(settings).enforce_limit("1/hour", "client")

    with pytest.raises(ApiError, match="429"):
        await RateLimiter(settings).enforce_limit("1/hour", "client")


async def test_limit_holds_while_redis_is_unreachable(settings):
    settings.broker_url = f"redis://127.0.0.1:{find_free_port()}"
    limiter = RateLimiter(settings)
    await limiter.enforce_limit("1/hour", "client")

    with pytest.raises(ApiError, match="429"):
        await limiter.enforce_limit("1/hour", "client")


def test_addresses_of_one_ipv6_network_share_a_key():
    assert get_key_of_host("2001:db8::1") == get_key_of_host("2001:db8::2") != get_key_of_host("2001:db8:1::1")


@pytest.mark.parametrize("prefix", ["", "::ffff:"])
def test_ipv4_addresses_have_separate_keys(prefix):
    assert get_key_of_host(f"{prefix}192.0.2.1") != get_key_of_host(f"{prefix}192.0.2.2")
