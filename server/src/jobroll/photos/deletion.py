from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import get_audience, get_photo_access, require_permission
from jobroll.photos.models import Photo, PhotoTombstone
from jobroll.sync.change_log import Change, record_changes
from jobroll.sync.locks import lock_photo_tree


async def delete_photo_records(session: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Replace the matching records with tombstones, and return the cloud paths of their files."""
    await session.execute(
        insert(PhotoTombstone).from_select(["id"], select(Photo.id).where(condition))
    )
    cloud_paths = await session.scalars(delete(Photo).where(condition).returning(Photo.cloud_path))
    return [cloud_path for cloud_path in cloud_paths if cloud_path is not None]


async def delete_photo(session: AsyncSession, user_id: UUID, photo_id: UUID) -> list[str]:
    """Delete the record if it exists, and return the cloud paths to delete after the commit."""
    await lock_photo_tree(session, photo_id)
    if await session.get(Photo, photo_id) is None:
        return []
    access = await get_photo_access(session, user_id, photo_id)
    require_permission(access.can_delete(), f"delete photo_id={photo_id}")

    cloud_paths = await delete_photo_records(session, Photo.id == photo_id)
    if access.photo.uploaded_at is not None:
        access.folder.subtract_from_totals(access.photo.bytes)
        audience = await get_audience(session, access.folder)
        await record_changes(session, [Change("photo", [photo_id], audience)])
    return cloud_paths
