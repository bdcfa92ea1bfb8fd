import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import type { PageImage } from '../../types/page';
import type { SkiaApi } from '../runtime/skia';
import { decodeImage, drawImage, encodeJpeg } from './pageImage';
import { drawResized, getImageSize, limitSize } from './resampling';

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

export function renderJpeg(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const image = drawImage(skia, size, draw);
  try {
    return encodeJpeg(image);
  } finally {
    image.dispose();
  }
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
  const bytes = withDecodedImage(skia, page.bytes, (image) =>
    renderJpeg(skia, size, (canvas) => {
      canvas.translate(size.width, 0);
      canvas.rotate(90, 0, 0);
      canvas.drawImage(image, 0, 0);
    }),
  );
  const textLayer = page.textLayer.map((word) => {
    const { x, y, w, h } = word.box;
    return { ...word, box: { x: 1 - y - h, y: x, w: h, h: w } };
  });
  const { widthPoints: heightPoints, heightPoints: widthPoints } = page;
  return { ...size, widthPoints, heightPoints, bytes, textLayer };
}
