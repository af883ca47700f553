from contextlib import AsyncExitStack

import pytest

from tests.deployment.connections import LARGE_JPEG
from tests.deployment.server_process import SCRIPTS_DIRECTORY, ServerProcess, build_environment
from tests.library import create_photo_record


@pytest.fixture
async def start_server(settings, owner_client, tmp_path):
    """Return a function that starts `jobroll serve`, with `.client` signed in as the owner.

    The process shares its database and media directory with the in-process `app`.
    """
    async with AsyncExitStack() as stack:

        async def start_server(script_path=SCRIPTS_DIRECTORY / "jobroll", **overrides):
            server = ServerProcess(script_path, build_environment(settings) | overrides, tmp_path)
            server.client.headers["Authorization"] = owner_client.headers["Authorization"]
            await stack.enter_async_context(server.client)
            stack.push_async_callback(server.kill_process)
            await server.start_process()
            return server

        yield start_server


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
async def large_photo(owner_client, folder):
    """The record of LARGE_JPEG, without its file."""
    return await create_photo_record(owner_client, folder, LARGE_JPEG)
