import re
from pathlib import Path

import pytest
from pydantic import ValidationError

from jobroll.config import Settings

SETTINGS_PAGE_PATH = Path(__file__).parents[2] / "docs" / "operations" / "settings.md"


def test_every_setting_is_documented():
    documented_names = re.findall(r"^\| `(\w+)`", SETTINGS_PAGE_PATH.read_text(), re.MULTILINE)

    assert set(documented_names) == {name.upper() for name in Settings.model_fields}


def test_trailing_slash_is_stripped_from_public_url(settings):
    values = settings.model_dump() | {"public_url": "https://photos.example.com/"}

    assert Settings(**values).public_url == "https://photos.example.com"


def test_allowlist_is_parsed_from_environment(settings, monkeypatch):
    monkeypatch.setenv(
        "SIGN_UP_ALLOWLIST", "Sam@Example.com,example.org, @Example.NET *@example.edu,"
    )

    parsed_settings = Settings(**settings.model_dump(exclude={"sign_up_allowlist"}))

    expected = {"sam@example.com", "example.org", "example.net", "example.edu"}
    assert parsed_settings.sign_up_allowlist == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("public_url", "photos.example.com"),
        ("public_url", "https://example.com/photos"),
        ("database_url", "sqlite:///jobroll.db"),
        ("smtp_security", "ssl"),
        ("max_photo_bytes", 0),
        ("sign_up_allowlist", "sam"),
        ("sign_up_allowlist", "*.example.com"),
    ],
)
def test_invalid_setting_is_refused(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump() | {name: value})
