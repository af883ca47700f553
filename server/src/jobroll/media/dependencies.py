from typing import Annotated

from fastapi import Depends, Request

from jobroll.media.store import MediaStore


async def get_media_store(request: Request) -> MediaStore:
    media_store: MediaStore = request.app.state.media_store
    return media_store


MediaStoreDep = Annotated[MediaStore, Depends(get_media_store)]
