"""Conflict resolution: for each editable field, the edit with the latest `updatedAt` wins."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import TypeVar

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

FieldT = TypeVar("FieldT", bound=str)


class EditableRecord:
    """The columns and methods that folders and photos share."""

    updated_at: Mapped[datetime]
    # Epoch milliseconds of the last edit, by the field's name in the API.
    field_updated_at: Mapped[dict[str, int]] = mapped_column(JSONB)

    def drop_superseded_fields(self, fields: Iterable[FieldT], edited_at: datetime) -> set[FieldT]:
        """Return the `fields` that have no edit after `edited_at`."""
        edited_at_ms = convert_to_epoch_ms(edited_at)
        # A tie goes to the later request: two edits can be capped to the same millisecond.
        return {field for field in fields if self.field_updated_at.get(field, 0) <= edited_at_ms}

    def mark_edited(self, fields: Iterable[str], edited_at: datetime) -> None:
        self.field_updated_at = self.field_updated_at | build_field_times(fields, edited_at)
        self.updated_at = max(self.updated_at, edited_at)


def convert_to_epoch_ms(timestamp: datetime) -> int:
    return round(timestamp.timestamp() * 1000)


def build_field_times(fields: Iterable[str], edited_at: datetime) -> dict[str, int]:
    return dict.fromkeys(fields, convert_to_epoch_ms(edited_at))


def cap_at_server_time(timestamp: datetime) -> datetime:
    """Keep a phone with a fast clock from winning against edits that are made later."""
    now = datetime.now(UTC)
    # The app stores milliseconds, and must read back exactly the value that is stored here.
    return min(timestamp, now.replace(microsecond=now.microsecond // 1000 * 1000))
