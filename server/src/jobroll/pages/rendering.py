"""HTML pages for browsers. They load nothing from another host."""

from collections.abc import Mapping

from fastapi import Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from jobroll.i18n.translator import Translator
from jobroll.templating import create_template_environment, render_template

PAGE_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; script-src 'self'; "
        "connect-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

environment = create_template_environment("jobroll.pages")


def render_page(
    template_name: str,
    translator: Translator,
    context: Mapping[str, object],
    status_code: int = 200,
) -> HTMLResponse:
    html = render_template(environment, template_name, translator, context)
    return HTMLResponse(html, status_code, PAGE_HEADERS | {"Vary": "Accept-Language"})


class RevalidatedStaticFiles(StaticFiles):
    """Makes browsers check the ETag, so that a new page never gets a cached, old stylesheet."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response
