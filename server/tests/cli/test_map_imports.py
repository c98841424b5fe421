import shapely
from shapely import LineString, Point, box
from sqlalchemy import select

from tests.erp.files import PNG, write_csv, write_geodata, write_geojson, write_mbtiles
from tests.factories import create_order, create_user, fetch_all, reload, sign_in
from waldtakt.maps.models import RescuePoint, TileSet

STAND = box(9.0, 51.0, 9.01, 51.01)
STAND_WITH_HOLE = box(9.1, 51.0, 9.2, 51.1) - box(9.12, 51.02, 9.13, 51.03)
GPX = """<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="50.81234567" lon="8.75"><name>MR-007</name><desc>Brücke</desc></wpt></gpx>"""


async def import_boundaries(run_cli, directory, features):
    path = write_geojson(directory, features)
    return await run_cli("import", "boundaries", path, "--key-field", "Auftrag")


async def read_rescue_points():
    points = await fetch_all(select(RescuePoint))
    return [(point.number, point.description, point.lat, point.lng) for point in points]


async def test_features_of_one_key_form_a_multipolygon_with_holes(run_cli, tmp_path):
    order = await create_order(number="1")

    await import_boundaries(run_cli, tmp_path, [("1", STAND), ("1", STAND_WITH_HOLE)])

    boundary = shapely.geometry.shape((await reload(order)).boundary)
    assert boundary.equals(shapely.MultiPolygon([STAND, STAND_WITH_HOLE]))


async def test_same_boundary_again_is_unchanged(run_cli, tmp_path):
    await create_order(number="1")
    await import_boundaries(run_cli, tmp_path, [("1", STAND)])

    result = await import_boundaries(run_cli, tmp_path, [("1", STAND)])

    assert result.stdout == "Boundaries: 0 updated, 1 unchanged, 0 unmatched\n"


async def test_unmatched_key_is_reported(run_cli, tmp_path):
    await create_order(number="1")

    result = await import_boundaries(run_cli, tmp_path, [("1", STAND), ("2", STAND)])

    assert result.exit_code == 0
    assert result.stderr == "Skipped, because no order has this number: 2\n"


async def test_file_that_matches_no_order_is_refused(run_cli, tmp_path):
    result = await import_boundaries(run_cli, tmp_path, [("2", STAND)])

    assert "check --key-field" in result.stderr


async def test_line_instead_of_a_polygon_refuses_all_boundaries(run_cli, tmp_path):
    order = await create_order(number="1")
    await create_order(number="2")
    features = [("1", STAND), ("2", LineString([(9, 51), (9, 52)]))]

    result = await import_boundaries(run_cli, tmp_path, features)

    assert "feature 2, key 2: the geometry is LineString, not a polygon" in result.stderr
    assert (await reload(order)).boundary is None


async def test_boundary_over_the_vertex_limit_is_refused(run_cli, tmp_path):
    await create_order(number="1")

    result = await import_boundaries(run_cli, tmp_path, [("1", Point(9, 51).buffer(1, 6_000))])

    assert "key 1: the boundary is invalid" in result.stderr


async def test_kwf_table_is_imported_unaltered(run_cli, tmp_path):
    text = "RP_Nr;WGS_Breite;WGS_Laenge;Ortsbeschr\nMR-007;50,81234567;8,750;Brücke"

    await run_cli("import", "rescue-points", write_csv(tmp_path, text, "cp1252"))

    assert await read_rescue_points() == [("MR-007", "Brücke", 50.81234567, 8.75)]


async def test_gpx_waypoints_are_imported_unaltered(run_cli, tmp_path):
    (tmp_path / "points.gpx").write_text(GPX, encoding="utf-8")

    await run_cli("import", "rescue-points", tmp_path / "points.gpx")

    assert await read_rescue_points() == [("MR-007", "Brücke", 50.81234567, 8.75)]


async def test_option_names_the_number_field(run_cli, tmp_path):
    path = write_geodata(tmp_path / "a.gpkg", [(1819, Point(13.5, 51.5))], key_field="Kennung")

    await run_cli("import", "rescue-points", path, "--number-field", "Kennung")

    assert await read_rescue_points() == [("1819", "", 51.5, 13.5)]


async def test_misspelt_description_field_is_refused(run_cli, tmp_path):
    path = write_geojson(tmp_path, [("1", Point(9, 51))], key_field="RP_Nr")

    result = await run_cli("import", "rescue-points", path, "--description-field", "Lgae")

    assert "field Lgae is missing or empty" in result.stderr


async def test_rescue_point_outside_the_globe_names_row_and_column(run_cli, tmp_path):
    path = write_csv(tmp_path, "RP_Nr;WGS_Breite;WGS_Laenge\n1;5650000;9")

    result = await run_cli("import", "rescue-points", path)

    assert "table.csv, row 2, column WGS_Breite" in result.stderr


async def test_rescue_point_without_a_position_is_refused(run_cli, tmp_path):
    path = write_geojson(tmp_path, [("1", Point(9, 51)), ("2", None)], key_field="RP_Nr")

    result = await run_cli("import", "rescue-points", path)

    assert "feature 2: the geometry is not one point" in result.stderr


async def test_imported_tile_is_served(client, run_cli, tmp_path):
    await run_cli("import", "tiles", write_mbtiles(tmp_path, [(3, 4, 5, PNG)]))

    response = await client.get("/tiles/3/4/2", headers=await sign_in(await create_user()))

    assert response.content == PNG


async def test_refused_tiles_keep_the_previous_set(run_cli, tmp_path):
    await run_cli("import", "tiles", write_mbtiles(tmp_path, [(0, 0, 0, PNG)], "© Forstamt"))
    (tmp_path / "map.mbtiles").unlink()

    result = await run_cli("import", "tiles", write_mbtiles(tmp_path, [(1, 2, 0, PNG)]))

    assert "tile 1/2/0" in result.stderr
    assert await fetch_all(select(TileSet.attribution)) == ["© Forstamt"]
