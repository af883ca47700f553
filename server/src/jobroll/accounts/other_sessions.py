"""`DELETE /auth/other-sessions`: ends the access of a lost or stolen phone."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import SignInToken, User, UserSession
from jobroll.accounts.sessions import authenticate_user
from jobroll.accounts.tokens import hash_secret
from jobroll.sync.change_log import notify_user
from jobroll.sync.locks import lock_user


async def delete_other_sessions(session: AsyncSession, user: User, session_token: str) -> None:
    # An unused sign-in mail on the lost phone would give it a new session.
    await delete_sign_in_tokens(session, user.email)
    await lock_user(session, user.id)
    # Raises if a concurrent call from another phone has ended the caller's session.
    await authenticate_user(session, session_token)
    await session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.token_hash != hash_secret(session_token)
        )
    )
    # A WebSocket checks its session at each notification, and closes if it has ended.
    await notify_user(session, user.id)


async def delete_sign_in_tokens(session: AsyncSession, email: str) -> None:
    """Call it before `lock_user`: a sign-in locks its tokens, in this order, and then the user."""
    token_hashes = (
        select(SignInToken.token_hash)
        .where(SignInToken.email == email)
        .order_by(SignInToken.token_hash)
        .with_for_update()
    )
    await session.execute(delete(SignInToken).where(SignInToken.token_hash.in_(token_hashes)))
