from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base

RecordType = Literal["folder", "photo"]


class SyncChange(Base):
    """When a record last changed for a user who can see it, or once could."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "user_id", "updated_at", unique=True),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class SyncCounter(Base):
    """The latest `updated_at` in a user's change log. Its row lock orders that user's writers."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    updated_at: Mapped[datetime]
