from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import FolderAccess, can_delete_folder, get_audience, require_permission
from jobroll.errors import ConflictError
from jobroll.folders.models import Folder
from jobroll.links.models import ShareLink
from jobroll.photos.deletion import delete_photo_records
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.sync.change_log import Change, record_changes
from jobroll.teams.models import Membership


async def check_folder_empty(session: AsyncSession, folder: Folder) -> None:
    has_subfolders = exists().where(Folder.parent_id == folder.id, Folder.deleted_at.is_(None))
    has_photos = exists().where(Photo.folder_id == folder.id, IS_UPLOADED)
    if await session.scalar(select(has_subfolders | has_photos)):
        raise ConflictError("folder_not_empty", f"folder_id={folder.id} has photos or subfolders")


async def delete_folder(session: AsyncSession, access: FolderAccess, deleted_at: datetime) -> None:
    """Delete an empty folder. There is no cascade, so nobody deletes a photo they never saw."""
    folder = access.folder
    require_permission(await can_delete_folder(session, access), f"delete folder_id={folder.id}")
    await check_folder_empty(session, folder)
    audience = await get_audience(session, folder)

    # Only records without a file remain. Their uploads get 404, and the phone recovers them.
    await delete_photo_records(session, Photo.folder_id == folder.id)
    await session.execute(delete(Membership).where(Membership.folder_id == folder.id))
    await session.execute(delete(ShareLink).where(ShareLink.folder_id == folder.id))
    folder.site_lat = folder.site_lng = None
    folder.deleted_at = deleted_at
    folder.mark_edited(["deletedAt"], deleted_at)
    await record_changes(session, [Change("folder", [folder.id], audience)])
