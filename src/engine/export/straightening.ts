import type { SkImage } from '@shopify/react-native-skia';
import type { AnalyzedPage } from '../../types/document';
import type { Box, Size } from '../../types/geometry';
import { renderJpeg } from '../imaging/jpegRendering';
import { encodeJpeg } from '../imaging/pageImage';
import { LINEAR_FILTER, NO_MIPMAP } from '../imaging/resampling';
import { getPageSkew } from '../recognition/pageSkew';
import type { SkiaApi } from '../runtime/skia';

/** A smaller skew is easy to read. A larger one is more often a watermark than a crooked scan. */
const MIN_SKEW_DEGREES = 6;
const MAX_SKEW_DEGREES = 25;

/** Undoes a clockwise skew about the page's center. `scale` keeps the corners on the page. */
type Straightening = Size & { skewDegrees: number; scale: number };

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function getStraightening({ width, height, analysis }: AnalyzedPage): Straightening {
  const skewDegrees = getPageSkew(analysis.pageText, { width, height });
  const magnitude = Math.abs(skewDegrees);
  const isCrooked = magnitude >= MIN_SKEW_DEGREES && magnitude <= MAX_SKEW_DEGREES;
  if (!isCrooked) return { width, height, skewDegrees: 0, scale: 1 };
  const aspectRatio = Math.max(width / height, height / width);
  const scale = 1 / (Math.cos(toRadians(magnitude)) + aspectRatio * Math.sin(toRadians(magnitude)));
  return { width, height, skewDegrees, scale };
}

export function encodeStraightened(
  skia: SkiaApi,
  image: SkImage,
  { width, height, skewDegrees, scale }: Straightening,
): Uint8Array {
  if (skewDegrees === 0) return encodeJpeg(image);
  return renderJpeg(skia, { width, height }, (canvas) => {
    canvas.clear(skia.Color('white'));
    canvas.translate(width / 2, height / 2);
    canvas.rotate(-skewDegrees, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, -width / 2, -height / 2, LINEAR_FILTER, NO_MIPMAP);
  });
}

/** Returns the size of the skewed rectangle whose upright bounds are `bounds`. */
export function getUnskewedSize(bounds: Size, skewDegrees: number): Size {
  const angle = toRadians(Math.abs(skewDegrees));
  const getSide = (along: number, across: number): number =>
    Math.max((along * Math.cos(angle) - across * Math.sin(angle)) / Math.cos(2 * angle), along / 4);
  return {
    width: getSide(bounds.width, bounds.height),
    height: getSide(bounds.height, bounds.width),
  };
}

/** Returns where `encodeStraightened` puts the word whose bounds are `box`. */
export function straightenBox(box: Box, { width, height, skewDegrees, scale }: Straightening): Box {
  const cosine = scale * Math.cos(toRadians(skewDegrees));
  const sine = scale * Math.sin(toRadians(skewDegrees));
  const offsetX = (box.x + box.w / 2 - 0.5) * width;
  const offsetY = (box.y + box.h / 2 - 0.5) * height;
  const size = getUnskewedSize({ width: box.w * width, height: box.h * height }, skewDegrees);
  const w = (scale * size.width) / width;
  const h = (scale * size.height) / height;
  return {
    x: 0.5 + (offsetX * cosine + offsetY * sine) / width - w / 2,
    y: 0.5 + (offsetY * cosine - offsetX * sine) / height - h / 2,
    w,
    h,
  };
}
