"""The office finishes the entries of a deactivated user, who can no longer do it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.schemas import convert_to_utc
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import TimeEntry
from waldtakt.timesheets.queries import IS_RUNNING
from waldtakt.timesheets.review import submit_entries
from waldtakt.timesheets.rules import Interval
from waldtakt.timesheets.schemas import truncate_to_minute
from waldtakt.timesheets.service import finish_timer


async def lock_inactive_user(session: AsyncSession, user_id: UUID) -> None:
    is_active = await session.scalar(
        select(User.active).where(User.id == user_id).with_for_update(key_share=True)
    )
    if is_active is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} was not found.")
    if is_active:
        raise ApiError(
            ErrorCode.FORBIDDEN, "The office can stop and submit only for a deactivated user."
        )


async def stop_timer_of_inactive_user(
    session: AsyncSession, actor: Actor, user_id: UUID, end: datetime, break_min: int | None
) -> TimeEntry:
    """Stop the user's timer at `end`. A `break_min` of None keeps the recorded break."""
    await lock_inactive_user(session, user_id)
    timer = await session.scalar(select(TimeEntry).where(TimeEntry.user_id == user_id, IS_RUNNING))
    if timer is None:
        raise ApiError(ErrorCode.TIMER_ALREADY_STOPPED, "The user has no running timer.")
    end = truncate_to_minute(convert_to_utc(end))
    if break_min is None:
        open_break = Interval(timer.break_started_at or end, end)
        break_min = timer.break_min + max(0, open_break.elapsed_min)
    await finish_timer(session, actor, timer, end, break_min)
    return timer


async def submit_entries_of_inactive_user(
    session: AsyncSession, actor: Actor, user_id: UUID
) -> Sequence[TimeEntry]:
    """Submit all of the user's draft and returned entries."""
    await lock_inactive_user(session, user_id)
    return await submit_entries(session, actor, user_id)
