"""Reads a raster MBTiles file, such as QGIS writes."""

import html
import re
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path

from waldtakt.erp.importers.problems import build_file_error
from waldtakt.maps.schemas import TileFormat
from waldtakt.maps.tile_math import MAX_ZOOM

SIGNATURES: dict[TileFormat, bytes] = {"png": b"\x89PNG", "jpg": b"\xff\xd8\xff", "webp": b"RIFF"}
HTML_TAG = re.compile(r"<[^>]*>")


@dataclass(frozen=True)
class TileSet:
    tile_format: TileFormat
    attribution: str | None
    tile_count: int
    # Zoom, x, y and image, with y counted from the north (XYZ).
    tiles: Iterator[tuple[int, int, int, bytes]]


@contextmanager
def open_tile_set(path: Path) -> Iterator[TileSet]:
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)) as connection:
            first_tile = connection.execute("SELECT tile_data FROM tiles LIMIT 1").fetchone()
            if first_tile is None:
                raise build_file_error(path, "the file has no tiles")
            yield TileSet(
                tile_format=_get_tile_format(path, first_tile[0]),
                attribution=_read_attribution(connection),
                tile_count=connection.execute("SELECT count(*) FROM tiles").fetchone()[0],
                tiles=_read_tiles(path, connection),
            )
    except sqlite3.Error as error:
        raise build_file_error(
            path, f"the file is not a readable MBTiles file ({error})"
        ) from error


def _get_tile_format(path: Path, image: object) -> TileFormat:
    for tile_format, signature in SIGNATURES.items():
        if isinstance(image, bytes) and image.startswith(signature):
            return tile_format
    cause = "a tile is not a PNG, JPEG or WebP image; export raster tiles instead of vector tiles"
    raise build_file_error(path, cause)


def _read_attribution(connection: sqlite3.Connection) -> str | None:
    """Return the attribution as plain text; MBTiles allows HTML in it."""
    row = connection.execute("SELECT value FROM metadata WHERE name = 'attribution'").fetchone()
    markup = str(row[0]) if row and row[0] else ""
    return html.unescape(HTML_TAG.sub("", markup)).strip() or None


def _read_tiles(
    path: Path, connection: sqlite3.Connection
) -> Iterator[tuple[int, int, int, bytes]]:
    query = "SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles"
    for zoom, column, row, image in connection.execute(query):
        if not _is_in_grid(zoom, column, row):
            cause = f"the tile lies outside the Web Mercator grid of zooms 0 to {MAX_ZOOM}"
            raise build_file_error(path, cause, f"tile {zoom}/{column}/{row}")
        # MBTiles counts rows from the south.
        yield zoom, column, 2**zoom - 1 - row, image


def _is_in_grid(zoom: int, column: int, row: int) -> bool:
    return zoom in range(MAX_ZOOM + 1) and column in range(2**zoom) and row in range(2**zoom)
