from pathlib import Path

from PIL import ImageFont

# Pillow's own font has no umlauts.
FONT_DIRECTORY = Path(__file__).parents[3] / "node_modules/pdfjs-dist/standard_fonts"


def load_font(size: int, style: str = "Regular") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"LiberationSans-{style}.ttf", size)
