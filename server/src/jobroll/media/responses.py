"""HTTP responses for stored files, with ETag and Range."""

from urllib.parse import quote

from fastapi import Request, Response
from fastapi.responses import FileResponse
from starlette.types import Receive, Scope, Send

from jobroll.config import MEBIBYTE
from jobroll.media.renditions import RenditionSize
from jobroll.media.store import MediaStore, StoredFile, StoredFileNotFoundError

# Each chunk is a round trip to a thread. Starlette's default is 64 KiB.
DOWNLOAD_CHUNK_BYTES = MEBIBYTE
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}


class JpegFileResponse(FileResponse):
    chunk_size = DOWNLOAD_CHUNK_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RuntimeError as error:
            # Starlette's error for a file that was deleted after the route returned.
            if isinstance(error.__context__, FileNotFoundError):
                raise StoredFileNotFoundError from error
            raise


def build_attachment_header(file_name: str) -> str:
    return f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"


async def build_file_response(
    request: Request, media_store: MediaStore, file: StoredFile, size: RenditionSize | None
) -> Response:
    etag = f'"{file.sha256}-{size}"' if size else f'"{file.sha256}"'
    # With no-cache a client revalidates each use, so access is checked each time.
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    path = await media_store.get_file(file.cloud_path, size)
    if size is RenditionSize.THUMBNAIL:
        # Reading some 20 KB blocks the event loop for less time than a handoff to a thread does.
        try:
            content = path.read_bytes()
        except FileNotFoundError as error:
            raise StoredFileNotFoundError from error
        return Response(content, headers=headers, media_type="image/jpeg")
    return JpegFileResponse(path, headers=headers, media_type="image/jpeg")
