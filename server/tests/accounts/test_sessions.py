from datetime import timedelta

import pytest
from sqlalchemy import select

from jobroll.accounts.models import UserSession
from jobroll.accounts.sessions import SESSION_LIFETIME
from tests.expiry import advance_time
from tests.library import get_error
from tests.sign_in import sign_in_client


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer", b"Bearer wrong", b"Bearer \xff", b"Basic YQ=="]
)
async def test_invalid_authorization_returns_401(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


async def test_database_does_not_contain_session_token(owner_client, session_factory):
    async with session_factory() as session:
        row = (await session.execute(select(UserSession.__table__))).one()

    assert owner_client.session_token not in repr(tuple(row))


async def test_sign_out_ends_only_that_session(client, mailbox, owner_client):
    await sign_in_client(client, mailbox, owner_client.user.email)

    await client.delete("/auth/session")

    assert (await client.get("/me")).status_code == 401
    assert (await owner_client.get("/me")).status_code == 200


async def test_unused_session_expires(owner_client, session_factory):
    await advance_time(session_factory, SESSION_LIFETIME)

    assert (await owner_client.get("/me")).status_code == 401


async def test_request_extends_session(owner_client, session_factory):
    await advance_time(session_factory, SESSION_LIFETIME - timedelta(days=1))
    await owner_client.get("/me")

    await advance_time(session_factory, SESSION_LIFETIME - timedelta(days=1))

    assert (await owner_client.get("/me")).status_code == 200
