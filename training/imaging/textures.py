"""Generates desks and other surfaces as float RGB images from 0 to 1."""

import colorsys
import random
from functools import cache

import cv2
import numpy as np
from cv2.typing import MatLike
from skimage import data

# Public-domain and CC0 photographs that scikit-image ships.
PHOTOGRAPH_NAMES = ["brick", "grass", "gravel", "chelsea", "coffee", "rocket", "camera", "coins"]


@cache
def get_noise_table() -> MatLike:
    return np.random.default_rng(0).standard_normal((1200, 1200), np.float32)


def generate_noise(height: int, width: int, cell_height: float, cell_width: float = 0) -> MatLike:
    """Return Gaussian noise that is smooth within a cell, which is square by default."""
    rows, columns = int(height / cell_height) + 2, int(width / (cell_width or cell_height)) + 2
    y, x = random.randrange(1200 - rows), random.randrange(1200 - columns)
    cells = get_noise_table()[y : y + rows, x : x + columns]
    return cv2.resize(cells, (width, height), interpolation=cv2.INTER_CUBIC)


def choose_log_uniform(minimum: float, maximum: float) -> float:
    return minimum * (maximum / minimum) ** random.random()


def choose_color(min_value: float = 0.05, max_saturation: float = 0.9) -> MatLike:
    hue = random.choice([random.random(), random.uniform(0.02, 0.14)])
    saturation = random.random() * random.choice([0.2, 1]) * max_saturation
    return np.array(colorsys.hsv_to_rgb(hue, saturation, random.uniform(min_value, 1)), np.float32)


def choose_point(height: int, width: int) -> tuple[int, int]:
    return random.randrange(width), random.randrange(height)


def expand_channels(plane: MatLike) -> MatLike:
    return cv2.cvtColor(plane.astype(np.float32, copy=False), cv2.COLOR_GRAY2RGB)


def tint_image(image: MatLike, color: MatLike) -> MatLike:
    return cv2.transform(image, np.diag(color))


@cache
def load_photograph(name: str) -> MatLike:
    image = getattr(data, name)().astype(np.float32) / 255
    return image if image.ndim == 3 else expand_channels(image)


def crop_photograph(height: int, width: int) -> MatLike:
    image = load_photograph(random.choice(PHOTOGRAPH_NAMES))
    size = random.randint(90, min(image.shape[:2]))
    x, y = choose_point(image.shape[0] - size + 1, image.shape[1] - size + 1)
    return cv2.resize(image[y : y + size, x : x + size], (width, height))


def draw_shapes(image: MatLike, count: int, max_size: float) -> None:
    """Draw rectangles, ellipses and bars, which stand for books, cups, pens and cables."""
    for _ in range(count):
        length = random.uniform(0.1, 1) * max_size
        size = length, max(length * choose_log_uniform(0.03, 1), 1)
        box = choose_point(*image.shape[:2]), size, random.uniform(0, 180)
        if random.random() < 0.35:
            cv2.ellipse(image, box, choose_color().tolist(), random.choice([-1, -1, 1, 2]))
        else:
            cv2.fillConvexPoly(image, cv2.boxPoints(box).astype(np.int32), choose_color().tolist())


def generate_pattern(size: int) -> MatLike:
    """Return wood grain, stone, marble, cloth, tiles or planks, with a deviation of about 1."""
    kind = random.randrange(7)
    period = choose_log_uniform(3, 70)
    phases = (np.arange(size, dtype=np.float32) / period + random.random()) % 1
    if kind <= 1:
        pattern = generate_noise(size, size, choose_log_uniform(1, 12), random.uniform(20, 200))
        pattern += 0.5 * generate_noise(size, size, 1.2, 25)
        pattern -= (phases * period < 1.3)[:, None] * random.choice([0, 0, 3])
    elif kind == 2:
        pattern = generate_noise(size, size, choose_log_uniform(1, 8)) * random.random()
        pattern += generate_noise(size, size, choose_log_uniform(6, 80)) * random.random()
    elif kind == 3:
        waves = generate_noise(size, size, 60) + 0.2 * generate_noise(size, size, 9)
        veins = np.sin(waves * random.uniform(0.5, 5) + phases * random.choice([0, 2 * np.pi]))
        pattern = np.abs(veins) ** random.uniform(0.2, 1) * 3 - 2
    elif kind == 4:
        stripes = np.sign(phases - random.uniform(0.2, 0.5))
        pattern = random.choice([np.add, np.multiply])(stripes[:, None], stripes)
    elif kind == 5:
        lines = (phases * period < random.uniform(1, 4)).astype(np.float32)
        pattern = np.maximum(lines[:, None], lines * random.randrange(2)) * random.choice([-3, 2])
    else:
        pattern = generate_noise(size, size, 100) * 0.3
    angle = random.choice([0, 90, random.gauss(0, 6), random.gauss(90, 6), random.uniform(0, 180)])
    rotation = cv2.getRotationMatrix2D((size / 2, size / 2), angle, 1)
    return cv2.warpAffine(pattern, rotation, (size, size), borderMode=cv2.BORDER_REFLECT)


def generate_surface(size: int, color: MatLike, max_contrast: float = 0.35) -> MatLike:
    contrast = choose_log_uniform(max_contrast / 15, max_contrast)
    return tint_image(expand_channels(1 + generate_pattern(size) * contrast), color)
