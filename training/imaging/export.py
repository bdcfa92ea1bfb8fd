"""Exports the weight-free graphs, and each given checkpoint, as ONNX files."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from imaging import page_photos
from imaging.face_graph import FaceGraph, load_weight_file
from imaging.graphics_segmenter import CELL_SIZE, GraphicsSegmenter
from imaging.page_finder import PageFinder
from imaging.page_graphs import DocumentFilterGraph, RectifierGraph
from imaging.scanner_graphs import (
    PAPER_GRID_SIZE,
    EdgeFitGraph,
    PaperColorGraph,
    SharpnessGraph,
    to_color_planes,
)
from recognition.onnx_export import MODEL_DIRECTORY, export_graph

MIN_GRAPHIC_PROBABILITY = 0.3


def find_run_edges(scores: Tensor, threshold: float) -> Tensor:
    """Return where each run above `threshold` starts and ends, in rows of one extra column."""
    mask = functional.pad(scores.flatten(0, 2), (1, 1), value=threshold) > threshold
    return (mask[:, 1:] ^ mask[:, :-1]).flatten().nonzero().flatten().int()


class PageFinderGraph(nn.Module):
    def __init__(self, checkpoint: Path) -> None:
        super().__init__()
        self.finder = PageFinder()
        self.finder.load_state_dict(torch.load(checkpoint))

    def forward(self, pixels: Tensor) -> Tensor:
        """Return the page's runs in a mask of a quarter of the size of `pixels`."""
        logits = self.finder(functional.avg_pool2d(to_color_planes(pixels), 4))
        return find_run_edges(functional.interpolate(logits, scale_factor=2, mode="bilinear"), 0)


class GraphicsGraph(nn.Module):
    def __init__(self, checkpoint: Path) -> None:
        super().__init__()
        self.segmenter = GraphicsSegmenter()
        self.segmenter.load_state_dict(torch.load(checkpoint))

    def forward(self, image: Tensor, size: Tensor, region: Tensor) -> tuple[Tensor, Tensor]:
        """Resize `image` to `size` and segment its `region` (top, bottom, left, right).

        Both outputs span the whole image, with one plane for each class.
        """
        height, width = size.long().unbind()
        top, bottom, left, right = region.long().unbind()
        resized = functional.interpolate(image, (height, width), mode="bilinear")
        logits = self.segmenter(resized[:, :, top:bottom, left:right].float())
        padding = [side // CELL_SIZE for side in (left, width - right, top, height - bottom)]
        probabilities = functional.pad(logits.sigmoid(), padding)
        return find_run_edges(probabilities, MIN_GRAPHIC_PROBABILITY), (probabilities * 255).byte()


def create_pixels(size: int) -> Tensor:
    return torch.zeros(size, size, 4, dtype=torch.uint8)


def export_measuring_graphs(directory: Path) -> None:
    pixels = create_pixels(128), [0, 1]
    paper_inputs = {"pixels": (create_pixels(4 * PAPER_GRID_SIZE), list[int]())}
    edge_inputs = {"pixels": pixels, "sides": (torch.rand(4, 3, 2), [])}
    face_inputs = {"pixels": pixels, "weights": (load_weight_file(), [])}
    export_graph(PaperColorGraph(), paper_inputs, ["paper"], directory / "paper-color.onnx")
    export_graph(EdgeFitGraph(), edge_inputs, ["offsets", "evenness"], directory / "edge-fit.onnx")
    export_graph(SharpnessGraph(), {"pixels": pixels}, ["ratios"], directory / "sharpness.onnx")
    export_graph(FaceGraph(), face_inputs, ["faces"], directory / "face-detector.onnx")


def export_page_graphs(directory: Path) -> None:
    pixels = create_pixels(128), [0, 1]
    strip = {"rows": (torch.linspace(0, 1, 128), [0]), "columns": (torch.linspace(0, 1, 128), [0])}
    export_graph(
        RectifierGraph(),
        {
            "photo": pixels,
            "homography": (torch.eye(3), []),
            "background": (torch.ones(1), []),
            **strip,
        },
        ["rectified"],
        directory / "rectifier.onnx",
    )
    export_graph(
        DocumentFilterGraph(),
        {"pixels": pixels, "paper": (torch.ones(8, 8, 4), [0, 1]), **strip},
        ["filtered"],
        directory / "document-filter.onnx",
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--page-finder", type=Path)
    parser.add_argument("--graphics-segmenter", type=Path)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()
    directory = arguments.output_directory
    export_measuring_graphs(directory)
    export_page_graphs(directory)
    if arguments.page_finder:
        export_graph(
            PageFinderGraph(arguments.page_finder),
            {"pixels": (create_pixels(4 * page_photos.SIZE), [])},
            ["runEdges"],
            directory / "page-finder.onnx",
        )
    if arguments.graphics_segmenter:
        export_graph(
            GraphicsGraph(arguments.graphics_segmenter),
            {
                "image": (torch.zeros(1, 1, 100, 150).byte(), [2, 3]),
                "size": (torch.tensor([64, 96]).int(), []),
                "region": (torch.tensor([0, 64, 32, 96]).int(), []),
            },
            ["runEdges", "probabilities"],
            directory / "graphics-segmenter.onnx",
        )


if __name__ == "__main__":
    main()
