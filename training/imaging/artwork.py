"""Generates the ink of pictures, and of the artwork that must stay visible."""

import random
import string

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import ImageFont

from imaging.pen_strokes import draw_paths, trace_pen_mark
from imaging.textures import crop_photograph, draw_shapes, generate_noise, load_photograph
from recognition.fonts import FontCatalog, rasterize_glyph

ICON_CODE_POINTS = range(0xE84D, 0xE92C)


def draw_portrait() -> MatLike:
    """Return a head and shoulders on a plain backdrop, in gray from 0 to 1."""
    if random.random() < 0.35:
        margin = random.randint(0, 25)
        crop = load_photograph("astronaut")[
            25 - margin : 215 + 3 * margin, 150 - margin : 300 + margin
        ]
        return cv2.resize(crop[..., random.randrange(3)], (150, 190))
    image = np.full((190, 150), random.triangular(0.4, 1.1, 1), np.float32)
    skin, hair = random.uniform(0.25, 0.9), random.triangular(0, 0.8, 0.1)
    radius = random.randint(32, 46)
    ellipses = [
        ((75, 200), (random.randint(60, 90), 52), random.random()),
        ((75, 140), (20, 26), skin * 0.85),
        ((75, 70), (radius + random.randint(0, 14), random.randint(48, 66)), hair),
        ((75, 88), (radius, radius + 12), skin),
        ((75, 98), (6, 9), skin * 0.85),
        ((75, 118), (14, 4), skin * 0.6),
        *[((x, y), (8, size), skin * 0.3) for x in (58, 92) for y, size in ((80, 4), (69, 1))],
    ]
    for center, axes, gray in ellipses:
        cv2.ellipse(image, center, axes, random.gauss(0, 4), 0, 360, (gray,), -1)
    shading = generate_noise(190, 150, 30) + 0.3 * generate_noise(190, 150, 5)
    image *= 1 + shading * (image != image[0, 0]) * random.uniform(0, 0.14)
    return cv2.GaussianBlur(image, (0, 0), random.uniform(0.5, 2.5))


def generate_picture() -> MatLike:
    scene = crop_photograph(190, random.randint(140, 260))
    draw_shapes(scene, random.choice([0, 3, 12]), 120)
    gray = np.clip(draw_portrait() if random.random() < 0.5 else scene[..., 1], 0, 1)
    gray = gray[:, :: random.choice([1, -1])] ** random.uniform(0.5, 1.5)
    if random.random() < 0.12:
        grain = generate_noise(len(gray), gray.shape[1], 1) * random.uniform(0.03, 0.3)
        gray = (gray + grain > 0.5).astype(np.float32)
    return (255 - gray * 255).astype(np.uint8)


def draw_chart(height: int, width: int) -> MatLike:
    ink = np.zeros((height, width), np.uint8)
    ink[:: random.randint(20, 50)] = random.choice([0, 60, 120])
    ink[-2:] = ink[:, :2] = 255
    pitch, darkness = random.randint(16, 45), random.randint(90, 255)
    columns = range(8, width - pitch // 2, pitch)
    if random.random() < 0.6:
        for x in columns:
            ink[random.randrange(height - 10) :, x : x + pitch * 2 // 3] = darkness
    else:
        rows = height / 2 + np.cumsum([random.gauss(0, height / 12) for _ in columns])
        cv2.polylines(
            ink, [np.stack([np.array(columns), rows], 1).astype(np.int32)], False, (darkness,), 2
        )
    return ink


def draw_fill_pattern(height: int, width: int) -> MatLike:
    """Return hatching, a halftone, dither, a grid, a comb field, dashes or a security pattern."""
    rows, columns = np.indices((height, width))
    pitch = random.randint(4, 12)
    waves = rows + np.sin(columns / random.uniform(6, 25)) * random.uniform(3, 14)
    patterns = [
        (rows + columns) % pitch < pitch / 3,
        (rows % pitch < pitch / 2) & (columns % pitch < pitch / 2),
        generate_noise(height, width, 1) > random.uniform(0.5, 1.8),
        (rows % (pitch * 3) < 2) | (columns % (pitch * 3) < 2),
        ((columns % (pitch * 3) < 2) | (rows % 28 < 2)) & (rows < 30),
        (rows % (pitch * 6) < 3) & (columns % pitch < pitch * 0.65),
        (waves % pitch < 1.3) * 0.5,
    ]
    return (random.choice(patterns) * random.randint(90, 255)).astype(np.uint8)


def draw_emblem(height: int, width: int) -> MatLike:
    shapes = np.zeros((height, width, 3), np.float32)
    draw_shapes(shapes, random.randint(1, 6), height)
    ink = (shapes[..., 0] * 255).astype(np.uint8)
    for radius in random.sample(range(height // 4, height // 2), random.choice([0, 2, 3])):
        cv2.circle(ink, (width // 2, height // 2), radius, (255,), random.randint(1, 4))
    return ink


def draw_logotype(fonts: FontCatalog) -> MatLike:
    """Return a few heavy, tightly set capitals, dark on light or light on dark."""
    font = fonts.choose_font()
    letters = random.choices(string.ascii_uppercase, k=random.randint(1, 6))
    masks = [glyph.mask for glyph in map(font.get_glyph, letters) if glyph]
    if not masks:
        return draw_logotype(fonts)
    height, gap = random.randint(36, 70), random.randint(1, 4)
    ink = np.hstack([np.pad(cv2.resize(mask, (mask.shape[1] * 2, height)), gap) for mask in masks])
    pen = np.ones((random.randint(1, 6),) * 2, np.uint8)
    heavy_ink = cv2.dilate(np.pad(ink, 8), pen)
    return 255 - heavy_ink if random.random() < 0.3 else heavy_ink


def generate_artwork(icon_faces: list[ImageFont.FreeTypeFont], fonts: FontCatalog) -> MatLike:
    kind = random.random()
    if kind < 0.15:
        return draw_logotype(fonts)
    if kind < 0.4:
        return draw_paths(trace_pen_mark())
    if kind < 0.55:
        icon = rasterize_glyph(random.choice(icon_faces), chr(random.choice(ICON_CODE_POINTS)))
        return np.pad(icon.mask, 4)
    draw = random.choice([draw_chart, draw_fill_pattern, draw_fill_pattern, draw_emblem])
    return draw(random.randint(60, 200), random.randint(100, 340))
