import type { Quad } from '../../types/geometry';
import type { Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import type { ImagingRuntime } from './imagingRuntime';
import type { Rectifier } from './rectifier';
import { renderInStrips } from './strips';
import { renderTestPattern } from './testPattern';

/** Resolves to a small image of the blank page in the photo's light, as RGBA levels up to 1. */
type PaperColorEstimator = (photo: Tensor, corners: Quad) => Promise<Tensor>;

const INPUT_SIZE = { width: 768, height: 768 };

export function createPaperColorEstimator(
  { skia, inference }: ImagingRuntime,
  rectifyStrip: Rectifier,
): PaperColorEstimator {
  const loadModel = createModelLoader(inference, 'paper-color.onnx', async (session) => {
    const pixels = renderTestPattern(skia, INPUT_SIZE, { inner: '#202020', outer: '#c8c8c8' });
    const { data, dims } = (await session.run({ pixels })).paper;
    const centerLevel = 255 * data[(data.length + dims[1] * 4) / 2];
    return centerLevel > 170 && centerLevel < 200;
  });

  return async (photo, corners) => {
    const session = await loadModel();
    const pixels = await renderInStrips(INPUT_SIZE, (strip) =>
      rectifyStrip({ photo, corners, background: 'transparent' }, strip),
    );
    return (await session.run({ pixels })).paper;
  };
}
