"""`PUT /folders/{id}`: creates, edits or deletes a folder."""

from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import (
    FolderAccess,
    FolderNotFoundError,
    find_folder_access,
    get_audience,
    get_folder_access,
    require_permission,
)
from jobroll.folders.deletion import delete_folder
from jobroll.folders.models import Folder
from jobroll.folders.moves import move_subtree
from jobroll.folders.queries import get_deleted_folder, get_visible_folder
from jobroll.folders.schemas import FOLDER_FIELDS, FolderField, FolderRequest, FolderResponse
from jobroll.folders.tree import check_depth, set_parent_and_name
from jobroll.sync.change_log import Change, commit_redelivery, record_changes
from jobroll.sync.last_write_wins import build_field_times, cap_at_server_time
from jobroll.sync.locks import get_owner_ids, lock_record_id, lock_trees, lock_user


async def put_folder(
    session: AsyncSession, user_id: UUID, folder_id: UUID, request: FolderRequest
) -> FolderResponse:
    await lock_record_id(session, folder_id)
    if request.parent_id is None:
        await lock_trees(session, {user_id, *await get_owner_ids(session, [folder_id])})
    else:
        await lock_trees(session, await get_owner_ids(session, [folder_id, request.parent_id]))
    access = await find_folder_access(session, user_id, folder_id)

    if request.deleted_at is not None and "deletedAt" in request.get_edited_fields():
        if access is not None:
            await delete_folder(session, access, cap_at_server_time(request.deleted_at))
        return await get_deleted_folder(session, user_id, folder_id)

    if access is not None:
        await edit_folder(session, user_id, access, request)
    elif request.changed_fields or await session.get(Folder, folder_id) is not None:
        raise FolderNotFoundError(folder_id)
    else:
        await create_folder(session, user_id, folder_id, request)
    return await get_visible_folder(session, user_id, folder_id)


async def get_parent(session: AsyncSession, user_id: UUID, parent_id: UUID | None) -> Folder | None:
    if parent_id is None:
        return None
    return (await get_folder_access(session, user_id, parent_id)).folder


async def create_folder(
    session: AsyncSession, user_id: UUID, folder_id: UUID, request: FolderRequest
) -> None:
    creator = await lock_user(session, user_id)
    parent = await get_parent(session, user_id, request.parent_id)
    updated_at = cap_at_server_time(request.updated_at)
    folder = Folder(
        id=folder_id,
        owner_id=parent.owner_id if parent else creator.id,
        path=[*parent.path, folder_id] if parent else [folder_id],
        site_lat=request.site_lat,
        site_lng=request.site_lng,
        site_radius_m=request.site_radius_m,
        created_at=request.created_at,
        updated_at=updated_at,
        field_updated_at=build_field_times(FOLDER_FIELDS, updated_at),
    )
    check_depth(folder.depth)
    await set_parent_and_name(session, folder, request.parent_id, request.name)
    session.add(folder)
    audience = await get_audience(session, folder)
    await record_changes(session, [Change("folder", [folder_id], audience)])


def get_permitted_fields(access: FolderAccess, request: FolderRequest) -> set[FolderField]:
    """Drop the fields that the caller cannot edit, or raise 403 if one has a different value."""
    fields = request.get_edited_fields()
    forbidden_fields = {field for field in fields if not access.can_edit(field)}
    for field in forbidden_fields:
        is_hidden = field == "parentId" and access.is_shared_root
        visible_value = None if is_hidden else getattr(access.folder, to_snake(field))
        require_permission(getattr(request, to_snake(field)) == visible_value, f"edit {field}")
    return fields - forbidden_fields


async def edit_folder(
    session: AsyncSession, user_id: UUID, access: FolderAccess, request: FolderRequest
) -> None:
    folder = access.folder
    edited_at = cap_at_server_time(request.updated_at)
    fields = folder.drop_superseded_fields(get_permitted_fields(access, request), edited_at)
    if not fields:
        return

    parent_id = request.parent_id if "parentId" in fields else folder.parent_id
    if parent_id == folder.parent_id:
        changes = [Change("folder", [folder.id], await get_audience(session, folder))]
    else:
        try:
            parent = await get_parent(session, user_id, parent_id)
        except FolderNotFoundError:
            await commit_redelivery(session, user_id, "folder", folder.id)
            raise
        changes = await move_subtree(session, folder, parent)

    name = request.name if "name" in fields else folder.name
    await set_parent_and_name(session, folder, parent_id, name)
    if "siteLat" in fields:
        folder.site_lat, folder.site_lng = request.site_lat, request.site_lng
    if "siteRadiusM" in fields:
        folder.site_radius_m = request.site_radius_m
    folder.mark_edited(fields, edited_at)
    await record_changes(session, changes)
