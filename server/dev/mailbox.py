"""An SMTP server that keeps the mail that it receives in memory."""

import asyncio
import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, Envelope, Session

from jobroll.schemas import Schema

LOOPBACK_HOST = "127.0.0.1"


class ReceivedMail(Schema):
    to: str
    subject: str
    text: str
    html: str


class Mailbox:
    def __init__(self) -> None:
        self.smtp_port = 0
        self._mails: list[ReceivedMail] = []

    def list_mails(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the mail for `recipient`, or all mail, newest first."""
        return [
            mail
            for mail in reversed(self._mails)
            if not recipient or mail.to == recipient.strip().lower()
        ]

    async def start_server(self) -> None:
        """Listen on a free port, or after `stop_server` on the previous one."""
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True),
            LOOPBACK_HOST,
            self.smtp_port,
        )
        self.smtp_port = self._server.sockets[0].getsockname()[1]

    def stop_server(self) -> None:
        self._server.close()

    async def handle_DATA(  # noqa: N802 (aiosmtpd's name for the hook)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = email.message_from_bytes(envelope.original_content, policy=email.policy.default)
        self._mails.append(
            ReceivedMail(
                to=", ".join(envelope.rcpt_tos),
                subject=message["Subject"],
                text=message.get_body(["plain"]).get_content().replace("\r\n", "\n"),
                html=message.get_body(["html"]).get_content(),
            )
        )
        return "250 OK"


@asynccontextmanager
async def run_mailbox() -> AsyncIterator[Mailbox]:
    mailbox = Mailbox()
    await mailbox.start_server()
    try:
        yield mailbox
    finally:
        mailbox.stop_server()
