from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from jobroll.dependencies import SettingsDep
from jobroll.i18n.translator import TranslatorDep
from jobroll.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/")
async def get_home_page(settings: SettingsDep, translator: TranslatorDep) -> HTMLResponse:
    """Every mail names the server's host, which mail clients turn into a link to this page."""
    return render_page("home.html", translator, {"public_url": settings.public_url})
