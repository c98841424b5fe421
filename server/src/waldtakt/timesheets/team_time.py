"""What a lead reads about the other members of their team."""

from collections import defaultdict

from sqlalchemy import any_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.accounts.schemas import Colleague
from waldtakt.config import get_settings
from waldtakt.timesheets import schemas
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus
from waldtakt.timesheets.queries import (
    ENTRY_QUERY,
    IS_FINISHED,
    IS_IN_WEEK,
    build_week_parameters,
    read_entries,
)

PREVIOUS_WORK_END = (
    select(TimeEntry.end)
    .where(TimeEntry.user_id == User.id, IS_FINISHED, TimeEntry.start < bindparam("week_start"))
    .order_by(TimeEntry.start.desc())
    .limit(1)
    .scalar_subquery()
)
is_reviewed_member = (User.team_id == bindparam("team_id")) & (User.id != bindparam("lead_id"))
MEMBERS_QUERY = (
    select(User, PREVIOUS_WORK_END).where(is_reviewed_member).order_by(User.display_name)
)
# Given a plain join, PostgreSQL reads the whole company's week instead of each member's.
member_week = ENTRY_QUERY.where(TimeEntry.user_id == User.id, IS_FINISHED, IS_IN_WEEK).lateral()
TEAM_WEEK_QUERY = (
    select(member_week)
    .join_from(User, member_week, true())
    .where(is_reviewed_member)
    .order_by(member_week.c.start)
)
# Given a join, it also reads the whole company's submitted entries.
member_ids = func.array(select(User.id).where(is_reviewed_member).scalar_subquery())
local_start = func.timezone(bindparam("time_zone"), TimeEntry.start)
SUBMITTED_WEEKS_QUERY = (
    select(
        func.to_char(local_start, 'IYYY-"W"IW').label("week"),
        func.count(TimeEntry.user_id.distinct()).label("person_count"),
    )
    .where(TimeEntry.user_id == any_(member_ids))
    .where(IS_FINISHED, TimeEntry.status == TimeEntryStatus.SUBMITTED)
    .group_by("week")
    .order_by("week")
)


async def read_team_time(
    session: AsyncSession, lead: User, week: str
) -> list[schemas.TeamMemberTime]:
    """List the other team members; a deactivated one only for a week with entries."""
    parameters = {"team_id": lead.team_id, "lead_id": lead.id, **build_week_parameters(week)}
    entries_by_user_id = defaultdict(list)
    for entry in await read_entries(session, TEAM_WEEK_QUERY, **parameters):
        entries_by_user_id[entry.user_id].append(entry)
    members = await session.execute(MEMBERS_QUERY, parameters)
    return [
        schemas.TeamMemberTime(
            user=Colleague.model_validate(member),
            last_synced_at=member.last_synced_at,
            previous_work_end=previous_work_end,
            entries=entries_by_user_id[member.id],
        )
        for member, previous_work_end in members
        if member.active or entries_by_user_id[member.id]
    ]


async def read_submitted_weeks(session: AsyncSession, lead: User) -> list[schemas.SubmittedWeek]:
    time_zone = get_settings().time_zone.key
    parameters = {"team_id": lead.team_id, "lead_id": lead.id, "time_zone": time_zone}
    rows = await session.execute(SUBMITTED_WEEKS_QUERY, parameters)
    return [schemas.SubmittedWeek(**row._asdict()) for row in rows]
