from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import openpyxl
import pytest

from tests.erp.files import read_exported_csv
from tests.factories import (
    create_machine,
    create_order,
    create_time_entry,
    create_user,
    parse_local_time,
    save,
)
from waldtakt.progress.models import ProgressEntry
from waldtakt.timesheets.models import TimeEntryStatus, TimeEntryType

DATEV_OPTIONS = ("--consultant-number=1234567", "--client-number=12345", "--work-wage-type=100")


@pytest.fixture
async def user():
    return await create_user(personnel_number="0042", display_name="Jonas Weiß")


@pytest.fixture
async def order():
    return await create_order(number="A-1", client="Forstamt")


@pytest.fixture
def output(tmp_path):
    return tmp_path / "export.csv"


@pytest.fixture
def run_export(run_cli, output):
    async def run_command(kind, *options, month="2027-01", path=output):
        return await run_cli("export", kind, "--month", month, "--output", path, *options)

    return run_command


async def create_approved_entry(user, order, start, minutes, machine=None, **fields):
    start = parse_local_time(start)
    defaults = {
        "start": start,
        "end": start + timedelta(minutes=minutes),
        "type": TimeEntryType.MACHINE if machine else TimeEntryType.WORK,
        "machine_id": machine and machine.id,
        "status": TimeEntryStatus.APPROVED,
        "approved_by": "Anna Krüger",
        "approved_at": parse_local_time("2027-02-01 09:30"),
    }
    return await create_time_entry(user, order, **defaults | fields)


async def create_progress(user, order, created_at, volume_m3, **fields):
    await save(
        ProgressEntry(
            id=uuid4(),
            order_id=order.id,
            user_id=user.id,
            note="Polter",
            volume_m3=Decimal(volume_m3),
            created_at=parse_local_time(created_at),
            **fields,
        )
    )


def read_datev_rows(path):
    return path.read_text("cp1252").partition("[Bewegungsdaten]\n")[2].splitlines()


async def test_time_row_has_local_times_and_names(run_export, output, user, order):
    machine = await create_machine(name="Ponsse")
    entry = await create_approved_entry(user, order, "2027-01-11 07:00", 540, machine, break_min=45)

    await run_export("time")

    assert output.read_text("utf-8-sig").splitlines()[1] == (
        f"{entry.id};0042;Jonas Weiß;11.01.2027;07:00;16:00;45;495;8,25;machine;Ponsse;A-1;"
        "Forstamt;Anna Krüger;01.02.2027 09:30"
    )


async def test_xlsx_keeps_leading_zeros_and_numeric_minutes(run_export, tmp_path, user, order):
    await create_approved_entry(user, order, "2027-01-11 07:00", 90)

    await run_export("time", path=tmp_path / "time.XLSX")

    with (tmp_path / "time.XLSX").open("rb") as file:
        header, values = openpyxl.load_workbook(file).active.values
    row = dict(zip(header, values, strict=True))
    assert (row["personnelNumber"], row["durationMin"], row["hours"]) == ("0042", 90, 1.5)


async def test_entry_belongs_to_the_local_month_of_its_start(run_export, output, user, order):
    await create_approved_entry(user, order, "2026-12-31 23:00", 60)
    await create_approved_entry(user, order, "2027-01-01 00:00", 10)
    await create_approved_entry(user, order, "2027-01-31 22:00", 480)

    await run_export("time")

    assert [row["durationMin"] for row in read_exported_csv(output)] == ["10", "480"]


async def test_night_of_the_clock_change_counts_elapsed_time(run_export, output, user, order):
    await create_approved_entry(user, order, "2026-10-24 22:00", minutes=8 * 60)

    await run_export("time", month="2026-10")

    [row] = read_exported_csv(output)
    assert (row["start"], row["end"], row["durationMin"]) == ("22:00", "06:00", "540")


async def test_deactivated_user_is_exported(run_export, output, order):
    await create_approved_entry(await create_user(active=False), order, "2027-01-11 07:00", 60)

    await run_export("time")

    assert len(read_exported_csv(output)) == 1


@pytest.mark.parametrize(
    ("fields", "state"),
    [
        ({"status": TimeEntryStatus.DRAFT}, "draft"),
        ({"status": TimeEntryStatus.SUBMITTED}, "submitted"),
        ({"status": TimeEntryStatus.RETURNED}, "returned"),
        ({"end": None}, "running"),
    ],
)
async def test_unapproved_entry_is_reported_instead(run_export, output, user, order, fields, state):
    await create_time_entry(user, order, **fields)

    result = await run_export("time")

    assert f"Left out: 1 {state} (personnel numbers 0042)" in result.stdout
    assert read_exported_csv(output) == []


