"""Error codes and the exception that carries one."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from enum import StrEnum, auto

import psycopg
from sqlalchemy.exc import IntegrityError

from waldtakt.schemas import Schema


class ErrorCode(StrEnum):
    WRONG_PASSWORD = auto()
    SIGN_IN_FAILED = auto()
    UNAUTHORIZED = auto()
    INACTIVE = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ID_CONFLICT = auto()
    ALREADY_APPLIED = auto()
    STALE_REV = auto()
    INVALID_STATUS_TRANSITION = auto()
    PROGRESS_IS_COMPUTED = auto()
    TIME_ENTRY_OVERLAP = auto()
    TIME_ENTRY_LOCKED = auto()
    TIME_ENTRY_NOT_SUBMITTED = auto()
    TIMER_ALREADY_RUNNING = auto()
    TIMER_ALREADY_STOPPED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    WEAK_PASSWORD = auto()
    PASSWORD_UNCHANGED = auto()
    UNKNOWN_ASSIGNEE = auto()
    INVALID_IMAGE = auto()
    INVALID_PHOTO_URL = auto()
    TIME_ENTRY_END_BEFORE_START = auto()
    TIME_ENTRY_TOO_LONG = auto()
    TIME_ENTRY_BREAK_INVALID = auto()
    MACHINE_REQUIRED = auto()
    TIME_ENTRY_SPLIT_INVALID = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.WRONG_PASSWORD: 400,
    ErrorCode.SIGN_IN_FAILED: 401,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INACTIVE: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.ALREADY_APPLIED: 409,
    ErrorCode.STALE_REV: 409,
    ErrorCode.INVALID_STATUS_TRANSITION: 409,
    ErrorCode.PROGRESS_IS_COMPUTED: 409,
    ErrorCode.TIME_ENTRY_OVERLAP: 409,
    ErrorCode.TIME_ENTRY_LOCKED: 409,
    ErrorCode.TIME_ENTRY_NOT_SUBMITTED: 409,
    ErrorCode.TIMER_ALREADY_RUNNING: 409,
    ErrorCode.TIMER_ALREADY_STOPPED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.WEAK_PASSWORD: 422,
    ErrorCode.PASSWORD_UNCHANGED: 422,
    ErrorCode.UNKNOWN_ASSIGNEE: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.INVALID_PHOTO_URL: 422,
    ErrorCode.TIME_ENTRY_END_BEFORE_START: 422,
    ErrorCode.TIME_ENTRY_TOO_LONG: 422,
    ErrorCode.TIME_ENTRY_BREAK_INVALID: 422,
    ErrorCode.MACHINE_REQUIRED: 422,
    ErrorCode.TIME_ENTRY_SPLIT_INVALID: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """A refusal. The app translates `code`; `detail` is for developers and the office."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, detail=self.detail)


@contextmanager
def translate_constraint_violations(
    error_by_constraint: Mapping[str, tuple[ErrorCode, str]],
) -> Iterator[None]:
    """Raise the `ApiError` that belongs to the name of a violated constraint."""
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        name = cause.diag.constraint_name if isinstance(cause, psycopg.Error) else None
        if name is None or name not in error_by_constraint:
            raise
        raise ApiError(*error_by_constraint[name]) from error
