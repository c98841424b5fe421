"""The office's changes to orders, and the orders that it reads back."""

from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.database import match_any
from waldtakt.erp.schemas import ErpOrder, ErpOrderUpsert
from waldtakt.erp.upserts import (
    RecordProblem,
    UpsertResult,
    find_record_problems,
    get_sent_fields,
    lock_upserts,
    raise_problems,
)
from waldtakt.orders import schemas
from waldtakt.orders.edits import OrderEdit, lock_orders, save_order_edits
from waldtakt.orders.models import Order
from waldtakt.orders.rules import compute_progress_pct

REQUIRED_FIELDS = ("title", "client", "due_date")


async def upsert_orders(
    session: AsyncSession, records: Sequence[ErpOrderUpsert]
) -> UpsertResult[Order]:
    await lock_upserts(session)
    is_named = match_any(Order.number, (record.number for record in records))
    stored_orders = {order.number: order for order in await lock_orders(session, is_named)}
    user_ids = await _read_user_ids(session, records)
    raise_problems(
        find_record_problems(records, "number", stored_orders, REQUIRED_FIELDS),
        _find_unknown_assignees(records, user_ids),
    )
    orders = [
        stored_orders.get(record.number) or Order(id=uuid4(), number=record.number)
        for record in records
    ]
    edits = [_build_edit(*pair, user_ids) for pair in zip(orders, records, strict=True)]
    changed_orders = await save_order_edits(session, edits)
    # Checked last, because the same record may add or remove the plan.
    raise_problems(_find_computed_progress(orders, records))
    return UpsertResult(
        models=orders,
        created=[order for order in changed_orders if order.number not in stored_orders],
        updated=[order for order in changed_orders if order.number in stored_orders],
    )


async def _read_user_ids(
    session: AsyncSession, records: Sequence[ErpOrderUpsert]
) -> dict[str, UUID]:
    numbers = {number for record in records for number in record.assignee_personnel_numbers or ()}
    query = select(User.personnel_number, User.id).where(match_any(User.personnel_number, numbers))
    return dict((await session.execute(query)).all())


def _find_unknown_assignees(
    records: Sequence[ErpOrderUpsert], user_ids: Mapping[str, UUID]
) -> Iterator[RecordProblem]:
    for index, record in enumerate(records):
        if unknown := set(record.assignee_personnel_numbers or ()).difference(user_ids):
            cause = f"no user has the personnel number {', '.join(map(repr, sorted(unknown)))}"
            yield RecordProblem(index, "assigneePersonnelNumbers", cause)


def _find_computed_progress(
    orders: Sequence[Order], records: Sequence[ErpOrderUpsert]
) -> Iterator[RecordProblem]:
    for index, (order, record) in enumerate(zip(orders, records, strict=True)):
        if record.progress_pct is not None and compute_progress_pct(order) is not None:
            yield RecordProblem(index, "progressPct", "is computed for an order with a plan")


def _build_edit(order: Order, record: ErpOrderUpsert, user_ids: Mapping[str, UUID]) -> OrderEdit:
    fields = get_sent_fields(record, exclude={"number", "assignee_personnel_numbers"})
    if record.boundary:
        # Stored positions are lists, which never equal the schema's tuples.
        fields["boundary"] = record.boundary.model_dump(mode="json")
    crew = record.assignee_personnel_numbers
    return OrderEdit(order, fields, None if crew is None else {user_ids[each] for each in crew})


async def serialize_orders(session: AsyncSession, orders: Sequence[Order]) -> list[ErpOrder]:
    user_ids = {user_id for order in orders for user_id in order.assignee_ids}
    query = select(User.id, User.personnel_number).where(match_any(User.id, user_ids))
    numbers = dict((await session.execute(query)).all())
    return [
        ErpOrder(
            **dict(schemas.Order.model_validate(order)),
            assignee_personnel_numbers=sorted(numbers[each] for each in order.assignee_ids),
        )
        for order in orders
    ]
