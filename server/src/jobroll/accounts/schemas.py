from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from jobroll.schemas import EmailAddress, Schema, Text, TrimmedText, strip_whitespace

ClearableEmailAddress = Annotated[EmailAddress | Literal[""], BeforeValidator(strip_whitespace)]


class SignInRequest(Schema):
    email: EmailAddress


class TokenCredentials(Schema):
    token: TrimmedText


class CodeCredentials(Schema):
    email: EmailAddress
    code: Text


class ProfileUpdate(Schema):
    """An absent field is unchanged. An empty string clears a business field."""

    display_name: Annotated[TrimmedText, Field(min_length=1, max_length=80)] | None = None
    business_name: Annotated[TrimmedText, Field(max_length=80)] | None = None
    business_phone: Annotated[TrimmedText, Field(max_length=40)] | None = None
    business_email: ClearableEmailAddress | None = None


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str = Field(description="Empty until the user has chosen one.")
    created_at: datetime
    business_name: str
    business_phone: str
    business_email: str
    logo_sha256: str | None


class SessionResponse(Schema):
    session_token: str
    user: UserResponse


class UsageResponse(Schema):
    folder_count: int
    photo_count: int
    crew_photo_count: int = Field(description="The part of `photoCount` that others uploaded.")
    bytes: int
    quota_bytes: int
