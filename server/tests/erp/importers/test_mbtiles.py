import pytest

from tests.erp.files import PNG, write_mbtiles
from waldtakt.erp.importers.mbtiles import open_tile_set
from waldtakt.erp.importers.problems import InputFileError


def read_tiles(path):
    with open_tile_set(path) as tile_set:
        return list(tile_set.tiles)


def test_rows_are_flipped_from_tms_to_xyz(tmp_path):
    assert read_tiles(write_mbtiles(tmp_path, [(3, 4, 5, PNG)])) == [(3, 4, 2, PNG)]


def test_html_attribution_becomes_plain_text(tmp_path):
    path = write_mbtiles(tmp_path, [(0, 0, 0, PNG)], '&copy; <a href="/about">Forstamt</a>')

    with open_tile_set(path) as tile_set:
        assert tile_set.attribution == "© Forstamt"


@pytest.mark.parametrize(
    ("tiles", "cause"),
    [
        ([], "no tiles"),
        ([(0, 0, 0, b"\x1f\x8b")], "instead of vector tiles"),
        ([(1, 2, 0, PNG)], "tile 1/2/0: the tile lies outside"),
    ],
)
def test_unusable_tiles_are_refused_with_the_cause(tmp_path, tiles, cause):
    with pytest.raises(InputFileError, match=cause):
        read_tiles(write_mbtiles(tmp_path, tiles))


def test_file_that_is_no_database_is_refused(tmp_path):
    path = tmp_path / "map.mbtiles"
    path.write_text("not a database")

    with pytest.raises(InputFileError, match="not a readable MBTiles file"):
        read_tiles(path)
