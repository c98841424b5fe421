from typing import Annotated, Literal

from pydantic import Field

from waldtakt.schemas import Latitude, Longitude, Name, Schema, Text

TileFormat = Literal["png", "jpg", "webp"]


class TileCoordinates(Schema):
    z: int
    x: int
    y: int


class RescuePoint(Schema):
    number: Name
    description: Annotated[Text, Field(max_length=2_000)]
    lat: Latitude
    lng: Longitude


class OrderMap(Schema):
    tiles: list[TileCoordinates]
    tile_set_version: str | None
    tile_format: TileFormat | None
    attribution: str | None
    rescue_points: list[RescuePoint]
