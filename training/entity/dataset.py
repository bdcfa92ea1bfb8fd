"""Encode tagged texts with the app's feature code, and cut them into batches."""

import json
import subprocess
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from entity.generator.tagged_text import TaggedText
from entity.network import FORM_FEATURE_COUNT, PUBLIC_CLASS_COUNT, TOKEN_FEATURE_COUNT

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
WINDOW_LENGTH = 96
BATCH_WINDOW_COUNT = 24
MIN_WORD_COUNT = 6


@dataclass(frozen=True)
class Examples:
    """`allowed[..., c]` says whether class c is a right answer: some labels leave a choice."""

    forms: Tensor
    tokens: Tensor
    allowed: Tensor
    is_start: Tensor


def run_script(name: str, *arguments: Path) -> None:
    command = [PROJECT_DIRECTORY / "node_modules/.bin/tsx", Path(__file__).with_name(name)]
    subprocess.run([*command, *arguments], check=True)


def get_allowed_classes(tag: str, model_tags: list[str]) -> list[bool]:
    classes = ["", "entity", *model_tags]
    choices = {
        "unknown": classes,
        "public": ["", "entity"],
        "organization": ["", "entity", "party"],
        "party": ["entity", "name"],
        "pet": ["entity", "name"],
        "loss_location": ["", "entity", "address"],
    }
    allowed = [tag] if tag in classes else choices.get(tag, [""])
    return [name in allowed for name in classes]


def encode_texts(
    texts: list[TaggedText], model_tags: list[str], lexicon_path: Path, work_directory: Path
) -> Examples:
    records_path, prefix = work_directory / "records.jsonl", work_directory / "features"
    records_path.write_text("".join(json.dumps(text.to_record()) + "\n" for text in texts))
    run_script("exportFeatures.ts", lexicon_path, records_path, prefix)

    def read_table(suffix: str, column_count: int) -> Tensor:
        values = np.fromfile(prefix.with_suffix(suffix), dtype=np.int32)
        return torch.from_numpy(values).view(-1, column_count).long()

    tags = json.loads(prefix.with_suffix(".tags").read_text())
    allowed_by_tag = torch.tensor([get_allowed_classes(tag, model_tags) for tag in tags])
    labels = read_table(".labels", 2)
    return Examples(
        forms=read_table(".forms", FORM_FEATURE_COUNT),
        tokens=read_table(".tokens", TOKEN_FEATURE_COUNT),
        allowed=allowed_by_tag[labels[:, 0]],
        is_start=labels[:, 1].float(),
    )


def select_vocabulary(examples: Examples) -> list[int]:
    """Return the hashes of frequent ordinary words. Names stay out, so that none is memorized."""
    hashes, indexes = examples.forms[examples.tokens[:, 0], 0].unique(return_inverse=True)
    is_ordinary = examples.allowed[:, 0] & ~examples.allowed[:, PUBLIC_CLASS_COUNT]
    ordinary_counts = indexes[is_ordinary].bincount(minlength=len(hashes))
    other_counts = indexes[~examples.allowed[:, PUBLIC_CLASS_COUNT]].bincount(minlength=len(hashes))
    is_selected = (ordinary_counts >= MIN_WORD_COUNT) | (other_counts >= 5 * MIN_WORD_COUNT)
    order = other_counts[is_selected].argsort(descending=True, stable=True)
    return list(hashes[is_selected][order].tolist())


def count_batches(examples: Examples) -> int:
    return len(examples.tokens) // (WINDOW_LENGTH * BATCH_WINDOW_COUNT)


def iterate_batches(examples: Examples) -> Iterator[Examples]:
    window_starts = torch.randperm(count_batches(examples) * BATCH_WINDOW_COUNT) * WINDOW_LENGTH
    for starts in window_starts.view(-1, BATCH_WINDOW_COUNT):
        positions = starts[:, None] + torch.arange(WINDOW_LENGTH)
        tokens = examples.tokens[positions]
        form_indexes, tokens[:, :, 0] = tokens[:, :, 0].unique(return_inverse=True)
        tokens[:, :, 2:] = (tokens[:, :, 2:] - starts[:, None, None]).clamp(0, WINDOW_LENGTH)
        yield Examples(
            forms=examples.forms[form_indexes],
            tokens=tokens,
            allowed=examples.allowed[positions],
            is_start=examples.is_start[positions],
        )
