"""Delivery to a relay that requires TLS and a login."""

import asyncio
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import SMTP, AuthResult, LoginPassword
from pydantic import SecretStr

from dev.mailbox import LOOPBACK_HOST
from tests.library import get_error
from tests.sign_in import EMAIL, request_sign_in

USERNAME = "jobroll"
PASSWORD = "contraseña 1"


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    """Holds a self-signed certificate for LOOPBACK_HOST, and its key."""
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
        f"-subj /CN=relay -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run(command.split(), cwd=directory, check=True)
    return directory


@pytest.fixture
def received_logins():
    return []


@pytest.fixture(autouse=True, params=["tls", "starttls"])
async def relay(request, certificate_directory, received_logins, mailbox, settings, monkeypatch):
    """Point `settings` at a relay with a trusted certificate, which delivers to `mailbox`."""
    certificate_path = certificate_directory / "certificate.pem"
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path, certificate_directory / "key.pem")
    uses_starttls = request.param == "starttls"

    def check_login(_server, _session, _envelope, _mechanism, login):
        received_logins.append(login)
        expected_login = LoginPassword(USERNAME.encode(), PASSWORD.encode())
        return AuthResult(success=login == expected_login, handled=False)

    def create_protocol():
        return SMTP(
            mailbox,
            hostname="localhost",
            tls_context=tls_context if uses_starttls else None,
            require_starttls=uses_starttls,
            # aiosmtpd counts only STARTTLS as encryption.
            auth_require_tls=uses_starttls,
            authenticator=check_login,
        )

    server = await asyncio.get_running_loop().create_server(
        create_protocol, LOOPBACK_HOST, 0, ssl=None if uses_starttls else tls_context
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    settings.smtp_port = server.sockets[0].getsockname()[1]
    settings.smtp_security = request.param
    settings.smtp_username = USERNAME
    settings.smtp_password = SecretStr(PASSWORD)
    yield
    server.close()


async def test_mail_is_delivered_after_a_login(client, mailbox, received_logins):
    await request_sign_in(client)

    assert len(received_logins) == 1
    assert [mail.to for mail in mailbox.list_mails()] == [EMAIL]


async def test_wrong_password_returns_503(client, settings):
    settings.smtp_password = SecretStr("wrong")

    assert get_error(await request_sign_in(client)) == (503, "mail_unavailable")


async def test_relay_with_an_untrusted_certificate_gets_no_password(
    client, received_logins, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert get_error(await request_sign_in(client)) == (503, "mail_unavailable")
    assert received_logins == []


async def test_relay_with_another_hosts_certificate_gets_no_password(
    client, received_logins, settings
):
    settings.smtp_host = "localhost"

    assert get_error(await request_sign_in(client)) == (503, "mail_unavailable")
    assert received_logins == []
