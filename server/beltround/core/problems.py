"""Turns every exception into an RFC 9457 problem document."""

import logging
from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from beltround.core.errors import ApiError, ErrorCode
from beltround.core.schemas import Schema
from beltround.core.security_headers import SECURITY_HEADERS

logger = logging.getLogger(__name__)

PROBLEM_MEDIA_TYPE = "application/problem+json"
FRAMEWORK_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


class Problem(Schema):
    type: str
    title: str
    status: int
    code: ErrorCode
    detail: str
    photo_ids: list[UUID] | None
    """The photos to upload again, when the code is `photo_missing`."""


def build_problem(error: ApiError) -> Problem:
    return Problem(
        type="about:blank",
        title=HTTPStatus(error.status_code).phrase,
        status=error.status_code,
        code=error.code,
        detail=error.detail,
        photo_ids=error.photo_ids,
    )


def build_problem_response(error: ApiError) -> Response:
    problem = build_problem(error)
    return Response(problem.model_dump_json(), error.status_code, error.headers, PROBLEM_MEDIA_TYPE)


def register_problem_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(OperationalError)(_handle_database_outage)
    app.exception_handler(PoolTimeoutError)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_http_error(_request: Request, error: HTTPException) -> Response:
    if isinstance(error, ApiError):
        return build_problem_response(error)
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
    response = build_problem_response(ApiError(code))
    response.headers.update(error.headers or {})
    return response


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    first_error = error.errors()[0]
    source, *field_path = first_error["loc"]
    if source == "path":
        return build_problem_response(ApiError(ErrorCode.NOT_FOUND))
    if first_error["type"] == "json_invalid":
        return build_problem_response(ApiError(ErrorCode.BAD_REQUEST))
    field_name = next((name for name in reversed(field_path) if isinstance(name, str)), "request")
    reason = first_error["msg"].removeprefix("Value error, ")
    detail = f"The value for “{field_name}” is not valid. {reason}."
    return build_problem_response(ApiError(ErrorCode.INVALID_INPUT, detail))


async def _handle_database_outage(_request: Request, error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    return build_problem_response(ApiError(ErrorCode.UNAVAILABLE))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    response = build_problem_response(ApiError(ErrorCode.INTERNAL_ERROR))
    # Starlette runs this handler outside all middleware.
    response.headers.update(SECURITY_HEADERS)
    return response
