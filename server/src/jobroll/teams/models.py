from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base

MembershipStatus = Literal["pending", "active"]


class Membership(Base):
    """An invite or a crew membership, which covers the folder's subtree. The owner has no row."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("folder_id", "invited_email"),
        CheckConstraint(
            "status = 'pending' OR (status = 'active' AND user_id IS NOT NULL)", name="status"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    folder_id: Mapped[UUID] = mapped_column(ForeignKey("folders.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    invited_email: Mapped[str] = mapped_column(index=True)
    status: Mapped[MembershipStatus] = mapped_column(Text, default="pending")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    joined_at: Mapped[datetime | None]


IS_MEMBERSHIP_ACTIVE = Membership.status == "active"
