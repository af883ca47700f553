import asyncio

import pytest

from tests.interleaving import run_after_call
from tests.library import (
    JPEG,
    create_folder,
    create_photo,
    create_photo_record,
    delete_photo,
    edit_photo,
    get_error,
    list_files,
    upload_file,
)


@pytest.fixture(autouse=True)
def limit_quota_to_one_photo(settings):
    settings.account_quota_bytes = len(JPEG)


async def test_crew_upload_counts_against_the_owner(crew_client, folder, photo):
    record = await create_photo_record(crew_client, folder)

    assert get_error(await upload_file(crew_client, record)) == (413, "quota_exceeded")


async def test_concurrent_uploads_cannot_exceed_the_quota(owner_client, folder):
    records = [await create_photo_record(owner_client, folder) for _ in range(3)]

    responses = await asyncio.gather(*(upload_file(owner_client, item) for item in records))

    assert sorted(response.status_code for response in responses) == [200, 413, 413]


async def test_repeated_upload_is_not_counted_twice(owner_client, photo):
    assert (await upload_file(owner_client, photo)).status_code == 200


async def test_delete_frees_the_quota(owner_client, photo, record):
    await delete_photo(owner_client, photo)

    assert (await upload_file(owner_client, record)).status_code == 200


async def test_move_to_another_tree_frees_the_quota(owner_client, crew_client, folder, record):
    photo = await create_photo(crew_client, folder)
    await edit_photo(crew_client, photo, folderId=(await create_folder(crew_client))["id"])

    assert (await upload_file(owner_client, record)).status_code == 200


async def test_move_into_a_full_account_returns_413(crew_client, folder, photo):
    crew_photo = await create_photo(crew_client, await create_folder(crew_client))

    response = await edit_photo(crew_client, crew_photo, folderId=folder["id"])

    assert get_error(response) == (413, "quota_exceeded")


async def test_move_within_a_full_account_succeeds(owner_client, photo):
    destination = await create_folder(owner_client)

    assert (await edit_photo(owner_client, photo, folderId=destination["id"])).status_code == 200


async def test_upload_refused_after_streaming_leaves_no_file(
    owner_client, folder, record, media_store, monkeypatch
):
    run_after_call(monkeypatch, media_store, "save_original", create_photo(owner_client, folder))

    response = await upload_file(owner_client, record)

    assert get_error(response) == (413, "quota_exceeded")
    assert len(list_files(media_store.originals_directory)) == 1
