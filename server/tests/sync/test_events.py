import asyncio
import json
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import text

from jobroll.accounts.sessions import delete_user_session
from jobroll.errors import DatabaseUnavailableError
from jobroll.sync import events, listener
from jobroll.sync.change_log import notify_user
from tests.library import create_folder, create_photo, get_json
from tests.sign_in import sign_in_client
from tests.teams.requests import delete_membership, send_invite

RECEIVE_TIMEOUT_SECONDS = 30
CHANGED = {"type": "changed"}
PONG = {"type": "pong"}
POLICY_VIOLATION = {"closeCode": 1008}


class WebSocketClient:
    """The client's side of the ASGI WebSocket protocol, on the test's event loop."""

    def __init__(self, app):
        self.app = app
        self.inbound, self.outbound = asyncio.Queue(), asyncio.Queue()
        scope = {"type": "websocket", "path": "/sync/events", "query_string": b"", "headers": []}
        self.inbound.put_nowait({"type": "websocket.connect"})
        self.task = asyncio.create_task(app(scope, self.inbound.get, self.outbound.put))

    def send_message(self, message):
        self.inbound.put_nowait({"type": "websocket.receive", "text": json.dumps(message)})

    async def receive_message(self):
        event = await asyncio.wait_for(self.outbound.get(), RECEIVE_TIMEOUT_SECONDS)
        if event["type"] == "websocket.accept":
            return await self.receive_message()
        if event["type"] == "websocket.close":
            return {"closeCode": event["code"]}
        return json.loads(event["text"])

    async def authenticate_as(self, client):
        await flush_notifications(self.app)
        self.send_message({"sessionToken": client.session_token})
        return await self.receive_message()


async def flush_notifications(app):
    """Wait for the set-up's notifications, which arrive asynchronously and in commit order."""
    marker_id = uuid4()
    with app.state.change_listener.subscribe_user(marker_id) as marker_event:
        async with app.state.session_factory.begin() as session:
            await notify_user(session, marker_id)
        await asyncio.wait_for(marker_event.wait(), RECEIVE_TIMEOUT_SECONDS)


async def wait_for_listener_pid(session_factory):
    statement = text("""
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'
    """)
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            async with session_factory.begin() as session:
                if pid := await session.scalar(statement):
                    return pid


@pytest.fixture
async def websocket(app, session_factory):
    await wait_for_listener_pid(session_factory)
    websocket = WebSocketClient(app)
    yield websocket
    websocket.inbound.put_nowait({"type": "websocket.disconnect", "code": 1000})
    await websocket.task


async def test_authentication_is_answered_with_changed(websocket, owner_client):
    assert await websocket.authenticate_as(owner_client) == CHANGED


async def test_ping_is_answered_with_pong(websocket, owner_client):
    await websocket.authenticate_as(owner_client)

    websocket.send_message({"type": "ping"})

    assert await websocket.receive_message() == PONG


async def test_upload_by_the_crew_notifies_the_owner(owner_client, crew_client, folder, websocket):
    await websocket.authenticate_as(owner_client)

    await create_photo(crew_client, folder)

    assert await websocket.receive_message() == CHANGED


async def test_invite_notifies_the_invitee(owner_client, stranger_client, folder, websocket):
    await websocket.authenticate_as(stranger_client)

    await send_invite(owner_client, folder, stranger_client.user.email)

    assert await websocket.receive_message() == CHANGED


async def test_declined_invite_notifies_the_owner(owner_client, stranger_client, folder, websocket):
    invite = get_json(await send_invite(owner_client, folder, stranger_client.user.email))
    await websocket.authenticate_as(owner_client)

    await delete_membership(stranger_client, invite)

    assert await websocket.receive_message() == CHANGED


async def test_change_does_not_notify_a_stranger(app, owner_client, stranger_client, websocket):
    await websocket.authenticate_as(owner_client)

    with app.state.change_listener.subscribe_user(stranger_client.user.id) as stranger_event:
        await create_folder(owner_client)
        await websocket.receive_message()

        assert not stranger_event.is_set()


@pytest.mark.parametrize("message", [{"sessionToken": "unknown"}, {"type": "ping"}, "text"])
async def test_invalid_first_message_closes_the_socket(websocket, message):
    websocket.send_message(message)

    assert await websocket.receive_message() == POLICY_VIOLATION


async def test_unauthenticated_client_is_closed_after_the_timeout(app, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await WebSocketClient(app).receive_message() == POLICY_VIOLATION


async def test_database_outage_asks_the_client_to_retry(websocket, owner_client, monkeypatch):
    error = DatabaseUnavailableError(ConnectionRefusedError())
    monkeypatch.setattr(events, "authenticate_user", AsyncMock(side_effect=error))

    assert await websocket.authenticate_as(owner_client) == {"closeCode": 1013}


async def test_signed_out_session_is_closed_at_the_next_change(
    owner_client, crew_client, folder, session_factory, websocket
):
    await websocket.authenticate_as(crew_client)
    async with session_factory.begin() as session:
        await delete_user_session(session, crew_client.session_token)

    await create_photo(owner_client, folder)

    assert await websocket.receive_message() == POLICY_VIOLATION


async def test_session_that_another_phone_ends_is_closed_at_once(
    owner_client, client, mailbox, websocket
):
    await sign_in_client(client, mailbox, owner_client.user.email)
    await websocket.authenticate_as(client)

    await owner_client.delete("/auth/other-sessions")

    assert await websocket.receive_message() == POLICY_VIOLATION


async def test_session_that_ends_the_others_stays_open(owner_client, websocket):
    await websocket.authenticate_as(owner_client)

    await owner_client.delete("/auth/other-sessions")

    assert await websocket.receive_message() == CHANGED


async def test_notifications_resume_after_the_database_connection_is_lost(
    websocket, owner_client, session_factory, monkeypatch
):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)
    await websocket.authenticate_as(owner_client)
    pid = await wait_for_listener_pid(session_factory)

    async with session_factory.begin() as session:
        await session.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": pid})
    message_after_reconnect = await websocket.receive_message()
    await create_folder(owner_client)

    assert [message_after_reconnect, await websocket.receive_message()] == [CHANGED, CHANGED]
