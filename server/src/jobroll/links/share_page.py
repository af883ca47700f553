from uuid import UUID

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User
from jobroll.i18n.translator import Translator, get_translator
from jobroll.links.formatting import Formatter
from jobroll.links.grid import get_grid_page
from jobroll.links.lightbox import find_lightbox
from jobroll.links.location import PageLocation
from jobroll.links.scope import LinkUnavailableError, find_covered_folder, get_link_scope
from jobroll.links.summary import get_folder_summary
from jobroll.pages.rendering import PAGE_HEADERS, render_page


async def render_share_page(
    session: AsyncSession, translator: Translator, location: PageLocation, photo_id: UUID | None
) -> Response:
    """A subfolder or a page that no longer exists redirects to one that does."""
    scope = await get_link_scope(session, location.link_id)
    folder = await find_covered_folder(session, scope, location.folder_id)
    if folder is None:
        return RedirectResponse(location.root_url, headers=PAGE_HEADERS)
    grid = await get_grid_page(session, folder.id, location.tag, location.page_number)
    if location.page_number > 1 and not grid.photos:
        return RedirectResponse(location.build_page_url(1), headers=PAGE_HEADERS)

    owner = await session.get_one(User, folder.owner_id)
    lightbox = await find_lightbox(session, scope, location, grid, photo_id) if photo_id else None
    context = {
        "business_name": owner.business_name,
        "has_logo": owner.logo_sha256 is not None,
        "expires_at": scope.expires_at,
        "folder_name": folder.name,
        "summary": await get_folder_summary(session, scope, folder),
        "grid": grid,
        "lightbox": lightbox,
        "location": location,
        "formatter": Formatter(translator.language),
    }
    return render_page("share/page.html", translator, context)


async def handle_link_unavailable(request: Request, error: LinkUnavailableError) -> Response:
    translator = await get_translator(request)
    return render_page("share/unavailable.html", translator, {}, error.status_code)
