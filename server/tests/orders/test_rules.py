import pytest
from pydantic import TypeAdapter, ValidationError

from tests.rule_cases import parametrize_cases
from waldtakt.orders.geometry import MAX_BOUNDARY_VERTICES, Boundary
from waldtakt.orders.models import Order
from waldtakt.orders.rules import compute_progress_pct

OUTLINE = [[8.0, 50.0], [9.0, 50.0], [9.0, 51.0], [8.0, 50.0]]
HOLE = [[8.6, 50.1], [8.8, 50.1], [8.8, 50.3], [8.6, 50.1]]
boundary_adapter = TypeAdapter(Boundary)


@parametrize_cases("progressPct")
def test_progress_pct(case):
    order = Order(
        planned_volume_m3=case["plannedVolumeM3"],
        planned_area_ha=case["plannedAreaHa"],
        done_volume_m3=case["doneVolumeM3"],
        done_area_ha=case["doneAreaHa"],
    )

    assert compute_progress_pct(order) == case["progressPct"]


def test_boundary_keeps_its_parts_and_holes():
    geojson = {"type": "MultiPolygon", "coordinates": [[OUTLINE, HOLE], [OUTLINE]]}

    assert boundary_adapter.validate_python(geojson).model_dump(mode="json") == geojson


def test_boundary_with_an_open_ring_is_refused():
    with pytest.raises(ValidationError, match="must end at its first position"):
        boundary_adapter.validate_python({"type": "Polygon", "coordinates": [[*OUTLINE, [8, 51]]]})


def test_boundary_in_projected_coordinates_is_refused():
    ring = [[500_000, 5_650_000]] * 4

    with pytest.raises(ValidationError, match="less than or equal to 180"):
        boundary_adapter.validate_python({"type": "Polygon", "coordinates": [ring]})


def test_vertex_limit_applies_to_the_sum_of_all_rings():
    ring = [[8, 50]] * (MAX_BOUNDARY_VERTICES // 2 + 1)

    with pytest.raises(ValidationError, match="has 20002 vertices"):
        boundary_adapter.validate_python({"type": "MultiPolygon", "coordinates": [[ring], [ring]]})
