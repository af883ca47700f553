from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from jobroll.schemas import Schema


class LinkRequest(Schema):
    expires_in_days: Literal[7, 30] | None = Field(description="Null: the link never expires.")


class LinkResponse(Schema):
    id: str
    url: str
    folder_id: UUID
    created_by: UUID
    created_at: datetime
    expires_at: datetime | None
    revoked: bool
