from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from waldtakt.erp.importers.cell_values import (
    parse_boolean,
    parse_coordinate,
    parse_date,
    parse_key_list,
    parse_number,
    parse_text,
)


@pytest.mark.parametrize("value", ["1.250,5", "1250.5", "1250,5", "1,250.5", "1 250,5", 1250.5])
def test_german_and_english_numbers_give_the_same_value(value):
    assert parse_number(value) == Decimal("1250.5")


@pytest.mark.parametrize("value", ["1.250", "1,250", "12.500"])
def test_separator_before_exactly_three_digits_is_ambiguous(value):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_number(value)


@pytest.mark.parametrize(
    ("value", "expected"),
    [("0,125", "0.125"), ("1250.125", "1250.125"), ("1.000.000", "1000000"), (1.125, "1.125")],
)
def test_three_digits_with_only_one_reading_are_accepted(value, expected):
    assert parse_number(value) == Decimal(expected)


@pytest.mark.parametrize("value", ["1,2,3", "ca. 12", "NaN", "inf", "1.250.5", "12 m³", True])
def test_malformed_number_is_refused(value):
    with pytest.raises(ValueError, match="not a number"):
        parse_number(value)


def test_coordinate_with_three_decimals_is_not_ambiguous():
    assert parse_coordinate("50,812") == 50.812


@pytest.mark.parametrize(
    "value",
    [
        "31.03.2027",
        "31.3.27",
        "2027-03-31",
        "2027-03-31 00:00:00",
        "31/03/2027",
        "3/31/2027",
        46477,
        datetime(2027, 3, 31, tzinfo=UTC),
    ],
)
def test_date_notations_give_the_same_date(value):
    assert parse_date(value) == date(2027, 3, 31)


def test_slashed_date_with_two_readings_is_ambiguous():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_date("03/04/2027")


def test_nonexistent_date_is_refused():
    with pytest.raises(ValueError, match="does not exist"):
        parse_date("31.02.2027")


def test_bare_year_is_not_an_excel_date():
    with pytest.raises(ValueError, match="not a date"):
        parse_date(2027)


@pytest.mark.parametrize(
    ("value", "expected"), [("Ja", True), ("WAHR", True), (True, True), ("nein", False), (0, False)]
)
def test_german_and_english_booleans_are_parsed(value, expected):
    assert parse_boolean(value) is expected


def test_whole_number_as_text_has_no_decimals():
    assert parse_text(42.0) == "42"


def test_text_that_excel_turned_into_a_date_is_refused():
    with pytest.raises(ValueError, match="format the column as text"):
        parse_text(date(2027, 1, 1))


def test_key_list_keeps_leading_zeros():
    assert parse_key_list("007, 0042;9") == ["007", "0042", "9"]


def test_key_list_that_excel_turned_into_a_decimal_is_refused():
    with pytest.raises(ValueError, match="decimal number"):
        parse_key_list(1001.102)
