"""Concurrent creations that compete for a unique key."""

from jobroll.photos import service as photo_service
from tests.interleaving import run_after_call, run_until_blocked
from tests.library import (
    build_folder,
    build_photo,
    create_folder,
    get_error,
    get_json,
    put_folder,
    put_photo,
)
from tests.sync.uncommitted_writes import put_uncommitted_folder, put_uncommitted_photo


async def test_folder_id_that_a_stranger_is_creating_returns_404(
    owner_client, stranger_client, session_factory
):
    folder = build_folder()

    async with session_factory.begin() as session:
        await put_uncommitted_folder(session, stranger_client, folder)
        request = await run_until_blocked(session_factory, put_folder(owner_client, folder))

    assert get_error(await request) == (404, "folder_not_found")


async def test_photo_id_that_a_stranger_is_creating_returns_404(
    owner_client, stranger_client, folder, session_factory, settings
):
    stranger_photo = build_photo(await create_folder(stranger_client))
    photo = build_photo(folder, id=stranger_photo["id"])

    async with session_factory.begin() as session:
        await put_uncommitted_photo(session, settings, stranger_client, stranger_photo)
        request = await run_until_blocked(session_factory, put_photo(owner_client, photo))

    assert get_error(await request) == (404, "photo_not_found")


async def test_photo_that_the_caller_is_creating_in_another_tree_is_returned_unchanged(
    crew_client, folder, session_factory, settings
):
    first_photo = build_photo(folder)
    second_photo = build_photo(await create_folder(crew_client), id=first_photo["id"])

    async with session_factory.begin() as session:
        await put_uncommitted_photo(session, settings, crew_client, first_photo)
        request = await run_until_blocked(session_factory, put_photo(crew_client, second_photo))

    assert get_json(await request)["folderId"] == folder["id"]


async def test_name_of_a_sibling_that_is_being_created_gets_a_suffix(
    owner_client, crew_client, folder, session_factory
):
    sibling = build_folder(name="Roof", parentId=folder["id"])

    async with session_factory.begin() as session:
        await put_uncommitted_folder(session, crew_client, sibling)
        request = await run_until_blocked(
            session_factory, create_folder(owner_client, "Roof", folder)
        )

    assert (await request)["name"] == "Roof (2)"


async def test_photo_in_a_folder_created_after_the_locks_returns_503(owner_client, monkeypatch):
    folder = build_folder()
    run_after_call(monkeypatch, photo_service, "lock_photo_tree", put_folder(owner_client, folder))

    response = await put_photo(owner_client, build_photo(folder))

    assert get_error(response) == (503, "concurrent_change")
