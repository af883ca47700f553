import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from jobroll.links.zip_names import SiblingNames
from tests.library import load_test_cases

CASES = load_test_cases("zip-entry-names.json")


@pytest.mark.parametrize("case", CASES["directories"], ids=repr)
def test_directory_names_match_the_shared_cases(case):
    siblings = SiblingNames()

    assert [siblings.add_directory(name) for name in case["names"]] == case["expected"]


@pytest.mark.parametrize("case", CASES["files"], ids=repr)
def test_file_names_match_the_shared_cases(case):
    siblings = SiblingNames()

    assert [siblings.add_file(name) for name in case["names"]] == case["expected"]


def test_file_name_that_clashes_with_a_directory_is_numbered():
    siblings = SiblingNames()
    siblings.add_directory("a.jpg")

    assert siblings.add_file("a.jpg") == "a (2).jpg"


def test_long_file_name_is_truncated_and_keeps_its_extension():
    assert SiblingNames().add_file("a" + "👍" * 80 + ".jpg") == "a" + "👍" * 59 + ".jpg"


@settings(deadline=None, database=None)
@given(st.lists(st.text("aA./\\ (2)", min_size=1, max_size=6)))
def test_sibling_names_are_always_distinct_ignoring_case(names):
    siblings = SiblingNames()

    assert len({siblings.add_directory(name).lower() for name in names}) == len(names)
