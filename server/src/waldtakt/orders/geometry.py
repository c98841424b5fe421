"""An order's boundary: a GeoJSON Polygon or MultiPolygon in WGS84."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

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


class Polygon(Schema):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygon(Schema):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[Rings], Field(min_length=1, max_length=MAX_RINGS, fail_fast=True)]


def check_vertex_count(boundary: Polygon | MultiPolygon) -> Polygon | MultiPolygon:
    polygons = [boundary.coordinates] if isinstance(boundary, Polygon) else boundary.coordinates
    vertex_count = sum(len(ring) for rings in polygons for ring in rings)
    if vertex_count > MAX_BOUNDARY_VERTICES:
        raise ValueError(f"has {vertex_count} vertices; the limit is {MAX_BOUNDARY_VERTICES}")
    return boundary


Boundary = Annotated[
    Polygon | MultiPolygon, Field(discriminator="type"), AfterValidator(check_vertex_count)
]
