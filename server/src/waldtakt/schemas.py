"""The base of all API schemas, and the constrained types of their input fields."""

from datetime import UTC, date, datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_LIST_LENGTH = 1_000
MAX_QUANTITY = 1_000_000
QUANTITY_PRECISION = Decimal("0.0001")
MIN_YEAR = 2000
MAX_YEAR = 2099
NO_NUL_PATTERN = r"^[^\x00]*$"

ValueT = TypeVar("ValueT")
DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class EmptyResponse(Schema):
    """The result of a write that returns no record."""


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def round_quantity(quantity: Decimal) -> Decimal:
    return quantity.quantize(QUANTITY_PRECISION, ROUND_HALF_UP)


# PostgreSQL stores neither NUL nor lone surrogates. Pydantic refuses the latter in any
# constrained string. Lengths count code points, after trimming.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
ShortText = Annotated[Text, Field(max_length=200)]
Name = Annotated[Text, Field(min_length=1, max_length=200)]

Date = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]

Quantity = Annotated[
    Decimal,
    Field(ge=0, le=MAX_QUANTITY),
    AfterValidator(round_quantity),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_QUANTITY}),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

IdList = Annotated[list[UUID], Field(max_length=MAX_LIST_LENGTH, fail_fast=True)]

# A field of a partial update that may be left out, but not set to null: `Omittable[Name] = None`.
Omittable = Annotated[
    ValueT | None, GetPydanticSchema(lambda source, handler: handler(source)["schema"])
]


class Coordinates(Schema):
    lat: Latitude
    lng: Longitude
