import asyncio

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from chalkline.clock import get_current_time
from chalkline.config import Settings
from chalkline.database import open_database
from chalkline.live.router import CLOSE_CODE_MATCH_NOT_FOUND, serve_viewer
from chalkline.matches.match_files import ingest_match_file
from chalkline.matches.records import MatchFile
from tests.harness.builders import build_event, build_match_file
from tests.harness.viewers import list_seqs, open_socket, receive_events, receive_update, wait_until

pytestmark = pytest.mark.anyio

EVENTS = [build_event(1), build_event(2), build_event(3, type="goal")]


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, feed_url=None, socket_heartbeat_seconds=0.3, socket_max_connections=2)


@pytest.fixture(autouse=True)
async def live_match(store_match):
    await store_match(status="live", events=EVENTS[:2])


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        await receive_events(socket, last_seq=99)
    return closed.value.rcvd.code if closed.value.rcvd else None


@pytest.mark.parametrize(("after_seq", "expected"), [(0, [1, 2]), (1, [2]), (2, []), (99, [])])
async def test_first_message_is_the_backlog(port, after_seq, expected):
    async with open_socket(port, f"afterSeq={after_seq}") as socket:
        assert list_seqs((await receive_update(socket))["events"]) == expected


async def test_viewers_at_different_cursors_get_each_event_once(port, store_match):
    async with open_socket(port, "afterSeq=0") as first_socket, open_socket(port, "afterSeq=2") as second_socket:
        await store_match(status="live", events=EVENTS)

        assert list_seqs(await receive_events(first_socket, last_seq=3)) == [1, 2, 3]
        assert list_seqs(await receive_events(second_socket, last_seq=3)) == [3]


async def test_heartbeat_repeats_the_match_without_events(port):
    async with open_socket(port) as socket:
        backlog = await receive_update(socket)

        assert await receive_update(socket) == {**backlog, "events": []}


async def test_commit_of_another_process_reaches_the_viewer(port, database_url):
    match_file = MatchFile.model_validate(build_match_file(status="live", events=EVENTS))
    async with open_socket(port, "afterSeq=2") as socket:
        async with open_database(database_url) as session_factory, session_factory.begin() as session:
            await ingest_match_file(session, match_file)

        assert list_seqs(await receive_events(socket, last_seq=3)) == [3]


async def test_delayed_viewer_gets_a_goal_no_earlier_than_its_delay(port, store_match):
    async with open_socket(port, "afterSeq=2&delaySeconds=1") as socket:
        scored_at = get_current_time()
        await store_match(status="live", homeScore=1, events=EVENTS)

        while (update := await receive_update(socket))["match"]["homeScore"] == 0:
            assert update["events"] == []

    assert list_seqs(update["events"]) == [3]
    assert (get_current_time() - scored_at).total_seconds() >= 1


async def test_unknown_match_closes_the_socket(port):
    async with open_socket(port, match_id="unknown") as socket:
        assert await receive_close_code(socket) == CLOSE_CODE_MATCH_NOT_FOUND


async def test_invalid_parameter_refuses_the_handshake(port):
    with pytest.raises(InvalidStatus):
        await open_socket(port, "delaySeconds=121")


async def test_client_message_closes_the_socket(port):
    async with open_socket(port) as socket:
        await socket.send("hello")

        assert await receive_close_code(socket) == 1003


async def test_connection_past_the_limit_is_told_to_retry(port):
    async with open_socket(port), open_socket(port), open_socket(port) as third_socket:
        assert await receive_close_code(third_socket) == 1013


async def test_channel_stops_when_its_last_viewer_leaves(app):
    async with app.state.live_hub.join_channel("m1", 0):
        [task] = [task for task in asyncio.all_tasks() if task.get_coro().__name__ == "follow_match"]

    await wait_until(task.done)

    assert task.exception() is None


class StalledSocket:
    """Blocks like a connection whose client reads nothing and whose buffers are full."""

    async def send_text(self, _message):
        await asyncio.Future()

    async def receive(self):
        await asyncio.Future()


async def test_stalled_viewer_is_dropped(app):
    async with app.state.live_hub.join_channel("m1", 0) as channel:
        viewer = asyncio.create_task(serve_viewer(StalledSocket(), channel.stream_messages(0), timeout_seconds=0.05))

        await wait_until(viewer.done)

    assert viewer.exception() is None


async def test_stalled_viewer_does_not_hold_up_another(app, port, store_match):
    async with app.state.live_hub.join_channel("m1", 0) as channel, open_socket(port) as socket:
        viewer = asyncio.create_task(serve_viewer(StalledSocket(), channel.stream_messages(0), timeout_seconds=600))

        await store_match(status="live", events=EVENTS)

        assert list_seqs(await receive_events(socket, last_seq=3)) == [1, 2, 3]
        viewer.cancel()
