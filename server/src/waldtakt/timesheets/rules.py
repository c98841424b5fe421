"""Time rules without I/O. The app has the same ones; both run tests/rule_cases.json."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus, TimeEntryType

MAX_DURATION_MIN = 16 * 60
# A running timer has no elapsed time yet that would bound its break.
MAX_RUNNING_BREAK_MIN = 365 * 24 * 60
EDITABLE_STATUSES = (TimeEntryStatus.DRAFT, TimeEntryStatus.RETURNED)


@dataclass(frozen=True)
class Interval:
    start: datetime
    end: datetime

    @property
    def elapsed_min(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)


def check_editable(entry: TimeEntry) -> None:
    if entry.status not in EDITABLE_STATUSES:
        raise ApiError(ErrorCode.TIME_ENTRY_LOCKED, f"The entry has the status '{entry.status}'.")


def check_times(start: datetime, end: datetime | None, break_min: int) -> None:
    elapsed_min = MAX_RUNNING_BREAK_MIN if end is None else Interval(start, end).elapsed_min
    if elapsed_min <= 0:
        raise ApiError(ErrorCode.TIME_ENTRY_END_BEFORE_START, "end must be after start.")
    if not 0 <= break_min <= elapsed_min:
        raise ApiError(
            ErrorCode.TIME_ENTRY_BREAK_INVALID, f"breakMin must be between 0 and {elapsed_min}."
        )
    if end is not None and elapsed_min - break_min > MAX_DURATION_MIN:
        raise ApiError(
            ErrorCode.TIME_ENTRY_TOO_LONG,
            f"durationMin is {elapsed_min - break_min}; the limit is {MAX_DURATION_MIN}.",
        )


def resolve_machine_id(entry_type: TimeEntryType, machine_id: UUID | None) -> UUID | None:
    """Return the machine to store. A Work entry has none, so that billing cannot count one."""
    if entry_type == TimeEntryType.WORK:
        return None
    if machine_id is None:
        raise ApiError(ErrorCode.MACHINE_REQUIRED, "type 'machine' requires a machineId.")
    return machine_id
