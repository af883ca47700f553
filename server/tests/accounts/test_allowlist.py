import pytest
from sqlalchemy import select

from jobroll.accounts.models import SignInToken
from tests.sign_in import request_sign_in, sign_in_client
from tests.teams.requests import send_invite


@pytest.fixture(autouse=True)
def set_allowlist(settings):
    settings.sign_up_allowlist = {"sam@example.com", "crew.example.com"}


@pytest.mark.parametrize("email", ["sam@example.com", "lee@crew.example.com"])
async def test_listed_address_or_domain_can_sign_up(client, mailbox, email):
    assert (await sign_in_client(client, mailbox, email))["user"]["email"] == email


async def test_invited_address_can_sign_up(client, mailbox, owner_client, folder):
    await send_invite(owner_client, folder, "dana@example.com")

    body = await sign_in_client(client, mailbox, "dana@example.com")

    assert body["user"]["email"] == "dana@example.com"


async def test_unlisted_existing_user_can_sign_in(client, mailbox, owner_client):
    body = await sign_in_client(client, mailbox, owner_client.user.email)

    assert body["user"]["id"] == str(owner_client.user.id)


@pytest.mark.parametrize(
    "email", ["lee@example.com", "lee@aircrew.example.com", "lee@night.crew.example.com"]
)
async def test_unlisted_address_gets_no_token(client, session_factory, email):
    await request_sign_in(client, email)

    async with session_factory() as session:
        assert await session.scalar(select(SignInToken)) is None


async def test_unlisted_address_gets_mail_with_reason(client, mailbox):
    await request_sign_in(client, "lee@example.com")

    [mail] = mailbox.list_mails()
    for body in (mail.text, mail.html):
        assert "to invite lee@example.com" in body


async def test_response_is_equal_for_listed_and_unlisted_address(client):
    listed = await request_sign_in(client, "sam@example.com")
    unlisted = await request_sign_in(client, "lee@example.com")

    assert (listed.status_code, listed.content) == (unlisted.status_code, unlisted.content)
