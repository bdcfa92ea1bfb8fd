"""The training loop: Muon for convolution kernels and AdamW for the other parameters."""

import random
import time
from collections.abc import Callable
from pathlib import Path

import cv2
import torch
from torch import Tensor
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from recognition.layers import TrainableModel

PEAK_LEARNING_RATE = 0.004
WEIGHT_DECAY = 0.05
MOMENTUM = 0.95
WARMUP_STEP_COUNT = 50
DECAY_SHARE = 0.7
CHECKPOINT_INTERVAL = 250


def configure_process(seed: int) -> None:
    """Seed the random number generators, and limit the libraries to one thread."""
    random.seed(seed)
    torch.manual_seed(seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Run the Newton-Schulz iteration of torch.optim.Muon, whose bfloat16 is slow on a CPU."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
    return matrix


def update_kernel(kernel: Tensor, momentum: Tensor, learning_rate: float) -> None:
    assert kernel.grad is not None
    momentum.lerp_(kernel.grad, 1 - MOMENTUM)
    update = orthogonalize_matrix(kernel.grad.lerp(momentum, MOMENTUM).flatten(1))
    step_size = learning_rate * 0.2 * max(update.shape) ** 0.5
    kernel.data.mul_(1 - learning_rate * WEIGHT_DECAY).sub_(step_size * update.view(kernel.shape))


def train_model(
    model: TrainableModel,
    generate_batch: Callable[[], dict[str, Tensor]],
    step_count: int,
    checkpoint_path: Path,
) -> None:
    """Train `model` and write the moving average of its weights to `checkpoint_path`."""
    kernels, other_parameters = [], []
    for name, parameter in model.named_parameters():
        if parameter.ndim == 4 and not name.startswith("head"):
            parameter.data = parameter.data.contiguous(memory_format=torch.channels_last)
            kernels.append(parameter)
        else:
            other_parameters.append(parameter)
    momentums = [torch.zeros_like(kernel) for kernel in kernels]
    optimizer = torch.optim.AdamW(other_parameters, betas=(0.9, 0.98), fused=True)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.96), use_buffers=True)
    start_time, loss_sum = time.process_time(), 0.0
    for step in range(1, step_count + 1):
        decay = (1 - (step - 1) / step_count) / DECAY_SHARE
        learning_rate = PEAK_LEARNING_RATE * min(step / WARMUP_STEP_COUNT, 1, decay)
        optimizer.param_groups[0]["lr"] = learning_rate
        model.zero_grad()
        loss = model.compute_loss(generate_batch())
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(model.parameters(), 2)
        optimizer.step()
        for kernel, momentum in zip(kernels, momentums, strict=True):
            update_kernel(kernel, momentum, learning_rate)
        loss_sum += loss.item()
        if step % 5 == 0:
            average.update_parameters(model)
        if step % CHECKPOINT_INTERVAL == 0 or step == step_count:
            torch.save(average.module.state_dict(), checkpoint_path)
            cpu_seconds = time.process_time() - start_time
            mean_loss, loss_sum = loss_sum / CHECKPOINT_INTERVAL, 0
            print(f"step {step}: loss {mean_loss:.4f}, {cpu_seconds:.0f} CPU s", flush=True)
