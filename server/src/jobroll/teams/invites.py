"""Invites: pending memberships, matched to a user by e-mail address."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import lock_folder_access, require_owner
from jobroll.accounts.models import User
from jobroll.config import Settings
from jobroll.database import SessionFactory
from jobroll.errors import ApiError, ConflictError
from jobroll.folders.models import Folder
from jobroll.i18n.translator import Translator
from jobroll.mail.mailer import Mail, Mailer
from jobroll.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from jobroll.sync.change_log import notify_invite_change, record_membership_change
from jobroll.sync.locks import lock_trees, lock_user
from jobroll.teams.members import MembershipNotFoundError, build_crew_response, lock_membership
from jobroll.teams.models import Membership
from jobroll.teams.schemas import InviteResponse, MemberResponse


async def send_invite(
    session_factory: SessionFactory,
    settings: Settings,
    mailer: Mailer,
    *,
    owner: User,
    folder_id: UUID,
    email: str,
) -> MemberResponse:
    """Invite `email`, or mail its pending invite again. A failed mail leaves no new invite."""
    limit = RateLimit("invites_per_day", settings.max_invites_per_day, timedelta(days=1))
    new_membership_id = uuid4()
    # Committed before the mail is sent, so that a slow SMTP server does not hold the tree lock.
    async with session_factory.begin() as session:
        access = await lock_folder_access(session, owner.id, folder_id)
        require_owner(access)
        membership = await get_or_create_membership(session, new_membership_id, folder_id, email)
        if email == owner.email or membership.status == "active":
            raise ConflictError("already_member", f"email is a member of folder_id={folder_id}")
        await consume_rate_limit(session, limit, owner.email)

    try:
        await mailer.send_mail(build_invite_mail(mailer.translator, owner, access.folder, email))
    except ApiError:
        async with session_factory.begin() as session:
            await lock_trees(session, [owner.id])
            await session.execute(
                delete(Membership).filter_by(id=new_membership_id, status="pending")
            )
            await refund_rate_limit(session, limit, owner.email)
        raise

    async with session_factory.begin() as session:
        await notify_invite_change(session, access.folder, email)
    return build_crew_response(membership, member=None)


async def get_or_create_membership(
    session: AsyncSession, new_id: UUID, folder_id: UUID, email: str
) -> Membership:
    await session.execute(
        insert(Membership)
        .values(id=new_id, folder_id=folder_id, invited_email=email)
        .on_conflict_do_nothing()
    )
    memberships = await session.scalars(
        select(Membership).filter_by(folder_id=folder_id, invited_email=email)
    )
    return memberships.one()


def build_invite_mail(translator: Translator, owner: User, folder: Folder, email: str) -> Mail:
    context = {
        "owner_name": owner.display_name_or_email,
        "owner_email": owner.email,
        "folder_name": folder.name,
        "email": email,
    }
    return Mail(
        recipient=email,
        subject=translator.translate("invite.subject", **context),
        template_stem="invite",
        context=context,
    )


async def list_invites(session: AsyncSession, user: User) -> list[InviteResponse]:
    rows = await session.execute(
        select(Membership, Folder, User)
        .join(Folder, Folder.id == Membership.folder_id)
        .join(User, User.id == Folder.owner_id)
        .where(Membership.invited_email == user.email, Membership.status == "pending")
        .order_by(Membership.created_at.desc())
    )
    return [
        InviteResponse(
            id=membership.id,
            folder_id=folder.id,
            folder_name=folder.name,
            owner_name=owner.display_name_or_email,
            owner_email=owner.email,
            created_at=membership.created_at,
        )
        for membership, folder, owner in rows
    ]


async def accept_invite(session: AsyncSession, user: User, membership_id: UUID) -> MemberResponse:
    membership, folder = await lock_membership(session, membership_id)
    if membership.invited_email != user.email:
        raise MembershipNotFoundError(membership_id)
    if membership.status == "pending":
        await lock_user(session, user.id)
        membership.status = "active"
        membership.user_id = user.id
        membership.joined_at = datetime.now(UTC)
        await record_membership_change(session, folder, user.id)
    return build_crew_response(membership, user)
