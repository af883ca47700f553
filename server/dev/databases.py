"""Creation and removal of databases on the PostgreSQL server that DATABASE_URL names."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit

import asyncpg

from jobroll.config import DatabaseSettings
from jobroll.database import open_connection

MAINTENANCE_DATABASE_NAME = "postgres"


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql://localhost/jobroll_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    connection = await open_connection(maintenance_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    escaped_name = unquote(urlsplit(database_url).path).removeprefix("/").replace('"', '""')
    await execute_maintenance_statement(
        database_url, f"CREATE DATABASE \"{escaped_name}\" ENCODING 'UTF8' TEMPLATE template0"
    )


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await open_connection(database_url)
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)
    else:
        await connection.close()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty, uniquely named database, and drop it on exit."""
    database_name = f"jobroll_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(DevDatabaseSettings().database_url, database_name)
    await create_database(database_url)
    try:
        yield database_url
    finally:
        await execute_maintenance_statement(
            database_url, f"DROP DATABASE {database_name} WITH (FORCE)"
        )
