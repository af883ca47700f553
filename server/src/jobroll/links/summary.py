"""The heading of a share page. Its cost depends on the number of folders, not of photos."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.folders.models import Folder
from jobroll.links.scope import LinkScope
from jobroll.photos.models import IS_UPLOADED, Photo

UTC_OFFSET = func.make_interval(0, 0, 0, 0, 0, Photo.utc_offset_minutes)
CAPTURE_DATE = func.date(func.timezone("UTC", Photo.taken_at) + UTC_OFFSET)


def select_first_capture_date(order: ColumnElement[datetime]) -> ScalarSelect[date]:
    return (
        select(CAPTURE_DATE)
        .where(Photo.folder_id == Folder.id, IS_UPLOADED)
        .order_by(order)
        .limit(1)
        .scalar_subquery()
    )


SELECT_SUBTREE_TOTALS = (
    select(
        Folder.path,
        Folder.name,
        Folder.photo_count,
        Folder.photo_bytes,
        select_first_capture_date(Photo.taken_at.asc()).label("first_date"),
        select_first_capture_date(Photo.taken_at.desc()).label("last_date"),
    )
    .where(Folder.path.contains(bindparam("folder_ids")), Folder.deleted_at.is_(None))
    .order_by(func.cardinality(Folder.path), Folder.name_key)
)


@dataclass
class Subfolder:
    id: UUID
    name: str
    photo_count: int = 0


@dataclass(frozen=True)
class FolderSummary:
    """Counts and dates include all descendants. `ancestors` starts at the link's root."""

    ancestors: list[Folder]
    subfolders: list[Subfolder]
    photo_count: int
    photo_bytes: int
    date_range: tuple[date, date] | None


async def get_folder_summary(
    session: AsyncSession, scope: LinkScope, folder: Folder
) -> FolderSummary:
    rows = (await session.execute(SELECT_SUBTREE_TOTALS, {"folder_ids": [folder.id]})).all()
    subfolders: dict[UUID, Subfolder] = {}
    # The rows are in depth order: the folder itself, its subfolders, then their descendants.
    for row in rows[1:]:
        subfolder_id = row.path[row.path.index(folder.id) + 1]
        subfolder = subfolders.setdefault(subfolder_id, Subfolder(subfolder_id, row.name))
        subfolder.photo_count += row.photo_count

    dates = [value for row in rows for value in (row.first_date, row.last_date) if value]
    ancestor_ids = folder.path[folder.path.index(scope.root.id) : -1]
    return FolderSummary(
        ancestors=[await session.get_one(Folder, ancestor_id) for ancestor_id in ancestor_ids],
        subfolders=list(subfolders.values()),
        photo_count=sum(row.photo_count for row in rows),
        photo_bytes=sum(row.photo_bytes for row in rows),
        date_range=(min(dates), max(dates)) if dates else None,
    )
