import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import { readRgbaPixels } from '../imaging/pageImage';
import { clampValue } from '../redaction/boxGeometry';
import type { Tensor } from '../runtime/inference';
import type { RecognitionModels } from './models';

/** `levels` holds the page in gray at full, half and quarter size. */
export type GrayPage = Size & { levels: Tensor[] };

export async function createGrayPage(models: RecognitionModels, image: SkImage): Promise<GrayPage> {
  const [width, height] = [image.width(), image.height()];
  const { full, half, quarter } = await models.pyramid.run({
    pixels: { type: 'uint8', data: readRgbaPixels(image), dims: [width * height, 4] },
    shape: { type: 'int32', data: Int32Array.of(1, 1, height, width), dims: [4] },
  });
  return { width, height, levels: [full, half, quarter] };
}

/** Returns the level that bilinear sampling reduces to `scale` without skipping pixels. */
export function selectLevel({ levels }: GrayPage, scale: number): Tensor {
  return levels[clampValue(Math.floor(-Math.log2(scale)), 0, levels.length - 1)];
}
