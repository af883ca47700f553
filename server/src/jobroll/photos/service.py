"""`PUT /photos/{id}`: creates or edits a photo's record."""

from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import (
    FolderNotFoundError,
    PhotoAccess,
    PhotoNotFoundError,
    find_folder_access,
    find_photo_access,
    get_audience,
    get_folder_access,
    require_permission,
)
from jobroll.config import Settings
from jobroll.folders.models import Folder
from jobroll.media.uploads import check_pixel_count
from jobroll.photos.limits import check_photo_bytes, check_quota
from jobroll.photos.models import Photo, PhotoTombstone
from jobroll.photos.schemas import PHOTO_FIELDS, PhotoField, PhotoRequest
from jobroll.sync.change_log import Change, commit_redelivery, record_changes
from jobroll.sync.last_write_wins import build_field_times, cap_at_server_time
from jobroll.sync.locks import (
    check_trees_locked,
    get_owner_ids,
    lock_photo_tree,
    lock_record_id,
    lock_user,
)

SELECT_IS_ID_USED = select(
    exists().where(Photo.id == bindparam("photo_id"))
    | exists().where(PhotoTombstone.id == bindparam("photo_id"))
)


async def put_photo(
    session: AsyncSession, settings: Settings, user_id: UUID, photo_id: UUID, request: PhotoRequest
) -> Photo:
    await lock_record_id(session, photo_id)
    await lock_photo_tree(session, photo_id, await get_owner_ids(session, [request.folder_id]))
    access = await find_photo_access(session, user_id, photo_id)
    if access is not None:
        await edit_photo(session, settings, user_id, access, request)
        return access.photo
    if request.changed_fields or await session.scalar(SELECT_IS_ID_USED, {"photo_id": photo_id}):
        raise PhotoNotFoundError(photo_id)
    return await create_photo(session, settings, user_id, photo_id, request)


async def create_photo(
    session: AsyncSession, settings: Settings, user_id: UUID, photo_id: UUID, request: PhotoRequest
) -> Photo:
    """Create the record. It enters the change log when its file is uploaded."""
    uploader = await lock_user(session, user_id)
    access = await get_folder_access(session, user_id, request.folder_id)
    check_trees_locked(session, [access.folder.owner_id])
    check_photo_bytes(settings, request.bytes)
    check_pixel_count(request.width, request.height, settings.max_photo_pixels)
    updated_at = cap_at_server_time(request.updated_at)
    photo = Photo(
        **request.model_dump(by_alias=False, exclude={"updated_at", "changed_fields"}),
        id=photo_id,
        uploader_id=user_id,
        uploader_name=uploader.display_name_or_email,
        updated_at=updated_at,
        field_updated_at=build_field_times(PHOTO_FIELDS, updated_at),
    )
    session.add(photo)
    return photo


def get_permitted_fields(access: PhotoAccess, request: PhotoRequest) -> set[PhotoField]:
    """Drop the fields that the caller cannot edit, or raise 403 if one has a different value."""
    fields = request.get_edited_fields()
    forbidden_fields = {field for field in fields if not access.can_edit(field)}
    for field in forbidden_fields:
        stored_value = getattr(access.photo, to_snake(field))
        require_permission(getattr(request, to_snake(field)) == stored_value, f"edit {field}")
    return fields - forbidden_fields


async def edit_photo(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    access: PhotoAccess,
    request: PhotoRequest,
) -> None:
    photo = access.photo
    edited_at = cap_at_server_time(request.updated_at)
    fields = photo.drop_superseded_fields(get_permitted_fields(access, request), edited_at)
    if not fields:
        return

    audience = await get_audience(session, access.folder)
    if "folderId" in fields and request.folder_id != photo.folder_id:
        destination = await move_photo(session, settings, user_id, access, request.folder_id)
        audience |= await get_audience(session, destination)
    if "tag" in fields:
        photo.tag = request.tag
    if "note" in fields:
        photo.note = request.note
    if "pairedPhotoId" in fields:
        photo.paired_photo_id = request.paired_photo_id
    if "markup" in fields:
        photo.markup = [shape.model_dump() for shape in request.markup]
    photo.mark_edited(fields, edited_at)
    if photo.uploaded_at is not None:
        await record_changes(session, [Change("photo", [photo.id], audience)])


async def move_photo(
    session: AsyncSession, settings: Settings, user_id: UUID, access: PhotoAccess, folder_id: UUID
) -> Folder:
    """Move the photo to `folder_id` and return that folder."""
    photo = access.photo
    destination = await find_folder_access(session, user_id, folder_id)
    if destination is None:
        if photo.uploaded_at is not None:
            await commit_redelivery(session, user_id, "photo", photo.id)
        raise FolderNotFoundError(folder_id)
    photo.folder_id = folder_id
    if photo.uploaded_at is not None:
        if destination.folder.owner_id != access.folder.owner_id:
            await check_quota(session, settings, destination.folder.owner_id, photo.bytes)
        access.folder.subtract_from_totals(photo.bytes)
        destination.folder.add_to_totals(photo.bytes)
    return destination.folder
