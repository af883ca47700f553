"""The member list, and the end of a membership."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import CAN_SEE_FOLDER, find_folder_access, get_folder_access, require_owner
from jobroll.accounts.models import User
from jobroll.errors import NotFoundError
from jobroll.folders.models import Folder
from jobroll.sync.change_log import (
    Change,
    build_membership_changes,
    notify_invite_change,
    record_changes,
)
from jobroll.sync.locks import lock_trees
from jobroll.teams.models import Membership
from jobroll.teams.schemas import MemberResponse

SELECT_MEMBERS = (
    select(Membership, User)
    .join(Folder, Folder.id == Membership.folder_id)
    .outerjoin(User, User.id == Membership.user_id)
)


class MembershipNotFoundError(NotFoundError):
    def __init__(self, membership_id: UUID) -> None:
        super().__init__("membership_not_found", f"membership_id={membership_id} does not exist")


def build_owner_response(folder: Folder, owner: User) -> MemberResponse:
    return MemberResponse(
        id=None,
        folder_id=folder.id,
        user_id=owner.id,
        email=owner.email,
        display_name=owner.display_name,
        role="owner",
        status="active",
        created_at=folder.created_at,
        joined_at=folder.created_at,
    )


def build_crew_response(membership: Membership, member: User | None) -> MemberResponse:
    return MemberResponse(
        id=membership.id,
        folder_id=membership.folder_id,
        user_id=membership.user_id,
        email=membership.invited_email,
        display_name=member.display_name if member else None,
        role="crew",
        status=membership.status,
        created_at=membership.created_at,
        joined_at=membership.joined_at,
    )


async def list_members(
    session: AsyncSession, user_id: UUID, folder_id: UUID
) -> list[MemberResponse]:
    folder = (await get_folder_access(session, user_id, folder_id)).folder
    owner = await session.get_one(User, folder.owner_id)
    rows = await session.execute(
        SELECT_MEMBERS.where(Folder.id.in_(folder.path), CAN_SEE_FOLDER).order_by(
            Membership.joined_at.nulls_last(), Membership.created_at
        ),
        {"caller_id": user_id},
    )
    crew = [build_crew_response(membership, member) for membership, member in rows]
    return [build_owner_response(folder, owner), *crew]


async def list_crew(session: AsyncSession, owner_id: UUID) -> list[MemberResponse]:
    rows = await session.execute(
        SELECT_MEMBERS.where(Folder.owner_id == owner_id).order_by(Membership.created_at.desc())
    )
    return [build_crew_response(membership, member) for membership, member in rows]


async def lock_membership(session: AsyncSession, membership_id: UUID) -> tuple[Membership, Folder]:
    """Lock the membership's tree, then read it. The caller checks who may change it."""
    owner_ids = await session.scalars(
        select(Folder.owner_id).join(Membership).where(Membership.id == membership_id)
    )
    await lock_trees(session, owner_ids)
    membership = await session.get(Membership, membership_id)
    if membership is None:
        raise MembershipNotFoundError(membership_id)
    return membership, await session.get_one(Folder, membership.folder_id)


async def require_membership_owner(
    session: AsyncSession, user: User, membership: Membership
) -> None:
    access = await find_folder_access(session, user.id, membership.folder_id)
    if access is None:
        raise MembershipNotFoundError(membership.id)
    require_owner(access)


async def end_memberships(session: AsyncSession, rows: Iterable[tuple[Membership, Folder]]) -> None:
    changes: list[Change] = []
    for membership, folder in rows:
        await session.delete(membership)
        if membership.user_id is None:
            await notify_invite_change(session, folder, membership.invited_email)
        else:
            changes += await build_membership_changes(session, folder, membership.user_id)
    await record_changes(session, changes)


async def delete_membership(session: AsyncSession, user: User, membership_id: UUID) -> None:
    """Decline or leave as the invitee; cancel or remove as the owner."""
    membership, folder = await lock_membership(session, membership_id)
    if membership.invited_email != user.email:
        await require_membership_owner(session, user, membership)
    await end_memberships(session, [(membership, folder)])


async def delete_crew_member(session: AsyncSession, owner: User, membership_id: UUID) -> None:
    """End every membership in the folders of `owner` that has the address of `membership_id`."""
    selected_membership, _ = await lock_membership(session, membership_id)
    await require_membership_owner(session, owner, selected_membership)
    rows = await session.execute(
        select(Membership, Folder)
        .join(Folder, Folder.id == Membership.folder_id)
        .where(
            Folder.owner_id == owner.id,
            Membership.invited_email == selected_membership.invited_email,
        )
    )
    await end_memberships(session, rows)
