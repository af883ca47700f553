"""Queries and limits of the folder tree."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.errors import ConflictError
from jobroll.folders.models import Folder
from jobroll.folders.names import get_name_key, make_name_unique

MAX_FOLDER_DEPTH = 5


def is_in_subtree(folder_id: UUID) -> ColumnElement[bool]:
    """Return the condition for the folder and its descendants, without deleted ones."""
    return and_(Folder.path.contains([folder_id]), Folder.deleted_at.is_(None))


async def get_subtree(session: AsyncSession, folder_id: UUID) -> Sequence[Folder]:
    """Return the folder and its descendants, by depth and then by name."""
    folders = await session.scalars(
        select(Folder)
        .where(is_in_subtree(folder_id))
        .order_by(func.cardinality(Folder.path), Folder.name_key)
    )
    return folders.all()


def check_depth(depth: int) -> None:
    if depth > MAX_FOLDER_DEPTH:
        raise ConflictError(
            "folder_too_deep", f"depth={depth} exceeds MAX_FOLDER_DEPTH={MAX_FOLDER_DEPTH}"
        )


async def set_parent_and_name(
    session: AsyncSession, folder: Folder, parent_id: UUID | None, name: str
) -> None:
    """Set both together, because the unique index covers both. A clash gives `name (2)`."""
    sibling_keys = await session.scalars(
        select(Folder.name_key).where(
            Folder.owner_id == folder.owner_id,
            Folder.parent_id == parent_id,
            Folder.deleted_at.is_(None),
            Folder.id != folder.id,
        )
    )
    folder.parent_id = parent_id
    folder.name = make_name_unique(name, set(sibling_keys))
    folder.name_key = get_name_key(folder.name)
