import type { Quad, Size } from '../../types/geometry';
import type { Tensor } from '../runtime/inference';
import type { SkiaApi } from '../runtime/skia';
import { renderPixelTensor } from './resampling';

export const TEST_PATTERN_CORNERS: Quad = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.25 },
  { x: 0.75, y: 0.75 },
  { x: 0.25, y: 0.75 },
];

/** The input of the scanner's known-answer tests: a rectangle over the middle half of each axis. */
export function renderTestPattern(
  skia: SkiaApi,
  size: Size,
  { inner, outer }: { inner: string; outer: string },
): Tensor {
  return renderPixelTensor(skia, size, (canvas) => {
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(skia.Color(inner));
    canvas.clear(skia.Color(outer));
    canvas.scale(size.width, size.height);
    canvas.drawRect({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }, paint);
    paint.dispose();
  });
}
