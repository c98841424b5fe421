from uuid import UUID

from fastapi import APIRouter, Response

from waldtakt.accounts.dependencies import AuthenticatedUser, LockedUser
from waldtakt.change_cursor import Cursor
from waldtakt.errors import ErrorResponse
from waldtakt.orders import delta, field_writes, schemas
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["orders"])


@router.get("/orders", response_model=schemas.OrderDelta)
async def list_orders(
    session: RequestSession, user: AuthenticatedUser, since: Cursor | None = None
) -> Response:
    """List the assigned orders; with `since`, only what changed after that cursor."""
    content = await delta.read_delta_json(session, user, since)
    return Response(content, media_type="application/json")


@router.post("/orders")
async def create_order(
    session: RequestSession, user: LockedUser, body: schemas.OrderCreate
) -> schemas.OrderWriteResult:
    return await field_writes.create_order(session, user, body)


@router.patch(
    "/orders/{order_id}", responses={409: {"model": schemas.StaleRevResponse | ErrorResponse}}
)
async def update_order(
    session: RequestSession, user: AuthenticatedUser, order_id: UUID, body: schemas.OrderUpdate
) -> schemas.OrderWriteResult:
    return await field_writes.update_order(session, user, order_id, body)
