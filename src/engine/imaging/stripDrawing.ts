import type { ClipOp, SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import { yieldToEventLoop } from '../runtime/scheduling';
import type { SkiaApi } from '../runtime/skia';

const INTERSECT: ClipOp.Intersect = 1;
const PIXELS_PER_STRIP = 400_000;

/**
 * Runs `draw` once for each strip of a new image, and lets the UI run in between, since Skia blocks
 * the JavaScript thread. The caller disposes of the returned image.
 */
export async function drawImageInStrips(
  skia: SkiaApi,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): Promise<SkImage> {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a ${width} x ${height} surface`);
  try {
    const canvas = surface.getCanvas();
    const stripHeight = Math.ceil(PIXELS_PER_STRIP / width);
    for (let y = 0; y < height; y += stripHeight) {
      canvas.save();
      canvas.clipRect({ x: 0, y, width, height: stripHeight }, INTERSECT, false);
      draw(canvas);
      canvas.restore();
      await yieldToEventLoop();
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
