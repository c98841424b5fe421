from typing import Annotated

from fastapi import APIRouter, Query

from waldtakt.erp.accounts import get_user
from waldtakt.erp.periods import ALL_DATES, Period
from waldtakt.erp.routes.authentication import AuthenticatedKey, ErpRoute
from waldtakt.erp.schemas import ErpTimeEntry, ErpTimerStop, ErpTimeSubmission
from waldtakt.erp.time_entries import EntryFilter, list_entries, serialize_entries
from waldtakt.schemas import Date
from waldtakt.timesheets import closeout, review
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import TimeEntryStatus
from waldtakt.timesheets.schemas import TimeApproval, TimeReturn
from waldtakt.transactions import RequestSession

router = APIRouter(prefix="/time-entries", route_class=ErpRoute)


@router.get("")
async def list_erp_time_entries(
    session: RequestSession,
    start_date: Annotated[Date, Query(alias="startDate")] = ALL_DATES.start_date,
    end_date: Annotated[Date, Query(alias="endDate")] = ALL_DATES.end_date,
    status: TimeEntryStatus | None = None,
) -> list[ErpTimeEntry]:
    """The entries that start on these local dates, inclusive. A running timer has no `end`."""
    return await list_entries(session, EntryFilter(Period(start_date, end_date), status))


@router.post("/approve")
async def approve_erp_time_entries(
    session: RequestSession, key: AuthenticatedKey, body: TimeApproval
) -> list[ErpTimeEntry]:
    """The key's name is recorded as the approver."""
    entries = await review.approve_entries(session, Actor.from_office(key.name), body.entry_ids)
    return await serialize_entries(session, entries)


@router.post("/return")
async def return_erp_time_entries(
    session: RequestSession, key: AuthenticatedKey, body: TimeReturn
) -> list[ErpTimeEntry]:
    actor = Actor.from_office(key.name)
    entries = await review.return_entries(session, actor, body.entry_ids, body.comment)
    return await serialize_entries(session, entries)


@router.post("/stop")
async def stop_erp_timer(
    session: RequestSession, key: AuthenticatedKey, body: ErpTimerStop
) -> ErpTimeEntry:
    """Stops the running timer of a deactivated user."""
    user = await get_user(session, body.personnel_number)
    timer = await closeout.stop_timer_of_inactive_user(
        session, Actor.from_office(key.name), user.id, body.end, body.break_min
    )
    [entry] = await serialize_entries(session, [timer])
    return entry


@router.post("/submit")
async def submit_erp_time_entries(
    session: RequestSession, key: AuthenticatedKey, body: ErpTimeSubmission
) -> list[ErpTimeEntry]:
    """Submits all draft and returned entries of a deactivated user."""
    user = await get_user(session, body.personnel_number)
    actor = Actor.from_office(key.name)
    entries = await closeout.submit_entries_of_inactive_user(session, actor, user.id)
    return await serialize_entries(session, entries)
