"""Imitates what printers, scanners, fax machines and cameras do to a page."""

import random
from functools import cache

import cv2
import numpy as np
from cv2.typing import MatLike


@cache
def get_noise_texture() -> MatLike:
    return np.random.default_rng(0).standard_normal((1024, 4096), np.float32)


def sample_noise(image: MatLike, cell_width: float = 1, cell_height: float = 1) -> MatLike:
    """Return Gaussian noise of the shape of `image`, smooth within a cell of the given size."""
    height, width = image.shape
    row_count, column_count = int(height / cell_height) + 1, int(width / cell_width) + 1
    texture = get_noise_texture()
    y = random.randrange(texture.shape[0] - row_count)
    x = random.randrange(texture.shape[1] - column_count)
    if cell_width == cell_height == 1:
        return texture[y : y + height, x : x + width]
    return cv2.resize(texture[y : y + row_count, x : x + column_count], (width, height))


def fade_ink(ink: MatLike, cap_height: float) -> MatLike:
    """Weaken `ink`, from 0 to 1, in patches and in streaks as a worn thermal head does."""
    grain = max(cap_height / random.uniform(6, 14), 1.01)
    loss = sample_noise(ink, cap_height * 1.5, cap_height * 0.7) * random.uniform(0, 0.3)
    loss += sample_noise(ink, grain, grain) * random.uniform(0, 0.4)
    loss += sample_noise(ink, grain, 1000) * random.choice([0, random.uniform(0, 0.45)])
    return ink * np.clip(random.uniform(0.7, 1.1) - loss, 0.05, 1)


def generate_background(ink: MatLike, cap_height: float) -> MatLike:
    """Return a dithered tint, a security pattern, a watermark's strokes or show-through."""
    kind = random.randrange(4)
    if kind == 0:
        is_dot = sample_noise(ink) > random.uniform(1.1, 2)
        return is_dot * np.float32(random.uniform(0.3, min(cap_height / 18, 1)))
    if kind == 1:
        phase = sample_noise(ink, cap_height * 3, cap_height * 3) * random.uniform(3, 12)
        return np.clip(np.sin(phase) * 3 - 2, 0, 1) * random.uniform(0.1, 0.3)
    if kind == 2:
        is_stroke = np.abs(sample_noise(ink, cap_height * 5, cap_height * 5)) < 0.2
        return is_stroke * np.float32(random.uniform(0.1, 0.4))
    return cv2.blur(cv2.flip(ink, -1), (3, 3)) * random.uniform(0.03, 0.12)


def binarize_ink(ink: MatLike) -> MatLike:
    noisy_ink = ink + sample_noise(ink) * random.uniform(0, 0.08)
    threshold = random.uniform(0.25, 0.55) * max(float(ink.max()), 0.5)
    return (noisy_ink > threshold).astype(np.float32)


def draw_specks(ink: MatLike) -> None:
    height, width = ink.shape
    for _ in range(1 + int(ink.size * 10 ** random.uniform(-4.3, -3))):
        x, y, size = random.randrange(width), random.randrange(height), random.choice([1, 1, 2, 2])
        ink[y : y + size, x : x + size + random.randint(0, 1)] = random.uniform(0.5, 1)


def compress_jpeg(image: MatLike) -> MatLike:
    _, encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, random.randint(30, 92)])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE))


def capture_ink(ink_bytes: MatLike, cap_height: float, fade_share: float) -> MatLike:
    """Turn ink coverage into a gray image. Damage is scaled to `cap_height`, in pixels."""
    ink: MatLike = ink_bytes.astype(np.float32) / 255
    if random.random() < 0.15:
        return cv2.bitwise_not(ink_bytes)
    is_faded = cap_height > 10 and random.random() < fade_share
    if is_faded:
        ink = fade_ink(ink, cap_height)
    if random.random() < 0.75:
        sigma = random.triangular(0.02, 0.06 if is_faded else 0.1, 0.03) * min(cap_height, 28)
        ink = cv2.GaussianBlur(ink, (0, 0), sigma, sigmaY=sigma * random.uniform(0.7, 1.3))
    if cap_height > 11 and random.random() < (0.1 if is_faded else 0.25):
        ink = binarize_ink(ink)
        if random.random() < 0.5:
            ink = cv2.GaussianBlur(ink, (3, 3), random.uniform(0.3, 0.8))
    elif random.random() < 0.15:
        ink = cv2.addWeighted(ink, 1.8, cv2.GaussianBlur(ink, (0, 0), 1.5), -0.8, 0)
    if random.random() < 0.2:
        draw_specks(ink)
    if not is_faded and random.random() < 0.12:
        ink = np.maximum(ink, generate_background(ink, cap_height))
    contrast = random.triangular(0.15, 1, 0.9)
    image = (1 - ink * contrast) * random.triangular(110, 275, 255)
    if random.random() < 0.3:
        shadow = sample_noise(ink, cap_height * 12, cap_height * 12) * random.uniform(0.5, 6)
        image *= 1 - np.clip(shadow, 0, 1) * random.uniform(0.1, 0.55) * contrast
    if random.random() < 0.7:
        grain = random.choice([1, 1, 1.5, 2.5])
        image += sample_noise(ink, grain, grain) * random.triangular(0, 12, 1) * contrast
    image_bytes = np.clip(image, 0, 255).astype(np.uint8)
    return compress_jpeg(image_bytes) if random.random() < 0.5 else image_bytes
