"""The business logo, which reports and share pages show."""

import asyncio
import hashlib
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.logo_image import encode_logo
from jobroll.accounts.models import Logo, User
from jobroll.config import Settings
from jobroll.errors import ContentTooLargeError, NotFoundError
from jobroll.sync.locks import lock_user

# One thread bounds the memory that decoded logos take in one process.
encoder_executor = ThreadPoolExecutor(1, "logo")


async def save_logo(
    session: AsyncSession, settings: Settings, user_id: UUID, content: bytes
) -> User:
    if len(content) > settings.max_logo_bytes:
        raise ContentTooLargeError(
            "logo_too_large", f"file exceeds MAX_LOGO_BYTES={settings.max_logo_bytes}"
        )
    image = await asyncio.get_running_loop().run_in_executor(encoder_executor, encode_logo, content)
    user = await lock_user(session, user_id)
    user.logo_sha256 = hashlib.sha256(image.content).hexdigest()
    await session.merge(Logo(user_id=user_id, media_type=image.media_type, content=image.content))
    return user


async def get_logo(session: AsyncSession, user_id: UUID) -> Logo:
    logo = await session.get(Logo, user_id)
    if logo is None:
        raise NotFoundError("logo_not_found", f"user_id={user_id} has no logo")
    return logo


async def delete_logo(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    user.logo_sha256 = None
    await session.execute(delete(Logo).filter_by(user_id=user_id))
