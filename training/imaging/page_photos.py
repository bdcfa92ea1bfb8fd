"""Generates photos of a page on a desk, with the page's mask."""

import random

import cv2
import numpy as np
from cv2.typing import MatLike

from imaging.textures import (
    choose_color,
    choose_log_uniform,
    choose_point,
    crop_photograph,
    draw_shapes,
    expand_channels,
    generate_noise,
    generate_surface,
    tint_image,
)

SIZE = 192
UNIT_CORNERS = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]], np.float32)
ASPECT_RATIO_RANGES = {"sheet": (0.6, 0.85), "receipt": (0.16, 0.6), "card": (1.4, 2.3)}
ROWS, COLUMNS = np.mgrid[:SIZE, :SIZE].astype(np.float32)


def choose_corners(aspect_ratio: float) -> MatLike:
    """Project a rectangle through a tilted camera whose frame is then squeezed into a square."""
    tilt = random.choice([0.05, 0.15, 0.3])
    roll = random.choice([random.gauss(0, 0.05), random.gauss(0, 0.2), random.gauss(0, 0.5)])
    roll += random.choices(range(4), [7, 1, 1, 1])[0] * np.pi / 2
    tilts = np.clip([random.gauss(0, tilt), random.gauss(0, tilt), 0], -0.7, 0.7)
    rotation = cv2.Rodrigues(tilts)[0] @ cv2.Rodrigues(np.array([0, 0, roll]))[0]
    points = UNIT_CORNERS * [aspect_ratio, 1] / max(aspect_ratio, 1) @ rotation[:, :2].T
    corners = points[:, :2] / (points[:, 2:] + random.uniform(2.2, 4))
    corners[:, 0] /= random.choices([3 / 4, 9 / 16, 4 / 3, 1], [6, 1.5, 2, 0.5])[0]
    corners -= (corners.max(0) + corners.min(0)) / 2
    extent = random.choices([(0.3, 0.6), (0.6, 0.98), (0.95, 1.2)], [2, 6, 2])[0]
    corners *= random.uniform(*extent) / np.abs(corners).max()
    slack = np.maximum(1 - corners.max(0), 0) * 0.8 + random.choice([0, 0, 0, 0.2])
    corners += slack * [random.uniform(-1, 1), random.uniform(-1, 1)]
    return ((corners + 1) * SIZE / 2).astype(np.float32)


def fill_polygon(points: MatLike) -> MatLike:
    """Return the polygon's antialiased mask."""
    mask = np.zeros((SIZE * 4, SIZE * 4), np.uint8)
    cv2.fillPoly(mask, [((points * 4 - 0.5) * 8).round().astype(np.int32)], (255,), shift=3)
    return cv2.resize(mask, (SIZE, SIZE), interpolation=cv2.INTER_AREA) / np.float32(255)


def trace_outline(corners: MatLike, is_rounded: bool) -> MatLike:
    """Bend the sides as paper curls, and cut the corners of a card or one folded corner."""
    curl = random.choice([0, 0, 0.003, 0.008])
    cuts = [0.03 if is_rounded else random.choices([0, 0.08], [40, 1])[0] for _ in range(4)]
    sides = []
    for index in range(4):
        start, direction = corners[index - 1], corners[index] - corners[index - 1]
        positions = np.linspace(cuts[index - 1], 1 - cuts[index], 9)[:, None]
        bend = np.sin(positions * np.pi * random.choice([1, 1, 2, 3])) * random.gauss(0, curl)
        sides.append(start + positions * direction + bend * direction[::-1] * [1, -1])
    return np.concatenate(sides)


def blend_images(below: MatLike, above: MatLike, mask: MatLike) -> MatLike:
    return below + (above - below) * expand_channels(mask)


def generate_half_plane(softness: float) -> MatLike:
    angle, (x, y) = random.uniform(0, 2 * np.pi), choose_point(SIZE, SIZE)
    distances = (COLUMNS - x) * float(np.cos(angle)) + (ROWS - y) * float(np.sin(angle))
    return np.clip(distances / softness + 0.5, 0, 1)


def generate_desk(paper_color: MatLike) -> MatLike:
    kind = random.random()
    if kind < 0.33:
        tint = np.array([random.gauss(1, 0.012) for _ in range(3)], np.float32)
        return generate_surface(
            SIZE, paper_color * tint * random.triangular(0.8, 1.06, 0.97), 0.035
        )
    if kind < 0.42:
        return tint_image(crop_photograph(SIZE, SIZE), choose_color(0.6, 0.5))
    desk = generate_surface(SIZE, choose_color())
    if kind < 0.55:
        return blend_images(desk, generate_surface(SIZE, choose_color()), generate_half_plane(1))
    return desk


def place_page(image: MatLike, design: MatLike, corners: MatLike, mask: MatLike) -> MatLike:
    height, width = design.shape[:2]
    source_corners = (UNIT_CORNERS + 1) * np.array([width / 2, height / 2], np.float32)
    transform = cv2.getPerspectiveTransform(source_corners - 0.5, corners - 0.5)
    page = cv2.warpPerspective(design, transform, (SIZE, SIZE), borderMode=cv2.BORDER_REPLICATE)
    if random.random() < 0.7:
        shift = np.array([[1, 0, random.gauss(0, 1.2)], [0, 1, random.gauss(0.4, 1.2)]])
        shadow = cv2.warpAffine(mask, shift, (SIZE, SIZE))
        shadow = cv2.GaussianBlur(shadow, (0, 0), choose_log_uniform(0.4, 3.5))
        image = image * expand_channels(1 - shadow * choose_log_uniform(0.06, 0.6))
    return blend_images(image, page, mask)


