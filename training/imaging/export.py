"""Exports the scanner's weight-free graphs, and each given checkpoint, as ONNX files."""

import argparse
from pathlib import Path

import torch

from imaging.scanner_graphs import PAPER_GRID_SIZE, EdgeFitGraph, PaperColorGraph, SharpnessGraph
from recognition.alphabet import REPOSITORY_ROOT
from recognition.export import export_graph


def create_pixels(size: int) -> torch.Tensor:
    return torch.zeros(size, size, 4, dtype=torch.uint8)


def export_scanner_graphs(directory: Path) -> None:
    pixels = create_pixels(64), [0, 1]
    paper_inputs = {"pixels": (create_pixels(4 * PAPER_GRID_SIZE), list[int]())}
    edge_inputs = {"pixels": pixels, "sides": (torch.rand(4, 3, 2), [])}
    export_graph(PaperColorGraph(), paper_inputs, ["paper"], directory / "paper-color.onnx")
    export_graph(EdgeFitGraph(), edge_inputs, ["offsets"], directory / "edge-fit.onnx")
    export_graph(SharpnessGraph(), {"pixels": pixels}, ["ratios"], directory / "sharpness.onnx")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, default=REPOSITORY_ROOT / "assets/models")
    arguments = parser.parse_args()
    export_scanner_graphs(arguments.output_directory)


if __name__ == "__main__":
    main()
