import pytest

from tests.factories import create_order, create_time_entry, create_user, parse_local_time, reload
from waldtakt.timesheets.models import TimeEntryStatus


async def create_entry(status=TimeEntryStatus.SUBMITTED, user=None, **fields):
    user = user or await create_user()
    return await create_time_entry(user, await create_order(user), status=status, **fields)


async def test_month_approves_only_its_submitted_entries(run_cli):
    entries = [
        await create_entry(),
        await create_entry(TimeEntryStatus.DRAFT),
        await create_entry(start=parse_local_time("2027-02-01 08:00")),
    ]

    await run_cli("time-entries", "approve", "--month", "2027-01")

    statuses = [(await reload(entry)).status for entry in entries]
    assert statuses == ["approved", "draft", "submitted"]


async def test_approval_by_id_records_the_approver(run_cli):
    entry = await create_entry()

    await run_cli("time-entries", "approve", entry.id, "--by", "Frau Bär")

    assert (await reload(entry)).approved_by == "Frau Bär"


async def test_approval_without_a_selection_is_a_usage_error(run_cli):
    entry = await create_entry()

    result = await run_cli("time-entries", "approve")

    assert (result.exit_code, (await reload(entry)).status) == (2, "submitted")


async def test_return_affects_only_the_named_user(run_cli):
    entries = [await create_entry(user=await create_user(personnel_number="007"))]
    entries.append(await create_entry())

    await run_cli("time-entries", "return", "--week=2027-W02", "--user=007", "--comment=Pause?")

    assert [(await reload(entry)).return_comment for entry in entries] == ["Pause?", None]


async def test_blank_comment_is_refused(run_cli):
    entry = await create_entry()

    result = await run_cli("time-entries", "return", entry.id, "--comment", " ")

    assert result.exit_code == 1


async def test_stop_reads_the_end_as_local_time(run_cli):
    user = await create_user(personnel_number="007", active=False)
    start = parse_local_time("2027-01-08 06:00")
    timer = await create_entry(TimeEntryStatus.DRAFT, user, start=start, end=None)

    await run_cli("time-entries", "stop", "007", "--end=2027-01-08 16:00", "--break-min=45")

    assert (await reload(timer)).duration_min == 555


@pytest.mark.parametrize("end", ["2027-03-28 02:30", "2026-10-25 02:30", "2027-01-08", "abends"])
async def test_end_that_is_no_unique_instant_is_a_usage_error(run_cli, end):
    assert (await run_cli("time-entries", "stop", "007", "--end", end)).exit_code == 2


async def test_submit_closes_out_a_deactivated_user(run_cli):
    user = await create_user(personnel_number="007", active=False)
    entry = await create_entry(TimeEntryStatus.RETURNED, user)

    await run_cli("time-entries", "submit", "007")

    assert (await reload(entry)).status == "submitted"


async def test_list_shows_a_timer_as_running(run_cli):
    timer = await create_entry(TimeEntryStatus.DRAFT, end=None)

    result = await run_cli("time-entries", "list", "--week", "2027-W02")

    fields = result.stdout.rstrip().split("\t")
    assert (fields[0], fields[3], fields[-1]) == (str(timer.id), "2027-01-11 08:00", "running")
