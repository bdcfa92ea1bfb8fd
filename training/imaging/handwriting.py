"""Generates the ink of signatures and handwriting, from fonts and from pen paths."""

import csv
import random
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import ImageFont
from skimage.morphology import skeletonize

from imaging.pen_strokes import CAP_HEIGHT, draw_paths, trace_signature, trace_text
from imaging.textures import generate_noise
from recognition import fonts
from recognition.texts import TextGenerator


def load_faces(font_directory: Path) -> dict[str, list[ImageFont.FreeTypeFont]]:
    """Return the fonts of fonts.csv by kind."""
    faces = defaultdict(list)
    for row in csv.DictReader(Path(__file__).with_name("fonts.csv").read_text().splitlines()):
        for path in fonts.list_font_files(row["package"], row["file_pattern"], font_directory)[:2]:
            face = ImageFont.truetype(path, 100, layout_engine=ImageFont.Layout.BASIC)
            if row["kind"] != "icon":
                size = fonts.open_face(path, row["kind"]).size * CAP_HEIGHT / fonts.CAP_HEIGHT
                face = face.font_variant(size=size)
            faces[row["kind"]].append(face)
    return faces


def distort_ink(ink: MatLike) -> MatLike:
    """Slant and bend the strokes, and vary the pen's pressure."""
    ink = np.pad(ink, ((12, 12), (36, 36)))
    height, width = ink.shape
    rows, columns = np.indices(ink.shape, np.float32)
    strength = random.uniform(0.3, 2.4)
    columns += (rows - height / 2) * random.triangular(-0.3, 0.5, 0.1)
    columns += generate_noise(height, width, 22) * strength
    rows += (generate_noise(height, width, 22) + generate_noise(height, width, 90)) * strength
    pressure = np.clip(1 + generate_noise(height, width, 9) * random.uniform(0, 0.35), 0.2, 1)
    return (cv2.remap(ink, columns, rows, cv2.INTER_LINEAR) * pressure).astype(np.uint8)


def write_text(text: str, face: ImageFont.FreeTypeFont) -> MatLike:
    ink = fonts.rasterize_glyph(face, text).mask
    if random.random() < 0.4:
        return ink
    if random.random() < 0.5:
        pen = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (random.randint(2, 4),) * 2)
        ink = cv2.dilate(skeletonize(np.pad(ink, 2) > 60).astype(np.uint8) * 255, pen)
    return distort_ink(ink)


def generate_signature(texts: TextGenerator, faces: list[ImageFont.FreeTypeFont]) -> MatLike:
    first, last = (name.title() for name in random.sample(texts.names, 2))
    name = random.choice([f"{first} {last}"] * 3 + [f"{first[0]}. {last}", last])
    if random.random() < 0.5:
        return write_text(name, random.choice(faces))
    ink = draw_paths(trace_signature(name))
    return distort_ink(ink) if random.random() < 0.7 else ink


def generate_handwriting(texts: TextGenerator, faces: list[ImageFont.FreeTypeFont]) -> MatLike:
    digits = str(random.randrange(100)) + "".join(random.choices("0123456789-/ ", k=7))
    text = texts.generate_text(random.randint(4, 16), "hand").encode("ascii", "ignore").decode()
    if random.random() < 0.25 or sum(map(str.isalnum, text[:24])) < 3:
        text = digits
    if random.random() < 0.75:
        return write_text(text[:24], random.choice(faces))
    return distort_ink(draw_paths(trace_text(text[:24], is_cursive=False)))


def generate_paragraph(texts: TextGenerator, faces: list[ImageFont.FreeTypeFont]) -> MatLike:
    """Return several lines in one hand, as in a letter or on a page of notes."""
    face, line_count = random.choice(faces), random.randint(3, 14)
    pitch = round(CAP_HEIGHT * random.uniform(1.35, 2.3))
    ink = np.zeros((pitch * (line_count + 1), random.randint(500, 1100)), np.uint8)
    for top in range(0, pitch * line_count, pitch):
        text = texts.generate_text(random.randint(25, 50), "hand")
        line = write_text(text.encode("ascii", "ignore").decode(), face)
        x, y, width, height = cv2.boundingRect(line)
        target = ink[top : top + height, random.randrange(30) :][:, :width]
        np.maximum(target, line[y:, x:][: len(target), : target.shape[1]], out=target)
    return ink
