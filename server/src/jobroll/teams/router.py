from uuid import UUID

from fastapi import APIRouter

from jobroll.accounts.dependencies import CurrentUser
from jobroll.database import open_snapshot_session
from jobroll.dependencies import SessionDep, SessionFactoryDep, SettingsDep
from jobroll.mail.mailer import MailerDep
from jobroll.teams import invites, members
from jobroll.teams.schemas import InviteRequest, InviteResponse, MemberResponse

router = APIRouter(tags=["teams"])


@router.post("/folders/{folder_id}/invites")
async def send_invite(
    folder_id: UUID,
    body: InviteRequest,
    user: CurrentUser,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    mailer: MailerDep,
) -> MemberResponse:
    """Mails an invite. For a pending address it sends the mail again."""
    return await invites.send_invite(
        session_factory, settings, mailer, owner=user, folder_id=folder_id, email=body.email
    )


@router.get("/folders/{folder_id}/members")
async def list_members(
    folder_id: UUID, user: CurrentUser, session_factory: SessionFactoryDep
) -> list[MemberResponse]:
    """Lists the owner, the crew and pending invites, including those of visible ancestors."""
    async with open_snapshot_session(session_factory) as session:
        return await members.list_members(session, user.id, folder_id)


@router.get("/invites")
async def list_invites(user: CurrentUser, session: SessionDep) -> list[InviteResponse]:
    """Lists the pending invites for the caller's address, newest first."""
    return await invites.list_invites(session, user)


@router.post("/invites/{membership_id}/accept")
async def accept_invite(
    membership_id: UUID, user: CurrentUser, session: SessionDep
) -> MemberResponse:
    return await invites.accept_invite(session, user, membership_id)


@router.delete("/memberships/{membership_id}", status_code=204)
async def delete_membership(membership_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    """Declines or cancels an invite, removes a member or leaves a folder."""
    await members.delete_membership(session, user, membership_id)


@router.get("/crew")
async def list_crew(user: CurrentUser, session: SessionDep) -> list[MemberResponse]:
    """Lists the memberships and pending invites of all the caller's own folders, newest first."""
    return await members.list_crew(session, user.id)


@router.delete("/crew/{membership_id}", status_code=204)
async def delete_crew_member(membership_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    """Removes that membership's person from all the caller's own folders, invites included."""
    await members.delete_crew_member(session, user, membership_id)
