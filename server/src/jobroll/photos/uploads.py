"""`PUT /photos/{id}/file`. No database connection is held while the body streams."""

from collections.abc import AsyncIterable
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import PhotoAccess, get_audience, get_photo_access, require_permission
from jobroll.config import Settings
from jobroll.database import SessionFactory
from jobroll.errors import ApiError, ConcurrentChangeError
from jobroll.media.cloud_paths import build_cloud_path
from jobroll.media.renditions import RenditionSize
from jobroll.media.store import MediaStore
from jobroll.media.uploads import ExpectedFile, check_byte_count
from jobroll.photos.limits import check_photo_bytes, check_quota
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.sync.change_log import Change, record_changes
from jobroll.sync.locks import lock_photo_tree

logger = structlog.get_logger()


@dataclass(frozen=True)
class Upload:
    user_id: UUID
    photo_id: UUID
    content_length: int | None
    chunks: AsyncIterable[bytes]


async def upload_photo_file(
    session_factory: SessionFactory, settings: Settings, media_store: MediaStore, upload: Upload
) -> Photo:
    """Return once file and record are durable. A repeated upload restores a missing file."""
    async with session_factory.begin() as session:
        access = await authorize_upload(session, settings, upload)

    cloud_path = await store_file(settings, media_store, access.photo, upload)

    async with session_factory.begin() as session:
        await lock_photo_tree(session, upload.photo_id)
        try:
            # The record, the caller's access and the quota can all change while the body streams.
            access = await authorize_upload(session, settings, upload)
        except ApiError:
            # No quota would count the file of a refused upload.
            if not await is_photo_uploaded(session, upload.photo_id):
                await media_store.delete_files([cloud_path])
            raise
        # A refused upload of the same photo can have deleted the file, under the same lock.
        if not media_store.has_original(cloud_path, access.photo.bytes):
            raise ConcurrentChangeError(f"the file of photo_id={upload.photo_id} was deleted")
        if access.photo.uploaded_at is None:
            await publish_photo(session, access, cloud_path)
    return access.photo


async def authorize_upload(
    session: AsyncSession, settings: Settings, upload: Upload
) -> PhotoAccess:
    access = await get_photo_access(session, upload.user_id, upload.photo_id)
    require_permission(access.can_upload(), f"upload the file of photo_id={upload.photo_id}")
    if access.photo.uploaded_at is None:
        await check_quota(session, settings, access.folder.owner_id, access.photo.bytes)
    return access


async def is_photo_uploaded(session: AsyncSession, photo_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(Photo.id == photo_id, IS_UPLOADED))))


async def store_file(
    settings: Settings, media_store: MediaStore, photo: Photo, upload: Upload
) -> str:
    expected = ExpectedFile(photo.bytes, photo.sha256, settings.max_photo_pixels)
    if upload.content_length is not None:
        check_photo_bytes(settings, upload.content_length)
        check_byte_count(upload.content_length, expected)
    cloud_path = build_cloud_path(photo.id, photo.sha256)
    await media_store.save_original(cloud_path, upload.chunks, expected)
    return cloud_path


async def publish_photo(session: AsyncSession, access: PhotoAccess, cloud_path: str) -> None:
    """Make the photo visible to everyone who can see its folder."""
    audience = await get_audience(session, access.folder)
    access.photo.cloud_path = cloud_path
    access.photo.uploaded_at = datetime.now(UTC)
    access.folder.add_to_totals(access.photo.bytes)
    await record_changes(session, [Change("photo", [access.photo.id], audience)])


async def create_thumbnail(media_store: MediaStore, photo: Photo) -> None:
    """Runs after the upload's reply. After a failure, the first download tries again."""
    try:
        await media_store.get_file(
            build_cloud_path(photo.id, photo.sha256), RenditionSize.THUMBNAIL
        )
    except ApiError as error:
        logger.warning("thumbnail_failed", photo_id=str(photo.id), error=str(error))
