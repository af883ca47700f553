"""Interleavings of two connections, forced by keeping one transaction open."""

import asyncio
from uuid import UUID

from jobroll.access import lock_folder_access
from jobroll.folders import service as folder_service
from jobroll.sync.change_log import Change, record_changes, record_membership_change
from tests.interleaving import run_after_call, run_until_blocked
from tests.library import (
    add_crew,
    build_edit,
    build_folder,
    build_membership,
    create_folder,
    create_photo,
    create_photo_record,
    delete_photo,
    edit_photo,
    get_error,
    get_ids,
    get_json,
    pull_changes,
    put_folder,
    upload_file,
)
from tests.sync.uncommitted_writes import put_uncommitted_folder, put_uncommitted_photo


async def test_cursor_never_skips_a_slow_transaction(
    owner_client, crew_client, folder, session_factory
):
    slow_folder = build_folder(name="Slow", parentId=folder["id"])

    async with session_factory.begin() as slow_session:
        await put_uncommitted_folder(slow_session, owner_client, slow_folder)
        # This write is in another tree, so only the crew member's counter orders the two.
        fast_write = await run_until_blocked(session_factory, create_folder(crew_client, "Fast"))
        first_page = await pull_changes(crew_client)
    fast_folder = await fast_write
    second_page = await pull_changes(crew_client, first_page["nextSince"])

    received_ids = get_ids(first_page["folders"] + second_page["folders"])
    assert received_ids == get_ids([folder, slow_folder, fast_folder])


async def test_photo_uploaded_while_a_member_joins_reaches_that_member(
    owner_client, stranger_client, folder, session_factory
):
    record = await create_photo_record(owner_client, folder)

    async with session_factory.begin() as session:
        access = await lock_folder_access(session, owner_client.user.id, UUID(folder["id"]))
        session.add(build_membership(folder, stranger_client.user))
        await record_membership_change(session, access.folder, stranger_client.user.id)
        upload = await run_until_blocked(session_factory, upload_file(owner_client, record))
    await upload

    assert get_ids((await pull_changes(stranger_client))["photos"]) == {record["id"]}


async def test_deletion_of_a_photo_that_moves_to_another_tree_meanwhile_returns_503(
    owner_client, crew_client, folder, session_factory, settings
):
    photo = await create_photo(crew_client, folder)
    move = build_edit(photo, None, {"folderId": (await create_folder(crew_client))["id"]})

    async with session_factory.begin() as session:
        await put_uncommitted_photo(session, settings, crew_client, move)
        deletion = await run_until_blocked(session_factory, delete_photo(owner_client, photo))

    assert get_error(await deletion) == (503, "concurrent_change")


async def test_concurrent_moves_between_two_trees_do_not_deadlock(
    owner_client, crew_client, folder, session_factory
):
    crew_folder = await create_folder(crew_client)
    await add_crew(session_factory, crew_folder, owner_client)
    moves = []
    for _ in range(5):
        owner_photo = await create_photo(owner_client, folder)
        crew_photo = await create_photo(crew_client, crew_folder)
        moves.append(edit_photo(owner_client, owner_photo, folderId=crew_folder["id"]))
        moves.append(edit_photo(crew_client, crew_photo, folderId=folder["id"]))

    responses = await asyncio.gather(*moves)

    assert {response.status_code for response in responses} == {200}


async def test_crew_removal_locks_all_counters_in_id_order(
    owner_client, crew_client, stranger_client, session_factory
):
    clients = [owner_client, crew_client, stranger_client]
    member, owner, leaver = sorted(clients, key=lambda client: client.user.id)
    await add_crew(session_factory, await create_folder(owner, "Deck"), leaver)
    folder = await create_folder(owner, "Gym")
    await add_crew(session_factory, folder, member)
    await add_crew(session_factory, folder, leaver)
    membership_id = get_json(await owner.get("/crew"))[0]["id"]
    folder_ids = [UUID(folder["id"])]

    async with session_factory.begin() as session:
        # This writer pauses between two counters. It deadlocks if the removal holds the second.
        await record_changes(session, [Change("folder", folder_ids, [member.user.id])])
        removal = await run_until_blocked(session_factory, owner.delete(f"/crew/{membership_id}"))
        await record_changes(session, [Change("folder", folder_ids, [owner.user.id])])

    assert (await removal).status_code == 204


async def test_write_under_a_folder_created_after_locking_returns_503(owner_client, monkeypatch):
    parent = build_folder()
    run_after_call(monkeypatch, folder_service, "lock_trees", put_folder(owner_client, parent))

    response = await put_folder(owner_client, build_folder(parentId=parent["id"]))

    assert get_error(response) == (503, "concurrent_change")
