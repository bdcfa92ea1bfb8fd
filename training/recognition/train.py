"""Trains the line detector or the line reader and writes its checkpoint."""

import argparse
from functools import partial
from pathlib import Path

import torch
from torch import Tensor

from recognition.detector_model import LineDetector
from recognition.detector_samples import generate_crop
from recognition.fonts import FontCatalog
from recognition.optimization import configure_process, train_model
from recognition.page_layout import PageLayout
from recognition.reader_model import LineReader
from recognition.reader_samples import generate_strip
from recognition.texts import TextGenerator

DEFAULT_STEP_COUNTS = {"detector": 12_000, "reader": 18_000}


def stack_samples(samples: list[dict[str, Tensor]]) -> dict[str, Tensor]:
    return {name: torch.stack([sample[name] for sample in samples]) for name in samples[0]}


def generate_detector_batch(fonts: FontCatalog, texts: TextGenerator) -> dict[str, Tensor]:
    pages = [PageLayout(fonts, texts) for _ in range(3)]
    return stack_samples([generate_crop(page) for page in pages * 3])


def generate_reader_batch(fonts: FontCatalog, texts: TextGenerator) -> dict[str, Tensor]:
    return stack_samples([generate_strip(fonts, texts) for _ in range(10)])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=DEFAULT_STEP_COUNTS)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--font-directory", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--initial-checkpoint", type=Path, help="weights to start from")
    parser.add_argument("--step-count", type=int)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    configure_process(arguments.seed)
    sources = FontCatalog(arguments.font_directory), TextGenerator(arguments.data_directory)
    step_count = arguments.step_count or DEFAULT_STEP_COUNTS[arguments.model]
    is_detector = arguments.model == "detector"
    model = LineDetector() if is_detector else LineReader()
    if arguments.initial_checkpoint:
        model.load_state_dict(torch.load(arguments.initial_checkpoint))
    generate_batch = generate_detector_batch if is_detector else generate_reader_batch
    train_model(model, partial(generate_batch, *sources), step_count, arguments.checkpoint)


if __name__ == "__main__":
    main()
