"""`server` is a child process; `client` and `owner_client` reach the app in this process."""

from tests.deployment.connections import CHANGED_EVENT, receive_event, subscribe_to_events
from tests.library import create_folder
from tests.sign_in import request_credentials


async def test_changes_reach_websocket_of_other_process(server, owner_client):
    async with subscribe_to_events(server, owner_client.session_token) as websocket:
        for name in ("Deck", "Fence"):
            await create_folder(owner_client, name)

            assert await receive_event(websocket) == CHANGED_EVENT


async def test_processes_share_rate_limit(server, client):
    responses = [
        await process_client.post("/auth/request", json={"email": "sam@example.com"})
        for process_client in [client, server.client] * 3
    ]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_token_from_one_process_signs_in_at_other(server, client, mailbox):
    credentials = await request_credentials(client, mailbox, "sam@example.com")

    response = await server.client.post("/auth/verify", json={"token": credentials.token})

    assert response.status_code == 200
