"""What a client of the server does: wait, read a match, follow its socket."""

import asyncio
import inspect
import json

from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 30


async def wait_until(condition, timeout_seconds=TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.02)


async def get_json(client, path, **parameters):
    return (await client.get(path, params=parameters or None)).raise_for_status().json()


async def get_update(client, match_id="m1", **parameters):
    return await get_json(client, f"/matches/{match_id}/events", **parameters)


async def wait_for_seq(client, seq, match_id="m1"):
    async def has_reached_seq():
        matches = await get_json(client, "/matches", id=match_id)
        return matches and matches[0]["lastEventSeq"] >= seq

    await wait_until(has_reached_seq)


def open_socket(port, query="", match_id="m1", **options):
    return connect(f"ws://127.0.0.1:{port}/matches/{match_id}/live?{query}", proxy=None, max_size=None, **options)


async def receive_update(socket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_events(socket, last_seq):
    """Return the events of every message up to the one that reaches `last_seq`."""
    events = []
    while True:
        update = await receive_update(socket)
        events += update["events"]
        if update["match"]["lastEventSeq"] >= last_seq:
            return events


def list_seqs(events):
    return [event["seq"] for event in events]
