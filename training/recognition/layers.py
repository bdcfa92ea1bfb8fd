"""Building blocks of both networks."""

from abc import ABC, abstractmethod

from torch import Tensor, nn

Pair = tuple[int, int]


class TrainableModel(nn.Module, ABC):
    @abstractmethod
    def compute_loss(self, batch: dict[str, Tensor]) -> Tensor: ...


def create_convolution(
    input_channels: int,
    output_channels: int,
    kernel: Pair = (3, 3),
    stride: Pair = (1, 1),
    dilation: int = 1,
) -> nn.Sequential:
    padding = dilation * ((kernel[0] - 1) // 2), dilation * ((kernel[1] - 1) // 2)
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel, stride, padding, dilation, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )
