"""The routes under a share link. They need no session: the link's id is the credential."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from jobroll.accounts.logos import get_logo
from jobroll.database import open_snapshot_session
from jobroll.dependencies import EngineDep, SessionDep, SessionFactoryDep
from jobroll.i18n.translator import TranslatorDep
from jobroll.links.archive import build_archive_response
from jobroll.links.location import PageLocation, TagFilter
from jobroll.links.scope import get_covered_file, get_link_scope
from jobroll.links.share_page import render_share_page
from jobroll.media.dependencies import MediaStoreDep
from jobroll.media.renditions import RenditionSize
from jobroll.media.responses import JPEG_CONTENT, build_attachment_header, build_file_response
from jobroll.pages.rendering import PAGE_HEADERS

MAX_PAGE_NUMBER = 1_000_000
HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}

router = APIRouter(
    prefix="/s/{link_id}",
    tags=["share page"],
    default_response_class=Response,
    responses={
        404: {"description": "The link does not cover the record", "content": HTML_CONTENT},
        410: {"description": "The link is unavailable", "content": HTML_CONTENT},
    },
)

FolderParameter = Annotated[UUID | None, Query(alias="folder")]


@router.get("", responses={200: {"content": HTML_CONTENT}})
async def get_share_page(
    link_id: str,
    session_factory: SessionFactoryDep,
    translator: TranslatorDep,
    folder_id: FolderParameter = None,
    tag: TagFilter | None = None,
    page: Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)] = 1,
    photo_id: Annotated[UUID | None, Query(alias="photo")] = None,
) -> Response:
    location = PageLocation(link_id, folder_id, tag, page)
    async with open_snapshot_session(session_factory) as session:
        return await render_share_page(session, translator, location, photo_id)


@router.get("/photos/{photo_id}", responses={200: {"content": JPEG_CONTENT}})
async def download_shared_photo(
    link_id: str,
    photo_id: UUID,
    request: Request,
    engine: EngineDep,
    media_store: MediaStoreDep,
    size: RenditionSize | None = None,
) -> Response:
    file = await get_covered_file(engine, link_id, photo_id)
    response = await build_file_response(request, media_store, file, size)
    response.headers.update(PAGE_HEADERS)
    if size is None:
        response.headers["Content-Disposition"] = build_attachment_header(file.file_name)
    return response


@router.get("/download", responses={200: {"content": {"application/zip": {}}}})
async def download_shared_folder(
    link_id: str,
    session_factory: SessionFactoryDep,
    engine: EngineDep,
    media_store: MediaStoreDep,
    folder_id: FolderParameter = None,
) -> Response:
    """Streams the originals of the folder and its subfolders as a ZIP."""
    return await build_archive_response(session_factory, engine, media_store, link_id, folder_id)


@router.get("/logo", responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}})
async def download_shared_logo(link_id: str, session: SessionDep) -> Response:
    scope = await get_link_scope(session, link_id)
    logo = await get_logo(session, scope.root.owner_id)
    return Response(logo.content, media_type=logo.media_type, headers=PAGE_HEADERS)
