from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waldtakt.errors import ErrorResponse
from waldtakt.orders.geometry import Boundary
from waldtakt.orders.models import OrderSource, OrderStatus
from waldtakt.schemas import (
    Coordinates,
    Date,
    IdList,
    Name,
    Omittable,
    Quantity,
    Schema,
    ShortText,
    Text,
)

Description = Annotated[Text, Field(max_length=4_000)]
Rev = Annotated[str, Field(coerce_numbers_to_str=True, max_length=50)]


class Order(Schema):
    id: UUID
    number: str
    title: str
    client: str
    description: str
    location_name: str | None
    species: str | None
    planned_volume_m3: float | None
    planned_area_ha: float | None
    done_volume_m3: float
    done_area_ha: float
    due_date: date
    status: OrderStatus
    progress_pct: int
    meeting_point: Coordinates | None
    boundary: Boundary | None
    assignee_ids: list[UUID]
    source: OrderSource
    created_by: UUID | None
    updated_at: datetime
    rev: Rev


class OrderWriteResult(Order):
    """`rev` is the rev that this write first produced; `currentRev` is the order's rev now."""

    current_rev: Rev


class OrderDelta(Schema):
    orders: list[Order]
    removed_order_ids: list[UUID]
    cursor: str


class StaleRevResponse(ErrorResponse):
    order: Order


class OptionalOrderFields(Schema):
    location_name: ShortText | None = None
    species: ShortText | None = None
    planned_volume_m3: Quantity | None = None
    planned_area_ha: Quantity | None = None
    meeting_point: Coordinates | None = None


class OrderCreate(OptionalOrderFields):
    id: UUID
    title: Name
    client: Name
    description: Description = ""
    due_date: Date
    assignee_ids: IdList


class OrderUpdate(OptionalOrderFields):
    rev: Rev
    mutation_id: UUID
    title: Omittable[Name] = None
    client: Omittable[Name] = None
    description: Omittable[Description] = None
    due_date: Omittable[Date] = None
    assignee_ids: Omittable[IdList] = None
    status: Omittable[OrderStatus] = None
    progress_pct: Omittable[Annotated[int, Field(ge=0, le=100)]] = None
