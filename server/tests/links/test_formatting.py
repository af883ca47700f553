from datetime import date

import pytest

from jobroll.links.formatting import Formatter


@pytest.mark.parametrize(
    ("language", "byte_count", "expected"),
    [
        ("en", 676, "676 B"),
        ("en", 134_200_000, "134 MB"),
        ("en", 4_560_000_000, "4.6 GB"),
        ("es", 4_560_000_000, "4,6 GB"),
    ],
)
def test_format_bytes_uses_decimal_units_of_the_locale(language, byte_count, expected):
    assert Formatter(language).format_bytes(byte_count) == expected


def test_date_range_names_both_years():
    text = Formatter("en").format_date_range(date(2026, 12, 30), date(2027, 1, 2))

    assert text == "30 December 2026 – 2 January 2027"
