"""A user's writes to their own entries.

Every write holds the lock on its user's row. Without it, concurrent overlapping writes deadlock
in the exclusion constraint, and a replay could overtake the request that it repeats.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError, ErrorCode, translate_constraint_violations
from waldtakt.mutations import record_mutation
from waldtakt.orders.models import Order, OrderStatus
from waldtakt.orders.service import start_order
from waldtakt.orders.visibility import (
    OrderNotFoundError,
    check_ever_assigned,
    select_ever_assigned_order_ids,
)
from waldtakt.realtime import announce_change
from waldtakt.timesheets import schemas
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import OVERLAP_CONSTRAINT, RUNNING_TIMER_INDEX, TimeEntry
from waldtakt.timesheets.queries import ENTRY_COLUMNS, read_own_entries
from waldtakt.timesheets.rules import check_editable, check_times, resolve_machine_id

ID_CONFLICT = (ErrorCode.ID_CONFLICT, "id belongs to another time entry.")
ERROR_BY_CONSTRAINT = {
    OVERLAP_CONSTRAINT: (ErrorCode.TIME_ENTRY_OVERLAP, "Overlaps an existing entry"),
    RUNNING_TIMER_INDEX: (ErrorCode.TIMER_ALREADY_RUNNING, "Another timer is running."),
    "pk_time_entries": ID_CONFLICT,
    "fk_time_entries_machine_id": (ErrorCode.NOT_FOUND, "machineId was not found."),
}

# Creating an entry is the most frequent write, so its two statements are built once and bypass
# the ORM session.
CREATION_CHECK_QUERY = select(
    Order.number,
    Order.title,
    Order.status,
    exists().where(TimeEntry.id == bindparam("entry_id")).label("is_id_in_use"),
).where(
    Order.id == bindparam("order_id"),
    Order.id.in_(select_ever_assigned_order_ids(bindparam("user_id"))),
)
INSERT_STATEMENT = insert(TimeEntry).returning(*ENTRY_COLUMNS).execution_options(dml_strategy="raw")


async def save_entry(session: AsyncSession, actor: Actor, entry: TimeEntry) -> None:
    entry.changed_by = actor.identifier
    session.add(entry)
    with translate_constraint_violations(ERROR_BY_CONSTRAINT):
        await session.flush()


async def get_own_entry(session: AsyncSession, user: User, entry_id: UUID) -> TimeEntry:
    entry = await session.get(TimeEntry, entry_id)
    if entry is None or entry.user_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Time entry {entry_id} was not found.")
    return entry


def check_not_deleted(entry: TimeEntry) -> None:
    if entry.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Time entry {entry.id} was deleted.")


def check_running(entry: TimeEntry) -> None:
    if entry.end is not None or entry.deleted_at is not None:
        raise ApiError(ErrorCode.TIMER_ALREADY_STOPPED, f"Timer {entry.id} is not running.")


async def book_on_order(session: AsyncSession, user: User, order_id: UUID) -> None:
    await check_ever_assigned(session, user.id, order_id)
    await start_order(session, order_id)


async def create_entry(
    session: AsyncSession, user: User, body: schemas.TimeEntryCreate
) -> schemas.TimeEntry:
    connection = await session.connection()
    parameters = {"entry_id": body.id, "order_id": body.order_id, "user_id": user.id}
    order = (await connection.execute(CREATION_CHECK_QUERY, parameters)).first()
    if order is None or order.is_id_in_use:
        if replayed_entries := await read_own_entries(session, user.id, [body.id]):
            return replayed_entries[0]
        if order is None:
            raise OrderNotFoundError(body.order_id)
        raise ApiError(*ID_CONFLICT)
    check_times(body.start, body.end, body.break_min)
    values = dict(body) | {
        "machine_id": resolve_machine_id(body.type, body.machine_id),
        "user_id": user.id,
        "changed_by": Actor.from_user(user).identifier,
    }
    with translate_constraint_violations(ERROR_BY_CONSTRAINT):
        row = (await connection.execute(INSERT_STATEMENT, values)).one()
    if order.status == OrderStatus.OPEN:
        await start_order(session, body.order_id)
    announce_change(session, "timeEntries", [user.id], body.id)
    return schemas.TimeEntry(**row._asdict(), order_number=order.number, order_title=order.title)


async def update_entry(
    session: AsyncSession, user: User, entry_id: UUID, body: schemas.TimeEntryUpdate
) -> None:
    entry = await get_own_entry(session, user, entry_id)
    if not await record_mutation(session, user.id, body.mutation_id):
        return
    if "break_started_at" in body.model_fields_set:
        check_running(entry)
    check_not_deleted(entry)
    check_editable(entry)
    if body.order_id is not None and body.order_id != entry.order_id:
        await book_on_order(session, user, body.order_id)
    for name in body.model_fields_set - {"mutation_id"}:
        setattr(entry, name, getattr(body, name))
    check_times(entry.start, entry.end, entry.break_min)
    entry.machine_id = resolve_machine_id(entry.type, entry.machine_id)
    if entry.end is not None:
        entry.break_started_at = None
    await save_entry(session, Actor.from_user(user), entry)
    announce_change(session, "timeEntries", [user.id], entry.id)


async def delete_entry(session: AsyncSession, user: User, entry_id: UUID) -> None:
    entry = await get_own_entry(session, user, entry_id)
    if entry.deleted_at is not None:
        return
    check_editable(entry)
    entry.deleted_at = get_current_time()
    await save_entry(session, Actor.from_user(user), entry)
    announce_change(session, "timeEntries", [user.id], entry.id)


async def finish_timer(
    session: AsyncSession, actor: Actor, timer: TimeEntry, end: datetime, break_min: int
) -> None:
    """Stop `timer` at `end`. Stopping within the start minute leaves no entry."""
    timer.break_started_at = None
    if end == timer.start:
        timer.deleted_at = get_current_time()
    else:
        check_times(timer.start, end, break_min)
        timer.end = end
        timer.break_min = break_min
    await save_entry(session, actor, timer)
    announce_change(session, "timeEntries", [timer.user_id], timer.id)


async def stop_timer(
    session: AsyncSession, user: User, entry_id: UUID, body: schemas.TimerStop
) -> None:
    timer = await get_own_entry(session, user, entry_id)
    if not await record_mutation(session, user.id, body.mutation_id):
        return
    check_running(timer)
    timer.start = body.start or timer.start
    await finish_timer(session, Actor.from_user(user), timer, body.end, body.break_min)
