"""The photos of a pull, which PostgreSQL serializes several times faster than Python does."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Text, Uuid, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import CAN_SEE_PHOTO
from jobroll.folders.models import Folder
from jobroll.photos.models import Photo
from jobroll.photos.schemas import PhotoResponse


def build_json_column(name: str) -> ColumnElement[object]:
    """Return the column with the key and the timestamp format that PhotoResponse gives it."""
    column: ColumnElement[object] = Photo.__table__.columns[name]
    if isinstance(column.type, DateTime):
        iso_text = func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
        column = func.replace(iso_text, ".000000", "")
    return column.label(to_camel(name))


REQUESTED_IDS = (
    func.unnest(bindparam("photo_ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
)
VISIBLE_PHOTO = (
    select(*(build_json_column(name) for name in PhotoResponse.model_fields))
    .join_from(Photo, Folder)
    .where(Photo.id == REQUESTED_IDS.c.id, CAN_SEE_PHOTO)
    # The limit keeps the planner from replacing the index lookups with a scan of the table.
    .limit(1)
    .lateral()
)
PHOTO_JSON = cast(func.row_to_json(VISIBLE_PHOTO.table_valued()), Text)
IS_VISIBLE = VISIBLE_PHOTO.c.id.is_not(None)
SELECT_PHOTOS_JSON = select(
    func.string_agg(PHOTO_JSON, ",").filter(IS_VISIBLE),
    func.array_agg(REQUESTED_IDS.c.id).filter(~IS_VISIBLE),
).outerjoin_from(REQUESTED_IDS, VISIBLE_PHOTO, true())


class SerializedPhotos(NamedTuple):
    json_array: str
    removed_ids: list[UUID]


async def serialize_photos(
    session: AsyncSession, user_id: UUID, photo_ids: Sequence[UUID]
) -> SerializedPhotos:
    """Split `photo_ids` into the photos that the caller can see and the ids of the others."""
    if not photo_ids:
        return SerializedPhotos("[]", [])
    parameters = {"caller_id": user_id, "photo_ids": photo_ids}
    json_objects, removed_ids = (await session.execute(SELECT_PHOTOS_JSON, parameters)).one()
    return SerializedPhotos(f"[{json_objects or ''}]", list(removed_ids or []))
