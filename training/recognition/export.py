"""Exports the two checkpoints and the app's two weight-free image graphs as ONNX files."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.alphabet import REPOSITORY_ROOT
from recognition.detector_model import REFERENCE_CAP_HEIGHT, LineDetector
from recognition.reader_model import LineReader, normalize_lines

OPSET_VERSION = 17
BAND_LOGIT_THRESHOLD = -0.2

PYRAMID_GRAPH = f"""
<ir_version: 8, opset_import: ["" : {OPSET_VERSION}]>
pyramid (uint8[N, 4] pixels, int32[4] shape)
    => (float[1, 1, H, W] full, float[1, 1, H2, W2] half, float[1, 1, H4, W4] quarter)
    <uint8[1, 4] luma = {{77, 150, 29, 0}}, float scale = {{0.00390625}}> {{
  channels = Transpose (pixels)
  sums = MatMulInteger (luma, channels)
  float_sums = Cast <to = 1> (sums)
  long_shape = Cast <to = 7> (shape)
  image = Reshape (float_sums, long_shape)
  full = Mul (image, scale)
  half = AveragePool <kernel_shape = [2, 2], strides = [2, 2], ceil_mode = 1> (full)
  quarter = AveragePool <kernel_shape = [2, 2], strides = [2, 2], ceil_mode = 1> (half)
}}
"""


class DetectorGraph(nn.Module):
    def __init__(self, detector: LineDetector) -> None:
        super().__init__()
        self.detector = detector

    def forward(self, image: Tensor, size: Tensor) -> tuple[Tensor, Tensor]:
        """Return the bands as run edges in a mask with one extra column, and the cap heights."""
        resized = functional.interpolate(image, (size[0], size[1]), mode="bilinear")
        bands, log_heights = self.detector(resized)
        mask = functional.pad(bands.flatten(0, 2), (1, 1), value=-10) > BAND_LOGIT_THRESHOLD
        edges = (mask[:, 1:] ^ mask[:, :-1]).flatten().nonzero().flatten()
        return edges.int(), log_heights.exp() * REFERENCE_CAP_HEIGHT


class CropperGraph(nn.Module):
    def forward(
        self, image: Tensor, columns: Tensor, row_offsets: Tensor, line_numbers: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """Sample a strip whose columns are given as center and step, from -1 to 1 in `image`.

        Return it as it is, normalized for the reader, and as dark ink in three channels.
        """
        centers, steps = columns[:, :2].flatten(), columns[:, 2:].flatten()
        grid = (centers + steps * row_offsets[:, None]).reshape(1, -1, columns.shape[0], 2)
        strip = functional.grid_sample(image, grid, padding_mode="border", align_corners=False)
        normalized = normalize_lines(strip[0], line_numbers.long()[None])
        return strip, normalized, (0.5 - 0.5 * normalized[None]).clamp(-1, 1).repeat(1, 3, 1, 1)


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

    image = torch.rand(1, 1, 96, 128), [2, 3]
    onnx.save(onnx.parser.parse_model(PYRAMID_GRAPH), directory / "gray-pyramid.onnx")
    export_graph(
        DetectorGraph(detector),
        {"image": image, "size": (torch.tensor([64, 96]).int(), [])},
        ["runEdges", "capHeights"],
        directory / "line-detector.onnx",
    )
    export_graph(
        CropperGraph(),
        {
            "image": image,
            "columns": (torch.rand(40, 4), [0]),
            "rowOffsets": (torch.rand(32), [0]),
            "lineNumbers": (torch.ones(40).int(), [0]),
        },
        ["grayStrip", "strip", "colorStrip"],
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
