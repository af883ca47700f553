"""The message catalogs of mail and pages, from `locales/<language>/<namespace>.json`."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
DEFAULT_LANGUAGE = "en"
LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<language>[a-z]+)[a-z0-9_-]*\s*(?:;\s*q=(?P<quality>[01](?:\.[0-9]*)?))?"
)


def load_catalog(language_directory: Path) -> dict[str, str]:
    return {
        f"{path.stem}.{key}": message
        for path in language_directory.glob("*.json")
        for key, message in json.loads(path.read_bytes()).items()
    }


CATALOGS = {directory.name: load_catalog(directory) for directory in LOCALES_DIRECTORY.glob("*/")}


@dataclass(frozen=True)
class Translator:
    language: str

    def translate(self, key: str, **values: object) -> str:
        """Format the message `<namespace>.<name>`. `count` selects its `_one` or `_other` form."""
        if "count" in values:
            key += "_one" if values["count"] == 1 else "_other"
        return CATALOGS[self.language][key].format(**values)


def select_language(accept_language: str) -> str:
    """Return the supported language with the highest quality in an Accept-Language header."""
    best_language, best_quality = DEFAULT_LANGUAGE, 0.0
    for match in LANGUAGE_RANGE_PATTERN.finditer(accept_language.lower()):
        quality = float(match["quality"] or 1)
        if match["language"] in CATALOGS and quality > best_quality:
            best_language, best_quality = match["language"], quality
    return best_language


async def get_translator(request: Request) -> Translator:
    return Translator(select_language(request.headers.get("Accept-Language", "")))


TranslatorDep = Annotated[Translator, Depends(get_translator)]
