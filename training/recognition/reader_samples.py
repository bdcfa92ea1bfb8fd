"""Generates strips of text lines, as the app crops them, with a label for each frame."""

import random
from dataclasses import dataclass

import cv2
import numpy as np
import torch
from cv2.typing import MatLike

from recognition.alphabet import encode_character
from recognition.degradation import capture_ink, sample_noise
from recognition.fonts import CAP_HEIGHT, FontCatalog
from recognition.texts import TextGenerator
from recognition.typesetting import (
    BASELINE,
    LINE_HEIGHT,
    PlacedCharacter,
    TypesetLine,
    choose_style,
    draw_comb,
    join_lines,
    typeset_line,
)

# src/engine/recognition/lineReader.ts crops lines to the same geometry.
STRIP_HEIGHT = 32
ROWS_PER_CAP_HEIGHT = 17
COLUMNS_PER_CAP_HEIGHT = 14
SEPARATOR_WIDTH = 4
FRAME_WIDTH = 2
STRIP_WIDTH = 640
IGNORED_LABEL = -100


@dataclass
class LineSample:
    image: MatLike
    characters: list[PlacedCharacter]
    is_upside_down: bool


def draw_surroundings(line: TypesetLine) -> None:
    """Add parts of the lines above and below, rules, cell borders, dot leaders and pen strokes."""
    ink, text_ink = line.ink, line.ink.copy()
    left, right = int(line.characters[0].left), int(line.characters[-1].right)
    pitch = random.randint(38, 60)
    if random.random() < 0.4:
        ink[:-pitch] |= np.roll(text_ink[pitch:], random.randrange(300), axis=1)
    if random.random() < 0.4:
        ink[pitch:] |= np.roll(text_ink[:-pitch], random.randrange(300), axis=1)
    for y in (BASELINE + random.randint(-1, 13), BASELINE - CAP_HEIGHT - random.randint(3, 13)):
        if random.random() < 0.17:
            columns = np.arange(ink.shape[1]) % random.choice([1, 1, 1, 8, 12]) < 5
            ink[y : y + random.randint(1, 4), columns] |= random.choice([255, 255, 127])
    for x in (max(left - random.randint(4, 20), 0), right + random.randint(3, 18)):
        if random.random() < 0.15:
            ink[:, x : x + random.randint(1, 4)] = 255
    if random.random() < 0.03:
        start, end = ((random.randint(left, right + 40), y) for y in (0, LINE_HEIGHT))
        cv2.line(ink, start, end, (random.randint(120, 255),), random.randint(1, 2), cv2.LINE_AA)
    band = ink[random.randint(0, 17) : BASELINE + random.randint(7, 22)]
    if random.random() < 0.03:
        band[:] = 255 - band
    elif random.random() < 0.05:
        np.maximum(band, random.randint(20, 70), out=band)


def replace_with_graphics(line: TypesetLine) -> None:
    """Draw what the detector may take for text: check boxes, empty combs, bars or specks."""
    ink = line.ink
    ink[:] = 0
    left, right = int(line.characters[0].left), int(line.characters[-1].right)
    kind = random.randrange(4)
    if kind == 0:
        size = random.randint(22, 38)
        top = (LINE_HEIGHT - size) // 2
        cv2.rectangle(ink, (left, top), (left + size, top + size), (255,), random.randint(1, 2))
    elif kind == 1:
        draw_comb(ink, random.randint(36, 72))
    elif kind == 2:
        ink[:, left:right][sample_noise(ink[:, left:right], random.uniform(1.5, 4), 1000) > 0] = 255
    else:
        ink[sample_noise(ink, random.uniform(2, 9), random.uniform(2, 9)) > random.random() * 2] = (
            255
        )


def distort_strokes(ink: MatLike, font_kind: str) -> MatLike:
    if font_kind == "hand" or random.random() < 0.15:
        strength = random.uniform(0.4, 1.6 if font_kind == "hand" else 0.9)
        rows, columns = np.indices(ink.shape, np.float32)
        columns += sample_noise(ink, 12, 12) * strength
        rows += sample_noise(ink, 16, 12) * strength
        ink = cv2.remap(ink, columns, rows, cv2.INTER_LINEAR)
    if random.random() < (0.25 if font_kind in ("bitmap", "thermal") else 0.04):
        # A thermal head prints horizontal strokes weaker than vertical ones.
        stems = cv2.morphologyEx(ink, cv2.MORPH_OPEN, np.ones((5, 1), np.uint8))
        loss = random.uniform(0.3, 0.8)
        ink = cv2.addWeighted(ink, 1 - loss, stems, loss, 0)
    if random.random() < 0.15:
        return cv2.dilate(ink, np.ones((random.randint(1, 2), random.randint(1, 3)), np.uint8))
    if random.random() < 0.15:
        return cv2.addWeighted(ink, 0.4, cv2.erode(ink, np.ones((2, 2), np.uint8)), 0.6, 0)
    return ink


