"""Factories for image files."""

from io import BytesIO

from PIL import ExifTags, Image


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", color="green", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (50.0, 48.0, 30.0),
    }
    return exif


def open_image(content):
    return Image.open(BytesIO(content))
