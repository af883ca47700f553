"""Runs Alembic, which is synchronous, on the asynchronous engine."""

from collections.abc import Callable
from typing import TypeVar

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from jobroll.config import DatabaseSettings
from jobroll.database import create_engine

ResultT = TypeVar("ResultT")


class UnknownRevisionError(Exception):
    def __init__(self, revision: str) -> None:
        super().__init__(
            f"The database is at revision {revision}, which this version does not know. "
            "Install the newer version, or restore a backup from before the upgrade."
        )


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "jobroll:migrations")
    return config


def get_revisions(connection: Connection) -> tuple[str | None, str | None]:
    """Return the database's revision and the newest migration's, or raise UnknownRevisionError."""
    scripts = ScriptDirectory.from_config(build_alembic_config(connection))
    current_revision = MigrationContext.configure(connection).get_current_revision()
    known_revisions = {script.revision for script in scripts.walk_revisions()}
    if current_revision is not None and current_revision not in known_revisions:
        raise UnknownRevisionError(current_revision)
    return current_revision, scripts.get_current_head()


def upgrade_schema(connection: Connection) -> None:
    current_revision, head_revision = get_revisions(connection)
    if current_revision != head_revision:
        command.upgrade(build_alembic_config(connection), "head")


async def run_in_transaction(
    settings: DatabaseSettings, operation: Callable[[Connection], ResultT]
) -> ResultT:
    engine = create_engine(settings)
    try:
        async with engine.begin() as connection:
            return await connection.run_sync(operation)
    finally:
        await engine.dispose()


async def migrate_database(settings: DatabaseSettings) -> None:
    """Apply every pending migration in one transaction."""
    await run_in_transaction(settings, upgrade_schema)
