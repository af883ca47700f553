from websockets import CloseCode

from tests.deployment.connections import start_upload, subscribe_to_events
from tests.deployment.server_process import wait_until


async def test_running_upload_finishes_after_sigterm(server, large_photo, media_store):
    finish_upload = await start_upload(server.client, large_photo, media_store)

    server.process.terminate()
    await wait_until(lambda: not server.is_listening())

    assert (await finish_upload()).status_code == 200


async def test_sigterm_closes_websocket_without_error(server, owner_client):
    async with subscribe_to_events(server, owner_client.session_token) as websocket:
        await server.terminate_process()

    assert websocket.close_code == CloseCode.SERVICE_RESTART
    assert {entry["level"] for entry in server.read_log_entries()} == {"info"}
