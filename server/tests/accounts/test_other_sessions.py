import pytest

from jobroll.accounts.other_sessions import delete_other_sessions
from jobroll.accounts.sign_in import sign_in_user
from tests.interleaving import run_until_blocked
from tests.library import download_file, get_error
from tests.sign_in import request_credentials, sign_in_client

PATH = "/auth/other-sessions"


@pytest.fixture
async def lost_client(create_client, mailbox, owner_client):
    """A second session of the owner."""
    client = await create_client()
    await sign_in_client(client, mailbox, owner_client.user.email)
    return client


async def test_other_session_cannot_pull(owner_client, lost_client):
    await owner_client.delete(PATH)

    assert get_error(await lost_client.get("/sync")) == (401, "unauthorized")


async def test_other_session_cannot_download(owner_client, lost_client, photo):
    await owner_client.delete(PATH)

    assert get_error(await download_file(lost_client, photo)) == (401, "unauthorized")


async def test_callers_session_remains(owner_client):
    assert (await owner_client.delete(PATH)).status_code == 204
    assert (await owner_client.get("/me")).status_code == 200


async def test_another_users_session_remains(owner_client, crew_client):
    await owner_client.delete(PATH)

    assert (await crew_client.get("/me")).status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_status"), [("owner@example.com", 400), ("stranger@example.com", 200)]
)
async def test_only_the_callers_unused_sign_in_mail_is_invalidated(
    owner_client, client, mailbox, email, expected_status
):
    credentials = await request_credentials(client, mailbox, email)

    await owner_client.delete(PATH)

    response = await client.post("/auth/verify", json={"token": credentials.token})
    assert response.status_code == expected_status


async def test_concurrent_sign_in_is_ended_too(owner_client, client, session_factory):
    async with session_factory.begin() as session:
        new_session = await sign_in_user(session, owner_client.user.email)
        request = await run_until_blocked(session_factory, owner_client.delete(PATH))
    await request

    client.headers["Authorization"] = f"Bearer {new_session.session_token}"
    assert (await client.get("/me")).status_code == 401


async def test_first_of_two_concurrent_callers_keeps_its_session(
    owner_client, lost_client, session_factory
):
    async with session_factory.begin() as session:
        await delete_other_sessions(session, owner_client.user, owner_client.session_token)
        request = await run_until_blocked(session_factory, lost_client.delete(PATH))

    assert get_error(await request) == (401, "unauthorized")
    assert (await owner_client.get("/me")).status_code == 200
