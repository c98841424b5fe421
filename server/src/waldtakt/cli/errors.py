"""Turns expected failures into lines on stderr and exit code 1."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from waldtakt.config import Settings
from waldtakt.erp.importers.problems import InputFileError, get_failure_cause
from waldtakt.erp.upserts import RecordsRefusedError
from waldtakt.errors import ApiError


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except BrokenPipeError:
        # Typer exits quietly when a reader such as `head` stops early.
        raise
    except (ApiError, DBAPIError, InputFileError, OSError, ValidationError) as error:
        for line in describe_error(error):
            typer.echo(f"Error: {line}", err=True)
        raise typer.Exit(1) from error


def describe_error(error: Exception) -> list[str]:
    match error:
        case InputFileError():
            return error.problems
        case RecordsRefusedError():
            return [f"{problem.field_name}: {problem.cause}" for problem in error.problems]
        case ValidationError():
            return describe_validation_error(error)
        case DBAPIError(orig=UndefinedTable() | UndefinedColumn()):
            return ["The database schema is out of date; run `waldtakt db upgrade`."]
        case DBAPIError():
            return [f"The database of DATABASE_URL failed: {str(error.orig).splitlines()[0]}"]
        case _:
            return [str(error)]


def describe_validation_error(error: ValidationError) -> list[str]:
    lines = []
    for failure in error.errors():
        name = ".".join(map(str, failure["loc"])) or "value"
        if error.title == Settings.__name__:
            name = f"setting {name.upper()}"
        lines.append(f"{name}: {get_failure_cause(failure)}")
    return lines
