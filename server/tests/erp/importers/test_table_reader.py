from datetime import date

import openpyxl
import pytest

from tests.erp.files import write_csv, write_xlsx
from waldtakt.erp.importers.cell_values import parse_date
from waldtakt.erp.importers.problems import InputFileError
from waldtakt.erp.importers.sheets import MAX_FILE_BYTES
from waldtakt.erp.importers.table_reader import MAX_ROW_COUNT, Column, read_table

COLUMNS = [
    Column("number", ["Nummer"], required=True),
    Column("title", ["Titel"]),
    Column("dueDate", ["Fällig"], parse_date),
]
EXPECTED = [{"number": "007", "title": "Süd", "dueDate": date(2027, 3, 31)}]


def read_values(path):
    table = read_table(path, COLUMNS)
    table.raise_problems()
    return [row.values for row in table.rows]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Nummer;Titel;Fällig\n007;Süd;31.03.2027", id="semicolons"),
        pytest.param("number,title,dueDate\n007,Süd,2027-03-31\n", id="commas"),
        pytest.param("Nummer\tTitel\tFällig\n007\tSüd\t31.03.2027\n", id="tabs"),
        pytest.param("Nummer;Titel;Fällig\r\n007;Süd;31.03.2027\r\n", id="crlf"),
        pytest.param("Hiebe, Stand März\n\nNummer;Titel;Fällig\n007;Süd;31.03.2027", id="title"),
        pytest.param("sep=;\nNummer;Titel;Fällig\n007;Süd;31.03.2027", id="sep line"),
        pytest.param("Nummer;Titel;Fällig\n;;\n\n007;Süd;31.03.2027\n;;\n", id="empty rows"),
        pytest.param(' Nummer ; Titel;Fällig \n 007 ; "Süd" ; 31.03.2027 ', id="spaces"),
        pytest.param("FÄLLIG;titel;NUMMER\n31.03.2027;Süd;007", id="case and order"),
        pytest.param("Nummer;Titel;Fa\u0308llig\n007;Su\u0308d;31.03.2027", id="macOS umlauts"),
    ],
)
def test_csv_layouts_give_the_same_rows(tmp_path, text):
    assert read_values(write_csv(tmp_path, text)) == EXPECTED


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("title", ["Ä", "Öz", "Weiß", "ÄÖÜäöüß", "„Am Bühl“ – 5 € je m³", "José"])
def test_short_file_keeps_its_umlauts_in_every_encoding(tmp_path, encoding, title):
    path = write_csv(tmp_path, f"Nummer;Titel\r\n1;{title}", encoding)

    assert read_values(path) == [{"number": "1", "title": title}]


def test_first_umlaut_far_into_a_windows_file_is_decoded(tmp_path):
    path = write_csv(tmp_path, "Nummer;Titel\n" + "1;Nordhang\n" * 30_000 + "2;Süd", "cp1252")

    assert read_values(path)[-1]["title"] == "Süd"


def test_xlsx_gives_the_same_rows_as_csv(tmp_path):
    rows = [["Hiebe"], [], ["Nummer", "Titel", "Fällig"], ["007", " Süd ", date(2027, 3, 31)]]

    assert read_values(write_xlsx(tmp_path, rows)) == EXPECTED


def test_xlsx_number_shown_with_leading_zeros_keeps_them(tmp_path):
    path = write_xlsx(tmp_path, [["Nummer"], [7]], number_formats={"A2": "000"})

    assert read_values(path) == [{"number": "007"}]


def test_sheet_with_the_known_columns_is_read(tmp_path):
    path = write_xlsx(tmp_path, [["Hinweise"]])
    workbook = openpyxl.load_workbook(path)
    sheet = workbook.create_sheet("Hiebe")
    sheet.append(["Nummer"])
    sheet.append(["1"])
    workbook.save(path)

    assert read_table(path, COLUMNS).notices == ["Read sheet Hiebe; ignored: Sheet"]


def test_unknown_columns_are_reported(tmp_path):
    path = write_csv(tmp_path, "Nummer;Preis\n1;20")

    assert read_table(path, COLUMNS).notices == ["Ignored unknown columns: Preis"]


def test_every_bad_cell_is_listed_with_file_row_and_column(tmp_path):
    path = write_csv(tmp_path, "Hiebe\nNummer;FÄLLIG\n1;31.02.2027\n\n;31.03.2027")

    with pytest.raises(InputFileError) as error:
        read_values(path)

    assert error.value.problems == [
        "table.csv, row 3, column FÄLLIG: the date '31.02.2027' does not exist",
        "table.csv, row 5, column Nummer: the cell is empty",
    ]


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("", "no header row found"),
        ("Nummer;Titel\n", "no rows below its header"),
        ("Titel\nSüd", r"column Nummer \(number\) is missing"),
        ("Nummer;number\n1;2", "column Nummer occurs 2 times"),
        ("Nummer,Titel\n1,Süd, unten", "row 2, column 3: 'unten' lies beyond the last column"),
        ('Nummer;Titel\n1;"Süd\n2;Nord\n', "row 2: a quotation mark is not closed"),
        ("Nummer;Titel\n" + "1;Nordhang\n" * 20 + "2;S\0", r"row 22, .* character U\+0000"),
        ("Nummer;Titel\n1;#NV", "spreadsheet error #NV"),
    ],
)
def test_malformed_csv_is_refused_with_its_cause(tmp_path, text, cause):
    with pytest.raises(InputFileError, match=cause):
        read_values(write_csv(tmp_path, text))


@pytest.mark.parametrize(
    ("name", "cause"),
    [("a.xlsx", "not an XLSX workbook"), ("a.xls", "save it as .xlsx"), ("a.csv", "not UTF-8")],
)
def test_binary_file_is_refused_with_its_cause(tmp_path, name, cause):
    path = tmp_path / name
    path.write_bytes(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64))

    with pytest.raises(InputFileError, match=cause):
        read_values(path)


def test_file_over_the_size_limit_is_refused(tmp_path):
    path = tmp_path / "large.csv"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    with pytest.raises(InputFileError, match="limit of 50 MB"):
        read_values(path)


def test_csv_over_the_row_limit_is_refused(tmp_path):
    path = write_csv(tmp_path, "Nummer\n" + "1\n" * (MAX_ROW_COUNT + 1))

    with pytest.raises(InputFileError, match="limit of 100,000 rows"):
        read_values(path)


def test_xlsx_over_the_row_limit_is_refused(tmp_path):
    path = write_xlsx(tmp_path, [["Nummer"], ["1"]], {f"A{MAX_ROW_COUNT + 2}": "@"})

    with pytest.raises(InputFileError, match="limit of 100,000 rows"):
        read_values(path)
