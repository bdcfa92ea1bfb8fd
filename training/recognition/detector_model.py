"""The line detector: a small U-Net that marks the center band of each text line."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.layers import TrainableModel, create_convolution

REFERENCE_CAP_HEIGHT = 14
# In gray levels. It keeps the grain of blank paper from being amplified into strokes.
MIN_CONTRAST = 12
BLOCK_KERNELS = torch.eye(16).reshape(16, 1, 4, 4)


def upsample(features: Tensor, factor: int = 2) -> Tensor:
    upsampled: Tensor = functional.interpolate(features, scale_factor=factor)
    return upsampled


def normalize_contrast(images: Tensor) -> Tensor:
    """Subtract the local mean and divide by the local contrast, so that faded ink counts too."""
    small_images = functional.avg_pool2d(images, 4)
    means = functional.avg_pool2d(small_images, 5, 1, 2, count_include_pad=False)
    peaks = functional.max_pool2d((small_images - means).abs(), 4)
    contrasts = functional.avg_pool2d(peaks, 3, 1, 1, count_include_pad=False) + MIN_CONTRAST
    # The same result as pixel_unshuffle, which ONNX Runtime runs five times slower.
    blocks = functional.conv2d(images, BLOCK_KERNELS, stride=4)
    return (blocks - means) / upsample(contrasts, 4)


class LineDetector(TrainableModel):
    def __init__(self) -> None:
        super().__init__()
        self.fine_encoder = nn.Sequential(create_convolution(16, 16), create_convolution(16, 16))
        self.middle_encoder = nn.Sequential(
            create_convolution(16, 32, stride=(2, 2)), create_convolution(32, 32)
        )
        self.coarse_encoder = nn.Sequential(
            create_convolution(32, 40, stride=(2, 2)),
            create_convolution(40, 40),
            create_convolution(40, 32, dilation=2),
        )
        self.middle_decoder = create_convolution(32, 16)
        self.fine_decoder = create_convolution(16, 16)
        self.head = nn.Conv2d(16, 5, 1)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        """Return band logits at stride 2, and log cap heights at stride 4."""
        fine = self.fine_encoder(normalize_contrast(images))
        middle = self.middle_encoder(fine)
        middle = self.middle_decoder(middle + upsample(self.coarse_encoder(middle)))
        outputs = self.head(self.fine_decoder(fine + upsample(middle)))
        bands, log_heights = outputs.split([4, 1], 1)
        return functional.pixel_shuffle(bands, 2), log_heights

    def compute_loss(self, batch: dict[str, Tensor]) -> Tensor:
        bands, log_heights = self(batch["image"])
        # A missed line is a leak and a false one is only read as empty, so misses cost more. A
        # short band, such as a lone digit, has few pixels and gets the largest weight.
        band_density = upsample(functional.avg_pool2d(batch["bands"], 12, 4, 4), 4)
        weights = 1 + batch["bands"] * (0.25 / (band_density + 0.04))
        # Two lines whose bands touch are both lost.
        weights += 2 * batch["gaps"]
        band_loss = functional.binary_cross_entropy_with_logits(bands, batch["bands"], weights)
        is_text = batch["cap_heights"] > 0
        expected_log_heights = (batch["cap_heights"].clamp(min=1) / REFERENCE_CAP_HEIGHT).log()
        height_errors: Tensor = (log_heights - expected_log_heights).abs() * is_text
        return 4 * band_loss + height_errors.sum() / (is_text.sum() + 1)
