"""The files of the photos that the caller can see."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from jobroll.access import CAN_SEE_PHOTO, PhotoNotFoundError, build_visible_folder_condition
from jobroll.accounts.sessions import SELECT_SESSION_USER_ID, InvalidSessionError
from jobroll.accounts.tokens import hash_secret
from jobroll.database import find_row
from jobroll.folders.models import Folder
from jobroll.media.store import MediaStore, StoredFile
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.photos.schemas import StoredPhoto

SELECT_FILES_BY_IDS = (
    select(Photo.id, Photo.cloud_path, Photo.sha256, Photo.bytes)
    .join(Folder)
    .where(Photo.id == any_(bindparam("photo_ids", type_=ARRAY(Uuid))))
    .where(IS_UPLOADED, CAN_SEE_PHOTO)
)
SELECT_STORED_FILE = (
    select(Photo.cloud_path, Photo.sha256, Photo.file_name)
    .join(Folder)
    .where(Photo.id == bindparam("photo_id"), IS_UPLOADED)
)
SELECT_VISIBLE_FILE = SELECT_STORED_FILE.where(
    build_visible_folder_condition(SELECT_SESSION_USER_ID.scalar_subquery())
)


async def get_visible_file(engine: AsyncEngine, session_token: str, photo_id: UUID) -> StoredFile:
    """Check the session and access in one query, because a phone downloads every thumbnail."""
    parameters = {"token_hash": hash_secret(session_token), "photo_id": photo_id}
    row = await find_row(engine, SELECT_VISIBLE_FILE, parameters)
    if row is not None:
        return StoredFile._make(row)
    if await find_row(engine, SELECT_SESSION_USER_ID, parameters) is None:
        raise InvalidSessionError
    raise PhotoNotFoundError(photo_id)


async def get_stored_photos(
    session: AsyncSession, media_store: MediaStore, user_id: UUID, photo_ids: Sequence[UUID]
) -> list[StoredPhoto]:
    """Return the photos whose original is on disk with its full size."""
    parameters = {"caller_id": user_id, "photo_ids": photo_ids}
    rows = (await session.execute(SELECT_FILES_BY_IDS, parameters)).all()
    stored_rows = await asyncio.to_thread(
        lambda: [row for row in rows if media_store.has_original(row.cloud_path, row.bytes)]
    )
    return [StoredPhoto(id=row.id, sha256=row.sha256) for row in stored_rows]
