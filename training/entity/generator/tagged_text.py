"""Text in which every character carries a tag, so that labels survive layout and noise."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any

UNTAGGED = "\0"
# Tag n is stored as code point 2n inside a value and as 2n + 1 on the value's first character.
_tag_names = [""]


@dataclass(frozen=True, slots=True)
class TaggedText:
    text: str
    codes: str

    def __len__(self) -> int:
        return len(self.text)

    def __getitem__(self, part: slice) -> "TaggedText":
        return TaggedText(self.text[part], self.codes[part])

    def __add__(self, other: "TaggedText | str") -> "TaggedText":
        addition = create_text(other) if isinstance(other, str) else other
        return TaggedText(self.text + addition.text, self.codes + addition.codes)

    def change_case(self, convert: Callable[[str], str]) -> "TaggedText":
        converted = convert(self.text)
        if len(converted) != len(self.text):
            converted = "".join(convert(character)[0] for character in self.text)
        return TaggedText(converted, self.codes)

    def split_lines(self) -> list["TaggedText"]:
        return [self[line.start() : line.end()] for line in re.finditer(r"[^\n]+", self.text)]

    def substitute(self, pattern: str, replace: Callable[[str], str]) -> "TaggedText":
        """Replace each match of `pattern`. A replacement keeps the tag of the match's start."""
        parts, position = [], 0
        for match in re.finditer(pattern, self.text):
            replacement = replace(match.group())
            if replacement != match.group():
                code = self.codes[match.start()]
                codes = (code + chr(ord(code) & ~1) * len(replacement))[: len(replacement)]
                parts += [self[position : match.start()], TaggedText(replacement, codes)]
                position = match.end()
        return join_texts("", [*parts, self[position:]])

    def to_record(self) -> dict[str, Any]:
        """Return the text and its spans. `isStart` marks a value's first character."""
        spans = [
            {
                "start": run.start(),
                "end": run.end(),
                "tag": _tag_names[ord(run[1]) // 2],
                "isStart": ord(run[1]) % 2 == 1,
            }
            for run in re.finditer(r"([^\0])\1*", self.codes)
        ]
        return {"text": self.text, "spans": spans}


def create_text(text: str, tag: str = "") -> TaggedText:
    if not tag or not text:
        return TaggedText(text, UNTAGGED * len(text))
    if tag not in _tag_names:
        _tag_names.append(tag)
    code = 2 * _tag_names.index(tag)
    return TaggedText(text, chr(code + 1) + chr(code) * (len(text) - 1))


def join_texts(separator: str, parts: Iterable[TaggedText]) -> TaggedText:
    items = list(parts)
    return TaggedText(
        separator.join([item.text for item in items]),
        (UNTAGGED * len(separator)).join([item.codes for item in items]),
    )
