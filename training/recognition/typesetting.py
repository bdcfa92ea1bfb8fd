"""Sets a string on one line and records where each character is."""

import random
import unicodedata
from dataclasses import dataclass, replace
from typing import NamedTuple

import cv2
import numpy as np
from cv2.typing import MatLike

from recognition.alphabet import encode_character
from recognition.fonts import CAP_HEIGHT, Font, Glyph

LINE_HEIGHT = 72
BASELINE = (LINE_HEIGHT + CAP_HEIGHT) // 2
MARGIN = 36
KERNED_LETTERS = frozenset("AFLPTVWYrvwy1")
LIGATURES = {"fi": "\ufb01", "fl": "\ufb02"}


class PlacedCharacter(NamedTuple):
    character: str
    left: float
    right: float


@dataclass
class TypesetLine:
    """`ink` is 255 on a stroke. The capitals are centered between its top and its bottom."""

    ink: MatLike
    characters: list[PlacedCharacter]


@dataclass(frozen=True)
class TextStyle:
    font: Font
    tracking: float
    space_width: float
    # The cell width of a comb field, which holds one character in each cell.
    comb_pitch: int = 0


def choose_style(font: Font, is_comb: bool = False) -> TextStyle:
    tracking = random.choice([0, 0, 0, 0, random.uniform(-1.2, 1), random.triangular(0, 7, 0)])
    space = font.get_glyph(" ")
    space_width = max(space.advance if space else 0, 9.5 if font.kind != "hand" else 14)
    space_width *= random.choice([1, 1, 1, random.uniform(0.8, 1), random.uniform(1, 1.8)])
    comb_pitch = random.randint(36, 72) if is_comb else 0
    return TextStyle(font, tracking, min(space_width + max(tracking, 0), 34), comb_pitch)


def is_supported(character: str) -> bool:
    return encode_character(character)[0] > 0 or character in ("☐", *LIGATURES.values())


def draw_comb(ink: MatLike, pitch: int) -> None:
    bottom = BASELINE + random.randint(2, 20)
    top = random.choice([BASELINE - CAP_HEIGHT - random.randint(3, 20)] * 2 + [BASELINE - 8])
    thickness, darkness = random.randint(1, 3), random.choice([255, 255, 140])
    rows = np.arange(top, bottom)
    if random.random() < 0.3:
        rows = rows[rows % 9 < 5]
        # Some forms have only a few dotted dividers, which the digits may overprint.
        pitch = random.choice([pitch, random.randint(2 * pitch, 3 * pitch)])
    for x in range(MARGIN, ink.shape[1], pitch):
        ink[rows, x : x + thickness] = darkness
    for y in (top, bottom) if top < BASELINE - CAP_HEIGHT else (bottom,):
        ink[y : y + thickness, MARGIN:-MARGIN] = darkness


def draw_check_box(is_checked: bool) -> Glyph:
    size, inset = random.randint(22, 40), random.randint(1, 7)
    mask = np.zeros((size + 1, size + 1), np.uint8)
    cv2.rectangle(mask, (0, 0), (size, size), (255,), random.randint(2, 4))
    near, far, middle = inset, size - inset, size // 2
    cross = [[(near, near), (far, far)], [(near, far), (far, near)]]
    tick = [[(near, middle), (middle - 2, far), (far, near)]]
    if is_checked:
        strokes = list(np.array(random.choice([cross, tick]), np.int32))
        cv2.polylines(mask, strokes, False, (255,), random.randint(1, 4), cv2.LINE_AA)
    advance = size if is_checked else size + random.randint(6, 22)
    return Glyph(mask, 0, -(CAP_HEIGHT + size) // 2, advance)


def typeset_line(text: str, style: TextStyle, max_width: float) -> TypesetLine:
    """Set as much of `text` as fits in `max_width` pixels, and at least one character."""
    font = style.font
    if font.kind == "print" and not style.comb_pitch and random.random() < 0.5:
        for letters, ligature in LIGATURES.items():
            text = text.replace(letters, ligature if font.get_glyph(ligature) else letters)
    ink = np.zeros((LINE_HEIGHT + 80, int(max_width) + 6 * MARGIN), np.uint8)
    characters: list[PlacedCharacter] = []
    pen, previous = float(MARGIN), " "
    for character in text:
        glyph = draw_check_box(character == "☒") if character in "☐☒" else font.get_glyph(character)
        if glyph is None or character == previous == " " or not is_supported(character):
            continue
        advance = style.space_width if character == " " else glyph.advance + style.tracking
        if character == "." and font.kind in ("bitmap", "thermal"):
            glyph = replace(glyph, left=random.choice([glyph.left, 2]))
        advance = style.comb_pitch or advance
        if characters and pen + advance > MARGIN + max_width:
            break
        if previous in KERNED_LETTERS and not style.comb_pitch:
            pen += font.get_kerning(previous + character)
        height, width = glyph.mask.shape
        x = max(round(pen + ((advance - width) / 2 if style.comb_pitch else glyph.left)), 0)
        y = 40 + BASELINE + glyph.top + (random.randint(-1, 1) if font.kind == "hand" else 0)
        region = ink[y : y + height, x : x + width]
        np.maximum(region, glyph.mask, out=region)
        if character == "☐":
            # An empty check box is part of the space before it.
            pen += advance
            continue
        extent = (pen, pen + advance) if character == " " else (x, x + width)
        is_ligature = character in LIGATURES.values()
        letters = unicodedata.normalize("NFKC", character) if is_ligature else character
        step = (extent[1] - extent[0]) / len(letters)
        for index, letter in enumerate(letters):
            left = extent[0] + index * step
            characters.append(PlacedCharacter(letter, left, left + step))
        pen, previous = pen + advance, character
    if not characters:
        return typeset_line(str(random.randrange(10)), style, max_width)
    line_ink = ink[40:-40, : int(pen) + MARGIN].copy()
    if style.comb_pitch:
        draw_comb(line_ink, style.comb_pitch)
    return TypesetLine(line_ink, characters[:-1] if previous == " " else characters)


def join_lines(first: TypesetLine, second: TypesetLine) -> TypesetLine:
    """Set `second` after `first` at another size, as a value after its label or a cell border."""
    scale, gap = random.uniform(0.85, 1.2), random.randint(11, 32)
    gap_start = first.characters[-1].right
    shift = gap_start + gap - second.characters[0].left * scale
    transform = np.array(
        [[scale, 0, shift], [0, scale, BASELINE * (1 - scale) + random.gauss(0, 2)]]
    )
    width = round(shift + second.characters[-1].right * scale) + MARGIN
    ink = cv2.warpAffine(second.ink, transform, (max(width, first.ink.shape[1]), LINE_HEIGHT))
    ink[:, : first.ink.shape[1]] |= first.ink
    if random.random() < 0.4:
        x = int(gap_start + gap * random.uniform(0.25, 0.75))
        ink[:, x : x + random.randint(1, 3)] = 255
    moved_characters = [
        PlacedCharacter(character, shift + left * scale, shift + right * scale)
        for character, left, right in second.characters
    ]
    space = PlacedCharacter(" ", gap_start, gap_start + gap)
    return TypesetLine(ink, [*first.characters, space, *moved_characters])
