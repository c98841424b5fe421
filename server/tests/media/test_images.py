from io import BytesIO

import pytest

from tests.images import build_exif, build_image, open_image
from waldtakt.errors import ApiError
from waldtakt.media.images import normalize_photo


def normalize_content(content):
    return open_image(normalize_photo(BytesIO(content)))


def test_large_rotated_photo_becomes_upright_at_1600_px():
    photo = normalize_content(build_image((4000, 3000), exif=build_exif(orientation=6)))

    assert photo.size == (1200, 1600)


def test_small_photo_is_not_enlarged():
    assert normalize_content(build_image((640, 480))).size == (640, 480)


def test_exif_location_is_removed():
    original = build_image(exif=build_exif())

    assert open_image(original).getexif()
    assert not normalize_content(original).getexif()


def test_photo_with_a_damaged_exif_tag_is_still_rotated():
    # Retypes GPSLatitude (tag 2) from RATIONAL (5) to ASCII (2).
    original = build_image((64, 48), exif=build_exif(orientation=6))
    damaged = original.replace(b"\x00\x02\x00\x05", b"\x00\x02\x00\x02", 1)

    assert damaged != original
    assert normalize_content(damaged).size == (48, 64)


def test_xmp_and_comment_are_removed():
    original = build_image(xmp=b"<x>50.808,8.770</x>", comment=b"50.808,8.770")

    assert b"50.808" not in normalize_photo(BytesIO(original))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "P"), ("PNG", "RGBA"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
def test_accepted_format_becomes_jpeg(image_format, mode):
    assert normalize_content(build_image(image_format=image_format, mode=mode)).format == "JPEG"


def test_transparent_area_becomes_white():
    original = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert normalize_content(original).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'></svg>",
        build_image(image_format="GIF"),
        build_image((800, 600))[:2000],
    ],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_other_content_is_refused(content):
    with pytest.raises(ApiError, match="not a complete JPEG, PNG or WebP"):
        normalize_content(content)


def test_pixel_limit_is_applied_to_the_header_alone():
    header = build_image((6000, 5000), "PNG", mode="1", color=0)[:100]

    with pytest.raises(ApiError, match="more than 25000000 pixels"):
        normalize_content(header)
