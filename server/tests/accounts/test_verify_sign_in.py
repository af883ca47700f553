import asyncio
from datetime import timedelta

import pytest

from tests.expiry import advance_time
from tests.library import get_error
from tests.sign_in import EMAIL, request_credentials, sign_in_client

WRONG_CODE = "0000-0000"


@pytest.fixture
async def credentials(client, mailbox):
    return await request_credentials(client, mailbox, EMAIL)


async def verify_token(client, token):
    return await client.post("/auth/verify", json={"token": token})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def send_wrong_codes(client, count):
    await asyncio.gather(*(verify_code(client, WRONG_CODE) for _ in range(count)))


async def test_first_sign_in_creates_user_without_display_name(client, mailbox):
    body = await sign_in_client(client, mailbox, EMAIL)

    assert (body["user"]["email"], body["user"]["displayName"]) == (EMAIL, "")
    assert (await client.get("/me")).json() == body["user"]


async def test_later_sign_in_returns_existing_user(client, mailbox, owner_client):
    body = await sign_in_client(client, mailbox, owner_client.user.email.upper())

    assert body["user"]["id"] == str(owner_client.user.id)


async def test_unknown_token_returns_400(client, credentials):
    response = await verify_token(client, credentials.token[::-1])

    assert get_error(response) == (400, "invalid_token")


async def test_concurrent_uses_of_one_mail_create_one_session(client, credentials):
    responses = await asyncio.gather(
        verify_token(client, credentials.token),
        verify_token(client, credentials.token),
        verify_code(client, credentials.code),
        verify_code(client, credentials.code),
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
async def test_token_expires_after_15_minutes(
    client, credentials, session_factory, age_minutes, expected_status
):
    await advance_time(session_factory, timedelta(minutes=age_minutes))

    assert (await verify_token(client, credentials.token)).status_code == expected_status


async def test_code_expires_after_15_minutes(client, credentials, session_factory):
    await advance_time(session_factory, timedelta(minutes=15))

    response = await verify_code(client, credentials.code)

    assert get_error(response) == (400, "invalid_code")


async def test_token_works_after_mail_scanner_opens_link(client, credentials):
    page = await client.get(f"/auth/open?token={credentials.token}#token={credentials.token}")

    assert "Open Jobroll" in page.text
    assert (await verify_token(client, credentials.token)).status_code == 200


@pytest.mark.parametrize(
    "format_code",
    [
        str.lower,
        lambda code: code.replace("-", ""),
        lambda code: code.replace("-", " – "),
        lambda code: f"\u200b {code}.\n",
        lambda code: "".join(chr(ord(character) + 0xFEE0) for character in code),
    ],
    ids=["lower case", "no dash", "spaced en dash", "pasted", "full width"],
)
async def test_code_is_accepted_as_typed(client, credentials, format_code):
    response = await verify_code(client, format_code(credentials.code))

    assert response.status_code == 200


async def test_code_is_refused_for_other_address(client, mailbox, credentials):
    await request_credentials(client, mailbox, "lee@example.com")

    assert (await verify_code(client, credentials.code, "lee@example.com")).status_code == 400


async def test_first_code_works_after_resend(client, mailbox, credentials):
    await request_credentials(client, mailbox, EMAIL)

    assert (await verify_code(client, credentials.code)).status_code == 200


async def test_code_works_after_four_wrong_codes(client, credentials):
    await send_wrong_codes(client, 4)

    assert (await verify_code(client, credentials.code)).status_code == 200


async def test_code_is_disabled_after_five_wrong_codes(client, credentials):
    await send_wrong_codes(client, 5)

    response = await verify_code(client, credentials.code)

    assert get_error(response) == (400, "too_many_wrong_codes")


async def test_link_works_after_five_wrong_codes(client, credentials):
    await send_wrong_codes(client, 5)

    assert (await verify_token(client, credentials.token)).status_code == 200
