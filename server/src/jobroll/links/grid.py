"""One page of a folder's photos, in capture order."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, exists, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from jobroll.links.location import TagFilter
from jobroll.photos.models import IS_UPLOADED, Photo

PAGE_SIZE = 48

BeforePhoto = aliased(Photo)
FOLLOWS_BEFORE_PHOTO = and_(
    Photo.tag == "after",
    Photo.paired_photo_id.is_not(None),
    exists().where(
        BeforePhoto.id == Photo.paired_photo_id,
        BeforePhoto.folder_id == Photo.folder_id,
        BeforePhoto.tag == "before",
        BeforePhoto.uploaded_at.is_not(None),
    ),
)
SELECT_FOLDER_PHOTOS = (
    select(Photo)
    .where(Photo.folder_id == bindparam("folder_id"), IS_UPLOADED)
    .order_by(Photo.taken_at, Photo.id)
)
SELECT_AFTER_PHOTOS = SELECT_FOLDER_PHOTOS.where(
    Photo.paired_photo_id == any_(bindparam("before_ids", type_=ARRAY(Uuid))), Photo.tag == "after"
)


@dataclass(frozen=True)
class GridPage:
    photos: list[Photo]
    has_next_page: bool


async def get_grid_page(
    session: AsyncSession, folder_id: UUID, tag: TagFilter | None, page_number: int
) -> GridPage:
    """Without a filter, a paired After photo follows its Before photo, on the same page."""
    statement = (
        SELECT_FOLDER_PHOTOS.where(~FOLLOWS_BEFORE_PHOTO if tag is None else Photo.tag == tag)
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
    )
    rows = list(await session.scalars(statement, {"folder_id": folder_id}))
    photos = rows[:PAGE_SIZE]
    if tag is None:
        photos = await insert_after_photos(session, folder_id, photos)
    return GridPage(photos, has_next_page=len(rows) > PAGE_SIZE)


async def insert_after_photos(
    session: AsyncSession, folder_id: UUID, photos: list[Photo]
) -> list[Photo]:
    before_ids = [photo.id for photo in photos if photo.tag == "before"]
    parameters = {"folder_id": folder_id, "before_ids": before_ids}
    groups: dict[UUID | None, list[Photo]] = {photo.id: [photo] for photo in photos}
    for after_photo in await session.scalars(SELECT_AFTER_PHOTOS, parameters):
        groups[after_photo.paired_photo_id].append(after_photo)
    return [photo for group in groups.values() for photo in group]
