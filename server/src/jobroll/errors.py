"""Expected failures. Each becomes a `{code, detail}` response; the app translates `code`."""


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str) -> None:
        super().__init__("unauthorized", detail)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, detail: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", detail)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503


class ConcurrentChangeError(ServiceUnavailableError):
    """Another request interfered with this one, and a retry can succeed."""

    def __init__(self, detail: str) -> None:
        super().__init__("concurrent_change", f"{detail}; retry")


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self, cause: Exception) -> None:
        super().__init__(
            "database_unavailable", f"database connection failed with {type(cause).__name__}"
        )
