from sqlalchemy import select

from tests.factories import fetch_all
from waldtakt.maps.models import RescuePoint

POINT = {"number": "MR-1", "description": "Parkplatz", "lat": 50.8, "lng": 8.7}


async def test_new_set_replaces_the_previous_one(erp):
    await erp.put("/rescue-points", json=[POINT])

    await erp.put("/rescue-points", json=[POINT | {"number": "MR-2"}])

    assert await fetch_all(select(RescuePoint.number)) == ["MR-2"]


async def test_invalid_point_keeps_the_previous_set(erp):
    await erp.put("/rescue-points", json=[POINT])

    await erp.put("/rescue-points", json=[POINT | {"number": "MR-2", "lat": 91}])

    assert await fetch_all(select(RescuePoint.number)) == ["MR-1"]
