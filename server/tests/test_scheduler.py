import asyncio
import sys
from datetime import timedelta

import pytest
from apscheduler.triggers.date import DateTrigger
from sqlalchemy import func, select

from jobroll.accounts.models import SignInToken, UserSession
from jobroll.accounts.sessions import SESSION_LIFETIME
from jobroll.rate_limits import RateLimitCounter
from jobroll.scheduler import delete_expired_rows, run_cleanup, schedule_cleanup
from tests.deployment.server_process import TIMEOUT_SECONDS, run_command
from tests.expiry import advance_time
from tests.interleaving import run_until_blocked

RUN_CLEANUP_SCRIPT = """
import asyncio, sys
from jobroll.scheduler import run_cleanup
asyncio.run(run_cleanup(sys.argv[1], []))
"""


async def can_other_process_clean_up(database_url):
    exit_code, output = await run_command(sys.executable, "-c", RUN_CLEANUP_SCRIPT, database_url)
    assert exit_code == 0, output
    return "cleanup_finished" in output


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=14), [1, 2, 1]),
        (timedelta(minutes=15), [0, 0, 1]),
        (SESSION_LIFETIME, [0, 0, 0]),
    ],
)
async def test_only_expired_rows_are_deleted(owner_client, session_factory, age, expected_counts):
    await owner_client.post("/auth/request", json={"email": "sam@example.com"})
    await advance_time(session_factory, age)

    await delete_expired_rows(session_factory)

    async with session_factory() as session:
        row_counts = [
            await session.scalar(select(func.count()).select_from(model))
            for model in (SignInToken, RateLimitCounter, UserSession)
        ]
    assert row_counts == expected_counts


async def test_cleanup_does_not_wait_for_locked_row(owner_client, session_factory):
    await advance_time(session_factory, SESSION_LIFETIME)

    async with session_factory.begin() as session:
        await session.execute(select(UserSession).with_for_update())
        cleanup = await run_until_blocked(session_factory, delete_expired_rows(session_factory))

        assert cleanup.done()


async def test_other_process_skips_cleanup_while_lock_is_held(database_url):
    results = []

    async def check_other_process():
        results.append(await can_other_process_clean_up(database_url))

    await run_cleanup(database_url, [check_other_process])

    assert results == [False]


async def test_failed_task_releases_lock(database_url):
    async def raise_error():
        raise RuntimeError("task failed")

    with pytest.raises(RuntimeError):
        await run_cleanup(database_url, [raise_error])

    assert await can_other_process_clean_up(database_url)


async def test_scheduled_job_runs_tasks(database_url, monkeypatch):
    task_started = asyncio.Event()

    async def record_start():
        task_started.set()

    monkeypatch.setattr("jobroll.scheduler.CLEANUP_TRIGGER", DateTrigger())

    with schedule_cleanup(database_url, [record_start]):
        assert await asyncio.wait_for(task_started.wait(), TIMEOUT_SECONDS)
