"""Turns every exception into an `ErrorResponse`."""

import logging

import psycopg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from waldtakt.errors import HTTP_STATUS_BY_CODE, ApiError, ErrorCode

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)
MAX_REPORTED_VALIDATION_ERRORS = 10
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def convert_validation_error(error: RequestValidationError | ValidationError) -> ApiError:
    """Name the fields without their values, which may be passwords.

    A validator selects a specific code by raising `PydanticCustomError(code, message)`.
    """
    failures = error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    detail = "; ".join(
        f"{'.'.join(map(str, failure['loc']))}: {failure['msg']}" for failure in failures
    )
    error_type = failures[0]["type"]
    code = error_type if error_type in HTTP_STATUS_BY_CODE else ErrorCode.VALIDATION_FAILED
    return ApiError(ErrorCode(code), detail)


def convert_exception(error: Exception) -> ApiError:
    """Return what a client is told about `error`, over HTTP or in a socket acknowledgement."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(code, error.detail, dict(error.headers or {}))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("Database operation failed: %s", error)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to process the request.")


def build_response(error: ApiError) -> Response:
    return Response(
        error.build_body().model_dump_json(),
        status_code=HTTP_STATUS_BY_CODE[error.code],
        headers=error.headers,
        media_type="application/json",
    )


async def handle_exception(_request: Request, error: Exception) -> Response:
    return build_response(convert_exception(error))


def register_error_handlers(api: FastAPI) -> None:
    expected_errors = (ApiError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS)
    # Starlette re-raises, and thereby logs, only what reaches the handler of `Exception`.
    for error_class in (*expected_errors, Exception):
        api.add_exception_handler(error_class, handle_exception)
