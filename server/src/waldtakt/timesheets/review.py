"""Submitting entries, and their review by a lead or the office."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Role, User
from waldtakt.database import get_current_time, match_any
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.mutations import record_mutation
from waldtakt.realtime import announce_change
from waldtakt.timesheets import schemas
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus
from waldtakt.timesheets.queries import (
    IS_FINISHED,
)
from waldtakt.timesheets.rules import EDITABLE_STATUSES
from waldtakt.timesheets.weeks import get_week_bounds


async def change_status(
    session: AsyncSession, actor: Actor, entries: Sequence[TimeEntry], **fields: Any
) -> None:
    """Set `fields` on the entries, and notify their authors and the leads of their teams."""
    statement = (
        update(TimeEntry)
        .where(match_any(TimeEntry.id, (entry.id for entry in entries)))
        .values(changed_by=actor.identifier, **fields)
        .returning(TimeEntry)
        .execution_options(populate_existing=True)
    )
    entries = (await session.scalars(statement)).all()
    author_ids = {entry.user_id for entry in entries}
    team_ids = select(User.team_id).where(match_any(User.id, author_ids))
    lead_ids = await session.scalars(
        select(User.id).where(User.role == Role.LEAD, User.team_id.in_(team_ids))
    )
    announce_change(session, "timeEntries", author_ids)
    announce_change(session, "teamTime", lead_ids)


async def submit_entries(
    session: AsyncSession, actor: Actor, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[TimeEntry]:
    """Submit the matching editable entries of the locked user; a running timer is skipped."""
    query = select(TimeEntry).where(
        TimeEntry.user_id == user_id, IS_FINISHED, TimeEntry.status.in_(EDITABLE_STATUSES)
    )
    entries = (await session.scalars(query.where(*conditions).order_by(TimeEntry.start))).all()
    await change_status(
        session, actor, entries, status=TimeEntryStatus.SUBMITTED, return_comment=None
    )
    return entries


async def submit_week(session: AsyncSession, user: User, body: schemas.WeekSubmission) -> None:
    if not await record_mutation(session, user.id, body.mutation_id):
        return
    week_start, week_end = get_week_bounds(body.week)
    await submit_entries(
        session,
        Actor.from_user(user),
        user.id,
        match_any(TimeEntry.id, body.entry_ids),
        TimeEntry.start >= week_start,
        TimeEntry.start < week_end,
    )


async def lock_reviewable_entries(
    session: AsyncSession, actor: Actor, entry_ids: Collection[UUID]
) -> Sequence[TimeEntry]:
    """Load all of the entries with their authors locked. A lead sees only their own team."""
    is_requested = match_any(TimeEntry.id, entry_ids) & TimeEntry.deleted_at.is_(None)
    authors = select(User.id).where(User.id.in_(select(TimeEntry.user_id).where(is_requested)))
    if actor.user is not None:
        authors = authors.where(User.team_id == actor.user.team_id)
    locking_query = authors.order_by(User.id).with_for_update(key_share=True)
    author_ids = set(await session.scalars(locking_query))
    if actor.user is not None and actor.user.id in author_ids:
        raise ApiError(ErrorCode.FORBIDDEN, "A lead cannot review their own entries.")
    query = select(TimeEntry).where(is_requested, match_any(TimeEntry.user_id, author_ids))
    entries = (
        await session.scalars(
            query.order_by(TimeEntry.start).execution_options(populate_existing=True)
        )
    ).all()
    if missing_ids := set(entry_ids) - {entry.id for entry in entries}:
        raise ApiError(ErrorCode.NOT_FOUND, f"Time entry {min(missing_ids)} was not found.")
    return entries


async def review_entries(
    session: AsyncSession,
    actor: Actor,
    entry_ids: Collection[UUID],
    status: TimeEntryStatus,
    **fields: Any,
) -> Sequence[TimeEntry]:
    """Review all of the entries or none. One that already has `status` is left as it is."""
    entries = await lock_reviewable_entries(session, actor, entry_ids)
    pending_entries = [entry for entry in entries if entry.status != status]
    for entry in pending_entries:
        if entry.status != TimeEntryStatus.SUBMITTED:
            raise ApiError(
                ErrorCode.TIME_ENTRY_NOT_SUBMITTED,
                f"Time entry {entry.id} has the status '{entry.status}'.",
            )
    await change_status(session, actor, pending_entries, status=status, **fields)
    return entries


async def approve_entries(
    session: AsyncSession, actor: Actor, entry_ids: Collection[UUID]
) -> Sequence[TimeEntry]:
    return await review_entries(
        session,
        actor,
        entry_ids,
        TimeEntryStatus.APPROVED,
        approved_by=actor.name,
        approved_at=get_current_time(),
    )


async def return_entries(
    session: AsyncSession, actor: Actor, entry_ids: Collection[UUID], comment: str
) -> Sequence[TimeEntry]:
    return await review_entries(
        session, actor, entry_ids, TimeEntryStatus.RETURNED, return_comment=comment
    )
