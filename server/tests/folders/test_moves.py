import asyncio

from tests.library import (
    add_crew,
    create_folder,
    create_nested_folders,
    create_photo,
    delete_folder,
    edit_folder,
    get_cursor,
    get_error,
    get_folder,
    get_ids,
    pull_changes,
)


async def test_move_delivers_the_new_depth_of_each_descendant(owner_client, folder):
    moved_folder, child = await create_nested_folders(owner_client, 2)
    cursor = await get_cursor(owner_client)

    await edit_folder(owner_client, moved_folder, parentId=folder["id"])

    page = await pull_changes(owner_client, cursor)
    depths = {item["id"]: item["depth"] for item in page["folders"]}
    assert depths == {moved_folder["id"]: 2, child["id"]: 3}


async def test_move_numbers_a_name_that_clashes_at_the_destination(owner_client, folder):
    child = await create_folder(owner_client, folder["name"], folder)

    response = await edit_folder(owner_client, child, parentId=None)

    assert response.json()["name"] == f"{folder['name']} (2)"


async def test_move_into_a_descendant_returns_409(owner_client):
    root, child = await create_nested_folders(owner_client, 2)

    response = await edit_folder(owner_client, root, parentId=child["id"])

    assert get_error(response) == (409, "folder_cycle")


async def test_concurrent_opposite_moves_create_no_cycle(owner_client):
    first = await create_folder(owner_client, "First")
    second = await create_folder(owner_client, "Second")

    responses = await asyncio.gather(
        edit_folder(owner_client, first, parentId=second["id"]),
        edit_folder(owner_client, second, parentId=first["id"]),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_move_that_puts_a_descendant_on_a_sixth_level_changes_nothing(owner_client, folder):
    folders = await create_nested_folders(owner_client, 5)

    response = await edit_folder(owner_client, folders[0], parentId=folder["id"])

    assert get_error(response) == (409, "folder_too_deep")
    assert await get_folder(owner_client, folders[0]) == folders[0]


async def test_move_to_another_owners_tree_returns_403(crew_client, folder):
    own_folder = await create_folder(crew_client, "Side job")

    response = await edit_folder(crew_client, own_folder, parentId=folder["id"])

    assert response.status_code == 403


async def test_move_into_a_deleted_folder_is_undone_by_the_next_pull(owner_client, folder):
    destination = await create_folder(owner_client, "Deleted elsewhere")
    await delete_folder(owner_client, destination)
    cursor = await get_cursor(owner_client)

    response = await edit_folder(owner_client, folder, parentId=destination["id"])

    assert response.status_code == 404
    assert (await pull_changes(owner_client, cursor))["folders"] == [folder]


async def test_move_into_a_shared_folder_delivers_its_photos(owner_client, crew_client, folder):
    moved_folder = await create_folder(owner_client, "Tiling")
    photo = await create_photo(owner_client, moved_folder)
    cursor = await get_cursor(crew_client)

    await edit_folder(owner_client, moved_folder, parentId=folder["id"])

    assert get_ids((await pull_changes(crew_client, cursor))["photos"]) == {photo["id"]}


async def test_move_out_of_a_shared_folder_removes_the_subtree(owner_client, crew_client, folder):
    moved_folder = await create_folder(owner_client, "Tiling", folder)
    photo = await create_photo(owner_client, moved_folder)
    cursor = await get_cursor(crew_client)

    await edit_folder(owner_client, moved_folder, parentId=None)

    page = await pull_changes(crew_client, cursor)
    assert page["removedFolderIds"] == [moved_folder["id"]]
    assert page["removedPhotoIds"] == [photo["id"]]


async def test_crew_of_a_descendant_receive_its_depth_but_no_ancestor(
    owner_client, stranger_client, folder, session_factory
):
    moved_folder, shared_folder = await create_nested_folders(owner_client, 2)
    await add_crew(session_factory, shared_folder, stranger_client)
    cursor = await get_cursor(stranger_client)

    await edit_folder(owner_client, moved_folder, parentId=folder["id"])

    page = await pull_changes(stranger_client, cursor)
    assert [(item["depth"], item["parentId"]) for item in page["folders"]] == [(3, None)]
    assert page["removedFolderIds"] == []
