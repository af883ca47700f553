from pathlib import Path

from jobroll.api import render_openapi

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text() == render_openapi()

    assert is_current, "openapi.json is stale: run `npm run generate:api`"
