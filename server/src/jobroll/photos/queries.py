"""Reads of the photos that the caller can see."""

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
from jobroll.photos.models import Photo
from jobroll.photos.schemas import PhotoResponse, StoredPhoto

# Column rows, because a pull of ORM entities costs about twice the CPU time.
SELECT_VISIBLE_PHOTOS = (
    select(*(getattr(Photo, name) for name in PhotoResponse.model_fields))
    .join(Folder)
    .where(Photo.id == any_(bindparam("photo_ids", type_=ARRAY(Uuid))), CAN_SEE_PHOTO)
)
SELECT_VISIBLE_FILE = (
    select(Photo.cloud_path, Photo.sha256)
    .join(Folder)
    .where(Photo.id == bindparam("photo_id"), CAN_SEE_PHOTO)
)


async def get_visible_photos(
    session: AsyncSession, user_id: UUID, photo_ids: Sequence[UUID]
) -> list[PhotoResponse]:
    parameters = {"caller_id": user_id, "photo_ids": photo_ids}
    rows = await session.execute(SELECT_VISIBLE_PHOTOS, parameters)
    return [PhotoResponse.model_validate(row) for row in rows.mappings()]


async def get_visible_file(session: AsyncSession, user_id: UUID, photo_id: UUID) -> StoredFile:
    parameters = {"caller_id": user_id, "photo_id": photo_id}
    row = (await session.execute(SELECT_VISIBLE_FILE, parameters)).one_or_none()
    if row is None or row.cloud_path is None:
        raise PhotoNotFoundError(photo_id)
    return StoredFile(row.cloud_path, row.sha256)


def filter_stored_photos(media_store: MediaStore, photos: list[PhotoResponse]) -> list[StoredPhoto]:
    return [
        StoredPhoto(id=photo.id, sha256=photo.sha256)
        for photo in photos
        if photo.cloud_path is not None and media_store.has_original(photo.cloud_path, photo.bytes)
    ]


async def get_stored_photos(
    session: AsyncSession, media_store: MediaStore, user_id: UUID, photo_ids: Sequence[UUID]
) -> list[StoredPhoto]:
    photos = await get_visible_photos(session, user_id, photo_ids)
    return await asyncio.to_thread(filter_stored_photos, media_store, photos)
