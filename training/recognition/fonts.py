"""Loads the fonts of fonts.csv and renders their glyphs at one cap height."""

import csv
import json
import random
import re
import subprocess
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageDraw, ImageFont

CAP_HEIGHT = 28
FONT_SUFFIXES = (".ttf", ".otf", ".woff", ".pcf.gz")
MICR_WEIGHT = 1.2


@dataclass(frozen=True)
class Glyph:
    """`left` and `top` are the mask's offset from the pen position on the baseline."""

    mask: MatLike
    left: int
    top: int
    advance: float


@dataclass(frozen=True)
class Font:
    kind: str
    get_glyph: Callable[[str], Glyph | None]
    get_kerning: Callable[[str], float] = lambda _pair: 0


def rasterize_glyph(face: ImageFont.FreeTypeFont, character: str) -> Glyph:
    left, top, right, bottom = map(int, face.getbbox(character, anchor="ls"))
    image = Image.new("L", (max(right - left, 1), max(bottom - top, 1)))
    ImageDraw.Draw(image).text((-left, -top), character, 255, face, anchor="ls")
    x, y, width, height = cv2.boundingRect(np.asarray(image))
    mask = np.asarray(image)[y : y + max(height, 1), x : x + max(width, 1)]
    return Glyph(mask, left + x, top + y, face.getlength(character))


def enlarge_bitmap(glyph: Glyph, scale: float, dot_radius: int) -> Glyph:
    """Draw each pixel as a printer's dot, with `dot_radius` in eighths of a pixel."""
    dots = np.zeros((glyph.mask.shape[0] * 8, glyph.mask.shape[1] * 8), np.uint8)
    dots[4::8, 4::8] = glyph.mask
    dot = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * dot_radius + 1, 2 * dot_radius + 1))
    mask = cv2.resize(cv2.dilate(dots, dot), None, None, scale / 8, scale / 8, cv2.INTER_AREA)
    return Glyph(mask, round(glyph.left * scale), round(glyph.top * scale), glyph.advance * scale)


def open_face(path: Path, kind: str) -> ImageFont.FreeTypeFont:
    if kind != "bitmap":
        face = ImageFont.truetype(path, 100, layout_engine=ImageFont.Layout.BASIC)
        cap_height = np.median([rasterize_glyph(face, letter).mask.shape[0] for letter in "HEBNT"])
        return face.font_variant(size=float(100 * CAP_HEIGHT / cap_height))
    for size in range(6, 25):
        try:
            return ImageFont.FreeTypeFont(path, size, layout_engine=ImageFont.Layout.BASIC)
        except OSError:
            continue
    raise ValueError(f"{path} has no bitmap strike from 6 to 24 pixels")


@cache
def load_font(path: Path, kind: str, dot_radius: int) -> Font:
    face = open_face(path, kind)
    missing_mask = rasterize_glyph(face, "\u0e01").mask
    scale = CAP_HEIGHT / rasterize_glyph(face, "H").mask.shape[0]

    @cache
    def get_glyph(character: str) -> Glyph | None:
        glyph = rasterize_glyph(face, character)
        is_missing = not glyph.mask.any() or np.array_equal(glyph.mask, missing_mask)
        if is_missing and character != " ":
            return None
        return enlarge_bitmap(glyph, scale, dot_radius) if kind == "bitmap" else glyph

    @cache
    def get_kerning(pair: str) -> float:
        return face.getlength(pair) - face.getlength(pair[0]) - face.getlength(pair[1])

    return Font(kind, get_glyph, get_kerning)


@cache
def load_micr_font() -> Font:
    """Approximate the E-13B digits at the foot of a check on their 7 x 9 grid."""
    patterns = json.loads(Path(__file__).with_name("micr_glyphs.json").read_bytes()) | {" ": "."}
    glyphs = {}
    for character, pattern in patterns.items():
        mask = np.array([[255 * (cell == "#") for cell in row] for row in pattern.split()], "uint8")
        glyph = Glyph(mask, 8 - mask.shape[1], -9, 9.6)
        glyphs[character] = enlarge_bitmap(glyph, CAP_HEIGHT / 9, dot_radius=5)
    return Font("micr", glyphs.get)


def list_font_files(package: str, file_pattern: str, font_directory: Path) -> list[Path]:
    if package.startswith("@"):
        paths = list((font_directory / "node_modules" / package.rpartition("@")[0]).glob("files/*"))
    else:
        listing = subprocess.check_output(["dpkg", "--listfiles", package], text=True)
        paths = [Path(line) for line in listing.splitlines()]
    font_paths = [path for path in paths if path.name.endswith(FONT_SUFFIXES)]
    matching_paths = sorted(path for path in font_paths if re.search(file_pattern, path.name))
    if not matching_paths:
        raise FileNotFoundError(f"{package} has no font file that matches {file_pattern!r}")
    return matching_paths


class FontCatalog:
    def __init__(self, font_directory: Path) -> None:
        rows = list(csv.DictReader(Path(__file__).with_name("fonts.csv").read_text().splitlines()))
        self.weights = [float(row["weight"]) for row in rows]
        self.families = [
            (row["kind"], list_font_files(row["package"], row["file_pattern"], font_directory))
            for row in rows
        ]

    def choose_font(self) -> Font:
        if random.random() < MICR_WEIGHT / sum(self.weights):
            return load_micr_font()
        kind, paths = random.choices(self.families, self.weights)[0]
        path = random.choice(paths)
        if re.search("italic|oblique|thin|hairline|light|black", path.name, re.IGNORECASE):
            path = min(random.choices(paths, k=2), key=lambda candidate: len(candidate.name))
        return load_font(path, kind, random.choice([3, 4, 5, 5, 6]) if kind == "bitmap" else 0)
