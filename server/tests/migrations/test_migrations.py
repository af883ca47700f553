from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from jobroll.database import Base
from jobroll.migrations.runner import build_alembic_config


async def test_migrated_schema_equals_models(session_factory):
    def list_differences(session):
        return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)

    async with session_factory() as session:
        assert await session.run_sync(list_differences) == []


async def test_downgrade_drops_every_table(session_factory):
    def downgrade_and_list_tables(session):
        command.downgrade(build_alembic_config(session.connection()), "base")
        return inspect(session.connection()).get_table_names()

    # The session ends without a commit, which restores the schema.
    async with session_factory() as session:
        assert await session.run_sync(downgrade_and_list_tables) == ["alembic_version"]
