"""Draws small color images of letters, forms, receipts and cards for the page finder."""

import random
import string
import subprocess
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from imaging.textures import choose_color, crop_photograph, draw_shapes, generate_surface

DRAWING_WIDTH, DRAWING_HEIGHT = 420, 560
FORM_DPI = 40


def render_forms(data_directory: Path) -> list[MatLike]:
    """Return the first page of each blank form in gray."""
    command = ["pdftoppm", "-gray", "-r", str(FORM_DPI), "-singlefile"]
    paths = sorted((data_directory / "forms").glob("*.pdf"))
    files = [np.frombuffer(subprocess.check_output([*command, path]), np.uint8) for path in paths]
    return [np.asarray(cv2.imdecode(file, cv2.IMREAD_GRAYSCALE)) for file in files]


def draw_text_lines(block: MatLike, scale: float) -> None:
    gray = random.choice([0, 20, 60, 130])
    is_greeked = random.random() < 0.25
    for y in range(round(scale * 25), block.shape[0], round(scale * random.uniform(30, 60))):
        line = block[:, : round(block.shape[1] * random.triangular(0.2, 1.2, 1))]
        if is_greeked:
            line[y - round(scale * 15) : y] = gray
        else:
            text = "".join(random.choices(string.ascii_lowercase + " " * 6, k=110))
            cv2.putText(line, text, (0, y), cv2.FONT_HERSHEY_SIMPLEX, scale, (gray,) * 3)


def generate_block(height: int, width: int, text_scale: float) -> MatLike:
    block = np.full((height, width, 3), 255, np.uint8)
    kind = random.choices(["text", "table", "picture", "band", "blank"], [6, 3, 1, 1.5, 2])[0]
    if kind == "picture":
        picture_width = random.randint(width // 5, width)
        block[:, :picture_width] = crop_photograph(height, picture_width) * 255
        return block[:, :: random.choice([1, -1])] / np.float32(255)
    if kind == "band":
        block[: random.choice([14, 24, height])] = choose_color() * 255
    if kind != "blank":
        draw_text_lines(block, text_scale)
    if kind == "table":
        block[:: random.randint(14, 40)] = block[:, :: random.randint(50, 200)] = 40
        block[-1] = block[:, -1] = 40
    return block / np.float32(255)


def draw_design(is_card: bool, text_scale: float) -> MatLike:
    design: MatLike = np.ones((DRAWING_HEIGHT, DRAWING_WIDTH, 3), np.float32)
    if is_card and random.random() < 0.7:
        color = choose_color(*random.choice([(0.75, 0.4), (0.75, 0.4), (0.2, 0.9)]))
        design = cv2.resize(generate_surface(128, color, 0.08), (DRAWING_WIDTH, DRAWING_HEIGHT))
        draw_shapes(design, random.choice([0, 0, 2]), 150)
    margin = random.randint(10, 55)
    y, bottom = random.randint(12, 60), random.choice([200, 350, 520, 545, 545])
    while y < bottom - 20:
        height = min(random.randint(25, 220), bottom - y)
        block = generate_block(height, DRAWING_WIDTH - 2 * margin, text_scale)
        design[y : y + height, margin:-margin] *= block
        y += height + random.randint(0, 25)
    if random.random() < (0.6 if is_card else 0.12):
        design[: random.randint(25, 130 if is_card else 80)] = choose_color()
    if random.random() < 0.1:
        inset = random.randint(10, 30)
        far_corner = DRAWING_WIDTH - inset, DRAWING_HEIGHT - inset
        cv2.rectangle(design, (inset, inset), far_corner, (0.1, 0.1, 0.2), random.randint(1, 5))
    return design


def generate_designs(data_directory: Path) -> dict[str, list[MatLike]]:
    """Return float RGB images for each kind of page."""
    forms = [
        cv2.cvtColor(form, cv2.COLOR_GRAY2RGB) / np.float32(255)
        for form in render_forms(data_directory)
    ]
    designs = {
        "sheet": forms * 2 + [draw_design(False, random.uniform(0.22, 0.5)) for _ in range(260)],
        "receipt": [draw_design(False, random.uniform(0.3, 0.6)) for _ in range(60)],
        "card": [draw_design(True, random.uniform(0.6, 1.3)) for _ in range(140)],
    }
    return {
        kind: [cv2.resize(design, (140, 186), interpolation=cv2.INTER_AREA) for design in images]
        for kind, images in designs.items()
    }
