from datetime import datetime
from typing import Literal, Self, get_args
from uuid import UUID

from pydantic import Field, model_validator

from jobroll.coordinates import Latitude, Longitude
from jobroll.folders.names import MAX_NAME_LENGTH
from jobroll.schemas import Schema, Timestamp, TrimmedText

FolderField = Literal["parentId", "name", "siteLat", "siteLng", "siteRadiusM", "deletedAt"]
FOLDER_FIELDS: tuple[FolderField, ...] = get_args(FolderField)
POSITION_FIELDS: set[FolderField] = {"siteLat", "siteLng"}


class FolderRequest(Schema):
    parent_id: UUID | None
    name: TrimmedText = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    site_lat: Latitude | None
    site_lng: Longitude | None
    site_radius_m: int = Field(ge=50, le=1000)
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None
    changed_fields: list[FolderField] | None = Field(
        default=None,
        fail_fast=True,
        description="Empty: create only. Not empty: edit only. Absent: create, or edit all fields.",
    )

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.site_lat is None) != (self.site_lng is None):
            raise ValueError("siteLat and siteLng must both be numbers or both be null")
        return self

    def get_edited_fields(self) -> set[FolderField]:
        fields = set(FOLDER_FIELDS if self.changed_fields is None else self.changed_fields)
        # One phone's latitude with another's longitude would be a position that nobody chose.
        return fields | POSITION_FIELDS if fields & POSITION_FIELDS else fields


class FolderResponse(Schema):
    id: UUID
    parent_id: UUID | None = Field(description="Also null when the caller cannot see the parent.")
    name: str
    owner_id: UUID
    is_shared: bool = Field(description="Whether `crewCount` is above 0.")
    crew_count: int = Field(description="Active crew of this folder, without its ancestors' crew.")
    depth: int = Field(description="The level in the owner's tree, 1 for a root.")
    site_lat: float | None
    site_lng: float | None
    site_radius_m: int
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
