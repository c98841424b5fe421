from uuid import UUID

from fastapi import APIRouter

from waldtakt.accounts.dependencies import AuthenticatedUser, LockedUser
from waldtakt.timesheets import queries, review, schemas, service, split
from waldtakt.timesheets.weeks import Week
from waldtakt.transactions import RequestSession

router = APIRouter(prefix="/time-entries", tags=["timesheets"])


@router.get("")
async def list_time_entries(
    session: RequestSession, user: AuthenticatedUser, week: Week
) -> list[schemas.TimeEntry]:
    """List the finished entries that start in `week`, such as 2027-W02."""
    return await queries.read_week(session, user.id, week)


@router.post("")
async def create_time_entry(
    session: RequestSession, user: LockedUser, body: schemas.TimeEntryCreate
) -> schemas.TimeEntry:
    return await service.create_entry(session, user, body)


@router.get("/running")
async def get_running_timer(
    session: RequestSession, user: AuthenticatedUser
) -> schemas.TimeEntry | None:
    return await queries.read_running_timer(session, user.id)


@router.get("/returned")
async def list_returned_time_entries(
    session: RequestSession, user: AuthenticatedUser
) -> list[schemas.TimeEntry]:
    return await queries.read_returned_entries(session, user.id)


@router.post("/submit-week")
async def submit_week(
    session: RequestSession, user: LockedUser, body: schemas.WeekSubmission
) -> list[schemas.TimeEntry]:
    """Submit the named entries, skipping any that is not an editable, finished entry of `week`."""
    await review.submit_week(session, user, body)
    return await queries.read_own_entries(session, user.id, body.entry_ids)


@router.patch("/{entry_id}")
async def update_time_entry(
    session: RequestSession, user: LockedUser, entry_id: UUID, body: schemas.TimeEntryUpdate
) -> schemas.TimeEntry:
    await service.update_entry(session, user, entry_id, body)
    return await queries.read_own_entry(session, user.id, entry_id)


@router.delete("/{entry_id}")
async def delete_time_entry(
    session: RequestSession, user: LockedUser, entry_id: UUID
) -> schemas.TimeEntry:
    await service.delete_entry(session, user, entry_id)
    return await queries.read_own_entry(session, user.id, entry_id)


@router.post("/{entry_id}/stop")
async def stop_timer(
    session: RequestSession, user: LockedUser, entry_id: UUID, body: schemas.TimerStop
) -> schemas.TimeEntry:
    await service.stop_timer(session, user, entry_id, body)
    return await queries.read_own_entry(session, user.id, entry_id)


@router.post("/{entry_id}/split")
async def split_time_entry(
    session: RequestSession, user: LockedUser, entry_id: UUID, body: schemas.TimeEntrySplit
) -> list[schemas.TimeEntry]:
    """Split a Work entry around a new Machine entry, and return every entry that changed."""
    await split.split_entry(session, user, entry_id, body)
    part_ids = [entry_id, body.machine_entry_id, body.trailing_entry_id]
    return await queries.read_own_entries(session, user.id, part_ids)
