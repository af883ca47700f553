import os
import time

from sqlalchemy import delete, true

from jobroll.photos.cleanup import delete_orphaned_files, delete_temporary_files
from jobroll.photos.deletion import delete_photo_records
from jobroll.photos.models import Photo
from tests.library import list_files


def create_temporary_file(media_store, age_hours):
    media_store.temporary_directory.mkdir(parents=True, exist_ok=True)
    path = media_store.temporary_directory / f"upload-{age_hours}"
    path.touch()
    modified_at = time.time() - age_hours * 3600
    os.utime(path, (modified_at, modified_at))
    return path


async def test_temporary_files_are_deleted_after_a_day(media_store):
    create_temporary_file(media_store, age_hours=25)
    recent_path = create_temporary_file(media_store, age_hours=23)

    await delete_temporary_files(media_store)

    assert list_files(media_store.temporary_directory) == [recent_path]


async def test_files_of_a_deleted_photo_are_deleted(photo, session_factory, media_store, settings):
    async with session_factory.begin() as session:
        await delete_photo_records(session, true())

    await delete_orphaned_files(session_factory, media_store)

    assert list_files(settings.media_directory) == []


async def test_file_of_an_existing_photo_is_kept(photo, session_factory, media_store):
    await delete_orphaned_files(session_factory, media_store)

    assert media_store.get_path(photo["cloudPath"]).is_file()


async def test_original_is_kept_when_the_database_is_emptied(photo, session_factory, media_store):
    async with session_factory.begin() as session:
        await session.execute(delete(Photo))

    await delete_orphaned_files(session_factory, media_store)

    assert media_store.get_path(photo["cloudPath"]).is_file()
