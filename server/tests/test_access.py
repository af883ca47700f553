"""Every role against every endpoint that takes an id.

The owner's tree is Client > Job > (Empty, Nested). Most requests address Job or its photo.
"""

from types import SimpleNamespace

import pytest

from jobroll.api import create_api
from tests.library import (
    JPEG,
    add_crew,
    build_edit,
    build_folder,
    build_photo,
    create_folder,
    create_link,
    create_photo,
    delete_photo,
    edit_folder,
    edit_photo,
    format_time,
    get_folder,
    get_ids,
    get_json,
    pull_changes,
    put_folder,
    put_photo,
)
from tests.teams.requests import accept_invite, delete_membership, send_invite

MEMBER_ROLES = ["owner", "client_crew", "job_crew"]
OTHER_ROLES = ["nested_crew", "pending", "removed", "stranger"]
FOLDER = "/folders/{folder_id}"
PHOTO = "/photos/{photo_id}"
DELETED = {"deletedAt": format_time(1)}

# The status for the owner, the crew of Client and the crew of Job. Every other user gets 404.
OPERATIONS = {
    "get_folder": ("GET", FOLDER, [200, 200, 200]),
    "create_subfolder": ("PUT", FOLDER, [200, 200, 200]),
    "recreate_folder": ("PUT", FOLDER, [200, 200, 200]),
    "rename_folder": ("PUT", FOLDER, [200, 200, 403]),
    "set_site": ("PUT", FOLDER, [200, 200, 403]),
    "delete_folder": ("PUT", FOLDER, [409, 403, 403]),
    "rename_subfolder": ("PUT", FOLDER, [200, 200, 200]),
    "move_subfolder": ("PUT", FOLDER, [200, 403, 403]),
    "delete_subfolder": ("PUT", FOLDER, [200, 200, 200]),
    "get_photo": ("GET", PHOTO, [200, 200, 200]),
    "create_photo": ("PUT", PHOTO, [200, 200, 200]),
    "recreate_photo": ("PUT", PHOTO, [200, 200, 200]),
    "annotate_photo": ("PUT", PHOTO, [200, 200, 200]),
    "move_photo": ("PUT", PHOTO, [200, 403, 403]),
    "upload_file": ("PUT", f"{PHOTO}/file", [200, 403, 403]),
    "download_file": ("GET", f"{PHOTO}/file", [200, 200, 200]),
    "download_thumbnail": ("GET", f"{PHOTO}/file?size=thumbnail", [200, 200, 200]),
    "delete_photo": ("DELETE", f"{PHOTO}/file", [204, 403, 403]),
    "invite": ("POST", f"{FOLDER}/invites", [200, 403, 403]),
    "list_members": ("GET", f"{FOLDER}/members", [200, 200, 200]),
    "remove_from_all_folders": ("DELETE", "/crew/{membership_id}", [204, 403, 403]),
    "accept_others_invite": ("POST", "/invites/{membership_id}/accept", [404, 404, 404]),
    "cancel_others_invite": ("DELETE", "/memberships/{membership_id}", [204, 403, 403]),
    "create_link": ("POST", f"{FOLDER}/links", [200, 403, 403]),
    "list_links": ("GET", f"{FOLDER}/links", [200, 403, 403]),
    "revoke_link": ("DELETE", "/links/{link_id}", [204, 403, 403]),
}


def build_bodies(tree):
    return {
        "create_subfolder": build_folder(parentId=tree.job["id"]),
        "recreate_folder": build_folder(id=tree.job["id"]),
        "rename_folder": build_edit(tree.job, None, {"name": "Renamed"}),
        "set_site": build_edit(tree.job, None, {"siteLat": 1, "siteLng": 2}),
        "delete_folder": build_edit(tree.job, None, DELETED),
        "rename_subfolder": build_edit(tree.empty, None, {"name": "Renamed"}),
        "move_subfolder": build_edit(tree.empty, None, {"parentId": tree.nested["id"]}),
        "delete_subfolder": build_edit(tree.empty, None, DELETED),
        "create_photo": build_photo(tree.job),
        "recreate_photo": build_photo(tree.nested, id=tree.photo["id"]),
        "annotate_photo": build_edit(tree.photo, None, {"tag": "after", "note": "Done"}),
        "move_photo": build_edit(tree.photo, None, {"folderId": tree.nested["id"]}),
        "invite": {"email": "new@example.com"},
        "create_link": {"expiresInDays": 7},
    }


async def send_operation(client, tree, name):
    method, path, _ = OPERATIONS[name]
    body = build_bodies(tree).get(name, {})
    url = path.format(
        folder_id=body.get("id", tree.job["id"]),
        photo_id=body.get("id", tree.photo["id"]),
        membership_id=tree.invite["id"],
        link_id=tree.link["id"],
    )
    if name == "upload_file":
        return await client.put(url, content=JPEG)
    return await client.request(method, url, json=body or None)


