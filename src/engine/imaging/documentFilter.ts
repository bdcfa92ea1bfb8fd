import type { BlendMode, SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import type { SkiaApi } from '../runtime/skia';
import { LINEAR_FILTER, NO_MIPMAP } from './resampling';

const COLOR_DODGE: BlendMode.ColorDodge = 18;
const COLOR_BURN: BlendMode.ColorBurn = 19;
/** Burning with this gray makes every tone 1.3 times as dark. */
const CONTRAST_GRAY = '#c4c4c4';

/**
 * Whitens the page of `size` on `canvas`. Dodging with `paperNegative` divides the page by the
 * paper's color, which removes shadows. Burning then deepens light tones, such as thermal print.
 */
export function applyDocumentFilter(
  skia: SkiaApi,
  canvas: SkCanvas,
  paperNegative: SkImage,
  size: Size,
): void {
  const paint = skia.Paint();
  paint.setBlendMode(COLOR_DODGE);
  canvas.scale(size.width / paperNegative.width(), size.height / paperNegative.height());
  canvas.drawImageOptions(paperNegative, 0, 0, LINEAR_FILTER, NO_MIPMAP, paint);
  canvas.drawColor(skia.Color(CONTRAST_GRAY), COLOR_BURN);
  paint.dispose();
}
