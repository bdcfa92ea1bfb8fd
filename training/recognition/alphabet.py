"""The reader's classes, shared with the app through characterSet.json."""

import json
import unicodedata
from functools import cache
from pathlib import Path

REPOSITORY_ROOT = Path(__file__).parents[2]
_ALPHABET = json.loads((REPOSITORY_ROOT / "src/engine/recognition/characterSet.json").read_bytes())
CHARACTERS: str = _ALPHABET["characters"]
ACCENTS: str = _ALPHABET["accents"]
# Class 0 is the CTC blank, or no accent.
CHARACTER_CLASS_COUNT = len(CHARACTERS) + 1
ACCENT_CLASS_COUNT = len(ACCENTS) + 1
TYPOGRAPHIC_VARIANTS = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014☒", "''\"\"--X")


@cache
def encode_character(character: str) -> tuple[int, int]:
    """Return the character class and the accent class. The first is 0 outside the alphabet."""
    base, *marks = list(unicodedata.normalize("NFD", character.translate(TYPOGRAPHIC_VARIANTS)))
    return CHARACTERS.find(base) + 1, ACCENTS.find(marks[0]) + 1 if marks else 0
