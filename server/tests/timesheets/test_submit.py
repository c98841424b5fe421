from uuid import uuid4

from tests.assertions import get_ids
from tests.factories import create_time_entry, create_user, reload, save
from tests.timesheets.requests import (
    format_instant,
    get_instant,
    get_week,
    post_entry,
    post_submission,
)


async def test_five_entries_of_480_minutes_submit_2400_minutes(client, order):
    for day in range(11, 16):
        date = f"2027-01-{day}"
        await post_entry(
            client, order, start=format_instant("07:00", date), end=format_instant("15:00", date)
        )

    entries = (await post_submission(client, await get_week(client))).json()

    assert sum(entry["durationMin"] for entry in entries if entry["status"] == "submitted") == 2400


async def test_entry_that_is_not_named_stays_a_draft(client, worker, order):
    named_entry = await create_time_entry(worker, order)
    await create_time_entry(worker, order, start=get_instant("13:00"))

    await post_submission(client, [named_entry])

    assert [entry["status"] for entry in await get_week(client)] == ["submitted", "draft"]


async def test_entries_that_cannot_be_submitted_are_skipped(client, worker, order):
    entries = [
        await create_time_entry(worker, order, status="approved"),
        await create_time_entry(worker, order, end=None),
        await create_time_entry(worker, order, deleted_at=get_instant("13:00")),
        await create_time_entry(worker, order, start=get_instant("08:00", "2027-01-18")),
    ]

    response = await post_submission(client, [*entries, {"id": str(uuid4())}])

    status_by_id = {entry["id"]: entry["status"] for entry in response.json()}
    assert status_by_id == {str(entry.id): entry.status for entry in entries}


async def test_entry_of_another_user_is_neither_submitted_nor_shown(client, order):
    entry = await create_time_entry(await create_user(), order)

    response = await post_submission(client, [entry])

    assert (response.json(), (await reload(entry)).status) == ([], "draft")


async def test_resubmission_clears_the_comment(client, worker, order):
    entry = await create_time_entry(worker, order, status="returned", return_comment="Pause?")

    [result] = (await post_submission(client, [entry])).json()

    assert (result["status"], result["returnComment"]) == ("submitted", None)


async def test_replay_does_not_resubmit_an_entry_that_was_returned_since(client, worker, order):
    entry = await create_time_entry(worker, order)
    mutation_id = str(uuid4())
    await post_submission(client, [entry], mutationId=mutation_id)
    entry.status = "returned"
    await save(entry)

    [result] = (await post_submission(client, [entry], mutationId=mutation_id)).json()

    assert result["status"] == "returned"


async def test_lead_is_notified(client, worker, lead, order, emitted_events):
    await post_submission(client, [await create_time_entry(worker, order)])

    assert ("sync:changed", {"resource": "teamTime"}, {str(lead.id)}) in emitted_events


async def test_returned_entries_of_any_week_are_listed(client, worker, order):
    start = get_instant("08:00", "2026-11-02")
    returned_entry = await create_time_entry(worker, order, start=start, status="returned")
    await create_time_entry(worker, order)

    response = await client.get("/time-entries/returned")

    assert get_ids(response.json()) == [str(returned_entry.id)]
