from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from waldtakt.change_cursor import ChangeXid
from waldtakt.database import Base, get_current_time


class OrderStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    PAUSED = auto()
    DONE = auto()


class OrderSource(StrEnum):
    ERP = auto()
    FIELD = auto()


class Assignment(Base):
    """A user's membership in an order's crew. It is ended and never deleted."""

    __tablename__ = "assignments"
    __table_args__ = (Index(None, "user_id", "order_id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    ended_at: Mapped[datetime | None]
    change_xid: Mapped[ChangeXid]


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (CheckConstraint("progress_pct BETWEEN 0 AND 100", name="progress_pct"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    number: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    client: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    location_name: Mapped[str | None]
    species: Mapped[str | None]
    planned_volume_m3: Mapped[Decimal | None]
    planned_area_ha: Mapped[Decimal | None]
    # The sums of the progress entries that are not voided.
    done_volume_m3: Mapped[Decimal] = mapped_column(default=Decimal(0))
    done_area_ha: Mapped[Decimal] = mapped_column(default=Decimal(0))
    due_date: Mapped[date]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.OPEN)
    progress_pct: Mapped[int] = mapped_column(default=0)
    # {"lat": ..., "lng": ...}
    meeting_point: Mapped[dict[str, Any] | None]
    # A GeoJSON Polygon or MultiPolygon in WGS84.
    boundary: Mapped[dict[str, Any] | None]
    source: Mapped[OrderSource] = mapped_column(default=OrderSource.ERP)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
    # Counts explicit edits only; the automatic start and computed progress leave it alone.
    rev: Mapped[int] = mapped_column(default=1)
    change_xid: Mapped[ChangeXid] = mapped_column(index=True)

    # Read-only: the current crew, loaded in the order's own query.
    assignee_ids: Mapped[list[UUID]] = column_property(
        func.array(
            select(Assignment.user_id)
            .where(Assignment.order_id == id, Assignment.ended_at.is_(None))
            .order_by(Assignment.user_id)
            .correlate_except(Assignment)
            .scalar_subquery(),
            type_=ARRAY(Uuid),
        ),
        expire_on_flush=False,
    )


class OrderNumberCounter(Base):
    """The last sequence number that a field order received in `year`."""

    __tablename__ = "order_number_counters"

    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_value: Mapped[int]
