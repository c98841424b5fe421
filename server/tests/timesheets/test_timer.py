import asyncio
from uuid import uuid4

import pytest

from tests.assertions import assert_error
from tests.factories import create_time_entry, reload
from tests.timesheets.requests import (
    format_instant,
    get_instant,
    get_week,
    patch_entry,
    post_entry,
    post_stop,
)


@pytest.fixture
async def timer(worker, order):
    """Running since Monday 08:00."""
    return await create_time_entry(worker, order, end=None)


async def get_running_timer(client):
    return (await client.get("/time-entries/running")).json()


async def test_running_timer_is_null_without_one(client):
    assert await get_running_timer(client) is None


async def test_entry_without_an_end_is_the_running_timer_and_not_in_the_week(client, order):
    timer = (await post_entry(client, order, end=None)).json()

    assert (await get_running_timer(client), await get_week(client)) == (timer, [])


async def test_timer_starts_an_open_order_without_a_new_rev(client, order):
    await post_entry(client, order, end=None)

    order = await reload(order)
    assert (order.status, order.rev) == ("in_progress", 1)


async def test_second_timer_is_refused(client, order, timer):
    response = await post_entry(client, order, start=format_instant("09:00"), end=None)

    assert_error(response, 409, "timer_already_running")


async def test_one_of_several_concurrent_starts_wins(client, order):
    responses = await asyncio.gather(*(post_entry(client, order, end=None) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_stop_after_30_minutes_leaves_a_draft_of_30_minutes(client, timer):
    await post_stop(client, timer, end=format_instant("08:30"))

    [entry] = await get_week(client)
    assert (entry["status"], entry["type"], entry["durationMin"]) == ("draft", "work", 30)


async def test_next_timer_can_start_in_the_minute_of_the_stop(client, order, timer):
    await post_stop(client, timer, end=format_instant("10:00:20"))

    response = await post_entry(client, order, start=format_instant("10:00:20"), end=None)

    assert await get_running_timer(client) == response.json()


async def test_stop_within_the_start_minute_leaves_no_entry(client, timer):
    response = await post_stop(client, timer, end=format_instant("08:00:50"))

    assert response.json()["deleted"] is True
    assert (await get_running_timer(client), await get_week(client)) == (None, [])


async def test_break_start_is_visible_to_other_devices(client, timer):
    await patch_entry(client, timer, breakStartedAt=format_instant("09:00:30"))

    assert (await get_running_timer(client))["breakStartedAt"] == "2027-01-11T08:00:00Z"


async def test_stop_during_a_break_ends_the_break(client, timer):
    await patch_entry(client, timer, breakStartedAt=format_instant("11:30"))

    entry = (await post_stop(client, timer, breakMin=30)).json()

    assert (entry["breakStartedAt"], entry["durationMin"]) == (None, 210)


async def test_edit_with_an_end_finishes_the_timer(client, timer):
    await patch_entry(client, timer, breakStartedAt=format_instant("11:30"))

    entry = (await patch_entry(client, timer, end=format_instant("12:00"), breakMin=30)).json()

    assert (entry["breakStartedAt"], entry["durationMin"]) == (None, 210)


async def test_oversized_break_of_a_running_timer_is_refused(client, timer):
    response = await patch_entry(client, timer, breakMin=10**30)

    assert_error(response, 422, "time_entry_break_invalid")


async def test_timer_left_running_is_not_truncated_silently(client, timer):
    response = await post_stop(client, timer, end=format_instant("06:00", "2027-01-14"))

    assert_error(response, 422, "time_entry_too_long")
    assert (await reload(timer)).end is None


async def test_friday_timer_corrected_to_16_00_with_a_break_is_555_minutes(client, worker, order):
    friday = "2027-01-15"
    timer = await create_time_entry(worker, order, start=get_instant("06:00", friday), end=None)

    response = await post_stop(client, timer, end=format_instant("16:00", friday), breakMin=45)

    assert response.json()["durationMin"] == 555


async def test_stop_can_correct_the_start(client, timer):
    response = await post_stop(client, timer, start=format_instant("07:00"))

    assert response.json()["durationMin"] == 300


async def test_stop_across_a_finished_entry_is_an_overlap(client, worker, order, timer):
    await create_time_entry(worker, order, start=get_instant("11:00"))

    assert_error(await post_stop(client, timer), 409, "time_entry_overlap")


async def test_replayed_stop_succeeds(client, timer):
    mutation_id = str(uuid4())
    first_response = await post_stop(client, timer, mutationId=mutation_id)

    assert (await post_stop(client, timer, mutationId=mutation_id)).json() == first_response.json()


async def test_stop_from_a_second_device_keeps_the_first_end(client, timer):
    await post_stop(client, timer)

    response = await post_stop(client, timer, end=format_instant("15:00"))

    assert_error(response, 409, "timer_already_stopped")
    assert (await reload(timer)).duration_min == 240


async def test_break_on_a_stopped_timer_is_refused(client, timer):
    await post_stop(client, timer)

    response = await patch_entry(client, timer, breakStartedAt=None, breakMin=20)

    assert_error(response, 409, "timer_already_stopped")
