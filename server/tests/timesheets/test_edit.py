from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.assertions import assert_error
from tests.factories import (
    create_machine,
    create_order,
    create_time_entry,
    create_user,
    fetch_all,
    reload,
)
from tests.timesheets.requests import (
    format_instant,
    get_instant,
    get_week,
    patch_entry,
    post_entry,
)
from waldtakt.timesheets.models import TimeEntryChange


@pytest.fixture
async def entry(worker, order):
    return await create_time_entry(worker, order)


def delete_entry(client, entry):
    return client.delete(f"/time-entries/{entry.id}")


async def test_edit_recomputes_the_duration(client, entry):
    assert (await patch_entry(client, entry, breakMin=30)).json()["durationMin"] == 210


async def test_edit_is_validated_together_with_the_stored_values(client, entry):
    response = await patch_entry(client, entry, start=format_instant("12:30"))

    assert_error(response, 422, "time_entry_end_before_start")


async def test_edit_into_an_overlap_is_refused_and_changes_nothing(client, worker, order, entry):
    await create_time_entry(worker, order, start=get_instant("13:00"))

    response = await patch_entry(client, entry, end=format_instant("14:00"))

    assert_error(response, 409, "time_entry_overlap")
    assert (await reload(entry)).duration_min == 240


async def test_end_cannot_be_removed(client, entry):
    assert_error(await patch_entry(client, entry, end=None), 422, "validation_failed")


async def test_change_to_machine_requires_a_machine(client, entry):
    assert_error(await patch_entry(client, entry, type="machine"), 422, "machine_required")


async def test_change_to_work_drops_the_machine(client, worker, order):
    machine = await create_machine()
    entry = await create_time_entry(worker, order, type="machine", machine_id=machine.id)

    assert (await patch_entry(client, entry, type="work")).json()["machineId"] is None


async def test_entry_moves_to_another_assigned_order(client, worker, entry):
    other_order = await create_order(worker, number="A-17")

    response = await patch_entry(client, entry, orderId=str(other_order.id))

    assert response.json()["orderNumber"] == "A-17"


async def test_entry_cannot_move_to_an_unassigned_order(client, entry):
    response = await patch_entry(client, entry, orderId=str((await create_order()).id))

    assert_error(response, 404, "not_found")


async def test_replayed_edit_does_not_undo_a_later_one(client, entry):
    first_edit = {"mutationId": str(uuid4()), "breakMin": 15}
    await patch_entry(client, entry, **first_edit)
    await patch_entry(client, entry, breakMin=30)

    assert (await patch_entry(client, entry, **first_edit)).json()["breakMin"] == 30


@pytest.mark.parametrize("status", ["submitted", "approved"])
async def test_locked_entry_cannot_be_edited_or_deleted(client, worker, order, status):
    entry = await create_time_entry(worker, order, status=status)

    assert_error(await patch_entry(client, entry, breakMin=30), 409, "time_entry_locked")
    assert_error(await delete_entry(client, entry), 409, "time_entry_locked")


async def test_edited_returned_entry_stays_returned(client, worker, order):
    entry = await create_time_entry(worker, order, status="returned", return_comment="Pause?")

    result = (await patch_entry(client, entry, breakMin=30)).json()

    assert (result["status"], result["returnComment"]) == ("returned", "Pause?")


async def test_entry_of_another_user_is_not_found(client, order):
    entry = await create_time_entry(await create_user(), order)

    assert_error(await patch_entry(client, entry, breakMin=30), 404, "not_found")
    assert_error(await delete_entry(client, entry), 404, "not_found")


async def test_deleted_entry_leaves_the_week_but_stays_stored(client, entry):
    await delete_entry(client, entry)

    assert await get_week(client) == []
    assert (await reload(entry)).deleted_at is not None


async def test_deleted_entry_frees_its_interval(client, order, entry):
    await delete_entry(client, entry)

    assert (await post_entry(client, order)).status_code == 200


async def test_deleting_twice_succeeds(client, entry):
    await delete_entry(client, entry)

    assert (await delete_entry(client, entry)).json()["deleted"] is True


async def test_deleted_entry_cannot_be_edited(client, entry):
    await delete_entry(client, entry)

    assert_error(await patch_entry(client, entry, breakMin=30), 404, "not_found")


async def test_history_has_the_actor_and_values_of_every_change(client, worker, entry):
    await patch_entry(client, entry, breakMin=30)
    await delete_entry(client, entry)

    changes = await fetch_all(select(TimeEntryChange).order_by(TimeEntryChange.id))

    assert {change.changed_by for change in changes} == {str(worker.id)}
    assert [
        (change.entry_values["break_min"], change.entry_values["deleted_at"] is not None)
        for change in changes
    ] == [(0, False), (30, False), (30, True)]
