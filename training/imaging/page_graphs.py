"""The weight-free graphs that render a strip of a page, as RGBA bytes of shape [height, width, 4].

`rows` and `columns` hold the centers of the strip's pixels, in fractions of the page. The graphs
interpolate by gathering, since ONNX Runtime's GridSample and Resize are slower, and GridSample
needs the whole photo as floats.
"""

import torch
from torch import Tensor, nn

RED, GREEN, BLUE = range(3)
# The Document filter makes every tone this many times as dark, which deepens thermal print.
CONTRAST = 1.3
# A cast to an integer truncates, so it rounds once this is added.
ROUNDING_OFFSET = 0.5


def to_indices(positions: Tensor, pixel_count: int) -> Tensor:
    """Return the fractional pixel index of each of `positions`, on an axis of `pixel_count`."""
    return (positions - 0.5).clamp(0, pixel_count - 1)


def interpolate_levels(before: Tensor, after: Tensor, weights: Tensor) -> Tensor:
    # torch.lerp exports as two interpolations and a Where.
    return before + (after - before) * weights


def transform_grid(homography: Tensor, rows: Tensor, columns: Tensor) -> tuple[Tensor, Tensor]:
    x, y, depth = (
        (factors[0] * columns + (factors[1] * rows[:, None] + factors[2])).flatten()
        for factors in homography.unbind()
    )
    return x / depth, y / depth


def sample_colors(photo: Tensor, x: Tensor, y: Tensor) -> list[Tensor]:
    """Return the red, green and blue levels of `photo` at each point.

    A JPEG file holds hue at half resolution. So only green is interpolated, and the nearest pixel
    gives the differences of red and blue from it.
    """
    height, width, _ = photo.shape
    column, row = to_indices(x, width), to_indices(y, height)

    def read_levels(offsets: Tensor) -> Tensor:
        return photo.flatten().gather(0, offsets).float()

    left, right = (index.int() * 4 + GREEN for index in (column, column.ceil()))
    top, bottom = (index.int() * (4 * width) for index in (row, row.ceil()))
    column_weights, row_weights = column - column.int(), row - row.int()
    green = interpolate_levels(
        interpolate_levels(read_levels(top + left), read_levels(top + right), column_weights),
        interpolate_levels(read_levels(bottom + left), read_levels(bottom + right), column_weights),
        row_weights,
    )
    nearest = ((row + ROUNDING_OFFSET).int() * width + (column + ROUNDING_OFFSET).int()) * 4
    change = green - read_levels(nearest + GREEN)
    return [read_levels(nearest + RED) + change, green, read_levels(nearest + BLUE) + change]


class RectifierGraph(nn.Module):
    def forward(
        self, photo: Tensor, homography: Tensor, background: Tensor, rows: Tensor, columns: Tensor
    ) -> Tensor:
        """Sample the opaque `photo` at the pixel to which `homography` maps each point.

        Outside of `photo`, all four channels get the level `background`.
        """
        height, width, _ = photo.shape
        x, y = transform_grid(homography, rows, columns)
        is_inside = ((x >= 0) & (x <= width) & (y >= 0) & (y <= height)).float()
        outside_levels = background * (1 - is_inside) + ROUNDING_OFFSET
        planes = [
            levels * is_inside + outside_levels for levels in (*sample_colors(photo, x, y), 255)
        ]
        return torch.stack(planes).T.clamp(0, 255).byte().reshape(rows.shape[0], -1, 4)


class DocumentFilterGraph(nn.Module):
    def forward(self, pixels: Tensor, paper: Tensor, rows: Tensor, columns: Tensor) -> Tensor:
        """Divide `pixels` by `paper`, a small image of the whole blank page, and deepen the ink."""
        height, width, _ = paper.shape
        row, column = to_indices(rows * height, height), to_indices(columns * width, width)
        # Only the few rows of `paper` that the strip lies on are stretched to its width.
        row_indices = torch.arange(row[0].floor(), row[-1].ceil() + 1)
        paper_rows = paper.index_select(0, row_indices.long()) / CONTRAST
        stretched_rows = interpolate_levels(
            paper_rows.index_select(1, column.long()),
            paper_rows.index_select(1, column.ceil().long()),
            (column - column.floor())[:, None],
        )
        row_weights = (1 - (row[:, None] - row_indices).abs()).relu()
        divisors = (row_weights @ stretched_rows.flatten(1)).reshape(pixels.shape)
        levels = pixels.float() / divisors + (255 * (1 - CONTRAST) + ROUNDING_OFFSET)
        return levels.clamp(0, 255).byte()
