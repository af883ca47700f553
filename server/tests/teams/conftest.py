import pytest

from tests.library import get_json
from tests.teams.requests import accept_invite, send_invite


@pytest.fixture
async def invitee_client(create_user_client):
    return await create_user_client("dana@example.com", "Dana Moss")


@pytest.fixture
async def invite(owner_client, folder, invitee_client):
    return get_json(await send_invite(owner_client, folder, invitee_client.user.email))


@pytest.fixture
async def membership(invitee_client, invite):
    return get_json(await accept_invite(invitee_client, invite))
