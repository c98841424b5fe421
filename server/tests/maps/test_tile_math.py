from waldtakt.maps.tile_math import Bounds, TileRange, compute_tile_ranges, project_point


def test_null_island_projects_to_the_centre():
    assert project_point(0, 0) == (0.5, 0.5)


def test_point_inside_a_large_tile_yields_that_tile():
    berlin = Bounds(13.405, 52.52, 13.405, 52.52)

    assert compute_tile_ranges([berlin], [10]) == {TileRange(10, 550, 550, 335, 335)}


def test_margin_adds_neighbouring_tiles():
    # At the equator a tile of zoom 17 is 306 m wide, so 500 m reach two tiles each way.
    ranges = compute_tile_ranges([Bounds(0, 0, 0, 0)], [17])

    assert ranges == {TileRange(17, 65534, 65537, 65534, 65537)}


def test_whole_world_is_clamped_to_existing_tiles():
    assert compute_tile_ranges([Bounds(-180, -90, 180, 90)], [2]) == {TileRange(2, 0, 3, 0, 3)}
