from fastapi import APIRouter, Request
from sqlalchemy import bindparam, select

from waldtakt.accounts import schemas, service, sessions
from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.accounts.models import Machine, User
from waldtakt.accounts.rate_limits import limit_sign_in
from waldtakt.database import read_rows
from waldtakt.schemas import EmptyResponse
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["accounts"])

# Built once, because its aliases take longer to construct than the query takes to run.
COLLEAGUES_QUERY = service.select_colleagues(bindparam("user_id")).order_by(User.display_name)
MACHINES_QUERY = select(Machine).order_by(Machine.name)


@router.post("/auth/login")
async def sign_in(
    request: Request, session: RequestSession, body: schemas.LoginRequest
) -> schemas.LoginResponse:
    async with limit_sign_in(request, body.email):
        user = await service.verify_credentials(session, body.email, body.password)
    tokens = sessions.start_session(session, user.id)
    return schemas.LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=await service.read_profile(session, user),
    )


@router.post("/auth/refresh")
async def refresh_tokens(
    session: RequestSession, body: schemas.RefreshRequest
) -> schemas.TokenPair:
    return await sessions.refresh_session(session, body.refresh_token)


@router.post("/auth/logout")
async def sign_out(session: RequestSession, body: schemas.RefreshRequest) -> EmptyResponse:
    await sessions.end_session(session, body.refresh_token)
    return EmptyResponse()


@router.get("/me")
async def get_profile(session: RequestSession, user: AuthenticatedUser) -> schemas.CurrentUser:
    return await service.read_profile(session, user)


@router.patch("/me")
async def update_profile(
    session: RequestSession, user: AuthenticatedUser, body: schemas.ProfileUpdate
) -> schemas.CurrentUser:
    await service.update_profile(session, user, body)
    return await service.read_profile(session, user)


@router.get("/colleagues")
async def list_colleagues(
    session: RequestSession, user: AuthenticatedUser
) -> list[schemas.Colleague]:
    colleagues = await session.scalars(COLLEAGUES_QUERY, {"user_id": user.id})
    return [schemas.Colleague.model_validate(colleague) for colleague in colleagues]


@router.get("/machines")
async def list_machines(session: RequestSession, _user: AuthenticatedUser) -> list[schemas.Machine]:
    machines = await read_rows(session, MACHINES_QUERY)
    return [schemas.Machine.model_validate(machine) for machine in machines]
