from tests.library import (
    add_crew,
    create_folder,
    create_photo,
    download_file,
    get_cursor,
    get_error,
    get_json,
    get_photo,
    pull_changes,
)
from tests.teams.requests import (
    accept_invite,
    delete_membership,
    list_invites,
    list_member_emails,
    list_members,
    send_invite,
)


async def test_list_has_owner_then_crew_then_invites(invite, crew_client, folder):
    members = await list_members(crew_client, folder)

    assert [(member["displayName"], member["role"], member["status"]) for member in members] == [
        ("Olivia Owner", "owner", "active"),
        ("Carl Crew", "crew", "active"),
        (None, "crew", "pending"),
    ]


async def test_subfolder_list_includes_crew_of_ancestor(owner_client, folder, membership):
    subfolder = await create_folder(owner_client, "Tiling", folder)

    assert membership in await list_members(owner_client, subfolder)


async def test_list_omits_crew_of_invisible_ancestor(
    owner_client, crew_client, invitee_client, folder, session_factory
):
    subfolder = await create_folder(owner_client, "Tiling", folder)
    await add_crew(session_factory, subfolder, invitee_client)

    emails = await list_member_emails(invitee_client, subfolder)

    assert emails == ["owner@example.com", "dana@example.com"]


async def test_invitee_can_decline(owner_client, invitee_client, folder, invite):
    await delete_membership(invitee_client, invite)

    assert await list_member_emails(owner_client, folder) == ["owner@example.com"]


async def test_cancelled_invite_cannot_be_accepted(owner_client, invitee_client, invite):
    await delete_membership(owner_client, invite)

    assert (await accept_invite(invitee_client, invite)).status_code == 404


async def test_removed_member_pulls_removals(owner_client, invitee_client, photo, membership):
    cursor = await get_cursor(invitee_client)

    await delete_membership(owner_client, membership)

    changes = await pull_changes(invitee_client, cursor)
    assert changes["removedFolderIds"] == [photo["folderId"]]
    assert changes["removedPhotoIds"] == [photo["id"]]


async def test_photos_of_removed_member_stay(owner_client, invitee_client, folder, membership):
    photo = await create_photo(invitee_client, folder)

    await delete_membership(owner_client, membership)

    assert (await get_photo(owner_client, photo))["uploaderName"] == "Dana Moss"


async def test_leaving_ends_access(invitee_client, photo, membership):
    await delete_membership(invitee_client, membership)

    assert (await download_file(invitee_client, photo)).status_code == 404


async def test_owner_pulls_crew_count_after_member_leaves(owner_client, invitee_client, membership):
    cursor = await get_cursor(owner_client)

    await delete_membership(invitee_client, membership)

    [pulled_folder] = (await pull_changes(owner_client, cursor))["folders"]
    assert pulled_folder["crewCount"] == 0


async def test_crew_cannot_remove_other_member(crew_client, membership):
    assert get_error(await delete_membership(crew_client, membership)) == (403, "forbidden")


async def test_stranger_cannot_see_membership(stranger_client, membership):
    response = await delete_membership(stranger_client, membership)

    assert get_error(response) == (404, "membership_not_found")


async def test_crew_list_covers_all_own_folders(owner_client, membership):
    other_folder = await create_folder(owner_client, "Gym")
    other_invite = get_json(await send_invite(owner_client, other_folder, "lee@example.com"))

    assert get_json(await owner_client.get("/crew")) == [other_invite, membership]


async def test_crew_list_omits_folders_of_other_owners(invitee_client, membership):
    assert get_json(await invitee_client.get("/crew")) == []


async def test_crew_removal_ends_every_membership(
    owner_client, invitee_client, folder, membership, session_factory
):
    other_folder = await create_folder(owner_client, "Gym")
    subfolder = await create_folder(owner_client, "Showers", other_folder)
    await add_crew(session_factory, subfolder, invitee_client)
    await add_crew(session_factory, other_folder, invitee_client)
    cursor = await get_cursor(invitee_client)

    await owner_client.delete(f"/crew/{membership['id']}")

    changes = await pull_changes(invitee_client, cursor)
    assert set(changes["removedFolderIds"]) == {folder["id"], other_folder["id"], subfolder["id"]}


async def test_crew_removal_cancels_pending_invites(owner_client, invitee_client, membership):
    await send_invite(owner_client, await create_folder(owner_client, "Gym"), membership["email"])

    await owner_client.delete(f"/crew/{membership['id']}")

    assert await list_invites(invitee_client) == []


async def test_crew_removal_keeps_other_members(owner_client, crew_client, folder, membership):
    await owner_client.delete(f"/crew/{membership['id']}")

    assert crew_client.user.email in await list_member_emails(owner_client, folder)


async def test_crew_removal_keeps_memberships_of_other_owners(
    owner_client, stranger_client, invitee_client, membership, session_factory
):
    other_folder = await create_folder(stranger_client, "Gym")
    await add_crew(session_factory, other_folder, invitee_client)

    await owner_client.delete(f"/crew/{membership['id']}")

    assert membership["email"] in await list_member_emails(stranger_client, other_folder)
