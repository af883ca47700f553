"""Bearer sessions. A session expires after SESSION_LIFETIME without use."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User, UserSession
from jobroll.accounts.tokens import generate_token, hash_secret
from jobroll.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=180)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

# These are executed with {"token_hash": …}.
IS_CURRENT_SESSION = and_(
    UserSession.token_hash == bindparam("token_hash"), UserSession.expires_at > func.now()
)
SELECT_SESSION_USER_ID = select(UserSession.user_id).where(IS_CURRENT_SESSION)
SELECT_SESSION_USER = (
    select(User, UserSession.expires_at).join(UserSession).where(IS_CURRENT_SESSION)
)


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session token is unknown or expired")


async def create_user_session(session: AsyncSession, user_id: UUID) -> str:
    """Return the new session's token. Only its hash is stored."""
    session_token = generate_token()
    session.add(
        UserSession(
            token_hash=hash_secret(session_token),
            user_id=user_id,
            expires_at=datetime.now(UTC) + SESSION_LIFETIME,
        )
    )
    await session.flush()
    return session_token


async def authenticate_user(session: AsyncSession, session_token: str) -> User:
    """Return the user of `session_token` and extend the session, or raise InvalidSessionError."""
    token_hash = hash_secret(session_token)
    row = (await session.execute(SELECT_SESSION_USER, {"token_hash": token_hash})).one_or_none()
    if row is None:
        raise InvalidSessionError
    user, expires_at = row
    renewed_expires_at = datetime.now(UTC) + SESSION_LIFETIME
    if renewed_expires_at - expires_at > SESSION_RENEWAL_INTERVAL:
        await session.execute(
            update(UserSession)
            .where(UserSession.token_hash == token_hash)
            .values(expires_at=renewed_expires_at)
        )
    return user


async def delete_user_session(session: AsyncSession, session_token: str) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.token_hash == hash_secret(session_token))
    )
