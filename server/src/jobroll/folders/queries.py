"""Folders as the caller sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import CAN_SEE_FOLDER, IS_OWNER_OR_CREW, IS_SHARED_ROOT, FolderNotFoundError
from jobroll.folders.models import Folder
from jobroll.folders.schemas import FolderResponse
from jobroll.teams.models import IS_MEMBERSHIP_ACTIVE, Membership

CREW_COUNT = (
    select(func.count())
    .where(Membership.folder_id == Folder.id, IS_MEMBERSHIP_ACTIVE)
    .scalar_subquery()
)
SELECT_FOLDERS = select(
    Folder.id,
    case((IS_SHARED_ROOT, None), else_=Folder.parent_id).label("parent_id"),
    Folder.name,
    Folder.owner_id,
    (CREW_COUNT > 0).label("is_shared"),
    CREW_COUNT.label("crew_count"),
    func.cardinality(Folder.path).label("depth"),
    Folder.site_lat,
    Folder.site_lng,
    Folder.site_radius_m,
    Folder.created_at,
    Folder.updated_at,
    Folder.deleted_at,
).where(Folder.id == any_(bindparam("folder_ids", type_=ARRAY(Uuid))))
SELECT_VISIBLE_FOLDERS = SELECT_FOLDERS.where(CAN_SEE_FOLDER).order_by("depth")
SELECT_DELETED_FOLDERS = SELECT_FOLDERS.where(IS_OWNER_OR_CREW, Folder.deleted_at.is_not(None))


async def get_visible_folders(
    session: AsyncSession, user_id: UUID, folder_ids: Sequence[UUID]
) -> list[FolderResponse]:
    parameters = {"caller_id": user_id, "folder_ids": folder_ids}
    rows = await session.execute(SELECT_VISIBLE_FOLDERS, parameters)
    return [FolderResponse.model_validate(row) for row in rows.mappings()]


async def get_visible_folder(
    session: AsyncSession, user_id: UUID, folder_id: UUID
) -> FolderResponse:
    folders = await get_visible_folders(session, user_id, [folder_id])
    if not folders:
        raise FolderNotFoundError(folder_id)
    return folders[0]


async def get_deleted_folder(
    session: AsyncSession, user_id: UUID, folder_id: UUID
) -> FolderResponse:
    """Return the reply to a deletion, and to each repetition of it."""
    parameters = {"caller_id": user_id, "folder_ids": [folder_id]}
    row = (await session.execute(SELECT_DELETED_FOLDERS, parameters)).mappings().one_or_none()
    if row is None:
        raise FolderNotFoundError(folder_id)
    return FolderResponse.model_validate(row)
