"""Reading time entries in the form that the API returns."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import read_rows
from waldtakt.orders.models import Order
from waldtakt.timesheets import schemas
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus
from waldtakt.timesheets.weeks import get_week_bounds

IS_FINISHED = TimeEntry.end.is_not(None) & TimeEntry.deleted_at.is_(None)
IS_RUNNING = TimeEntry.end.is_(None) & TimeEntry.deleted_at.is_(None)
# Takes the parameters of `build_week_parameters`.
IS_IN_WEEK = (TimeEntry.start >= bindparam("week_start")) & (
    TimeEntry.start < bindparam("week_end")
)

ENTRY_COLUMNS = (
    TimeEntry.id,
    TimeEntry.user_id,
    TimeEntry.order_id,
    TimeEntry.type,
    TimeEntry.machine_id,
    TimeEntry.start,
    TimeEntry.end,
    TimeEntry.break_min,
    TimeEntry.break_started_at,
    TimeEntry.duration_min,
    TimeEntry.status,
    TimeEntry.return_comment,
    TimeEntry.deleted_at.is_not(None).label("deleted"),
)
ENTRY_QUERY = (
    select(*ENTRY_COLUMNS, Order.number.label("order_number"), Order.title.label("order_title"))
    .join_from(TimeEntry, Order)
    .order_by(TimeEntry.start)
)
OWN_ENTRY_QUERY = ENTRY_QUERY.where(TimeEntry.user_id == bindparam("user_id"))
NAMED_ENTRIES_QUERY = ENTRY_QUERY.where(
    TimeEntry.id == any_(bindparam("entry_ids", type_=ARRAY(Uuid)))
)
OWN_NAMED_ENTRIES_QUERY = NAMED_ENTRIES_QUERY.where(TimeEntry.user_id == bindparam("user_id"))
WEEK_QUERY = OWN_ENTRY_QUERY.where(IS_FINISHED, IS_IN_WEEK)
RUNNING_QUERY = OWN_ENTRY_QUERY.where(IS_RUNNING)
RETURNED_QUERY = OWN_ENTRY_QUERY.where(IS_FINISHED, TimeEntry.status == TimeEntryStatus.RETURNED)


def build_week_parameters(week: str) -> dict[str, Any]:
    week_start, week_end = get_week_bounds(week)
    return {"week_start": week_start, "week_end": week_end}


async def read_entries(
    session: AsyncSession, query: Select[*tuple[Any, ...]], **parameters: Any
) -> list[schemas.TimeEntry]:
    rows = await read_rows(session, query, **parameters)
    return [schemas.TimeEntry.model_validate(row) for row in rows]


async def read_week(session: AsyncSession, user_id: UUID, week: str) -> list[schemas.TimeEntry]:
    return await read_entries(session, WEEK_QUERY, user_id=user_id, **build_week_parameters(week))


async def read_running_timer(session: AsyncSession, user_id: UUID) -> schemas.TimeEntry | None:
    entries = await read_entries(session, RUNNING_QUERY, user_id=user_id)
    return entries[0] if entries else None


async def read_returned_entries(session: AsyncSession, user_id: UUID) -> list[schemas.TimeEntry]:
    return await read_entries(session, RETURNED_QUERY, user_id=user_id)


async def read_own_entries(
    session: AsyncSession, user_id: UUID, entry_ids: Iterable[UUID]
) -> list[schemas.TimeEntry]:
    """Read the result of a write, which includes deleted entries and omits unknown ids."""
    return await read_entries(
        session, OWN_NAMED_ENTRIES_QUERY, user_id=user_id, entry_ids=list(entry_ids)
    )


async def read_own_entry(session: AsyncSession, user_id: UUID, entry_id: UUID) -> schemas.TimeEntry:
    [entry] = await read_own_entries(session, user_id, [entry_id])
    return entry


async def read_entries_by_id(
    session: AsyncSession, entry_ids: Iterable[UUID]
) -> list[schemas.TimeEntry]:
    """Read the result of a review, which has already checked who may see the entries."""
    return await read_entries(session, NAMED_ENTRIES_QUERY, entry_ids=list(entry_ids))
