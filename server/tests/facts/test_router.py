import pytest

from tests.harness.viewers import get_json

pytestmark = pytest.mark.anyio


@pytest.fixture
def store_result(store_match):
    async def store_result(day, home_id, home_score, away_score, away_id, status="finished"):
        await store_match(
            id=f"day{day}",
            kickoffUtc=f"2024-09-{day:02}T14:00:00Z",
            status=status,
            homeTeamId=home_id,
            awayTeamId=away_id,
            homeScore=home_score,
            awayScore=away_score,
        )

    return store_result


@pytest.fixture
async def get_pre_match(store_result, client):
    await store_result(20, "home", 0, 0, "away", status="scheduled")
    return lambda: get_json(client, "/matches/day20/facts")


async def test_teams_without_results_have_no_form_or_facts(get_pre_match):
    assert await get_pre_match() == {
        "homeForm": [],
        "awayForm": [],
        "headToHead": {"homeWinCount": 0, "drawCount": 0, "awayWinCount": 0, "meetings": []},
        "facts": [],
    }


async def test_form_is_the_last_five_results_oldest_first(store_result, get_pre_match):
    for day in range(1, 7):
        await store_result(day, "home", 1, 0, "third")

    form = (await get_pre_match())["homeForm"]

    assert [result["matchId"] for result in form] == ["day2", "day3", "day4", "day5", "day6"]


async def test_form_is_from_the_teams_own_side(store_result, get_pre_match):
    await store_result(1, "third", 1, 3, "home")

    [result] = (await get_pre_match())["homeForm"]

    assert (result["opponent"]["id"], result["isHome"]) == ("third", False)
    assert (result["goalsFor"], result["goalsAgainst"], result["result"]) == (3, 1, "win")


async def test_later_and_unfinished_matches_do_not_count(store_result, get_pre_match):
    await store_result(19, "home", 1, 0, "third", status="live")
    await store_result(21, "home", 1, 0, "third")

    assert (await get_pre_match())["homeForm"] == []


async def test_head_to_head_counts_meetings_at_either_ground(store_result, get_pre_match):
    await store_result(1, "home", 2, 0, "away")
    await store_result(2, "away", 0, 1, "home")
    await store_result(3, "away", 1, 1, "home")
    await store_result(4, "home", 0, 5, "third")

    head_to_head = (await get_pre_match())["headToHead"]

    assert (head_to_head["homeWinCount"], head_to_head["drawCount"], head_to_head["awayWinCount"]) == (2, 1, 0)
    assert [meeting["id"] for meeting in head_to_head["meetings"]] == ["day3", "day2", "day1"]


async def test_fact_names_its_team(store_result, get_pre_match):
    for day in range(1, 4):
        await store_result(day, "third", 0, 1, "away")

    fact = {"matchId": "day20", "teamId": "away", "category": "form", "text": "Won last 3 games"}

    assert fact in (await get_pre_match())["facts"]
