from pathlib import Path
from typing import Annotated

import typer

from waldtakt.cli.options import MONTH_OPTION
from waldtakt.erp.exporters.billing_export import read_billed_orders, write_billing_export
from waldtakt.erp.exporters.datev_export import DatevOptions, write_datev_export
from waldtakt.erp.exporters.month_entries import MonthEntries, read_month_entries
from waldtakt.erp.exporters.table_writer import TABLE_SUFFIXES, Hours
from waldtakt.erp.exporters.time_export import write_time_export
from waldtakt.erp.periods import Period
from waldtakt.timesheets.models import TimeEntryType
from waldtakt.transactions import run_transaction


def check_output_directory(path: Path) -> Path:
    if not path.parent.is_dir():
        raise typer.BadParameter(f"the directory {path.parent} does not exist")
    return path


def check_table_output(path: Path) -> Path:
    if path.suffix.lower() not in TABLE_SUFFIXES:
        raise typer.BadParameter(f"{path.name} must end in {' or '.join(TABLE_SUFFIXES)}")
    return check_output_directory(path)


Month = Annotated[Period, MONTH_OPTION]
TableOutput = Annotated[
    Path, typer.Option(dir_okay=False, callback=check_table_output, help="A .csv or .xlsx file.")
]

app = typer.Typer(help="Export the approved hours of a month.", no_args_is_help=True)


def read_entries(month: Period) -> MonthEntries:
    return run_transaction(lambda session: read_month_entries(session, month))


def print_summary(output: Path, entries: MonthEntries) -> None:
    minutes = sum(entry.duration_min for entry in entries.approved)
    hours = Hours.from_minutes(minutes).format_german()
    typer.echo(
        f"Wrote {output}. Approved entries: {len(entries.approved)} ({minutes} min, {hours} h)"
    )
    for state, counts in entries.omitted.items():
        if counts:
            typer.echo(
                f"Left out: {counts.total()} {state} (personnel numbers {', '.join(counts)})"
            )


@app.command("time")
def export_time(month: Month, output: TableOutput) -> None:
    """Write one row per approved entry."""
    entries = read_entries(month)
    write_time_export(output, entries)
    print_summary(output, entries)


@app.command("billing")
def export_billing(month: Month, output: TableOutput) -> None:
    """Write work hours, hours per machine, volume and area, per order."""
    entries = read_entries(month)
    orders = run_transaction(lambda session: read_billed_orders(session, month, entries))
    write_billing_export(output, orders)
    print_summary(output, entries)


@app.command("datev")
def export_datev(
    month: Month,
    output: Annotated[Path, typer.Option(dir_okay=False, callback=check_output_directory)],
    consultant_number: Annotated[int, typer.Option(min=1, max=9_999_999, help="Beraternummer.")],
    client_number: Annotated[int, typer.Option(min=1, max=99_999, help="Mandantennummer.")],
    work_wage_type: Annotated[int, typer.Option(min=1, max=9_999, help="Lohnart of work hours.")],
    machine_wage_type: Annotated[
        int | None,
        typer.Option(min=1, max=9_999, help="Lohnart of machine hours; by default that of work."),
    ] = None,
) -> None:
    """Write DATEV LODAS movement data, one row per person and wage type."""
    wage_types = {
        TimeEntryType.WORK: work_wage_type,
        TimeEntryType.MACHINE: machine_wage_type or work_wage_type,
    }
    entries = read_entries(month)
    options = DatevOptions(consultant_number, client_number, wage_types)
    write_datev_export(output, month, entries, options)
    print_summary(output, entries)
