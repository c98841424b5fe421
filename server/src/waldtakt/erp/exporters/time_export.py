"""The time export: one row per approved entry."""

from collections.abc import Iterator
from pathlib import Path

from waldtakt.config import get_settings
from waldtakt.erp.exporters.month_entries import MonthEntries
from waldtakt.erp.exporters.table_writer import Cell, Hours, write_table

HEADER = (
    "entryId",
    "personnelNumber",
    "name",
    "date",
    "start",
    "end",
    "breakMin",
    "durationMin",
    "hours",
    "type",
    "machine",
    "orderNumber",
    "client",
    "approvedBy",
    "approvedAt",
)


def write_time_export(path: Path, entries: MonthEntries) -> None:
    write_table(path, HEADER, _build_rows(entries))


def _build_rows(entries: MonthEntries) -> Iterator[list[Cell]]:
    time_zone = get_settings().time_zone
    for entry in entries.approved:
        start = entry.start.astimezone(time_zone)
        yield [
            str(entry.id),
            entry.personnel_number,
            entry.display_name,
            start.date(),
            start.time(),
            entry.end.astimezone(time_zone).time(),
            entry.break_min,
            entry.duration_min,
            Hours.from_minutes(entry.duration_min),
            entry.type.value,
            entry.machine_name,
            entry.order_number,
            entry.client,
            entry.approved_by,
            entry.approved_at and entry.approved_at.astimezone(time_zone),
        ]
