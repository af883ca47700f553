from tests.library import (
    add_crew,
    build_folder,
    create_folder,
    create_link,
    create_photo,
    create_photo_record,
    delete_folder,
    get_cursor,
    get_error,
    get_json,
    pull_changes,
    put_folder,
    upload_file,
)


async def test_delete_reaches_the_crew_as_a_removal(owner_client, crew_client, folder):
    cursor = await get_cursor(crew_client)

    await delete_folder(owner_client, folder)

    assert (await pull_changes(crew_client, cursor))["removedFolderIds"] == [folder["id"]]


async def test_repeated_delete_returns_the_same_folder(owner_client, folder):
    first_reply = get_json(await delete_folder(owner_client, folder))

    assert get_json(await delete_folder(owner_client, folder)) == first_reply


async def test_repeated_delete_reveals_nothing_to_a_stranger(owner_client, stranger_client, folder):
    await delete_folder(owner_client, folder)

    assert (await delete_folder(stranger_client, folder)).status_code == 404


async def test_delete_of_a_folder_with_a_photo_returns_409(owner_client, folder):
    await create_photo(owner_client, folder)

    assert get_error(await delete_folder(owner_client, folder)) == (409, "folder_not_empty")


async def test_delete_of_a_folder_with_a_subfolder_returns_409(owner_client, folder):
    await create_folder(owner_client, "Tiling", folder)

    assert get_error(await delete_folder(owner_client, folder)) == (409, "folder_not_empty")


async def test_deleted_subfolder_does_not_block_its_parent(owner_client, folder):
    await delete_folder(owner_client, await create_folder(owner_client, "Tiling", folder))

    assert (await delete_folder(owner_client, folder)).status_code == 200


async def test_record_without_a_file_is_deleted_with_its_folder(owner_client, crew_client, folder):
    photo = await create_photo_record(crew_client, folder)

    assert (await delete_folder(owner_client, folder)).status_code == 200
    assert (await upload_file(crew_client, photo)).status_code == 404


async def test_id_of_a_deleted_folder_cannot_be_reused(owner_client, folder):
    await delete_folder(owner_client, folder)

    assert (await put_folder(owner_client, build_folder(id=folder["id"]))).status_code == 404


async def test_name_of_a_deleted_folder_can_be_reused(owner_client, folder):
    await delete_folder(owner_client, folder)

    assert (await create_folder(owner_client, folder["name"]))["name"] == folder["name"]


async def test_crew_cannot_delete_a_subfolder_with_a_link(owner_client, crew_client, folder):
    subfolder = await create_folder(crew_client, "Tiling", folder)
    await create_link(owner_client, subfolder)

    assert (await delete_folder(crew_client, subfolder)).status_code == 403


async def test_crew_cannot_delete_a_subfolder_with_members(
    crew_client, stranger_client, folder, session_factory
):
    subfolder = await create_folder(crew_client, "Tiling", folder)
    await add_crew(session_factory, subfolder, stranger_client)

    assert (await delete_folder(crew_client, subfolder)).status_code == 403
