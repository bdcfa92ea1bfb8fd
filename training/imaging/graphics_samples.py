"""Composes page crops for the graphics segmenter, with one mask for each class."""

import random
from collections import deque
from collections.abc import Callable
from functools import partial
from pathlib import Path
from typing import TypeVar

import cv2
import numpy as np
from cv2.typing import MatLike

from imaging import barcodes, pen_strokes
from imaging.artwork import generate_artwork, generate_picture
from imaging.graphics_segmenter import CELL_SIZE, GraphicClass
from imaging.handwriting import (
    generate_handwriting,
    generate_paragraph,
    generate_signature,
    load_faces,
)
from imaging.printed_pages import (
    PrintFontCatalog,
    crop_page,
    generate_printed_page,
    load_form_pages,
)
from imaging.textures import choose_log_uniform, generate_noise, generate_pattern
from recognition.degradation import capture_ink
from recognition.texts import TextGenerator

SAMPLE_SIZE = 160
# A scene is printed and scanned at twice the size at which the segmenter sees it.
SCENE_SIZE = 2 * SAMPLE_SIZE
SCENE_POSITIONS = np.indices((SCENE_SIZE, SCENE_SIZE), np.float32)
POOL_SIZE = 400

Item = TypeVar("Item")


def create_pool(generate_item: Callable[[], Item], refresh_share: float) -> Callable[[], Item]:
    """Return a function that draws a recent item, and a new one in `refresh_share` of its calls."""
    items = deque((generate_item() for _ in range(POOL_SIZE // 4)), POOL_SIZE)

    def draw_item() -> Item:
        if random.random() < refresh_share:
            items.append(generate_item())
        return random.choice(items)

    return draw_item


def choose_angle(skew_degrees: float, turned_share: float) -> float:
    if random.random() < turned_share:
        return random.choice([90, 270, random.uniform(0, 360), random.uniform(0, 360)])
    return random.choice([0, random.gauss(0, skew_degrees)])


def transform_sprite(ink: MatLike, scale: float, angle: float) -> tuple[MatLike, MatLike]:
    """Place `ink` at random in the scene. Return it, and the mask of its rectangle."""
    if scale < 1:
        reduced_size = [max(round(length * scale), 2) for length in ink.shape[::-1]]
        ink = cv2.resize(ink, reduced_size, interpolation=cv2.INTER_AREA)
    center = np.array(ink.shape[::-1]) / 2
    transform = cv2.getRotationMatrix2D(center.tolist(), angle, max(scale, 1))
    position = [random.uniform(0.05, 0.95) * SCENE_SIZE for _ in "xy"]
    transform[:, 2] += position - center
    rectangle = np.zeros((SCENE_SIZE, SCENE_SIZE), np.uint8)
    corners = cv2.boxPoints((position, (center * 2 * max(scale, 1)).tolist(), -angle))
    cv2.fillConvexPoly(rectangle, corners.round().astype(np.int32), (255,))
    return cv2.warpAffine(ink, transform, (SCENE_SIZE, SCENE_SIZE)), rectangle


def dilate_mask(mask: MatLike, radius: int) -> MatLike:
    return cv2.dilate(mask, np.ones((2 * radius + 1, 2 * radius + 1), np.uint8))


def mask_strokes(ink: MatLike, cap_height: float) -> MatLike:
    """Return a mask that spans the gaps between the letters of `ink`."""
    strokes = dilate_mask(cv2.inRange(ink, np.array(30), np.array(255)), 5)
    gap = np.ones((round(cap_height * 0.2) * 2 + 1, round(cap_height * 0.5) * 2 + 1), np.uint8)
    return cv2.morphologyEx(strokes, cv2.MORPH_CLOSE, gap)


class Scene:
    def __init__(self, ink: MatLike, text_mask: MatLike, cap_height: float) -> None:
        self.ink, self.cap_height = ink, cap_height
        self.masks = np.zeros((len(GraphicClass), SCENE_SIZE, SCENE_SIZE), np.uint8)
        self.masks[GraphicClass.PRINT] = text_mask

    def clear_area(self, mask: MatLike) -> None:
        self.ink &= ~mask
        self.masks &= ~mask

    def distort_print(self) -> None:
        """Stretch and fray the letters, as a till or a typewriter does, on paper that is uneven."""
        stretches = random.sample([1, random.choice([1, random.uniform(0.55, 1)])], 2)
        roughness = random.uniform(0, 0.025) * min(self.cap_height, 30)
        rows, columns = (
            positions * stretch
            + generate_noise(SCENE_SIZE, SCENE_SIZE, 90) * random.uniform(0, 1.5)
            + generate_noise(SCENE_SIZE, SCENE_SIZE, 2.5) * roughness
            for positions, stretch in zip(SCENE_POSITIONS, stretches, strict=True)
        )
        ink = cv2.remap(self.ink, columns, rows, cv2.INTER_LINEAR)
        self.ink = cv2.convertScaleAbs(ink, alpha=random.choice([1, 1, random.uniform(1, 3)]))
        text_mask = self.masks[GraphicClass.PRINT]
        text_mask[:] = cv2.remap(text_mask, columns, rows, cv2.INTER_NEAREST)

    def add_ink(self, ink: MatLike, min_darkness: float) -> None:
        darkness = random.choice([1, random.uniform(min_darkness, 1)])
        self.ink = np.maximum(self.ink, cv2.convertScaleAbs(ink, alpha=darkness))

    def add_barcode(self, sprite: MatLike) -> None:
        module_size = 2 ** random.choice(
            [random.uniform(0.4, 1.8), random.triangular(0.1, 5.2, 1.5)]
        )
        scale = min(module_size / barcodes.MODULE_SIZE, 1600 / sprite.shape[1])
        if scale > 2:
            sprite, scale = sprite.repeat(2, 0).repeat(2, 1), scale / 2
        ink, rectangle = transform_sprite(sprite, scale, choose_angle(3, 0.4))
        if random.random() < 0.93:
            self.clear_area(dilate_mask(rectangle, random.randint(2, 24)))
        self.add_ink(ink, 0.4)
        self.masks[GraphicClass.BARCODE] |= dilate_mask(rectangle, 3)

    def add_picture(self, sprite: MatLike) -> None:
        scale = choose_log_uniform(0.4, 4.5)
        ink, rectangle = transform_sprite(sprite, scale, choose_angle(3, 0.2))
        self.clear_area(dilate_mask(rectangle, random.randint(0, 20)))
        self.add_ink(ink, 0.4)
        self.masks[GraphicClass.PICTURE] |= rectangle

    def add_artwork(self, sprite: MatLike) -> None:
        scale = choose_log_uniform(0.4, 1.8)
        ink, rectangle = transform_sprite(sprite, scale, choose_angle(2, 0.08))
        if sprite.mean() > 30 or random.random() < 0.4:
            self.clear_area(dilate_mask(rectangle, random.randint(0, 20)))
        self.add_ink(ink, 0.3)

    def add_writing(self, sprite: MatLike, is_signature: bool) -> None:
        relative_height = choose_log_uniform(*(1.1, 4.2) if is_signature else (0.95, 2.4))
        cap_height = min(max(self.cap_height * relative_height, 19 if is_signature else 14), 120)
        sprite = cv2.resize(sprite, None, None, random.triangular(0.5, 1.45, 1), 1)
        has_rule = random.random() < 0.4
        scale = cap_height / pen_strokes.CAP_HEIGHT
        ink, rectangle = transform_sprite(sprite, scale, choose_angle(6, 0.07))
        _, top, _, height = cv2.boundingRect(rectangle)
        if random.random() < (0.65 if is_signature else 0.88):
            blank = dilate_mask(rectangle, random.randint(1, 24))
            blank[top + round(height * random.uniform(0.7, 2)) :] = 0
            self.clear_area(blank)
        if has_rule:
            y = top + round(height * random.uniform(0.5, 1.05))
            self.ink[y : y + random.randint(1, 3), random.randrange(SCENE_SIZE // 3) :] = 255
        self.add_ink(ink, 0.4)
        mask = mask_strokes(ink, cap_height) & dilate_mask(rectangle, 5)
        self.masks[GraphicClass.HANDWRITING] |= mask
        if is_signature:
            self.masks[GraphicClass.SIGNATURE] |= mask

    def add_paragraph(self, sprite: MatLike) -> None:
        cap_height = choose_log_uniform(9, 40)
        scale = cap_height / pen_strokes.CAP_HEIGHT
        ink, rectangle = transform_sprite(sprite, scale, choose_angle(3, 0.03))
        self.clear_area(dilate_mask(rectangle, random.randint(2, 30)))
        if random.random() < 0.4:
            rules = np.zeros_like(ink)
            rules[:: round(cap_height * random.uniform(1.4, 2.3))] = random.randint(50, 200)
            self.add_ink(rules & rectangle, 1)
        self.add_ink(ink, 0.35)
        self.masks[GraphicClass.HANDWRITING] |= mask_strokes(ink, cap_height)

    def capture_sample(self) -> tuple[MatLike, MatLike]:
        """Return the gray image from 0 to 255, and the masks from 0 to 1 as its channels."""
        ink = self.ink
        if random.random() < 0.1:
            creases = np.abs(generate_noise(SCENE_SIZE, SCENE_SIZE, random.uniform(50, 200)))
            ink = np.maximum(ink, (np.exp(-creases * 20) * random.uniform(8, 45)).astype(np.uint8))
        image = capture_ink(ink, min(max(self.cap_height, 8), 22), fade_share=0.15)
        image = cv2.resize(image, (SAMPLE_SIZE, SAMPLE_SIZE), interpolation=cv2.INTER_AREA)
        masks = cv2.merge([cv2.resize(mask, image.shape) for mask in self.masks])
        if random.random() < 0.12:
            border = np.s_[: random.randint(5, 90)]
            region = random.choice(
                [
                    np.s_[border, :],
                    np.s_[:, border],
                    np.s_[-border.stop :, :],
                    np.s_[:, -border.stop :],
                ]
            )
            desk = (1 + generate_pattern(SAMPLE_SIZE) * random.uniform(0, 0.25)) * random.uniform(
                5, 220
            )
            image[region], masks[region] = np.clip(desk, 0, 255)[region], 0
        if random.random() < 0.55:
            center = (SAMPLE_SIZE / 2, SAMPLE_SIZE / 2)
            transform = cv2.getRotationMatrix2D(
                center, choose_angle(4, 0.1), random.uniform(1, 1.1)
            )
            paper = (float(np.median(image[::8, ::8])),)
            image = cv2.warpAffine(image, transform, image.shape, borderValue=paper)
            masks = cv2.merge(
                [cv2.warpAffine(mask, transform, image.shape) for mask in cv2.split(masks)]
            )
        if random.random() < 0.04:
            image = 255 - image
        cells = cv2.resize(masks, (SAMPLE_SIZE // CELL_SIZE,) * 2, interpolation=cv2.INTER_AREA)
        return image, cells / np.float32(255)


class GraphicsSampler:
    def __init__(self, data_directory: Path, font_directory: Path) -> None:
        texts, faces = TextGenerator(data_directory), load_faces(font_directory)
        print_fonts = PrintFontCatalog(font_directory)
        self.forms = load_form_pages(data_directory)
        self.draw_page = create_pool(partial(generate_printed_page, print_fonts, texts), 0.02)
        self.draw_signature = create_pool(partial(generate_signature, texts, faces["script"]), 0.12)
        self.draw_writing = create_pool(partial(generate_handwriting, texts, faces["hand"]), 0.1)
        hands = faces["hand"] * 3 + faces["script"]
        self.draw_paragraph = create_pool(partial(generate_paragraph, texts, hands), 0.04)
        self.draw_barcode = create_pool(barcodes.generate_barcode, 0.2)
        self.draw_picture = create_pool(generate_picture, 0.2)
        self.draw_artwork = create_pool(partial(generate_artwork, faces["icon"], print_fonts), 0.2)

    def generate_sample(self) -> tuple[MatLike, MatLike]:
        # The app's second pass, for large codes, sees a whole page at once.
        is_overview = random.random() < 0.05
        is_form = random.random() < (0.6 if is_overview else 0.2)
        page = random.choice(self.forms) if is_form else self.draw_page()
        cap_height = min(2 ** random.triangular(3.1, 6.2, 3.9), page.cap_height * 3)
        cap_height = random.uniform(3, 8) if is_overview else cap_height
        scene = Scene(*crop_page(page, cap_height, SCENE_SIZE), cap_height)
        if random.random() < 0.4:
            scene.distort_print()
        if random.random() < 0.07:
            scene.clear_area(np.full_like(scene.ink, 255))
        if random.random() < 0.25:
            scene.add_artwork(self.draw_artwork())
        if random.random() < 0.1:
            scene.add_picture(self.draw_picture())
        if random.random() < 0.27:
            scene.add_barcode(self.draw_barcode())
        if random.random() < 0.06:
            scene.add_paragraph(self.draw_paragraph())
        for _ in range(random.choices([0, 1, 2], [72, 20, 8])[0]):
            scene.add_writing(self.draw_writing(), is_signature=False)
        if random.random() < 0.3:
            scene.add_writing(self.draw_signature(), is_signature=True)
        return scene.capture_sample()
