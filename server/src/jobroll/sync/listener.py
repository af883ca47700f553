"""Delivers PostgreSQL's change notifications to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg
import structlog

from jobroll.database import open_connection
from jobroll.sync.change_log import NOTIFICATION_CHANNEL

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 30
HEARTBEAT_TIMEOUT_SECONDS = 10
CONNECTION_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
)

logger = structlog.get_logger()


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @asynccontextmanager
    async def run_background_task(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's change log may have new rows."""
        event = asyncio.Event()
        events = self._events_by_user_id[str(user_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("change_listener_disconnected", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        try:
            disconnect_event = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnect_event.set())
            await connection.add_listener(
                NOTIFICATION_CHANNEL,
                lambda _connection, _pid, _channel, user_id: self._notify_user(str(user_id)),
            )
            # Notifications that were sent while there was no connection are lost.
            for user_id in self._events_by_user_id:
                self._notify_user(user_id)
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await disconnect_event.wait()
                # Raises on a closed connection, and on one that the network dropped silently.
                await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _notify_user(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
