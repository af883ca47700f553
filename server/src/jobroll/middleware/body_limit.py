"""A bound on request bodies. Starlette's own answers in plain text, not `{code, detail}`."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jobroll.config import KIBIBYTE, Settings

# The media store bounds this route's body while it streams it to disk.
PHOTO_FILE_PATH_PATTERN = re.compile(r"/photos/[^/]+/file")
LOGO_PATH = "/me/logo"
MULTIPART_OVERHEAD_BYTES = 16 * KIBIBYTE


class BodyTooLargeError(HTTPException):
    """Not an ApiError: FastAPI turns any other exception from its body parser into a 400."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, f"request body exceeds max_bytes={max_bytes}")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or PHOTO_FILE_PATH_PATTERN.fullmatch(scope["path"]):
            await self.app(scope, receive, send)
            return

        max_bytes = self.get_max_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def get_max_bytes(self, path: str) -> int:
        if path == LOGO_PATH:
            return self.settings.max_logo_bytes + MULTIPART_OVERHEAD_BYTES
        return self.settings.max_json_body_bytes
