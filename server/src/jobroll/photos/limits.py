"""The size limit of a photo and the quota of an account."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.config import Settings
from jobroll.errors import ContentTooLargeError
from jobroll.folders.models import Folder

SELECT_USED_BYTES = select(func.sum(Folder.photo_bytes)).where(
    Folder.owner_id == bindparam("owner_id")
)


def check_photo_bytes(settings: Settings, byte_count: int) -> None:
    if byte_count > settings.max_photo_bytes:
        raise ContentTooLargeError(
            "photo_too_large",
            f"bytes={byte_count} exceeds MAX_PHOTO_BYTES={settings.max_photo_bytes}",
        )


async def check_quota(
    session: AsyncSession, settings: Settings, owner_id: UUID, added_bytes: int
) -> None:
    """A photo counts against the owner of its folder, whoever uploads it."""
    used_bytes = await session.scalar(SELECT_USED_BYTES, {"owner_id": owner_id}) or 0
    if used_bytes + added_bytes > settings.account_quota_bytes:
        raise ContentTooLargeError(
            "quota_exceeded",
            f"adding bytes={added_bytes} exceeds "
            f"ACCOUNT_QUOTA_BYTES={settings.account_quota_bytes}",
        )
