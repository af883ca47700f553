import pytest

from tests.library import create_link


@pytest.fixture
async def link(owner_client, folder):
    return await create_link(owner_client, folder)
