"""Translation of exceptions to `{code, detail}` responses."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from jobroll.errors import ApiError
from jobroll.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 10


class ErrorResponse(Schema):
    code: str
    detail: str


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> Response:
    # A detail can quote input, and UTF-8 cannot encode a lone surrogate.
    encodable_detail = detail.encode(errors="backslashreplace").decode()
    return JSONResponse({"code": code, "detail": encodable_detail}, status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> Response:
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


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
