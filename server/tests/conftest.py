from contextlib import AsyncExitStack

import httpx
import pytest

from dev.databases import create_temporary_database
from dev.mailbox import LOOPBACK_HOST, run_mailbox
from jobroll.accounts.models import User
from jobroll.accounts.sessions import create_user_session
from jobroll.app import create_app
from jobroll.config import DatabaseSettings, Settings
from jobroll.database import Base
from jobroll.migrations.runner import migrate_database
from tests.library import add_crew, create_folder, create_photo

PUBLIC_URL = "https://jobroll.example.com"


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as database_url:
        await migrate_database(DatabaseSettings(database_url=database_url))
        yield database_url


@pytest.fixture
async def mailbox():
    async with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def settings(database_url, mailbox, tmp_path):
    """The app reads limits on each request, so a test can assign a lower one."""
    return Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=5,
        media_directory=tmp_path / "media",
        public_url=PUBLIC_URL,
        smtp_host=LOOPBACK_HOST,
        smtp_port=mailbox.smtp_port,
        smtp_security="none",
        mail_from="Jobroll <jobroll@example.com>",
    )


@pytest.fixture
async def app(settings):
    """A started app. Its tables are emptied after the test."""
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.session_factory.begin() as session:
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def create_client(app):
    """Return a function that creates a client without a session."""
    async with AsyncExitStack() as stack:

        async def create_client(ip_address="127.0.0.1"):
            transport = httpx.ASGITransport(app, client=(ip_address, 50000))
            client = httpx.AsyncClient(transport=transport, base_url=PUBLIC_URL)
            return await stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def client(create_client):
    return await create_client()


@pytest.fixture
def create_user_client(create_client, session_factory):
    """Return a function that creates a user and a signed-in client, with the user in `.user`."""

    async def create_user_client(email, display_name="Test User"):
        user = User(email=email, display_name=display_name)
        async with session_factory.begin() as session:
            session.add(user)
            await session.flush()
            session_token = await create_user_session(session, user.id)
        client = await create_client()
        client.headers["Authorization"] = f"Bearer {session_token}"
        client.user = user
        client.session_token = session_token
        return client

    return create_user_client


@pytest.fixture
async def owner_client(create_user_client):
    return await create_user_client("owner@example.com", "Olivia Owner")


@pytest.fixture
async def stranger_client(create_user_client):
    return await create_user_client("stranger@example.com", "Sam Stranger")


@pytest.fixture
async def crew_client(create_user_client, session_factory, folder):
    """An active member of `folder`."""
    client = await create_user_client("crew@example.com", "Carl Crew")
    await add_crew(session_factory, folder, client)
    return client


@pytest.fixture
async def folder(owner_client):
    return await create_folder(owner_client)


@pytest.fixture
async def photo(owner_client, folder):
    """The owner's uploaded photo in `folder`."""
    return await create_photo(owner_client, folder)


@pytest.fixture
def media_store(app):
    return app.state.media_store
