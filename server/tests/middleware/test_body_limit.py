from jobroll.config import KIBIBYTE
from tests.library import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK = b" " * (64 * KIBIBYTE)


class CountingBody:
    """A 64 MiB body that counts the bytes that the server reads."""

    read_bytes = 0

    async def __aiter__(self):
        for _ in range(1024):
            self.read_bytes += len(CHUNK)
            yield CHUNK


async def test_body_at_limit_is_accepted(owner_client, settings):
    body = b"{}".ljust(settings.max_json_body_bytes)

    response = await owner_client.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_content_length_over_limit_is_refused_unread(client, settings):
    body = CountingBody()
    headers = JSON_HEADERS | {"Content-Length": str(settings.max_json_body_bytes + 1)}

    response = await client.post("/auth/request", content=body, headers=headers)

    assert get_error(response) == (413, "body_too_large")
    assert body.read_bytes == 0


async def test_chunked_body_is_refused_at_first_chunk_over_limit(client, settings):
    body = CountingBody()

    response = await client.post("/auth/request", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert body.read_bytes == settings.max_json_body_bytes + len(CHUNK)
