"""Time entries as the office reads them, with the keys and names that it knows."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Machine, User
from waldtakt.database import match_any
from waldtakt.erp.periods import Period
from waldtakt.erp.schemas import ErpTimeEntry
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Order
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus
from waldtakt.timesheets.queries import ENTRY_QUERY

MAX_ENTRY_COUNT = 100_000

OFFICE_ENTRY_QUERY = (
    ENTRY_QUERY.add_columns(
        User.personnel_number,
        User.display_name,
        Order.client,
        Machine.name.label("machine_name"),
        TimeEntry.approved_by,
        TimeEntry.approved_at,
    )
    .join(User, User.id == TimeEntry.user_id)
    .outerjoin(Machine, Machine.id == TimeEntry.machine_id)
    .order_by(None)
    .order_by(User.personnel_number, TimeEntry.start)
)


@dataclass(frozen=True)
class EntryFilter:
    period: Period
    status: TimeEntryStatus | None = None
    user_id: UUID | None = None

    def build_condition(self) -> ColumnElement[bool]:
        condition = TimeEntry.deleted_at.is_(None) & self.period.match_instant(TimeEntry.start)
        if self.status is not None:
            condition &= TimeEntry.status == self.status
        if self.user_id is not None:
            condition &= TimeEntry.user_id == self.user_id
        return condition


async def list_entries(session: AsyncSession, entry_filter: EntryFilter) -> list[ErpTimeEntry]:
    """List finished entries and running timers."""
    return await _read_entries(session, entry_filter.build_condition())


async def serialize_entries(
    session: AsyncSession, entries: Sequence[TimeEntry]
) -> list[ErpTimeEntry]:
    return await _read_entries(session, match_any(TimeEntry.id, (entry.id for entry in entries)))


async def _read_entries(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[ErpTimeEntry]:
    query = OFFICE_ENTRY_QUERY.where(condition).limit(MAX_ENTRY_COUNT + 1)
    rows = (await session.execute(query)).all()
    if len(rows) > MAX_ENTRY_COUNT:
        detail = f"More than {MAX_ENTRY_COUNT:,} time entries match; choose a shorter period."
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)
    return [ErpTimeEntry.model_validate(row._asdict()) for row in rows]
