from fastapi import APIRouter, BackgroundTasks, Response, UploadFile

from jobroll.accounts import logos, service
from jobroll.accounts.dependencies import CurrentUser
from jobroll.accounts.schemas import ProfileUpdate, UsageResponse, UserResponse
from jobroll.dependencies import SessionDep, SettingsDep
from jobroll.folders.account_library import get_library_usage
from jobroll.media.dependencies import MediaStoreDep

LOGO_HEADERS = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: SessionDep
) -> UserResponse:
    return UserResponse.model_validate(await service.update_profile(session, user.id, body))


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser,
    session: SessionDep,
    media_store: MediaStoreDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Deletes the caller's folders, files, links and sessions. Photos in others' folders stay."""
    cloud_paths = await service.delete_account(session, user.id)
    # The scheduled clean-up deletes whatever an interrupted task leaves.
    background_tasks.add_task(media_store.delete_files, cloud_paths)


@router.get("/usage")
async def get_usage(user: CurrentUser, session: SessionDep, settings: SettingsDep) -> UsageResponse:
    """Counts what the caller's own folders hold, which is what account deletion removes."""
    usage = await get_library_usage(session, user.id)
    return UsageResponse(**usage._asdict(), quota_bytes=settings.account_quota_bytes)


@router.put("/logo")
async def upload_logo(
    file: UploadFile, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> UserResponse:
    content = await file.read()
    return UserResponse.model_validate(await logos.save_logo(session, settings, user.id, content))


@router.get(
    "/logo",
    response_class=Response,
    responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}},
)
async def download_logo(user: CurrentUser, session: SessionDep) -> Response:
    logo = await logos.get_logo(session, user.id)
    return Response(logo.content, media_type=logo.media_type, headers=LOGO_HEADERS)


@router.delete("/logo", status_code=204)
async def delete_logo(user: CurrentUser, session: SessionDep) -> None:
    await logos.delete_logo(session, user.id)
