"""Download all: an uncompressed ZIP of the originals, streamed with a known length."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator, Sequence
from typing import NamedTuple
from uuid import UUID

import structlog
from fastapi.concurrency import iterate_in_threadpool
from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from zipstream import ZipStream  # type: ignore[import-untyped]

from jobroll.database import SessionFactory, open_snapshot_session
from jobroll.folders.models import Folder
from jobroll.folders.tree import get_subtree, is_in_subtree
from jobroll.links.scope import (
    OutOfScopeError,
    find_covered_folder,
    get_covered_file,
    get_link_scope,
)
from jobroll.links.zip_names import SiblingNames, sanitize_entry_name
from jobroll.media.responses import DOWNLOAD_CHUNK_BYTES, build_attachment_header
from jobroll.media.store import MediaStore
from jobroll.pages.rendering import PAGE_HEADERS
from jobroll.photos.models import IS_UPLOADED, Photo

logger = structlog.get_logger()


class ArchivedPhoto(NamedTuple):
    id: UUID
    folder_id: UUID
    file_name: str
    cloud_path: str
    bytes: int


async def list_photos(session: AsyncSession, folder_id: UUID) -> list[ArchivedPhoto]:
    rows = await session.execute(
        select(Photo.id, Photo.folder_id, Photo.file_name, Photo.cloud_path, Photo.bytes)
        .join(Folder)
        .where(is_in_subtree(folder_id), IS_UPLOADED)
        .order_by(Photo.folder_id, Photo.taken_at, Photo.id)
    )
    return [ArchivedPhoto._make(row) for row in rows]


def drop_missing_files(
    media_store: MediaStore, photos: Iterable[ArchivedPhoto]
) -> list[ArchivedPhoto]:
    """One file that is missing on disk would otherwise abort every download of its folder."""
    stored_photos = []
    for photo in photos:
        if media_store.has_original(photo.cloud_path, photo.bytes):
            stored_photos.append(photo)
        else:
            logger.error("original_missing", cloud_path=photo.cloud_path)
    return stored_photos


def read_chunks(media_store: MediaStore, cloud_path: str) -> Iterator[bytes]:
    with media_store.get_path(cloud_path).open("rb") as file:
        while chunk := file.read(DOWNLOAD_CHUNK_BYTES):
            yield chunk


def build_archive(
    media_store: MediaStore, subtree: Sequence[Folder], photos: Iterable[ArchivedPhoto]
) -> ZipStream:
    """Queue `photos` in order, then one entry for each folder. No file is opened yet."""
    names_by_folder_id: defaultdict[UUID | None, SiblingNames] = defaultdict(SiblingNames)
    directory_paths = {subtree[0].parent_id: ""}
    for folder in subtree:
        name = names_by_folder_id[folder.parent_id].add_directory(folder.name)
        directory_paths[folder.id] = f"{directory_paths[folder.parent_id]}{name}/"

    archive = ZipStream(sized=True)
    for photo in photos:
        name = names_by_folder_id[photo.folder_id].add_file(photo.file_name)
        chunks = read_chunks(media_store, photo.cloud_path)
        archive.add(chunks, directory_paths[photo.folder_id] + name, size=photo.bytes)
    for folder in subtree:
        archive.mkdir(directory_paths[folder.id])
    return archive


async def stream_archive(
    engine: AsyncEngine, link_id: str, archive: ZipStream, photo_ids: Iterable[UUID]
) -> AsyncIterator[bytes]:
    for photo_id in photo_ids:
        # A download can take hours. A revocation or a move raises here and aborts it.
        await get_covered_file(engine, link_id, photo_id)
        async for chunk in iterate_in_threadpool(archive.file()):
            yield chunk
    yield await asyncio.to_thread(b"".join, archive.finalize())


async def build_archive_response(
    session_factory: SessionFactory,
    engine: AsyncEngine,
    media_store: MediaStore,
    link_id: str,
    folder_id: UUID | None,
) -> StreamingResponse:
    async with open_snapshot_session(session_factory) as session:
        scope = await get_link_scope(session, link_id)
        folder = await find_covered_folder(session, scope, folder_id)
        if folder is None:
            raise OutOfScopeError
        subtree = await get_subtree(session, folder.id)
        photos = await list_photos(session, folder.id)

    photos = await asyncio.to_thread(drop_missing_files, media_store, photos)
    archive = await asyncio.to_thread(build_archive, media_store, subtree, photos)
    headers = {
        "Content-Length": str(len(archive)),
        "Content-Disposition": build_attachment_header(f"{sanitize_entry_name(folder.name)}.zip"),
    }
    chunks = stream_archive(engine, link_id, archive, [photo.id for photo in photos])
    return StreamingResponse(chunks, headers=PAGE_HEADERS | headers, media_type="application/zip")
