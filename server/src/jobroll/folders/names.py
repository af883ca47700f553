"""Folder name rules. The app applies the same ones; see test-cases/folder-name-keys.json."""

import unicodedata
from collections.abc import Container

MAX_NAME_LENGTH = 80


def get_name_key(name: str) -> str:
    """Return the value by which sibling names are compared."""
    return unicodedata.normalize("NFC", name.strip()).lower()


def make_name_unique(name: str, sibling_keys: Container[str]) -> str:
    """Return `name`, or the first unused `name (n)`, truncated to MAX_NAME_LENGTH."""
    candidate = name
    number = 1
    while get_name_key(candidate) in sibling_keys:
        number += 1
        suffix = f" ({number})"
        candidate = name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return candidate
