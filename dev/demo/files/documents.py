"""Writes the documents that the office attaches to orders."""

import textwrap
from pathlib import Path

import landscape
from fonts import load_font
from forest_map import PX_PER_M, scale_points
from openpyxl import Workbook
from PIL import Image, ImageDraw

PAGE_SIZE = (1240, 1754)
PAGE_DPI = 150
MARGIN = 110
CONTENT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN

Section = tuple[str, str]

# fmt: off
FELLING_SECTIONS = [
    ("Bestand", "Fichte, 58 Jahre, einzelne Buchen und Lärchen. 6,4 ha, Südhang bis 25 %."),
    ("Maßnahme", "Auslesedurchforstung, rund 420 m³. Nur orange markierte Bäume fällen. "
     "Z-Bäume tragen einen weißen Ring."),
    ("Erschließung", "Rückegassen nicht verlassen. Am Bach Reisig auflegen und die Arbeit "
     "unterbrechen, wenn die Fahrspuren tiefer als 30 cm werden."),
]
ASSORTMENT_SECTIONS = [
    ("Abschnitte, 4,10 m", "Güte B/C, Zopf ab 14 cm, rund 260 m³. Polter am oberen Weg."),
    ("Palette, 2,50 m", "Güte D, Zopf ab 18 cm, rund 70 m³. Getrennt poltern."),
    ("Industrieholz, 3,00 m", "Zopf ab 8 cm, rund 90 m³. Polter an der Schranke."),
    ("Abfuhr", "Polter auf Unterlagen setzen und mit der Losnummer beschriften."),
]
HAZARD_SECTIONS = [
    ("Totholz", "Vor jeder Fällung die Krone prüfen. Bei Totholz seilunterstützt fällen."),
    ("Holz unter Spannung", "Windwurf zuerst mit der Maschine entzerren. Wurzelteller sichern."),
    ("Waldbesucher", "Wege mit Banner und Posten sperren. Abstand: zwei Baumlängen."),
    ("Rettungskette", "Nie allein arbeiten. Notruf 112, Rettungspunkt nennen, "
     "eine Person lotst den Rettungswagen."),
]
LOG_PILE_ROWS = [
    ("Polter", "Sortiment", "Länge (m)", "Menge (m³)"),
    (1, "Abschnitte", 4.1, 96.5), (2, "Abschnitte", 4.1, 78), (3, "Palette", 2.5, 40),
    (4, "Industrieholz", 3, 45.5),
]
# fmt: on


def draw_site_map(forest_map: Image.Image, site: landscape.Site) -> Image.Image:
    image = forest_map.copy()
    draw = ImageDraw.Draw(image, "RGBA")
    for outer_ring, *_ in site.parts:
        draw.polygon(scale_points(outer_ring), (200, 40, 40, 35), "#b42323", 4)
    x, y = site.meeting_point[0] * PX_PER_M, site.meeting_point[1] * PX_PER_M
    draw.circle((x, y), 11, "#b45309", "white", 3)
    return image.crop((int(x - 380), int(y - 540), int(x - 380 + CONTENT_WIDTH), int(y + 180)))


def draw_page(
    title: str, sections: list[Section], picture: Image.Image | None = None
) -> Image.Image:
    page = Image.new("RGB", PAGE_SIZE, "white")
    draw = ImageDraw.Draw(page)
    draw.text((MARGIN, 100), "Forstbetrieb Keller GmbH", "#4b5563", load_font(26))
    draw.text((MARGIN, 145), title, "#14532d", load_font(52, "Bold"))
    draw.line((MARGIN, 225, MARGIN + CONTENT_WIDTH, 225), "#14532d", 4)
    y = 270
    if picture:
        page.paste(picture, (MARGIN, y))
        y += picture.height + 50
    for heading, text in sections:
        lines = textwrap.wrap(text, 72)
        draw.text((MARGIN, y), heading, "#111827", load_font(32, "Bold"))
        draw.text((MARGIN, y + 48), "\n".join(lines), "#1f2937", load_font(29), spacing=12)
        y += 90 + 40 * len(lines)
    return page


def write_pdf(pages: list[Image.Image], output_path: Path) -> None:
    pages[0].save(
        output_path, save_all=True, append_images=pages[1:], resolution=PAGE_DPI, quality=85
    )


def write_documents(forest_map: Image.Image, output_directory: Path) -> None:
    site_map = draw_site_map(forest_map, landscape.SITES["eichberg"])
    site_map.save(output_directory / "Rückegassen.png")
    felling_plan = [
        draw_page("Hiebsplan Eichberg, Abt. 12", FELLING_SECTIONS, site_map),
        draw_page("Aushaltung und Sortimente", ASSORTMENT_SECTIONS),
    ]
    write_pdf(felling_plan, output_directory / "Hiebsplan Abt. 12.pdf")
    hazard_page = draw_page("Gefährdungsbeurteilung", HAZARD_SECTIONS)
    write_pdf([hazard_page], output_directory / "Gefährdungsbeurteilung.pdf")

    workbook = Workbook()
    for row in LOG_PILE_ROWS:
        workbook.worksheets[0].append(row)
    workbook.save(output_directory / "Polterliste.xlsx")
