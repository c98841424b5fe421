"""Replaces the tile set and the rescue points. Readers see the old set until the commit."""

from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import delete, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.maps import schemas
from waldtakt.maps.models import RescuePoint, Tile, TileSet
from waldtakt.maps.tile_math import project_point
from waldtakt.realtime import announce_change


async def copy_rows(session: AsyncSession, target: str, rows: Iterable[Sequence[Any]]) -> None:
    """Stream `rows` into `target`, a table with its column list, in the session's transaction."""
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    async with (
        connection.driver_connection.cursor() as cursor,
        cursor.copy(f"COPY {target} FROM STDIN") as copy,
    ):
        for row in rows:
            await copy.write_row(row)


async def replace_tile_set(
    session: AsyncSession,
    tile_format: schemas.TileFormat,
    attribution: str | None,
    tiles: Iterable[tuple[int, int, int, bytes]],
) -> int:
    """Store `tiles`, given as (z, x, y, content) in the XYZ scheme, and return their count."""
    # The lock mode blocks a concurrent import, but no reader.
    await session.execute(text("LOCK TABLE tile_sets IN EXCLUSIVE MODE"))
    await session.execute(delete(TileSet))
    await session.execute(delete(Tile))
    await copy_rows(session, "tiles (z, x, y, content)", tiles)
    summary = await session.execute(select(func.count(), func.min(Tile.z), func.max(Tile.z)))
    tile_count, min_zoom, max_zoom = summary.one()
    if tile_count == 0:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "The tile set contains no tile.")
    session.add(
        TileSet(format=tile_format, attribution=attribution, min_zoom=min_zoom, max_zoom=max_zoom)
    )
    announce_change(session, "maps", None)
    return tile_count


async def replace_rescue_points(
    session: AsyncSession, points: Iterable[schemas.RescuePoint]
) -> None:
    await session.execute(text("LOCK TABLE rescue_points IN EXCLUSIVE MODE"))
    await session.execute(delete(RescuePoint))
    rows = (
        (
            point.number,
            point.description,
            point.lat,
            point.lng,
            *project_point(point.lat, point.lng),
        )
        for point in points
    )
    await copy_rows(
        session, "rescue_points (number, description, lat, lng, mercator_x, mercator_y)", rows
    )
    announce_change(session, "maps", None)
