from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.erp.files import write_csv, write_xlsx
from tests.factories import create_order, create_tokens, create_user, fetch_all, reload
from waldtakt.accounts.models import Language, Machine, Role, User
from waldtakt.orders.models import Order, OrderStatus

ORDER_HEADER = "Auftragsnummer;Titel;Auftraggeber;Fällig;Menge;Mitarbeiter\n"
ORDER_ROW = "001;Hieb Süd;Forstamt;31.03.2027;1.250,5;\n"


@pytest.fixture
def import_csv(run_cli, tmp_path):
    async def run_import(table_name, text, *options):
        return await run_cli("import", table_name, write_csv(tmp_path, text, "cp1252"), *options)

    return run_import


async def test_users_are_imported_from_german_columns(import_csv):
    await import_csv(
        "users",
        "Personalnummer;E-Mail;Name;Rolle;Team;Sprache;Aktiv;Sollminuten\n"
        "007;Anna@example.org;Anna Weiß;Vorarbeiter;Nord;Englisch;nein;240",
    )

    [user] = await fetch_all(select(User))
    expected = {
        "personnel_number": "007",
        "email": "anna@example.org",
        "display_name": "Anna Weiß",
        "role": Role.LEAD,
        "language": Language.EN,
        "active": False,
        "daily_target_min": 240,
    }
    assert {name: getattr(user, name) for name in expected} == expected


async def test_shortest_windows_file_keeps_its_umlaut(import_csv):
    await import_csv("machines", "Name;Art\r\nBär;Säge")

    [machine] = await fetch_all(select(Machine))
    assert (machine.name, machine.kind) == ("Bär", "Säge")


async def test_order_is_imported_from_xlsx_with_api_names(run_cli, tmp_path):
    header = ["number", "title", "client", "dueDate", "plannedAreaHa", "lat", "lng"]
    row = [17, "Hieb", "Forstamt", date(2027, 3, 31), 1.125, 50.812, 8.75]

    await run_cli("import", "orders", write_xlsx(tmp_path, [header, row]))

    [order] = await fetch_all(select(Order))
    expected = ("17", Decimal("1.125"), {"lat": 50.812, "lng": 8.75})
    assert (order.number, order.planned_area_ha, order.meeting_point) == expected


async def test_counts_are_printed(import_csv):
    await create_order(number="1", title="alt")
    await create_order(number="2", title="gleich")

    result = await import_csv("orders", f"{ORDER_HEADER}{ORDER_ROW}1;neu\n2;gleich")

    assert result.stdout == "Orders: 1 created, 1 updated, 1 unchanged\n"


async def test_same_file_again_changes_no_rev(import_csv):
    await import_csv("orders", ORDER_HEADER + ORDER_ROW)

    await import_csv("orders", ORDER_HEADER + ORDER_ROW)

    assert await fetch_all(select(Order.rev)) == [1]


async def test_dry_run_writes_nothing(import_csv):
    result = await import_csv("orders", ORDER_HEADER + ORDER_ROW, "--dry-run")

    assert "1 created" in result.stdout
    assert await fetch_all(select(Order)) == []


async def test_status_and_progress_columns_do_not_reset_the_field(import_csv):
    order = await create_order(number="1", status=OrderStatus.PAUSED, progress_pct=40)

    await import_csv("orders", "number;title;status;progressPct\n1;neu;open;0")

    order = await reload(order)
    assert (order.title, order.status, order.progress_pct) == ("neu", OrderStatus.PAUSED, 40)


async def test_empty_crew_cell_keeps_the_crew(import_csv):
    user = await create_user()
    order = await create_order(user, number="001")

    await import_csv("orders", ORDER_HEADER + ORDER_ROW)

    assert (await reload(order)).assignee_ids == [user.id]


async def test_errors_of_all_kinds_are_listed_in_one_run(import_csv):
    rows = "2;T;A;03/04/2027;1.250;99\n3;;A;31.03.2027;-1;\n001;T;A;31.03.2027;;"

    result = await import_csv("orders", ORDER_HEADER + ORDER_ROW + rows)

    assert [line.split(": ")[1] for line in result.stderr.splitlines()] == [
        "table.csv, row 3, column Fällig",
        "table.csv, row 3, column Menge",
        "table.csv, row 3, column Mitarbeiter",
        "table.csv, row 4, column Menge",
        "table.csv, row 4, column Titel",
        "table.csv, row 5, column Auftragsnummer",
    ]


async def test_one_bad_cell_fails_the_whole_import(import_csv):
    result = await import_csv("orders", f"{ORDER_HEADER}{ORDER_ROW}2;T;A;31.03.2027;viel;")

    assert result.exit_code == 1
    assert await fetch_all(select(Order)) == []


async def test_latitude_without_longitude_is_refused(import_csv):
    await create_order(number="1")

    result = await import_csv("orders", "Auftragsnummer;Breite\n1;50,8")

    assert result.stderr == "Error: table.csv, row 2, column Länge: a value is required\n"


async def test_import_reaches_an_app_on_a_server_process(import_csv, connect_socket):
    user = await create_user(personnel_number="007")
    socket = await connect_socket((await create_tokens(user)).access_token)

    await import_csv("orders", f"{ORDER_HEADER}1;Hieb;Forstamt;31.03.2027;;007")

    assert (await socket.receive_event("sync:changed"))["resource"] == "orders"
