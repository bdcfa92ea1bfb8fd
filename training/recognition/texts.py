"""Generates the strings that documents and receipts hold."""

import json
import random
import string
from pathlib import Path

from recognition.alphabet import CHARACTERS, encode_character

DICTIONARY_PATH = Path("/usr/share/dict/american-english")
# In a pattern, 9 stands for a digit, ^ for a capital letter and ~ for either.
_VOCABULARY = json.loads(Path(__file__).with_name("vocabulary.json").read_bytes())
PATTERNS: list[str] = _VOCABULARY["patterns"].split("|")
LABELS: list[str] = _VOCABULARY["labels"].split("|")
ACCENTED_LETTERS: dict[str, str] = _VOCABULARY["accentedLetters"]
PATTERN_CLASSES = {
    "9": string.digits + "0",
    "^": string.ascii_uppercase,
    "~": string.digits * 3 + "ABCDEFGHJKLMNPQRSTUVWXYZ",
}


def fill_pattern(pattern: str) -> str:
    return "".join(random.choice(PATTERN_CLASSES.get(symbol, symbol)) for symbol in pattern)


def generate_amount() -> str:
    value = random.choice([0, 1, 1, 1, 1, 1, 1, 1]) * 10 ** random.triangular(-1, 7, 1.5)
    value = round(value, random.choice([0, 1, 2, 2]))
    number = format(value, random.choice([",.2f", ",.2f", ",.2f", ".2f", ",.0f"]))
    templates = ["-{}", "({})", "$ {}", "-${}", "(${})", "€{}", "£{}", "{}%", "{} ^", "^^{}", "@{}"]
    return fill_pattern(random.choice(["{}"] * 14 + ["${}"] * 7 + templates)).format(number)


def generate_identifier() -> str:
    symbols = random.choice(["9", "9", "~"])
    groups = [symbols * random.randint(2, 9) for _ in range(random.choice([1, 1, 2, 2, 3]))]
    prefix = random.choice(["", "", "", "^", "^^", "^^-", "^^^", "#", "000"])
    return fill_pattern(prefix + random.choice(["", "-", "-", " ", "/", "."]).join(groups))


def add_accents(text: str) -> str:
    return "".join(
        random.choice(ACCENTED_LETTERS.get(letter, letter)) if random.random() < 0.3 else letter
        for letter in text
    )


class TextGenerator:
    def __init__(self, data_directory: Path) -> None:
        self.prose_words = [
            word
            for path in sorted(data_directory.glob("text/train/*.jsonl"))
            for word in self.read_words(path)
        ]
        self.names = [
            row.partition(",")[0]
            for path in sorted(data_directory.glob("lexicons/*.csv"))
            for row in path.read_text(encoding="utf-8").splitlines()[1:]
        ]
        self.dictionary = [word for word in DICTIONARY_PATH.read_text().split() if "'" not in word]

    @staticmethod
    def read_words(path: Path, max_word_count: int = 150_000) -> list[str]:
        text = " ".join(json.loads(record)["text"] for record in path.read_bytes().splitlines())
        return [
            word
            for word in text.split()[:max_word_count]
            if len(word) < 20 and all(encode_character(character)[0] for character in word)
        ]

    def generate_prose(self) -> str:
        start = random.randrange(len(self.prose_words))
        return " ".join(self.prose_words[start : start + random.randint(1, 6)])

    def generate_name(self) -> str:
        template = random.choice(["{} {}", "{} {}", "{}, {}", "{} ^. {}", "{}-{}", "{} O'{}", "{}"])
        name = fill_pattern(template).format(*random.sample(self.names, 2))
        return add_accents(name) if random.random() < 0.3 else name

    def generate_email(self) -> str:
        template = random.choice(["{}.{}@{}", "{}_{}@{}", "{}99@{}", "^{}9@{}", "www.{}{}"])
        address = fill_pattern(template).format(*random.sample(self.names, 3))
        return address.lower() + random.choice([".com", ".com", ".org", ".net", ".gov/", ".edu"])

    def generate_compound(self) -> str:
        template = random.choice(["{}/{}", "{}/{}", "{}({})", "{}-{}", "{}!", "{}#", "{}(s)"])
        return template.format(random.choice(LABELS), random.choice(self.dictionary)[:6].title())

    def generate_phrase(self) -> str:
        weighted_generators = [
            (19, self.generate_prose),
            (10, self.generate_name),
            (2, self.generate_email),
            (3, self.generate_compound),
            (17, generate_amount),
            (7, generate_identifier),
            (14, lambda: fill_pattern(random.choice(PATTERNS))),
            (17, lambda: random.choice(LABELS) + random.choice(["", "", "", ":", ":", " :"])),
            (8, lambda: random.choice(self.dictionary)),
            (5, lambda: random.choice(self.dictionary).title()),
            (3, lambda: "".join(random.choices(CHARACTERS[1:], k=random.randint(1, 5)))),
        ]
        weights, generators = zip(*weighted_generators, strict=True)
        templates = ["({})", "{},", "{},", "{}.", "{}.", "{};", '"{}"', "• {}", "{} \u2013", "{}*"]
        templates += ["\u201c{}\u201d", "{}\u2019s", "{}\u2014", "{} &", "{}?", "{} /", "{} -"]
        templates += ["☒ {}", " ☐{}"] * 2
        template = random.choice(templates) if random.random() < 0.2 else "{}"
        return template.format(random.choices(generators, weights)[0]())

    def generate_text(self, min_length: int, font_kind: str) -> str:
        if font_kind == "micr":
            return fill_pattern(random.choice([':999999999: 9999999999" 9999', '"9999" 99-99999"']))
        text = self.generate_phrase()
        while len(text) < min_length:
            is_joined = text.endswith("\u2014") or (text.endswith(":") and random.random() < 0.2)
            text += ("" if is_joined else " ") + self.generate_phrase()
        capitals_share = {"capitals": 1, "bitmap": 0.5, "thermal": 0.5}.get(font_kind, 0.25)
        return text.upper() if random.random() < capitals_share else text
