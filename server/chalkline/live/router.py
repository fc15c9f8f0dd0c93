import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from chalkline.config import Settings
from chalkline.errors import ApiError
from chalkline.live.hub import LiveHub
from chalkline.live.limits import ConnectionLimiter
from chalkline.matches.parameters import AfterSeq, DelaySeconds, MatchId
from chalkline.rate_limits import get_client_key

CLOSE_CODE_MATCH_NOT_FOUND = 4404

router = APIRouter()


async def send_messages(websocket: WebSocket, messages: AsyncIterator[str], timeout_seconds: float) -> None:
    """Return when the client disconnects, or when it has read nothing for `timeout_seconds` with its buffer full."""
    with suppress(TimeoutError, WebSocketDisconnect):
        async for message in messages:
            async with asyncio.timeout(timeout_seconds):
                await websocket.send_text(message)


async def serve_viewer(websocket: WebSocket, messages: AsyncIterator[str], timeout_seconds: float) -> None:
    """Send `messages` until the client disconnects or stalls. Clients send nothing, so a message ends it too."""
    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(send_messages(websocket, messages, timeout_seconds))
        receiver = task_group.create_task(websocket.receive())
        await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
        sender.cancel()
        receiver.cancel()
    if not receiver.cancelled() and receiver.result()["type"] == "websocket.receive":
        with suppress(TimeoutError, WebSocketDisconnect):
            async with asyncio.timeout(timeout_seconds):
                await websocket.close(status.WS_1003_UNSUPPORTED_DATA, "This socket accepts no messages.")


@router.websocket("/matches/{matchId}/live")
async def stream_match(
    websocket: WebSocket, match_id: MatchId, after_seq: AfterSeq = 0, delay_seconds: DelaySeconds = 0
) -> None:
    """Sends `MatchUpdate` messages: the backlog after `afterSeq`, then each change, and heartbeats without events."""
    settings: Settings = websocket.app.state.settings
    hub: LiveHub = websocket.app.state.live_hub
    limiter: ConnectionLimiter = websocket.app.state.connection_limiter
    await websocket.accept()
    try:
        with limiter.reserve_connection(get_client_key(websocket)):
            async with hub.join_channel(match_id, delay_seconds) as channel:
                await serve_viewer(websocket, channel.stream_messages(after_seq), settings.socket_send_timeout_seconds)
    except ApiError as error:
        is_unknown = error.status_code == HTTPStatus.NOT_FOUND
        with suppress(WebSocketDisconnect):
            await websocket.close(
                CLOSE_CODE_MATCH_NOT_FOUND if is_unknown else status.WS_1013_TRY_AGAIN_LATER, error.code
            )
