"""An invented forest that fills one map tile. Points are metres east and south of its corner."""

import math
from dataclasses import dataclass

Point = tuple[float, float]
Ring = list[Point]

TILE_ZOOM, TILE_X, TILE_Y = 13, 4293, 2748
SIZE_M = 3090


@dataclass(frozen=True)
class Site:
    compartment: str
    meeting_point: Point
    # Each part is its outer ring followed by its holes.
    parts: list[list[Ring]]


# fmt: off
SITES = {
    "eichberg": Site("12", (1500, 1650), [[
        [(1545, 1315), (1680, 1352), (1705, 1510), (1643, 1628), (1500, 1612), (1420, 1518),
         (1430, 1376)],
    ]]),
    "rabenstein": Site("7", (2150, 1560), [
        [[(2130, 1290), (2250, 1260), (2310, 1350), (2260, 1470), (2150, 1490), (2100, 1400)]],
        [[(2350, 1190), (2440, 1170), (2480, 1260), (2390, 1310)]],
    ]),
    "hoheWarte": Site("4", (1790, 1000), [[
        [(1830, 700), (2020, 650), (2150, 760), (2120, 950), (1960, 1020), (1820, 940)],
        [(1950, 790), (2030, 780), (2050, 860), (1980, 890), (1935, 850)],
    ]]),
    "langeWiese": Site("18", (980, 1740), [[
        [(880, 1790), (1090, 1755), (1120, 1880), (1000, 1930), (895, 1905)],
    ]]),
    "kalterGrund": Site("21", (1880, 2050), [[
        [(1920, 1900), (2200, 1860), (2320, 2020), (2210, 2220), (1970, 2200)],
    ]]),
    "muehlhang": Site("9", (900, 1100), [[
        [(930, 880), (1130, 850), (1190, 1000), (1100, 1130), (950, 1110)],
    ]]),
}

# Centre, height in metres and radius.
HILLS = [
    ((1600, 1430), 62, 290), ((2000, 820), 95, 430), ((2380, 1330), 55, 330),
    ((820, 850), 80, 480), ((2250, 2350), 70, 520), ((650, 2550), 50, 500),
    ((2850, 500), 60, 450), ((1450, 250), 45, 380), ((250, 1400), 35, 350),
    ((2900, 1900), 40, 320), ((1750, 2850), 35, 350),
]
ROADS = [
    [(-50, 1900), (500, 1800), (980, 1740), (1300, 1700), (1500, 1650), (1680, 1682),
     (1850, 1590), (2150, 1560), (2600, 1620), (3140, 1450)],
    [(1850, 1590), (1830, 1300), (1790, 1000), (1700, 620), (1950, 300), (2000, -50)],
    [(1680, 1682), (1800, 1850), (1880, 2050), (1850, 2450), (2200, 2800), (2300, 3140)],
    [(500, 1800), (620, 1400), (900, 1100), (830, 700), (500, 350), (450, -50)],
]
TRACKS = [
    [(1790, 1000), (2050, 1090), (2400, 1000), (2750, 750), (3140, 780)],
    [(900, 1100), (1250, 1200), (1520, 1130), (1790, 1000)],
    [(1880, 2050), (1550, 2200), (1150, 2300), (700, 2250), (-50, 2450)],
    [(2600, 1620), (2560, 2000), (2750, 2450), (3140, 2650)],
    [(1485, 1300), (1495, 1480), (1500, 1650)],
    [(1570, 1300), (1572, 1480), (1572, 1660)],
    [(1652, 1315), (1648, 1500), (1642, 1680)],
]
BROOKS = [
    [(1180, -50), (1290, 450), (1380, 850), (1300, 1250), (1375, 1440), (1362, 1600),
     (1420, 1780), (1330, 2150), (1250, 2650), (1350, 3140)],
    [(3140, 1100), (2750, 1450), (2400, 1740), (1950, 1760), (1650, 1900), (1330, 2150)],
]
MEADOWS = [
    [(760, 1700), (1100, 1620), (1380, 1650), (1500, 1820), (1400, 2100), (1050, 2120),
     (800, 1960)],
    [(1050, 2500), (1400, 2420), (1520, 2750), (1380, 3050), (1080, 2900)],
    [(2650, 1300), (2950, 1050), (3080, 1300), (2850, 1500)],
]
RESCUE_POINTS = [
    ("MR-412", "Wegekreuz am Eichberg, Schranke", (1850, 1590)),
    ("MR-413", "Wanderparkplatz Lange Wiese", (500, 1800)),
    ("MR-417", "Schutzhütte Hohe Warte", (1700, 620)),
    ("MR-421", "Abzweig Kalter Grund, Holzlagerplatz", (1850, 2450)),
    ("MR-424", "Brücke am Rabenstein", (2600, 1620)),
]
# fmt: on


def to_coordinates(point: Point) -> dict[str, float]:
    tile_count = 2**TILE_ZOOM
    x = (TILE_X + point[0] / SIZE_M) / tile_count
    y = (TILE_Y + point[1] / SIZE_M) / tile_count
    latitude = math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * y))))
    return {"lat": round(latitude, 6), "lng": round(x * 360 - 180, 6)}


def to_geojson(site: Site) -> dict[str, object]:
    def to_positions(ring: Ring) -> list[list[float]]:
        return [[point["lng"], point["lat"]] for point in map(to_coordinates, [*ring, ring[0]])]

    polygons = [[to_positions(ring) for ring in part] for part in site.parts]
    if len(polygons) == 1:
        return {"type": "Polygon", "coordinates": polygons[0]}
    return {"type": "MultiPolygon", "coordinates": polygons}
