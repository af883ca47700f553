import pytest

from jobroll.folders.names import get_name_key, make_name_unique
from tests.library import load_test_cases


@pytest.mark.parametrize("case", load_test_cases("folder-name-keys.json"), ids=repr)
def test_get_name_key_matches_the_shared_cases(case):
    assert get_name_key(case["name"]) == case["key"]


def test_make_name_unique_appends_the_first_unused_number():
    assert make_name_unique("Roof", {"roof", "roof (2)"}) == "Roof (3)"


def test_make_name_unique_stays_within_80_characters():
    assert make_name_unique("a" * 80, {"a" * 80}) == "a" * 76 + " (2)"
