"""Imports the users, machines and orders tables through the services of the ERP API."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Language, Role
from waldtakt.erp.accounts import upsert_machines, upsert_users
from waldtakt.erp.importers.cell_values import (
    parse_boolean,
    parse_choice,
    parse_coordinate,
    parse_date,
    parse_key_list,
    parse_number,
)
from waldtakt.erp.importers.problems import get_failure_cause
from waldtakt.erp.importers.table_reader import Column, Row, Table
from waldtakt.erp.orders import upsert_orders
from waldtakt.erp.schemas import ErpMachineUpsert, ErpOrderUpsert, ErpUserUpsert
from waldtakt.erp.upserts import RecordsRefusedError, UpsertResult
from waldtakt.schemas import Schema

RecordT = TypeVar("RecordT", bound=Schema)

ROLES = {
    **dict.fromkeys(["arbeiter", "arbeiterin", "worker"], Role.WORKER),
    **dict.fromkeys(["vorarbeiter", "vorarbeiterin", "lead"], Role.LEAD),
}
LANGUAGES = {
    **dict.fromkeys(["de", "deutsch", "german"], Language.DE),
    **dict.fromkeys(["en", "englisch", "english"], Language.EN),
}
COORDINATE_FIELDS = ("lat", "lng")


@dataclass(frozen=True)
class TableFormat(Generic[RecordT]):
    columns: Sequence[Column]
    record_type: type[RecordT]
    upsert: Callable[[AsyncSession, Sequence[RecordT]], Awaitable[UpsertResult[Any]]]


USERS = TableFormat(
    [
        Column("personnelNumber", ["Personalnummer", "Personalnr"], required=True),
        Column("email", ["E-Mail", "E-Mail-Adresse"]),
        Column("displayName", ["Name"]),
        Column("role", ["Rolle"], partial(parse_choice, ROLES)),
        Column("teamName", ["Team", "Rotte"]),
        Column("phone", ["Telefon"]),
        Column("language", ["Sprache"], partial(parse_choice, LANGUAGES)),
        Column("active", ["Aktiv"], parse_boolean),
        Column("dailyTargetMin", ["Sollminuten"], parse_number),
        Column("password", ["Passwort"]),
    ],
    ErpUserUpsert,
    upsert_users,
)
MACHINES = TableFormat(
    [
        Column("name", ["Name"], required=True),
        Column("kind", ["Art"]),
        Column("active", ["Aktiv"], parse_boolean),
    ],
    ErpMachineUpsert,
    upsert_machines,
)
# Status and progress belong to the field, so they have no column.
ORDERS = TableFormat(
    [
        Column("number", ["Auftragsnummer", "Auftragsnr"], required=True),
        Column("title", ["Titel"]),
        Column("client", ["Auftraggeber"]),
        Column("description", ["Beschreibung"]),
        Column("locationName", ["Waldort"]),
        Column("species", ["Baumart"]),
        Column("plannedVolumeM3", ["Menge"], parse_number),
        Column("plannedAreaHa", ["Fläche"], parse_number),
        Column("dueDate", ["Fällig", "Fällig am"], parse_date),
        Column("assigneePersonnelNumbers", ["Mitarbeiter"], parse_key_list),
        Column("lat", ["Breite", "meetingPoint.lat"], parse_coordinate),
        Column("lng", ["Länge", "meetingPoint.lng"], parse_coordinate),
    ],
    ErpOrderUpsert,
    upsert_orders,
)
TABLE_FORMATS: dict[str, TableFormat[Any]] = {
    "users": USERS,
    "machines": MACHINES,
    "orders": ORDERS,
}


async def import_table(
    session: AsyncSession, table: Table, table_format: TableFormat[RecordT]
) -> UpsertResult[Any]:
    """Upsert the rows of `table`, or raise with the problems of all rows."""
    records = {
        row.number: record
        for row in table.rows
        if (record := _build_record(table, row, table_format.record_type))
    }
    try:
        # This also runs when cells were refused, to report unknown references in the same pass.
        result = await table_format.upsert(session, list(records.values()))
    except RecordsRefusedError as error:
        row_numbers = list(records)
        for problem in error.problems:
            table.add_problem(row_numbers[problem.index], problem.field_name, problem.cause)
    table.raise_problems()
    return result


def _build_record(table: Table, row: Row, record_type: type[RecordT]) -> RecordT | None:
    """Report the invalid values of `row`, and build a record from the others if it has a key."""
    values = {name: value for name, value in row.values.items() if name not in COORDINATE_FIELDS}
    coordinates = {name: row.values[name] for name in COORDINATE_FIELDS if name in row.values}
    if coordinates:
        values["meetingPoint"] = coordinates
    try:
        return record_type.model_validate(values)
    except ValidationError as error:
        for failure in error.errors():
            field_name = next(each for each in reversed(failure["loc"]) if isinstance(each, str))
            table.add_problem(row.number, field_name, get_failure_cause(failure))
            values.pop(str(failure["loc"][0]), None)
    try:
        return record_type.model_validate(values)
    except ValidationError:
        return None
