"""Entry names that extract on Windows too. The app's match; see test-cases/zip-entry-names.json."""

import re
from collections import Counter

from jobroll.folders.names import get_name_key

FORBIDDEN_CHARACTER_PATTERN = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f-\x9f]')
DEVICE_NAME_PATTERN = re.compile(r"(con|prn|aux|nul|com[1-9]|lpt[1-9])(\..*)?", re.IGNORECASE)
# File systems allow 255 bytes. The remainder is for a number and an extension.
MAX_NAME_BYTES = 240


def sanitize_entry_name(name: str) -> str:
    encoded_name = FORBIDDEN_CHARACTER_PATTERN.sub("_", name).encode()
    safe_name = encoded_name[:MAX_NAME_BYTES].decode(errors="ignore").rstrip(". ")
    if not safe_name or DEVICE_NAME_PATTERN.fullmatch(safe_name):
        return f"_{safe_name}"
    return safe_name


class SiblingNames:
    """Assigns the names inside one directory, so that no two are equal ignoring case."""

    def __init__(self) -> None:
        self._used_keys: set[str] = set()
        self._clash_counts: Counter[str] = Counter()

    def add_directory(self, name: str) -> str:
        return self._add_name(sanitize_entry_name(name), "")

    def add_file(self, name: str) -> str:
        stem, dot, extension = name.rpartition(".")
        return self._add_name(sanitize_entry_name(stem), dot + extension)

    def _add_name(self, stem: str, suffix: str) -> str:
        name = stem + suffix
        original_key = get_name_key(name)
        while get_name_key(name) in self._used_keys:
            self._clash_counts[original_key] += 1
            name = f"{stem} ({self._clash_counts[original_key] + 1}){suffix}"
        self._used_keys.add(get_name_key(name))
        return name
