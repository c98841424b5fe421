import pytest

from tests.factories import (
    create_machine,
    create_order,
    create_time_entry,
    create_user,
    save,
    sign_in,
)
from tests.field_factories import (
    create_message,
    create_rescue_points,
    create_tile_set,
    end_assignment,
    mark_read,
)


@pytest.fixture
async def worker():
    return await create_user()


@pytest.fixture
async def colleague(worker):
    return await create_user(team_id=worker.team_id)


@pytest.fixture
async def order(worker, colleague):
    return await create_order(worker, colleague)


@pytest.fixture
async def detect_changes(client, worker, order):
    """Runs an action, and returns the resources whose version it changed for `worker`."""
    headers = await sign_in(worker)

    async def run_action(action):
        before = (await client.get("/sync/versions", headers=headers)).json()
        await action
        after = (await client.get("/sync/versions", headers=headers)).json()
        return {resource for resource in before if before[resource] != after[resource]}

    return run_action


async def test_pull_changes_nothing(client, worker, detect_changes):
    assert await detect_changes(client.get("/orders", headers=await sign_in(worker))) == set()


async def test_activity_of_others_changes_nothing(colleague, order, detect_changes):
    stranger = await create_user()

    assert await detect_changes(create_message(stranger, stranger.team_id)) == set()
    assert await detect_changes(create_time_entry(colleague, order)) == set()


async def test_own_daily_target_changes_me(worker, detect_changes):
    worker.daily_target_min = 420

    assert await detect_changes(save(worker)) == {"me"}


async def test_reversed_deactivation_changes_colleagues(colleague, detect_changes):
    async def deactivate_and_activate():
        for active in (False, True):
            colleague.active = active
            await save(colleague)

    assert "colleagues" in await detect_changes(deactivate_and_activate())


async def test_colleagues_phone_changes_colleagues(colleague, detect_changes):
    colleague.phone = "0170 1234567"

    assert await detect_changes(save(colleague)) == {"colleagues"}


async def test_deactivated_machine_changes_machines(detect_changes):
    machine = await create_machine()
    machine.active = False

    assert await detect_changes(save(machine)) == {"machines"}


async def test_edited_time_entry_changes_time_entries(worker, order, detect_changes):
    entry = await create_time_entry(worker, order)
    entry.break_min = 30

    assert await detect_changes(save(entry)) == {"timeEntries"}


async def test_renaming_a_former_order_changes_time_entries(worker, order, detect_changes):
    await create_time_entry(worker, order)
    await end_assignment(worker, order)
    order.title = "Windwurf"

    assert await detect_changes(save(order)) == {"timeEntries"}


async def test_message_changes_conversations(colleague, order, detect_changes):
    assert await detect_changes(create_message(colleague, order.id)) == {"conversations"}


async def test_colleagues_cursor_changes_conversations(worker, colleague, order, detect_changes):
    await create_message(worker, order.id)

    assert await detect_changes(mark_read(colleague, order.id, 1)) == {"conversations"}


async def test_removed_member_changes_conversations(colleague, order, detect_changes):
    assert await detect_changes(end_assignment(colleague, order)) == {"conversations"}


async def test_tile_import_changes_maps(detect_changes):
    await create_tile_set([(0, 0, 0)])

    assert await detect_changes(create_tile_set([(0, 0, 0)])) == {"maps"}


async def test_rescue_point_import_changes_maps(detect_changes):
    await create_rescue_points(A=(50, 8))

    assert await detect_changes(create_rescue_points(A=(50, 9))) == {"maps"}
