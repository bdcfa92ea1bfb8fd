"""The weight-free graphs that measure a photo, given as RGBA bytes of shape [height, width, 4]."""

import torch
from torch import Tensor, nn
from torch.nn import functional

PAPER_GRID_SIZE = 192
# Below this share of the brightest paper, a region counts as printed and not as shaded.
MIN_SHADOW_LEVEL = 0.3
# An enclosed region that is this close to its surroundings counts as a crease or a dent.
MIN_CREASE_LEVEL = 0.93
MAX_TINT_DEVIATION = 0.14
# This share of the paper's level becomes white, which removes the paper's grain.
WHITE_POINT = 0.96

EDGE_OFFSET_COUNT = 33
EDGE_SEGMENT_COUNT = 12
EDGE_SEGMENT_LENGTH = 8
EDGE_OVERSAMPLING = 4

MIN_EDGE_CONTRAST = 0.05


def to_color_planes(pixels: Tensor) -> Tensor:
    return pixels.permute(2, 0, 1)[None, :3].float() / 255


def dilate_image(image: Tensor, size: int) -> Tensor:
    return functional.max_pool2d(image, size, 1, size // 2)


def smooth_image(image: Tensor, size: int) -> Tensor:
    return functional.avg_pool2d(image, size, 1, size // 2, count_include_pad=False)


def fill_holes(brightness: Tensor) -> Tensor:
    """Raise each dark region that does not reach the border to the level around it."""
    interior = torch.ones(1, 1, PAPER_GRID_SIZE - 2, PAPER_GRID_SIZE - 2)
    darkness = -brightness
    marker = darkness - functional.pad(interior, (1, 1, 1, 1))
    for _ in range(PAPER_GRID_SIZE // 2):
        marker = torch.minimum(dilate_image(marker, 5), darkness)
    return -marker


class PaperColorGraph(nn.Module):
    def forward(self, pixels: Tensor) -> Tensor:
        """Return the blank page in the same light, as RGBA levels above 0 and up to 1.

        A shadow enters from the page's border. Text, stamps and pictures lie inside the margins.
        """
        color = functional.avg_pool2d(to_color_planes(pixels), 4)
        closed = -dilate_image(-dilate_image(color, 5), 5)
        brightness = closed.amax(1, keepdim=True).clamp(min=0.01)
        peak = brightness.amax().clamp(min=0.25)
        level = torch.maximum(brightness, fill_holes(brightness) * MIN_CREASE_LEVEL)
        level = torch.maximum(level, peak * MIN_SHADOW_LEVEL)

        tint = closed / brightness
        whiteness = (closed.mean(1, keepdim=True) / peak) ** 6 + 1e-9
        page_tint = (tint * whiteness).sum((2, 3), keepdim=True) / whiteness.sum()
        deviation = (tint - page_tint).abs().amax(1, keepdim=True)
        is_paper = ((deviation < MAX_TINT_DEVIATION) & (brightness >= level)).float()
        tint_sum = smooth_image(tint * is_paper, 7) + page_tint * 0.01
        paper = level * tint_sum / (smooth_image(is_paper, 7) + 0.01)
        planes = torch.cat([(paper * WHITE_POINT).clamp(min=1 / 255), torch.ones_like(level)], 1)
        return planes[0].permute(1, 2, 0)


class EdgeFitGraph(nn.Module):
    def forward(self, pixels: Tensor, sides: Tensor) -> tuple[Tensor, Tensor]:
        """Return, for each side, the offsets from -1 to 1 of the two ends of its strongest edge.

        Also return how evenly the edges run in the frame: 1 for a page's outline, less for text.
        `sides` is [4, 3, 2]: a start, an end and the largest offset, from -1 to 1 in the image.
        """
        column_count = EDGE_SEGMENT_COUNT * EDGE_SEGMENT_LENGTH
        offsets = torch.linspace(-1, 1, EDGE_OFFSET_COUNT)
        positions = torch.linspace(0, 1, column_count * EDGE_OVERSAMPLING)[:, None]
        rows = torch.linspace(-1, 1, EDGE_OFFSET_COUNT + 2) * (1 + 2 / (EDGE_OFFSET_COUNT - 1))
        start, end, normal = sides[:, :, None, None].unbind(1)
        grid = start + (end - start) * positions + normal * rows[:, None, None]
        samples = functional.grid_sample(
            to_color_planes(pixels), grid.flatten(0, 1)[None], align_corners=False
        )
        strips = samples.reshape(3, 4, EDGE_OFFSET_COUNT + 2, -1).transpose(0, 1)
        is_inside = (grid.abs().amax(3) < 0.997).float()[:, None]
        steps = (strips[:, :, 2:] - strips[:, :, :-2]) * is_inside[:, :, 2:] * is_inside[:, :, :-2]
        steps = functional.avg_pool2d(steps, (1, EDGE_OVERSAMPLING))

        # Deriving the candidates from an input keeps their sampling grid out of the file.
        candidates = torch.cartesian_prod(offsets, offsets) + 0 * sides[:, :1]
        columns = torch.linspace(0, 1, column_count)
        line_rows = candidates[..., :1] * (1 - columns) + candidates[..., 1:] * columns
        lines = torch.stack([(2 * columns - 1).expand_as(line_rows), line_rows], 3)
        line_steps = functional.grid_sample(steps, lines, align_corners=True)
        contrasts = functional.avg_pool2d(line_steps, (1, EDGE_SEGMENT_LENGTH)).abs().mean(1)
        # The root favors an edge that runs the whole side over a stronger, partial one.
        scores = (contrasts + 0.002).sqrt().mean(2) * (1 - 0.3 * candidates.square().mean(2))
        best = scores.argmax(1)

        best_lines = lines[0][best][:, None]
        best_steps = functional.grid_sample(steps, best_lines, align_corners=True)
        segments = best_steps.reshape(4, 3, EDGE_SEGMENT_COUNT, EDGE_SEGMENT_LENGTH)
        evenness = segments.mean(3).square().sum(1) / (segments.square().mean(3).sum(1) + 2e-5)
        is_in_frame = is_inside.reshape(4, EDGE_OFFSET_COUNT + 2, EDGE_SEGMENT_COUNT, -1).amin(
            (1, 3)
        )
        return candidates[0][best], (evenness * is_in_frame).sum()[None] / (
            is_in_frame.sum() + 1e-3
        )


def measure_differences(gray: Tensor, direction: tuple[int, int], start: int, end: int) -> Tensor:
    """Return each block's largest difference between pixels `start` and `end` steps away."""
    x, y = direction
    first, second = (
        gray[..., 3 + count * y : count * y - 4, 3 + count * x : count * x - 4]
        for count in (start, end)
    )
    return functional.max_pool2d((first - second).abs(), 16)


class SharpnessGraph(nn.Module):
    def forward(self, pixels: Tensor) -> Tensor:
        """Return, in four directions, the share of an edge's contrast within its steepest step.

        A blank image gives 1.
        """
        gray = (pixels[None, None, :, :, 1].float() + 16).log()
        directions = (1, 0), (0, 1), (1, 1), (1, -1)
        steps = torch.cat([measure_differences(gray, direction, 0, 1) for direction in directions])
        contrast = torch.maximum(
            *(measure_differences(gray, axis, -3, 3) for axis in directions[:2])
        )
        is_opaque = functional.max_pool2d(255 - pixels[None, None, :, :, 3].float(), 23, 16) == 0
        weights = steps * is_opaque * (contrast - MIN_EDGE_CONTRAST).clamp(0, 0.3) ** 2
        step_sums, contrast_sums = ((plane * weights).sum((1, 2, 3)) for plane in (steps, contrast))
        return (step_sums + 1e-5) / (contrast_sums + 1e-5)
