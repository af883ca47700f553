"""SIGN_UP_ALLOWLIST: which addresses can create an account."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User
from jobroll.config import Settings
from jobroll.teams.models import Membership


async def can_sign_in(session: AsyncSession, settings: Settings, email: str) -> bool:
    """An address with an account or an invite can always sign in."""
    allowlist = settings.sign_up_allowlist
    _, _, domain = email.rpartition("@")
    if allowlist is None or email in allowlist or domain in allowlist:
        return True
    has_account = exists().where(User.email == email)
    has_invite = exists().where(Membership.invited_email == email)
    return bool(await session.scalar(select(has_account | has_invite)))
