"""The weight-free graph that turns RGBA pixels into the gray images that the models read."""

import numpy as np
import onnx

from recognition.onnx_export import OPSET_VERSION

# ONNX Runtime multiplies rows of 16 pixels five times faster than single pixels.
PIXELS_PER_ROW = 16
LUMA_IN_64THS = [[19], [38], [7], [0]]
# In gray levels of the quarter-size image. A hairline of 92% gray on white exceeds it.
MAX_BLANK_CONTRAST = 4


def build_halving_nodes(source: str, target: str) -> str:
    """Pool floats, which ONNX Runtime does twice as fast as it resizes bytes."""
    return f"""
  {source}_floats = Cast <to = {onnx.TensorProto.FLOAT}> ({source})
  {source}_means = AveragePool <kernel_shape = [2, 2], strides = [2, 2]> ({source}_floats)
  {target} = Cast <to = {onnx.TensorProto.UINT8}> ({source}_means)
"""


GRAPH = f"""
<ir_version: 8, opset_import: ["" : {OPSET_VERSION}]>
pyramid (uint8[N, {4 * PIXELS_PER_ROW}] pixels, int32[4] shape) => (
  uint8[1, 1, H, W] full,
  uint8[1, 1, H2, W2] half,
  uint8[1, 1, H4, W4] quarter,
  uint8[1, 1, H16, W16] inkedCells
) <
  float one = {{1}}, uint8 zero = {{0}}, float luma_scale = {{{1 / 64}}}, int8 luma_zero = {{0}},
  float max_blank_contrast = {{{MAX_BLANK_CONTRAST}}}
> {{
  gray = QLinearMatMul (pixels, one, zero, luma, luma_scale, luma_zero, one, zero)
  long_shape = Cast <to = {onnx.TensorProto.INT64}> (shape)
  full = Reshape (gray, long_shape)
  {build_halving_nodes("full", "half")}
  {build_halving_nodes("half", "quarter")}

  tones = Cast <to = {onnx.TensorProto.FLOAT}> (quarter)
  negated_tones = Neg (tones)
  maxima = MaxPool <kernel_shape = [4, 4], strides = [4, 4], ceil_mode = 1> (tones)
  negated_minima = MaxPool <kernel_shape = [4, 4], strides = [4, 4], ceil_mode = 1> (negated_tones)
  contrasts = Add (maxima, negated_minima)
  is_inked = Greater (contrasts, max_blank_contrast)
  inkedCells = Cast <to = {onnx.TensorProto.UINT8}> (is_inked)
}}
"""


def build_gray_pyramid() -> onnx.ModelProto:
    model = onnx.parser.parse_model(GRAPH)
    luma = np.kron(np.eye(PIXELS_PER_ROW), LUMA_IN_64THS).astype(np.int8)
    model.graph.initializer.append(onnx.numpy_helper.from_array(luma, "luma"))
    return model
