"""Finds the header of a CSV or XLSX table and parses its rows into named fields."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from waldtakt.erp.importers.cell_values import CellValue, parse_text
from waldtakt.erp.importers.problems import InputFileError, build_file_error, describe_problem
from waldtakt.erp.importers.sheets import Cells, Sheet, open_sheets

MAX_ROW_COUNT = 100_000
HEADER_SEARCH_ROW_COUNT = 30
SPREADSHEET_ERROR = re.compile(r"#(N/A|NV|NAME\?|(DIV/0|REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL)!)")
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f]")
UNIT_SUFFIX = re.compile(r"\s*[(\[](m³|m3|fm|efm|ha|min)[)\]]$")
TRANSLITERATION = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "ß": "ss"})


@dataclass(frozen=True)
class Column:
    field_name: str
    # The German name comes first, because messages about a missing column use it.
    aliases: Sequence[str]
    parse: Callable[[CellValue], object] = parse_text
    required: bool = False


@dataclass(frozen=True)
class Row:
    number: int
    # Parsed values by field name. Empty and unparsable cells are absent.
    values: dict[str, object]


@dataclass
class Table:
    path: Path
    # Column names by field name, spelled as in the file.
    headings: dict[str, str]
    notices: list[str]
    rows: list[Row] = field(default_factory=list)
    # The first problem of each cell, by row number and column name.
    problems: dict[tuple[int, str], str] = field(default_factory=dict)

    def add_problem(self, row_number: int, field_name: str, cause: str) -> None:
        self.problems.setdefault((row_number, self.headings.get(field_name, field_name)), cause)

    def raise_problems(self) -> None:
        if self.problems:
            raise InputFileError(
                describe_problem(self.path, cause, f"row {row_number}", f"column {heading}")
                for (row_number, heading), cause in sorted(self.problems.items())
            )


@dataclass(frozen=True)
class _Header:
    sheet: Sheet
    row_number: int
    cells: Cells
    columns_by_index: dict[int, Column]


def normalize_name(name: str) -> str:
    """Reduce a column name to lowercase letters and digits, without a unit in brackets."""
    return re.sub(r"[\W_]", "", UNIT_SUFFIX.sub("", name.lower()).translate(TRANSLITERATION))


def read_table(path: Path, columns: Sequence[Column]) -> Table:
    """Read `path`. Problems of the whole file are raised; those of cells are in the result."""
    with open_sheets(path) as sheets:
        header = _find_header(path, sheets, columns)
        _check_header(path, header, columns)
        numbered_rows = _read_data_rows(path, header)
    headings = {column.field_name: column.aliases[0] for column in columns}
    for index, column in header.columns_by_index.items():
        headings[column.field_name] = str(header.cells[index])
    table = Table(path, headings, _list_notices(header, sheets))
    for row_number, cells in numbered_rows:
        _parse_row(table, header, row_number, cells)
    return table


def _find_header(path: Path, sheets: Sequence[Sheet], columns: Sequence[Column]) -> _Header:
    """Return the first row with the most known column names, among all sheets."""
    columns_by_name = {
        normalize_name(name): column
        for column in columns
        for name in (column.field_name, *column.aliases)
    }
    candidates = []
    read_errors = []
    for sheet in sheets:
        try:
            for number, cells in enumerate(islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT), 1):
                names = enumerate(normalize_name(str(cell or "")) for cell in cells)
                matches = {
                    index: columns_by_name[name] for index, name in names if name in columns_by_name
                }
                if matches:
                    candidates.append(_Header(sheet, number, cells, matches))
        except InputFileError as error:
            # A wrong delimiter can unbalance quotes. The chosen sheet is read again in full.
            read_errors.append(error)
    if candidates:
        return max(candidates, key=lambda header: len(header.columns_by_index))
    if read_errors:
        raise read_errors[0]
    expected = ", ".join(column.aliases[0] for column in columns)
    raise build_file_error(path, f"no header row found; expected columns such as {expected}")


def _check_header(path: Path, header: _Header, columns: Sequence[Column]) -> None:
    causes = []
    for column in columns:
        match_count = list(header.columns_by_index.values()).count(column)
        if match_count > 1:
            causes.append(f"column {column.aliases[0]} occurs {match_count} times")
        if match_count == 0 and column.required:
            causes.append(f"column {column.aliases[0]} ({column.field_name}) is missing")
    if causes:
        location = f"row {header.row_number}"
        raise InputFileError(describe_problem(path, cause, location) for cause in causes)


def _read_data_rows(path: Path, header: _Header) -> list[tuple[int, Cells]]:
    if header.sheet.declared_row_count - header.row_number > MAX_ROW_COUNT:
        cause = (
            f"the sheet extends to row {header.sheet.declared_row_count:,}, beyond the limit of "
            f"{MAX_ROW_COUNT:,} rows; split it, or delete formatted empty rows"
        )
        raise build_file_error(path, cause)
    data_rows = (
        (number, cells)
        for number, cells in enumerate(header.sheet.read_rows(), 1)
        if number > header.row_number and any(cell is not None for cell in cells)
    )
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise build_file_error(path, f"the table exceeds the limit of {MAX_ROW_COUNT:,} rows")
    if not rows:
        raise build_file_error(path, "the table has no rows below its header")
    return rows


def _list_notices(header: _Header, sheets: Sequence[Sheet]) -> list[str]:
    unknown_columns = [
        str(cell)
        for index, cell in enumerate(header.cells)
        if cell is not None and index not in header.columns_by_index
    ]
    other_sheets = [sheet.title for sheet in sheets if sheet.title and sheet is not header.sheet]
    notices = []
    if unknown_columns:
        notices.append(f"Ignored unknown columns: {', '.join(unknown_columns)}")
    if other_sheets:
        notices.append(f"Read sheet {header.sheet.title}; ignored: {', '.join(other_sheets)}")
    return notices


def _parse_row(table: Table, header: _Header, row_number: int, cells: Cells) -> None:
    values = {}
    is_csv = header.sheet.title is None
    for index, cell in enumerate(cells):
        if cell is None:
            continue
        if column := header.columns_by_index.get(index):
            try:
                values[column.field_name] = _parse_cell(column, cell)
            except ValueError as error:
                table.add_problem(row_number, column.field_name, str(error))
        elif is_csv and index >= len(header.cells):
            cause = f"{cell!r} lies beyond the last column; quote cells that contain the delimiter"
            table.add_problem(row_number, str(index + 1), cause)
    for column in header.columns_by_index.values():
        if column.required and column.field_name not in values:
            table.add_problem(row_number, column.field_name, "the cell is empty")
    table.rows.append(Row(row_number, values))


def _parse_cell(column: Column, cell: CellValue) -> object:
    if isinstance(cell, str) and SPREADSHEET_ERROR.fullmatch(cell):
        raise ValueError(f"the cell holds the spreadsheet error {cell}")
    if isinstance(cell, str) and (match := CONTROL_CHARACTER.search(cell)):
        raise ValueError(f"the cell holds the control character U+{ord(match[0]):04X}")
    return column.parse(cell)
