from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from jobroll.accounts import other_sessions, sign_in
from jobroll.accounts.dependencies import CurrentUser, SessionToken
from jobroll.accounts.schemas import (
    CodeCredentials,
    SessionResponse,
    SignInRequest,
    TokenCredentials,
)
from jobroll.accounts.sessions import delete_user_session
from jobroll.accounts.sign_in_mail import send_sign_in_mail
from jobroll.dependencies import SessionDep, SessionFactoryDep, SettingsDep
from jobroll.i18n.translator import TranslatorDep
from jobroll.mail.mailer import MailerDep
from jobroll.pages.rendering import render_page

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=202, response_class=Response)
async def request_sign_in(
    body: SignInRequest,
    request: Request,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    mailer: MailerDep,
) -> None:
    """Mails a link and a code. The response is the same for known and new addresses."""
    ip_address = request.client.host if request.client else "unknown"
    await send_sign_in_mail(session_factory, settings, mailer, body.email, ip_address)


@router.get("/open", include_in_schema=False)
async def get_sign_in_page(translator: TranslatorDep) -> HTMLResponse:
    return render_page("open_sign_in.html", translator, {})


@router.post("/verify")
async def verify_sign_in(
    body: TokenCredentials | CodeCredentials,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> SessionResponse:
    """Exchanges a mail's token or code for a session. Answers 400 if wrong, used or expired."""
    if isinstance(body, TokenCredentials):
        return await sign_in.verify_token(session_factory, body.token)
    return await sign_in.verify_code(session_factory, settings, body.email, body.code)


@router.delete("/session", status_code=204)
async def delete_session(session: SessionDep, session_token: SessionToken) -> None:
    await delete_user_session(session, session_token)


@router.delete("/other-sessions", status_code=204)
async def delete_other_sessions(
    user: CurrentUser, session: SessionDep, session_token: SessionToken
) -> None:
    """Ends the caller's other sessions with their WebSockets, and unused sign-in mails."""
    await other_sessions.delete_other_sessions(session, user, session_token)
