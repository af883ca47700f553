"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from jobroll.database import Base
from jobroll.errors import RateLimitError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count one request for `key`, or raise RateLimitError. A rollback undoes the count."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    new_expires_at = func.now() + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(name=limit.name, key=key, request_count=1, expires_at=new_expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.name, RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, new_expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )
    request_count, expires_at, now = result.one()
    if request_count > limit.max_count:
        raise RateLimitError(
            f"{limit.name} exceeds max_count={limit.max_count} in window={limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Undo one committed `consume_rate_limit`, for a request that failed afterwards."""
    await session.execute(
        update(RateLimitCounter)
        .filter_by(name=limit.name, key=key)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
