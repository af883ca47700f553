"""`WS /sync/events`: tells a phone when to pull. No message carries a record."""

import asyncio
from contextlib import suppress
from uuid import UUID

import structlog
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from jobroll.accounts.sessions import authenticate_user
from jobroll.database import SessionFactory, open_autocommit_session
from jobroll.errors import DatabaseUnavailableError, UnauthorizedError
from jobroll.sync.listener import ChangeListener
from jobroll.sync.schemas import AuthenticationMessage, PingMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


async def receive_payload(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def get_user_id(session_factory: SessionFactory, session_token: str) -> UUID:
    async with open_autocommit_session(session_factory) as session:
        return (await authenticate_user(session, session_token)).id


async def answer_pings(websocket: WebSocket) -> None:
    while True:
        PingMessage.model_validate_json(await receive_payload(websocket))
        await websocket.send_json({"type": "pong"})


async def send_changes(
    websocket: WebSocket,
    session_factory: SessionFactory,
    session_token: str,
    change_event: asyncio.Event,
) -> None:
    while True:
        # The first message covers the changes between the phone's last pull and its subscription.
        await websocket.send_json({"type": "changed"})
        await change_event.wait()
        change_event.clear()
        # Raises after a sign-out. The shield keeps a disconnect from cancelling a running query.
        await asyncio.shield(get_user_id(session_factory, session_token))


async def exchange_messages(
    websocket: WebSocket, session_factory: SessionFactory, listener: ChangeListener
) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        payload = await receive_payload(websocket)
    session_token = AuthenticationMessage.model_validate_json(payload).session_token
    with listener.subscribe_user(await get_user_id(session_factory, session_token)) as change_event:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_changes(websocket, session_factory, session_token, change_event))
            tasks.create_task(answer_pings(websocket))


async def close_websocket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def serve_events(
    websocket: WebSocket, session_factory: SessionFactory, listener: ChangeListener
) -> None:
    await websocket.accept()
    try:
        await exchange_messages(websocket, session_factory, listener)
    except* (UnauthorizedError, ValidationError, TimeoutError):
        await close_websocket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* (DatabaseUnavailableError, PoolTimeoutError):
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        logger.debug("websocket_disconnected")
