from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Header, Request, Response

from jobroll.access import get_photo_access
from jobroll.accounts.dependencies import CurrentUser, SessionToken
from jobroll.dependencies import EngineDep, SessionDep, SessionFactoryDep, SettingsDep
from jobroll.media.dependencies import MediaStoreDep
from jobroll.media.renditions import RenditionSize
from jobroll.media.responses import JPEG_CONTENT, build_file_response
from jobroll.photos import deletion, queries, service, uploads
from jobroll.photos.schemas import (
    PhotoRequest,
    PhotoResponse,
    VerifyPhotosRequest,
    VerifyPhotosResponse,
)

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("/verify")
async def verify_photos(
    body: VerifyPhotosRequest, user: CurrentUser, session: SessionDep, media_store: MediaStoreDep
) -> VerifyPhotosResponse:
    """Lists the photos among `photoIds` that the caller can see and whose file is on disk."""
    stored_photos = await queries.get_stored_photos(session, media_store, user.id, body.photo_ids)
    return VerifyPhotosResponse(stored_photos=stored_photos)


@router.get("/{photo_id}")
async def get_photo(photo_id: UUID, user: CurrentUser, session: SessionDep) -> PhotoResponse:
    access = await get_photo_access(session, user.id, photo_id)
    return PhotoResponse.model_validate(access.photo)


@router.put("/{photo_id}")
async def put_photo(
    photo_id: UUID,
    body: PhotoRequest,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> PhotoResponse:
    """Creates or edits a record. For each editable field, the latest `updatedAt` wins."""
    photo = await service.put_photo(session, settings, user.id, photo_id, body)
    return PhotoResponse.model_validate(photo)


@router.put(
    "/{photo_id}/file", openapi_extra={"requestBody": {"required": True, "content": JPEG_CONTENT}}
)
async def upload_photo_file(
    photo_id: UUID,
    request: Request,
    user: CurrentUser,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    media_store: MediaStoreDep,
    background_tasks: BackgroundTasks,
    content_length: Annotated[int | None, Header(include_in_schema=False)] = None,
) -> PhotoResponse:
    """Stores the JPEG, which must match the record's `bytes` and `sha256`."""
    upload = uploads.Upload(user.id, photo_id, content_length, request.stream())
    photo = await uploads.upload_photo_file(session_factory, settings, media_store, upload)
    background_tasks.add_task(uploads.create_thumbnail, media_store, photo)
    return PhotoResponse.model_validate(photo)


@router.get("/{photo_id}/file", response_class=Response, responses={200: {"content": JPEG_CONTENT}})
async def download_photo_file(
    photo_id: UUID,
    request: Request,
    session_token: SessionToken,
    engine: EngineDep,
    media_store: MediaStoreDep,
    size: RenditionSize | None = None,
) -> Response:
    """Returns the original, or an upright rendition of 400 or 1600 pixels on the long edge."""
    file = await queries.get_visible_file(engine, session_token, photo_id)
    return await build_file_response(request, media_store, file, size)


@router.delete("/{photo_id}/file", status_code=204)
async def delete_photo(
    photo_id: UUID,
    user: CurrentUser,
    session_factory: SessionFactoryDep,
    media_store: MediaStoreDep,
) -> None:
    """Deletes the file, its renditions and the record. Succeeds when they are already gone."""
    async with session_factory.begin() as session:
        cloud_paths = await deletion.delete_photo(session, user.id, photo_id)
    await media_store.delete_files(cloud_paths)
