"""Deterministic interleavings of two requests."""

import asyncio

from sqlalchemy import text

SELECT_IS_BLOCKED = text("""
    SELECT count(*) > 0 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def run_until_blocked(session_factory, coroutine):
    """Start `coroutine`, and return its task once it has finished or waits for a lock."""
    task = asyncio.create_task(coroutine)
    while not task.done():
        async with session_factory.begin() as session:
            if await session.scalar(SELECT_IS_BLOCKED):
                break
    return task


def run_after_call(monkeypatch, owner, function_name, coroutine):
    """Await `coroutine` when the next call of `owner.<function_name>` is about to return."""
    original_function = getattr(owner, function_name)

    async def call_and_interleave(*arguments):
        monkeypatch.setattr(owner, function_name, original_function)
        result = await original_function(*arguments)
        await coroutine
        return result

    monkeypatch.setattr(owner, function_name, call_and_interleave)
