import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { SkCanvas, SkFont, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Engine } from '../../src/engine/engine';
import type { TrackResource } from '../../src/engine/imaging/disposal';
import { withDecodedImage } from '../../src/engine/imaging/jpegRendering';
import { createImageFromPixels } from '../../src/engine/imaging/pageImage';
import { drawResized, resizeImage, scaleSize } from '../../src/engine/imaging/resampling';
import type { SkiaApi } from '../../src/engine/runtime/skia';
import type { Size } from '../../src/types/geometry';
import type { Random } from './random';

/** What the generators draw with. */
export type DrawingContext = { skia: SkiaApi; random: Random; track: TrackResource };

export const LABEL_FONT = '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const DOCUMENT_DIRECTORY = path.join(__dirname, '../data/documents');

export function createPaint({ skia, track }: DrawingContext, color: string, alpha = 1): SkPaint {
  const paint = track(skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  paint.setAlphaf(alpha);
  return paint;
}

export function loadFont(
  { skia, track }: DrawingContext,
  moduleName: string,
  size: number,
): SkFont {
  const data = track(
    skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(moduleName)))),
  );
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error(`Skia cannot load ${moduleName}`);
  return track(skia.Font(track(typeface), size));
}

export function withSavedCanvas(canvas: SkCanvas, draw: () => void): void {
  canvas.save();
  draw();
  canvas.restore();
}

/** Darkens `size` by up to `strength`, with one random value for each of `cells`. */
export function drawNoise(
  { skia, random, track }: DrawingContext,
  canvas: SkCanvas,
  { size, cells, strength }: { size: Size; cells: Size; strength: number },
): void {
  const values = random.getBytes(cells.width * cells.height);
  const pixels = new Uint8Array(values.length * 4);
  values.forEach((value, index) => (pixels[index * 4 + 3] = value * strength));
  const noise = track(createImageFromPixels(skia, cells, pixels));
  withSavedCanvas(canvas, () => drawResized(canvas, noise, size));
}

/** Returns the first page of each digital document at `dpi`. */
export async function loadDocumentImages(
  { skia, importer }: Engine,
  dpi: number,
): Promise<SkImage[]> {
  const images: SkImage[] = [];
  for (const name of readdirSync(DOCUMENT_DIRECTORY).sort()) {
    if (!name.endsWith('-digital-1.pdf')) continue;
    const file = readFileSync(path.join(DOCUMENT_DIRECTORY, name));
    const source = await importer.open(new Uint8Array(file));
    const { bytes, widthPoints, heightPoints } = await source.renderPage(0);
    await source.close();
    const size = scaleSize({ width: widthPoints, height: heightPoints }, dpi / 72);
    images.push(withDecodedImage(skia, bytes, (image) => resizeImage(skia, image, size)));
  }
  return images;
}
