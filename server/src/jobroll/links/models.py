import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, and_, func, or_
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base

LINK_ID_BYTE_COUNT = 16
LINK_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}")


class ShareLink(Base):
    """Whoever knows `id` can view the folder's subtree, so the id must stay out of the logs."""

    __tablename__ = "share_links"

    id: Mapped[str] = mapped_column(primary_key=True)
    folder_id: Mapped[UUID] = mapped_column(
        ForeignKey("folders.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    revoked: Mapped[bool]


IS_LINK_ACTIVE = and_(
    ~ShareLink.revoked, or_(ShareLink.expires_at.is_(None), ShareLink.expires_at > func.now())
)
