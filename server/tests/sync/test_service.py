from jobroll.sync import service
from tests.library import (
    add_crew,
    create_folder,
    create_photo,
    edit_photo,
    get_cursor,
    get_ids,
    pull_changes,
)


async def test_first_pull_returns_the_stored_records(owner_client, folder, photo):
    page = await pull_changes(owner_client)

    assert (page["folders"], page["photos"], page["hasMore"]) == ([folder], [photo], False)


async def test_pull_serializes_a_photo_like_its_own_endpoint(owner_client, folder):
    photo = await create_photo(
        owner_client,
        folder,
        note='"Baño" \\ 👍\n',
        takenAt="2024-03-10T23:30:00.120-07:00",
        lat=0,
        lng=-0.3178912345678901,
        markup=[{"color": "red", "path": "M 1 2 L 3 4"}],
    )

    assert (await pull_changes(owner_client))["photos"] == [photo]


async def test_pull_without_changes_keeps_the_cursor(owner_client, photo):
    cursor = await get_cursor(owner_client)

    page = await pull_changes(owner_client, cursor)

    assert (page["folders"], page["photos"], page["nextSince"]) == ([], [], cursor)


async def test_pull_reveals_nothing_of_another_user(stranger_client, folder, photo):
    response = await stranger_client.get("/sync")

    assert response.status_code == 200
    assert folder["id"] not in response.text
    assert photo["id"] not in response.text


async def test_record_edited_twice_arrives_once(owner_client, photo):
    cursor = await get_cursor(owner_client)
    await edit_photo(owner_client, photo, note="First")
    await edit_photo(owner_client, photo, note="Second")

    page = await pull_changes(owner_client, cursor)

    assert [item["note"] for item in page["photos"]] == ["Second"]


async def test_photo_taken_before_a_pull_and_pushed_after_it_arrives(
    owner_client, crew_client, folder
):
    cursor = await get_cursor(owner_client)
    taken_at = "2020-03-10T09:00:00Z"

    photo = await create_photo(crew_client, folder, takenAt=taken_at, updatedAt=taken_at)

    assert (await pull_changes(owner_client, cursor))["photos"] == [photo]


async def test_joining_a_folder_delivers_its_older_photos(
    owner_client, stranger_client, folder, session_factory
):
    photos = [await create_photo(owner_client, folder) for _ in range(3)]
    await create_folder(stranger_client, "Created after the photos")
    cursor = await get_cursor(stranger_client)

    await add_crew(session_factory, folder, stranger_client)

    assert get_ids((await pull_changes(stranger_client, cursor))["photos"]) == get_ids(photos)


async def test_pages_split_the_changes_of_one_transaction(
    owner_client, stranger_client, folder, session_factory, monkeypatch
):
    monkeypatch.setattr(service, "PAGE_SIZE", 3)
    photos = [await create_photo(owner_client, folder) for _ in range(3)]
    await add_crew(session_factory, folder, stranger_client)

    first_page = await pull_changes(stranger_client)
    second_page = await pull_changes(stranger_client, first_page["nextSince"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert get_ids(first_page["photos"] + second_page["photos"]) == get_ids(photos)


async def test_cursor_from_an_emptied_database_removes_nothing(owner_client):
    page = await pull_changes(owner_client, "2024-01-04T08:00:00.000000Z")

    assert (page["removedFolderIds"], page["removedPhotoIds"]) == ([], [])


async def test_empty_since_starts_from_the_beginning(owner_client, folder):
    assert (await owner_client.get("/sync?since=")).json()["folders"] == [folder]


async def test_invalid_since_returns_422_with_its_name(owner_client):
    response = await owner_client.get("/sync?since=yesterday")

    assert response.status_code == 422
    assert "since" in response.json()["detail"]
