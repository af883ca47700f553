from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base
from jobroll.sync.last_write_wins import EditableRecord

Tag = Literal["none", "before", "after"]


class Photo(EditableRecord, Base):
    """A photo's record. `cloud_path` and `uploaded_at` are null until its file is stored."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint("tag IN ('none', 'before', 'after')", name="tag"),
        Index(None, "folder_id", "taken_at", "id"),
        Index(None, "folder_id", "tag", "taken_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    folder_id: Mapped[UUID] = mapped_column(ForeignKey("folders.id"))
    tag: Mapped[Tag] = mapped_column(Text)
    note: Mapped[str]
    # No foreign key: the other photo can be deleted, or not uploaded yet.
    paired_photo_id: Mapped[UUID | None] = mapped_column(index=True)
    markup: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")

    file_name: Mapped[str]
    taken_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    watermarked: Mapped[bool]
    width: Mapped[int]
    height: Mapped[int]
    bytes: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[str]

    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # A copy, so that the photo keeps the name after the uploader's account is deleted.
    uploader_name: Mapped[str]
    uploaded_at: Mapped[datetime | None]
    cloud_path: Mapped[str | None]


class PhotoTombstone(Base):
    """The id of a deleted photo. It prevents reuse of the id and permits removal of the file."""

    __tablename__ = "photo_tombstones"

    id: Mapped[UUID] = mapped_column(primary_key=True)


IS_UPLOADED = Photo.uploaded_at.is_not(None)
