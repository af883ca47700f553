"""The routes and their OpenAPI description, which do not depend on the settings."""

import json
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from jobroll.accounts.auth_router import router as auth_router
from jobroll.accounts.router import router as account_router
from jobroll.error_handlers import ErrorResponse, register_error_handlers
from jobroll.folders.router import router as folders_router
from jobroll.health import router as health_router
from jobroll.links.public_router import router as share_page_router
from jobroll.links.router import router as links_router
from jobroll.links.scope import LinkUnavailableError
from jobroll.links.share_page import handle_link_unavailable
from jobroll.pages.rendering import RevalidatedStaticFiles
from jobroll.pages.router import router as home_page_router
from jobroll.photos.router import router as photos_router
from jobroll.sync.router import router as sync_router
from jobroll.teams.router import router as teams_router

ROUTERS = [
    health_router,
    auth_router,
    account_router,
    folders_router,
    photos_router,
    sync_router,
    links_router,
    teams_router,
    share_page_router,
    home_page_router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Jobroll",
        version=version("jobroll"),
        lifespan=lifespan,
        # The interactive docs load scripts from a CDN. The description is in openapi.json.
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(api)
    api.exception_handler(LinkUnavailableError)(handle_link_unavailable)
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", RevalidatedStaticFiles(packages=[("jobroll.pages", "static")]))
    return api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"
