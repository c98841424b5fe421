from fastapi import APIRouter

from waldtakt.accounts.dependencies import AuthenticatedLead
from waldtakt.timesheets import queries, review, schemas, team_time
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.weeks import Week
from waldtakt.transactions import RequestSession

router = APIRouter(prefix="/team/time", tags=["timesheets"])


@router.get("")
async def list_team_time(
    session: RequestSession, lead: AuthenticatedLead, week: Week
) -> list[schemas.TeamMemberTime]:
    return await team_time.read_team_time(session, lead, week)


@router.get("/submitted-weeks")
async def list_submitted_weeks(
    session: RequestSession, lead: AuthenticatedLead
) -> list[schemas.SubmittedWeek]:
    """List the weeks with entries that wait for this lead's review, oldest first."""
    return await team_time.read_submitted_weeks(session, lead)


@router.post("/approve")
async def approve_team_time(
    session: RequestSession, lead: AuthenticatedLead, body: schemas.TimeApproval
) -> list[schemas.TimeEntry]:
    await review.approve_entries(session, Actor.from_user(lead), body.entry_ids)
    return await queries.read_entries_by_id(session, body.entry_ids)


@router.post("/return")
async def return_team_time(
    session: RequestSession, lead: AuthenticatedLead, body: schemas.TimeReturn
) -> list[schemas.TimeEntry]:
    await review.return_entries(session, Actor.from_user(lead), body.entry_ids, body.comment)
    return await queries.read_entries_by_id(session, body.entry_ids)
