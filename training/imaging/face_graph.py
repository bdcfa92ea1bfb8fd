"""The Tiny Face Detector of face-api.js as a graph that takes its weight file as an input."""

import json
import math

import torch
from torch import Tensor, nn
from torch.nn import functional

from imaging.scanner_graphs import to_color_planes
from recognition.alphabet import REPOSITORY_ROOT

MODEL_DIRECTORY = REPOSITORY_ROOT / "node_modules/@vladmandic/face-api/model"
MEAN_COLOR = [117.001, 114.697, 97.404]
# Widths and heights, in cells of the output.
ANCHORS = [[1.603, 2.094], [6.041, 7.080], [2.882, 3.518], [4.267, 5.179], [9.042, 10.663]]


def load_weight_file() -> Tensor:
    return torch.tensor(
        list((MODEL_DIRECTORY / "tiny_face_detector_model.bin").read_bytes())
    ).byte()


def dequantize_weights(weight_file: Tensor) -> dict[str, Tensor]:
    manifest_path = MODEL_DIRECTORY / "tiny_face_detector_model-weights_manifest.json"
    entries = json.loads(manifest_path.read_bytes())[0]["weights"]
    parts = weight_file.float().split([math.prod(entry["shape"]) for entry in entries])
    weights = {}
    for entry, part in zip(entries, parts, strict=True):
        values = part * entry["quantization"]["scale"] + entry["quantization"]["min"]
        weights[entry["name"]] = values.reshape(entry["shape"])
    return weights


def convolve_features(features: Tensor, kernel: Tensor, bias: Tensor) -> Tensor:
    """`kernel` has TensorFlow's layout: height, width, input channels, output channels."""
    return functional.conv2d(features, kernel.permute(3, 2, 0, 1), bias)


class FaceGraph(nn.Module):
    def forward(self, pixels: Tensor, weight_file: Tensor) -> Tensor:
        """Return each anchor's center and size, as fractions of the image, and its score.

        `pixels` is RGBA with sides in multiples of 64, and is halved to remove aliasing.
        """
        weights = dequantize_weights(weight_file)
        image = functional.avg_pool2d(to_color_planes(pixels), 2)
        image = image - torch.tensor(MEAN_COLOR)[:, None, None] / 255
        features = convolve_features(image, weights["conv0/filters"], weights["conv0/bias"])
        for layer in range(1, 6):
            depthwise, pointwise, bias = (
                weights[f"conv{layer}/{name}"]
                for name in ("depthwise_filter", "pointwise_filter", "bias")
            )
            features = functional.leaky_relu(
                functional.max_pool2d(features, 2, ceil_mode=True), 0.1
            )
            kernel = depthwise.permute(2, 3, 0, 1)
            features = functional.conv2d(features, kernel, padding=1, groups=8 * 2**layer)
            features = convolve_features(features, pointwise, bias)
        features = functional.max_pool2d(functional.leaky_relu(features, 0.1), 2, 1, 1)[..., 1:, 1:]
        outputs = convolve_features(features, weights["conv8/filters"], weights["conv8/bias"])

        row_count, column_count = outputs.shape[2:]
        x, y, width, height, score = outputs.reshape(5, 5, row_count, column_count).unbind(1)
        anchors = torch.tensor(ANCHORS)[..., None, None]
        boxes = [
            (x.sigmoid() + torch.arange(column_count)) / column_count,
            (y.sigmoid() + torch.arange(row_count)[:, None]) / row_count,
            width.exp() * anchors[:, 0] / column_count,
            height.exp() * anchors[:, 1] / row_count,
        ]
        return torch.stack([*boxes, score.sigmoid()], 3).reshape(-1, 5)
