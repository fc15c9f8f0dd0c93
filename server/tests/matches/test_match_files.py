import pytest

from chalkline.matches.match_files import MatchFileError, MatchFileResult
from tests.harness.builders import COMPETITION, build_event, build_team
from tests.harness.viewers import get_json, get_update

pytestmark = pytest.mark.anyio


async def test_same_copy_changes_nothing(store_match, client):
    fields = {"events": [build_event(1), build_event(2, period=2, x=10.1)], "coordinatesNormalized": False}
    await store_match(**fields)
    first_update = await get_update(client, afterSeq=0)

    result = await store_match(**fields)

    assert result == MatchFileResult(event_count=2, added_count=0, corrected_count=0, retracted_count=0)
    assert await get_update(client) == first_update


async def test_newer_copy_appends_only_its_difference(store_match, client):
    await store_match(events=[build_event(1, id="kept"), build_event(2, id="moved"), build_event(3, id="vanished")])

    await store_match(events=[build_event(1, id="added"), build_event(2, id="kept"), build_event(3, id="moved", x=1)])

    events = (await get_update(client, afterSeq=3))["events"]
    assert [(event["id"], event["firstSeq"], event.get("isDeleted", False)) for event in events] == [
        ("added", 4, False),
        ("moved", 2, False),
        ("vanished", 3, True),
    ]


async def test_retracted_event_can_return(store_match, client):
    await store_match(events=[build_event()])
    await store_match(events=[])

    await store_match(events=[build_event()])

    assert "isDeleted" not in (await get_update(client))["events"][-1]


async def test_delivery_log_is_reduced_to_its_current_events(store_match, client):
    await store_match(
        events=[build_event(1), build_event(2), build_event(3, id="e1", x=7), build_event(4, id="e2", isDeleted=True)]
    )

    assert [(event["id"], event["x"]) for event in (await get_update(client))["events"]] == [("e1", 7)]


async def test_match_of_the_feed_is_refused(feed, sync_feed, store_match):
    feed.add_match()
    await sync_feed()

    with pytest.raises(MatchFileError, match="comes from the feed"):
        await store_match()


async def test_team_of_the_feed_keeps_its_name(feed, sync_feed, store_match, client):
    feed.add_match()
    await sync_feed()

    await store_match(id="m2", teams=[build_team("home", name="Former name"), build_team("away")])

    assert (await get_update(client))["match"]["homeTeam"]["name"] == "home club"


async def test_teams_must_be_those_of_the_match(store_match):
    with pytest.raises(MatchFileError, match="homeTeamId"):
        await store_match(teams=[build_team("home"), build_team("third")])


async def test_older_season_does_not_become_the_current_one(store_match, client):
    await store_match(id="new", kickoffUtc="2024-09-01T14:00:00Z")

    await store_match(id="old", kickoffUtc="2020-09-01T14:00:00Z", competition={**COMPETITION, "seasonId": "s0"})

    assert [competition["seasonId"] for competition in await get_json(client, "/competitions")] == ["s1"]
