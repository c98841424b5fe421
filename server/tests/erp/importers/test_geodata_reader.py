from zipfile import ZipFile

import pytest
from shapely import Point, box

from tests.erp.files import write_geodata, write_geojson
from waldtakt.erp.importers.geodata_reader import read_features
from waldtakt.erp.importers.problems import InputFileError

STAND = box(9.0, 51.0, 9.01, 51.01)
UTM_POINT = Point(500_000, 5_650_000)


def read_position(path, **options):
    (feature,) = read_features(path, ["Auftrag"], **options)
    return feature.geometry.x, feature.geometry.y


@pytest.mark.parametrize("name", ["a.shp", "a.gpkg", "a.geojson", "a.kml"])
def test_every_format_gives_key_and_geometry(tmp_path, name):
    path = write_geodata(tmp_path / name, [("Süd-007", STAND)])

    (feature,) = read_features(path, ["auftrag"])

    assert feature.key == "Süd-007"
    assert feature.geometry.equals(STAND)


def test_shapefile_in_a_subdirectory_of_a_zip_is_read(tmp_path):
    write_geodata(tmp_path / "stands.shp", [("1", STAND)])
    with ZipFile(tmp_path / "export.zip", "w") as archive:
        for part in tmp_path.glob("stands.*"):
            archive.write(part, f"Export/{part.name}")

    assert read_features(tmp_path / "export.zip", ["Auftrag"])[0].geometry.equals(STAND)


def test_utm_is_transformed_to_wgs84(tmp_path):
    path = write_geodata(tmp_path / "a.gpkg", [("1", UTM_POINT)], crs="EPSG:25832")

    assert read_position(path) == pytest.approx((9.0, 51.001575), abs=1e-6)


@pytest.mark.parametrize(
    ("epsg", "easting", "lng"),
    [
        (25833, 500_000, 15),
        (31466, 2_500_000, 6),
        (31467, 3_500_000, 9),
        (31468, 4_500_000, 12),
        (31469, 5_500_000, 15),
    ],
)
def test_false_easting_of_a_zone_is_its_central_meridian(tmp_path, epsg, easting, lng):
    path = write_geodata(tmp_path / "a.shp", [("1", Point(easting, 5_650_000))], f"EPSG:{epsg}")

    assert read_position(path) == pytest.approx((lng, 50.99), abs=0.02)


@pytest.mark.filterwarnings("ignore:'crs' was not provided")
@pytest.mark.parametrize("name", ["a.shp", "a.gpkg", "a.geojson"])
def test_projected_data_without_a_coordinate_system_is_refused(tmp_path, name):
    path = write_geodata(tmp_path / name, [("1", UTM_POINT)], crs=None)

    with pytest.raises(InputFileError, match="--epsg"):
        read_position(path)


def test_epsg_option_supplies_the_coordinate_system(tmp_path):
    path = write_geojson(tmp_path, [("1", UTM_POINT)])

    assert read_position(path, epsg=25832) == pytest.approx((9.0, 51.001575), abs=1e-6)


def test_gauss_krueger_data_named_as_utm_is_refused(tmp_path):
    path = write_geojson(tmp_path, [("1", Point(3_500_000, 5_650_000))])

    with pytest.raises(InputFileError, match="do not fit ETRS89 / UTM zone 32N"):
        read_position(path, epsg=25832)


def test_unknown_epsg_code_is_refused(tmp_path):
    with pytest.raises(InputFileError, match="coordinate system 1 is unknown"):
        read_position(write_geojson(tmp_path, [("1", UTM_POINT)]), epsg=1)


def test_missing_key_field_lists_the_existing_fields(tmp_path):
    with pytest.raises(InputFileError, match="field Nr is missing; the fields are Auftrag"):
        read_features(write_geojson(tmp_path, [("1", STAND)]), ["Nr"])


def test_numeric_key_field_with_empty_values_gives_whole_numbers(tmp_path):
    path = write_geojson(tmp_path, [(42, STAND), (None, STAND)])

    assert [feature.key for feature in read_features(path, ["Auftrag"])] == ["42", None]


@pytest.fixture
def two_layer_file(tmp_path):
    write_geodata(tmp_path / "a.gpkg", [("old", STAND)], layer="2026")
    return write_geodata(tmp_path / "a.gpkg", [("new", STAND)], layer="2027")


def test_several_layers_need_a_choice(two_layer_file):
    with pytest.raises(InputFileError, match="--layer: 2026, 2027"):
        read_features(two_layer_file, ["Auftrag"])


def test_layer_option_selects_the_layer(two_layer_file):
    assert read_features(two_layer_file, ["Auftrag"], layer_name="2027")[0].key == "new"


def test_damaged_file_is_refused(tmp_path):
    path = tmp_path / "a.gpkg"
    path.write_text("not a database")

    with pytest.raises(InputFileError, match="not readable geodata"):
        read_features(path, ["Auftrag"])
