"""The signed-in user's profile and its deletion."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User
from jobroll.accounts.schemas import ProfileUpdate
from jobroll.folders.account_library import delete_library, rename_uploader
from jobroll.sync.locks import lock_user


async def update_profile(session: AsyncSession, user_id: UUID, update: ProfileUpdate) -> User:
    if update.display_name is not None:
        await rename_uploader(session, user_id, update.display_name)
    user = await lock_user(session, user_id)
    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)
    return user


async def delete_account(session: AsyncSession, user_id: UUID) -> list[str]:
    """Return the cloud paths of the files to delete after the commit."""
    cloud_paths = await delete_library(session, user_id)
    await session.execute(delete(User).filter_by(id=user_id))
    return cloud_paths
