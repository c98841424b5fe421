"""An order's boundary: a GeoJSON Polygon or MultiPolygon in WGS84."""

from functools import partial
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field

from waldtakt.schemas import Latitude, Longitude, Schema

MAX_BOUNDARY_VERTICES = 20_000
MIN_RING_VERTICES = 4
MAX_RINGS = MAX_BOUNDARY_VERTICES // MIN_RING_VERTICES

Position = tuple[Longitude, Latitude]


def check_ring_is_closed(ring: list[Position]) -> list[Position]:
    if ring[0] != ring[-1]:
        raise ValueError("a ring must end at its first position")
    return ring


Ring = Annotated[
    list[Position],
    Field(min_length=MIN_RING_VERTICES, max_length=MAX_BOUNDARY_VERTICES, fail_fast=True),
    AfterValidator(check_ring_is_closed),
]
# The outline, followed by the holes.
Rings = Annotated[list[Ring], Field(min_length=1, max_length=MAX_RINGS, fail_fast=True)]


def count_items(value: object, depth: int) -> int:
    """Count the items that are nested `depth` lists deep in unvalidated input."""
    if not isinstance(value, list | tuple):
        return 0
    return len(value) if depth == 1 else sum(count_items(item, depth - 1) for item in value)


def check_vertex_count(coordinates: object, *, depth: int) -> object:
    """Runs before the positions are validated, which would copy each of them."""
    vertex_count = count_items(coordinates, depth)
    if vertex_count > MAX_BOUNDARY_VERTICES:
        raise ValueError(f"has {vertex_count} vertices; the limit is {MAX_BOUNDARY_VERTICES}")
    return coordinates


class Polygon(Schema):
    type: Literal["Polygon"]
    coordinates: Annotated[Rings, BeforeValidator(partial(check_vertex_count, depth=2))]


class MultiPolygon(Schema):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[
        list[Rings],
        Field(min_length=1, max_length=MAX_RINGS, fail_fast=True),
        BeforeValidator(partial(check_vertex_count, depth=3)),
    ]


Boundary = Annotated[Polygon | MultiPolygon, Field(discriminator="type")]
