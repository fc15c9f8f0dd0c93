import pytest

from chalkline.clock import get_current_time
from chalkline.feed.synchronizer import IDLE_POLL_RECORD_INTERVAL
from chalkline.matches.models import MatchRow, RevisionCounterRow
from tests.harness.builders import build_player
from tests.harness.fake_feed import PAGE_SIZE, Fault
from tests.harness.viewers import get_json, get_update, list_seqs

pytestmark = pytest.mark.anyio


async def test_log_longer_than_a_page_is_stored_whole(feed, sync_feed, client):
    match = feed.add_match()
    for _ in range(PAGE_SIZE + 1):
        match.deliver_event()

    await sync_feed()

    assert list_seqs((await get_update(client))["events"]) == list_seqs(match.events)


async def test_correction_keeps_the_first_seq_of_its_event(feed, sync_feed, client):
    match = feed.add_match()
    match.deliver_event(id="shot")
    await sync_feed()
    match.deliver_event(id="shot", playerId="p2")

    await sync_feed()

    [correction] = (await get_update(client, afterSeq=1))["events"]
    assert (correction["seq"], correction["firstSeq"], correction["playerId"]) == (2, 1, "p2")


async def test_retraction_needs_only_an_id_and_a_seq(feed, sync_feed, client):
    match = feed.add_match()
    goal = match.deliver_goal()
    await sync_feed()
    match.events.append({"id": goal["id"], "seq": 2, "isDeleted": True})

    await sync_feed()

    [retraction] = (await get_update(client, afterSeq=1))["events"]
    assert (retraction["type"], retraction["isDeleted"]) == ("goal", True)


@pytest.mark.parametrize(
    ("period", "expected"), [(1, [10.1, 20, 30, 40]), (2, [89.9, 80, 70, 60]), (4, [89.9, 80, 70, 60])]
)
async def test_even_periods_are_rotated_when_the_feed_does_not_normalize(feed, sync_feed, client, period, expected):
    feed.add_match(coordinatesNormalized=False).deliver_event(period=period, x=10.1, y=20, endX=30, endY=40)

    await sync_feed()

    [event] = (await get_update(client))["events"]
    assert [event["x"], event["y"], event["endX"], event["endY"]] == expected


async def test_shootout_score_counts_current_goals_of_period_5(feed, sync_feed, client):
    match = feed.add_match()
    match.deliver_event(period=2, type="goal", teamId="away")
    match.deliver_event(period=5, type="goal", teamId="home")
    match.deliver_event(period=5, type="missed_penalty", teamId="away")
    retaken_kick = match.deliver_event(period=5, type="goal", teamId="home")
    await sync_feed()
    match.deliver_event(id=retaken_kick["id"], isDeleted=True)

    await sync_feed()

    stored_match = (await get_update(client))["match"]
    assert (stored_match["homeShootoutScore"], stored_match["awayShootoutScore"]) == (1, 0)


async def test_last_event_seq_is_what_is_stored_not_what_the_feed_claims(feed, sync_feed, client):
    match = feed.add_match()
    match.deliver_event()
    match.record["lastEventSeq"] = 50

    await sync_feed()

    assert (await get_update(client))["match"]["lastEventSeq"] == 1


async def test_goal_scored_between_two_requests_arrives_with_its_score(feed, sync_feed, synchronizer, client):
    match = feed.add_match()
    await sync_feed()
    feed.on_request = lambda path: path == "/matches/m1" and not match.events and match.deliver_goal()

    await synchronizer.start_match_sync("m1")

    update = await get_update(client)
    assert (update["match"]["homeScore"], len(update["events"])) == (1, 1)


async def test_fixture_list_does_not_show_a_score_before_its_goal(feed, sync_feed, synchronizer, client):
    match = feed.add_match()
    await sync_feed()
    match.deliver_goal()

    await synchronizer.sync_fixtures()

    assert (await get_update(client))["match"]["homeScore"] == 0


async def test_unchanged_feed_changes_no_response(feed, sync_feed, client):
    match = feed.add_match()
    match.players = [build_player()]
    match.possession = [{"minute": 1, "homeShare": 0.5}]
    match.deliver_event()
    await sync_feed()
    first_update = await get_update(client, afterSeq=0)

    await sync_feed()

    assert await get_update(client) == first_update


async def test_lineup_version_changes_with_the_lineup(feed, sync_feed, client):
    match = feed.add_match()
    match.players = [build_player(shirtNumber=9)]
    await sync_feed()
    first_version = (await get_update(client))["match"]["lineupVersion"]
    match.players = [build_player(shirtNumber=10)]

    await sync_feed()

    assert (await get_update(client))["match"]["lineupVersion"] != first_version


async def test_earlier_season_stays_stored(feed, sync_feed, client):
    feed.add_match(status="finished")
    await sync_feed()
    feed.matches.clear()
    feed.competition.update(seasonId="s2", seasonLabel="2025/26")

    await sync_feed()

    assert (await get_json(client, "/matches/m1"))["match"]["competition"]["seasonLabel"] == "2024/25"


async def test_postponed_match_is_rescheduled_by_the_fixture_list(feed, synchronizer, client):
    match = feed.add_match(status="postponed")
    await synchronizer.sync_fixtures()
    match.record.update(status="scheduled", kickoffUtc="2024-12-01T20:00:00+01:00")

    await synchronizer.sync_fixtures()

    stored_match = (await get_update(client))["match"]
    assert (stored_match["status"], stored_match["kickoffUtc"]) == ("scheduled", "2024-12-01T19:00:00Z")


async def test_failing_possession_does_not_stop_a_live_match(feed, sync_feed, client):
    feed.add_match().deliver_goal()
    feed.fault = Fault(status=500, path_pattern="possession")

    await sync_feed()

    assert (await get_update(client))["match"]["homeScore"] == 1


async def test_finished_match_stays_due_until_its_possession_is_stored(feed, synchronizer, session_factory):
    feed.add_match(status="finished")
    feed.fault = Fault(status=500, path_pattern="possession")
    await synchronizer.sync_fixtures()

    await synchronizer.start_match_sync("m1")

    async with session_factory() as session:
        assert (await session.get_one(MatchRow, "m1")).is_sync_due


async def test_feed_leaves_an_imported_match_alone(feed, synchronizer, store_match, client):
    await store_match(homeScore=3)
    feed.add_match(status="finished", homeScore=0)

    await synchronizer.sync_fixtures()

    assert (await get_update(client))["match"]["homeScore"] == 3


async def test_id_with_reserved_characters_reaches_the_feed_intact(feed, sync_feed, client):
    feed.add_match(id="a b?c#d").deliver_event()

    await sync_feed()

    assert len((await get_update(client, "a%20b%3Fc%23d"))["events"]) == 1


async def test_unchanged_feed_starts_no_ingest(feed, sync_feed, session_factory):
    async def load_revision():
        async with session_factory() as session:
            return (await session.get_one(RevisionCounterRow, 1)).revision

    feed.add_match().deliver_event()
    await sync_feed()
    await sync_feed()
    revision = await load_revision()

    await sync_feed()

    assert await load_revision() == revision


async def test_idle_poll_records_its_time(feed, sync_feed, session_factory, advance_clock):
    feed.add_match()
    await sync_feed()
    advance_clock(seconds=IDLE_POLL_RECORD_INTERVAL.seconds)
    polled_after = get_current_time()

    await sync_feed()

    async with session_factory() as session:
        assert (await session.get_one(MatchRow, "m1")).feed_synced_at >= polled_after
