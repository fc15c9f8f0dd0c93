"""Every error leaves the server as an `ErrorResponse`."""

from collections.abc import Mapping
from enum import Enum
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from chalkline.schemas import ErrorResponse

MAX_REPORTED_VALIDATION_ERRORS = 5

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The request can be retried later."},
}


class ApiError(HTTPException):
    def __init__(self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code, headers)


def get_error_code_and_message(error: HTTPException) -> tuple[str, str]:
    if isinstance(error, ApiError):
        return error.code, error.detail
    status = HTTPStatus(error.status_code)
    detail: object = error.detail
    # fastapi-users raises its error codes as the detail, alone or with a reason.
    match detail:
        case Enum(name=code):
            return code.lower(), status.phrase
        case {"code": Enum(name=code), "reason": reason}:
            return code.lower(), str(reason)
    return status.name.lower(), str(detail)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(error.status_code, *get_error_code_and_message(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        messages = [
            f"{'.'.join(map(str, entry['loc']))}: {entry['msg']}"
            for entry in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", "; ".join(messages))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Internal server error.")
