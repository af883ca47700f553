"""The owner's side of share links: create, list and revoke."""

import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import (
    find_folder_access,
    get_folder_access,
    lock_folder_access,
    require_owner,
)
from jobroll.config import Settings
from jobroll.database import SessionFactory
from jobroll.errors import NotFoundError
from jobroll.links.models import IS_LINK_ACTIVE, LINK_ID_BYTE_COUNT, LINK_ID_PATTERN, ShareLink
from jobroll.links.schemas import LinkResponse


def build_link_response(settings: Settings, link: ShareLink) -> LinkResponse:
    return LinkResponse(
        id=link.id,
        url=f"{settings.public_url}/s/{link.id}",
        folder_id=link.folder_id,
        created_by=link.created_by,
        created_at=link.created_at,
        expires_at=link.expires_at,
        revoked=link.revoked,
    )


async def create_link(
    session: AsyncSession, user_id: UUID, folder_id: UUID, expires_in_days: int | None
) -> ShareLink:
    require_owner(await lock_folder_access(session, user_id, folder_id))
    now = datetime.now(UTC)
    link = ShareLink(
        id=secrets.token_urlsafe(LINK_ID_BYTE_COUNT),
        folder_id=folder_id,
        created_by=user_id,
        created_at=now,
        expires_at=None if expires_in_days is None else now + timedelta(days=expires_in_days),
        revoked=False,
    )
    session.add(link)
    return link


async def list_links(session: AsyncSession, user_id: UUID, folder_id: UUID) -> Sequence[ShareLink]:
    require_owner(await get_folder_access(session, user_id, folder_id))
    links = await session.scalars(
        select(ShareLink)
        .where(ShareLink.folder_id == folder_id, IS_LINK_ACTIVE)
        .order_by(ShareLink.created_at.desc())
    )
    return links.all()


async def revoke_link(session: AsyncSession, user_id: UUID, link_id: str) -> None:
    link = await session.get(ShareLink, link_id) if LINK_ID_PATTERN.fullmatch(link_id) else None
    access = await find_folder_access(session, user_id, link.folder_id) if link else None
    if access is None:
        raise NotFoundError("link_not_found", "link_id does not exist")
    require_owner(access)
    await session.execute(update(ShareLink).where(ShareLink.id == link_id).values(revoked=True))


async def delete_inactive_links(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await session.execute(delete(ShareLink).where(~IS_LINK_ACTIVE))
