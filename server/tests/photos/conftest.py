import pytest

from tests.library import create_photo_record


@pytest.fixture
async def record(owner_client, folder):
    """The owner's photo in `folder`, without its file."""
    return await create_photo_record(owner_client, folder)
