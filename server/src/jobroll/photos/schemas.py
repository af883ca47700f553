from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from pydantic import Field, NonNegativeFloat, PositiveInt
from pydantic.alias_generators import to_snake

from jobroll.coordinates import Latitude, Longitude
from jobroll.photos.markup import MAX_SHAPE_COUNT, MarkupShape
from jobroll.photos.models import Tag
from jobroll.schemas import Schema, Text, Timestamp

MAX_JPEG_DIMENSION = 65535
MAX_UTC_OFFSET_MINUTES = 18 * 60
# Recipients of a link save the file under this name, so it is never a path or another file type.
FILE_NAME_PATTERN = r"^[^/\\\x00-\x1f]+\.[Jj][Pp][Ee]?[Gg]$"

PhotoField = Literal["folderId", "tag", "note", "pairedPhotoId", "markup"]
PHOTO_FIELDS: tuple[PhotoField, ...] = get_args(PhotoField)


class PhotoRequest(Schema):
    folder_id: UUID
    file_name: str = Field(max_length=120, pattern=FILE_NAME_PATTERN)
    tag: Tag
    note: Text = Field(max_length=500)
    paired_photo_id: UUID | None = Field(default=None, description="Absent: unchanged.")
    markup: list[MarkupShape] = Field(
        default_factory=list, max_length=MAX_SHAPE_COUNT, description="Absent: unchanged."
    )
    taken_at: Timestamp
    utc_offset_minutes: int = Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    lat: Latitude | None
    lng: Longitude | None
    accuracy_m: NonNegativeFloat | None
    watermarked: bool
    width: int = Field(ge=1, le=MAX_JPEG_DIMENSION)
    height: int = Field(ge=1, le=MAX_JPEG_DIMENSION)
    bytes: PositiveInt
    sha256: str = Field(pattern="^[0-9a-f]{64}$")
    updated_at: Timestamp
    changed_fields: list[PhotoField] | None = Field(
        default=None,
        fail_fast=True,
        description="Empty: create only. Not empty: edit only. Absent: create, or edit all fields.",
    )

    def get_edited_fields(self) -> set[PhotoField]:
        fields = PHOTO_FIELDS if self.changed_fields is None else self.changed_fields
        return {field for field in fields if to_snake(field) in self.model_fields_set}


class PhotoResponse(Schema):
    id: UUID
    folder_id: UUID
    file_name: str
    tag: Tag
    note: str
    paired_photo_id: UUID | None
    markup: list[MarkupShape]
    taken_at: datetime
    utc_offset_minutes: int
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    watermarked: bool
    width: int
    height: int
    bytes: int
    sha256: str
    uploader_id: UUID | None
    uploader_name: str
    uploaded_at: datetime | None
    cloud_path: str | None
    updated_at: datetime


class VerifyPhotosRequest(Schema):
    photo_ids: list[UUID] = Field(max_length=1000)


class StoredPhoto(Schema):
    id: UUID
    sha256: str


class VerifyPhotosResponse(Schema):
    stored_photos: list[StoredPhoto]
