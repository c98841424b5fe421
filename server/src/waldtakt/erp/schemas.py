from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, EmailStr, Field

from waldtakt.accounts.models import Language, Role
from waldtakt.accounts.passwords import NewPassword
from waldtakt.orders.geometry import Boundary
from waldtakt.orders.models import OrderStatus
from waldtakt.orders.schemas import Description, OptionalOrderFields, Order
from waldtakt.progress.schemas import ProgressEntry
from waldtakt.schemas import MAX_LIST_LENGTH, Date, Name, Omittable, Schema, ShortText
from waldtakt.timesheets.schemas import Minute, TimeEntry

MAX_DAILY_TARGET_MIN = 960

RecordT = TypeVar("RecordT")

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class ErpInput(Schema):
    """Only the key is always required; an omitted field keeps its stored value."""

    # A misspelt field would otherwise pass as an omitted one.
    model_config = ConfigDict(extra="forbid")


class ErpTeamUpsert(ErpInput):
    name: Name


class ErpUserUpsert(ErpInput):
    """A new user needs `email`, `displayName`, `role` and `teamName`."""

    personnel_number: Name
    email: Omittable[Email] = None
    display_name: Omittable[Name] = None
    role: Omittable[Role] = None
    team_name: Omittable[Name] = None
    phone: ShortText | None = None
    language: Omittable[Language] = None
    active: Omittable[bool] = None
    daily_target_min: Omittable[Annotated[int, Field(ge=0, le=MAX_DAILY_TARGET_MIN)]] = None
    password: Annotated[NewPassword | None, Field(description="Used only on creation.")] = None


class ErpMachineUpsert(ErpInput):
    """A new machine needs `kind`."""

    name: Name
    kind: Omittable[Name] = None
    active: Omittable[bool] = None


class ErpOrderUpsert(OptionalOrderFields, ErpInput):
    """A new order needs `title`, `client` and `dueDate`."""

    number: Name
    title: Omittable[Name] = None
    client: Omittable[Name] = None
    description: Omittable[Description] = None
    due_date: Omittable[Date] = None
    assignee_personnel_numbers: Omittable[
        Annotated[list[Name], Field(max_length=MAX_LIST_LENGTH, fail_fast=True)]
    ] = None
    boundary: Boundary | None = None
    status: Omittable[OrderStatus] = None
    progress_pct: Omittable[Annotated[int, Field(ge=0, le=100)]] = None


class ErpTeam(Schema):
    id: UUID
    name: str


class ErpUser(Schema):
    id: UUID
    personnel_number: str
    email: str
    display_name: str
    role: Role
    team_id: UUID
    team_name: str
    phone: str | None
    emergency_contact: str | None
    language: Language
    active: bool
    daily_target_min: int


class ErpOrder(Order):
    assignee_personnel_numbers: list[str]


class ErpProgressEntry(ProgressEntry):
    order_number: str
    personnel_number: str


class ErpTimeEntry(TimeEntry):
    personnel_number: str
    display_name: str
    client: str
    machine_name: str | None
    approved_by: str | None
    approved_at: datetime | None


class ErpPage(Schema, Generic[RecordT]):
    """Pass `cursor` as the next `since`: at once while `hasMore`, otherwise at the next poll."""

    records: list[RecordT]
    cursor: str
    has_more: bool


class ErpOrderPage(ErpPage[ErpOrder]):
    pass


class ErpProgressPage(ErpPage[ErpProgressEntry]):
    pass


class ErpTimeSubmission(ErpInput):
    personnel_number: Name


class ErpTimerStop(ErpInput):
    personnel_number: Name
    end: Minute
    break_min: Annotated[int | None, Field(description="Defaults to the recorded break.")] = None
