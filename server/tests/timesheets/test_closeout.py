import pytest

from tests.factories import create_time_entry, create_user
from tests.timesheets.requests import get_instant
from waldtakt.errors import ApiError
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.closeout import (
    stop_timer_of_inactive_user,
    submit_entries_of_inactive_user,
)
from waldtakt.transactions import begin_transaction

OFFICE = Actor.from_office("payroll")


@pytest.fixture
async def worker():
    return await create_user(active=False)


async def stop_at_noon(user, break_min=None):
    async with begin_transaction() as session:
        end = get_instant("12:00")
        return await stop_timer_of_inactive_user(session, OFFICE, user.id, end, break_min)


async def test_office_stops_the_timer_in_its_own_name(worker, order):
    await create_time_entry(worker, order, end=None)

    entry = await stop_at_noon(worker, break_min=15)

    assert (entry.duration_min, entry.changed_by) == (225, "office:payroll")


async def test_stop_without_a_break_counts_the_recorded_and_the_open_break(worker, order):
    await create_time_entry(
        worker, order, end=None, break_min=15, break_started_at=get_instant("11:30")
    )

    assert (await stop_at_noon(worker)).break_min == 45


async def test_stop_without_a_timer_is_refused(worker):
    with pytest.raises(ApiError, match="no running timer"):
        await stop_at_noon(worker)


async def test_office_cannot_stop_the_timer_of_an_active_user(order):
    active_user = await create_user()
    await create_time_entry(active_user, order, end=None)

    with pytest.raises(ApiError, match="only for a deactivated user"):
        await stop_at_noon(active_user)


async def test_office_submits_the_editable_entries_of_every_week(worker, order):
    start = get_instant("08:00", "2026-11-02")
    await create_time_entry(worker, order)
    await create_time_entry(worker, order, start=start, status="returned")

    async with begin_transaction() as session:
        entries = await submit_entries_of_inactive_user(session, OFFICE, worker.id)

    assert [(entry.status, entry.duration_min) for entry in entries] == [("submitted", 240)] * 2
