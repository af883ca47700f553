import json
from uuid import uuid4

import pytest

from tests.library import (
    build_folder,
    create_folder,
    create_nested_folders,
    edit_folder,
    format_time,
    get_error,
    get_folder,
    get_json,
    put_folder,
)


async def test_create_ignores_the_owner_in_the_body(owner_client):
    folder = await create_folder(owner_client, ownerId=str(uuid4()), isShared=True)

    assert (folder["ownerId"], folder["isShared"]) == (str(owner_client.user.id), False)


async def test_repeated_create_keeps_a_later_rename(owner_client):
    request = build_folder(name="Roof")
    await put_folder(owner_client, request)
    await edit_folder(owner_client, request, name="Gutters")

    assert get_json(await put_folder(owner_client, request))["name"] == "Gutters"


async def test_put_without_changed_fields_creates_and_then_edits(owner_client):
    request = build_folder(name="Roof")
    del request["changedFields"]
    await put_folder(owner_client, request)

    response = await put_folder(owner_client, request | {"name": "Gutters", "siteRadiusM": 300})

    assert (response.json()["name"], response.json()["siteRadiusM"]) == ("Gutters", 300)


async def test_edit_of_an_unknown_folder_returns_404(owner_client):
    response = await edit_folder(owner_client, build_folder(), name="Roof")

    assert get_error(response) == (404, "folder_not_found")


async def test_earlier_rename_loses_to_a_later_one(owner_client, folder):
    await edit_folder(owner_client, folder, format_time(20), name="Later")

    response = await edit_folder(owner_client, folder, format_time(10), name="Earlier")

    assert response.json()["name"] == "Later"


async def test_earlier_edit_of_another_field_is_applied(owner_client, folder):
    await edit_folder(owner_client, folder, format_time(20), name="Roof")

    response = await edit_folder(owner_client, folder, format_time(10), siteRadiusM=50)

    assert (response.json()["name"], response.json()["siteRadiusM"]) == ("Roof", 50)


async def test_edit_of_latitude_also_stores_its_longitude(owner_client):
    folder = await create_folder(owner_client, siteLat=1, siteLng=2)
    await edit_folder(owner_client, folder, siteLat=None, siteLng=None)

    response = await edit_folder(owner_client, folder, siteLat=0)

    assert (response.json()["siteLat"], response.json()["siteLng"]) == (0, 2)


@pytest.mark.parametrize(("first", "second"), [("baño", "BAÑO"), ("Caf\u00e9", "Cafe\u0301")])
async def test_sibling_name_clash_is_numbered(owner_client, first, second):
    await create_folder(owner_client, first)

    assert (await create_folder(owner_client, second))["name"] == f"{second} (2)"


async def test_rename_that_only_changes_case_is_not_a_clash(owner_client, folder):
    response = await edit_folder(owner_client, folder, name=folder["name"].upper())

    assert response.json()["name"] == folder["name"].upper()


async def test_root_names_of_two_owners_do_not_clash(stranger_client, folder):
    assert (await create_folder(stranger_client, folder["name"]))["name"] == folder["name"]


async def test_name_is_trimmed_and_counted_in_code_points(owner_client):
    assert (await create_folder(owner_client, f" {'👍' * 80}\n"))["name"] == "👍" * 80


async def test_sixth_level_returns_409(owner_client):
    folders = await create_nested_folders(owner_client, 5)

    response = await put_folder(owner_client, build_folder(parentId=folders[-1]["id"]))

    assert get_error(response) == (409, "folder_too_deep")


async def test_subfolder_created_by_crew_belongs_to_the_owner(crew_client, folder):
    assert (await create_folder(crew_client, "Tiling", folder))["ownerId"] == folder["ownerId"]


async def test_shared_folder_reports_its_crew(owner_client, crew_client, folder):
    stored_folder = await get_folder(owner_client, folder)

    assert (stored_folder["isShared"], stored_folder["crewCount"]) == (True, 1)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a" * 81),
        ("name", "a\x00b"),
        ("name", "\ud800"),
        ("parentId", "root"),
        ("siteLat", 95),
        ("siteLat", 10),
        ("siteLng", float("nan")),
        ("siteRadiusM", 49),
        ("createdAt", "0001-01-01T00:00:00+14:00"),
        ("updatedAt", "2024-01-04T08:00:00"),
        ("changedFields", ["ownerId"]),
    ],
    ids=ascii,
)
async def test_invalid_field_returns_422_with_its_name(owner_client, field, value):
    response = await owner_client.put(
        f"/folders/{uuid4()}",
        content=json.dumps(build_folder(**{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert field in response.json()["detail"]


async def test_validation_stops_at_the_first_invalid_changed_field(owner_client):
    response = await put_folder(owner_client, build_folder(changedFields=["id", "ownerId"]))

    assert response.json()["detail"].count("changedFields") == 1
