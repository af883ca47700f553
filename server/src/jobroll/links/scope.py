"""The records that a link exposes. Every request under `/s/` queries them; nothing is cached."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import LINK_COVERS_FOLDER, LINK_COVERS_PHOTO
from jobroll.folders.models import Folder
from jobroll.links.models import IS_LINK_ACTIVE, LINK_ID_PATTERN, ShareLink
from jobroll.photos.models import Photo

SELECT_LINK_SCOPE = (
    select(Folder, ShareLink.expires_at)
    .join(ShareLink)
    .where(ShareLink.id == bindparam("link_id"), IS_LINK_ACTIVE)
)
SELECT_COVERED_FOLDER = select(Folder).where(
    Folder.id == bindparam("folder_id"), LINK_COVERS_FOLDER
)
SELECT_COVERED_PHOTOS = select(Photo).join(Folder).where(LINK_COVERS_PHOTO)
SELECT_COVERED_PHOTO = SELECT_COVERED_PHOTOS.where(Photo.id == bindparam("photo_id"))


class LinkUnavailableError(Exception):
    """The link is revoked, expired, deleted or unknown. A recipient cannot tell which."""

    status_code = 410


class OutOfScopeError(LinkUnavailableError):
    """The link is active, but does not cover the requested photo or folder."""

    status_code = 404


@dataclass(frozen=True)
class LinkScope:
    root: Folder
    expires_at: datetime | None


async def get_link_scope(session: AsyncSession, link_id: str) -> LinkScope:
    if not LINK_ID_PATTERN.fullmatch(link_id):
        raise LinkUnavailableError
    row = (await session.execute(SELECT_LINK_SCOPE, {"link_id": link_id})).one_or_none()
    if row is None:
        raise LinkUnavailableError
    return LinkScope(*row)


async def find_covered_folder(
    session: AsyncSession, scope: LinkScope, folder_id: UUID | None
) -> Folder | None:
    """Return the folder if the link covers it. A `folder_id` of None means the link's root."""
    if folder_id is None:
        return scope.root
    parameters = {"link_root_id": scope.root.id, "folder_id": folder_id}
    return (await session.scalars(SELECT_COVERED_FOLDER, parameters)).one_or_none()


async def get_covered_photo(session: AsyncSession, link_id: str, photo_id: UUID) -> Photo:
    scope = await get_link_scope(session, link_id)
    parameters = {"link_root_id": scope.root.id, "photo_id": photo_id}
    photo = await session.scalar(SELECT_COVERED_PHOTO, parameters)
    if photo is None:
        raise OutOfScopeError
    return photo
