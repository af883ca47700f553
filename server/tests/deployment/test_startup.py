import re
import sys

import pytest

from dev.databases import create_temporary_database, replace_database_name
from jobroll.database import open_connection
from jobroll.startup import StartupError, check_media_directory, check_schema_revision
from tests.deployment.server_process import SCRIPTS_DIRECTORY, build_environment, run_command


async def run_jobroll(arguments, environment, working_directory):
    command = [sys.executable, SCRIPTS_DIRECTORY / "jobroll", *arguments]
    return await run_command(*command, env=environment, cwd=working_directory)


async def run_serve_command(environment, working_directory):
    return await run_jobroll(["serve", "--port=0"], environment, working_directory)


async def test_serve_names_every_missing_setting(tmp_path):
    exit_code, output = await run_serve_command({}, tmp_path)

    assert exit_code == 1
    assert re.findall(r"^  (\w+): Field required", output, re.MULTILINE) == [
        "DATABASE_URL",
        "MEDIA_DIRECTORY",
        "PUBLIC_URL",
        "SMTP_HOST",
        "MAIL_FROM",
    ]


async def test_serve_names_an_unreadable_env_file(tmp_path):
    (tmp_path / ".env").write_text("SMTP_PORT=587", encoding="utf-16")

    exit_code, output = await run_serve_command({}, tmp_path)

    assert exit_code == 1
    assert output.startswith("Cannot read .env")


async def test_serve_names_database_url_when_connection_fails(settings, tmp_path):
    settings.database_url = replace_database_name(settings.database_url, "jobroll_missing")

    exit_code, output = await run_serve_command(build_environment(settings), tmp_path)

    [line] = output.splitlines()
    assert exit_code == 1
    assert "DATABASE_URL" in line


async def test_unmigrated_database_is_refused(settings):
    async with create_temporary_database() as database_url:
        settings.database_url = database_url

        with pytest.raises(StartupError, match="jobroll migrate"):
            await check_schema_revision(settings)


@pytest.mark.parametrize("arguments", [["migrate"], ["serve", "--port=0"]])
async def test_database_of_a_newer_version_is_refused(arguments, settings, tmp_path):
    async with create_temporary_database() as database_url:
        settings.database_url = database_url
        connection = await open_connection(database_url)
        await connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")
        await connection.close()

        exit_code, output = await run_jobroll(arguments, build_environment(settings), tmp_path)

    assert exit_code == 1
    assert output.startswith("The database is at revision 9999, which this version does not know")


def test_unwritable_media_directory_is_refused(settings):
    settings.media_directory.write_text("a file, not a directory")

    with pytest.raises(StartupError, match="MEDIA_DIRECTORY"):
        check_media_directory(settings)
