import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../types/geometry';
import { createModelLoader } from '../runtime/verifiedModel';
import type { ImagingRuntime } from './imagingRuntime';
import { createImageFromPixels } from './pageImage';
import { drawRectified, renderPixelTensor } from './resampling';
import { renderTestPattern } from './testPattern';

/** Returns a small negative of the blank page in the photo's light. The caller disposes of it. */
export type PaperColorEstimator = (photo: SkImage, corners: Quad) => Promise<SkImage>;

const INPUT_SIZE = { width: 768, height: 768 };

export function createPaperColorEstimator({
  skia,
  inference,
}: ImagingRuntime): PaperColorEstimator {
  const loadModel = createModelLoader(inference, 'paper-color.onnx', async (session) => {
    const pixels = renderTestPattern(skia, INPUT_SIZE, { inner: '#202020', outer: '#c8c8c8' });
    const { data, dims } = (await session.run({ pixels })).paper;
    const centerLevel = 255 - data[(data.length + dims[1] * 4) / 2];
    return centerLevel > 170 && centerLevel < 200;
  });

  return async (photo, corners) => {
    const session = await loadModel();
    const pixels = renderPixelTensor(skia, INPUT_SIZE, (canvas) =>
      drawRectified(canvas, photo, corners, INPUT_SIZE),
    );
    const { data, dims } = (await session.run({ pixels })).paper;
    return createImageFromPixels(skia, { width: dims[1], height: dims[0] }, new Uint8Array(data));
  };
}
