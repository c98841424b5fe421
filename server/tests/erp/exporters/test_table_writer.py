from datetime import date
from decimal import Decimal

import openpyxl
import pytest

from waldtakt.erp.exporters.table_writer import Hours, write_table

FORMULAS = ["=1+1", "+49", "-1", "@SUM(A1)"]


def test_csv_is_written_for_german_excel(tmp_path):
    path = tmp_path / "a.csv"
    row = ["Süd", date(2027, 1, 4), Decimal("1250.5000"), Hours.from_minutes(90), None]

    write_table(path, list("abcde"), [row])

    assert path.read_bytes() == "\ufeffa;b;c;d;e\r\nSüd;04.01.2027;1250,5;1,50;\r\n".encode()


@pytest.mark.parametrize("text", FORMULAS)
def test_formula_stays_text_in_csv(tmp_path, text):
    write_table(tmp_path / "a.csv", ["a"], [[text]])

    assert (tmp_path / "a.csv").read_text("utf-8-sig").splitlines()[1] == f"'{text}"


@pytest.mark.parametrize("text", [*FORMULAS, "{=1+1}", "007"])
def test_text_stays_text_in_xlsx(tmp_path, text):
    write_table(tmp_path / "a.xlsx", ["a"], [[text]])

    cell = openpyxl.load_workbook(tmp_path / "a.xlsx").active["A2"]
    assert (cell.data_type, cell.value) == ("s", text)


def test_xlsx_hours_of_three_times_twenty_minutes_sum_to_one(tmp_path):
    write_table(tmp_path / "a.xlsx", ["hours"], [[Hours.from_minutes(20)]] * 3)

    cells = openpyxl.load_workbook(tmp_path / "a.xlsx").active["A"][1:]
    assert sum(cell.value for cell in cells) == pytest.approx(1)


def test_failed_export_keeps_the_previous_file(tmp_path):
    path = tmp_path / "a.csv"
    path.write_text("previous")

    with pytest.raises(ZeroDivisionError):
        write_table(path, ["a"], ([1 // divisor] for divisor in (1, 0)))

    assert path.read_text() == "previous"
