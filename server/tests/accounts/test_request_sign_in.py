import asyncio
import base64
from datetime import timedelta

import pytest
from sqlalchemy import select

from jobroll.accounts.models import SignInToken
from tests.conftest import PUBLIC_URL
from tests.expiry import advance_time
from tests.library import get_error
from tests.sign_in import EMAIL, request_credentials, request_sign_in


async def test_mail_contains_link_and_code_in_text_and_html(client, mailbox):
    credentials = await request_credentials(client, mailbox, EMAIL)

    [mail] = mailbox.list_mails(EMAIL)
    for body in (mail.text, mail.html):
        assert f"{PUBLIC_URL}/auth/open#token={credentials.token}" in body
        assert credentials.code in body


async def test_token_has_32_bytes(client, mailbox):
    credentials = await request_credentials(client, mailbox, EMAIL)

    assert len(base64.urlsafe_b64decode(credentials.token + "=")) == 32


async def test_database_contains_neither_token_nor_code(client, mailbox, session_factory):
    credentials = await request_credentials(client, mailbox, EMAIL)

    async with session_factory() as session:
        row = (await session.execute(select(SignInToken.__table__))).one()
    for secret in (credentials.token, credentials.code, credentials.code.replace("-", "")):
        assert secret not in repr(tuple(row))


async def test_mail_follows_accept_language(client, mailbox):
    client.headers["Accept-Language"] = "es-MX"

    await request_sign_in(client)

    assert mailbox.list_mails()[0].subject == "Inicia sesión en Jobroll"


async def test_response_is_equal_for_known_and_new_address(client, owner_client):
    known = await request_sign_in(client, owner_client.user.email)
    new = await request_sign_in(client)

    assert (known.status_code, known.content) == (new.status_code, new.content) == (202, b"")


@pytest.mark.parametrize(
    "typed_email", ["Sam@Example.COM", " sam@example.com\u00a0", "Sam Reyes <sam@example.com>"]
)
async def test_typed_address_is_normalized(client, mailbox, typed_email):
    await request_sign_in(client, typed_email)

    assert [mail.to for mail in mailbox.list_mails()] == [EMAIL]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "sam",
        "sam@example",
        "sam\x00@example.com",
        "sam@example.com, lee@example.com",
        "sam@example.com\r\nBcc: lee@example.com",
        "=?utf-8?q?lee?=@example.com",
        "s" * 300 + "@example.com",
        pytest.param("İ" * 60 + f"@{'a' * 63}.example.com", id="too long in lower case"),
    ],
)
async def test_invalid_address_returns_422_naming_email(client, mailbox, email):
    response = await request_sign_in(client, email)

    assert response.status_code == 422
    assert response.json()["detail"].startswith("body.email: ")
    assert mailbox.list_mails() == []


async def test_concurrent_requests_send_five_mails_to_one_address(client, mailbox):
    responses = await asyncio.gather(*(request_sign_in(client) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 3
    assert len(mailbox.list_mails()) == 5


async def test_rate_limit_response_has_retry_after(client, settings):
    settings.max_sign_in_mails_per_address = 1
    await request_sign_in(client)

    response = await request_sign_in(client)

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_rate_limit_resets_after_15_minutes(client, settings, session_factory):
    settings.max_sign_in_mails_per_address = 1
    await request_sign_in(client)

    await advance_time(session_factory, timedelta(minutes=15))

    assert (await request_sign_in(client)).status_code == 202
    assert (await request_sign_in(client)).status_code == 429


async def test_ip_limit_refuses_only_that_ip_address(client, create_client, settings):
    settings.max_sign_in_mails_per_ip = 1
    other_client = await create_client(ip_address="127.0.0.2")
    await request_sign_in(client)

    assert (await request_sign_in(client, "lee@example.com")).status_code == 429
    assert (await request_sign_in(other_client, "lee@example.com")).status_code == 202


async def test_stopped_smtp_server_returns_503(client, mailbox):
    mailbox.stop_server()

    response = await request_sign_in(client)

    assert get_error(response) == (503, "mail_unavailable")


async def test_unsent_mail_does_not_count_against_address(client, mailbox, settings):
    settings.max_sign_in_mails_per_address = 1
    mailbox.stop_server()
    await request_sign_in(client)

    await mailbox.start_server()

    assert (await request_sign_in(client)).status_code == 202
