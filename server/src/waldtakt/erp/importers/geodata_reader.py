"""Reads features from Shapefile, GeoPackage, GeoJSON, KML and GPX files, in WGS84."""

import math
import warnings
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from zipfile import BadZipFile, ZipFile

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from waldtakt.erp.importers.cell_values import parse_text
from waldtakt.erp.importers.problems import build_file_error
from waldtakt.erp.importers.table_reader import MAX_ROW_COUNT, normalize_name

GEODATA_SUFFIXES = (".shp", ".zip", ".gpkg", ".geojson", ".json", ".kml", ".kmz", ".gpx")
WGS84 = CRS.from_epsg(4326)
# Offices use one UTM zone for a whole state, somewhat beyond the zone's official area.
AREA_OF_USE_MARGIN_DEGREES = 6


@dataclass(frozen=True)
class Feature:
    number: int
    key: str | None
    description: str | None
    geometry: BaseGeometry | None


@dataclass(frozen=True)
class _Layer:
    source: str
    name: str
    field_names: list[str]
    feature_count: int

    def find_field(self, candidates: Sequence[str]) -> str | None:
        names = {normalize_name(name): name for name in self.field_names}
        return next(
            (names[each] for each in map(normalize_name, candidates) if each in names), None
        )


def read_features(
    path: Path,
    key_fields: Sequence[str],
    description_fields: Sequence[str] = (),
    *,
    epsg: int | None = None,
    layer_name: str | None = None,
) -> list[Feature]:
    """Read the features of `path`. Of each list of fields, the first that exists is used."""
    if path.suffix.lower() not in GEODATA_SUFFIXES:
        cause = f"the file type is not supported; use {', '.join(GEODATA_SUFFIXES)}"
        raise build_file_error(path, cause)
    features: list[Feature] = []
    try:
        with warnings.catch_warnings():
            # GDAL warns about what it repairs or drops, such as ring order and measures.
            warnings.filterwarnings("ignore", module="pyogrio")
            for layer in _select_layers(path, key_fields, layer_name):
                key_field = layer.find_field(key_fields)
                description_field = layer.find_field(description_fields)
                for values in _read_layer(path, layer, key_field, description_field, epsg):
                    features.append(Feature(len(features) + 1, *values))
    except (BadZipFile, DataLayerError, DataSourceError, GEOSException, UnicodeError) as error:
        raise build_file_error(path, f"the file is not readable geodata ({error})") from error
    return features


def transform_to_wgs84(
    path: Path,
    geometries: Sequence[BaseGeometry | None],
    declared_crs: str | None,
    epsg: int | None,
) -> list[BaseGeometry | None]:
    """Transform from `epsg`, else from `declared_crs`, else take the coordinates as degrees."""
    crs = _resolve_crs(path, declared_crs, epsg)
    transformer = Transformer.from_crs(crs, WGS84, always_xy=True)

    def transform_points(points: Any) -> Any:
        points[:, 0], points[:, 1] = transformer.transform(points[:, 0], points[:, 1])
        return points

    transformed = shapely.transform(geometries, transform_points)
    expected_area = _get_expected_area(crs)
    for original, geometry in zip(geometries, transformed, strict=True):
        if original and not expected_area.covers(geometry.envelope):
            x, y = original.bounds[:2]
            cause = (
                f"the coordinates ({x:.10g}, {y:.10g}) do not fit {crs.name}; name the file's "
                "coordinate system with --epsg, such as --epsg 25832 for ETRS89 / UTM zone 32N"
            )
            raise build_file_error(path, cause)
    return list(transformed)


def _resolve_crs(path: Path, declared_crs: str | None, epsg: int | None) -> CRS:
    try:
        crs = CRS(epsg or declared_crs or WGS84)
    except CRSError as error:
        cause = f"the coordinate system {epsg or declared_crs} is unknown; check --epsg"
        raise build_file_error(path, cause) from error
    # A GeoPackage without a coordinate system declares an undefined Cartesian one.
    return crs if crs.is_projected or crs.is_geographic else WGS84


def _get_expected_area(crs: CRS) -> BaseGeometry:
    world = shapely.box(-180, -90, 180, 90)
    if crs.area_of_use is None:
        return world
    return shapely.box(*crs.area_of_use.bounds).buffer(AREA_OF_USE_MARGIN_DEGREES) & world


def _list_sources(path: Path) -> list[str]:
    if path.suffix.lower() != ".zip":
        return [str(path.resolve())]
    with ZipFile(path) as archive:
        return [
            f"/vsizip/{path.resolve()}/{name}"
            for name in archive.namelist()
            if name.lower().endswith((".shp", ".gpkg")) and not name.startswith("__MACOSX/")
        ]


def _list_layers(path: Path) -> list[_Layer]:
    layers = []
    for source in _list_sources(path):
        for name, geometry_type in pyogrio.list_layers(source):
            info = pyogrio.read_info(source, layer=name, force_feature_count=True)
            if geometry_type is not None and info["features"] > 0:
                layers.append(_Layer(source, name, list(info["fields"]), info["features"]))
    return layers


def _select_layers(path: Path, key_fields: Sequence[str], layer_name: str | None) -> list[_Layer]:
    layers = _list_layers(path)
    if not layers:
        raise build_file_error(path, "the file has no features")
    names = ", ".join(layer.name for layer in layers)
    layers = [layer for layer in layers if layer_name in (None, layer.name)]
    if not layers:
        raise build_file_error(path, f"layer {layer_name!r} is missing; the layers are {names}")
    selected = [layer for layer in layers if layer.find_field(key_fields)]
    if not selected:
        fields = ", ".join(dict.fromkeys(name for layer in layers for name in layer.field_names))
        cause = f"field {' or '.join(key_fields)} is missing; the fields are {fields}"
        raise build_file_error(path, cause)
    # KML folders appear as layers, but are parts of one data set.
    if len(selected) > 1 and path.suffix.lower() not in (".kml", ".kmz"):
        raise build_file_error(path, f"choose one of the layers with --layer: {names}")
    if sum(layer.feature_count for layer in selected) > MAX_ROW_COUNT:
        raise build_file_error(path, f"the file exceeds the limit of {MAX_ROW_COUNT:,} features")
    return selected


def _read_layer(
    path: Path,
    layer: _Layer,
    key_field: str | None,
    description_field: str | None,
    epsg: int | None,
) -> list[tuple[str | None, str | None, BaseGeometry | None]]:
    field_names = [name for name in (key_field, description_field) if name]
    metadata, _, wkb, columns = pyogrio.raw.read(
        layer.source, layer=layer.name, columns=field_names, force_2d=True, datetime_as_string=True
    )
    texts = {
        name: [_format_attribute(value) for value in column.tolist()]
        for name, column in zip(metadata["fields"], columns, strict=True)
    }
    geometries = shapely.from_wkb(wkb, on_invalid="fix")
    transformed = transform_to_wgs84(path, geometries, metadata["crs"], epsg)
    descriptions = texts.get(description_field, [None] * len(transformed))
    return list(zip(texts[key_field], descriptions, transformed, strict=True))


def _format_attribute(value: str | float | None) -> str | None:
    # A numeric field with empty values arrives as floats with NaN.
    if value is None or (isinstance(value, float) and math.isnan(value)):
        return None
    return parse_text(value).strip() or None
