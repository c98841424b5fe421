"""Draws the landscape as a forest map and cuts it into an MBTiles file."""

import io
import itertools
import random
import sqlite3
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path

import landscape
import numpy as np
import shapely
from fonts import load_font
from landscape import Point, Ring
from PIL import Image, ImageDraw

TILE_PX = 256
MAX_ZOOM = 17
MAP_PX = TILE_PX << (MAX_ZOOM - landscape.TILE_ZOOM)
PX_PER_M = MAP_PX / landscape.SIZE_M
CONTOUR_INTERVAL_M = 5
STAND_COLORS = ["#d4e7c3", "#cbe2ba", "#dbebca", "#c4ddb6", "#d7e6bb"]


def scale_points(points: Iterable[Point], factor: float = PX_PER_M) -> Ring:
    return [(x * factor, y * factor) for x, y in points]


def smooth_line(points: Ring) -> Ring:
    """Returns a Catmull-Rom spline through `points`."""
    padded = np.array([points[0], *points, points[-1]], dtype=float)
    t = np.linspace(0, 1, 24)[:, None]
    segments = [
        b + ((c - a) * t + (2 * a - 5 * b + 4 * c - d) * t**2 + (3 * (b - c) + d - a) * t**3) / 2
        for a, b, c, d in (padded[index : index + 4] for index in range(len(points) - 1))
    ]
    return [(x, y) for x, y in np.concatenate(segments).tolist()]


def split_into_dashes(line: Ring) -> list[Ring]:
    geometry = shapely.LineString(line)
    points = [geometry.interpolate(metre) for metre in range(0, int(geometry.length), 3)]
    return [
        [(point.x, point.y) for point in points[index : index + 3]]
        for index in range(0, len(points) - 2, 4)
    ]


def draw_lines(image: Image.Image, lines: Iterable[Ring], color: str, width_px: float) -> None:
    # Pillow does not antialias lines, so they are drawn at twice the size.
    mask = Image.new("L", (MAP_PX * 2, MAP_PX * 2))
    draw = ImageDraw.Draw(mask)
    for line in lines:
        draw.line(scale_points(line, PX_PER_M * 2), 255, round(width_px * 2), joint="curve")
    image.paste(color, mask=mask.reduce(2))


def draw_stands(image: Image.Image) -> None:
    generator = random.Random(1)
    draw = ImageDraw.Draw(image)
    centers = [
        (x + generator.uniform(-130, 130), y + generator.uniform(-130, 130))
        for x, y in itertools.product(range(0, landscape.SIZE_M + 330, 330), repeat=2)
    ]
    for stand in shapely.voronoi_polygons(shapely.MultiPoint(centers)).geoms:
        outline = scale_points(stand.exterior.coords)
        draw.polygon(outline, generator.choice(STAND_COLORS), "#b4cfa4")
    for _ in range(2600):
        x, y = generator.randrange(MAP_PX), generator.randrange(MAP_PX)
        if generator.random() < 0.6:
            draw.polygon([(x, y - 6), (x + 4, y + 4), (x - 4, y + 4)], "#aecb9f")
        else:
            draw.ellipse((x - 4, y - 4, x + 4, y + 4), outline="#a6c597", width=2)
    for meadow in landscape.MEADOWS:
        draw.polygon(scale_points(smooth_line([*meadow, meadow[0]])), "#f1eeda")


def draw_contours(image: Image.Image) -> None:
    x = np.linspace(0, landscape.SIZE_M, MAP_PX, dtype=np.float32)[None, :]
    y = x.T
    height = 3 * np.sin(x / 95 + 2 * np.sin(y / 240)) * np.cos(y / 120) + y / 90
    for (center_x, center_y), hill_height, radius in landscape.HILLS:
        east, south = (x - center_x) / radius, (y - center_y) / radius
        height += hill_height * np.exp(-(east**2)) * np.exp(-(south**2))
    level = height / CONTOUR_INTERVAL_M
    slope_y, slope_x = np.gradient(level)
    distance_px = np.abs(level - np.round(level)) / (np.hypot(slope_x, slope_y) + 1e-6)
    half_width_px = np.where(np.round(level) % 5 == 0, np.float32(1.35), np.float32(0.85))
    opacity = np.clip(half_width_px - distance_px, 0, 1) * 190
    image.paste("#a8946a", mask=Image.fromarray(opacity.astype(np.uint8)))
    shade = np.clip(-(slope_x + slope_y) * 420, 0, 30)
    image.paste("#3f5a3a", mask=Image.fromarray(shade.astype(np.uint8)))


def draw_labels(image: Image.Image) -> None:
    draw = ImageDraw.Draw(image)
    for site in landscape.SITES.values():
        center = shapely.Polygon(site.parts[0][0]).centroid
        position = ((center.x - 45) * PX_PER_M, (center.y + 55) * PX_PER_M)
        draw.text(position, site.compartment, "#4d6b45", load_font(22, "Bold"), anchor="mm")
    for number, _, point in landscape.RESCUE_POINTS:
        [(x, y)] = scale_points([point])
        draw.rounded_rectangle((x - 11, y - 11, x + 11, y + 11), 3, "#1a7f4b")
        draw.rectangle((x - 7, y - 2, x + 7, y + 2), "white")
        draw.rectangle((x - 2, y - 7, x + 2, y + 7), "white")
        draw.text((x + 16, y + 14), number, "#14603a", load_font(16, "Bold"), anchor="lm")


def draw_map() -> Image.Image:
    image = Image.new("RGB", (MAP_PX, MAP_PX))
    draw_stands(image)
    draw_contours(image)
    draw_lines(image, map(smooth_line, landscape.BROOKS), "#79b2de", 4)
    dashes = [dash for track in landscape.TRACKS for dash in split_into_dashes(smooth_line(track))]
    draw_lines(image, dashes, "#857655", 2)
    roads = [smooth_line(road) for road in landscape.ROADS]
    draw_lines(image, roads, "#8d7f63", 10)
    draw_lines(image, roads, "#ffffff", 7)
    draw_labels(image)
    return image


def write_mbtiles(image: Image.Image, output_path: Path) -> None:
    metadata = {"name": "Demo", "format": "jpg", "attribution": "Demo-Forstkarte (erfunden)"}
    with closing(sqlite3.connect(output_path)) as database, database:
        database.execute("CREATE TABLE metadata (name text, value text)")
        database.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        database.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        for zoom in range(landscape.TILE_ZOOM, MAX_ZOOM + 1):
            zoom_image = image.reduce(1 << (MAX_ZOOM - zoom))
            tile_count = zoom_image.width // TILE_PX
            for column, row in itertools.product(range(tile_count), repeat=2):
                left, top = column * TILE_PX, row * TILE_PX
                tile = io.BytesIO()
                zoom_image.crop((left, top, left + TILE_PX, top + TILE_PX)).save(
                    tile, "JPEG", quality=88, subsampling=0
                )
                x = landscape.TILE_X * tile_count + column
                # MBTiles counts rows from the south.
                tms_y = 2**zoom - 1 - (landscape.TILE_Y * tile_count + row)
                database.execute(
                    "INSERT INTO tiles VALUES (?, ?, ?, ?)", (zoom, x, tms_y, tile.getvalue())
                )
