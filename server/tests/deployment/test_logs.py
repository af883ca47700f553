from tests.deployment.connections import subscribe_to_events
from tests.library import create_link
from tests.sign_in import request_credentials


async def test_request_is_logged_with_its_id_and_route(server, folder):
    response = await server.client.get(f"/folders/{folder['id']}")
    await server.terminate_process()

    [entry] = [entry for entry in server.read_log_entries() if entry["event"] == "request"]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == (
        "GET",
        "/folders/{folder_id}",
        200,
    )


async def test_log_contains_no_secret(start_server, owner_client, folder, mailbox):
    server = await start_server(LOG_LEVEL="DEBUG")
    credentials = await request_credentials(server.client, mailbox, "sam@example.com")
    await server.client.get("/auth/open", params={"token": credentials.token})
    await server.client.post("/auth/verify", json={"token": credentials.token})
    link = await create_link(server.client, folder)
    for suffix in ("", "/", "/download", "/unknown"):
        await server.client.get(f"/s/{link['id']}{suffix}")
    await server.client.delete(f"/links/{link['id']}")
    async with subscribe_to_events(server, owner_client.session_token):
        await server.terminate_process()

    log = server.log_path.read_text()
    assert "/links/{link_id}" in log
    for secret in (credentials.token, credentials.code, owner_client.session_token, link["id"]):
        assert secret not in log
