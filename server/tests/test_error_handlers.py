import pytest

from tests.library import get_error


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[]", b"[" * 100_000, b"1" * 5000, rb'{"token": "\ud83d"}'],
    ids=["empty", "truncated", "not UTF-8", "array", "nested", "long integer", "lone surrogate"],
)
async def test_malformed_json_returns_client_error(client, body):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/verify", content=body, headers=headers)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "detail"}


async def test_unknown_path_returns_404_with_code(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_unhandled_exception_returns_500_without_its_message(app, client):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("private value")

    response = await client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "private value" not in response.text
