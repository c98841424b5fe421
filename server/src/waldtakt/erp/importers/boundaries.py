"""Joins the polygons of a geodata file to orders by their number."""

from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

import shapely
from pydantic import ValidationError
from shapely.geometry import mapping
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import match_any
from waldtakt.erp.importers.geodata_reader import Feature
from waldtakt.erp.importers.problems import (
    InputFileError,
    build_file_error,
    get_failure_cause,
)
from waldtakt.erp.orders import upsert_orders
from waldtakt.erp.schemas import ErpOrderUpsert
from waldtakt.erp.upserts import UpsertResult
from waldtakt.orders.models import Order

# About 1 cm.
COORDINATE_DECIMALS = 7
EXAMPLE_KEY_COUNT = 5


async def import_boundaries(
    session: AsyncSession, path: Path, features: Sequence[Feature]
) -> tuple[UpsertResult[Order], list[str]]:
    """Return the result, and the keys that match no order."""
    features_by_key = defaultdict(list)
    for feature in features:
        features_by_key[feature.key or ""].append(feature)
    query = select(Order.number).where(match_any(Order.number, features_by_key))
    numbers = set(await session.scalars(query))
    unmatched_keys = [key or "(empty)" for key in features_by_key if key not in numbers]
    if not numbers:
        examples = ", ".join(map(repr, unmatched_keys[:EXAMPLE_KEY_COUNT]))
        cause = f"no key, such as {examples}, is the number of an order; check --key-field"
        raise build_file_error(path, cause)

    records = []
    problems = []
    for number in sorted(numbers):
        try:
            records.append(_build_record(path, number, features_by_key[number]))
        except InputFileError as error:
            problems.extend(error.problems)
    if problems:
        raise InputFileError(problems)
    return await upsert_orders(session, records), unmatched_keys


def _build_record(path: Path, number: str, features: Sequence[Feature]) -> ErpOrderUpsert:
    polygons = [polygon for feature in features for polygon in _get_polygons(path, feature)]
    geometry = polygons[0] if len(polygons) == 1 else shapely.MultiPolygon(polygons)
    rounded = shapely.transform(geometry, lambda points: points.round(COORDINATE_DECIMALS))
    try:
        return ErpOrderUpsert.model_validate({"number": number, "boundary": mapping(rounded)})
    except ValidationError as error:
        cause = f"the boundary is invalid: {get_failure_cause(error.errors()[0])}"
        raise build_file_error(path, cause, f"key {number}") from error


def _get_polygons(path: Path, feature: Feature) -> list[shapely.Polygon]:
    # A KML placemark can hold a label point beside its polygons.
    parts = shapely.get_parts(shapely.get_parts(feature.geometry))
    polygons = [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]
    if not polygons:
        actual = feature.geometry.geom_type if feature.geometry else "empty"
        cause = f"the geometry is {actual}, not a polygon"
        raise build_file_error(path, cause, f"feature {feature.number}", f"key {feature.key}")
    return polygons
