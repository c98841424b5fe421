import pytest

from tests.factories import create_order, create_time_entry, create_user, parse_local_time
from waldtakt.timesheets.models import TimeEntryStatus


@pytest.fixture
async def user():
    return await create_user(personnel_number="007", display_name="Jonas Weiß")


@pytest.fixture
async def order(user):
    return await create_order(user, number="A-1")


async def list_ids(erp, **params):
    return [entry["id"] for entry in (await erp.get("/time-entries", params=params)).json()]


async def test_entry_carries_the_keys_of_the_office(erp, user, order):
    await create_time_entry(user, order, break_min=30)

    [entry] = (await erp.get("/time-entries")).json()

    expected = {"personnelNumber": "007", "orderNumber": "A-1", "durationMin": 210}
    assert entry.items() >= expected.items()


@pytest.mark.parametrize(
    ("start", "is_listed"),
    [
        ("2026-12-31 23:59", False),
        ("2027-01-01 00:00", True),
        ("2027-01-31 23:59", True),
        ("2027-02-01 00:00", False),
    ],
)
async def test_dates_are_local_and_inclusive(erp, user, order, start, is_listed):
    await create_time_entry(user, order, start=parse_local_time(start))

    entry_ids = await list_ids(erp, startDate="2027-01-01", endDate="2027-01-31")

    assert bool(entry_ids) is is_listed


async def test_status_filters_the_entries(erp, user, order):
    await create_time_entry(user, order)

    assert await list_ids(erp, status="approved") == []


async def test_deleted_entry_is_not_listed(erp, user, order):
    await create_time_entry(user, order, deleted_at=parse_local_time("2027-01-12 08:00"))

    assert await list_ids(erp) == []


async def test_end_date_before_start_date_is_refused(erp):
    params = {"startDate": "2027-02-01", "endDate": "2027-01-01"}

    assert (await erp.get("/time-entries", params=params)).status_code == 422


async def test_approval_names_the_key_as_approver(erp, user, order):
    entry = await create_time_entry(user, order, status=TimeEntryStatus.SUBMITTED)

    [approved] = (
        await erp.post("/time-entries/approve", json={"entryIds": [str(entry.id)]})
    ).json()

    assert (approved["status"], approved["approvedBy"]) == ("approved", "Büro")


async def test_draft_cannot_be_approved(erp, user, order):
    entry = await create_time_entry(user, order)

    response = await erp.post("/time-entries/approve", json={"entryIds": [str(entry.id)]})

    assert response.json()["code"] == "time_entry_not_submitted"


async def test_returned_entry_carries_the_comment(erp, user, order):
    entry = await create_time_entry(user, order, status=TimeEntryStatus.SUBMITTED)
    body = {"entryIds": [str(entry.id)], "comment": "Pause fehlt"}

    [returned] = (await erp.post("/time-entries/return", json=body)).json()

    assert (returned["status"], returned["returnComment"]) == ("returned", "Pause fehlt")


async def test_office_stops_the_timer_of_a_deactivated_user(erp, order):
    user = await create_user(personnel_number="8", active=False)
    await create_time_entry(user, order, start=parse_local_time("2027-01-08 06:00"), end=None)
    body = {"personnelNumber": "8", "end": "2027-01-08T16:00:00+01:00", "breakMin": 45}

    response = await erp.post("/time-entries/stop", json=body)

    assert response.json()["durationMin"] == 555


async def test_office_submits_the_entries_of_a_deactivated_user(erp, order):
    await create_time_entry(await create_user(personnel_number="8", active=False), order)

    response = await erp.post("/time-entries/submit", json={"personnelNumber": "8"})

    assert [entry["status"] for entry in response.json()] == ["submitted"]


async def test_office_cannot_submit_for_an_active_user(erp, user):
    response = await erp.post("/time-entries/submit", json={"personnelNumber": "007"})

    assert response.status_code == 403
