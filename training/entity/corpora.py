"""Read the train splits of the public corpora, and vary their names, case and line breaks."""

import json
import random
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from entity.generator.grammar import Grammar
from entity.generator.noise import distort_text, has_chance, wrap_text
from entity.generator.tagged_text import TaggedText, create_text, join_texts

# How often an epoch sees a passage with a name or an address, and one without.
SAMPLING_RATES = {
    "btc": (2.0, 1.0),
    "crossner": (0.8, 0.3),
    "ewt": (1.5, 0.8),
    "redocred": (0.8, 0.3),
    "sec-filings": (1.5, 1.0),
    "tab": (0.4, 0.1),
    "usaddress": (2.0, 0.0),
    "wikigold": (1.0, 0.4),
    "wnut17": (2.5, 1.0),
}
PASSAGE_LENGTH = 300
# The shares of place names that become street addresses, and of pronouns that become names.
ADDRESS_RATE = 0.06
PRONOUN_RATE = 0.2
PRONOUN = re.compile(r"\b(?:[Hh]e|[Ss]he|him)(?= [a-z]{2})")
TAG_BY_CATEGORY = {"organization": "entity", "location": "location", "miscellaneous": "public"}
TAG_BY_CATEGORY |= {"demographic": "public", "ambiguous": "unknown", "unlabelled": "unknown"}


@dataclass(frozen=True)
class Passage:
    """`parts` are pairs of a text and its tag."""

    corpus: str
    parts: list[tuple[str, str]]


def convert_tag(corpus: str, text: str, span: dict[str, Any]) -> str:
    if span["type"] in ("name", "address"):
        return str(span["type"])
    category = span.get("category", "")
    if corpus == "sec-filings" and category == "organization":
        return "organization"
    context = text[max(0, span["start"] - 20) : span["end"] + 20]
    if corpus in ("ewt", "sec-filings") and category == "location" and re.search(r"\d{3}", context):
        return "unknown"
    return TAG_BY_CATEGORY.get(category, "")


def split_record(corpus: str, record: dict[str, Any]) -> Iterator[Passage]:
    # Two placeholders for each astral character make Python indices equal UTF-16 offsets.
    text = re.sub("[\U00010000-\U0010ffff]", "☺ ", record["text"])
    parts: list[tuple[str, str]] = []
    position = 0
    end_span: dict[str, Any] = {"start": len(text), "end": len(text), "type": "ignore"}
    for span in [*sorted(record["spans"], key=lambda span: span["start"]), end_span]:
        if span["start"] < position:
            continue
        pieces = re.split(r"(?<=\n)(?!\n)|(?<=[a-z]{4}[.?!] )", text[position : span["start"]])
        for piece in pieces[:-1]:
            parts.append((piece, ""))
            if sum(len(part) for part, _ in parts) > PASSAGE_LENGTH:
                yield Passage(corpus, parts)
                parts = []
        position = span["end"]
        parts += [
            (pieces[-1], ""),
            (text[span["start"] : position], convert_tag(corpus, text, span)),
        ]
    yield Passage(corpus, parts)


def read_passages(data_directory: Path) -> list[Passage]:
    passages: list[Passage] = []
    for corpus in SAMPLING_RATES:
        with (data_directory / "text" / "train" / f"{corpus}.jsonl").open(encoding="utf-8") as file:
            for line in file:
                passages += split_record(corpus, json.loads(line))
    return passages


def replace_name(grammar: Grammar, name: str) -> str:
    replacement = grammar.expand_rule("full_name" if " " in name else "single_name").text
    return replacement.lower() if name.islower() else replacement


def replace_pronouns(grammar: Grammar, text: TaggedText) -> TaggedText:
    for pronoun in reversed(list(PRONOUN.finditer(text.text))):
        if has_chance(PRONOUN_RATE):
            text = text[: pronoun.start()] + grammar.expand_rule("person") + text[pronoun.end() :]
    return text


def vary_passage(grammar: Grammar, passage: Passage) -> TaggedText:
    replacement_rate = random.choice([0, 0.3, 0.9])
    # People who skip a name's capital skip those of places and brands too.
    has_lower_case_entities = has_chance(0.1)
    parts = []
    for text, tag in passage.parts:
        if tag == "name" and len(text) > 4 and has_chance(replacement_rate):
            text = replace_name(grammar, text)
        elif tag == "location":
            is_address = has_chance(ADDRESS_RATE)
            text = grammar.expand_rule("address").text if is_address else text
            tag = "address" if is_address else "entity"
        parts.append(create_text(text.lower() if tag and has_lower_case_entities else text, tag))
    varied = replace_pronouns(grammar, join_texts("", parts))
    if has_chance(0.25):
        varied = wrap_text(varied, random.randint(50, 120))
    return distort_text(varied, ocr_probability=0.06)


def sample_passages(grammar: Grammar, passages: list[Passage], share: float) -> list[TaggedText]:
    """Return one epoch of varied passages, scaled by `share`."""
    texts = []
    for passage in passages:
        has_value = any(tag in ("name", "address") for _, tag in passage.parts)
        rate = SAMPLING_RATES[passage.corpus][0 if has_value else 1] * share
        texts += [vary_passage(grammar, passage) for _ in range(int(rate + random.random()))]
    return texts
