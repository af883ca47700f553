"""Writes in the test's own transaction, which holds their locks until it ends."""

from uuid import UUID

from jobroll.folders import service as folder_service
from jobroll.folders.schemas import FolderRequest
from jobroll.photos import service as photo_service
from jobroll.photos.schemas import PhotoRequest


async def put_uncommitted_folder(session, client, folder):
    request = FolderRequest.model_validate(folder)
    await folder_service.put_folder(session, client.user.id, UUID(folder["id"]), request)


async def put_uncommitted_photo(session, settings, client, photo):
    request = PhotoRequest.model_validate(photo)
    await photo_service.put_photo(session, settings, client.user.id, UUID(photo["id"]), request)
    await session.flush()
