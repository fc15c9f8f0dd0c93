import pytest

from chalkline.matches.response_cache import ResponseCache
from tests.harness.viewers import get_update

pytestmark = pytest.mark.anyio

PATH = "/matches/m1/events"


@pytest.fixture(autouse=True)
async def live_match(store_match):
    await store_match(status="live")


async def test_unchanged_response_is_a_304(client):
    etag = (await client.get(PATH)).headers["ETag"]

    response = await client.get(PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_match_is_sent_despite_an_old_etag(store_match, client):
    etag = (await client.get(PATH)).headers["ETag"]
    await store_match(status="live", homeScore=1)

    response = await client.get(PATH, headers={"If-None-Match": etag})

    assert response.json()["match"]["homeScore"] == 1


async def test_changed_match_replaces_a_cached_list(store_match, client):
    await client.get("/matches/live")

    await store_match(status="finished")

    assert (await client.get("/matches/live")).json() == []


async def test_proxy_may_reuse_a_response_for_one_second(client):
    headers = (await client.get(PATH)).headers

    assert headers["Cache-Control"] == "public, max-age=0, s-maxage=1"
    assert "Accept-Encoding" in headers["Vary"]


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None), ("gzip;q=0", None)])
async def test_body_is_compressed_only_for_a_client_that_accepts_gzip(client, accepted, expected):
    response = await client.get(PATH, headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["match"]["id"] == "m1"


async def test_404_is_not_cached(store_match, client):
    await client.get("/matches/m2/events")

    await store_match(id="m2")

    assert (await get_update(client, "m2"))["match"]["id"] == "m2"


async def test_repeated_request_costs_no_query(client, monkeypatch):
    monkeypatch.setattr("chalkline.matches.response_cache.LIFETIME_SECONDS", 600)
    first_response = await client.get(PATH)

    monkeypatch.delattr("chalkline.feed.on_demand.require_snapshot")

    assert (await client.get(PATH)).content == first_response.content


async def test_cached_response_allows_other_origins(client):
    await client.get(PATH)

    response = await client.get(PATH, headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


async def test_url_counts_toward_the_size_limit(app, client, monkeypatch):
    monkeypatch.setattr("chalkline.matches.response_cache.LIFETIME_SECONDS", 600)
    cache = app.state.response_cache = ResponseCache(app.state.session_factory, app.state.change_watcher, 10_000)
    query = "a" * 10_000

    await client.get(f"{PATH}?{query}")

    assert cache.find_fresh_entry({"path": PATH, "query_string": query.encode()}) is None
