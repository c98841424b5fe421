"""Draws pictures that stand in for the crew's photos."""

import random
from collections.abc import Callable

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 1600, 1200
HORIZON = 700

DrawSubject = Callable[[ImageDraw.ImageDraw, random.Random], None]


def create_gradient(top_color: str, bottom_color: str, height: int) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((WIDTH, height))
    return ImageOps.colorize(gradient, top_color, bottom_color)


def draw_forest(generator: random.Random) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    image.paste(create_gradient("#dfeccf", "#56793f", HORIZON))
    image.paste(create_gradient("#56793f", "#4f3b26", HEIGHT - HORIZON), (0, HORIZON))
    # From far to near: each layer is wider, darker and sharper than the one behind it.
    for depth, color in enumerate(["#93a382", "#6f7558", "#54503b", "#3d3325"], start=1):
        draw = ImageDraw.Draw(image, "RGBA")
        for _ in range(44 // depth):
            x, width = generator.randrange(WIDTH), depth * generator.uniform(4, 8)
            base_y, top_x = HORIZON + depth * generator.uniform(15, 40), x + generator.gauss(0, 18)
            top = [(top_x - width * 0.6, 0), (top_x + width * 0.6, 0)]
            draw.polygon([*top, (x + width, base_y), (x - width, base_y)], color)
        for _ in range(260):
            x, y = generator.randrange(WIDTH), generator.expovariate(1 / 110)
            draw.ellipse((x - 50, y - 12, x + 50, y + 12), (50, 95 - depth * 6, 45, 55))
        image = image.filter(ImageFilter.GaussianBlur(5 / depth))
    draw = ImageDraw.Draw(image)
    for _ in range(2500):
        x, y = generator.randrange(WIDTH), generator.uniform(HORIZON + 150, HEIGHT)
        color = generator.choice(["#6b5433", "#3c2f1e", "#5d7038", "#84683d"])
        draw.line((x, y, x + generator.uniform(-24, 24), y + generator.uniform(-7, 7)), color, 3)
    return image


def draw_log_pile(draw: ImageDraw.ImageDraw, generator: random.Random) -> None:
    base_count = generator.randint(8, 10)
    for row in range(5):
        for column in range(base_count - row):
            x = WIDTH / 2 + (column - (base_count - row - 1) / 2) * 136 + generator.uniform(-5, 5)
            center, radius = (x, 1050 - row * 117), generator.uniform(62, 72)
            draw.circle(center, radius, "#43301d")
            draw.circle(center, radius - 7, generator.choice(["#e2bb82", "#d9ac70", "#ebc995"]))
            for ring_radius in range(6, int(radius) - 10, 11):
                draw.circle(center, ring_radius, outline="#c09257", width=2)
            if generator.random() < 0.15:
                draw.circle(center, 15, "#e4572e")


def draw_skid_trail(draw: ImageDraw.ImageDraw, generator: random.Random) -> None:
    draw.polygon([(760, HORIZON), (860, HORIZON), (1400, HEIGHT), (250, HEIGHT)], "#6a5236")
    for step in range(46):
        nearness = (step / 44) ** 2
        y, half_width = HORIZON + nearness * (HEIGHT - HORIZON), 8 + nearness * 95
        for side in (-1, 1):
            x = 810 + side * (24 + nearness * 300) + generator.uniform(-5, 5)
            tread = [(x - half_width, y), (x, y + nearness * 18), (x + half_width, y)]
            draw.line(tread, "#38291a", round(3 + nearness * 14))
    draw.ellipse((470, 1010, 700, 1060), "#8fa19b")


def draw_tree_shelters(draw: ImageDraw.ImageDraw, generator: random.Random) -> None:
    for row in range(1, 5):
        base_y, height, width = HORIZON + 110 + row**2 * 22, 50 + row * 75, 4 + row * 7
        for x in range(generator.randrange(90), WIDTH, 60 + row * 85):
            for _ in range(16):
                leaf = (
                    x + generator.gauss(0, width),
                    base_y - height - generator.random() * 14 * row,
                )
                draw.circle(leaf, 3 * row, generator.choice(["#7fae45", "#5f9138"]))
            draw.rectangle((x - width, base_y - height, x + width, base_y), "#c5d8a8", "#90a878", 3)
            draw.line((x + width, base_y - height - 12, x + width, base_y + 8), "#9b7b4c", 3 * row)


def draw_marked_tree(draw: ImageDraw.ImageDraw, generator: random.Random) -> None:
    draw.polygon(
        [(650, 0), (980, 0), (1010, 1020), (1130, 1200), (500, 1200), (620, 1020)], "#574636"
    )
    for _ in range(900):
        x, y = generator.uniform(655, 975), generator.randrange(HEIGHT)
        color = generator.choice(["#3f3226", "#6d5a46", "#4a3c2d"])
        draw.line((x, y, x + generator.uniform(-4, 4), y + 60), color, 5)
    for _ in range(5000):
        offset = generator.uniform(-130, 130)
        x, y = 815 + offset + generator.gauss(0, 9), 540 - offset + generator.gauss(0, 9)
        draw.circle((x, y), 2, "#ff6a2b")


PHOTO_SUBJECTS: dict[str, DrawSubject] = {
    "log-pile": draw_log_pile,
    "second-log-pile": draw_log_pile,
    "skid-trail": draw_skid_trail,
    "tree-shelters": draw_tree_shelters,
    "marked-tree": draw_marked_tree,
}


def draw_photo(name: str) -> Image.Image:
    generator = random.Random(name)
    image = draw_forest(generator)
    PHOTO_SUBJECTS[name](ImageDraw.Draw(image), generator)
    return image.filter(ImageFilter.GaussianBlur(1))
