"""Generates page crops with the center band and the cap height of each text line."""

import random

import cv2
import numpy as np
import torch
from cv2.typing import MatLike

from recognition.degradation import capture_ink, sample_noise
from recognition.page_layout import PAGE_SIZE, PageLayout, PlacedLine

CROP_SIZE = 256
# The center band's thickness, in cap heights.
BAND_THICKNESS = 0.56
SUBPIXEL_BITS = 4


def fill_band(
    target: MatLike, line: PlacedLine, thickness: float, transform: MatLike, value: float
) -> None:
    half_width = max(line.right - line.left, 0.6 * line.cap_height) / 2
    # fillConvexPoly includes the pixels on the outline, which adds half a pixel on each side.
    extent = np.array([half_width, thickness * line.cap_height / 2]) - 0.5
    center = np.array([(line.left + line.right) / 2, line.center_y]) - 0.5
    corners = center + extent * np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]])
    points = (corners @ transform[:, :2].T + transform[:, 2]) * 2**SUBPIXEL_BITS
    cv2.fillConvexPoly(target, points.round().astype(np.int32), (value,), shift=SUBPIXEL_BITS)


def generate_desk(image: MatLike) -> MatLike:
    grain = sample_noise(image, 2 ** random.uniform(0.1, 8), 2 ** random.uniform(0.1, 5))
    return np.clip(random.uniform(0, 230) + grain * random.uniform(0, 28), 0, 255)


def generate_crop(page: PageLayout) -> dict[str, torch.Tensor]:
    skew = random.choice([0, 0, random.gauss(0, 2), random.gauss(0, 2), random.gauss(0, 14)])
    angle = skew + random.choices([0, 90, 180, 270], [76, 9, 6, 9])[0]
    zoom = random.uniform(0.9, 1.25)
    center = np.array([random.uniform(90, PAGE_SIZE - 90) for _ in range(2)])
    transform = cv2.getRotationMatrix2D(tuple(center), angle, zoom)
    transform[:, 2] += CROP_SIZE / 2 - center
    size = CROP_SIZE, CROP_SIZE

    ink = cv2.warpAffine(page.ink, transform, size, flags=cv2.INTER_CUBIC)
    image: MatLike = capture_ink(ink, page.cap_height * zoom, fade_share=0.25).astype(np.float32)
    paper = cv2.warpAffine(np.ones_like(page.ink), transform, size)
    if random.random() < 0.6:
        image = np.where(paper, image, generate_desk(image))
    if random.random() < 0.06:
        image = 255 - image

    bands, cap_heights, first_lines, last_lines = np.zeros((4, *size), np.float32)
    # Where the surroundings of two lines overlap, the two drawing orders give different results.
    numbered_lines = list(enumerate(page.lines, 1))
    for target, order in ((last_lines, 1), (first_lines, -1)):
        for number, line in numbered_lines[::order]:
            margin = line.cap_height
            surroundings = line._replace(left=line.left - margin, right=line.right + margin)
            fill_band(target, surroundings, 1.9, transform, number)
    for line in page.lines:
        fill_band(bands, line, BAND_THICKNESS, transform, 1)
        fill_band(cap_heights, line, 1, transform, line.cap_height * zoom)
    gaps = (first_lines != last_lines) * (1 - bands)
    arrays = {
        "image": image,
        "bands": cv2.resize(bands * paper, None, None, 0.5, 0.5, cv2.INTER_AREA),
        "cap_heights": (cap_heights * paper)[2::4, 2::4],
        "gaps": cv2.resize(gaps, None, None, 0.5, 0.5, cv2.INTER_AREA),
    }
    return {name: torch.tensor(array[None], dtype=torch.float32) for name, array in arrays.items()}
