"""One log line for each HTTP request, and a request id on every line that it causes."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jobroll.error_handlers import build_unhandled_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                logger.exception("request_failed")
                if status_code is not None:
                    # The response has started: uvicorn must abort the connection.
                    raise
                await build_unhandled_error_response(error)(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    # The route's template, because the path of a share link is a secret.
                    route=scope["route"].path if "route" in scope else None,
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
