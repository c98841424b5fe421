from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waldtakt.media.schemas import PhotoUrl
from waldtakt.schemas import Coordinates, Instant, Quantity, Schema, Text

MAX_PHOTO_COUNT = 10


class ProgressLocation(Coordinates):
    # None when the phone reports no accuracy.
    accuracy_m: Annotated[float, Field(ge=0)] | None


class ProgressCreate(Schema):
    id: UUID
    order_id: UUID
    note: Annotated[Text, Field(min_length=1, max_length=2_000)]
    volume_m3: Quantity | None = None
    area_ha: Quantity | None = None
    photo_urls: Annotated[list[PhotoUrl], Field(max_length=MAX_PHOTO_COUNT)] = []  # noqa: RUF012
    location: ProgressLocation | None = None
    created_at: Instant


class ProgressVoid(Schema):
    reason: Annotated[Text, Field(min_length=1, max_length=500)]


class ProgressEntry(Schema):
    id: UUID
    order_id: UUID
    user_id: UUID
    user_name: str
    note: str
    volume_m3: Quantity | None
    area_ha: Quantity | None
    photo_urls: list[str]
    location: ProgressLocation | None
    created_at: datetime
    voided_at: datetime | None
    void_reason: str | None
