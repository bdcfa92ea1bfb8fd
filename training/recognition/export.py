"""Exports the two checkpoints as ONNX files."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.detector_model import REFERENCE_CAP_HEIGHT, LineDetector
from recognition.onnx_export import IMAGE_INPUT, MODEL_DIRECTORY, export_graph
from recognition.reader_model import LineReader

BAND_LOGIT_THRESHOLD = -0.2


class DetectorGraph(nn.Module):
    def __init__(self, detector: LineDetector) -> None:
        super().__init__()
        self.detector = detector

    def forward(self, image: Tensor, region: Tensor, size: Tensor) -> tuple[Tensor, Tensor]:
        """Detect lines in `region` (top, bottom, left, right) of `image`, resized to `size`.

        Return the bands as run edges in a mask with one extra column, and the cap heights.
        """
        region = region.long()
        crop = image[:, :, region[0] : region[1], region[2] : region[3]]
        resized = functional.interpolate(crop, (size[0], size[1]), mode="bilinear")
        bands, log_heights = self.detector(resized.float())
        mask = functional.pad(bands.flatten(0, 2), (1, 1), value=-10) > BAND_LOGIT_THRESHOLD
        edges = (mask[:, 1:] ^ mask[:, :-1]).flatten().nonzero().flatten()
        return edges.int(), log_heights.exp() * REFERENCE_CAP_HEIGHT


class ReaderGraph(nn.Module):
    def __init__(self, reader: LineReader) -> None:
        super().__init__()
        self.reader = reader

    def forward(self, strip: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        characters, accents, flags = self.reader(strip)
        best_classes = characters.argmax(2).int()
        return characters.softmax(2), best_classes, accents.argmax(2).int(), flags.sigmoid()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--detector", type=Path, required=True)
    parser.add_argument("--reader", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()
    directory = arguments.output_directory
    detector, reader = LineDetector(), LineReader()
    detector.load_state_dict(torch.load(arguments.detector))
    reader.load_state_dict(torch.load(arguments.reader))

    export_graph(
        DetectorGraph(detector),
        {
            "image": IMAGE_INPUT,
            "region": (torch.tensor([8, 88, 8, 120]).int(), []),
            "size": (torch.tensor([64, 96]).int(), []),
        },
        ["runEdges", "capHeights"],
        directory / "line-detector.onnx",
    )
    export_graph(
        ReaderGraph(reader),
        {"strip": (torch.rand(1, 32, 40), [2])},
        ["probabilities", "bestClasses", "accentClasses", "flags"],
        directory / "line-reader.onnx",
    )


if __name__ == "__main__":
    main()
