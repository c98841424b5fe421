from typing import Annotated

from fastapi import APIRouter, Body

from waldtakt.accounts.schemas import Machine
from waldtakt.erp import accounts
from waldtakt.erp.routes.authentication import ErpRoute
from waldtakt.erp.routes.limits import MAX_BODY_BYTES, MAX_RESCUE_POINT_COUNT, Records
from waldtakt.erp.schemas import ErpMachineUpsert, ErpTeam, ErpTeamUpsert, ErpUser, ErpUserUpsert
from waldtakt.maps.schemas import RescuePoint
from waldtakt.maps.service import replace_rescue_points
from waldtakt.transactions import RequestSession

router = APIRouter(route_class=ErpRoute, max_body_size=MAX_BODY_BYTES)


@router.put("/teams")
async def upsert_erp_teams(session: RequestSession, body: Records[ErpTeamUpsert]) -> list[ErpTeam]:
    result = await accounts.upsert_teams(session, body)
    return [ErpTeam.model_validate(team) for team in result.models]


@router.put("/users")
async def upsert_erp_users(session: RequestSession, body: Records[ErpUserUpsert]) -> list[ErpUser]:
    result = await accounts.upsert_users(session, body)
    return await accounts.serialize_users(session, result.models)


@router.put("/machines")
async def upsert_erp_machines(
    session: RequestSession, body: Records[ErpMachineUpsert]
) -> list[Machine]:
    result = await accounts.upsert_machines(session, body)
    return [Machine.model_validate(machine) for machine in result.models]


@router.put("/rescue-points")
async def replace_erp_rescue_points(
    session: RequestSession,
    body: Annotated[list[RescuePoint], Body(max_length=MAX_RESCUE_POINT_COUNT)],
) -> list[RescuePoint]:
    """Replaces the whole set."""
    await replace_rescue_points(session, body)
    return body
