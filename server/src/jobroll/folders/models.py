from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base
from jobroll.sync.last_write_wins import EditableRecord


class Folder(EditableRecord, Base):
    """A job folder. A deleted folder keeps its row, so that its id is never reused."""

    __tablename__ = "folders"
    __table_args__ = (
        Index("ix_folders_path", "path", postgresql_using="gin"),
        Index(
            "ix_folders_sibling_name",
            "owner_id",
            "parent_id",
            "name_key",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The owner of the whole tree, whoever created this folder. It never changes.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("folders.id"), index=True)
    # The ids from the root down to this folder, inclusive.
    path: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    name: Mapped[str]
    name_key: Mapped[str]
    site_lat: Mapped[float | None]
    site_lng: Mapped[float | None]
    site_radius_m: Mapped[int]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # Totals of the uploaded photos directly in this folder, for the quota and the share page.
    photo_count: Mapped[int] = mapped_column(default=0)
    photo_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def depth(self) -> int:
        return len(self.path)

    def add_to_totals(self, byte_count: int) -> None:
        self.photo_count += 1
        self.photo_bytes += byte_count

    def subtract_from_totals(self, byte_count: int) -> None:
        self.photo_count -= 1
        self.photo_bytes -= byte_count
