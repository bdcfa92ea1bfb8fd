import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import type { PageImage } from '../../types/page';
import type { SkiaApi } from '../runtime/skia';
import { decodeImage, drawImage, encodeJpeg } from './pageImage';
import { drawResized, getImageSize, limitSize } from './resampling';
import { rotateImage, rotateTextLayer } from './rotation';

export function withDecodedImage<T>(
  skia: SkiaApi,
  bytes: Uint8Array,
  callback: (image: SkImage) => T,
): T {
  const image = decodeImage(skia, bytes);
  try {
    return callback(image);
  } finally {
    image.dispose();
  }
}

export function encodeAndDisposeImage(image: SkImage): Uint8Array {
  try {
    return encodeJpeg(image);
  } finally {
    image.dispose();
  }
}

export function renderJpeg(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  return encodeAndDisposeImage(drawImage(skia, size, draw));
}

/** Encodes the pixels again, so no metadata carries over. `maxSide` bounds the longer side. */
export function convertToJpeg(skia: SkiaApi, bytes: Uint8Array, maxSide = Infinity): Uint8Array {
  return withDecodedImage(skia, bytes, (image) => {
    const size = limitSize(getImageSize(image), maxSide);
    return renderJpeg(skia, size, (canvas) => drawResized(canvas, image, size));
  });
}

export function rotatePageClockwise(skia: SkiaApi, page: PageImage): PageImage {
  const size = { width: page.height, height: page.width };
  const bytes = encodeAndDisposeImage(
    withDecodedImage(skia, page.bytes, (image) => rotateImage(skia, image, 90)),
  );
  const textLayer = rotateTextLayer(page.textLayer, 90);
  const { widthPoints: heightPoints, heightPoints: widthPoints } = page;
  return { ...size, widthPoints, heightPoints, bytes, textLayer };
}
