"""`GET /sync`: one page of the caller's change log, with each record as it is now."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.folders.queries import get_visible_folders
from jobroll.photos.queries import get_visible_photos
from jobroll.sync.models import SyncChange
from jobroll.sync.schemas import SyncResponse

PAGE_SIZE = 1000
CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"

SELECT_CHANGES = (
    select(SyncChange.record_type, SyncChange.record_id, SyncChange.updated_at)
    .where(SyncChange.user_id == bindparam("user_id"), SyncChange.updated_at > bindparam("since"))
    .order_by(SyncChange.updated_at)
    .limit(bindparam("row_count"))
)


async def pull_changes(session: AsyncSession, user_id: UUID, since: datetime) -> SyncResponse:
    # The change log and the records must come from one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    parameters = {"user_id": user_id, "since": since, "row_count": PAGE_SIZE + 1}
    rows = (await session.execute(SELECT_CHANGES, parameters)).all()
    page = rows[:PAGE_SIZE]

    folder_ids = [record_id for record_type, record_id, _ in page if record_type == "folder"]
    photo_ids = [record_id for record_type, record_id, _ in page if record_type == "photo"]
    folders = await get_visible_folders(session, user_id, folder_ids) if folder_ids else []
    photos = await get_visible_photos(session, user_id, photo_ids) if photo_ids else []
    next_since = page[-1].updated_at if page else since
    return SyncResponse(
        folders=folders,
        photos=photos,
        removed_folder_ids=sorted(set(folder_ids) - {folder.id for folder in folders}),
        removed_photo_ids=sorted(set(photo_ids) - {photo.id for photo in photos}),
        next_since=next_since.strftime(CURSOR_FORMAT),
        has_more=len(rows) > PAGE_SIZE,
    )
