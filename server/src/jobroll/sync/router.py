from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket
from pydantic import BeforeValidator

from jobroll.accounts.dependencies import CurrentUser
from jobroll.database import open_snapshot_session
from jobroll.dependencies import SessionFactoryDep
from jobroll.schemas import MIN_TIMESTAMP, Timestamp
from jobroll.sync import service
from jobroll.sync.events import serve_events
from jobroll.sync.schemas import SyncResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[
    Timestamp | None,
    BeforeValidator(lambda value: value or None),
    Query(description="The previous reply's `nextSince`. Absent or empty: from the beginning."),
]


@router.get("", response_model=SyncResponse)
async def pull_changes(
    user: CurrentUser, session_factory: SessionFactoryDep, since: Cursor = None
) -> Response:
    """Returns up to 1,000 records that changed for the caller after `since`."""
    async with open_snapshot_session(session_factory) as session:
        content = await service.pull_changes(session, user.id, since or MIN_TIMESTAMP)
    return Response(content, media_type="application/json")


@router.websocket("/events")
async def stream_events(websocket: WebSocket, session_factory: SessionFactoryDep) -> None:
    await serve_events(websocket, session_factory, websocket.app.state.change_listener)
