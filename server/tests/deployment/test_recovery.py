import resource
from contextlib import contextmanager

import httpx
import pytest

from jobroll.config import MEBIBYTE
from jobroll.sync.locks import lock_trees
from tests.deployment.connections import (
    CHANGED_EVENT,
    LARGE_JPEG,
    receive_event,
    start_upload,
    subscribe_to_events,
)
from tests.deployment.database_proxy import DatabaseProxy
from tests.interleaving import run_until_blocked
from tests.library import (
    JPEG,
    build_jpeg,
    create_folder,
    create_photo,
    download_file,
    edit_folder,
    get_error,
    get_json,
    list_files,
    upload_file,
)


@pytest.fixture
async def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_server()
    yield proxy
    proxy.stop_server()


@pytest.fixture
async def server(start_server, database_proxy):
    return await start_server(DATABASE_URL=database_proxy.database_url)


@contextmanager
def simulate_full_disk():
    """Make the kernel refuse this process's writes beyond the first MiB of a file."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (MEBIBYTE, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


async def test_acknowledged_photo_survives_kill(server, owner_client, folder):
    photo = await create_photo(server.client, folder)

    await server.kill_process()

    assert (await download_file(owner_client, photo)).content == JPEG


async def test_upload_interrupted_by_kill_is_stored_only_by_retry(server, large_photo, media_store):
    finish_upload = await start_upload(server.client, large_photo, media_store)

    await server.kill_process()
    with pytest.raises(httpx.TransportError):
        await finish_upload()
    await server.start_process()

    assert (await download_file(server.client, large_photo)).status_code == 404
    get_json(await upload_file(server.client, large_photo, LARGE_JPEG))
    assert (await download_file(server.client, large_photo)).content == LARGE_JPEG


async def test_upload_to_full_disk_returns_503_and_leaves_no_file(
    owner_client, large_photo, settings
):
    with simulate_full_disk():
        response = await upload_file(owner_client, large_photo, LARGE_JPEG)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_files(settings.media_directory) == []


async def test_upload_succeeds_after_disk_has_space_again(owner_client, large_photo):
    with simulate_full_disk():
        await upload_file(owner_client, large_photo, LARGE_JPEG)

    await upload_file(owner_client, large_photo, LARGE_JPEG)

    assert (await download_file(owner_client, large_photo)).content == LARGE_JPEG


async def test_rendition_on_full_disk_returns_503(owner_client, folder):
    photo = await create_photo(owner_client, folder, build_jpeg(icc_profile=bytes(2 * MEBIBYTE)))

    with simulate_full_disk():
        response = await download_file(owner_client, photo, params={"size": "preview"})

    assert get_error(response) == (503, "storage_unavailable")


async def test_requests_return_503_until_database_restarts(server, database_proxy):
    get_json(await server.client.get("/me"))

    database_proxy.stop_server()
    for path in ("/me", "/health"):
        assert get_error(await server.client.get(path)) == (503, "database_unavailable")

    await database_proxy.start_server()
    assert (await server.client.get("/me")).status_code == 200


async def test_transaction_interrupted_by_database_stop_returns_503(
    server, database_proxy, owner_client, folder, session_factory
):
    async with session_factory.begin() as session:
        await lock_trees(session, [owner_client.user.id])
        request = await run_until_blocked(
            session_factory, edit_folder(server.client, folder, name="Renamed")
        )

        database_proxy.stop_server()

        assert get_error(await request) == (503, "database_unavailable")


async def test_change_during_database_outage_sends_event_after_reconnect(
    server, database_proxy, owner_client
):
    async with subscribe_to_events(server, owner_client.session_token) as websocket:
        database_proxy.stop_server()
        await create_folder(owner_client)

        await database_proxy.start_server()

        assert await receive_event(websocket) == CHANGED_EVENT
