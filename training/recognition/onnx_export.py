"""Writes a PyTorch module as an ONNX file."""

from pathlib import Path

import torch
from torch import Tensor, nn

from recognition.alphabet import REPOSITORY_ROOT

OPSET_VERSION = 17
MODEL_DIRECTORY = REPOSITORY_ROOT / "assets/models"
IMAGE_INPUT = torch.zeros(1, 1, 96, 128).byte(), [2, 3]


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
