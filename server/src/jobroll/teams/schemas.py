from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from jobroll.schemas import EmailAddress, Schema
from jobroll.teams.models import MembershipStatus


class InviteRequest(Schema):
    email: EmailAddress


class InviteResponse(Schema):
    id: UUID
    folder_id: UUID
    folder_name: str
    owner_name: str
    owner_email: str
    created_at: datetime


class MemberResponse(Schema):
    id: UUID | None = Field(description="The membership's id. Null for the owner.")
    folder_id: UUID = Field(description="The listed folder, or the ancestor that gives the access.")
    user_id: UUID | None = Field(description="Null while the invite is pending.")
    email: str
    display_name: str | None = Field(description="Null while the invite is pending.")
    role: Literal["owner", "crew"]
    status: MembershipStatus
    created_at: datetime
    joined_at: datetime | None
