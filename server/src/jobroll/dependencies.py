"""Route parameters for the objects that `create_app` stores in `app.state`.

The getters are coroutines because FastAPI runs a plain function in its thread pool.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from jobroll.config import Settings
from jobroll.database import SessionFactory


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


SettingsDep = Annotated[Settings, Depends(get_settings)]
EngineDep = Annotated[AsyncEngine, Depends(get_engine)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_transaction(session_factory: SessionFactoryDep) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# scope="function" commits and releases the connection before the response starts.
SessionDep = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
