"""Exports the two checkpoints and the app's two weight-free image graphs as ONNX files."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.alphabet import REPOSITORY_ROOT
from recognition.detector_model import REFERENCE_CAP_HEIGHT, LineDetector
from recognition.gray_pyramid import OPSET_VERSION, build_gray_pyramid
from recognition.reader_model import LineReader, normalize_lines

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


def sample_bilinear(image: Tensor, x: Tensor, y: Tensor) -> Tensor:
    """Do what grid_sample does, which takes no bytes and is three times slower in ONNX Runtime."""
    height, width = image.shape[2:]
    x = (x - 0.5).clamp(min=0).clamp(max=width - 1.01)
    y = (y - 0.5).clamp(min=0).clamp(max=height - 1.01)
    left, top = x.int(), y.int()
    row_length = (torch.zeros(()) + width).int()
    indexes = top * row_length + left
    top_left, top_right, bottom_left, bottom_right = (
        image.flatten().gather(0, indexes + offset).float()
        for offset in (0, 1, row_length, row_length + 1)
    )
    upper = top_left + (top_right - top_left) * (x - left)
    lower = bottom_left + (bottom_right - bottom_left) * (x - left)
    return upper + (lower - upper) * (y - top)


class CropperGraph(nn.Module):
    def forward(
        self, image: Tensor, segments: Tensor, segment_indexes: Tensor, row_offsets: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """Sample a strip of `image` in which each column belongs to one of `segments`.

        A column is a center, a step down and a line number. A segment holds its first column's
        index, those five values at that column, and their change from one column to the next.
        Return the strip as it is, normalized for the reader, and as dark ink for PP-OCR.
        """
        first_indexes, values, slopes = segments[segment_indexes].T.split([1, 5, 5])
        columns = values + slopes * (torch.arange(segment_indexes.shape[0]) - first_indexes)
        x, y = (columns[axis] + columns[axis + 2] * row_offsets[:, None] for axis in (0, 1))
        strip = sample_bilinear(image, x.flatten(), y.flatten()).reshape(1, -1, columns.shape[1])
        normalized = normalize_lines(strip, columns[4:].long())
        return strip[None].byte(), normalized, (0.5 - 0.5 * normalized).clamp(-1, 1)


class ReaderGraph(nn.Module):
    def __init__(self, reader: LineReader) -> None:
        super().__init__()
        self.reader = reader

    def forward(self, strip: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        characters, accents, flags = self.reader(strip)
        best_classes = characters.argmax(2).int()
        return characters.softmax(2), best_classes, accents.argmax(2).int(), flags.sigmoid()


def export_graph(
    graph: nn.Module, inputs: dict[str, tuple[Tensor, list[int]]], outputs: list[str], path: Path
) -> None:
    """`inputs` maps each name to an example and to the axes whose size varies."""
    torch.onnx.export(
        graph.eval(),
        tuple(example for example, _ in inputs.values()),
        path,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={
            name: {axis: f"{name}_{axis}" for axis in axes} for name, (_, axes) in inputs.items()
        },
        opset_version=OPSET_VERSION,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--detector", type=Path, required=True)
    parser.add_argument("--reader", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, default=REPOSITORY_ROOT / "assets/models")
    arguments = parser.parse_args()
    directory = arguments.output_directory
    detector, reader = LineDetector(), LineReader()
    detector.load_state_dict(torch.load(arguments.detector))
    reader.load_state_dict(torch.load(arguments.reader))

    image = torch.zeros(1, 1, 96, 128).byte(), [2, 3]
    onnx.save(build_gray_pyramid(), directory / "gray-pyramid.onnx")
    export_graph(
        DetectorGraph(detector),
        {
            "image": image,
            "region": (torch.tensor([8, 88, 8, 120]).int(), []),
            "size": (torch.tensor([64, 96]).int(), []),
        },
        ["runEdges", "capHeights"],
        directory / "line-detector.onnx",
    )
    export_graph(
        CropperGraph(),
        {
            "image": image,
            "segments": (torch.zeros(3, 11), [0]),
            "segmentIndexes": (torch.ones(40).int(), [0]),
            "rowOffsets": (torch.rand(32), [0]),
        },
        ["grayStrip", "strip", "darkStrip"],
        directory / "line-cropper.onnx",
    )
    export_graph(
        ReaderGraph(reader),
        {"strip": (torch.rand(1, 32, 40), [2])},
        ["probabilities", "bestClasses", "accentClasses", "flags"],
        directory / "line-reader.onnx",
    )


if __name__ == "__main__":
    main()
