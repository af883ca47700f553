import re
from pathlib import Path

import pytest
from pydantic import ValidationError

from jobroll.config import Settings

SETTINGS_PAGE_PATH = Path(__file__).parents[2] / "docs" / "operations" / "settings.md"


def test_every_setting_is_documented():
    documented_names = re.findall(r"^\| `(\w+)`", SETTINGS_PAGE_PATH.read_text(), re.MULTILINE)

    assert set(documented_names) == {name.upper() for name in Settings.model_fields}


def test_public_url_loses_trailing_slash(settings):
    values = settings.model_dump() | {"public_url": "https://photos.example.com/"}

    assert Settings(**values).public_url == "https://photos.example.com"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("public_url", "photos.example.com"),
        ("public_url", "https://example.com/photos"),
        ("database_url", "sqlite:///jobroll.db"),
        ("smtp_security", "ssl"),
        ("max_photo_bytes", 0),
    ],
)
def test_invalid_setting_is_refused(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump() | {name: value})
