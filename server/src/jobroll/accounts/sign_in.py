"""`POST /auth/verify`: exchanges a mailed token or code for a session."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import SignInToken, User
from jobroll.accounts.schemas import SessionResponse, UserResponse
from jobroll.accounts.sessions import create_user_session
from jobroll.accounts.tokens import hash_code, hash_secret
from jobroll.config import Settings
from jobroll.database import SessionFactory
from jobroll.errors import BadRequestError


async def verify_token(session_factory: SessionFactory, token: str) -> SessionResponse:
    async with session_factory.begin() as session:
        email = await session.scalar(
            delete(SignInToken)
            .where(SignInToken.token_hash == hash_secret(token))
            .where(SignInToken.expires_at > func.now())
            .returning(SignInToken.email)
        )
        if email is None:
            raise BadRequestError("invalid_token", "token is wrong, used or expired")
        return await sign_in_user(session, email)


async def verify_code(
    session_factory: SessionFactory, settings: Settings, email: str, code: str
) -> SessionResponse:
    """Wrong codes disable a mail's code but not its link, so they cannot lock the user out."""
    max_wrong_count = settings.max_wrong_codes_per_mail
    async with session_factory.begin() as session:
        result = await session.scalars(
            select(SignInToken)
            .where(SignInToken.email == email, SignInToken.expires_at > func.now())
            .order_by(SignInToken.token_hash)
            .with_for_update()
        )
        tokens = result.all()
        enabled_tokens = [token for token in tokens if token.wrong_code_count < max_wrong_count]
        for token in enabled_tokens:
            if token.code_hash == hash_code(code):
                await session.delete(token)
                return await sign_in_user(session, email)
        for token in enabled_tokens:
            token.wrong_code_count += 1

    # Raised after the commit, which stores wrong_code_count.
    if tokens and not enabled_tokens:
        raise BadRequestError(
            "too_many_wrong_codes", f"code is disabled: MAX_WRONG_CODES_PER_MAIL={max_wrong_count}"
        )
    raise BadRequestError("invalid_code", "code is wrong, used or expired")


async def sign_in_user(session: AsyncSession, email: str) -> SessionResponse:
    """Create a session for the verified `email`, and its user at the first sign-in."""
    # The update changes nothing. It returns an existing row and locks it against deletion.
    users = await session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"created_at": User.created_at})
        .returning(User)
    )
    user = users.one()
    session_token = await create_user_session(session, user.id)
    return SessionResponse(session_token=session_token, user=UserResponse.model_validate(user))
