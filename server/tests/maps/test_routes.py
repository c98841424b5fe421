from itertools import product

import pytest

from tests.factories import create_order, create_user, sign_in
from tests.field_factories import create_rescue_points, create_tile_set
from waldtakt.errors import ApiError

BERLIN = {"lat": 52.52, "lng": 13.405}
BERLIN_TILE = (10, 550, 335)
MARBURG_TILE = (10, 536, 343)


def build_square(lng, lat, size=0.001):
    return [
        [[lng, lat], [lng + size, lat], [lng + size, lat + size], [lng, lat + size], [lng, lat]]
    ]


async def get_map(client, **order_fields):
    user = await create_user()
    order = await create_order(user, **order_fields)
    return (await client.get(f"/orders/{order.id}/map", headers=await sign_in(user))).json()


async def get_tile(client, tile):
    path = "/tiles/{}/{}/{}".format(*tile)
    return await client.get(path, headers=await sign_in(await create_user()))


def list_tiles(order_map):
    return [(tile["z"], tile["x"], tile["y"]) for tile in order_map["tiles"]]


def list_numbers(order_map):
    return [point["number"] for point in order_map["rescuePoints"]]


async def test_map_is_empty_before_any_import(client):
    assert await get_map(client, meeting_point=BERLIN) == {
        "tiles": [],
        "tileSetVersion": None,
        "tileFormat": None,
        "attribution": None,
        "rescuePoints": [],
    }


async def test_order_without_a_location_has_no_tiles_and_no_rescue_points(client):
    await create_tile_set([BERLIN_TILE])
    await create_rescue_points(A=(52.5, 13.4))

    order_map = await get_map(client)

    assert (order_map["tiles"], order_map["rescuePoints"]) == ([], [])


async def test_map_lists_the_tiles_at_the_meeting_point_with_their_attribution(client):
    await create_tile_set([BERLIN_TILE, MARBURG_TILE])

    order_map = await get_map(client, meeting_point=BERLIN)

    assert list_tiles(order_map) == [BERLIN_TILE]
    assert (order_map["tileFormat"], order_map["attribution"]) == ("png", "© Forstamt")


async def test_tiles_between_the_parts_of_a_boundary_are_left_out(client):
    await create_tile_set([BERLIN_TILE, MARBURG_TILE, (10, 543, 339)])
    parts = [build_square(13.405, 52.52), build_square(8.7, 50.82)]

    order_map = await get_map(client, boundary={"type": "MultiPolygon", "coordinates": parts})

    assert list_tiles(order_map) == [MARBURG_TILE, BERLIN_TILE]


async def test_highest_zoom_is_dropped_beyond_1500_tiles(client):
    await create_tile_set((z, x, y) for z in (4, 5, 6) for x, y in product(range(2**z), repeat=2))
    world = [[[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]]]

    order_map = await get_map(client, boundary={"type": "Polygon", "coordinates": world})

    assert len(order_map["tiles"]) == 4**4 + 4**5


async def test_three_nearest_rescue_points_are_listed_by_distance(client):
    # 0.015 degrees to the east are 1,015 m here, and 0.01 degrees to the north are 1,112 m.
    await create_rescue_points(
        far=(52.6, 13.405), north=(52.53, 13.405), east=(52.52, 13.42), near=(52.521, 13.405)
    )

    assert list_numbers(await get_map(client, meeting_point=BERLIN)) == ["near", "east", "north"]


async def test_boundary_locates_rescue_points_without_a_meeting_point(client):
    await create_rescue_points(berlin=(52.5, 13.4), marburg=(50.8, 8.7))
    boundary = {"type": "Polygon", "coordinates": build_square(8.7, 50.82)}

    assert list_numbers(await get_map(client, boundary=boundary)) == ["marburg", "berlin"]


async def test_import_replaces_the_rescue_points_and_keeps_positions_exact(client):
    await create_rescue_points(old=(52.5, 13.4))
    await create_rescue_points(new=(52.123456789012, 13.987654321098))

    order_map = await get_map(client, meeting_point=BERLIN)

    assert order_map["rescuePoints"] == [
        {"number": "new", "description": "Schranke", "lat": 52.123456789012, "lng": 13.987654321098}
    ]


async def test_map_of_an_unassigned_order_is_not_found(client):
    order = await create_order(meeting_point=BERLIN)

    response = await client.get(
        f"/orders/{order.id}/map", headers=await sign_in(await create_user())
    )

    assert response.status_code == 404


async def test_tile_is_served_in_its_format(client):
    await create_tile_set([BERLIN_TILE], tile_format="jpg")

    response = await get_tile(client, BERLIN_TILE)

    assert (response.content, response.headers["content-type"]) == (b"10/550/335", "image/jpeg")


async def test_import_removes_the_previous_tiles(client):
    await create_tile_set([BERLIN_TILE])
    await create_tile_set([MARBURG_TILE])

    assert (await get_tile(client, BERLIN_TILE)).status_code == 404


async def test_empty_import_keeps_the_previous_tiles(client):
    await create_tile_set([BERLIN_TILE])

    with pytest.raises(ApiError, match="contains no tile"):
        await create_tile_set([])

    assert (await get_tile(client, BERLIN_TILE)).status_code == 200


async def test_import_is_announced_to_everyone(emitted_events):
    await create_tile_set([BERLIN_TILE])

    assert emitted_events == [("sync:changed", {"resource": "maps"}, None)]
