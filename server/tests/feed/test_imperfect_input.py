import pytest

from tests.harness.builders import build_player
from tests.harness.viewers import get_json, get_update, list_seqs

pytestmark = pytest.mark.anyio


@pytest.fixture
def ingest_event(feed, sync_feed, client):
    async def ingest_event(**fields):
        feed.add_match().deliver_event(**fields)
        await sync_feed()
        [event] = (await get_update(client))["events"]
        return event

    return ingest_event


async def test_coordinates_outside_the_pitch_are_clamped(ingest_event):
    event = await ingest_event(x=-3, y=101, endX=250, endY=-0.5)

    assert (event["x"], event["y"], event["endX"], event["endY"]) == (0, 100, 100, 0)


@pytest.mark.parametrize("player_id", [None, "not-in-the-lineup"])
async def test_event_without_a_known_player_is_kept(ingest_event, player_id):
    assert (await ingest_event(playerId=player_id)).get("playerId") == player_id


async def test_empty_player_ids_mean_no_player(ingest_event):
    event = await ingest_event(playerId="", relatedPlayerId="")

    assert event.keys().isdisjoint(["playerId", "relatedPlayerId"])


async def test_kickoff_without_a_time_zone_is_utc(feed, sync_feed, client):
    feed.add_match(kickoffUtc="2024-09-14T14:00:00")

    await sync_feed()

    assert (await get_update(client))["match"]["kickoffUtc"] == "2024-09-14T14:00:00Z"


@pytest.mark.parametrize("end_y", [None, 40])
async def test_pass_without_a_complete_end_point_is_kept_without_one(ingest_event, end_y):
    event = await ingest_event(endX=None, endY=end_y)

    assert "endX" not in event
    assert "endY" not in event


async def test_unknown_field_is_ignored(ingest_event):
    assert "bodyPart" not in await ingest_event(bodyPart="knee")


async def test_card_needs_no_coordinates(ingest_event):
    assert (await ingest_event(type="card", cardColour="red", x=None, y=None))["cardColour"] == "red"


async def test_null_flag_means_false(ingest_event):
    assert "isOwnGoal" not in await ingest_event(type="goal", isOwnGoal=None)


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "var_review"},
        {"period": "second half"},
        {"x": None},
        {"teamId": "third"},
        {"id": "a\0"},
        {"type": []},
        {"playerId": "\ud83d"},
        {"y": float("nan")},
    ],
    ids=ascii,
)
async def test_invalid_event_is_skipped_and_logged(feed, sync_feed, client, caplog, fields):
    match = feed.add_match()
    match.deliver_event()
    match.deliver_event(**fields)
    match.deliver_event()

    await sync_feed()

    assert list_seqs((await get_update(client))["events"]) == [1, 3]
    assert "Skipped" in caplog.text


async def test_cursor_moves_past_an_invalid_last_event(feed, sync_feed):
    feed.add_match().deliver_event(type="var_review")

    await sync_feed()
    await sync_feed()

    assert feed.count_requests("afterSeq=0") == 1


async def test_events_are_stored_when_the_match_record_is_invalid(feed, sync_feed, client):
    match = feed.add_match()
    await sync_feed()
    match.record["homeScore"] = "many"
    match.deliver_event()

    await sync_feed()

    assert list_seqs((await get_update(client))["events"]) == [1]


async def test_invalid_fixture_does_not_hide_the_others(feed, synchronizer, client):
    feed.add_match(id="invalid", kickoffUtc="Saturday")
    feed.add_match(id="valid")

    await synchronizer.sync_fixtures()

    assert [match["id"] for match in await get_json(client, "/matches/live")] == ["valid"]


async def test_invalid_and_repeated_players_do_not_hide_the_others(feed, sync_feed, client):
    feed.add_match().players = [build_player(id="p1"), build_player(id="p2", position="?"), build_player(id="p1")]

    await sync_feed()

    assert [player["id"] for player in (await get_json(client, "/matches/m1"))["players"]] == ["p1"]


async def test_invalid_possession_sample_does_not_hide_the_others(feed, sync_feed, client):
    feed.add_match().possession = [{"minute": 1, "homeShare": 55}, {"minute": 2, "homeShare": 0.6}]

    await sync_feed()

    assert await get_json(client, "/matches/m1/possession") == [{"matchId": "m1", "minute": 2, "homeShare": 0.6}]


@pytest.mark.parametrize("status", ["abandoned", "postponed", "scheduled", None])
async def test_unknown_or_forbidden_status_keeps_the_stored_one_and_applies_the_rest(feed, sync_feed, client, status):
    match = feed.add_match(status="live")
    await sync_feed()
    match.record.update(status=status, homeScore=1)

    await sync_feed()

    stored_match = (await get_update(client))["match"]
    assert (stored_match["status"], stored_match["homeScore"]) == ("live", 1)


async def test_score_is_the_feeds_when_its_goal_event_is_missing(feed, sync_feed, client):
    feed.add_match(awayScore=1).deliver_event(type="pass")

    await sync_feed()

    assert (await get_update(client))["match"]["awayScore"] == 1


@pytest.mark.parametrize(("minutes", "is_stale"), [(29, False), (30, True)])
async def test_live_match_is_stale_after_30_minutes_without_change(
    feed, sync_feed, client, advance_clock, minutes, is_stale
):
    feed.add_match()
    await sync_feed()

    advance_clock(minutes=minutes)
    await sync_feed()

    assert (await get_update(client))["match"]["isStale"] is is_stale


async def test_null_optional_fields_take_their_defaults(feed, sync_feed, client):
    feed.add_match(coordinatesNormalized=None, venue=None).players = [build_player(isStarter=None)]

    await sync_feed()

    assert (await get_json(client, "/matches/m1"))["players"][0]["isStarter"] is True
