"""Parsers for non-empty table cells. Each raises ValueError with the value and the cause."""

import re
from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import TypeVar

CellValue = str | int | float | bool | date | time | timedelta
Choice = TypeVar("Choice")

BOOLEANS = {
    **dict.fromkeys(["ja", "j", "wahr", "aktiv", "yes", "y", "true", "active", "1"], True),
    **dict.fromkeys(["nein", "n", "falsch", "inaktiv", "no", "false", "inactive", "0"], False),
}

PLAIN_NUMBER = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d{1,3})?")
AMBIGUOUS_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}[.,]\d{3}")
GROUPED_NUMBER = re.compile(
    r"[+-]?[1-9]\d{0,2}(?P<separator>[.,'’\s])\d{3}((?P=separator)\d{3})*"
    r"((?!(?P=separator))[.,]\d+)?"
)

TIME_OF_DAY = re.compile(r"[ T]\d{1,2}:\d{2}(:\d{2})?$")
YEAR_FIRST_DATE = re.compile(r"(\d{4})[-/](\d{1,2})[-/](\d{1,2})")
DOTTED_DATE = re.compile(r"(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})")
SLASHED_DATE = re.compile(r"(\d{1,2})/(\d{1,2})/(\d{4})")
EXCEL_EPOCH = date(1899, 12, 30)
EXCEL_SERIAL_RANGE = range(36_526, 73_051)  # 2000-01-01 to 2099-12-31


def parse_text(value: CellValue) -> str:
    if isinstance(value, date | time | timedelta):
        raise ValueError(f"the cell holds the date or time {value}; format the column as text")
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)


def parse_key_list(value: CellValue) -> list[str]:
    if isinstance(value, float) and not value.is_integer():
        raise ValueError(
            f"Excel stored the list as the decimal number {value}; "
            "separate the personnel numbers with a comma and a space"
        )
    keys = [key.strip() for key in re.split(r"[,;|\n]", parse_text(value)) if key.strip()]
    if not keys:
        raise ValueError(f"{value!r} names no personnel number")
    return keys


def parse_choice(choices: Mapping[str, Choice], value: CellValue) -> Choice:
    text = parse_text(value)
    if text.lower() not in choices:
        raise ValueError(f"{text!r} is not one of: {', '.join(choices)}")
    return choices[text.lower()]


def parse_boolean(value: CellValue) -> bool:
    return parse_choice(BOOLEANS, value)


def parse_number(value: CellValue) -> Decimal:
    """Parse German or English notation. A numeric XLSX cell is never ambiguous."""
    if isinstance(value, str) and AMBIGUOUS_NUMBER.fullmatch(value):
        raise ValueError(
            f"{value!r} is ambiguous; write {re.sub('[.,]', '', value)} for thousands "
            f"or {value}0 for a decimal fraction"
        )
    if isinstance(value, str) and (match := GROUPED_NUMBER.fullmatch(value)):
        return _parse_plain_number(value.replace(match["separator"], ""))
    return _parse_plain_number(str(value))


def parse_coordinate(value: CellValue) -> float:
    """Parse a coordinate, in which a separator always starts the decimals."""
    return float(_parse_plain_number(str(value).removesuffix("°")))


def _parse_plain_number(text: str) -> Decimal:
    if not PLAIN_NUMBER.fullmatch(text):
        raise ValueError(f"{text!r} is not a number")
    return Decimal(text.replace(",", "."))


def parse_date(value: CellValue) -> date:
    if isinstance(value, datetime):
        return value.date()
    text = TIME_OF_DAY.sub("", str(value))
    if text.isdecimal() and int(text) in EXCEL_SERIAL_RANGE:
        return EXCEL_EPOCH + timedelta(days=int(text))
    year, month, day = _split_date(text)
    try:
        return date(year, month, day)
    except ValueError:
        raise ValueError(f"the date {text!r} does not exist") from None


def _split_date(text: str) -> tuple[int, int, int]:
    if match := YEAR_FIRST_DATE.fullmatch(text):
        year, month, day = map(int, match.groups())
        return year, month, day
    if match := DOTTED_DATE.fullmatch(text):
        day, month, year = map(int, match.groups())
        return (2000 + year if year < 100 else year), month, day
    if match := SLASHED_DATE.fullmatch(text):
        first, second, year = map(int, match.groups())
        if first != second and max(first, second) <= 12:
            raise ValueError(
                f"{text!r} is ambiguous, because day and month could be swapped; "
                "write it like 31.03.2027 or 2027-03-31"
            )
        return year, min(first, second), max(first, second)
    raise ValueError(f"{text!r} is not a date; write it like 31.03.2027 or 2027-03-31")
