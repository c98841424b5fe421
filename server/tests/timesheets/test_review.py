import asyncio

import pytest
from sqlalchemy import select

from tests.assertions import assert_error, get_ids
from tests.factories import create_lead, create_time_entry, create_user, fetch_all, reload, sign_in
from tests.timesheets.requests import WEEK, get_instant, patch_entry, post_submission
from waldtakt.timesheets.models import TimeEntryChange


@pytest.fixture
async def entry(worker, order):
    return await create_time_entry(worker, order, status="submitted")


async def get_team_time(client, user):
    return await client.get(f"/team/time?week={WEEK}", headers=await sign_in(user))


async def post_approval(client, user, entries):
    body = {"entryIds": get_ids(entries)}
    return await client.post("/team/time/approve", json=body, headers=await sign_in(user))


async def post_return(client, user, entries, comment="Pause fehlt"):
    body = {"entryIds": get_ids(entries), "comment": comment}
    return await client.post("/team/time/return", json=body, headers=await sign_in(user))


async def test_review_lists_the_other_members_of_the_own_team(client, worker, lead, order, entry):
    await create_time_entry(lead, order)
    await create_time_entry(await create_user(), order)

    [member] = (await get_team_time(client, lead)).json()

    assert (member["user"]["id"], get_ids(member["entries"])) == (str(worker.id), [str(entry.id)])


async def test_member_without_entries_is_listed_with_the_last_sync(client, lead):
    await client.get("/orders")

    [member] = (await get_team_time(client, lead)).json()

    assert member["entries"] == []
    assert member["lastSyncedAt"] is not None


async def test_deactivated_member_is_listed_only_with_entries(client, worker, lead, order):
    await create_user(team_id=lead.team_id, active=False)
    member_with_entry = await create_user(team_id=lead.team_id, active=False)
    await create_time_entry(member_with_entry, order)

    members = (await get_team_time(client, lead)).json()

    assert {member["user"]["id"] for member in members} == set(get_ids([worker, member_with_entry]))


async def test_previous_work_end_is_the_last_before_the_week(client, worker, lead, order, entry):
    await create_time_entry(worker, order, start=get_instant("08:00", "2027-01-08"))
    await create_time_entry(worker, order, start=get_instant("18:00", "2027-01-10"))

    [member] = (await get_team_time(client, lead)).json()

    assert member["previousWorkEnd"] == "2027-01-10T21:00:00Z"


async def test_worker_cannot_review(client, worker, entry):
    colleague = await create_user(team_id=worker.team_id)

    assert_error(await get_team_time(client, colleague), 403, "forbidden")
    assert_error(await post_approval(client, colleague, [entry]), 403, "forbidden")
    assert_error(await post_return(client, colleague, [entry]), 403, "forbidden")


async def test_approval_records_the_approver(client, lead, entry):
    await post_approval(client, lead, [entry])

    entry = await reload(entry)
    assert (entry.status, entry.approved_by) == ("approved", lead.display_name)


async def test_repeated_approval_keeps_the_first_approver(client, lead, entry):
    await post_approval(client, lead, [entry])

    response = await post_approval(client, await create_lead(team_id=lead.team_id), [entry])

    assert (response.status_code, (await reload(entry)).approved_by) == (200, lead.display_name)


async def test_one_draft_refuses_the_whole_approval(client, worker, lead, order, entry):
    draft = await create_time_entry(worker, order, start=get_instant("13:00"))

    response = await post_approval(client, lead, [entry, draft])

    assert_error(response, 409, "time_entry_not_submitted")
    assert (await reload(entry)).status == "submitted"


async def test_approved_entry_cannot_be_returned(client, lead, entry):
    await post_approval(client, lead, [entry])

    assert_error(await post_return(client, lead, [entry]), 409, "time_entry_not_submitted")


async def test_one_of_a_concurrent_approval_and_return_wins(client, lead, entry):
    responses = await asyncio.gather(
        post_approval(client, lead, [entry]), post_return(client, lead, [entry])
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_lead_of_another_team_does_not_find_the_entry(client, entry):
    assert_error(await post_approval(client, await create_lead(), [entry]), 404, "not_found")


async def test_lead_cannot_approve_their_own_entry(client, lead, order):
    entry = await create_time_entry(lead, order, status="submitted")

    assert_error(await post_approval(client, lead, [entry]), 403, "forbidden")


async def test_another_lead_of_the_team_approves_a_leads_entry(client, lead, order):
    entry = await create_time_entry(lead, order, status="submitted")

    response = await post_approval(client, await create_lead(team_id=lead.team_id), [entry])

    assert response.json()[0]["status"] == "approved"


async def test_return_requires_a_comment(client, lead, entry):
    assert_error(await post_return(client, lead, [entry], " "), 422, "validation_failed")


async def test_worker_sees_the_return_comment(client, lead, entry):
    await post_return(client, lead, [entry], "Pause fehlt")

    [returned_entry] = (await client.get("/time-entries/returned")).json()

    assert returned_entry["returnComment"] == "Pause fehlt"


async def test_worker_is_notified_of_the_review(client, worker, lead, entry, emitted_events):
    await post_return(client, lead, [entry])

    assert ("sync:changed", {"resource": "timeEntries"}, {str(worker.id)}) in emitted_events


async def test_history_follows_an_entry_from_draft_to_approval(client, worker, lead, order):
    entry = await create_time_entry(worker, order)
    await post_submission(client, [entry])
    await post_return(client, lead, [entry])
    await patch_entry(client, entry, breakMin=30)
    await post_submission(client, [entry])
    await post_approval(client, lead, [entry])

    changes = await fetch_all(select(TimeEntryChange).order_by(TimeEntryChange.id))

    assert [(change.entry_values["status"], change.changed_by) for change in changes] == [
        ("draft", str(worker.id)),
        ("submitted", str(worker.id)),
        ("returned", str(lead.id)),
        ("returned", str(worker.id)),
        ("submitted", str(worker.id)),
        ("approved", str(lead.id)),
    ]


async def test_statement_count_is_independent_of_the_entry_count(
    client, lead, order, sql_statements
):
    statement_counts = set()
    for entry_count in (1, 5):
        members = [await create_user(team_id=lead.team_id) for _ in range(entry_count)]
        entries = [await create_time_entry(user, order, status="submitted") for user in members]
        sql_statements.clear()
        await get_team_time(client, lead)
        await post_approval(client, lead, entries)
        statement_counts.add(len(sql_statements))

    assert len(statement_counts) == 1
