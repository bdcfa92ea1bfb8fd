"""The weight-free graph that finds the ink that a PDF's own text does not account for."""

from collections.abc import Callable

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.gray_pyramid import MAX_BLANK_CONTRAST

# In pixels of the quarter-size image, which makes 16 points at 200 dpi.
MIN_RULE_LENGTH = 11
BLACK, WHITE = 0, 255


def reduce_windows(
    tones: Tensor, combine: Callable[[Tensor, Tensor], Tensor], identity: int
) -> Tensor:
    """Combine the `MIN_RULE_LENGTH` pixels of a column that surround each pixel.

    Doubling the window on bytes is three times faster than ONNX Runtime's MaxPool.
    """
    margin = MIN_RULE_LENGTH // 2
    tones = functional.pad(tones, (0, 0, margin, margin), value=identity)
    length = 1
    while length < MIN_RULE_LENGTH:
        shift = min(length, MIN_RULE_LENGTH - length)
        tones = combine(tones[:, :, :-shift], tones[:, :, shift:])
        length += shift
    return tones


def close_columns(tones: Tensor) -> Tensor:
    """Apply a morphological closing, which keeps only dark parts that are as tall as a rule."""
    return reduce_windows(reduce_windows(tones, torch.maximum, BLACK), torch.minimum, WHITE)


class InkFinderGraph(nn.Module):
    def forward(self, image: Tensor, mask: Tensor) -> Tensor:
        """Mark the pixels outside `mask` that are not part of a fill or an axis-aligned rule."""
        is_unmasked = ~mask.bool()
        # The second image of the batch finds light ink. A masked pixel is never a maximum.
        tones = torch.cat([image.float(), WHITE - image.float()]) * is_unmasked
        horizontal_rules = close_columns(tones.byte().transpose(2, 3)).transpose(2, 3)
        vertical_rules = close_columns(tones.byte())
        background = close_columns(horizontal_rules)
        # Where two rules cross, their ink adds up.
        ink = horizontal_rules.float() + vertical_rules.float() - background.float() - tones
        marks = (torch.maximum(ink[:1], ink[1:]) > MAX_BLANK_CONTRAST) & is_unmasked
        return marks.byte()
