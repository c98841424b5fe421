"""Splitting a Work entry around a Machine entry."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.mutations import record_mutation
from waldtakt.realtime import announce_change
from waldtakt.timesheets import schemas
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import TimeEntry, TimeEntryType
from waldtakt.timesheets.rules import Interval, check_editable, check_times
from waldtakt.timesheets.service import (
    book_on_order,
    check_not_deleted,
    get_own_entry,
    save_entry,
)


def divide_interval(work: TimeEntry, body: schemas.TimeEntrySplit) -> list[Interval]:
    """Return the leading, machine and trailing intervals. The outer two may be empty."""
    if work.type != TimeEntryType.WORK or work.end is None:
        raise ApiError(ErrorCode.TIME_ENTRY_SPLIT_INVALID, "Only a finished Work entry is split.")
    if not work.start <= body.start < body.end <= work.end:
        raise ApiError(
            ErrorCode.TIME_ENTRY_SPLIT_INVALID, "start and end must lie inside the Work entry."
        )
    return [
        Interval(work.start, body.start),
        Interval(body.start, body.end),
        Interval(body.end, work.end),
    ]


def build_parts(work: TimeEntry, body: schemas.TimeEntrySplit) -> list[TimeEntry]:
    """Return the entries to which the three intervals belong, starting with `work` itself."""
    machine_part = TimeEntry(
        id=body.machine_entry_id,
        user_id=work.user_id,
        order_id=body.order_id,
        type=TimeEntryType.MACHINE,
        machine_id=body.machine_id,
    )
    trailing_part = TimeEntry(
        id=body.trailing_entry_id,
        user_id=work.user_id,
        order_id=work.order_id,
        type=work.type,
        status=work.status,
        return_comment=work.return_comment,
    )
    return [work, machine_part, trailing_part]


async def split_entry(
    session: AsyncSession, user: User, entry_id: UUID, body: schemas.TimeEntrySplit
) -> None:
    work = await get_own_entry(session, user, entry_id)
    if not await record_mutation(session, user.id, body.mutation_id):
        return
    check_not_deleted(work)
    check_editable(work)
    if len({work.id, body.machine_entry_id, body.trailing_entry_id}) < 3:
        raise ApiError(ErrorCode.ID_CONFLICT, "machineEntryId and trailingEntryId must be new.")
    intervals = divide_interval(work, body)
    await book_on_order(session, user, body.order_id)
    break_min = work.break_min
    longest_interval = max(intervals, key=lambda interval: interval.elapsed_min)
    # The original shrinks first, which frees its interval for the new entries.
    for part, interval in zip(build_parts(work, body), intervals, strict=True):
        if interval.elapsed_min > 0:
            part.start, part.end = interval.start, interval.end
            part.break_min = break_min if interval is longest_interval else 0
            check_times(part.start, part.end, part.break_min)
        elif part is work:
            work.deleted_at = get_current_time()
        else:
            continue
        await save_entry(session, Actor.from_user(user), part)
    announce_change(session, "timeEntries", [user.id])
