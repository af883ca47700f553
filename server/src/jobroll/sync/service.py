"""`GET /sync`: one page of the caller's change log, with each record as it is now."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.folders.queries import get_visible_folders
from jobroll.sync.models import SyncChange
from jobroll.sync.photo_json import serialize_photos
from jobroll.sync.schemas import SyncResponse

PAGE_SIZE = 1000
CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"

CHANGES = (
    select(SyncChange)
    .where(SyncChange.user_id == bindparam("user_id"), SyncChange.updated_at > bindparam("since"))
    .order_by(SyncChange.updated_at)
    .limit(bindparam("page_size"))
    .subquery()
)
SELECT_PAGE = select(
    func.array_agg(CHANGES.c.record_id).filter(CHANGES.c.record_type == "folder"),
    func.array_agg(CHANGES.c.record_id).filter(CHANGES.c.record_type == "photo"),
    func.max(CHANGES.c.updated_at),
    func.count(),
)


async def pull_changes(session: AsyncSession, user_id: UUID, since: datetime) -> str:
    """Return the JSON of a SyncResponse. `session` must read from one snapshot."""
    parameters = {"user_id": user_id, "since": since, "page_size": PAGE_SIZE}
    result = await session.execute(SELECT_PAGE, parameters)
    folder_ids, photo_ids, last_updated_at, change_count = result.one()

    folders = await get_visible_folders(session, user_id, folder_ids) if folder_ids else []
    photos = await serialize_photos(session, user_id, photo_ids or [])
    json_without_photos = SyncResponse(
        folders=folders,
        photos=[],
        removed_folder_ids=sorted(set(folder_ids or []) - {folder.id for folder in folders}),
        removed_photo_ids=photos.removed_ids,
        next_since=(last_updated_at or since).strftime(CURSOR_FORMAT),
        has_more=change_count == PAGE_SIZE,
    ).model_dump_json(exclude={"photos"})
    return f'{{"photos":{photos.json_array},{json_without_photos.removeprefix("{")}'
