"""Long-lived connections to a server process: a WebSocket and an unfinished upload."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from jobroll.config import MEBIBYTE
from tests.deployment.server_process import TIMEOUT_SECONDS, wait_until
from tests.library import JPEG, list_files, upload_file

LARGE_JPEG = JPEG[:-2].ljust(4 * MEBIBYTE, b"\x00") + JPEG[-2:]
CHANGED_EVENT = {"type": "changed"}


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


@asynccontextmanager
async def subscribe_to_events(server, session_token):
    """Yield an authenticated WebSocket whose initial event has been read."""
    async with connect(f"{server.url.replace('http', 'ws')}/sync/events", proxy=None) as websocket:
        await websocket.send(json.dumps({"sessionToken": session_token}))
        await receive_event(websocket)
        yield websocket


async def start_upload(client, photo, media_store):
    """Send half of LARGE_JPEG. Return a function that sends the rest and returns the response."""
    resume_event = asyncio.Event()

    async def stream_body():
        yield LARGE_JPEG[: 2 * MEBIBYTE]
        await resume_event.wait()
        yield LARGE_JPEG[2 * MEBIBYTE :]

    async def finish_upload():
        resume_event.set()
        return await request

    request = asyncio.create_task(upload_file(client, photo, stream_body()))
    await wait_until(
        lambda: any(path.stat().st_size for path in list_files(media_store.temporary_directory))
    )
    return finish_upload
