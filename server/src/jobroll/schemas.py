"""The base schema, and field types that refuse values PostgreSQL or the app cannot store."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
)
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Every float field refuses NaN and infinity."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def validate_text(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text contains U+0000")
    try:
        text.encode()
    except UnicodeEncodeError as error:
        raise ValueError(f"text contains a lone surrogate at index {error.start}") from error
    return text


def validate_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return timestamp.astimezone(UTC)


def lowercase_text(value: object) -> object:
    return value.lower() if isinstance(value, str) else value


def reject_encoded_word(email: str) -> str:
    # Mail software decodes an RFC 2047 word, and could deliver to an address other than `email`.
    if "=?" in email:
        raise ValueError("email contains '=?'")
    return email


def strip_whitespace(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


Text = Annotated[str, AfterValidator(validate_text)]
TrimmedText = Annotated[Text, BeforeValidator(strip_whitespace)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_timestamp)]
# Lower-casing can lengthen an address, so it precedes the validation.
EmailAddress = Annotated[
    EmailStr, BeforeValidator(lowercase_text), AfterValidator(reject_encoded_word)
]
