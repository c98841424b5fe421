"""Opens CSV and XLSX files as rows of cells, without knowing their columns."""

import csv
import io
import re
import unicodedata
import warnings
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import chardet
import openpyxl

from waldtakt.erp.importers.cell_values import CellValue
from waldtakt.erp.importers.problems import build_file_error

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_UNPACKED_BYTES = 10 * MAX_FILE_BYTES
CSV_SUFFIXES = (".csv", ".tsv", ".txt")
XLSX_SUFFIXES = (".xlsx", ".xlsm")
CSV_DELIMITERS = ";,\t"
CSV_ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252")
ZERO_PADDED_FORMAT = re.compile(r"0{2,}")

Cells = list[CellValue | None]


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a CSV file read with one of the possible delimiters."""

    read_rows: Callable[[], Iterator[Cells]]
    title: str | None = None
    declared_row_count: int = 0


@contextmanager
def open_sheets(path: Path) -> Iterator[list[Sheet]]:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise build_file_error(path, f"the file exceeds the limit of {MAX_FILE_BYTES >> 20} MB")
    if path.suffix.lower() in XLSX_SUFFIXES:
        with _open_worksheets(path) as sheets:
            yield sheets
    elif path.suffix.lower() in CSV_SUFFIXES:
        text = _read_text(path)
        yield [Sheet(partial(_read_csv_rows, path, text, each)) for each in CSV_DELIMITERS]
    else:
        raise build_file_error(path, "the file type is not supported; save it as .xlsx or .csv")


def _read_text(path: Path) -> str:
    content = path.read_bytes()
    detection = chardet.detect(
        content, include_encodings=CSV_ENCODINGS, max_bytes=MAX_FILE_BYTES, no_match_encoding=None
    )
    if detection["encoding"] is None:
        raise build_file_error(path, "the file is not UTF-8, UTF-16 or Windows-1252 text")
    return content.decode(detection["encoding"])


def _read_csv_rows(path: Path, text: str, delimiter: str) -> Iterator[Cells]:
    # The appended blank line arrives as an empty row, unless an unclosed quote swallows it.
    lines = io.StringIO(f"{text}\n\n", newline=None)
    row_number = 0
    row: list[str] = []
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            row_number += 1
            yield [_clean_text(cell) for cell in row]
    except csv.Error as error:
        cause = f"a quotation mark is not closed, or a cell is too long ({error})"
        raise build_file_error(path, cause, f"row {row_number + 1}") from error
    if row:
        raise build_file_error(path, "a quotation mark is not closed", f"row {row_number}")


@contextmanager
def _open_worksheets(path: Path) -> Iterator[list[Sheet]]:
    with _report_damaged_workbook(path), ZipFile(path) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise build_file_error(path, f"it unpacks to more than {MAX_UNPACKED_BYTES >> 20} MB")
    with warnings.catch_warnings():
        # openpyxl warns about styles and extensions that it drops; only values matter here.
        warnings.filterwarnings("ignore", module="openpyxl")
        with _report_damaged_workbook(path):
            workbook = openpyxl.load_workbook(path, read_only=True, data_only=True)
        try:
            yield [
                Sheet(partial(_read_worksheet_rows, path, each), each.title, each.max_row or 0)
                for each in workbook.worksheets
                if each.sheet_state == "visible"
            ]
        finally:
            workbook.close()


def _read_worksheet_rows(path: Path, worksheet: Any) -> Iterator[Cells]:
    # Some programs declare a smaller range than they fill.
    worksheet.reset_dimensions()
    with _report_damaged_workbook(path):
        for row in worksheet.iter_rows():
            yield [_get_cell_value(cell) for cell in row]


@contextmanager
def _report_damaged_workbook(path: Path) -> Iterator[None]:
    try:
        yield
    except (BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        cause = f"the file is damaged, password-protected or not an XLSX workbook ({error})"
        raise build_file_error(path, cause) from error


def _get_cell_value(cell: Any) -> CellValue | None:
    value: CellValue | None = cell.value
    if isinstance(value, str):
        return _clean_text(value)
    if type(value) is int and ZERO_PADDED_FORMAT.fullmatch(cell.number_format):
        return str(value).zfill(len(cell.number_format))
    return value


def _clean_text(text: str) -> str | None:
    return unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ").strip() or None
