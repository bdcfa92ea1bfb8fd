"""The line reader: a convolutional network with one CTC frame for every two columns."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognition.alphabet import ACCENT_CLASS_COUNT, CHARACTER_CLASS_COUNT
from recognition.layers import TrainableModel, create_convolution

CHANNEL_COUNT = 160
# The flags of a frame: inside a word, and upside down.
OUTPUT_SIZES = [CHARACTER_CLASS_COUNT, ACCENT_CLASS_COUNT, 2]
SEPARATOR_VALUE = -2.0


def normalize_lines(strips: Tensor, line_numbers: Tensor) -> Tensor:
    """Give each line zero mean, unit contrast and positive ink, whatever its colors are.

    `strips` is [batch, row, column] and `line_numbers` is [batch, column], 0 between two lines.
    """

    def sum_by_line(values: Tensor) -> Tensor:
        return torch.zeros_like(values).scatter_add(1, line_numbers, values).gather(1, line_numbers)

    column_means = strips.mean(1)
    # Deviations from a column's own mean ignore a shadow that falls across the line.
    deviations = strips - column_means[:, None]
    squares = deviations * deviations
    column_counts = sum_by_line(torch.ones_like(column_means))
    means = sum_by_line(column_means) / column_counts
    contrasts = (sum_by_line(squares.mean(1)) / column_counts).sqrt() + 2
    # Ink is the rarer tone, so the third moment has its sign.
    gains = torch.where(sum_by_line((squares * deviations).mean(1)) > 0, 1.0, -1.0) / contrasts
    is_line = line_numbers > 0
    offsets = torch.where(is_line, -means * gains, SEPARATOR_VALUE)
    return strips * (gains * is_line)[:, None] + offsets[:, None]


class LineReader(TrainableModel):
    def __init__(self) -> None:
        super().__init__()
        self.strokes = nn.Sequential(
            create_convolution(1, 16, (4, 4), (2, 2)),
            create_convolution(16, 40, stride=(2, 2)),
            create_convolution(40, 64, stride=(2, 1)),
            create_convolution(64, 80, stride=(2, 1)),
            create_convolution(80, CHANNEL_COUNT, (2, 1)),
        )
        self.context = nn.ModuleList(
            create_convolution(CHANNEL_COUNT, CHANNEL_COUNT, (1, 3), dilation=dilation)
            for dilation in (1, 2, 4, 7, 1)
        )
        self.head = nn.Linear(CHANNEL_COUNT, 2 * sum(OUTPUT_SIZES))

    def forward(self, strips: Tensor) -> tuple[Tensor, ...]:
        """Return character, accent and flag logits, each as [batch, frame, class]."""
        features = self.strokes(strips[:, None])
        for layer in self.context:
            features = features + layer(features)
        logits = self.head(features.flatten(2).transpose(1, 2))
        frames = logits.reshape(strips.shape[0], -1, sum(OUTPUT_SIZES))
        return tuple(frames.split(OUTPUT_SIZES, 2))

    def compute_loss(self, batch: dict[str, Tensor]) -> Tensor:
        characters, accents, flags = self(normalize_lines(batch["image"], batch["line_numbers"]))
        log_probabilities = characters.log_softmax(2)
        text_loss = functional.ctc_loss(
            log_probabilities.transpose(0, 1),
            batch["classes"],
            torch.full_like(batch["class_count"], characters.shape[1]),
            batch["class_count"],
            reduction="sum",
            zero_infinity=True,
        )
        # CTC alone may emit a character anywhere near its glyph. This term anchors it.
        center_loss = functional.nll_loss(log_probabilities.flatten(0, 1), batch["centers"].ravel())
        accent_loss = functional.cross_entropy(accents.flatten(0, 1), batch["accents"].ravel())
        flag_loss = functional.binary_cross_entropy_with_logits(flags.mT, batch["flags"])
        auxiliary_loss = 0.15 * center_loss + 0.7 * accent_loss + flag_loss
        return text_loss / batch["class_count"].sum() + auxiliary_loss
