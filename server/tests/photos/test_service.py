import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.library import (
    build_photo,
    create_folder,
    create_photo,
    create_photo_record,
    delete_folder,
    edit_photo,
    format_time,
    get_cursor,
    get_error,
    get_json,
    pull_changes,
    put_photo,
)

ARROW = {"color": "red", "path": "M 10 20 L 30 40 Q 1 2 3 4 C 1 2 3 4 5 -6 Z M 1 1"}


async def test_create_ignores_the_server_fields_in_the_body(owner_client, folder):
    photo = await create_photo_record(
        owner_client, folder, uploaderName="Someone", uploadedAt=format_time(0), cloudPath="../x"
    )

    assert photo["uploaderName"] == owner_client.user.display_name
    assert (photo["uploadedAt"], photo["cloudPath"]) == (None, None)


async def test_record_without_a_file_is_hidden_from_others(owner_client, crew_client, folder):
    photo = await create_photo_record(crew_client, folder)
    await edit_photo(crew_client, photo, note="Edited before the upload")

    page = await pull_changes(owner_client)
    assert (page["photos"], page["removedPhotoIds"]) == ([], [])
    assert (await owner_client.get(f"/photos/{photo['id']}")).status_code == 404


async def test_edit_of_an_unknown_photo_returns_404(owner_client, folder):
    response = await edit_photo(owner_client, build_photo(folder), tag="after")

    assert get_error(response) == (404, "photo_not_found")


async def test_one_persons_tag_keeps_anothers_later_note(owner_client, crew_client, photo):
    await edit_photo(owner_client, photo, format_time(20), note="Cracked tile")

    stored_photo = get_json(await edit_photo(crew_client, photo, format_time(10), tag="before"))

    assert (stored_photo["tag"], stored_photo["note"]) == ("before", "Cracked tile")
    assert stored_photo["updatedAt"] == format_time(20)


async def test_earlier_note_loses_to_a_later_one(owner_client, photo):
    await edit_photo(owner_client, photo, format_time(20), note="Later")

    response = await edit_photo(owner_client, photo, format_time(10), note="Earlier")

    assert response.json()["note"] == "Later"


async def test_edit_from_a_slow_clock_survives_one_millisecond_later(owner_client, photo):
    now = datetime.now(UTC).isoformat(timespec="milliseconds")
    synced_photo = get_json(await edit_photo(owner_client, photo, now, note="First"))
    next_time = datetime.fromisoformat(synced_photo["updatedAt"]) + timedelta(milliseconds=1)

    response = await edit_photo(owner_client, photo, next_time.isoformat(), note="Slow clock")

    assert response.json()["note"] == "Slow clock"


async def test_edit_from_a_fast_clock_does_not_block_later_edits(owner_client, photo):
    await edit_photo(owner_client, photo, "2150-01-01T00:00:00Z", note="Fast clock")

    response = await edit_photo(owner_client, photo, datetime.now(UTC).isoformat(), note="Later")

    assert response.json()["note"] == "Later"


async def test_capture_fields_are_immutable(owner_client, photo):
    capture_fields = {"fileName": "other.jpg", "takenAt": format_time(5), "lat": 1, "lng": 2}

    assert get_json(await put_photo(owner_client, photo | capture_fields)) == photo


async def test_pair_and_markup_are_stored(owner_client, photo):
    changes = {"pairedPhotoId": str(uuid4()), "markup": [ARROW]}

    await edit_photo(owner_client, photo, **changes)

    assert changes.items() <= (await pull_changes(owner_client))["photos"][0].items()


async def test_put_without_the_optional_fields_keeps_them(owner_client, folder):
    optional_fields = {"pairedPhotoId": str(uuid4()), "markup": [ARROW]}
    photo = await create_photo(owner_client, folder, **optional_fields)
    request = build_photo(folder, id=photo["id"], updatedAt=format_time(1), changedFields=None)

    assert optional_fields.items() <= get_json(await put_photo(owner_client, request)).items()


async def test_move_to_another_tree_removes_the_photo_for_its_owner(
    owner_client, crew_client, folder
):
    photo = await create_photo(crew_client, folder)
    own_folder = await create_folder(crew_client, "Side job")
    cursor = await get_cursor(owner_client)

    await edit_photo(crew_client, photo, folderId=own_folder["id"])

    assert (await pull_changes(owner_client, cursor))["removedPhotoIds"] == [photo["id"]]


async def test_move_into_a_deleted_folder_is_undone_by_the_next_pull(owner_client, photo):
    destination = await create_folder(owner_client, "Deleted elsewhere")
    await delete_folder(owner_client, destination)
    cursor = await get_cursor(owner_client)

    response = await edit_photo(owner_client, photo, folderId=destination["id"])

    assert get_error(response) == (404, "folder_not_found")
    assert (await pull_changes(owner_client, cursor))["photos"] == [photo]


@pytest.mark.parametrize(
    "overrides", [{"bytes": 50 * 2**20 + 1}, {"bytes": 10**30}, {"width": 20000, "height": 6001}]
)
async def test_record_of_an_oversized_photo_returns_413(owner_client, folder, overrides):
    response = await put_photo(owner_client, build_photo(folder, **overrides))

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fileName", "../photo.jpg"),
        ("fileName", "photo.html"),
        ("fileName", "photo.jpg\n"),
        ("fileName", "\ud800.jpg"),
        ("tag", "during"),
        ("note", "a" * 501),
        ("note", "a\x00b"),
        ("takenAt", "9999-12-31T23:59:59-14:00"),
        ("utcOffsetMinutes", 1440),
        ("lat", 90.1),
        ("accuracyM", float("inf")),
        ("width", 2**31),
        ("bytes", 0),
        ("sha256", "abc"),
        ("markup", [ARROW] * 51),
        ("markup", [ARROW | {"color": "black"}]),
        ("markup", [ARROW | {"path": 'M 1 1"/><script>'}]),
        ("markup", [ARROW | {"path": "M 1 1" + " L 1 1" * 400}]),
        ("changedFields", ["sha256"]),
    ],
    ids=lambda value: ascii(value)[:30],
)
async def test_invalid_field_returns_422_with_its_name(owner_client, folder, field, value):
    response = await owner_client.put(
        f"/photos/{uuid4()}",
        content=json.dumps(build_photo(folder, **{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert field in response.json()["detail"]


async def test_validation_stops_at_the_first_invalid_changed_field(owner_client, folder):
    response = await put_photo(owner_client, build_photo(folder, changedFields=["id", "sha256"]))

    assert response.json()["detail"].count("changedFields") == 1
