"""Translation of exceptions to `{code, detail}` responses."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from jobroll.errors import ApiError, DatabaseUnavailableError
from jobroll.middleware.body_limit import BodyTooLargeError
from jobroll.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 10

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: str
    detail: str


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> Response:
    # A detail can quote input, and UTF-8 cannot encode a lone surrogate.
    encodable_detail = detail.encode(errors="backslashreplace").decode()
    return JSONResponse({"code": code, "detail": encodable_detail}, status_code, headers)


def build_unhandled_error_response(error: Exception) -> Response:
    is_connection_lost = isinstance(error, DBAPIError) and error.connection_invalidated
    if is_connection_lost or isinstance(error, PoolTimeoutError):
        api_error = DatabaseUnavailableError(error)
        return build_error_response(api_error.status_code, api_error.code, api_error.detail)
    return build_error_response(500, "internal_error", "see the log lines of this X-Request-ID")


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error(error.code, detail=error.detail, cause=repr(error.__cause__))
    return build_error_response(error.status_code, error.code, error.detail, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    detail = "; ".join(
        f"{'.'.join(str(part) for part in field_error['loc'])}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )
    return build_error_response(422, "validation_failed", detail)


async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
    code = HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_body_too_large(_request: Request, error: BodyTooLargeError) -> Response:
    return build_error_response(error.status_code, "body_too_large", error.detail)


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
    return build_error_response(400, "incomplete_body", "client disconnected during the request")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(BodyTooLargeError)(handle_body_too_large)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
