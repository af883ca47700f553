import asyncio

import pytest

from jobroll.errors import ServiceUnavailableError, UnprocessableError
from jobroll.i18n.translator import Translator
from jobroll.mail.mailer import Mail, Mailer


@pytest.fixture
def mailer(settings):
    return Mailer(settings, Translator("en"))


def build_mail(recipient="sam@example.com", subject="Subject"):
    return Mail(recipient, subject, "sign_in", {"link": "", "code": "", "lifetime_minutes": 15})


async def test_line_break_in_subject_becomes_space(mailer, mailbox):
    await mailer.send_mail(build_mail(subject="O’Brien\r\nBcc: lee@example.com"))

    assert mailbox.list_mails()[0].subject == "O’Brien Bcc: lee@example.com"


async def test_encoded_word_in_subject_adds_no_header(mailer, mailbox):
    subject = "Job =?utf-8?q?a=0D=0AReply-To:_lee@example.com?="

    await mailer.send_mail(build_mail(subject=subject))

    assert mailbox.list_mails()[0].subject.endswith("Reply-To:_lee@example.com?=")


async def test_international_domain_is_sent_in_ascii(mailer, mailbox):
    await mailer.send_mail(build_mail(recipient="sam@baño.example.com"))

    assert mailbox.list_mails()[0].to == "sam@xn--bao-8ma.example.com"


async def test_international_local_part_is_delivered(mailer, mailbox):
    await mailer.send_mail(build_mail(recipient="josé@example.com"))

    assert mailbox.list_mails()[0].to == "josé@example.com"


async def test_starttls_never_falls_back_to_plain_text(mailer, mailbox, settings):
    settings.smtp_security = "starttls"

    with pytest.raises(ServiceUnavailableError):
        await mailer.send_mail(build_mail())

    assert mailbox.list_mails() == []


async def test_refused_recipient_raises_error_naming_email(mailer, mailbox):
    async def refuse_recipient(_server, _session, _envelope, _address, _options):
        return "550 No such user"

    mailbox.handle_RCPT = refuse_recipient

    with pytest.raises(UnprocessableError, match="email"):
        await mailer.send_mail(build_mail())


async def test_unresponsive_smtp_server_times_out(mailer, mailbox, monkeypatch):
    async def wait_forever(_server, _session, _envelope):
        await asyncio.Event().wait()

    mailbox.handle_DATA = wait_forever
    monkeypatch.setattr("jobroll.mail.mailer.SEND_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(ServiceUnavailableError, match="Timeout"):
        await mailer.send_mail(build_mail())
