"""The composition root: connects the API to its settings, database and other resources."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from jobroll.api import create_api
from jobroll.config import Settings
from jobroll.database import create_engine, create_session_factory


def create_app(settings: Settings) -> FastAPI:
    engine = create_engine(settings)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            yield

    app = create_api(manage_resources)
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    return app


def create_production_app() -> FastAPI:
    """The factory that each uvicorn worker calls."""
    return create_app(Settings())
