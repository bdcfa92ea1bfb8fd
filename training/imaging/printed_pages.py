"""Provides pages that hold only print: generated layouts and blank tax forms."""

import csv
import random
import subprocess
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from cv2.typing import MatLike

from recognition.fonts import Font, FontCatalog
from recognition.page_layout import PageLayout
from recognition.texts import TextGenerator

FORM_DPI = 200
FORM_CAP_HEIGHT = 16
MIN_CAP_HEIGHT = 10


class PrintedPage(NamedTuple):
    ink: MatLike
    text_mask: MatLike
    cap_height: float


class PrintFontCatalog(FontCatalog):
    def choose_font(self) -> Font:
        font = super().choose_font()
        return self.choose_font() if font.kind in ("hand", "capitals") else font


class PrintLayout(PageLayout):
    def draw_graphics(self, top: int) -> int:
        return top


def generate_printed_page(fonts: PrintFontCatalog, texts: TextGenerator) -> PrintedPage:
    layout = PrintLayout(fonts, texts)
    if layout.cap_height < MIN_CAP_HEIGHT:
        return generate_printed_page(fonts, texts)
    mask = np.zeros_like(layout.ink)
    for line in layout.lines:
        top, bottom = (round(line.center_y + line.cap_height * side) for side in (-0.5, 0.5))
        cv2.rectangle(mask, (round(line.left), top), (round(line.right), bottom), (255,), -1)
    return PrintedPage(layout.ink, mask, layout.cap_height)


def load_form_page(path: Path, page_number: int) -> PrintedPage:
    pages = ["-f", str(page_number), "-l", str(page_number)]
    file = subprocess.check_output(["pdftoppm", "-gray", "-r", str(FORM_DPI), *pages, path])
    ink = 255 - np.asarray(cv2.imdecode(np.frombuffer(file, np.uint8), cv2.IMREAD_GRAYSCALE))
    table = subprocess.check_output(["pdftotext", "-tsv", *pages, path, "-"], text=True)
    mask = np.zeros_like(ink)
    for word in csv.DictReader(table.splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE):
        if word["level"] == "5" and any(map(str.isalnum, word["text"])):
            box = [float(word[key]) * FORM_DPI / 72 for key in ("left", "top", "width", "height")]
            cv2.rectangle(mask, [round(value) for value in box], (255,), -1)
    return PrintedPage(ink, mask, FORM_CAP_HEIGHT)


def load_form_pages(data_directory: Path) -> list[PrintedPage]:
    """Return the first two pages of each form."""
    pages = []
    for path in sorted((data_directory / "forms").glob("*.pdf")):
        page_count = subprocess.check_output(["pdftotext", "-l", "2", path, "-"]).count(b"\f")
        pages += [load_form_page(path, index + 1) for index in range(page_count)]
    return pages


def crop_page(page: PrintedPage, cap_height: float, size: int) -> tuple[MatLike, MatLike]:
    """Return a square of the ink and of the text mask, scaled to `cap_height`."""
    source_size = round(size * page.cap_height / cap_height)
    y, x = (
        random.randint(*sorted((-source_size // 8, length - source_size * 7 // 8)))
        for length in page.ink.shape
    )
    interpolation = cv2.INTER_AREA if source_size > size * 1.5 else cv2.INTER_LINEAR
    crops = np.zeros((2, source_size, source_size), np.uint8)
    for crop, layer in zip(crops, (page.ink, page.text_mask), strict=True):
        visible = layer[max(y, 0) : y + source_size, max(x, 0) : x + source_size]
        crop[max(-y, 0) :, max(-x, 0) :][: len(visible), : visible.shape[1]] = visible
    ink = cv2.resize(crops[0], (size, size), interpolation=interpolation)
    return ink, cv2.resize(crops[1], (size, size))
