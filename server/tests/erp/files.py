"""Builders of small office files."""

import csv
import json
import sqlite3
from contextlib import closing

import openpyxl
import pyogrio
import shapely

PNG = b"\x89PNG\r\n\x1a\n"


def write_csv(directory, text, encoding="utf-8"):
    path = directory / "table.csv"
    path.write_bytes(text.encode(encoding))
    return path


def write_xlsx(directory, rows, number_formats=None):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    for address, number_format in (number_formats or {}).items():
        workbook.active[address].number_format = number_format
    path = directory / "table.xlsx"
    workbook.save(path)
    return path


def write_geojson(directory, features, key_field="Auftrag"):
    """`features` are pairs of key and shapely geometry."""
    collection = {
        "type": "FeatureCollection",
        "features": [
            {
                "type": "Feature",
                "properties": {key_field: key},
                "geometry": geometry and shapely.geometry.mapping(geometry),
            }
            for key, geometry in features
        ],
    }
    path = directory / "source.geojson"
    path.write_text(json.dumps(collection))
    return path


def write_geodata(path, features, crs="EPSG:4326", key_field="Auftrag", layer=None):
    """Write the format that the suffix of `path` names."""
    source = write_geojson(path.parent, features, key_field)
    metadata, _, geometries, columns = pyogrio.raw.read(source)
    pyogrio.raw.write(
        path,
        geometries,
        columns,
        metadata["fields"],
        geometry_type=metadata["geometry_type"],
        driver="LIBKML" if path.suffix == ".kml" else None,
        crs=crs,
        layer=layer,
    )
    return path


def write_mbtiles(directory, tiles, attribution=None):
    path = directory / "map.mbtiles"
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.execute("INSERT INTO metadata VALUES ('attribution', ?)", [attribution])
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", tiles)
    return path


def read_exported_csv(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file, delimiter=";"))
