import type { Quad } from '../../types/geometry';
import type { ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import type { ImagingRuntime } from './imagingRuntime';
import { getHomography, getRectifiedSize, mapQuad, transformPoint } from './perspective';
import type { Rectifier } from './rectifier';
import { getTensorSize, scaleSize } from './resampling';
import { FULL_FRAME } from './scanner';
import { renderInStrips } from './strips';
import { renderTestPattern } from './testPattern';

/**
 * Resolves to the share of an edge's contrast that lies in its steepest one-pixel step, in the
 * direction where that is lowest: about 0.17 for a smear, and 1 for crisp print or a blank page.
 */
type SharpnessMeter = (photo: Tensor, corners: Quad) => Promise<number>;

const MAX_PIXEL_COUNT = 700_000;
const MIN_SIDE = 32;
/** Keeps the page's own edges out of the measurement. */
const MARGIN = 0.04;

async function measureSharpness(session: ModelSession, pixels: Tensor): Promise<number> {
  const { ratios } = await session.run({ pixels });
  return Math.min(...ratios.data);
}

export function createSharpnessMeter(
  { skia, inference }: ImagingRuntime,
  rectifyStrip: Rectifier,
): SharpnessMeter {
  const loadModel = createModelLoader(inference, 'sharpness.onnx', async (session) => {
    // At this size the pattern's edges fall in the middle of a pixel, and so take two steps.
    const size = { width: 102, height: 102 };
    const pixels = renderTestPattern(skia, size, { inner: '#808080', outer: 'white' });
    return Math.abs((await measureSharpness(session, pixels)) - 0.58) < 0.1;
  });

  return async (photo, corners) => {
    const session = await loadModel();
    const homography = getHomography(corners);
    const interior = mapQuad(FULL_FRAME, ({ x, y }) =>
      transformPoint(homography, { x: Math.abs(x - MARGIN), y: Math.abs(y - MARGIN) }),
    );
    const { width, height } = getRectifiedSize(interior, getTensorSize(photo));
    const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    const size = scaleSize({ width, height }, Math.max(scale, MIN_SIDE / Math.min(width, height)));
    const pixels = await renderInStrips(size, (strip) =>
      rectifyStrip({ photo, corners: interior, background: 'transparent' }, strip),
    );
    return measureSharpness(session, pixels);
  };
}
