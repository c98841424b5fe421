from tests.factories import create_time_entry, create_user, sign_in
from tests.timesheets.requests import get_instant


async def get_submitted_weeks(client, lead):
    response = await client.get("/team/time/submitted-weeks", headers=await sign_in(lead))
    return response.json()


def create_submitted_entry(user, order, date, time="08:00"):
    return create_time_entry(user, order, status="submitted", start=get_instant(time, date))


async def test_weeks_are_listed_oldest_first_with_each_person_counted_once(
    client, worker, lead, order
):
    colleague = await create_user(team_id=lead.team_id)
    await create_submitted_entry(worker, order, "2027-01-11")
    await create_submitted_entry(worker, order, "2027-01-12")
    await create_submitted_entry(colleague, order, "2027-01-12")
    await create_submitted_entry(worker, order, "2027-01-01")

    assert await get_submitted_weeks(client, lead) == [
        {"week": "2026-W53", "personCount": 1},
        {"week": "2027-W02", "personCount": 2},
    ]


async def test_week_follows_the_company_time_zone(client, worker, lead, order):
    await create_submitted_entry(worker, order, "2027-01-11", "00:30")

    assert await get_submitted_weeks(client, lead) == [{"week": "2027-W02", "personCount": 1}]


async def test_entries_that_the_lead_cannot_review_are_left_out(client, worker, lead, order):
    await create_time_entry(worker, order, status="draft")
    await create_submitted_entry(lead, order, "2027-01-11")
    await create_submitted_entry(await create_user(), order, "2027-01-11")

    assert await get_submitted_weeks(client, lead) == []
