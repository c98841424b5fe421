from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base

OVERLAP_CONSTRAINT = "ex_time_entries_overlap"
RUNNING_TIMER_INDEX = "uq_time_entries_running_timer"


class TimeEntryType(StrEnum):
    WORK = auto()
    MACHINE = auto()


class TimeEntryStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    RETURNED = auto()


class TimeEntry(Base):
    """A booked interval, or the running timer while `end` is None."""

    __tablename__ = "time_entries"
    __table_args__ = (
        ExcludeConstraint(
            ("user_id", "="),
            (text('tstzrange(start, "end")'), "&&"),
            where=text('"end" IS NOT NULL AND deleted_at IS NULL'),
            name=OVERLAP_CONSTRAINT,
        ),
        Index(
            RUNNING_TIMER_INDEX,
            "user_id",
            unique=True,
            postgresql_where=text('"end" IS NULL AND deleted_at IS NULL'),
        ),
        Index(None, "user_id", "start"),
        Index("ix_time_entries_returned", "user_id", postgresql_where=text("status = 'returned'")),
        Index(
            "ix_time_entries_submitted", "user_id", postgresql_where=text("status = 'submitted'")
        ),
        CheckConstraint('"end" > start', name="end_after_start"),
        CheckConstraint("break_min >= 0 AND duration_min BETWEEN 0 AND 960", name="duration"),
        CheckConstraint("(type = 'machine') = (machine_id IS NOT NULL)", name="machine"),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    type: Mapped[TimeEntryType]
    machine_id: Mapped[UUID | None] = mapped_column(ForeignKey("machines.id"))
    start: Mapped[datetime] = mapped_column(index=True)
    end: Mapped[datetime | None]
    break_min: Mapped[int] = mapped_column(default=0)
    break_started_at: Mapped[datetime | None]
    duration_min: Mapped[int] = mapped_column(
        Computed(
            'coalesce((extract(epoch FROM "end" - start) / 60)::integer - break_min, 0)',
            persisted=True,
        )
    )
    status: Mapped[TimeEntryStatus] = mapped_column(default=TimeEntryStatus.DRAFT)
    return_comment: Mapped[str | None]
    # The approver's name as payroll exports show it: a lead's display name, or the office.
    approved_by: Mapped[str | None]
    approved_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # The actor of the last write, which the history trigger copies: a user id or an office name.
    changed_by: Mapped[str]


class TimeEntryChange(Base):
    """The state of an entry after each insert and update. Only a trigger writes this table."""

    __tablename__ = "time_entry_changes"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    time_entry_id: Mapped[UUID]
    user_id: Mapped[UUID]
    changed_by: Mapped[str]
    changed_at: Mapped[datetime]
    entry_values: Mapped[dict[str, Any]]
