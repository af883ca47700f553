"""The files of the photos that the caller can see."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import CAN_SEE_PHOTO, PhotoNotFoundError
from jobroll.folders.models import Folder
from jobroll.media.responses import StoredFile
from jobroll.media.store import MediaStore
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.photos.schemas import StoredPhoto

SELECT_VISIBLE_FILES = (
    select(Photo.id, Photo.cloud_path, Photo.sha256, Photo.bytes)
    .join(Folder)
    .where(CAN_SEE_PHOTO, IS_UPLOADED)
)
SELECT_FILE_BY_ID = SELECT_VISIBLE_FILES.where(Photo.id == bindparam("photo_id"))
SELECT_FILES_BY_IDS = SELECT_VISIBLE_FILES.where(
    Photo.id == any_(bindparam("photo_ids", type_=ARRAY(Uuid)))
)


async def get_visible_file(session: AsyncSession, user_id: UUID, photo_id: UUID) -> StoredFile:
    parameters = {"caller_id": user_id, "photo_id": photo_id}
    row = (await session.execute(SELECT_FILE_BY_ID, parameters)).one_or_none()
    if row is None:
        raise PhotoNotFoundError(photo_id)
    return StoredFile(row.cloud_path, row.sha256)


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
