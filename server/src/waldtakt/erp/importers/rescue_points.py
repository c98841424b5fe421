"""Reads rescue points from a table or a geodata file."""

from dataclasses import dataclass
from pathlib import Path

import shapely
from pydantic import ValidationError

from waldtakt.erp.importers.cell_values import parse_coordinate
from waldtakt.erp.importers.geodata_reader import read_features
from waldtakt.erp.importers.problems import (
    InputFileError,
    build_file_error,
    describe_problem,
    get_failure_cause,
)
from waldtakt.erp.importers.sheets import CSV_SUFFIXES, XLSX_SUFFIXES
from waldtakt.erp.importers.table_reader import Column, read_table
from waldtakt.maps.schemas import RescuePoint

# The first name of each list is that of the national KWF file.
NUMBER_FIELDS = ("RP_Nr", "number", "Nummer")
DESCRIPTION_FIELDS = ("Ortsbeschr", "description", "Beschreibung")
LAT_FIELDS = ("WGS_Breite", "Breite")
LNG_FIELDS = ("WGS_Laenge", "Länge", "lon")
# The element names of GPX and KML.
WAYPOINT_NUMBER_FIELD = "name"
WAYPOINT_DESCRIPTION_FIELD = "desc"


@dataclass(frozen=True)
class RescuePointOptions:
    number_field: str | None = None
    description_field: str | None = None
    lat_field: str | None = None
    lng_field: str | None = None
    epsg: int | None = None
    layer_name: str | None = None


def read_rescue_points(path: Path, options: RescuePointOptions) -> list[RescuePoint]:
    is_table = path.suffix.lower() in CSV_SUFFIXES + XLSX_SUFFIXES
    points = _read_from_table(path, options) if is_table else _read_from_geodata(path, options)
    if options.description_field and not any(point.description for point in points):
        raise build_file_error(path, f"field {options.description_field} is missing or empty")
    return points


def _choose_names(option: str | None, *defaults: str) -> list[str]:
    return [option] if option else list(defaults)


def _read_from_table(path: Path, options: RescuePointOptions) -> list[RescuePoint]:
    if options.epsg not in (None, 4326):
        raise build_file_error(path, "a table needs WGS84 degrees; --epsg applies to geodata")
    columns = [
        Column("number", _choose_names(options.number_field, *NUMBER_FIELDS), required=True),
        Column("description", _choose_names(options.description_field, *DESCRIPTION_FIELDS)),
        Column("lat", _choose_names(options.lat_field, *LAT_FIELDS), parse_coordinate, True),
        Column("lng", _choose_names(options.lng_field, *LNG_FIELDS), parse_coordinate, True),
    ]
    table = read_table(path, columns)
    points = []
    for row in table.rows:
        try:
            points.append(RescuePoint.model_validate({"description": "", **row.values}))
        except ValidationError as error:
            for failure in error.errors():
                table.add_problem(row.number, str(failure["loc"][0]), get_failure_cause(failure))
    table.raise_problems()
    return points


def _read_from_geodata(path: Path, options: RescuePointOptions) -> list[RescuePoint]:
    features = read_features(
        path,
        _choose_names(options.number_field, *NUMBER_FIELDS, WAYPOINT_NUMBER_FIELD),
        _choose_names(options.description_field, *DESCRIPTION_FIELDS, WAYPOINT_DESCRIPTION_FIELD),
        epsg=options.epsg,
        layer_name=options.layer_name,
    )
    points = []
    problems = []
    for feature in features:
        location = f"feature {feature.number}"
        positions = shapely.get_coordinates(feature.geometry).tolist()
        if len(positions) != 1:
            problems.append(describe_problem(path, "the geometry is not one point", location))
            continue
        lng, lat = positions[0]
        description = feature.description or ""
        try:
            points.append(
                RescuePoint(number=feature.key or "", description=description, lat=lat, lng=lng)
            )
        except ValidationError as error:
            problems.extend(
                describe_problem(path, get_failure_cause(each), location, str(each["loc"][0]))
                for each in error.errors()
            )
    if problems:
        raise InputFileError(problems)
    return points
