import asyncio
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import true

from tests.factories import create_order, create_user, reload
from waldtakt.orders.edits import OrderEdit, lock_orders, save_order_edits
from waldtakt.orders.models import Order
from waldtakt.orders.service import add_done_quantities, start_order
from waldtakt.transactions import begin_transaction


async def add_volume(order, volume_m3):
    async with begin_transaction() as session:
        await add_done_quantities(session, order.id, Decimal(volume_m3), None)


async def edit_all_orders(fields, assignee_ids=None):
    async with begin_transaction() as session:
        orders = await lock_orders(session, true())
        edits = [OrderEdit(order, fields, assignee_ids) for order in orders]
        return await save_order_edits(session, edits)


def build_creation(assignee_ids):
    order = Order(id=uuid4(), number=uuid4().hex)
    fields = {"title": "Pflanzung", "client": "Stadtwald", "due_date": date(2027, 4, 1)}
    return OrderEdit(order, fields, assignee_ids)


@pytest.mark.parametrize(
    ("status", "expected_status"), [("open", "in_progress"), ("paused", "paused"), ("done", "done")]
)
async def test_automatic_start_moves_only_an_open_order(status, expected_status):
    order = await create_order(status=status)

    async with begin_transaction() as session:
        await start_order(session, order.id)

    assert (await reload(order)).status == expected_status


async def test_done_volume_recomputes_the_percentage_without_a_new_rev():
    order = await create_order(planned_volume_m3=200)

    await add_volume(order, 29)

    order = await reload(order)
    assert (order.progress_pct, order.rev) == (15, 1)


async def test_done_volume_keeps_a_manual_percentage():
    order = await create_order(progress_pct=40)

    await add_volume(order, 29)

    assert (await reload(order)).progress_pct == 40


async def test_concurrent_quantities_are_all_added():
    order = await create_order()

    await asyncio.gather(*(add_volume(order, "0.1") for _ in range(10)))

    assert (await reload(order)).done_volume_m3 == 1


async def test_edit_that_repeats_the_stored_values_changes_nothing(emitted_events):
    user = await create_user()
    order = await create_order(user, title="Pflanzung")

    changed_orders = await edit_all_orders({"title": "Pflanzung"}, {user.id})

    assert (changed_orders, (await reload(order)).rev, emitted_events) == ([], 1, [])


async def test_edit_without_a_crew_keeps_the_crew():
    user = await create_user()
    order = await create_order(user)

    await edit_all_orders({"title": "Pflanzung"})

    assert (await reload(order)).assignee_ids == [user.id]


async def test_editing_many_orders_emits_one_event(emitted_events):
    user = await create_user()
    for _ in range(3):
        await create_order(user)

    await edit_all_orders({"client": "Stadtwald"})

    assert emitted_events == [("sync:changed", {"resource": "orders"}, {str(user.id)})]


async def test_many_orders_are_created_with_two_statements(sql_statements):
    user = await create_user()
    sql_statements.clear()

    async with begin_transaction() as session:
        await save_order_edits(session, [build_creation({user.id}) for _ in range(50)])

    assert len(sql_statements) == 2