async def test_billing_separates_work_from_each_machine(run_export, output, user, order):
    await create_approved_entry(user, order, "2027-01-11 07:00", 60)
    await create_approved_entry(user, order, "2027-01-12 07:00", 90, await create_machine(name="A"))
    await create_approved_entry(user, order, "2027-01-13 07:00", 30, await create_machine(name="B"))

    await run_export("billing")

    [row] = read_exported_csv(output)
    expected = {"workHours": "1,00", "machineHours": "2,00", "hours: A": "1,50", "hours: B": "0,50"}
    assert row.items() >= expected.items()


async def test_billing_rounds_three_times_twenty_minutes_once(run_export, output, user, order):
    for day in (11, 12, 13):
        await create_approved_entry(user, order, f"2027-01-{day} 07:00", 20)

    await run_export("billing")

    assert read_exported_csv(output)[0]["workHours"] == "1,00"


async def test_billing_sums_the_valid_progress_of_the_month(run_export, output, user, order):
    voided = {"voided_at": parse_local_time("2027-01-12 09:00"), "void_reason": "Tippfehler"}
    await create_progress(user, order, "2026-12-31 12:00", "7")
    await create_progress(user, order, "2027-01-11 12:00", "100")
    await create_progress(user, order, "2027-01-12 07:00", "12.5")
    await create_progress(user, order, "2027-01-12 08:00", "999", **voided)

    await run_export("billing")

    assert read_exported_csv(output)[0]["volumeM3"] == "112,5"


async def test_datev_file_has_the_lodas_layout(run_export, output, user, order):
    for day in range(1, 14):
        await create_approved_entry(user, order, f"2026-12-{day:02} 06:00", 750)

    await run_export("datev", *DATEV_OPTIONS, month="2026-12")

    assert output.read_bytes() == (
        b"[Allgemein]\r\nZiel=LODAS\r\nVersion_SST=1.0\r\nBeraterNr=1234567\r\n"
        b"MandantenNr=12345\r\nDatumsformat=TT/MM/JJJJ\r\nFeldtrennzeichen=;\r\nZahlenkomma=,\r\n"
        b"\r\n[Satzbeschreibung]\r\n1;u_lod_bwd_buchung_standard;abrechnung_zeitraum#bwd;"
        b"bs_wert_butab#bwd;bs_nr#bwd;la_eigene#bwd;pnr#bwd;\r\n"
        b"\r\n[Bewegungsdaten]\r\n1;01/12/2026;162,50;01;100;42;\r\n"
    )


@pytest.mark.parametrize(
    ("options", "expected_rows"),
    [
        ([], ["1;01/01/2027;1,00;01;100;42;"]),
        (
            ["--machine-wage-type=110"],
            ["1;01/01/2027;0,67;01;100;42;", "1;01/01/2027;0,33;01;110;42;"],
        ),
    ],
)
async def test_datev_has_a_row_per_wage_type(
    run_export, output, user, order, options, expected_rows
):
    await create_approved_entry(user, order, "2027-01-11 07:00", 20)
    await create_approved_entry(user, order, "2027-01-12 07:00", 20)
    await create_approved_entry(user, order, "2027-01-13 07:00", 20, await create_machine())

    await run_export("datev", *DATEV_OPTIONS, *options)

    assert read_datev_rows(output) == expected_rows


@pytest.mark.parametrize(
    ("number", "cause"), [("A7", "'A7' is not a number"), ("42", "differ only in leading zeros")]
)
async def test_datev_refuses_a_number_that_lodas_misreads(
    run_export, output, user, order, number, cause
):
    for each in (user, await create_user(personnel_number=number)):
        await create_approved_entry(each, order, "2027-01-11 07:00", 60)

    result = await run_export("datev", *DATEV_OPTIONS)

    assert cause in result.stderr
    assert not output.exists()


@pytest.mark.parametrize("month", ["2027-13", "01.2027", "2027-W02"])
async def test_malformed_month_is_a_usage_error(run_export, month):
    assert (await run_export("time", month=month)).exit_code == 2


@pytest.mark.parametrize("name", ["time.pdf", "missing/time.csv"])
async def test_unusable_output_is_a_usage_error(run_export, tmp_path, name):
    assert (await run_export("time", path=tmp_path / name)).exit_code == 2
