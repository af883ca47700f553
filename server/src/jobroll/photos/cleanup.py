"""Scheduled removal of the files that a crash or a failed request orphans."""

import asyncio
import time
from collections import defaultdict
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import structlog
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from jobroll.database import SessionFactory
from jobroll.media.cloud_paths import parse_photo_id
from jobroll.media.store import MediaStore
from jobroll.photos.models import Photo, PhotoTombstone

TEMPORARY_FILE_LIFETIME = timedelta(hours=24)

logger = structlog.get_logger()


def unlink_files_older_than(directory: Path, max_age: timedelta) -> None:
    for path in directory.glob("*"):
        # A running upload can rename its file at any moment.
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > max_age.total_seconds():
                path.unlink()


async def delete_temporary_files(media_store: MediaStore) -> None:
    await asyncio.to_thread(
        unlink_files_older_than, media_store.temporary_directory, TEMPORARY_FILE_LIFETIME
    )


def list_shard_directories(media_store: MediaStore) -> list[Path]:
    return [
        *media_store.originals_directory.glob("*/"),
        *media_store.renditions_directory.glob("*/*/"),
    ]


def list_cloud_paths(shard_directory: Path) -> dict[UUID, list[str]]:
    cloud_paths_by_id = defaultdict(list)
    for path in shard_directory.iterdir():
        if photo_id := parse_photo_id(path.name):
            cloud_paths_by_id[photo_id].append(f"{shard_directory.name}/{path.name}")
    return cloud_paths_by_id


async def delete_orphaned_files(session_factory: SessionFactory, media_store: MediaStore) -> None:
    """Delete the files of photos that have a tombstone.

    A file with neither a record nor a tombstone is kept and reported. It means that the database
    is empty, restored from an older backup or the wrong one, and the file can be the only copy.
    """
    unknown_ids: set[UUID] = set()
    for directory in await asyncio.to_thread(list_shard_directories, media_store):
        cloud_paths_by_id = await asyncio.to_thread(list_cloud_paths, directory)
        any_id = any_(literal(list(cloud_paths_by_id), ARRAY(Uuid)))
        async with session_factory.begin() as session:
            existing_ids = set(await session.scalars(select(Photo.id).where(Photo.id == any_id)))
            deleted_ids = set(
                await session.scalars(select(PhotoTombstone.id).where(PhotoTombstone.id == any_id))
            )
        for photo_id in deleted_ids:
            await media_store.delete_files(cloud_paths_by_id[photo_id])
        unknown_ids |= cloud_paths_by_id.keys() - existing_ids - deleted_ids
    if unknown_ids:
        logger.warning("files_without_record_kept", photo_count=len(unknown_ids))
