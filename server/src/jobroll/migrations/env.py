"""Alembic's entry point. `jobroll migrate` passes a connection; the `alembic` command does not."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import jobroll.app  # noqa: F401 (registers every model with Base.metadata)
from jobroll.config import DatabaseSettings
from jobroll.database import Base, create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseSettings())
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
