import asyncio
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from sqlalchemy import update

from tests.assertions import assert_error, get_ids
from tests.factories import create_lead, create_order, create_user, reload, sign_in
from tests.orders.requests import get_delta, patch_order
from waldtakt.orders import schemas
from waldtakt.orders.models import Order
from waldtakt.orders.service import touch_orders
from waldtakt.transactions import begin_transaction

UPDATED_AT = datetime(2027, 1, 11, 17, 5, 9, 120_000, UTC)
FILLED_FIELDS = {
    "description": 'Nur "markierte" Bäume\nfällen \\ 🌲',
    "location_name": "Burgwald",
    "species": "Fichte",
    "planned_volume_m3": Decimal("1250.5"),
    "planned_area_ha": Decimal("0.0001"),
    "meeting_point": {"lat": 50.834371, "lng": 8.679626},
    "boundary": {"type": "Polygon", "coordinates": [[[8, 50], [9.5, 50], [9, 51], [8, 50]]]},
}


@pytest.fixture
async def worker():
    return await create_user()


async def get_cursor(client, user):
    return (await get_delta(client, user))["cursor"]


async def set_title(session, order, title):
    await session.execute(update(Order).where(Order.id == order.id).values(title=title))


async def test_worker_assigned_to_2_of_5_orders_lists_2(client, worker):
    assigned_orders = [await create_order(worker) for _ in range(2)]
    for _ in range(3):
        await create_order(await create_user())

    delta = await get_delta(client, worker)

    assert get_ids(delta["orders"]) == get_ids(assigned_orders)


async def test_lead_does_not_list_an_order_of_the_team_without_assignment(client, worker):
    lead = await create_lead(team_id=worker.team_id)
    await create_order(worker)

    assert (await get_delta(client, lead))["orders"] == []


async def test_delta_contains_only_the_changed_order(client, worker):
    changed_order = await create_order(worker)
    await create_order(worker)
    cursor = await get_cursor(client, worker)

    await patch_order(client, worker, changed_order, status="in_progress")

    assert get_ids((await get_delta(client, worker, cursor))["orders"]) == [str(changed_order.id)]


async def test_new_assignee_receives_an_old_order(client, worker):
    lead = await create_lead()
    order = await create_order(lead)
    cursor = await get_cursor(client, worker)

    await patch_order(client, lead, order, assigneeIds=get_ids([lead, worker]))

    assert get_ids((await get_delta(client, worker, cursor))["orders"]) == [str(order.id)]


async def test_removed_assignee_receives_only_the_id(client, worker):
    lead = await create_lead()
    order = await create_order(lead, worker)
    cursor = await get_cursor(client, worker)

    await patch_order(client, lead, order, assigneeIds=[str(lead.id)])

    delta = await get_delta(client, worker, cursor)
    assert (delta["orders"], delta["removedOrderIds"]) == ([], [str(order.id)])


async def test_reassigned_user_receives_the_order_again(client, worker):
    lead = await create_lead()
    order = await create_order(lead, worker)
    cursor = await get_cursor(client, worker)

    await patch_order(client, lead, order, assigneeIds=[str(lead.id)])
    await patch_order(client, lead, order, rev="2", assigneeIds=get_ids([lead, worker]))

    delta = await get_delta(client, worker, cursor)
    assert (get_ids(delta["orders"]), delta["removedOrderIds"]) == ([str(order.id)], [])


async def test_touched_order_enters_the_delta_with_the_same_rev(client, worker):
    order = await create_order(worker)
    cursor = await get_cursor(client, worker)

    async with begin_transaction() as session:
        await touch_orders(session, [order.id])

    assert [order["rev"] for order in (await get_delta(client, worker, cursor))["orders"]] == ["1"]


async def test_write_that_commits_after_a_later_one_is_delivered_once(client, worker):
    slow_order, fast_order = await create_order(worker), await create_order(worker)
    async with begin_transaction() as slow_session:
        await set_title(slow_session, slow_order, "slow")
        async with begin_transaction() as fast_session:
            await set_title(fast_session, fast_order, "fast")
        cursor = await get_cursor(client, worker)

    delta = await get_delta(client, worker, cursor)

    assert [order["title"] for order in delta["orders"]] == ["slow"]


async def test_reader_misses_nothing_from_8_concurrent_writers(client, worker):
    orders = [await create_order(worker) for _ in range(64)]
    cursor = await get_cursor(client, worker)

    async def write_titles(own_orders):
        for order in own_orders:
            async with begin_transaction() as session:
                await set_title(session, order, "changed")

    writers = asyncio.gather(*(write_titles(orders[index::8]) for index in range(8)))
    received_ids = set()
    is_last_read = False
    while not is_last_read:
        is_last_read = writers.done()
        delta = await get_delta(client, worker, cursor)
        received_ids.update(get_ids(delta["orders"]))
        cursor = delta["cursor"]

    assert received_ids == set(get_ids(orders))


async def test_cursor_from_before_a_database_restore_lists_everything(client, worker):
    order = await create_order(worker)

    delta = await get_delta(client, worker, "900000000000:900000000000:")

    assert get_ids(delta["orders"]) == [str(order.id)]


async def test_malformed_cursor_is_refused(client, worker):
    response = await client.get("/orders?since=2027-01-11", headers=await sign_in(worker))

    assert_error(response, 422, "validation_failed")


async def test_listing_orders_records_the_sync_time(client, worker):
    await get_delta(client, worker)

    assert (await reload(worker)).last_synced_at is not None


async def test_statement_count_is_independent_of_the_order_count(client, sql_statements):
    statement_counts = set()
    for order_count in (1, 5):
        user = await create_user()
        for _ in range(order_count):
            await create_order(user, await create_user())
        sql_statements.clear()
        await get_delta(client, user)
        statement_counts.add(len(sql_statements))

    assert len(statement_counts) == 1


@pytest.mark.parametrize("fields", [{}, FILLED_FIELDS], ids=["empty", "filled"])
async def test_listed_order_equals_its_serialised_schema(client, worker, fields):
    order = await reload(await create_order(worker, updated_at=UPDATED_AT, **fields))

    delta = await get_delta(client, worker)

    assert delta["orders"] == [schemas.Order.model_validate(order).model_dump(mode="json")]
