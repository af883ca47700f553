"""The wheel, installed outside the checkout. Its dependencies come from this virtualenv."""

import sys

import pytest

from dev.databases import create_temporary_database
from tests.deployment.server_process import PROJECT_DIRECTORY, build_environment, run_command
from tests.library import create_folder, create_link, list_files
from tests.sign_in import sign_in_client


async def run_checked_command(*command, **options):
    exit_code, output = await run_command(*command, **options)
    assert exit_code == 0, output


def list_package_files(package_directory):
    paths = list_files(package_directory)
    return {
        path.relative_to(package_directory) for path in paths if "__pycache__" not in path.parts
    }


@pytest.fixture(scope="module")
async def install_directory(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    await run_checked_command(
        "poetry", "build", "--format=wheel", f"--output={output_directory}", cwd=PROJECT_DIRECTORY
    )
    [wheel_path] = output_directory.glob("*.whl")
    install_directory = tmp_path_factory.mktemp("install")
    pip_options = ["--no-deps", "--no-index", f"--target={install_directory}"]
    await run_checked_command(sys.executable, "-m", "pip", "install", *pip_options, wheel_path)
    return install_directory


def test_wheel_contains_every_package_file(install_directory):
    expected = list_package_files(PROJECT_DIRECTORY / "src" / "jobroll")

    assert list_package_files(install_directory / "jobroll") == expected


def test_wheel_omits_dev_package(install_directory):
    assert not (install_directory / "dev").exists()


async def test_installed_wheel_migrates_and_serves(
    install_directory, start_server, settings, mailbox, tmp_path
):
    script_path = install_directory / "bin" / "jobroll"
    async with create_temporary_database() as database_url:
        overrides = {"PYTHONPATH": str(install_directory), "DATABASE_URL": database_url}
        environment = build_environment(settings) | overrides
        await run_checked_command(script_path, "migrate", env=environment, cwd=tmp_path)
        client = (await start_server(script_path, **overrides)).client

        await sign_in_client(client, mailbox, "sam@example.com")
        link = await create_link(client, await create_folder(client, "Deck"))

        assert "Deck" in (await client.get(f"/s/{link['id']}")).text
        assert (await client.get("/static/fonts/Geist-Regular.ttf")).status_code == 200
