import io
from uuid import uuid4

import pytest
from PIL import Image

from jobroll.accounts.sessions import SESSION_LIFETIME
from tests.expiry import advance_time
from tests.interleaving import run_after_call
from tests.library import (
    JPEG,
    build_jpeg,
    build_jpeg_with_declared_size,
    create_photo,
    delete_photo,
    download_file,
    get_error,
    get_json,
)


async def verify_photos(client, *photos):
    body = {"photoIds": [photo["id"] for photo in photos]}
    return get_json(await client.post("/photos/verify", json=body))["storedPhotos"]


async def test_download_after_sign_out_returns_401(owner_client, photo):
    await owner_client.delete("/auth/session")

    assert get_error(await download_file(owner_client, photo)) == (401, "unauthorized")


async def test_download_with_an_expired_session_returns_401(owner_client, photo, session_factory):
    await advance_time(session_factory, SESSION_LIFETIME)

    assert get_error(await download_file(owner_client, photo)) == (401, "unauthorized")


async def test_range_request_returns_that_part(owner_client, photo):
    response = await download_file(owner_client, photo, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, JPEG[10:20])


async def test_matching_etag_returns_304(owner_client, photo):
    headers = {"If-None-Match": (await download_file(owner_client, photo)).headers["ETag"]}

    assert (await download_file(owner_client, photo, headers=headers)).status_code == 304


async def test_etag_of_a_rendition_does_not_match_the_original(owner_client, photo):
    thumbnail = await download_file(owner_client, photo, params={"size": "thumbnail"})
    headers = {"If-None-Match": thumbnail.headers["ETag"]}

    assert (await download_file(owner_client, photo, headers=headers)).content == JPEG


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("thumbnail", (400, 300)), ("preview", (1600, 1200))]
)
async def test_rendition_has_its_long_edge(owner_client, folder, size, expected_dimensions):
    photo = await create_photo(owner_client, folder, build_jpeg((2000, 1500)))

    response = await download_file(owner_client, photo, params={"size": size})

    assert Image.open(io.BytesIO(response.content)).size == expected_dimensions


@pytest.mark.parametrize(
    "content",
    [
        build_jpeg((800, 600))[:-2000],
        build_jpeg_with_declared_size(12_000, 10_000, progressive=True),
    ],
    ids=["truncated", "above the decoder's memory limit"],
)
async def test_undecodable_jpeg_is_kept_but_has_no_rendition(owner_client, folder, content):
    photo = await create_photo(owner_client, folder, content)

    thumbnail = await download_file(owner_client, photo, params={"size": "thumbnail"})

    assert get_error(thumbnail) == (422, "invalid_jpeg")
    assert (await download_file(owner_client, photo)).content == content


async def test_download_before_the_upload_returns_404(owner_client, record):
    assert (await download_file(owner_client, record)).status_code == 404


@pytest.mark.parametrize("params", [{}, {"size": "preview"}])
async def test_download_of_a_missing_file_returns_404(owner_client, photo, media_store, params):
    media_store.get_path(photo["cloudPath"]).unlink()

    response = await download_file(owner_client, photo, params=params)

    assert get_error(response) == (404, "file_not_found")


@pytest.mark.parametrize("params", [{}, {"size": "thumbnail"}, {"size": "preview"}])
async def test_download_during_a_deletion_returns_404(
    owner_client, photo, media_store, monkeypatch, params
):
    run_after_call(monkeypatch, media_store, "get_file", delete_photo(owner_client, photo))

    response = await download_file(owner_client, photo, params=params)

    assert get_error(response) == (404, "file_not_found")


async def test_verify_lists_only_uploaded_photos(owner_client, photo, record):
    stored_photos = await verify_photos(owner_client, photo, record, {"id": str(uuid4())})

    assert stored_photos == [{"id": photo["id"], "sha256": photo["sha256"]}]


async def test_verify_omits_a_missing_file(owner_client, photo, media_store):
    media_store.get_path(photo["cloudPath"]).unlink()

    assert await verify_photos(owner_client, photo) == []


async def test_verify_omits_a_truncated_file(owner_client, photo, media_store):
    media_store.get_path(photo["cloudPath"]).write_bytes(JPEG[:10])

    assert await verify_photos(owner_client, photo) == []


async def test_verify_omits_another_users_photo(stranger_client, photo):
    assert await verify_photos(stranger_client, photo) == []
