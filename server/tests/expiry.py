from sqlalchemy import update

from jobroll.accounts.models import SignInToken, UserSession
from jobroll.rate_limits import RateLimitCounter


async def advance_time(session_factory, duration):
    """Bring every token, session and rate limit `duration` closer to its expiry."""
    async with session_factory.begin() as session:
        for model in (SignInToken, UserSession, RateLimitCounter):
            await session.execute(update(model).values(expires_at=model.expires_at - duration))
