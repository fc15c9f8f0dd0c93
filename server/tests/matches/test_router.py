import pytest

from chalkline.matches.schemas import MatchUpdate
from tests.harness.builders import COMPETITION, build_event
from tests.harness.viewers import get_json, get_update, list_seqs

pytestmark = pytest.mark.anyio

FIXTURES_PATH = "/competitions/c1/matches"


def list_ids(matches):
    return [match["id"] for match in matches]


async def test_events_response_is_a_match_update(store_match, client):
    await store_match(events=[build_event()])

    response = await client.get("/matches/m1/events")

    assert MatchUpdate.model_validate_json(response.content, strict=True).events[0].match_id == "m1"


@pytest.mark.parametrize(("after_seq", "expected"), [(0, [1, 2, 3]), (2, [3]), (3, []), (99, [])])
async def test_events_are_those_after_the_cursor(store_match, client, after_seq, expected):
    await store_match(events=[build_event(1), build_event(2), build_event(3)])

    assert list_seqs((await get_update(client, afterSeq=after_seq))["events"]) == expected


async def test_live_list_holds_live_and_halftime_matches(store_match, client):
    for status in ("scheduled", "live", "halftime", "finished", "postponed"):
        await store_match(id=status, status=status)

    assert list_ids(await get_json(client, "/matches/live")) == ["halftime", "live"]


async def test_fixture_range_includes_its_start_and_excludes_its_end(store_match, client):
    await store_match(id="start", kickoffUtc="2024-09-13T22:00:00Z")
    await store_match(id="end", kickoffUtc="2024-09-14T22:00:00Z")

    day = {"from": "2024-09-14T00:00:00+02:00", "to": "2024-09-15T00:00:00+02:00"}

    assert list_ids(await get_json(client, FIXTURES_PATH, **day)) == ["start"]


async def test_kickoffs_are_distinct_and_of_the_current_season(store_match, client):
    await store_match(id="old", kickoffUtc="2020-09-01T14:00:00Z", competition={**COMPETITION, "seasonId": "s0"})
    await store_match(id="first", kickoffUtc="2024-09-14T14:00:00Z")
    await store_match(id="second", kickoffUtc="2024-09-14T14:00:00Z")

    assert await get_json(client, "/competitions/c1/kickoffs") == ["2024-09-14T14:00:00Z"]


async def test_unknown_ids_are_left_out_of_a_match_list(store_match, client):
    await store_match(id="known")

    assert list_ids(await get_json(client, "/matches", id=["known", "unknown"])) == ["known"]


@pytest.mark.parametrize(
    ("path", "code"),
    [
        ("/matches/unknown", "match_not_found"),
        ("/matches/unknown/events", "match_not_found"),
        ("/matches/unknown/possession", "match_not_found"),
        ("/matches/unknown/facts", "match_not_found"),
        ("/competitions/unknown/kickoffs", "competition_not_found"),
        ("/unknown", "not_found"),
    ],
)
async def test_unknown_resource_is_a_404(client, path, code):
    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, code)


@pytest.mark.parametrize(
    ("path", "parameter"),
    [
        ("/matches/m1/events?afterSeq=-1", "afterSeq"),
        (f"/matches/m1/events?afterSeq={2**63}", "afterSeq"),
        ("/matches/m1/events?delaySeconds=121", "delaySeconds"),
        (f"/matches/{'m' * 129}", "matchId"),
        ("/matches/a%00b", "matchId"),
        (f"/matches?{'id=m&' * 101}", "id"),
        (f"/matches/search?query={'q' * 101}", "query"),
        (f"{FIXTURES_PATH}?from=2024-01-01T00:00:00Z&to=2024-03-04T00:00:00Z", "to"),
        (f"{FIXTURES_PATH}?from=2024-01-02T00:00:00Z&to=2024-01-01T00:00:00Z", "to"),
        (f"{FIXTURES_PATH}?from=2024-01-01T00:00:00&to=2024-01-02T00:00:00Z", "from"),
        (f"{FIXTURES_PATH}?from=0001-01-01T00:00:00%2B02:00&to=0001-01-02T00:00:00Z", "from"),
    ],
    ids=lambda value: value[:60],
)
async def test_parameter_past_its_limit_is_refused_by_name(client, path, parameter):
    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert f".{parameter}" in response.json()["message"]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_answers_without_a_feed(client, method):
    assert (await client.request(method, "/health")).status_code == 200
