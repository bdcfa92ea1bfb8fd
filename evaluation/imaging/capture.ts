import type { SkImage } from '@shopify/react-native-skia';
import sharp, { type Sharp } from 'sharp';
import { readRgbaPixels } from '../../src/engine/imaging/pageImage';
import { getImageSize } from '../../src/engine/imaging/resampling';

/** Returns `image` as a JPEG file, after `degrade` has imitated a lens or a scanner. */
export async function captureImage(
  image: SkImage,
  degrade: (pipeline: Sharp) => Sharp,
): Promise<Uint8Array> {
  const pipeline = sharp(readRgbaPixels(image), { raw: { ...getImageSize(image), channels: 4 } });
  return new Uint8Array(await degrade(pipeline.removeAlpha()).jpeg({ quality: 82 }).toBuffer());
}
