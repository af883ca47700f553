"""Sign-in through the real mail flow."""

import re
from dataclasses import dataclass

EMAIL = "sam@example.com"


@dataclass(frozen=True)
class MailedCredentials:
    token: str
    code: str


async def request_sign_in(client, email=EMAIL):
    return await client.post("/auth/request", json={"email": email})


async def request_credentials(client, mailbox, email):
    response = await request_sign_in(client, email)
    assert response.status_code == 202, response.text
    text = mailbox.list_mails()[0].text
    return MailedCredentials(
        token=re.search(r"#token=(\S+)", text)[1],
        code=re.search(r"^\w{4}-\w{4}$", text, re.MULTILINE)[0],
    )


async def sign_in_client(client, mailbox, email):
    """Give `client` a session and return the body of the verification."""
    credentials = await request_credentials(client, mailbox, email)
    response = await client.post("/auth/verify", json={"token": credentials.token})
    assert response.status_code == 200, response.text
    client.session_token = response.json()["sessionToken"]
    client.headers["Authorization"] = f"Bearer {client.session_token}"
    return response.json()
