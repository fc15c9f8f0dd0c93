import pytest

from tests.harness.builders import build_event
from tests.harness.viewers import get_json, get_update

pytestmark = pytest.mark.anyio

MATCH_PATHS = {
    "/matches/m1/events?": lambda body: body["match"],
    "/matches/m1?": lambda body: body["match"],
    "/matches/live?": lambda body: body[0],
    "/matches?id=m1&": lambda body: body[0],
    "/matches/search?": lambda body: body[0]["match"],
    "/competitions/c1/matches?from=2024-09-01T00:00:00Z&to=2024-10-01T00:00:00Z&": lambda body: body[0],
}


@pytest.mark.parametrize("path", MATCH_PATHS)
async def test_no_field_of_a_match_changes_before_its_time(store_match, client, path):
    await store_match(status="live", minute=10, events=[build_event(1)])
    match_before = (await get_update(client))["match"]

    await store_match(status="finished", minute=120, homeScore=1, events=[build_event(2, type="goal", period=5)])

    assert MATCH_PATHS[path](await get_json(client, f"{path}delaySeconds=60")) == match_before


@pytest.mark.parametrize(("delay_seconds", "expected_score"), [(0, 2), (20, 2), (60, 1), (120, 0)])
async def test_score_and_goals_are_those_of_that_moment(
    store_match, client, advance_clock, delay_seconds, expected_score
):
    goals = [build_event(1, type="goal"), build_event(2, type="goal")]
    await store_match(status="live")
    advance_clock(minutes=10)
    await store_match(status="live", homeScore=1, events=goals[:1])
    advance_clock(seconds=60)
    await store_match(status="live", homeScore=2, events=goals)
    advance_clock(seconds=30)

    update = await get_update(client, delaySeconds=delay_seconds)

    assert (update["match"]["homeScore"], len(update["events"])) == (expected_score, expected_score)


async def test_cursor_ahead_of_the_delayed_log_gets_no_events(store_match, client):
    await store_match(status="live", events=[build_event(1)])
    await store_match(status="live", events=[build_event(1), build_event(2)])

    update = await get_update(client, afterSeq=2, delaySeconds=60)

    assert (update["match"]["lastEventSeq"], update["events"]) == (1, [])


async def test_kickoff_is_held_back_from_the_live_list_and_search(store_match, client):
    await store_match(status="scheduled")

    await store_match(status="live")

    assert await get_json(client, "/matches/live", delaySeconds=60) == []
    assert await get_json(client, "/matches/search", delaySeconds=60) == []


async def test_possession_is_held_back(feed, sync_feed, client):
    match = feed.add_match()
    await sync_feed()
    match.possession = [{"minute": 90, "homeShare": 0.7}]
    match.record["status"] = "finished"

    await sync_feed()

    assert await get_json(client, "/matches/m1/possession", delaySeconds=60) == []


async def test_result_is_held_back_from_the_form_of_a_later_match(store_match, client):
    await store_match(id="later", status="scheduled", kickoffUtc="2024-10-01T14:00:00Z")
    await store_match(status="live")

    await store_match(status="finished", homeScore=1)

    assert (await get_json(client, "/matches/later/facts", delaySeconds=60))["homeForm"] == []


async def test_match_backfilled_just_now_is_answered_in_full(feed, sync_feed, client):
    feed.add_match(status="finished").deliver_goal()

    await sync_feed()

    update = await get_update(client, delaySeconds=120)
    assert (update["match"]["homeScore"], len(update["events"])) == (1, 1)


async def test_early_kickoff_seen_in_the_fixture_list_is_held_back(feed, synchronizer, sync_feed, client):
    match = feed.add_match(status="scheduled")
    await synchronizer.sync_fixtures()
    match.record["status"] = "live"
    match.deliver_goal()

    await sync_feed()

    update = await get_update(client, delaySeconds=60)
    assert (update["match"]["status"], update["match"]["homeScore"], update["events"]) == ("scheduled", 0, [])