def generate_line(fonts: FontCatalog, texts: TextGenerator, max_width: int) -> LineSample:
    font = fonts.choose_font()
    is_receipt = font.kind in ("bitmap", "thermal")
    is_comb = random.random() < 0.035
    text = texts.generate_text(random.choice([1, 1, 8, 14, 24]), font.kind)
    if is_comb and random.random() < 0.7:
        text = "".join(random.choices("01234567891-", k=random.randint(1, 9)))
    stretch = random.uniform(0.7, 1.2) if is_receipt else random.triangular(0.75, 1.2, 1)
    if is_receipt and random.random() < 0.1:
        stretch = random.choice([0.55, 1.8])
    # The detector's error in the cap height.
    zoom = random.triangular(0.8, 1.22, 1)
    x_scale = stretch * zoom * COLUMNS_PER_CAP_HEIGHT / CAP_HEIGHT
    text_width = max(max_width / x_scale - 56, 1)
    line = typeset_line(text, choose_style(font, is_comb), text_width)
    remaining_width = (text_width - line.characters[-1].right) / 1.2
    if not is_comb and remaining_width > 60 and random.random() < 0.3:
        value_font = fonts.choose_font()
        value = texts.generate_text(1, value_font.kind)
        line = join_lines(line, typeset_line(value, choose_style(value_font), remaining_width))
    is_graphics = len(line.characters) < 6 and random.random() < 0.1
    if is_graphics:
        replace_with_graphics(line)
    if not is_comb:
        draw_surroundings(line)
    ink = distort_strokes(line.ink, font.kind)

    cap_height = random.triangular(8 if font.kind == "print" else 12, CAP_HEIGHT, 19)
    scale = cap_height / CAP_HEIGHT
    size = round(ink.shape[1] * scale * stretch), round(LINE_HEIGHT * scale)
    small_ink = cv2.resize(ink, size, interpolation=cv2.INTER_AREA)
    image = capture_ink(small_ink, cap_height, fade_share=0.6 if is_receipt else 0.2)

    left = line.characters[0].left - random.triangular(4, 28, 15)
    right = line.characters[-1].right + random.triangular(4, 28, 15)
    width = min(round((right - left) * x_scale / 4) * 4, max_width)
    x_step = size[0] / ink.shape[1] / x_scale
    y_step = cap_height / ROWS_PER_CAP_HEIGHT / zoom
    slope = random.gauss(0, 0.08) * cap_height / max(width, 60)
    shear = random.gauss(0, 0.12 if font.kind == "hand" else 0.03) * y_step
    center = size[1] / 2 - 0.5 + random.gauss(0, 0.055) * cap_height
    top = center - y_step * (STRIP_HEIGHT - 1) / 2 - slope * width / 2
    x_offset = (left * x_scale + 0.5) * x_step - 0.5 - shear * STRIP_HEIGHT / 2
    crop = cv2.warpAffine(
        image,
        np.array([[x_step, shear, x_offset], [slope, y_step, top]]),
        (width, STRIP_HEIGHT),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    if len(line.characters) > 5 and random.random() < 0.025:
        return LineSample(crop[::-1, ::-1], [], is_upside_down=True)
    characters = [
        PlacedCharacter(character, (start - left) * x_scale, (end - left) * x_scale)
        for character, start, end in line.characters
    ]
    return LineSample(crop, [] if is_graphics else characters, is_upside_down=False)


def generate_strip(fonts: FontCatalog, texts: TextGenerator) -> dict[str, torch.Tensor]:
    frame_count = STRIP_WIDTH // FRAME_WIDTH
    image = np.zeros((STRIP_HEIGHT, STRIP_WIDTH), np.float32)
    line_numbers = np.zeros(STRIP_WIDTH, np.int64)
    centers, accents = np.full((2, frame_count), IGNORED_LABEL)
    in_word, upside_down = np.zeros((2, frame_count), np.float32)
    classes: list[int] = []
    x = SEPARATOR_WIDTH
    while STRIP_WIDTH - x >= 40:
        sample = generate_line(fonts, texts, STRIP_WIDTH - x)
        end = x + sample.image.shape[1]
        image[:, x:end] = sample.image
        line_numbers[x:end] = line_numbers.max() + 1
        upside_down[x // FRAME_WIDTH : end // FRAME_WIDTH] = sample.is_upside_down
        word_start = None
        for character, left, right in sample.characters:
            character_class, accent_class = encode_character(character)
            classes.append(character_class)
            center = min(int((x + (left + right) / 2) / FRAME_WIDTH), frame_count - 1)
            centers[center] = character_class
            accents[center - 1 : center + 2] = accent_class
            if character == " ":
                word_start = None
            else:
                word_start = word_start or round((x + left) / FRAME_WIDTH - 0.25)
                in_word[word_start : round((x + right) / FRAME_WIDTH + 0.25)] = 1
        x = end + SEPARATOR_WIDTH
    arrays = {
        "image": image,
        "line_numbers": line_numbers,
        "classes": np.pad(np.array(classes, np.int64), (0, frame_count - len(classes))),
        "class_count": np.array(len(classes)),
        "centers": centers,
        "accents": accents,
        "flags": np.stack([in_word, upside_down]),
    }
    return {name: torch.as_tensor(array) for name, array in arrays.items()}
