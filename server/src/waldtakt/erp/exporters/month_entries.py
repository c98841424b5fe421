"""The time entries of one month, split into those that are exported and those left out."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.erp.periods import Period
from waldtakt.erp.time_entries import OFFICE_ENTRY_QUERY, EntryFilter
from waldtakt.timesheets.models import TimeEntryStatus

OMITTED_STATES = ("draft", "submitted", "returned", "running")


# asyncio.run formats its result, which takes seconds for the repr of a month of rows.
@dataclass(repr=False)
class MonthEntries:
    # Rows with the fields of `ErpTimeEntry`, by personnel number and start.
    approved: list[Row[*tuple[Any, ...]]] = field(default_factory=list)
    # Counts by personnel number, for each of `OMITTED_STATES`.
    omitted: dict[str, Counter[str]] = field(
        default_factory=lambda: {state: Counter() for state in OMITTED_STATES}
    )


async def read_month_entries(session: AsyncSession, month: Period) -> MonthEntries:
    entries = MonthEntries()
    query = OFFICE_ENTRY_QUERY.where(EntryFilter(month).build_condition())
    for row in await session.execute(query):
        if row.status == TimeEntryStatus.APPROVED:
            entries.approved.append(row)
        else:
            state = "running" if row.end is None else row.status
            entries.omitted[state][row.personnel_number] += 1
    return entries
