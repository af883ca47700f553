from datetime import UTC, datetime

import pytest
from pydantic import ValidationError

from jobroll.schemas import EmailAddress, Schema, Text, Timestamp


class Sample(Schema):
    note: Text | None = None
    email: EmailAddress | None = None
    taken_at: Timestamp | None = None
    accuracy_m: float | None = None


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("note", "a\x00b"),
        ("note", "\ud83d"),
        ("email", "\ud83d@example.com"),
        ("accuracyM", float("nan")),
        ("accuracyM", float("inf")),
        ("takenAt", "0001-01-01T00:00:00+14:00"),
        ("takenAt", "9999-12-31T23:59:59-12:00"),
        ("takenAt", "2026-03-10T23:30:00"),
    ],
    ids=ascii,
)
def test_unstorable_value_is_refused(field_name, value):
    with pytest.raises(ValidationError) as error_info:
        Sample.model_validate({field_name: value})

    assert error_info.value.errors()[0]["loc"] == (field_name,)


def test_timestamp_is_converted_to_utc():
    sample = Sample.model_validate({"takenAt": "2026-03-10T23:30:00-07:00"})

    assert sample.taken_at.isoformat() == datetime(2026, 3, 11, 6, 30, tzinfo=UTC).isoformat()
