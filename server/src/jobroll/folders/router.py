from uuid import UUID

from fastapi import APIRouter

from jobroll.accounts.dependencies import CurrentUser
from jobroll.dependencies import SessionDep
from jobroll.folders import service
from jobroll.folders.queries import get_visible_folder
from jobroll.folders.schemas import FolderRequest, FolderResponse

router = APIRouter(prefix="/folders", tags=["folders"])


@router.get("/{folder_id}")
async def get_folder(folder_id: UUID, user: CurrentUser, session: SessionDep) -> FolderResponse:
    return await get_visible_folder(session, user.id, folder_id)


@router.put("/{folder_id}")
async def put_folder(
    folder_id: UUID, body: FolderRequest, user: CurrentUser, session: SessionDep
) -> FolderResponse:
    """Creates, edits or deletes a folder. For each field, the latest `updatedAt` wins."""
    return await service.put_folder(session, user.id, folder_id, body)
