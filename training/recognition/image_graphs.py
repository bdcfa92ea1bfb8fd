"""Exports the weight-free graphs that do the recognizer's per-pixel work."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from recognition.gray_pyramid import build_gray_pyramid
from recognition.ink_finder import InkFinderGraph
from recognition.onnx_export import IMAGE_INPUT, MODEL_DIRECTORY, export_graph
from recognition.reader_model import normalize_lines

GLYPH_ROW_COUNT = 10
GLYPH_COLUMN_COUNT = 7
ROW_SHARES, COLUMN_SHARES = torch.cartesian_prod(
    (torch.arange(GLYPH_ROW_COUNT) + 0.5) / GLYPH_ROW_COUNT,
    (torch.arange(GLYPH_COLUMN_COUNT) + 0.5) / GLYPH_COLUMN_COUNT,
).split(1, 1)
# In pixels above and below a glyph, so that a hyphen or a period has a background too.
GLYPH_MARGIN = 1.5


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


class GlyphMatcherGraph(nn.Module):
    def forward(
        self, image: Tensor, edges: Tensor, reference_indexes: Tensor
    ) -> tuple[Tensor, Tensor]:
        """Compare the pixels of each glyph with those of the glyph at its reference index.

        A row of `edges` is a glyph's left, top, right and bottom. Return each glyph's largest
        local difference from 0 to 1, whatever its colors are, and its contrast in gray levels.
        """
        left, top, right, bottom = edges.T.split(1)
        x = left + (right - left) * COLUMN_SHARES
        y = top - GLYPH_MARGIN + (bottom - top + 2 * GLYPH_MARGIN) * ROW_SHARES
        samples = sample_bilinear(image, x.flatten(), y.flatten()).reshape(x.shape)
        minima = samples.amin(0)
        contrasts = samples.amax(0) - minima
        shapes = (samples - minima) / (contrasts + 1)
        errors = shapes - shapes.T[reference_indexes].T
        errors = errors.reshape(GLYPH_ROW_COUNT, GLYPH_COLUMN_COUNT, -1)
        # A shift by part of a pixel gives errors of opposite signs on a stroke's two sides.
        local_errors = (errors[:, :-2] + errors[:, 1:-1] + errors[:, 2:]) / 3
        return local_errors.abs().flatten(0, 1).amax(0), contrasts


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    directory = parser.parse_args().output_directory

    onnx.save(build_gray_pyramid(), directory / "gray-pyramid.onnx")
    export_graph(
        CropperGraph(),
        {
            "image": IMAGE_INPUT,
            "segments": (torch.zeros(3, 11), [0]),
            "segmentIndexes": (torch.ones(40).int(), [0]),
            "rowOffsets": (torch.rand(32), [0]),
        },
        ["grayStrip", "strip", "darkStrip"],
        directory / "line-cropper.onnx",
    )
    export_graph(
        GlyphMatcherGraph(),
        {
            "image": IMAGE_INPUT,
            "edges": (torch.zeros(5, 4), [0]),
            "referenceIndexes": (torch.zeros(5).int(), [0]),
        },
        ["differences", "contrasts"],
        directory / "glyph-matcher.onnx",
    )
    export_graph(
        InkFinderGraph(),
        {"image": IMAGE_INPUT, "mask": (IMAGE_INPUT[0].clone(), IMAGE_INPUT[1])},
        ["marks"],
        directory / "ink-finder.onnx",
    )


if __name__ == "__main__":
    main()
