"""The hourly clean-up. Every process schedules it; a PostgreSQL lock lets one run it at a time."""

from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import delete, func, select, tuple_

from jobroll.accounts.models import SignInToken, UserSession
from jobroll.database import SessionFactory, open_connection
from jobroll.rate_limits import RateLimitCounter

CLEANUP_TRIGGER = CronTrigger(minute=0, timezone=UTC)
# PostgreSQL keeps two-integer advisory keys apart from the one-integer keys of the tree locks.
CLEANUP_LOCK_KEY = (0, 1)

CleanupTask = Callable[[], Awaitable[None]]

logger = structlog.get_logger()


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    for model in (SignInToken, UserSession, RateLimitCounter):
        primary_key = model.__mapper__.primary_key
        # Waiting for a row could deadlock with a sign-in, which locks several in another order.
        expired_keys = (
            select(*primary_key)
            .where(model.expires_at <= func.now())
            .with_for_update(skip_locked=True)
        )
        async with session_factory.begin() as session:
            await session.execute(delete(model).where(tuple_(*primary_key).in_(expired_keys)))


async def run_cleanup(database_url: str, tasks: Sequence[CleanupTask]) -> None:
    connection = await open_connection(database_url)
    try:
        if await connection.fetchval("SELECT pg_try_advisory_lock($1, $2)", *CLEANUP_LOCK_KEY):
            for task in tasks:
                await task()
            logger.info("cleanup_finished")
    finally:
        # Closing the connection releases the lock.
        await connection.close()


@contextmanager
def schedule_cleanup(database_url: str, tasks: Sequence[CleanupTask]) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup, CLEANUP_TRIGGER, args=[database_url, tasks], misfire_grace_time=None
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
