"""Generates pen paths and draws them. Paths are [n, 2] arrays in units of a capital's height."""

import random
from functools import cache

import cv2
import numpy as np
from cv2.typing import MatLike
from HersheyFonts import HersheyFonts
from scipy.interpolate import CubicSpline
from scipy.ndimage import gaussian_filter1d

from imaging.textures import choose_log_uniform

CAP_HEIGHT = 40
HERSHEY_CAP_HEIGHT, HERSHEY_BASELINE = 21, 9


def generate_drift(length: int, period: float) -> MatLike:
    """Return smooth Gaussian noise."""
    knots = [random.gauss(0, 1) for _ in range(int(length / period) + 3)]
    return CubicSpline(range(len(knots)), knots)(np.arange(length) / period + random.random())


def interpolate_points(points: MatLike, is_smooth: bool = True) -> MatLike:
    indices = np.arange(len(points))
    positions = np.linspace(0, len(points) - 1, (len(points) - 1) * (12 if is_smooth else 3) + 1)
    if is_smooth:
        return CubicSpline(indices, points, bc_type="natural")(positions)
    return np.stack([np.interp(positions, indices, axis) for axis in points.T], 1)


@cache
def load_stroke_font(name: str) -> HersheyFonts:
    font = HersheyFonts()
    font.load_default_font(name)
    return font


def trace_text(text: str, is_cursive: bool) -> list[MatLike]:
    """Write `text` in a single-stroke font, with letters that vary and, in cursive, join."""
    font = load_stroke_font(random.choice(["cursive", "scripts"]) if is_cursive else "futural")
    capital_scale = random.uniform(1, 1.9) if is_cursive else 1
    irregularity, pen_x, paths = random.uniform(0.03, 0.075), 0.0, []
    for character, glyph in zip(text, font.glyphs_for_text(text), strict=False):
        scale = random.gauss(1, 1.5 * irregularity) * (capital_scale if character.isupper() else 1)
        scale /= HERSHEY_CAP_HEIGHT
        for stroke in glyph.strokes:
            points = (np.array(stroke) - [glyph.left_offset, HERSHEY_BASELINE]) * scale
            path = interpolate_points(np.add(points, [pen_x, 0]), is_smooth=False)
            phases = np.linspace(0, random.uniform(2, 7), len(path))[:, None]
            path += np.sin(phases + [random.uniform(0, 7) for _ in "xy"]) * irregularity
            paths.append(gaussian_filter1d(path, 0.8, axis=0, mode="nearest"))
        pen_x += glyph.char_width * scale * random.uniform(0.85, 1.1)
    if is_cursive and random.random() < 0.7:
        joined = interpolate_points(np.concatenate(paths), is_smooth=False)
        return [gaussian_filter1d(joined, choose_log_uniform(3, 24), axis=0, mode="nearest")]
    return paths


def trace_oscillation() -> MatLike:
    """Return the loops and waves of a fast hand that moves to the right."""
    cycle_count = random.randint(3, 11)
    length = cycle_count * 20
    progress = np.linspace(0, 1, length)
    variation = random.uniform(0.1, 1)
    phase = 2 * np.pi * cycle_count * progress + generate_drift(length, 22) * variation
    height = random.uniform(0.15, 0.5) * np.exp(generate_drift(length, 14) * 0.55 * variation)
    height *= 1 - progress * random.uniform(0, 0.9)
    height += random.uniform(0, 0.8) * np.exp(-((progress * cycle_count) ** 2))
    x = progress * cycle_count * random.uniform(0.25, 0.8)
    x += np.cos(phase + generate_drift(length, 30) * variation) * height * random.uniform(-1, 1)
    return np.stack([x, np.sin(phase) * height + generate_drift(length, 50) * 0.08], 1)


def trace_scribble() -> MatLike:
    step, spread = random.uniform(0.1, 0.6), random.uniform(0.05, 0.55)
    points = [
        (index * step + random.gauss(0, spread), random.uniform(-0.75, 0.75))
        for index in range(random.randint(7, 18))
    ]
    return interpolate_points(np.array(points), is_smooth=random.random() < 0.9)


def trace_flourish(width: float) -> MatLike:
    reach = random.uniform(0.7, 1.5)
    points = [
        (width * (index % 2 + random.uniform(-0.25, 0.2)), random.uniform(-reach, reach))
        for index in range(1, random.randint(4, 6))
    ]
    return interpolate_points(np.array(points))


def trace_signature(name: str) -> list[MatLike]:
    if random.random() < 0.45:
        paths = trace_text(name, is_cursive=True)
    else:
        paths, pen_x = [], 0.0
        for trace_word in random.choices(
            [trace_oscillation, trace_scribble], k=random.randint(1, 2)
        ):
            path = trace_word()
            paths.append(np.add(path, [pen_x - path[:, 0].min(), 0]))
            pen_x = paths[-1][:, 0].max() + random.uniform(-0.3, 0.5)
    if random.random() < 0.35:
        paths.append(trace_flourish(paths[-1][:, 0].max()))
    return paths


def trace_pen_mark() -> list[MatLike]:
    """Return a tick, a cross, a ring or an underline: pen ink that says nothing private."""
    angles = np.linspace(0, random.uniform(5.6, 7.4), 9) + random.uniform(0, 7)
    ring = np.stack([np.cos(angles) * random.uniform(1, 3), np.sin(angles)], 1)
    tick = np.array([[0, -0.3], [0.2, 0], [0.35, -0.1], [random.uniform(0.7, 1.8), -1]])
    diagonal = np.array([[-0.4, -0.4], [0, 0], [0.4, 0.4]])
    underline = np.array([[0, 0], [1, 0], [2, 0]]) * random.uniform(1, 4)
    strokes = random.choice([[ring], [ring], [tick], [diagonal, diagonal * [1, -1]], [underline]])
    return [
        interpolate_points(points + [[random.gauss(0, 0.05) for _ in "xy"] for _ in points])
        for points in strokes
    ]


def draw_paths(paths: list[MatLike]) -> MatLike:
    """Return the ink, which is 255 on a stroke."""
    points = np.concatenate(paths)
    origin = points.min(0) - 0.2
    width, height = ((points.max(0) + 0.2 - origin) * CAP_HEIGHT * 2).astype(int)
    ink = np.zeros((height, width), np.uint8)
    polylines = [((path - origin) * CAP_HEIGHT * 2 * 8).astype(np.int32) for path in paths]
    cv2.polylines(ink, polylines, False, (255,), round(choose_log_uniform(1.3, 9)), shift=3)
    return cv2.resize(ink, None, None, 0.5, 0.5, cv2.INTER_AREA)
