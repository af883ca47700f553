from typing import Literal
from uuid import UUID

from pydantic import Field

from jobroll.folders.schemas import FolderResponse
from jobroll.photos.schemas import PhotoResponse
from jobroll.schemas import Schema, Text


class SyncResponse(Schema):
    folders: list[FolderResponse]
    photos: list[PhotoResponse]
    removed_folder_ids: list[UUID]
    removed_photo_ids: list[UUID]
    next_since: str = Field(description="The opaque `since` of the next request.")
    has_more: bool


class AuthenticationMessage(Schema):
    session_token: Text


class PingMessage(Schema):
    type: Literal["ping"]
