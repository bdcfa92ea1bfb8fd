"""A U-Net that marks the page in a photo."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.layers import TrainableModel, create_convolution


def upsample_features(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2)


def add_contrast_planes(image: Tensor) -> Tensor:
    """Append amplified horizontal and vertical differences, which show white paper on white."""
    gray = (image[:, :1] + image[:, 1:2] + image[:, 2:] + 0.2).log()
    padded = functional.pad(gray, (1, 1, 1, 1), mode="replicate")
    horizontal = padded[..., 1:-1, 2:] - padded[..., 1:-1, :-2]
    vertical = padded[..., 2:, 1:-1] - padded[..., :-2, 1:-1]
    warmth = (image[:, :1] - image[:, 2:]) * 0.4
    differences = torch.cat([horizontal, vertical, warmth], 1)
    return torch.cat([image * 3 - 2, differences / (differences.abs() + 0.03)], 1)


class PageFinder(TrainableModel):
    def __init__(self) -> None:
        super().__init__()
        widths = [6, 16, 24, 32, 48, 64]
        self.encoder = nn.ModuleList(
            create_convolution(widths[level], widths[level + 1], stride=(2, 2))
            for level in range(5)
        )
        self.residuals = nn.ModuleList(create_convolution(width, width) for width in widths[3:])
        self.context = create_convolution(64, 64, dilation=2)
        self.summary = nn.Linear(64, 64)
        self.projections = nn.ModuleList(
            nn.Conv2d(widths[level + 1], widths[level], 1, bias=False) for level in (4, 3, 2)
        )
        self.decoder = nn.ModuleList(create_convolution(width, width) for width in (48, 32, 24))
        self.head = nn.Conv2d(24, 4, 3, padding=1)

    def forward(self, image: Tensor) -> Tensor:
        """Return the page's logits at half the size of `image`, which is RGB from 0 to 1."""
        features = add_contrast_planes(image)
        skips = []
        for level, layer in enumerate(self.encoder):
            skips.append(features)
            features = layer(features)
            if level >= 2:
                features = features + self.residuals[level - 2](features)
        features = features + self.summary(features.mean((2, 3)))[..., None, None]
        features = features + self.context(features)
        for projection, layer in zip(self.projections, self.decoder, strict=True):
            features = layer(upsample_features(projection(features)) + skips.pop())
        return functional.pixel_shuffle(self.head(features), 2)

    def compute_loss(self, batch: dict[str, Tensor]) -> Tensor:
        target = functional.avg_pool2d(batch["target"], 2)
        nearby_share = functional.avg_pool2d(target, 5, 1, 2, count_include_pad=False)
        weight = 1 + 16 * nearby_share * (1 - nearby_share)
        return functional.binary_cross_entropy_with_logits(self(batch["image"]), target, weight)
