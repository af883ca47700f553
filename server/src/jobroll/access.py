"""Authorization rules. Every service checks access through this module.

A record that the caller cannot see is 404. One that they can see but not change is 403.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.errors import ForbiddenError, NotFoundError
from jobroll.folders.models import Folder
from jobroll.folders.schemas import FolderField
from jobroll.links.models import IS_LINK_ACTIVE, ShareLink
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.photos.schemas import PhotoField
from jobroll.sync.locks import check_trees_locked, get_owner_ids, lock_trees
from jobroll.teams.models import IS_MEMBERSHIP_ACTIVE, Membership


def build_crew_folder_ids(user_id: ColumnElement[UUID]) -> ColumnElement[Sequence[UUID]]:
    return func.array(
        select(Membership.folder_id)
        .where(Membership.user_id == user_id, IS_MEMBERSHIP_ACTIVE)
        .scalar_subquery(),
        type_=ARRAY(Uuid),
    )


def build_owner_or_crew_condition(user_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    return or_(Folder.owner_id == user_id, Folder.path.overlap(build_crew_folder_ids(user_id)))


def build_visible_folder_condition(user_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    return and_(Folder.deleted_at.is_(None), build_owner_or_crew_condition(user_id))


def build_covered_folder_condition(link_root_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    """The recipient of a link sees its folder's subtree."""
    return and_(Folder.deleted_at.is_(None), link_root_id == any_(Folder.path))


# A statement that uses these conditions is executed with {"caller_id": …}.
CALLER_ID = bindparam("caller_id", type_=Uuid)
CREW_FOLDER_IDS = build_crew_folder_ids(CALLER_ID)
ANCESTOR_IDS = func.trim_array(Folder.path, 1, type_=ARRAY(Uuid))
IS_OWNER_OR_CREW = build_owner_or_crew_condition(CALLER_ID)
CAN_SEE_FOLDER = build_visible_folder_condition(CALLER_ID)
CAN_SEE_PHOTO = and_(CAN_SEE_FOLDER, or_(IS_UPLOADED, Photo.uploader_id == CALLER_ID))
IS_SHARED_ROOT = and_(Folder.owner_id != CALLER_ID, ~ANCESTOR_IDS.overlap(CREW_FOLDER_IDS))

# A statement that uses these conditions is executed with {"link_root_id": …}.
LINK_COVERS_FOLDER = build_covered_folder_condition(bindparam("link_root_id", type_=Uuid))
LINK_COVERS_PHOTO = and_(LINK_COVERS_FOLDER, IS_UPLOADED)

SELECT_FOLDER_ACCESS = select(Folder, IS_SHARED_ROOT).where(
    Folder.id == bindparam("folder_id"), CAN_SEE_FOLDER
)
SELECT_PHOTO_ACCESS = (
    select(Photo, Folder).join(Folder).where(Photo.id == bindparam("photo_id"), CAN_SEE_PHOTO)
)
SELECT_CREW_IDS = select(Membership.user_id).where(
    Membership.folder_id == any_(bindparam("path", type_=ARRAY(Uuid))), IS_MEMBERSHIP_ACTIVE
)


class FolderNotFoundError(NotFoundError):
    def __init__(self, folder_id: UUID) -> None:
        super().__init__("folder_not_found", f"folder_id={folder_id} does not exist")


class PhotoNotFoundError(NotFoundError):
    def __init__(self, photo_id: UUID) -> None:
        super().__init__("photo_not_found", f"photo_id={photo_id} does not exist")


@dataclass(frozen=True)
class FolderAccess:
    """A folder that the caller can see, as its owner or as crew."""

    folder: Folder
    is_owner: bool
    # The caller is crew and cannot see the folder's parent.
    is_shared_root: bool

    def can_edit(self, field: FolderField) -> bool:
        return self.is_owner or not (self.is_shared_root or field == "parentId")


@dataclass(frozen=True)
class PhotoAccess:
    """A photo that the caller can see, as the owner of its folder or as crew."""

    photo: Photo
    folder: Folder
    is_owner: bool
    is_uploader: bool

    def can_edit(self, field: PhotoField) -> bool:
        return field != "folderId" or self.can_delete()

    def can_delete(self) -> bool:
        return self.is_owner or self.is_uploader

    def can_upload(self) -> bool:
        return self.is_uploader


def require_permission(is_permitted: bool, action: str) -> None:
    if not is_permitted:
        raise ForbiddenError("forbidden", f"caller is not permitted to {action}")


def require_owner(access: FolderAccess) -> None:
    """Only the owner invites, removes members, and creates, lists or revokes links."""
    require_permission(access.is_owner, f"manage the sharing of folder_id={access.folder.id}")


async def can_delete_folder(session: AsyncSession, access: FolderAccess) -> bool:
    """Crew cannot delete a folder with members or links, because deletion would end them."""
    if access.is_owner:
        return True
    has_members = exists().where(Membership.folder_id == access.folder.id)
    has_links = exists().where(ShareLink.folder_id == access.folder.id, IS_LINK_ACTIVE)
    return not await session.scalar(select(has_members | has_links))


async def find_folder_access(
    session: AsyncSession, user_id: UUID, folder_id: UUID
) -> FolderAccess | None:
    parameters = {"caller_id": user_id, "folder_id": folder_id}
    row = (await session.execute(SELECT_FOLDER_ACCESS, parameters)).one_or_none()
    if row is None:
        return None
    folder, is_shared_root = row
    return FolderAccess(folder, is_owner=folder.owner_id == user_id, is_shared_root=is_shared_root)


async def get_folder_access(session: AsyncSession, user_id: UUID, folder_id: UUID) -> FolderAccess:
    access = await find_folder_access(session, user_id, folder_id)
    if access is None:
        raise FolderNotFoundError(folder_id)
    return access


async def lock_folder_access(session: AsyncSession, user_id: UUID, folder_id: UUID) -> FolderAccess:
    """Lock the folder's tree, so that the result stays true until the transaction ends."""
    await lock_trees(session, await get_owner_ids(session, [folder_id]))
    return await get_folder_access(session, user_id, folder_id)


async def find_photo_access(
    session: AsyncSession, user_id: UUID, photo_id: UUID
) -> PhotoAccess | None:
    parameters = {"caller_id": user_id, "photo_id": photo_id}
    row = (await session.execute(SELECT_PHOTO_ACCESS, parameters)).one_or_none()
    if row is None:
        return None
    photo, folder = row
    return PhotoAccess(
        photo, folder, is_owner=folder.owner_id == user_id, is_uploader=photo.uploader_id == user_id
    )


async def get_photo_access(session: AsyncSession, user_id: UUID, photo_id: UUID) -> PhotoAccess:
    access = await find_photo_access(session, user_id, photo_id)
    if access is None:
        raise PhotoNotFoundError(photo_id)
    return access


async def get_audience(session: AsyncSession, folder: Folder) -> set[UUID]:
    """Return the ids of the users who can see `folder`, whose tree must be locked."""
    check_trees_locked(session, [folder.owner_id])
    crew_ids = await session.scalars(SELECT_CREW_IDS, {"path": folder.path})
    return {folder.owner_id, *(user_id for user_id in crew_ids if user_id is not None)}
