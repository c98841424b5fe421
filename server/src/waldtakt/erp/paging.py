"""Paged delta reads whose cursor loses no change.

A pass walks, by id, over the rows changed since a snapshot, and ends with the snapshot taken at
its start. A row that changes during the pass is therefore part of the next one.
"""

from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.change_cursor import Cursor, is_from_later_state, match_changes_since, read_cursor
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Order
from waldtakt.progress.models import ProgressEntry

ModelT = TypeVar("ModelT", Order, ProgressEntry)

SNAPSHOT_BEFORE_ALL_WRITES = "0:0:"
SEPARATOR = "_"
snapshot_adapter = TypeAdapter(Cursor)
pass_adapter = TypeAdapter(tuple[Cursor, Cursor, UUID])


@dataclass(frozen=True)
class ChangePage(Generic[ModelT]):
    models: list[ModelT]
    cursor: str
    has_more: bool


async def read_change_page(
    session: AsyncSession, model: type[ModelT], cursor: str | None, limit: int
) -> ChangePage[ModelT]:
    since, pass_start, last_id = _parse_cursor(cursor or SNAPSHOT_BEFORE_ALL_WRITES)
    snapshot = await read_cursor(session)
    if is_from_later_state(pass_start or since, snapshot):
        since, pass_start, last_id = SNAPSHOT_BEFORE_ALL_WRITES, None, None
    pass_start = pass_start or snapshot
    query = select(model).where(match_changes_since(model.change_xid, since)).order_by(model.id)
    if last_id is not None:
        query = query.where(model.id > last_id)
    models = list(await session.scalars(query.limit(limit + 1)))
    if len(models) <= limit:
        return ChangePage(models, pass_start, has_more=False)
    next_cursor = SEPARATOR.join([since, pass_start, str(models[limit - 1].id)])
    return ChangePage(models[:limit], next_cursor, has_more=True)


def _parse_cursor(cursor: str) -> tuple[str, str | None, UUID | None]:
    try:
        if SEPARATOR in cursor:
            return pass_adapter.validate_python(cursor.split(SEPARATOR))
        return snapshot_adapter.validate_python(cursor), None, None
    except ValueError as error:
        detail = "query.since: is not a cursor that this route returned"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail) from error
