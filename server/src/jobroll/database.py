"""The declarative base, the engine and the session factory."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from typing import TypeVarTuple

import asyncpg
from sqlalchemy import DateTime, MetaData, Row, Select, Text, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry
from sqlalchemy.pool import ConnectionPoolEntry

from jobroll.config import DatabaseSettings
from jobroll.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

Columns = TypeVarTuple("Columns")
SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    """Open a driver connection outside the pool."""
    return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)


async def open_pool_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await open_connection(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(error) from error


def discard_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Replace a connection that PostgreSQL has closed, without the round trips of a pre-ping."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself; SQLAlchemy rejects libpq parameters such as sslmode.
        async_creator=partial(open_pool_connection, settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Statement parameters include link ids and addresses, which must stay out of the logs.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def find_row(
    engine: AsyncEngine, statement: Select[*Columns], parameters: Mapping[str, object]
) -> Row[*Columns] | None:
    """The cheapest lookup, for file downloads: it has no ORM session and no transaction."""
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        return (await connection.execute(statement, parameters)).one_or_none()


@asynccontextmanager
async def open_autocommit_session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """For a frequent lookup that needs no transaction: saves the BEGIN and COMMIT round trips."""
    async with session_factory() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session


@asynccontextmanager
async def open_snapshot_session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """For reads that must agree with each other: every statement sees the same commits."""
    async with session_factory.begin() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session
