from tests.library import (
    build_photo,
    delete_photo,
    download_file,
    get_cursor,
    list_files,
    pull_changes,
    put_photo,
)


async def test_delete_removes_the_original_and_its_renditions(owner_client, photo, settings):
    await download_file(owner_client, photo, params={"size": "preview"})

    await delete_photo(owner_client, photo)

    assert list_files(settings.media_directory) == []


async def test_delete_reaches_the_crew_as_a_removal(owner_client, crew_client, photo):
    cursor = await get_cursor(crew_client)

    await delete_photo(owner_client, photo)

    assert (await pull_changes(crew_client, cursor))["removedPhotoIds"] == [photo["id"]]


async def test_repeated_delete_returns_204(owner_client, photo):
    await delete_photo(owner_client, photo)

    assert (await delete_photo(owner_client, photo)).status_code == 204


async def test_id_of_a_deleted_photo_cannot_be_reused(owner_client, folder, photo):
    await delete_photo(owner_client, photo)

    assert (await put_photo(owner_client, build_photo(folder, id=photo["id"]))).status_code == 404
