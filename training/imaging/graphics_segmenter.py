"""A U-Net that marks codes, handwriting, pictures and print on a gray page."""

from enum import IntEnum

import torch
from torch import Tensor, nn
from torch.nn import functional

from imaging.page_finder import upsample_features
from recognition.layers import TrainableModel, create_convolution

CELL_SIZE = 4


class GraphicClass(IntEnum):
    """The output channels. SIGNATURE has a meaning only where there is HANDWRITING."""

    BARCODE = 0
    HANDWRITING = 1
    PICTURE = 2
    SIGNATURE = 3
    PRINT = 4


CLASS_WEIGHTS = [1.5, 2, 0.5, 1, 0.4]


def measure_ink(gray: Tensor) -> Tensor:
    """Return darkness relative to the paper nearby, with faint ink amplified."""
    paper = functional.max_pool2d(functional.max_pool2d(gray, 16), 5, 1, 2)
    gain = functional.interpolate(1 / (paper + 8), scale_factor=4, mode="bilinear")
    tone = gray * functional.interpolate(gain, scale_factor=4)
    return 0.9 - tone * tone


class GraphicsSegmenter(TrainableModel):
    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Sequential(
            create_convolution(1, 16, (4, 4), (2, 2)), create_convolution(16, 24, stride=(2, 2))
        )
        widths = [24, 40, 56, 64]
        self.encoder = nn.ModuleList(
            create_convolution(widths[level], widths[level + 1], stride=(2, 2))
            for level in range(3)
        )
        self.residuals = nn.ModuleList(create_convolution(width, width) for width in widths[1:])
        self.projections = nn.ModuleList(
            nn.Conv2d(widths[level + 1], widths[level], 1, bias=False) for level in (2, 1)
        )
        self.decoder = nn.ModuleList([create_convolution(56, 56), create_convolution(40, 32)])
        self.head = nn.Conv2d(32, 4 * len(GraphicClass), 1)
        nn.init.constant_(self.head.bias, -2)

    def forward(self, gray: Tensor) -> Tensor:
        """Return each cell's logits. `gray` is from 0 to 255, with sides in multiples of 32."""
        features = self.stem(measure_ink(gray))
        skips = []
        for layer, residual in zip(self.encoder, self.residuals, strict=True):
            skips.append(features)
            features = layer(features)
            features = features + residual(features)
        for projection, layer in zip(self.projections, self.decoder, strict=True):
            features = layer(upsample_features(projection(features)) + skips.pop())
        return functional.pixel_shuffle(self.head(features), 2)

    def compute_loss(self, batch: dict[str, Tensor]) -> Tensor:
        target = batch["target"]
        weight = torch.tensor(CLASS_WEIGHTS)[:, None, None] * (1 + 0.5 * target)
        weight[:, GraphicClass.SIGNATURE] = target[:, GraphicClass.HANDWRITING] + 0.1
        # A small code leaks as much as a large one.
        codes = target[:, GraphicClass.BARCODE]
        weight[:, GraphicClass.BARCODE] *= 1 + codes * 120 / (40 + codes.sum((1, 2), keepdim=True))
        return 5 * functional.binary_cross_entropy_with_logits(self(batch["image"]), target, weight)
