"""The signed-in user's profile."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User
from jobroll.accounts.schemas import ProfileUpdate
from jobroll.errors import UnauthorizedError


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the user.
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} was deleted")
    return user


async def update_profile(session: AsyncSession, user_id: UUID, update: ProfileUpdate) -> User:
    user = await lock_user(session, user_id)
    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)
    return user
