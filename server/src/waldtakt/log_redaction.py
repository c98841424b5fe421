"""Keeps password reset tokens, which are part of a URL path, out of the logs."""

import logging
import re

RESET_TOKEN_PATTERN = re.compile(r"(?<=/auth/reset/)\S+")


def redact_reset_token(text: str) -> str:
    return RESET_TOKEN_PATTERN.sub("[redacted]", text)


def redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_reset_token(value) if isinstance(value, str) else value for value in record.args
        )
    return True


def install_log_redaction() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_record)
