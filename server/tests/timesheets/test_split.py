from datetime import datetime
from uuid import uuid4

import pytest

from tests.assertions import assert_error, get_ids
from tests.factories import create_machine, create_order, create_time_entry
from tests.rule_cases import parametrize_cases
from tests.timesheets.requests import build_mutation, format_instant, get_week


@pytest.fixture
async def body(order):
    return build_mutation(
        machineEntryId=str(uuid4()),
        trailingEntryId=str(uuid4()),
        orderId=str(order.id),
        machineId=str((await create_machine()).id),
        start=format_instant("09:00"),
        end=format_instant("11:00"),
    )


@pytest.fixture
async def entry(worker, order):
    return await create_time_entry(worker, order)


def post_split(client, entry, body):
    return client.post(f"/time-entries/{entry.id}/split", json=body)


def create_case_entry(worker, order, case):
    return create_time_entry(
        worker,
        order,
        start=datetime.fromisoformat(case["work"]["start"]),
        end=datetime.fromisoformat(case["work"]["end"]),
        break_min=case["work"]["breakMin"],
    )


@parametrize_cases("splits", lambda case: not case["error"])
async def test_split_produces_the_parts(client, worker, order, body, case):
    entry = await create_case_entry(worker, order, case)

    await post_split(client, entry, body | case["machine"])

    parts = [
        {name: part[name] for name in ("type", "durationMin", "breakMin")}
        for part in await get_week(client)
    ]
    assert parts == case["parts"]


@parametrize_cases("splits", lambda case: case["error"])
async def test_invalid_split_is_refused(client, worker, order, body, case):
    entry = await create_case_entry(worker, order, case)

    assert_error(await post_split(client, entry, body | case["machine"]), 422, case["error"])


async def test_original_id_keeps_the_leading_part(client, entry, body):
    parts = (await post_split(client, entry, body)).json()

    assert get_ids(parts) == [str(entry.id), body["machineEntryId"], body["trailingEntryId"]]


async def test_original_without_a_leading_part_is_reported_as_deleted(client, entry, body):
    parts = (await post_split(client, entry, body | {"start": format_instant("08:00")})).json()

    assert get_ids(part for part in parts if part["deleted"]) == [str(entry.id)]


async def test_only_the_machine_part_moves_to_the_named_order(client, worker, order, entry, body):
    other_order = await create_order(worker)

    parts = (await post_split(client, entry, body | {"orderId": str(other_order.id)})).json()

    assert [part["orderId"] for part in parts] == get_ids([order, other_order, order])


async def test_work_parts_of_a_returned_entry_stay_returned(client, worker, order, body):
    entry = await create_time_entry(worker, order, status="returned", return_comment="Maschine?")

    parts = (await post_split(client, entry, body)).json()

    assert [(part["status"], part["returnComment"]) for part in parts] == [
        ("returned", "Maschine?"),
        ("draft", None),
        ("returned", "Maschine?"),
    ]


async def test_replayed_split_changes_nothing(client, entry, body):
    first_response = await post_split(client, entry, body)

    assert (await post_split(client, entry, body)).json() == first_response.json()


async def test_failure_in_a_later_part_leaves_the_original_whole(client, entry, body):
    response = await post_split(client, entry, body | {"machineId": str(uuid4())})

    assert_error(response, 404, "not_found")
    assert [part["durationMin"] for part in await get_week(client)] == [240]


async def test_reused_id_is_a_conflict(client, entry, body):
    response = await post_split(client, entry, body | {"trailingEntryId": str(entry.id)})

    assert_error(response, 409, "id_conflict")


async def test_submitted_entry_cannot_be_split(client, worker, order, body):
    entry = await create_time_entry(worker, order, status="submitted")

    assert_error(await post_split(client, entry, body), 409, "time_entry_locked")


async def test_running_timer_cannot_be_split(client, worker, order, body):
    timer = await create_time_entry(worker, order, end=None)

    assert_error(await post_split(client, timer, body), 422, "time_entry_split_invalid")
