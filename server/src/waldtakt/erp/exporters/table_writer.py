"""Writes a table as XLSX, or as CSV for German Excel."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import date, datetime, time
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path
from tempfile import TemporaryDirectory

import xlsxwriter

TABLE_SUFFIXES = (".csv", ".xlsx")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
COLUMN_WIDTH = 18


class Hours(Decimal):
    """Unrounded hours. They are shown with two decimals, but XLSX sums stay exact."""

    @classmethod
    def from_minutes(cls, minutes: int) -> "Hours":
        return cls(Decimal(minutes) / 60)

    def format_german(self) -> str:
        return str(self.quantize(Decimal("0.01"), ROUND_HALF_UP)).replace(".", ",")


# Instants are local times; neither format stores a time zone.
Cell = str | int | Decimal | date | time | datetime | None


@contextmanager
def replace_on_success(path: Path) -> Iterator[Path]:
    """Yield a temporary path that replaces `path`, so that a failure leaves no partial file."""
    with TemporaryDirectory(dir=path.parent) as directory:
        temporary_path = Path(directory, path.name)
        yield temporary_path
        temporary_path.replace(path)


def write_table(path: Path, header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    write_file = _write_xlsx if path.suffix.lower() == ".xlsx" else _write_csv
    with replace_on_success(path) as temporary_path:
        write_file(temporary_path, header, rows)


def _write_csv(path: Path, header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file, delimiter=";")
        writer.writerow(map(_format_csv_cell, header))
        writer.writerows(map(_format_csv_cell, row) for row in rows)


def _format_csv_cell(cell: Cell) -> str | int | None:
    match cell:
        case str() if cell.startswith(FORMULA_PREFIXES):
            return f"'{cell}"
        case Hours():
            return cell.format_german()
        case Decimal():
            return f"{cell.normalize():f}".replace(".", ",")
        case datetime():
            return f"{cell:%d.%m.%Y %H:%M}"
        case date():
            return f"{cell:%d.%m.%Y}"
        case time():
            return f"{cell:%H:%M}"
        case _:
            return cell


def _write_xlsx(path: Path, header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    with xlsxwriter.Workbook(path, {"constant_memory": True, "remove_timezone": True}) as workbook:
        formats = {
            Hours: workbook.add_format({"num_format": "0.00"}),
            date: workbook.add_format({"num_format": "dd\\.mm\\.yyyy"}),
            time: workbook.add_format({"num_format": "hh:mm"}),
            datetime: workbook.add_format({"num_format": "dd\\.mm\\.yyyy hh:mm"}),
        }
        header_format = workbook.add_format({"bold": True})
        worksheet = workbook.add_worksheet()
        worksheet.freeze_panes(1, 0)
        worksheet.set_column(0, len(header) - 1, COLUMN_WIDTH)
        for column_index, name in enumerate(header):
            worksheet.write_string(0, column_index, name, header_format)
        for row_index, row in enumerate(rows, 1):
            for column_index, cell in enumerate(row):
                # write() would turn text into formulas and links.
                write_cell = worksheet.write_string if isinstance(cell, str) else worksheet.write
                write_cell(row_index, column_index, cell, formats.get(type(cell)))
