"""Rendering of HTML and text mail, and its delivery over SMTP."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Annotated
from urllib.parse import urlsplit

import aiosmtplib
from email_validator import validate_email
from fastapi import Depends

from jobroll.config import Settings
from jobroll.dependencies import SettingsDep
from jobroll.errors import ServiceUnavailableError, UnprocessableError
from jobroll.i18n.translator import Translator, TranslatorDep
from jobroll.templating import create_template_environment, render_template

# Shorter than the app's 10 s request timeout, so that the app receives the cause.
SEND_TIMEOUT_SECONDS = 8

environment = create_template_environment("jobroll.mail")


def sanitize_header(text: str) -> str:
    """Keep users' text in one header line.

    `=?` starts an RFC 2047 word, which the email package decodes, line breaks included.
    """
    return " ".join(text.split()).replace("=?", "= ?")


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    template_stem: str
    context: Mapping[str, object]


@dataclass(frozen=True)
class Mailer:
    settings: Settings
    translator: Translator

    async def send_mail(self, mail: Mail) -> None:
        """Return once the SMTP server has accepted `mail`, or raise an ApiError."""
        address = validate_email(mail.recipient, check_deliverability=False)
        # The ASCII form of an international domain needs no SMTPUTF8 support.
        recipient = address.ascii_email or address.normalized
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._send_message(self._build_message(mail, recipient), recipient)
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise UnprocessableError(
                "email_refused", "body.email: the SMTP server refused the recipient"
            ) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError(
                "mail_unavailable", f"SMTP delivery failed with {type(error).__name__}"
            ) from error

    def _build_message(self, mail: Mail, recipient: str) -> EmailMessage:
        public_url = urlsplit(self.settings.public_url)
        subject = sanitize_header(mail.subject)
        context = {
            **mail.context,
            "subject": subject,
            "public_url": self.settings.public_url,
            "public_host": public_url.netloc,
        }
        text = render_template(environment, f"{mail.template_stem}.txt", self.translator, context)
        html = render_template(environment, f"{mail.template_stem}.html", self.translator, context)

        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=public_url.hostname)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(text, cte="quoted-printable")
        message.add_alternative(html, subtype="html", cte="quoted-printable")
        return message

    async def _send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self.settings
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=urlsplit(settings.public_url).hostname,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )


async def get_mailer(settings: SettingsDep, translator: TranslatorDep) -> Mailer:
    return Mailer(settings, translator)


MailerDep = Annotated[Mailer, Depends(get_mailer)]