def crease_design(design: MatLike) -> MatLike:
    height, width = design.shape[:2]
    shading = 1 + generate_noise(height, width, random.uniform(8, 50)) * random.uniform(0, 0.03)
    panel_count = random.randint(1, 3)
    for panel in np.array_split(shading, panel_count):
        panel *= np.linspace(random.uniform(0.87, 1), random.uniform(0.9, 1), len(panel))[:, None]
    return design * expand_channels(shading)


def add_surroundings(image: MatLike, corners: MatLike, other_design: MatLike) -> MatLike:
    """Add clutter, a sheet that is mostly out of frame, and a clipboard or folder."""
    center = corners.mean(0)
    if random.random() < 0.35:
        draw_shapes(image, random.randint(1, 7), 110)
    if random.random() < 0.14:
        direction = np.array([random.gauss(0, 1), random.gauss(0, 1)], np.float32)
        other = choose_corners(0.77) + direction / np.abs(direction).max() * random.uniform(
            125, 160
        )
        image = place_page(image, other_design, other, fill_polygon(other))
    if random.random() < 0.08:
        board = (corners - center) * random.uniform(1.06, 1.3) + center + random.gauss(0, 2)
        surface = generate_surface(SIZE, choose_color() * 0.7, 0.05)
        image = blend_images(image, surface, fill_polygon(board))
    return image


def add_occluder(image: MatLike, corners: MatLike) -> None:
    """Draw a thumb, a clip or a pen across one side of the page."""
    index, position = random.randrange(4), random.random()
    center = corners[index] * position + corners[index - 1] * (1 - position)
    skin = np.array([0.9, 0.66, 0.55]) * random.uniform(0.35, 1)
    size, color = random.choice([((42, 15), skin), ((70, 4), choose_color()), ((16, 9), skin * 0)])
    cv2.ellipse(image, (center.tolist(), size, random.uniform(0, 180)), color.tolist(), -1)


def apply_lighting(image: MatLike) -> MatLike:
    light = 1 + generate_noise(SIZE, SIZE, 150) * random.uniform(0, 0.1)
    light -= ((ROWS / SIZE - 0.5) ** 2 + (COLUMNS / SIZE - 0.5) ** 2) * random.uniform(0, 0.5)
    if random.random() < 0.35:
        light *= 1 - generate_half_plane(choose_log_uniform(1.5, 60)) * random.uniform(0.1, 0.6)
    if random.random() < 0.3:
        shapes = np.zeros((SIZE, SIZE, 3), np.float32)
        draw_shapes(shapes, random.randint(1, 3), 260)
        blur_size = (round(choose_log_uniform(2, 22)),) * 2
        shadow = cv2.blur(cv2.blur(np.sign(shapes[..., 0]), blur_size), blur_size)
        light *= 1 - shadow * random.uniform(0.1, 0.55)
    cast = np.array([random.gauss(1, 0.04) for _ in range(3)]) * random.triangular(0.5, 1.15, 1)
    image = tint_image(image * expand_channels(light), cast)
    if random.random() < 0.1:
        image += expand_channels(np.maximum(generate_noise(SIZE, SIZE, 70) - 0.7, 0) * 0.25)
    image = cv2.GaussianBlur(image, (5, 5), random.triangular(0.2, 1, 0.3))
    image += expand_channels(generate_noise(SIZE, SIZE, 1) * choose_log_uniform(0.0005, 0.01))
    return np.clip(image, 0, 1)


def generate_photo(designs: dict[str, list[MatLike]]) -> tuple[MatLike, MatLike]:
    """Return an RGB photo and the page's mask, both from 0 to 1."""
    kind = random.choices(list(ASPECT_RATIO_RANGES), [6, 2.2, 1.8])[0]
    paper_color = choose_color(0.85, random.choice([0.03, 0.08, 0.08, 0.35]))
    corners = choose_corners(random.uniform(*ASPECT_RATIO_RANGES[kind]))
    framing = random.random()
    if framing < 0.04:
        corners = (UNIT_CORNERS * random.uniform(1.02, 1.15) + 1) * SIZE / 2
    other_design = tint_image(random.choice(designs["sheet"]), paper_color)
    image = generate_desk(paper_color)
    if framing > 0.96:
        draw_shapes(image, random.randint(0, 5), 60)
        return apply_lighting(image), np.zeros_like(ROWS)

    image = add_surroundings(image, corners, other_design)
    design = tint_image(random.choice(designs[kind]), paper_color)
    design = crease_design(design) if random.random() < 0.3 else design
    mask = fill_polygon(trace_outline(corners, kind == "card" and random.random() < 0.6))
    image = place_page(image, design, corners, mask)
    if random.random() < 0.15:
        add_occluder(image, corners)
    return apply_lighting(image), mask
