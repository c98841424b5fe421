"""What the app saves to show an order's map offline."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.maps import schemas
from waldtakt.maps.models import RescuePoint, Tile, TileSet
from waldtakt.maps.tile_math import Bounds, TileRange, compute_tile_ranges, project_point
from waldtakt.orders.models import Order
from waldtakt.orders.visibility import OrderNotFoundError, select_assigned_order_ids

MAX_TILE_COUNT = 1_500
RESCUE_POINT_COUNT = 3

# The inner limit bounds the work for a huge boundary, the outer one for many parts.
TILES_IN_RANGES_QUERY = text("""
    SELECT DISTINCT tile.z, tile.x, tile.y
    FROM unnest(
        CAST(:z AS smallint[]),
        CAST(:min_x AS integer[]), CAST(:max_x AS integer[]),
        CAST(:min_y AS integer[]), CAST(:max_y AS integer[])
    ) AS area (z, min_x, max_x, min_y, max_y),
    LATERAL (
        SELECT z, x, y FROM tiles
        WHERE z = area.z
            AND x BETWEEN area.min_x AND area.max_x
            AND y BETWEEN area.min_y AND area.max_y
        ORDER BY x, y
        LIMIT :limit
    ) AS tile
    ORDER BY tile.z, tile.x, tile.y
    LIMIT :limit
""")

NEAREST_RESCUE_POINTS_QUERY = (
    select(RescuePoint)
    .order_by(
        func.point(RescuePoint.mercator_x, RescuePoint.mercator_y).op("<->")(
            func.point(bindparam("x"), bindparam("y"))
        )
    )
    .limit(RESCUE_POINT_COUNT)
)

TILE_QUERY = select(Tile.content, select(TileSet.format).scalar_subquery()).where(
    Tile.z == bindparam("z"), Tile.x == bindparam("x"), Tile.y == bindparam("y")
)


def list_areas(
    meeting_point: dict[str, Any] | None, boundary: dict[str, Any] | None
) -> list[Bounds]:
    """Return the meeting point, then one rectangle per part of the boundary."""
    rings = [[(meeting_point["lng"], meeting_point["lat"])]] if meeting_point else []
    if boundary:
        coordinates = boundary["coordinates"]
        polygons = [coordinates] if boundary["type"] == "Polygon" else coordinates
        rings += [polygon[0] for polygon in polygons]
    return [compute_bounds(ring) for ring in rings]


def compute_bounds(positions: Sequence[Sequence[float]]) -> Bounds:
    longitudes = [position[0] for position in positions]
    latitudes = [position[1] for position in positions]
    return Bounds(min(longitudes), min(latitudes), max(longitudes), max(latitudes))


async def list_tiles(
    session: AsyncSession, tile_set: TileSet, areas: Sequence[Bounds]
) -> list[schemas.TileCoordinates]:
    """Return the existing tiles of as many whole zoom levels as fit into `MAX_TILE_COUNT`."""
    ranges = compute_tile_ranges(areas, range(tile_set.min_zoom, tile_set.max_zoom + 1))
    columns = {
        field: [getattr(tile_range, field) for tile_range in ranges] for field in TileRange._fields
    }
    result = await session.execute(TILES_IN_RANGES_QUERY, {**columns, "limit": MAX_TILE_COUNT + 1})
    tiles = [schemas.TileCoordinates(z=z, x=x, y=y) for z, x, y in result]
    if len(tiles) > MAX_TILE_COUNT:
        incomplete_zoom = tiles[-1].z
        return [tile for tile in tiles if tile.z < incomplete_zoom]
    return tiles


async def list_nearest_rescue_points(
    session: AsyncSession, area: Bounds
) -> list[schemas.RescuePoint]:
    x, y = project_point((area.south + area.north) / 2, (area.west + area.east) / 2)
    points = await session.scalars(NEAREST_RESCUE_POINTS_QUERY, {"x": x, "y": y})
    return [schemas.RescuePoint.model_validate(point) for point in points]


async def get_order_map(session: AsyncSession, user_id: UUID, order_id: UUID) -> schemas.OrderMap:
    result = await session.execute(
        select(Order.meeting_point, Order.boundary).where(
            Order.id == order_id, Order.id.in_(select_assigned_order_ids(user_id))
        )
    )
    location = result.first()
    if location is None:
        raise OrderNotFoundError(order_id)
    areas = list_areas(*location)
    tile_set = await session.scalar(select(TileSet))
    return schemas.OrderMap(
        tiles=await list_tiles(session, tile_set, areas) if tile_set else [],
        tile_set_version=str(tile_set.id) if tile_set else None,
        tile_format=tile_set.format if tile_set else None,
        attribution=tile_set.attribution if tile_set else None,
        rescue_points=await list_nearest_rescue_points(session, areas[0]) if areas else [],
    )


async def get_tile(session: AsyncSession, z: int, x: int, y: int) -> tuple[bytes, str]:
    """Return the tile's content and format."""
    tile = (await session.execute(TILE_QUERY, {"z": z, "x": x, "y": y})).first()
    if tile is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Tile {z}/{x}/{y} was not found.")
    content, tile_format = tile
    return content, tile_format
