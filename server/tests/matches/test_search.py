import pytest

from tests.harness.builders import COMPETITION, build_player, build_team
from tests.harness.viewers import get_json

pytestmark = pytest.mark.anyio


async def search_ids(client, query):
    return [result["match"]["id"] for result in await get_json(client, "/matches/search", query=query)]


@pytest.mark.parametrize(
    ("name", "query"),
    [("Atlético", "ATLETICO"), ("Atletico", " atlé "), ("Brøndby", "brondby"), ("Saint-Clair", "saint clair")],
)
async def test_team_name_matches_regardless_of_accents_and_case(store_match, client, name, query):
    await store_match(teams=[build_team("home", name=name), build_team("away")])

    assert await search_ids(client, query) == ["m1"]


async def test_result_lists_only_the_matching_players(store_match, client):
    await store_match(players=[build_player(id="p1", name="Jon O'Dell"), build_player(id="p2", name="Sam Reed")])

    [result] = await get_json(client, "/matches/search", query="o\u2019dell")

    assert [player["id"] for player in result["players"]] == ["p1"]


@pytest.mark.parametrize("query", ["%", "_", "' OR 1=1 --"])
async def test_query_is_plain_text(store_match, client, query):
    await store_match()

    assert await search_ids(client, query) == []


async def test_empty_query_lists_the_newest_match_first(store_match, client):
    await store_match(id="old", kickoffUtc="2024-08-01T14:00:00Z")
    await store_match(id="new", kickoffUtc="2024-09-01T14:00:00Z")

    assert await search_ids(client, "") == ["new", "old"]


async def test_matches_without_chalkboards_are_left_out(store_match, client):
    await store_match(id="scheduled", status="scheduled")
    await store_match(id="basic", competition={**COMPETITION, "id": "c2", "coverageLevel": "basic"})

    assert await search_ids(client, "home") == []
