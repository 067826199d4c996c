"""Renders every failure of the API as one JSON shape."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from redis import RedisError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from waylark.core.errors import InvalidFieldError, PayloadTooLargeError, WaylarkError
from waylark.core.schemas import ApiModel

logger = structlog.get_logger()

# PostgreSQL or Redis is down or overloaded, or the transaction lost a deadlock: worth a retry.
TRANSIENT_ERRORS = (exc.OperationalError, exc.TimeoutError, RedisError, StorageError)


class FieldError(ApiModel):
    path: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError] | None = None


def render_error(
    status_code: int, code: str, message: str, fields: list[FieldError] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(WaylarkError)
    async def handle_expected_error(_request: Request, error: WaylarkError) -> JSONResponse:
        fields = None
        if isinstance(error, InvalidFieldError):
            fields = [FieldError(path=error.field_name, code=error.code, message=error.message)]
        return render_error(error.status_code, error.code, error.message, fields)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's own handler echoes the rejected input, which can be a password.
        fields = [
            FieldError(path=str(item["loc"][-1]), code=item["type"], message=item["msg"])
            for item in error.errors()[:20]
        ]
        return render_error(422, "invalid_input", "request is invalid", fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == PayloadTooLargeError.status_code
        code = PayloadTooLargeError.code if is_too_large else WaylarkError.code
        response = render_error(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    async def handle_transient_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("service_unavailable", error_type=type(error).__name__)
        return render_error(503, "service_unavailable", "a backing service is unavailable")

    for error_type in TRANSIENT_ERRORS:
        app.add_exception_handler(error_type, handle_transient_error)
