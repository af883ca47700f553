"""The records that a link exposes. Every request under `/s/` queries them; nothing is cached."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from jobroll.access import LINK_COVERS_FOLDER, LINK_COVERS_PHOTO, build_covered_folder_condition
from jobroll.database import find_row
from jobroll.folders.models import Folder
from jobroll.links.models import IS_LINK_ACTIVE, LINK_ID_PATTERN, ShareLink
from jobroll.media.store import StoredFile
from jobroll.photos.models import Photo
from jobroll.photos.queries import SELECT_STORED_FILE

IS_REQUESTED_LINK = and_(ShareLink.id == bindparam("link_id"), IS_LINK_ACTIVE)
SELECT_LINK_SCOPE = select(Folder, ShareLink.expires_at).join(ShareLink).where(IS_REQUESTED_LINK)
SELECT_LINK_ROOT_ID = select(ShareLink.folder_id).where(IS_REQUESTED_LINK)
SELECT_COVERED_FOLDER = select(Folder).where(
    Folder.id == bindparam("folder_id"), LINK_COVERS_FOLDER
)
SELECT_COVERED_PHOTOS = select(Photo).join(Folder).where(LINK_COVERS_PHOTO)
SELECT_COVERED_FILE = SELECT_STORED_FILE.where(
    build_covered_folder_condition(SELECT_LINK_ROOT_ID.scalar_subquery())
)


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


def check_link_id_format(link_id: str) -> None:
    if not LINK_ID_PATTERN.fullmatch(link_id):
        raise LinkUnavailableError


async def get_link_scope(session: AsyncSession, link_id: str) -> LinkScope:
    check_link_id_format(link_id)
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


async def get_covered_file(engine: AsyncEngine, link_id: str, photo_id: UUID) -> StoredFile:
    """Check the link and its scope in one query, because a page requests many thumbnails."""
    check_link_id_format(link_id)
    parameters = {"link_id": link_id, "photo_id": photo_id}
    row = await find_row(engine, SELECT_COVERED_FILE, parameters)
    if row is not None:
        return StoredFile._make(row)
    if await find_row(engine, SELECT_LINK_ROOT_ID, parameters) is None:
        raise LinkUnavailableError
    raise OutOfScopeError
