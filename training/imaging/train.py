"""Trains the page finder or the graphics segmenter and writes its checkpoint."""

import argparse
from collections.abc import Callable
from functools import partial
from pathlib import Path

import numpy as np
import torch
from cv2.typing import MatLike
from torch import Tensor

from imaging.graphics_samples import GraphicsSampler, create_pool
from imaging.graphics_segmenter import GraphicsSegmenter
from imaging.page_designs import generate_designs
from imaging.page_finder import PageFinder
from imaging.page_photos import generate_photo
from recognition.layers import TrainableModel
from recognition.optimization import configure_process, train_model

DEFAULT_STEP_COUNTS = {"page-finder": 2_500, "graphics-segmenter": 21_000}
BATCH_SIZE = 12

SampleGenerator = Callable[[], tuple[MatLike, MatLike]]


def generate_batch(generate_sample: SampleGenerator) -> dict[str, Tensor]:
    images, targets = zip(*(generate_sample() for _ in range(BATCH_SIZE)), strict=True)
    return {
        name: torch.from_numpy(np.stack(np.atleast_3d(*arrays))).permute(0, 3, 1, 2).float()
        for name, arrays in (("image", images), ("target", targets))
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=DEFAULT_STEP_COUNTS)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--font-directory", type=Path, help="for graphics-segmenter")
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--step-count", type=int)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    configure_process(arguments.seed)
    model: TrainableModel
    generate_sample: SampleGenerator
    if arguments.model == "page-finder":
        model = PageFinder()
        generate_sample = partial(generate_photo, generate_designs(arguments.data_directory))
    else:
        model = GraphicsSegmenter()
        sampler = GraphicsSampler(arguments.data_directory, arguments.font_directory)
        # Generating a sample takes as long as training on it.
        generate_sample = create_pool(sampler.generate_sample, refresh_share=0.45)
    step_count = arguments.step_count or DEFAULT_STEP_COUNTS[arguments.model]
    train_model(model, partial(generate_batch, generate_sample), step_count, arguments.checkpoint)


if __name__ == "__main__":
    main()
