"""Validation and normalisation of uploaded photos."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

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
            return _encode_jpeg(image)
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"file has more than {MAX_PIXEL_COUNT} pixels"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image"
        ) from error


def _encode_jpeg(image: Image.Image) -> bytes:
    image.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    # A new canvas carries no EXIF, XMP or comment, and turns transparent areas white.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
