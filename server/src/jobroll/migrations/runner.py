from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from jobroll.config import DatabaseSettings
from jobroll.database import create_engine


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "jobroll:migrations")
    return config


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")


async def migrate_database(settings: DatabaseSettings) -> None:
    """Apply every pending migration in one transaction."""
    engine = create_engine(settings)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(upgrade_schema)
    finally:
        await engine.dispose()
