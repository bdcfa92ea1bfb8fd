import type { Point, Quad } from '../../types/geometry';
import type { ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import type { ImagingRuntime } from './imagingRuntime';
import { getDistance, mapQuad } from './perspective';
import { intersectSides, isPlausibleQuad, type Segment } from './quadFitting';
import { renderTestPattern, TEST_PATTERN_CORNERS } from './testPattern';

/**
 * Moves each side of `corners` onto the strongest straight edge near it in the square `pixels`.
 * Resolves to `null` where no outline shows, as around a block of text.
 */
type EdgeFitter = (pixels: Tensor, corners: Quad) => Promise<Quad | null>;

/** In fractions of the frame. */
const MAX_OFFSET = 0.012;
const MIN_EVENNESS = 0.45;
const TEST_SIZE = { width: 512, height: 512 };

async function fitEdges(
  session: ModelSession,
  pixels: Tensor,
  corners: Quad,
): Promise<Quad | null> {
  const sides = corners.map((start, index) => {
    const end = corners[(index + 1) % 4];
    const scale = MAX_OFFSET / getDistance(start, end);
    return { start, end, normal: { x: (end.y - start.y) * scale, y: (start.x - end.x) * scale } };
  });
  const coordinates = sides.flatMap(({ start, end, normal }) => [
    ...[start.x, start.y, end.x, end.y].map((value) => 2 * value - 1),
    ...[normal.x, normal.y].map((value) => 2 * value),
  ]);
  const { offsets, evenness } = await session.run({
    pixels,
    sides: { type: 'float32', data: Float32Array.from(coordinates), dims: [4, 3, 2] },
  });
  if (evenness.data[0] < MIN_EVENNESS) return null;
  const fittedCorners = intersectSides(
    sides.map(({ start, end, normal }, index): Segment => {
      const movePoint = ({ x, y }: Point, offset: number): Point => ({
        x: x + normal.x * offset,
        y: y + normal.y * offset,
      });
      return [
        movePoint(start, offsets.data[2 * index]),
        movePoint(end, offsets.data[2 * index + 1]),
      ];
    }),
  );
  return isPlausibleQuad(fittedCorners) ? fittedCorners : corners;
}

export function createEdgeFitter({ skia, inference }: ImagingRuntime): EdgeFitter {
  const loadModel = createModelLoader(inference, 'edge-fit.onnx', async (session) => {
    const pixels = renderTestPattern(skia, TEST_SIZE, { inner: 'white', outer: 'black' });
    const shifted = mapQuad(TEST_PATTERN_CORNERS, ({ x, y }) => ({ x: x + 0.008, y: y - 0.008 }));
    const corners = await fitEdges(session, pixels, shifted);
    return (
      corners !== null &&
      corners.every((corner, index) => getDistance(corner, TEST_PATTERN_CORNERS[index]) < 0.004)
    );
  });
  return async (pixels, corners) => fitEdges(await loadModel(), pixels, corners);
}
