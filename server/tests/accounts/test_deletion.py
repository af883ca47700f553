from sqlalchemy import func, select

from jobroll.database import Base
from tests.library import (
    JPEG,
    create_folder,
    create_link,
    create_photo,
    create_photo_record,
    download_file,
    get_cursor,
    get_json,
    get_photo,
    list_files,
    pull_changes,
)
from tests.sign_in import sign_in_client


async def list_nonempty_tables(session_factory):
    async with session_factory() as session:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if await session.scalar(select(func.count()).select_from(table))
        ]


async def test_usage_counts_uploaded_photos_of_own_folders(
    owner_client, crew_client, folder, photo, settings
):
    await create_photo(crew_client, await create_folder(crew_client, "Tiling", folder))
    await create_photo(crew_client, await create_folder(crew_client, "Own job"))
    await create_photo_record(owner_client, folder)

    assert get_json(await owner_client.get("/me/usage")) == {
        "folderCount": 2,
        "photoCount": 2,
        "crewPhotoCount": 1,
        "bytes": 2 * len(JPEG),
        "quotaBytes": settings.account_quota_bytes,
    }


async def test_deletion_leaves_only_photo_tombstones(owner_client, folder, session_factory):
    await create_photo(owner_client, await create_folder(owner_client, "Tiling", folder))
    await create_link(owner_client, folder)
    get_json(await owner_client.put("/me/logo", files={"file": JPEG}))

    await owner_client.delete("/me")

    assert await list_nonempty_tables(session_factory) == ["photo_tombstones"]


async def test_deletion_removes_files(owner_client, crew_client, folder, photo, settings):
    await create_photo(crew_client, folder)

    await owner_client.delete("/me")

    assert list_files(settings.media_directory) == []


async def test_deletion_ends_every_session(owner_client, client, mailbox):
    await sign_in_client(client, mailbox, owner_client.user.email)

    await owner_client.delete("/me")

    assert (await client.get("/me")).status_code == 401


async def test_crew_pulls_removal_after_owner_deletion(owner_client, crew_client, folder):
    cursor = await get_cursor(crew_client)

    await owner_client.delete("/me")

    assert (await pull_changes(crew_client, cursor))["removedFolderIds"] == [folder["id"]]


async def test_photo_in_folder_of_other_owner_stays(owner_client, crew_client, folder):
    photo = await create_photo(crew_client, folder)

    assert (await crew_client.delete("/me")).status_code == 204

    assert (await get_photo(owner_client, photo))["uploaderName"] == "Carl Crew"
    assert (await download_file(owner_client, photo)).content == JPEG


async def test_new_account_with_same_address_has_no_access(crew_client, client, mailbox, photo):
    await crew_client.delete("/me")

    await sign_in_client(client, mailbox, crew_client.user.email)

    assert (await download_file(client, photo)).status_code == 404
