"""Changes that printing, typing and OCR make to a text."""

import random
import re

from entity.generator.tagged_text import TaggedText

CONFUSIONS = {"l": "I1i", "I": "l1", "i": "l", "O": "0", "0": "O", "o": "0a", "S": "5", "5": "S"}
CONFUSIONS |= {"e": "co", "c": "e", "a": "oe", "u": "v", "n": "hm", "t": "f", "B": "8", "1": "lI"}
CONFUSIONS |= {"m": "an", "r": "tn", "h": "bn", "M": "NH", "N": "MH", "E": "F", "T": "I", "D": "O"}


def has_chance(probability: float) -> bool:
    return random.random() < probability


def wrap_text(text: TaggedText, width: int) -> TaggedText:
    wrapped = re.sub(rf"(?=.{{{width + 1}}})(.{{1,{width}}}) ", "\\1\n", text.text)
    return TaggedText(wrapped, text.codes)


def add_ocr_errors(text: TaggedText, error_rate: float) -> TaggedText:
    def misread(character: str) -> str:
        if character in CONFUSIONS:
            return random.choice(CONFUSIONS[character]) if has_chance(error_rate) else character
        if not has_chance(error_rate * 5):
            return character
        return random.choice({",": [".", ""], ".": [",", ""]}.get(character, [""]))

    text = text.substitute(
        r"(?<=[,.:]) (?=\S)", lambda _: "" if has_chance(error_rate * 15) else " "
    )
    text = text.substitute("r[nm]", lambda pair: "m" if has_chance(error_rate * 10) else pair)
    text = text.substitute(f"[{''.join(CONFUSIONS)},.:']", misread)
    # A token has one tag, so only words with the same tag may run together.
    for space in reversed(list(re.finditer(r"(?<=\w) (?=\w)", text.text))):
        index = space.start()
        if text.codes[index - 1] == text.codes[index + 1] and has_chance(error_rate * 3):
            text = text[:index] + text[index + 1 :]
    return text


def misspell_word(word: str) -> str:
    index = random.randrange(1, len(word))
    head, letter, tail = word[:index], word[index], word[index + 1 :]
    swapped = head + tail[:1] + letter + tail[1:]
    return random.choice([head + tail, swapped, head + letter * random.randint(2, 5) + tail])


def distort_text(text: TaggedText, ocr_probability: float) -> TaggedText:
    if has_chance(0.07):
        text = text.change_case(str.upper)
    elif has_chance(0.06):
        text = text.change_case(str.lower)
    if has_chance(0.08):
        text = text.substitute("[A-Za-z]{3,}", lambda w: misspell_word(w) if has_chance(0.1) else w)
    if has_chance(0.15):
        text = text.substitute(r"\n+", lambda gap: "\n\n" if has_chance(0.3) else gap)
    if has_chance(ocr_probability):
        text = add_ocr_errors(text, random.choice([0.002, 0.006, 0.015, 0.03]))
    return text
