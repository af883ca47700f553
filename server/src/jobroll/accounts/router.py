from fastapi import APIRouter

from jobroll.accounts import service
from jobroll.accounts.dependencies import CurrentUser
from jobroll.accounts.schemas import ProfileUpdate, UserResponse
from jobroll.dependencies import SessionDep

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: SessionDep
) -> UserResponse:
    return UserResponse.model_validate(await service.update_profile(session, user.id, body))
