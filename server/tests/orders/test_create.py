import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.assertions import assert_error, get_ids
from tests.factories import (
    create_lead,
    create_order,
    create_user,
    fetch_all,
    parse_local_time,
)
from tests.orders.requests import get_delta, patch_order, post_order
from waldtakt.orders import field_writes
from waldtakt.orders.models import Order


@pytest.fixture
async def lead():
    return await create_lead()


@pytest.fixture(autouse=True)
def set_clock(monkeypatch):
    def set_local_time(text):
        monkeypatch.setattr(field_writes, "get_current_time", lambda: parse_local_time(text))

    set_local_time("2027-01-11 08:00")
    return set_local_time


async def test_new_order_is_an_open_field_order_with_rev_1(client, lead):
    order = (await post_order(client, lead)).json()

    assert (order["status"], order["source"], order["rev"]) == ("open", "field", "1")


async def test_optional_fields_are_stored(client, lead):
    fields = {
        "locationName": "Abt. 12",
        "species": "Fichte",
        "plannedVolumeM3": 120.5,
        "plannedAreaHa": 0.125,
        "meetingPoint": {"lat": 50.9, "lng": 8.8},
    }

    await post_order(client, lead, **fields)

    [order] = (await get_delta(client, lead))["orders"]
    assert {name: order[name] for name in fields} == fields


async def test_quantity_is_rounded_to_4_decimals(client, lead):
    response = await post_order(client, lead, plannedAreaHa=0.12345)

    assert response.json()["plannedAreaHa"] == 0.1235


async def test_creator_is_assigned_without_being_named(client, lead):
    worker = await create_user()

    order = (await post_order(client, lead, assigneeIds=[str(worker.id)])).json()

    assert set(order["assigneeIds"]) == set(get_ids([lead, worker]))


async def test_crew_is_notified(client, lead, emitted_events):
    worker = await create_user()

    order = (await post_order(client, lead, assigneeIds=[str(worker.id)])).json()

    payload = {"resource": "orders", "id": order["id"]}
    assert ("sync:changed", payload, set(get_ids([lead, worker]))) in emitted_events


async def test_worker_cannot_create_an_order(client):
    assert_error(await post_order(client, await create_user()), 403, "forbidden")


async def test_unknown_assignee_is_refused(client, lead):
    response = await post_order(client, lead, assigneeIds=[str(uuid4())])

    assert_error(response, 422, "unknown_assignee")


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "  "},
        {"title": "x" * 201},
        {"client": "a\0b"},
        {"plannedVolumeM3": -1},
        {"plannedVolumeM3": 1e300},
        {"plannedAreaHa": "NaN"},
        {"dueDate": "0001-01-01"},
        {"meetingPoint": {"lat": 91, "lng": 0}},
        {"assigneeIds": [str(uuid4())] * 1001},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_invalid_field_is_refused_by_name(client, lead, fields):
    response = await post_order(client, lead, **fields)

    assert_error(response, 422, "validation_failed")
    assert next(iter(fields)) in response.json()["detail"]


async def test_concurrent_orders_get_consecutive_numbers(client):
    leads = [await create_lead() for _ in range(3)]

    responses = await asyncio.gather(*(post_order(client, lead) for lead in leads))

    numbers = {response.json()["number"] for response in responses}
    assert numbers == {"F-2027-0001", "F-2027-0002", "F-2027-0003"}


async def test_numbering_restarts_at_local_new_year(client, lead, set_clock):
    await post_order(client, lead)
    set_clock("2028-01-01 00:30")

    assert (await post_order(client, lead)).json()["number"] == "F-2028-0001"


async def test_number_that_the_office_has_used_is_skipped(client, lead):
    await create_order(number="F-2027-0001")

    assert (await post_order(client, lead)).json()["number"] == "F-2027-0002"


async def test_concurrent_replays_store_one_order(client, lead):
    order_id = str(uuid4())

    responses = await asyncio.gather(*(post_order(client, lead, id=order_id) for _ in range(4)))

    assert {response.json()["number"] for response in responses} == {"F-2027-0001"}
    assert len(await fetch_all(select(Order))) == 1


async def test_replay_keeps_a_later_edit_and_reports_rev_1(client, lead):
    order_id = (await post_order(client, lead)).json()["id"]
    [order] = await fetch_all(select(Order))
    await patch_order(client, lead, order, title="Edited")

    replay = (await post_order(client, lead, id=order_id)).json()

    assert (replay["title"], replay["rev"], replay["currentRev"]) == ("Edited", "1", "2")


async def test_id_of_another_order_is_a_conflict(client, lead):
    order = await create_order()

    assert_error(await post_order(client, lead, id=str(order.id)), 409, "id_conflict")


async def test_same_id_from_two_leads_at_once_is_one_conflict(client):
    leads = [await create_lead() for _ in range(2)]
    order_id = str(uuid4())

    responses = await asyncio.gather(*(post_order(client, lead, id=order_id) for lead in leads))

    assert sorted(response.status_code for response in responses) == [200, 409]
