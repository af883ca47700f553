import resource
import sys

import pytest

from jobroll.config import MEBIBYTE
from tests.library import get_error

MEMORY_LIMIT_BYTES = 256 * MEBIBYTE
# The first chunk opens a multipart file. To the other routes it is arbitrary data.
FIRST_CHUNK = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")


async def stream_oversized_body():
    yield FIRST_CHUNK
    for _ in range(MEMORY_LIMIT_BYTES // MEBIBYTE):
        yield bytes(MEBIBYTE)


@pytest.mark.parametrize(
    ("length_header", "expected_photo_error"),
    [
        ({"Content-Length": str(len(FIRST_CHUNK) + MEMORY_LIMIT_BYTES)}, (413, "photo_too_large")),
        ({}, (422, "size_mismatch")),
    ],
    ids=["Content-Length", "chunked"],
)
async def test_body_larger_than_memory_limit_is_refused(
    server, folder, large_photo, length_header, expected_photo_error
):
    resource.prlimit(server.process.pid, resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES,) * 2)
    content_types_by_path = {
        f"/folders/{folder['id']}": "application/json",
        "/me/logo": "multipart/form-data; boundary=b",
        f"/photos/{large_photo['id']}/file": "image/jpeg",
    }

    errors = []
    for path, content_type in content_types_by_path.items():
        headers = {"Content-Type": content_type} | length_header
        response = await server.client.put(path, content=stream_oversized_body(), headers=headers)
        errors.append(get_error(response))

    assert errors == [(413, "body_too_large"), (413, "body_too_large"), expected_photo_error]
