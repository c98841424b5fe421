import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from tests.assertions import assert_error, get_ids
from tests.factories import create_machine, create_order, create_time_entry, create_user, reload
from tests.rule_cases import parametrize_cases
from tests.timesheets.requests import format_instant, get_instant, get_week, post_entry


async def post_case(client, order, case):
    if case["machineId"]:
        await create_machine(id=case["machineId"])
    fields = {name: case[name] for name in ("type", "machineId", "start", "end", "breakMin")}
    return await post_entry(client, order, **fields)


@parametrize_cases("timeValidation", lambda case: not case["error"])
async def test_valid_entry_gets_its_duration(client, order, case):
    response = await post_case(client, order, case)

    assert response.json()["durationMin"] == case["durationMin"]


@parametrize_cases("timeValidation", lambda case: case["error"])
async def test_invalid_entry_is_refused(client, order, case):
    assert_error(await post_case(client, order, case), 422, case["error"])


@parametrize_cases("weeks")
async def test_entry_belongs_to_the_local_week_of_its_start(client, worker, order, case):
    entry = await create_time_entry(worker, order, start=datetime.fromisoformat(case["instant"]))

    assert get_ids(await get_week(client, case["week"])) == [str(entry.id)]


async def test_entry_over_sunday_midnight_is_not_in_the_next_week(client, worker, order):
    await create_time_entry(worker, order, start=get_instant("22:00", "2027-01-10"))

    assert await get_week(client, "2027-W02") == []


@pytest.mark.parametrize("week", ["2027-W53", "2027-W00", "2027-02", "9999-W52"])
async def test_week_that_does_not_exist_is_refused(client, week):
    assert_error(await client.get(f"/time-entries?week={week}"), 422, "validation_failed")


async def test_week_omits_the_entries_of_other_users(client, order):
    await create_time_entry(await create_user(), order)

    assert await get_week(client) == []


async def test_new_entry_is_a_draft_in_utc_that_the_week_lists(client, order):
    entry = (await post_entry(client, order, start="2027-01-11T08:00:40+01:00")).json()

    assert (entry["status"], entry["start"]) == ("draft", "2027-01-11T07:00:00Z")
    assert await get_week(client) == [entry]


@pytest.mark.parametrize("start", ["2027-01-11T08:00:00", "0001-01-01T00:00:00+01:00"])
async def test_start_without_an_offset_or_out_of_range_is_refused(client, order, start):
    assert_error(await post_entry(client, order, start=start), 422, "validation_failed")


async def test_overlapping_entry_is_refused(client, worker, order):
    await create_time_entry(worker, order)

    response = await post_entry(
        client, order, start=format_instant("11:00"), end=format_instant("13:00")
    )

    assert_error(response, 409, "time_entry_overlap")


async def test_machine_entry_may_not_overlap_a_work_entry(client, worker, order):
    await create_time_entry(worker, order)
    machine = await create_machine()

    response = await post_entry(client, order, type="machine", machineId=str(machine.id))

    assert_error(response, 409, "time_entry_overlap")


async def test_entry_may_start_in_the_minute_in_which_another_ends(client, order):
    await post_entry(client, order, end=format_instant("12:00:40"))

    response = await post_entry(
        client, order, start=format_instant("12:00"), end=format_instant("13:00")
    )

    assert response.status_code == 200


async def test_entries_of_different_users_may_overlap(client, order):
    await create_time_entry(await create_user(), order)

    assert (await post_entry(client, order)).status_code == 200


async def test_concurrent_overlapping_requests_store_exactly_one_entry(client, order):
    responses = await asyncio.gather(*(post_entry(client, order) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert len(await get_week(client)) == 1


async def test_concurrent_replays_all_succeed_and_store_one_entry(client, order):
    entry_id = str(uuid4())

    responses = await asyncio.gather(*(post_entry(client, order, id=entry_id) for _ in range(8)))

    assert {response.status_code for response in responses} == {200}
    assert get_ids(await get_week(client)) == [entry_id]


async def test_replay_is_neither_validated_nor_applied(client, worker, order):
    entry = await create_time_entry(worker, order)

    response = await post_entry(client, order, id=str(entry.id), breakMin=9999)

    assert response.json()["breakMin"] == 0


async def test_replay_does_not_restore_a_deleted_entry(client, worker, order):
    entry = await create_time_entry(worker, order, deleted_at=get_instant("13:00"))

    response = await post_entry(client, order, id=str(entry.id))

    assert (response.json()["deleted"], await get_week(client)) == (True, [])


async def test_id_of_another_users_entry_is_a_conflict(client, order):
    entry = await create_time_entry(await create_user(), order)

    assert_error(await post_entry(client, order, id=str(entry.id)), 409, "id_conflict")


async def test_order_that_was_never_assigned_is_not_found(client):
    assert_error(await post_entry(client, await create_order()), 404, "not_found")


async def test_former_assignee_books_time_and_sees_number_and_title(client, worker):
    order = await create_order(former_assignees=[worker], number="A-17", title="Läuterung")

    await post_entry(client, order)

    [entry] = await get_week(client)
    assert (entry["orderNumber"], entry["orderTitle"]) == ("A-17", "Läuterung")


async def test_time_on_a_done_order_is_accepted_without_reopening_it(client, worker):
    order = await create_order(worker, status="done")

    response = await post_entry(client, order)

    assert (response.status_code, (await reload(order)).status) == (200, "done")


async def test_deactivated_machine_is_accepted(client, order):
    machine = await create_machine(active=False)

    response = await post_entry(client, order, type="machine", machineId=str(machine.id))

    assert response.json()["machineId"] == str(machine.id)


async def test_unknown_machine_is_not_found(client, order):
    response = await post_entry(client, order, type="machine", machineId=str(uuid4()))

    assert_error(response, 404, "not_found")


async def test_other_devices_are_notified(client, worker, order, emitted_events):
    entry = (await post_entry(client, order)).json()

    payload = {"resource": "timeEntries", "id": entry["id"]}
    assert ("sync:changed", payload, {str(worker.id)}) in emitted_events


async def test_creation_takes_three_statements(client, worker, sql_statements):
    order = await create_order(worker, status="in_progress")
    sql_statements.clear()

    await post_entry(client, order)

    assert len(sql_statements) == 3
