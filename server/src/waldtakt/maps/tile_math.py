"""Web Mercator projection and XYZ tile ranges."""

import math
from collections.abc import Iterable
from typing import NamedTuple

MAX_ZOOM = 22
MAX_LATITUDE = 85.05112878
EQUATOR_LENGTH_M = 40_075_016.686
MARGIN_M = 500


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


class TileRange(NamedTuple):
    """A rectangle of tiles at one zoom level; all limits are inclusive."""

    z: int
    min_x: int
    max_x: int
    min_y: int
    max_y: int


def project_point(lat: float, lng: float) -> tuple[float, float]:
    """Return Web Mercator x and y from 0 to 1, with the origin in the north-west."""
    clamped_lat = max(-MAX_LATITUDE, min(MAX_LATITUDE, lat))
    y = 0.5 - math.asinh(math.tan(math.radians(clamped_lat))) / (2 * math.pi)
    return lng / 360 + 0.5, y


def compute_tile_ranges(areas: Iterable[Bounds], zoom_levels: Iterable[int]) -> set[TileRange]:
    """Return, per area and zoom level, the tiles that cover the area and `MARGIN_M` around it."""
    rectangles = [project_with_margin(area) for area in areas]
    return {
        TileRange(z, *(compute_tile_index(edge, z) for edge in rectangle))
        for z in zoom_levels
        for rectangle in rectangles
    }


def project_with_margin(area: Bounds) -> tuple[float, float, float, float]:
    left, top = project_point(area.north, area.west)
    right, bottom = project_point(area.south, area.east)
    margin = MARGIN_M / (EQUATOR_LENGTH_M * math.cos(math.radians(area.north)))
    return left - margin, right + margin, top - margin, bottom + margin


def compute_tile_index(coordinate: float, z: int) -> int:
    tile_count = 1 << z
    return max(0, min(tile_count - 1, math.floor(coordinate * tile_count)))
