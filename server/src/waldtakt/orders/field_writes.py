"""Creating and editing an order from the app."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Role, User
from waldtakt.config import get_settings
from waldtakt.database import get_current_time, match_any
from waldtakt.errors import ApiError, ErrorCode, translate_constraint_violations
from waldtakt.mutations import Mutation, record_mutation
from waldtakt.orders import schemas
from waldtakt.orders.edits import OrderEdit, lock_orders, save_order_edits
from waldtakt.orders.models import Order, OrderNumberCounter, OrderSource
from waldtakt.orders.rules import check_status_transition, compute_progress_pct
from waldtakt.orders.visibility import OrderNotFoundError

FIRST_REV = "1"
ID_CONFLICT = (ErrorCode.ID_CONFLICT, "id belongs to another order.")
WORKER_FIELDS = {"status", "progress_pct"}


class StaleRevError(ApiError):
    def __init__(self, order: Order) -> None:
        super().__init__(ErrorCode.STALE_REV, f"The order's current rev is {order.rev}.")
        self.order = schemas.Order.model_validate(order)

    def build_body(self) -> schemas.StaleRevResponse:
        return schemas.StaleRevResponse(code=self.code, detail=self.detail, order=self.order)


def build_write_result(order: Order, produced_rev: str) -> schemas.OrderWriteResult:
    fields = dict(schemas.Order.model_validate(order))
    return schemas.OrderWriteResult(**fields | {"rev": produced_rev, "current_rev": order.rev})


async def allocate_order_number(session: AsyncSession) -> str:
    """Return the next `F-2027-0001`, skipping any number that the office has used itself."""
    year = get_current_time().astimezone(get_settings().time_zone).year
    increment = (
        insert(OrderNumberCounter)
        .values(year=year, last_value=1)
        .on_conflict_do_update(
            index_elements=[OrderNumberCounter.year],
            set_={"last_value": OrderNumberCounter.last_value + 1},
        )
        .returning(OrderNumberCounter.last_value)
    )
    while True:
        number = f"F-{year}-{await session.scalar(increment):04}"
        if not await session.scalar(select(exists().where(Order.number == number))):
            return number


async def check_assignees_exist(session: AsyncSession, assignee_ids: list[UUID]) -> None:
    known_ids = await session.scalars(select(User.id).where(match_any(User.id, assignee_ids)))
    if unknown_ids := set(assignee_ids) - set(known_ids):
        raise ApiError(
            ErrorCode.UNKNOWN_ASSIGNEE, f"assigneeIds contains unknown user {min(unknown_ids)}."
        )


async def create_order(
    session: AsyncSession, user: User, body: schemas.OrderCreate
) -> schemas.OrderWriteResult:
    """`user` must be locked, so that a replay waits for the request that it repeats."""
    if existing_order := await session.get(Order, body.id):
        if existing_order.created_by != user.id:
            raise ApiError(*ID_CONFLICT)
        return build_write_result(existing_order, FIRST_REV)
    if user.role != Role.LEAD:
        raise ApiError(ErrorCode.FORBIDDEN, "Creating an order requires the role 'lead'.")
    await check_assignees_exist(session, body.assignee_ids)
    number = await allocate_order_number(session)
    order = Order(id=body.id, number=number, source=OrderSource.FIELD, created_by=user.id)
    fields = body.model_dump(by_alias=False, exclude={"id", "assignee_ids"})
    with translate_constraint_violations({"pk_orders": ID_CONFLICT}):
        await save_order_edits(session, [OrderEdit(order, fields, set(body.assignee_ids))])
    return build_write_result(order, FIRST_REV)


def build_edit(order: Order, body: schemas.OrderUpdate) -> OrderEdit:
    fields = body.model_dump(
        by_alias=False, exclude_unset=True, exclude={"rev", "mutation_id", "assignee_ids"}
    )
    return OrderEdit(order, fields, None if body.assignee_ids is None else set(body.assignee_ids))


def check_may_edit(user: User, edit: OrderEdit) -> None:
    is_worker_edit = edit.assignee_ids is None and edit.fields.keys() <= WORKER_FIELDS
    if user.role != Role.LEAD and not is_worker_edit:
        raise ApiError(ErrorCode.FORBIDDEN, "A worker can change only status and progressPct.")


async def apply_update(
    session: AsyncSession, user: User, edit: OrderEdit, body: schemas.OrderUpdate
) -> None:
    order = edit.order
    if body.rev != str(order.rev):
        raise StaleRevError(order)
    if body.status is not None:
        check_status_transition(order.status, body.status, user.role)
    if body.assignee_ids is not None:
        await check_assignees_exist(session, body.assignee_ids)
    await save_order_edits(session, [edit])
    # Checked last, because the same edit may add or remove the plan.
    if body.progress_pct is not None and compute_progress_pct(order) is not None:
        raise ApiError(
            ErrorCode.PROGRESS_IS_COMPUTED, "progressPct is computed for an order with a plan."
        )


async def update_order(
    session: AsyncSession, user: User, order_id: UUID, body: schemas.OrderUpdate
) -> schemas.OrderWriteResult:
    orders = await lock_orders(session, Order.id == order_id)
    if not orders or user.id not in orders[0].assignee_ids:
        # A former assignee may not read the order, but must learn that a replayed edit was applied.
        if await session.get(Mutation, (user.id, body.mutation_id)):
            raise ApiError(ErrorCode.ALREADY_APPLIED, f"mutationId {body.mutation_id} was applied.")
        raise OrderNotFoundError(order_id)
    edit = build_edit(orders[0], body)
    mutation = await record_mutation(session, user.id, body.mutation_id)
    if mutation is None:
        mutation = await session.get_one(Mutation, (user.id, body.mutation_id))
    else:
        check_may_edit(user, edit)
        if edit.has_effect():
            await apply_update(session, user, edit, body)
            mutation.order_rev = edit.order.rev
    # An edit without effect reports the rev that it was sent with. A newer one would let the
    # next queued edit overwrite changes that its author has not seen.
    return build_write_result(edit.order, str(mutation.order_rev or body.rev))
