from uuid import UUID

from fastapi import APIRouter

from jobroll.accounts.dependencies import CurrentUser
from jobroll.dependencies import SessionDep, SettingsDep
from jobroll.links import service
from jobroll.links.schemas import LinkRequest, LinkResponse

router = APIRouter(tags=["links"])


@router.post("/folders/{folder_id}/links")
async def create_link(
    folder_id: UUID,
    body: LinkRequest,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> LinkResponse:
    link = await service.create_link(session, user.id, folder_id, body.expires_in_days)
    return service.build_link_response(settings, link)


@router.get("/folders/{folder_id}/links")
async def list_links(
    folder_id: UUID, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> list[LinkResponse]:
    """Lists the links that are neither revoked nor expired, newest first."""
    links = await service.list_links(session, user.id, folder_id)
    return [service.build_link_response(settings, link) for link in links]


@router.delete("/links/{link_id}", status_code=204)
async def revoke_link(link_id: str, user: CurrentUser, session: SessionDep) -> None:
    await service.revoke_link(session, user.id, link_id)
