from decimal import Decimal

from sqlalchemy import select

from tests.factories import create_order, create_user, fetch_all, sign_in
from waldtakt.orders.models import Order, OrderStatus

ORDER = {"number": "A-1", "title": "Durchforstung", "client": "Forstamt", "dueDate": "2027-03-31"}
DETAILS = {
    "plannedAreaHa": 2.35,
    "meetingPoint": {"lat": 50.8, "lng": 8.7},
    "boundary": {"type": "Polygon", "coordinates": [[[8, 50], [9, 50], [9, 51.5], [8, 50]]]},
}


async def put_order(erp, **fields):
    response = await erp.put("/orders", json=[{"number": "A-1"} | fields])
    [order] = response.raise_for_status().json()
    return order


async def test_created_order_reaches_its_crew(client, erp):
    user = await create_user(personnel_number="007")

    created = await put_order(erp, **ORDER, assigneePersonnelNumbers=["007"])

    delta = (await client.get("/orders", headers=await sign_in(user))).json()
    assert [order["id"] for order in delta["orders"]] == [created["id"]]


async def test_created_order_is_announced_to_its_crew(erp, emitted_events):
    user = await create_user(personnel_number="007")

    created = await put_order(erp, **ORDER, assigneePersonnelNumbers=["007"])

    payload = {"resource": "orders", "id": created["id"]}
    assert ("sync:changed", payload, {str(user.id)}) in emitted_events


async def test_repeated_record_changes_nothing(erp):
    created = await put_order(erp, **ORDER, **DETAILS)

    assert await put_order(erp, **ORDER, **DETAILS) == created


async def test_changed_field_raises_the_rev(erp):
    await put_order(erp, **ORDER)

    assert (await put_order(erp, title="Endnutzung"))["rev"] == "2"


async def test_omitted_status_keeps_that_of_the_field(erp):
    await create_order(number="A-1", status=OrderStatus.PAUSED)

    assert (await put_order(erp, **ORDER))["status"] == "paused"


async def test_office_can_close_an_order(erp):
    await create_order(number="A-1")

    assert (await put_order(erp, status="done"))["status"] == "done"


async def test_null_clears_an_optional_field(erp):
    await create_order(number="A-1", species="Fichte")

    assert (await put_order(erp, species=None))["species"] is None


async def test_crew_is_replaced(erp):
    await create_order(await create_user(), number="A-1")
    await create_user(personnel_number="007")

    order = await put_order(erp, assigneePersonnelNumbers=["007"])

    assert order["assigneePersonnelNumbers"] == ["007"]


async def test_changed_plan_recomputes_the_progress(erp):
    await create_order(number="A-1", done_volume_m3=Decimal(25))

    assert (await put_order(erp, plannedVolumeM3=200))["progressPct"] == 13


async def test_manual_progress_with_a_plan_is_refused(erp):
    response = await erp.put("/orders", json=[ORDER | {"plannedVolumeM3": 9, "progressPct": 50}])

    assert response.json()["detail"] == "body.0.progressPct: is computed for an order with a plan"


async def test_unknown_personnel_number_refuses_all_orders(erp):
    records = [ORDER, ORDER | {"number": "A-2", "assigneePersonnelNumbers": ["9999"]}]

    response = await erp.put("/orders", json=records)

    assert "no user has the personnel number '9999'" in response.json()["detail"]
    assert await fetch_all(select(Order)) == []


async def test_query_count_does_not_grow_with_the_record_count(erp, sql_statements):
    await create_user(personnel_number="007")
    query_counts = []
    for record_count in (2, 50):
        records = [
            ORDER | {"number": f"{record_count}-{index}", "assigneePersonnelNumbers": ["007"]}
            for index in range(record_count)
        ]
        sql_statements.clear()
        await erp.put("/orders", json=records)
        query_counts.append(len(sql_statements))

    assert query_counts[0] == query_counts[1]
