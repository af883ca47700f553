"""Operations on all folders and photos of one account."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import get_audience
from jobroll.folders.models import Folder
from jobroll.photos.deletion import delete_photo_records
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.sync.change_log import Change, build_subtree_changes, record_changes
from jobroll.sync.locks import lock_account
from jobroll.teams.models import IS_MEMBERSHIP_ACTIVE, Membership


class LibraryUsage(NamedTuple):
    folder_count: int
    photo_count: int
    # The part of `photo_count` that other people uploaded.
    crew_photo_count: int
    bytes: int


async def get_library_usage(session: AsyncSession, user_id: UUID) -> LibraryUsage:
    crew_photo_count = (
        select(func.count())
        .select_from(Photo)
        .join(Folder)
        .where(Folder.owner_id == user_id, IS_UPLOADED, Photo.uploader_id.is_distinct_from(user_id))
        .correlate(None)
        .scalar_subquery()
    )
    result = await session.execute(
        select(
            func.count(),
            func.coalesce(func.sum(Folder.photo_count), 0),
            crew_photo_count,
            func.coalesce(func.sum(Folder.photo_bytes), 0),
        ).where(Folder.owner_id == user_id, Folder.deleted_at.is_(None))
    )
    return LibraryUsage(*(int(value) for value in result.one()))


async def build_photo_changes(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[Change]:
    rows = await session.execute(
        select(Folder, func.array_agg(Photo.id))
        .join(Photo)
        .where(condition, IS_UPLOADED)
        .group_by(Folder.id)
    )
    photo_ids_by_audience: defaultdict[frozenset[UUID], list[UUID]] = defaultdict(list)
    for folder, photo_ids in rows:
        photo_ids_by_audience[frozenset(await get_audience(session, folder))] += photo_ids
    return [Change("photo", ids, audience) for audience, ids in photo_ids_by_audience.items()]


async def rename_uploader(session: AsyncSession, user_id: UUID, name: str) -> None:
    """Copy a new display name to the user's photos. Call it before `lock_user`."""
    await lock_account(session, user_id)
    has_previous_name = (Photo.uploader_id == user_id) & (Photo.uploader_name != name)
    changes = await build_photo_changes(session, has_previous_name)
    await session.execute(update(Photo).where(has_previous_name).values(uploader_name=name))
    await record_changes(session, changes)


async def build_deletion_changes(session: AsyncSession, user_id: UUID) -> list[Change]:
    """Return what other users see change when the account of `user_id` is deleted."""
    changes = await build_photo_changes(
        session, (Photo.uploader_id == user_id) & (Folder.owner_id != user_id)
    )
    shared_folders = await session.scalars(
        select(Folder)
        .join(Membership)
        .where(IS_MEMBERSHIP_ACTIVE, (Folder.owner_id == user_id) | (Membership.user_id == user_id))
    )
    for folder in shared_folders.unique().all():
        other_user_ids = await get_audience(session, folder) - {user_id}
        if folder.owner_id == user_id:
            changes += await build_subtree_changes(session, folder.id, other_user_ids)
        else:
            changes.append(Change("folder", [folder.id], other_user_ids))
    return changes


async def delete_library(session: AsyncSession, user_id: UUID) -> list[str]:
    """Delete the user's folders and the photos in them. Photos in other people's folders stay.

    The caller deletes the user in the same transaction, and the returned cloud paths after it.
    """
    await lock_account(session, user_id)
    changes = await build_deletion_changes(session, user_id)
    own_folder_ids = select(Folder.id).where(Folder.owner_id == user_id)
    cloud_paths = await delete_photo_records(session, Photo.folder_id.in_(own_folder_ids))
    await delete_photo_records(session, (Photo.uploader_id == user_id) & ~IS_UPLOADED)
    await session.execute(delete(Folder).where(Folder.owner_id == user_id))
    await record_changes(session, changes)
    return cloud_paths
