"""The business logo, stored as it was uploaded."""

import asyncio
import hashlib
import io
from uuid import UUID

from PIL import Image
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import Logo, User
from jobroll.accounts.service import lock_user
from jobroll.config import Settings
from jobroll.errors import ContentTooLargeError, NotFoundError, UnprocessableError

MAX_LOGO_PIXELS = 50_000_000
# Pillow reports a JPEG with an embedded second image, as phone cameras write, as MPO.
MEDIA_TYPE_BY_FORMAT = {"PNG": "image/png", "JPEG": "image/jpeg", "MPO": "image/jpeg"}


def validate_image(content: bytes) -> str:
    """Check the file's structure without decoding its pixels, and return its media type."""
    try:
        with Image.open(io.BytesIO(content), formats=["PNG", "JPEG"]) as image:
            image.verify()
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("logo_too_large", f"file: {error}") from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise UnprocessableError("invalid_logo", "file is not a valid PNG or JPEG") from error
    if image.width * image.height > MAX_LOGO_PIXELS:
        raise ContentTooLargeError(
            "logo_too_large", f"file exceeds MAX_LOGO_PIXELS={MAX_LOGO_PIXELS}"
        )
    return MEDIA_TYPE_BY_FORMAT[str(image.format)]


async def save_logo(
    session: AsyncSession, settings: Settings, user_id: UUID, content: bytes
) -> User:
    if len(content) > settings.max_logo_bytes:
        raise ContentTooLargeError(
            "logo_too_large", f"file exceeds MAX_LOGO_BYTES={settings.max_logo_bytes}"
        )
    media_type = await asyncio.to_thread(validate_image, content)
    user = await lock_user(session, user_id)
    user.logo_sha256 = hashlib.sha256(content).hexdigest()
    await session.merge(Logo(user_id=user_id, media_type=media_type, content=content))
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
