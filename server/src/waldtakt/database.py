"""The declarative base and the connection pool."""

from collections.abc import Iterable
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Any

from pydantic_core import from_json
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Numeric,
    SQLColumnExpression,
    Text,
    any_,
    event,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from waldtakt.config import get_settings

POOL_SIZE = 16
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# The default page cost of 4 models a spinning disk, and makes the planner scan every assignment.
SESSION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(18, 4),
            dict[str, Any]: JSONB(none_as_null=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def match_any(column: SQLColumnExpression[Any], values: Iterable[Any]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`. Unlike `in_`, it is not limited to 65,535 values."""
    array: ColumnElement[Any] = literal(list(values), ARRAY(column.label(None).type))
    return column == any_(array)


async def read_rows(
    session: AsyncSession, statement: Executable, **parameters: Any
) -> list[dict[str, Any]]:
    """Return the rows as dicts, without flushing `session`.

    A schema validates a dict several times faster than an ORM object, so long lists use this.
    """
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def hide_row_values(context: ExceptionContext) -> None:
    """Remove the DETAIL of a constraint violation, in which PostgreSQL quotes the row."""
    if isinstance(context.sqlalchemy_exception, IntegrityError):
        for error in (context.original_exception, context.sqlalchemy_exception):
            error.args = (error.args[0].partition("\n")[0],)


def create_engine() -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(get_settings().database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        json_deserializer=from_json,
        # Parameters include password hashes and message texts, and errors are logged.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    )
    event.listen(engine.sync_engine, "handle_error", hide_row_values)
    return engine


@cache
def get_engine() -> AsyncEngine:
    """Return the pool of the server process. It is bound to the first event loop that uses it."""
    return create_engine()


def create_session(engine: AsyncEngine | None = None) -> AsyncSession:
    return AsyncSession(engine or get_engine(), expire_on_commit=False)
