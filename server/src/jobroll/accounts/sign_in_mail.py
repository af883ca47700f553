"""`POST /auth/request`: mails a sign-in link and code."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from jobroll.accounts.allowlist import can_sign_in
from jobroll.accounts.models import SignInToken
from jobroll.accounts.tokens import generate_code, generate_token, hash_code, hash_secret
from jobroll.config import Settings
from jobroll.database import SessionFactory
from jobroll.errors import ApiError
from jobroll.mail.mailer import Mail, Mailer
from jobroll.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit

TOKEN_LIFETIME_MINUTES = 15
RATE_LIMIT_WINDOW = timedelta(minutes=15)


async def send_sign_in_mail(
    session_factory: SessionFactory, settings: Settings, mailer: Mailer, email: str, ip_address: str
) -> None:
    """A refused address gets a mail too, so the response does not reveal who has an account."""
    ip_limit = RateLimit(
        "sign_in_mails_per_ip", settings.max_sign_in_mails_per_ip, RATE_LIMIT_WINDOW
    )
    address_limit = RateLimit(
        "sign_in_mails_per_address", settings.max_sign_in_mails_per_address, RATE_LIMIT_WINDOW
    )
    token, code = generate_token(), generate_code()
    # Committed before the mail is sent, so that a slow SMTP server holds no connection.
    async with session_factory.begin() as session:
        await consume_rate_limit(session, ip_limit, ip_address)
        await consume_rate_limit(session, address_limit, email)
        if await can_sign_in(session, settings, email):
            session.add(build_sign_in_token(email, token, code))
            mail = build_sign_in_mail(mailer, email, token, code)
        else:
            mail = build_refusal_mail(mailer, email)

    try:
        await mailer.send_mail(mail)
    except ApiError:
        async with session_factory.begin() as session:
            await refund_rate_limit(session, address_limit, email)
            await session.execute(delete(SignInToken).filter_by(token_hash=hash_secret(token)))
        raise


def build_sign_in_token(email: str, token: str, code: str) -> SignInToken:
    return SignInToken(
        token_hash=hash_secret(token),
        code_hash=hash_code(code),
        email=email,
        expires_at=datetime.now(UTC) + timedelta(minutes=TOKEN_LIFETIME_MINUTES),
    )


def build_sign_in_mail(mailer: Mailer, email: str, token: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=mailer.translator.translate("signIn.title"),
        template_stem="sign_in",
        context={
            "link": f"{mailer.settings.public_url}/auth/open#token={token}",
            "code": code,
            "lifetime_minutes": TOKEN_LIFETIME_MINUTES,
        },
    )


def build_refusal_mail(mailer: Mailer, email: str) -> Mail:
    return Mail(
        recipient=email,
        subject=mailer.translator.translate("signIn.refusedTitle"),
        template_stem="sign_up_refused",
        context={"email": email},
    )
