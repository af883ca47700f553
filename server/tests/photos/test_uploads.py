import asyncio
import errno
import io
import os
from unittest.mock import Mock
from uuid import UUID

import pytest
from PIL import Image

from jobroll.media.cloud_paths import build_cloud_path
from jobroll.media.renditions import RenditionSize
from jobroll.media.uploads import MAX_JPEG_HEADER_BYTES
from tests.interleaving import run_after_call
from tests.library import (
    JPEG,
    build_jpeg,
    build_jpeg_with_declared_size,
    build_photo,
    create_folder,
    create_photo,
    create_photo_record,
    delete_photo,
    download_file,
    edit_folder,
    get_error,
    get_json,
    get_photo,
    list_files,
    pull_changes,
    put_photo,
    upload_file,
)


async def stream_in_halves(content, between_halves=None):
    """A body without Content-Length. `between_halves` is awaited while it streams."""
    yield content[: len(content) // 2]
    if between_halves:
        await between_halves
    yield content[len(content) // 2 :]


async def test_upload_in_many_small_chunks_stores_the_exact_bytes(owner_client, folder):
    content = JPEG + os.urandom(3_000_000)
    record = await create_photo_record(owner_client, folder, content)

    async def stream_chunks():
        for offset in range(0, len(content), 50_000):
            yield content[offset : offset + 50_000]

    await upload_file(owner_client, record, stream_chunks())

    assert (await download_file(owner_client, record)).content == content


async def test_upload_creates_the_thumbnail(photo, media_store):
    assert media_store.get_path(photo["cloudPath"], RenditionSize.THUMBNAIL).is_file()


@pytest.mark.parametrize("encode_body", [bytes, stream_in_halves])
@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "size_mismatch", id="empty"),
        pytest.param(JPEG[: len(JPEG) // 2], "size_mismatch", id="half"),
        pytest.param(JPEG + b"x", "size_mismatch", id="longer"),
        pytest.param(JPEG[:-1] + b"x", "checksum_mismatch", id="altered"),
    ],
)
async def test_wrong_content_is_refused_and_leaves_no_file(
    owner_client, record, settings, encode_body, content, expected_code
):
    response = await upload_file(owner_client, record, encode_body(content))

    assert get_error(response) == (422, expected_code)
    assert (await get_photo(owner_client, record))["uploadedAt"] is None
    assert list_files(settings.media_directory) == []


async def test_unbounded_body_is_refused(owner_client, record):
    async def stream_forever():
        while True:
            yield bytes(65536)

    response = await upload_file(owner_client, record, stream_forever())

    assert get_error(response) == (422, "size_mismatch")


async def test_content_length_above_the_limit_returns_413(owner_client, record, settings):
    settings.max_photo_bytes = len(JPEG) - 1

    assert get_error(await upload_file(owner_client, record)) == (413, "photo_too_large")


async def test_png_is_refused(owner_client, folder):
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    record = await create_photo_record(owner_client, folder, output.getvalue())

    response = await upload_file(owner_client, record, output.getvalue())

    assert get_error(response) == (422, "invalid_jpeg")


@pytest.mark.parametrize("dimensions", [(12_000, 10_001), (65_000, 65_000)])
async def test_pixel_limit_applies_to_the_file_not_the_record(owner_client, folder, dimensions):
    content = build_jpeg_with_declared_size(*dimensions)
    record = await create_photo_record(owner_client, folder, content)

    assert get_error(await upload_file(owner_client, record, content)) == (413, "photo_too_large")


async def test_oversized_jpeg_header_is_refused(owner_client, folder):
    content = build_jpeg(icc_profile=bytes(MAX_JPEG_HEADER_BYTES))
    record = await create_photo_record(owner_client, folder, content)

    assert get_error(await upload_file(owner_client, record, content)) == (422, "invalid_jpeg")


async def test_failed_write_returns_503_and_a_retry_stores_the_file(
    owner_client, record, settings, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))
        response = await upload_file(owner_client, record)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_files(settings.media_directory) == []
    assert get_json(await upload_file(owner_client, record))["uploadedAt"] is not None


async def test_replay_after_a_lost_reply_leaves_one_record_and_one_file(
    owner_client, folder, media_store
):
    request = build_photo(folder)
    await put_photo(owner_client, request)
    first_reply = get_json(await upload_file(owner_client, request))

    await put_photo(owner_client, request)
    await upload_file(owner_client, request)

    assert (await pull_changes(owner_client))["photos"] == [first_reply]
    assert len(list_files(media_store.originals_directory)) == 1


async def test_concurrent_uploads_of_one_photo_return_the_same_record(owner_client, record):
    first, second = await asyncio.gather(
        upload_file(owner_client, record), upload_file(owner_client, record)
    )

    assert get_json(first) == get_json(second)


async def test_other_content_does_not_replace_a_stored_file(owner_client, photo):
    await upload_file(owner_client, photo, JPEG[:-1] + b"x")

    assert (await download_file(owner_client, photo)).content == JPEG


async def test_repeated_upload_restores_a_missing_file(owner_client, photo, media_store):
    media_store.get_path(photo["cloudPath"]).unlink()

    await upload_file(owner_client, photo)

    assert (await download_file(owner_client, photo)).content == JPEG


async def test_no_connection_is_held_while_the_body_streams(owner_client, record, session_factory):
    connection_counts = []

    async def count_connections():
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())

    await upload_file(owner_client, record, stream_in_halves(JPEG, count_connections()))

    assert connection_counts == [0]


async def test_photo_deleted_during_its_upload_stays_deleted(owner_client, record):
    body = stream_in_halves(JPEG, delete_photo(owner_client, record))

    assert (await upload_file(owner_client, record, body)).status_code == 404
    assert (await pull_changes(owner_client))["photos"] == []


async def test_access_lost_during_an_upload_returns_404(owner_client, crew_client, folder):
    subfolder = await create_folder(owner_client, "Tiling", folder)
    record = await create_photo_record(crew_client, subfolder)
    body = stream_in_halves(JPEG, edit_folder(owner_client, subfolder, parentId=None))

    assert (await upload_file(crew_client, record, body)).status_code == 404


async def test_refused_repeat_upload_keeps_the_stored_file(owner_client, crew_client, folder):
    subfolder = await create_folder(owner_client, "Tiling", folder)
    photo = await create_photo(crew_client, subfolder)
    body = stream_in_halves(JPEG, edit_folder(owner_client, subfolder, parentId=None))

    assert (await upload_file(crew_client, photo, body)).status_code == 404
    assert (await download_file(owner_client, photo)).content == JPEG


async def test_file_deleted_before_the_commit_is_not_acknowledged(
    owner_client, record, media_store, monkeypatch
):
    deletion = media_store.delete_files([build_cloud_path(UUID(record["id"]), record["sha256"])])
    run_after_call(monkeypatch, media_store, "save_original", deletion)

    assert get_error(await upload_file(owner_client, record)) == (503, "concurrent_change")
