"""Validation and normalisation of uploaded photos."""

from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from waldtakt.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PX = 1600
JPEG_QUALITY = 85


def normalize_photo(file: BinaryIO) -> bytes:
    """Return the image as an upright JPEG of at most `MAX_EDGE_PX`, without metadata."""
    try:
        # Image.open reads only the header, so the size is known before any pixel is decoded.
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return encode_jpeg(image)
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"file has more than {MAX_PIXEL_COUNT} pixels"
        ) from error
    # Decoders raise many types for damaged data, and the app would retry a 500 without end.
    except Exception as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image"
        ) from error


def encode_jpeg(image: Image.Image) -> bytes:
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    image.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    pixels = image.convert("RGBA")
    # A new canvas carries no EXIF, XMP or comment, and turns transparent areas white.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # On the original, exif_transpose would rewrite all EXIF tags and fail on a damaged one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    ImageOps.exif_transpose(canvas).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
