"""Lays out random paragraphs, tables, form cells and graphics on a square of a page."""

import random
from itertools import pairwise
from typing import NamedTuple

import cv2
import numpy as np
from cv2.typing import MatLike

from recognition.degradation import sample_noise
from recognition.fonts import CAP_HEIGHT, FontCatalog
from recognition.texts import TextGenerator
from recognition.typesetting import MARGIN, TextStyle, choose_style, typeset_line

PAGE_SIZE = 512


class PlacedLine(NamedTuple):
    left: float
    right: float
    center_y: float
    cap_height: float


class PageLayout:
    def __init__(self, fonts: FontCatalog, texts: TextGenerator) -> None:
        self.fonts, self.texts = fonts, texts
        self.ink = np.zeros((PAGE_SIZE, PAGE_SIZE), np.uint8)
        self.lines: list[PlacedLine] = []
        self.cap_height = 5.8 * 2 ** random.triangular(0, 2.8, 0.5)
        blocks = [self.draw_table, self.draw_form_row, self.draw_graphics, self.draw_separator]
        y = random.choice([0, 5, 10, 20, 20, 60, 250])
        while y < PAGE_SIZE - 10:
            y = random.choices(blocks, [6, 3, 1.3, 1.3])[0](y)
            y += random.choice([0, 0, 0, 2, 5, 10, 20, 50, 120])

    def paste_ink(self, ink: MatLike, x: int, y: int) -> None:
        visible_ink = ink[max(-y, 0) : max(PAGE_SIZE - y, 0), max(-x, 0) : max(PAGE_SIZE - x, 0)]
        height, width = visible_ink.shape
        region = self.ink[max(y, 0) :, max(x, 0) :][:height, :width]
        np.maximum(region, visible_ink, out=region)

    def draw_text(self, text: str, style: TextStyle, area: PlacedLine, align: float) -> PlacedLine:
        """Draw `text` in `area`, from flush left at `align` 0 to flush right at 1."""
        y_scale = area.cap_height / CAP_HEIGHT
        is_double_width = style.font.kind in ("bitmap", "thermal") and random.random() < 0.15
        x_scale = y_scale * random.triangular(0.65, 1.25, 1) * (1.9 if is_double_width else 1)
        line = typeset_line(text, style, max(area.right - area.left, 1) / x_scale)
        start, end = line.characters[0].left * x_scale, line.characters[-1].right * x_scale
        x = round((area.left - MARGIN * x_scale) * (1 - align) + (area.right - end) * align)
        ink = cv2.resize(line.ink, None, None, x_scale, y_scale, cv2.INTER_AREA)
        if random.random() < 0.12:
            ink = cv2.convertScaleAbs(ink, alpha=random.uniform(0.3, 0.8))
        y = round(area.center_y - line.ink.shape[0] * y_scale / 2)
        self.paste_ink(ink, x, y)
        return PlacedLine(x + start, x + end, y + line.ink.shape[0] * y_scale / 2, area.cap_height)

    def fill_cell(self, style: TextStyle, area: PlacedLine, length: int, align: float = 0) -> None:
        if area.right - area.left < area.cap_height:
            return
        text = self.texts.generate_text(length, style.font.kind)
        if length == 1 and random.random() < 0.2:
            text = random.choice("01112345678991$XABISTabcx☒☒")
        if style.comb_pitch and random.random() < 0.7:
            text = "".join(random.choices("01234567891-", k=11))
        line = self.draw_text(text, style, area, align)
        self.lines.append(line)
        size, y = round(line.cap_height), round(line.center_y + line.cap_height / 2)
        x = round(line.right + size * random.uniform(0.6, 2))
        filler = random.random() if x + 2 * size < area.right else 1
        if filler < 0.16:
            for dot_x in range(x, int(area.right), round(size * random.uniform(0.4, 2.6))):
                self.paste_ink(np.full((size // 8 + 1,) * 2, 255, np.uint8), dot_x, y - size // 7)
        elif filler < 0.23:
            cv2.rectangle(self.ink, (x, y - size - 1), (x + size + 2, y + 1), (255,))
        elif filler < 0.3:
            cv2.line(
                self.ink,
                (random.choice([x, int(line.left)]), y + 1),
                (int(area.right), y + 1),
                (255,),
            )

    def choose_columns(self, cap_height: float) -> list[int]:
        edges = [random.randint(-20, 90)]
        while edges[-1] < PAGE_SIZE - 40:
            edges.append(edges[-1] + round(cap_height * random.triangular(2.5, 28, 6)))
        return edges

    def draw_table(self, top: int) -> int:
        """Draw a table, or a paragraph or heading as a table of one column. Return its bottom."""
        is_heading, is_paragraph = random.random() < 0.12, random.random() < 0.35
        cap_height = self.cap_height * random.uniform(*(1.3, 3.2) if is_heading else (0.9, 1.2))
        cap_height = min(cap_height, 56)
        style = choose_style(self.fonts.choose_font())
        edges = self.choose_columns(cap_height * (3 if is_paragraph else 1))
        has_rules = not is_paragraph and random.random() < 0.5
        has_borders = random.random() < (0.6 if has_rules else 0.1)
        pitch = round(cap_height * random.triangular(1.7 if has_rules else 1.2, 2.9, 1.5))
        padding = cap_height * (random.uniform(0.2, 0.9) if has_borders else 1)
        align = random.choice([0, 0, 0.5, 1])
        color, thickness = (random.choice([255, 255, 90]),), random.choice([1, 1, 1, 2])
        for _ in range(1 if is_heading else random.randint(1, 6)):
            bottom = top + pitch
            for left, right in pairwise(edges):
                text_right = min(right - padding, PAGE_SIZE - 2)
                area = PlacedLine(left + padding, text_right, top + pitch / 2, cap_height)
                align = random.choice([0, 1]) if has_borders else align
                if is_paragraph or random.random() < 0.75:
                    self.fill_cell(
                        style, area, random.randint(20, 70) if is_paragraph else 1, align
                    )
                if has_borders:
                    cv2.line(self.ink, (left, top), (left, bottom), color, thickness)
            row = self.ink[top:bottom, max(edges[0], 0) : max(edges[-1], 0)]
            if pitch > 1.6 * cap_height and random.random() < 0.07:
                row[:] = (255 - row) * random.uniform(0.6, 1)
            elif random.random() < 0.07:
                np.maximum(row, random.randint(15, 60), out=row)
            if has_rules:
                cv2.line(self.ink, (edges[0], bottom), (edges[-1], bottom), color, thickness)
            top = bottom
            if top > PAGE_SIZE:
                break
        return top

    def draw_form_row(self, top: int) -> int:
        label_style, value_font = choose_style(self.fonts.choose_font()), self.fonts.choose_font()
        label_height = max(self.cap_height * 0.8, 5.8)
        value_height = label_height * random.uniform(1, 1.9)
        label_y = top + label_height * random.uniform(0.9, 1.3)
        value_y = label_y + (label_height + value_height) * random.triangular(0.62, 1.3, 0.7)
        bottom = round(value_y + value_height * random.uniform(0.55, 1.4))
        for left, right in pairwise(self.choose_columns(value_height)):
            start, end = left + random.uniform(2, 8), min(right, PAGE_SIZE) - 3
            self.fill_cell(label_style, PlacedLine(start, end, label_y, label_height), 14)
            if random.random() < 0.85:
                style = choose_style(value_font, is_comb=random.random() < 0.25)
                area = PlacedLine(start, end, value_y, value_height)
                self.fill_cell(style, area, random.choice([1, 9]), random.choice([0, 0, 1]))
            else:
                for x in range(left, right, round(value_height * random.uniform(1.3, 2.4))):
                    cv2.line(self.ink, (x, round(value_y - value_height / 2)), (x, bottom), (255,))
            cv2.rectangle(self.ink, (left, top), (right, bottom), (255,))
        return bottom

    def draw_separator(self, top: int) -> int:
        area = PlacedLine(random.randint(0, 99), PAGE_SIZE, top + self.cap_height, self.cap_height)
        style = choose_style(self.fonts.choose_font())
        symbol = random.choice("--=._")
        if style.font.kind != "micr" and style.font.get_glyph(symbol):
            self.draw_text(symbol * 120, style, area, 0)
        return round(top + self.cap_height * 1.8)

    def draw_graphics(self, top: int) -> int:
        """Draw what is not text: bar codes, matrix codes, pictures, solid bars and pen strokes."""
        height = random.randint(20, 110)
        for left in range(random.randint(0, 60), PAGE_SIZE, 230):
            patch = np.zeros((height, random.randint(40, 220)), np.uint8)
            cell = random.randint(2, 6)
            kind = random.randrange(5)
            if kind == 0:
                patch[sample_noise(patch, cell / 1.9, 1000) > 0] = 255
            elif kind == 1:
                modules = sample_noise(patch).repeat(cell, 0).repeat(cell, 1)
                patch[modules[:height, : patch.shape[1]] > 0] = 255
            elif kind == 2:
                texture = sample_noise(patch, 30, 30) * 70 + sample_noise(patch, cell, cell) * 20
                patch[:] = np.clip(texture + 120, 0, 255)
            elif kind == 3:
                patch[: random.randint(4, 30)] = 255
            else:
                center = patch.shape[1] // 2, height // 2
                cv2.ellipse(patch, center, center, cell * 5, 0, random.randint(90, 360), (255,), 2)
            self.paste_ink(patch, left, top + 3)
        return top + height + 6
