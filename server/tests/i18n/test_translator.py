import re

import pytest

from jobroll.i18n.translator import CATALOGS, select_language


def get_placeholders_by_key(language):
    return {key: set(re.findall(r"{(\w+)", text)) for key, text in CATALOGS[language].items()}


def test_locales_have_equal_keys_and_placeholders():
    assert get_placeholders_by_key("es") == get_placeholders_by_key("en")


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("", "en"),
        ("*", "en"),
        ("de-DE", "en"),
        ("ca-ES", "en"),
        ("es", "es"),
        ("ES-419", "es"),
        ("es, en", "es"),
        ("en-US,en;q=0.9,es;q=0.8", "en"),
        ("fr, en;q=0.3, es; q=0.7", "es"),
        ("es;q=0", "en"),
    ],
)
def test_select_language_returns_best_supported_language(accept_language, expected):
    assert select_language(accept_language) == expected