async def join_folder(owner_client, client, folder):
    invite = get_json(await send_invite(owner_client, folder, client.user.email))
    return get_json(await accept_invite(client, invite))


@pytest.fixture
async def tree(owner_client):
    root = await create_folder(owner_client, "Client")
    job = await create_folder(owner_client, "Job", root)
    return SimpleNamespace(
        root=root,
        job=job,
        empty=await create_folder(owner_client, "Empty", job),
        nested=await create_folder(owner_client, "Nested", job),
        photo=await create_photo(owner_client, job),
        link=await create_link(owner_client, job),
        invite=get_json(await send_invite(owner_client, job, "invitee@example.com")),
    )


@pytest.fixture
def create_caller(tree, owner_client, create_user_client, session_factory):
    crew_folders = {"client_crew": tree.root, "job_crew": tree.job, "nested_crew": tree.nested}

    async def create_caller(role):
        if role == "owner":
            return owner_client
        client = await create_user_client(f"{role}@example.com")
        if role in crew_folders:
            await add_crew(session_factory, crew_folders[role], client)
        elif role == "pending":
            await send_invite(owner_client, tree.job, client.user.email)
        elif role == "removed":
            membership = await join_folder(owner_client, client, tree.job)
            await delete_membership(owner_client, membership)
        return client

    return create_caller


def test_operations_cover_every_authenticated_endpoint_with_an_id():
    endpoints = {
        (method.upper(), path)
        for path, operations in create_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if "{" in path and "security" in operation
    }

    assert endpoints == {(method, path.split("?")[0]) for method, path, _ in OPERATIONS.values()}


@pytest.mark.parametrize("role", MEMBER_ROLES)
@pytest.mark.parametrize("operation", OPERATIONS)
async def test_member_gets_the_status_of_their_role(tree, create_caller, operation, role):
    _, _, expected_statuses = OPERATIONS[operation]

    response = await send_operation(await create_caller(role), tree, operation)

    assert response.status_code == expected_statuses[MEMBER_ROLES.index(role)]


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_every_other_user_gets_404(tree, create_caller, operation):
    statuses = {
        role: (await send_operation(await create_caller(role), tree, operation)).status_code
        for role in OTHER_ROLES
    }

    assert statuses == dict.fromkeys(OTHER_ROLES, 404)


async def test_anonymous_caller_gets_401(tree, client):
    statuses = {name: (await send_operation(client, tree, name)).status_code for name in OPERATIONS}

    assert statuses == dict.fromkeys(OPERATIONS, 401)


@pytest.mark.parametrize("role", MEMBER_ROLES + OTHER_ROLES)
async def test_only_members_pull_the_photo(tree, create_caller, role):
    page = await pull_changes(await create_caller(role))

    assert page["photos"] == ([tree.photo] if role in MEMBER_ROLES else [])


async def test_crew_never_receive_the_id_of_an_ancestor(tree, create_caller):
    page = await pull_changes(await create_caller("job_crew"))

    assert get_ids(page["folders"]) == get_ids([tree.job, tree.empty, tree.nested])
    assert tree.root["id"] not in str(page)


async def test_leaving_a_folder_keeps_a_nested_membership(tree, create_caller, owner_client):
    caller = await create_caller("nested_crew")
    membership = await join_folder(owner_client, caller, tree.job)

    await delete_membership(caller, membership)

    folders = (await pull_changes(caller))["folders"]
    assert [(item["id"], item["parentId"]) for item in folders] == [(tree.nested["id"], None)]


async def test_crew_delete_their_own_photo(crew_client, folder):
    photo = await create_photo(crew_client, folder)

    assert (await delete_photo(crew_client, photo)).status_code == 204


async def test_owner_deletes_a_crew_photo(owner_client, crew_client, folder):
    photo = await create_photo(crew_client, folder)

    assert (await delete_photo(owner_client, photo)).status_code == 204


async def test_photo_cannot_move_into_a_strangers_folder(owner_client, stranger_client, photo):
    destination = await create_folder(stranger_client)

    assert (await edit_photo(owner_client, photo, folderId=destination["id"])).status_code == 404


async def test_crew_can_send_a_whole_record_with_an_unchanged_folder(crew_client, photo):
    response = await put_photo(crew_client, photo | {"tag": "after", "updatedAt": format_time(1)})

    assert get_json(response)["tag"] == "after"


async def test_unchanged_name_from_crew_does_not_block_a_rename(owner_client, crew_client, folder):
    await put_folder(crew_client, folder | {"updatedAt": format_time(20)})

    await edit_folder(owner_client, folder, format_time(10), name="Renamed")

    assert (await get_folder(crew_client, folder))["name"] == "Renamed"
