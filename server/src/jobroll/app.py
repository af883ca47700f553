"""The composition root: connects the API to its settings, database and other resources."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial

from fastapi import FastAPI

from jobroll.api import create_api
from jobroll.config import Settings
from jobroll.database import create_engine, create_session_factory
from jobroll.links.service import delete_inactive_links
from jobroll.logs import configure_logging
from jobroll.media.decoders import limit_image_decoders
from jobroll.media.store import MediaStore
from jobroll.middleware.body_limit import BodyLimitMiddleware
from jobroll.middleware.request_log import RequestLogMiddleware
from jobroll.photos.cleanup import delete_orphaned_files, delete_temporary_files
from jobroll.scheduler import delete_expired_rows, schedule_cleanup
from jobroll.sync.listener import ChangeListener


def create_app(settings: Settings, media_store: MediaStore | None = None) -> FastAPI:
    limit_image_decoders(settings.max_photo_pixels)
    media_store = media_store or MediaStore(settings.media_directory)
    change_listener = ChangeListener(settings.database_url)
    engine = create_engine(settings)
    session_factory = create_session_factory(engine)
    cleanup_tasks = [
        partial(delete_expired_rows, session_factory),
        partial(delete_inactive_links, session_factory),
        partial(delete_temporary_files, media_store),
        partial(delete_orphaned_files, session_factory, media_store),
    ]

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            stack.enter_context(schedule_cleanup(settings.database_url, cleanup_tasks))
            await stack.enter_async_context(change_listener.run_background_task())
            yield

    app = create_api(manage_resources)
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.media_store = media_store
    app.state.change_listener = change_listener
    app.add_middleware(BodyLimitMiddleware, settings=settings)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    """The factory that each uvicorn worker calls."""
    settings = Settings()
    configure_logging(settings.log_level)
    return create_app(settings)
