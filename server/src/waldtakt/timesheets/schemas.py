from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from waldtakt.accounts.schemas import Colleague
from waldtakt.schemas import IdList, Instant, Omittable, Schema, Text
from waldtakt.timesheets.models import TimeEntryStatus, TimeEntryType
from waldtakt.timesheets.weeks import Week


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


Minute = Annotated[Instant, AfterValidator(truncate_to_minute)]
ReturnComment = Annotated[Text, Field(min_length=1, max_length=1_000)]


class TimeEntry(Schema):
    id: UUID
    user_id: UUID
    order_id: UUID
    order_number: str
    order_title: str
    type: TimeEntryType
    machine_id: UUID | None
    start: datetime
    end: datetime | None
    break_min: int
    break_started_at: datetime | None
    duration_min: int
    status: TimeEntryStatus
    return_comment: str | None
    deleted: bool


class TimeEntryCreate(Schema):
    """Without `end`, this starts the timer."""

    id: UUID
    order_id: UUID
    type: TimeEntryType
    machine_id: UUID | None = None
    start: Minute
    end: Minute | None = None
    break_min: int = 0


class TimeEntryUpdate(Schema):
    mutation_id: UUID
    order_id: Omittable[UUID] = None
    type: Omittable[TimeEntryType] = None
    machine_id: UUID | None = None
    start: Omittable[Minute] = None
    end: Omittable[Minute] = None
    break_min: Omittable[int] = None
    break_started_at: Minute | None = None


class TimerStop(Schema):
    mutation_id: UUID
    start: Omittable[Minute] = None
    end: Minute
    break_min: int


class TimeEntrySplit(Schema):
    """`orderId`, `machineId`, `start` and `end` describe the new Machine entry."""

    mutation_id: UUID
    machine_entry_id: UUID
    trailing_entry_id: UUID
    order_id: UUID
    machine_id: UUID
    start: Minute
    end: Minute


class WeekSubmission(Schema):
    mutation_id: UUID
    week: Week
    entry_ids: IdList


class TimeApproval(Schema):
    entry_ids: IdList


class TimeReturn(Schema):
    entry_ids: IdList
    comment: ReturnComment


class TeamMemberTime(Schema):
    user: Colleague
    last_synced_at: datetime | None
    previous_work_end: datetime | None
    entries: list[TimeEntry]


class SubmittedWeek(Schema):
    week: str
    person_count: int
