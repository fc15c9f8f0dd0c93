import time
from email.utils import formatdate

import pytest

from chalkline.config import Settings
from chalkline.feed.backoff import Backoff
from chalkline.feed.client import MAX_RETRY_AFTER_SECONDS, FeedClient, FeedError, create_http_client, parse_retry_after
from tests.harness.fake_feed import Fault

pytestmark = pytest.mark.anyio


async def fetch_competitions(feed, api_key="secret-key", timeout_seconds=30, attempt_count=1):
    """Return the error of each failed attempt."""
    errors = []
    async with create_http_client(Settings(feed_url=feed.url, feed_api_key=api_key)) as http_client:
        client = FeedClient(http_client, timeout_seconds)
        for _ in range(attempt_count):
            try:
                await client.fetch_competitions()
            except FeedError as error:
                errors.append(str(error))
    return errors


@pytest.mark.parametrize("api_key", ["secret-key", "secret-key\r\n"], ids=["plain", "with a line end"])
async def test_api_key_travels_as_a_bearer_token(feed, api_key):
    await fetch_competitions(feed, api_key=api_key)

    assert feed.requests == [("/competitions", "Bearer secret-key")]


async def test_error_does_not_quote_a_malformed_api_key(feed):
    [error] = await fetch_competitions(feed, api_key="secret\nkey")

    assert "secret" not in error


async def test_slow_response_times_out(feed):
    feed.fault = Fault(delay_seconds=60)

    assert await fetch_competitions(feed, timeout_seconds=0.05) == ["GET /competitions failed: TimeoutError"]


async def test_no_request_is_sent_before_retry_after_has_passed(feed):
    feed.fault = Fault(status=429, headers={"Retry-After": "60"})

    await fetch_competitions(feed, attempt_count=3)

    assert len(feed.requests) == 1


@pytest.mark.parametrize(("header", "expected"), [("7", 7), ("999999", MAX_RETRY_AFTER_SECONDS), ("", 0), ("soon", 0)])
def test_retry_after_in_seconds(header, expected):
    assert parse_retry_after(header) == expected


def test_retry_after_as_a_date():
    assert parse_retry_after(formatdate(time.time() + 600, usegmt=True)) == pytest.approx(600, abs=30)


@pytest.mark.parametrize(("failure_count", "expected_seconds"), [(1, 100), (2, 200), (3, 400), (2000, 500)])
def test_backoff_doubles_up_to_its_maximum(failure_count, expected_seconds):
    backoff = Backoff(initial_seconds=100, max_seconds=500)

    for _ in range(failure_count):
        backoff.record_failure()

    assert backoff.retry_at - time.monotonic() == pytest.approx(expected_seconds, abs=30)
