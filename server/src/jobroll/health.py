from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from jobroll.dependencies import SessionDep
from jobroll.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthResponse:
    """Answers 200 when the database answers."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
