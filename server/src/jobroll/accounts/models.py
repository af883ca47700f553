from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the app sends the name that it asks for at the first sign-in.
    display_name: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    business_name: Mapped[str] = mapped_column(server_default="")
    business_phone: Mapped[str] = mapped_column(server_default="")
    business_email: Mapped[str] = mapped_column(server_default="")
    logo_sha256: Mapped[str | None]

    @property
    def display_name_or_email(self) -> str:
        return self.display_name or self.email


class Logo(Base):
    __tablename__ = "logos"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    media_type: Mapped[str]
    content: Mapped[bytes]


class SignInToken(Base):
    """The link token and the code of one sign-in mail. Using either deletes the row."""

    __tablename__ = "sign_in_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    email: Mapped[str] = mapped_column(index=True)
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
