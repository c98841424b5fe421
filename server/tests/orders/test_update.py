import asyncio
from decimal import Decimal
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.assertions import assert_error
from tests.factories import create_lead, create_order, create_user, reload
from tests.field_factories import end_assignment
from tests.orders.requests import patch_order
from tests.rule_cases import parametrize_cases
from waldtakt.orders.service import start_order
from waldtakt.transactions import begin_transaction


@pytest.fixture
async def lead():
    return await create_lead()


@pytest.fixture
async def worker():
    return await create_user()


@pytest.fixture
async def order(lead, worker):
    return await create_order(lead, worker, species="Fichte")


@parametrize_cases("orderTransitions")
async def test_status_transition(client, case):
    user = await create_user(role=case["role"])
    order = await create_order(user, status=case["from"])

    await patch_order(client, user, order, status=case["to"])

    assert (await reload(order)).status == (case["to"] if case["allowed"] else case["from"])


async def test_skipping_a_status_is_an_invalid_transition(client, lead, order):
    response = await patch_order(client, lead, order, status="done")

    assert_error(response, 409, "invalid_status_transition")


async def test_reopening_is_forbidden_for_a_worker(client, worker):
    order = await create_order(worker, status="done")

    assert_error(await patch_order(client, worker, order, status="in_progress"), 403, "forbidden")


async def test_edit_increments_rev_and_keeps_the_other_fields(client, lead, order):
    result = (await patch_order(client, lead, order, title="Edited")).json()

    assert (result["title"], result["species"], result["rev"]) == ("Edited", "Fichte", "2")


async def test_null_clears_an_optional_field(client, lead, order):
    assert (await patch_order(client, lead, order, species=None)).json()["species"] is None


async def test_null_is_refused_for_a_required_field(client, lead, order):
    assert_error(await patch_order(client, lead, order, title=None), 422, "validation_failed")


@pytest.mark.parametrize("fields", [{"title": "Edited"}, {"assigneeIds": []}], ids=str)
async def test_worker_cannot_edit_fields_or_crew(client, worker, order, fields):
    assert_error(await patch_order(client, worker, order, **fields), 403, "forbidden")


async def test_former_assignee_does_not_find_the_order(client, lead):
    order = await create_order(former_assignees=[lead])

    assert_error(await patch_order(client, lead, order, title="Edited"), 404, "not_found")


async def test_creator_stays_in_the_crew(client, lead, worker):
    order = await create_order(lead, worker, created_by=lead.id)

    response = await patch_order(client, lead, order, assigneeIds=[])

    assert response.json()["assigneeIds"] == [str(lead.id)]


async def test_removed_assignee_is_notified(client, lead, worker, order, emitted_events):
    await patch_order(client, lead, order, assigneeIds=[str(lead.id)])

    resources = {
        payload["resource"] for _, payload, user_ids in emitted_events if str(worker.id) in user_ids
    }
    assert resources == {"orders", "colleagues", "conversations"}


async def test_stale_rev_is_refused_with_the_server_version(client, lead, order):
    await patch_order(client, lead, order, title="First")

    response = await patch_order(client, lead, order, rev="1", title="Second")

    assert_error(response, 409, "stale_rev")
    assert response.json()["order"]["title"] == (await reload(order)).title == "First"


async def test_one_of_several_concurrent_edits_wins(client, lead, order):
    responses = await asyncio.gather(
        *(patch_order(client, lead, order, title=f"Title {index}") for index in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_replay_reports_the_rev_that_it_first_produced(client, lead, order):
    first_edit = {"mutationId": str(uuid4()), "title": "First"}
    await patch_order(client, lead, order, **first_edit)
    await patch_order(client, lead, order, rev="2", title="Second")

    replay = (await patch_order(client, lead, order, **first_edit)).json()

    assert (replay["title"], replay["rev"], replay["currentRev"]) == ("Second", "2", "3")


async def test_replay_after_an_unassignment_is_reported_as_applied(client, worker, order):
    edit = {"mutationId": str(uuid4()), "status": "in_progress"}
    await patch_order(client, worker, order, **edit)
    await end_assignment(worker, order)

    replay = await patch_order(client, worker, order, **edit)

    assert replay.json() == {"code": "already_applied", "detail": ANY}


async def test_refused_edit_can_be_corrected_under_the_same_mutation_id(client, lead, order):
    mutation_id = str(uuid4())
    await patch_order(client, lead, order, mutationId=mutation_id, status="done")

    response = await patch_order(client, lead, order, mutationId=mutation_id, status="in_progress")

    assert response.json()["status"] == "in_progress"


async def test_repeating_the_current_status_keeps_the_rev(client, worker, order):
    result = (await patch_order(client, worker, order, status="open")).json()

    assert (result["rev"], result["currentRev"]) == ("1", "1")


async def test_stale_repetition_of_the_status_does_not_advance_the_rev(client, lead, worker, order):
    await patch_order(client, lead, order, status="in_progress", title="Edited")

    result = (await patch_order(client, worker, order, rev="1", status="in_progress")).json()

    assert (result["rev"], result["currentRev"]) == ("1", "2")


async def test_edit_does_not_conflict_with_the_automatic_start(client, worker, order):
    async with begin_transaction() as session:
        await start_order(session, order.id)

    response = await patch_order(client, worker, order, rev="1", status="paused")

    assert response.json()["status"] == "paused"


async def test_worker_sets_the_percentage_of_an_order_without_a_plan(client, worker):
    order = await create_order(worker, planned_volume_m3=0)

    assert (await patch_order(client, worker, order, progressPct=40)).json()["progressPct"] == 40


async def test_percentage_of_an_order_with_a_plan_cannot_be_set(client, worker):
    order = await create_order(worker, planned_area_ha=2)

    response = await patch_order(client, worker, order, progressPct=40)

    assert_error(response, 409, "progress_is_computed")
    assert (await reload(order)).rev == 1


async def test_changing_the_plan_recomputes_the_percentage(client, lead):
    order = await create_order(lead, planned_volume_m3=100, done_volume_m3=Decimal(25))

    response = await patch_order(client, lead, order, plannedVolumeM3=200)

    assert response.json()["progressPct"] == 13
