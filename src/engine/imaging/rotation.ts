import type { SkImage } from '@shopify/react-native-skia';
import type { Box, Rotation } from '../../types/geometry';
import type { TextLayerWord } from '../../types/page';
import type { SkiaApi } from '../runtime/skia';
import { drawImage } from './pageImage';

/** Rounds to a quarter turn. */
export function toRotation(degrees: number): Rotation {
  return ((Math.round(degrees / 90) & 3) * 90) as Rotation;
}

/** Returns where `box` lies after its page is turned clockwise by `rotation`. */
export function rotateBox(box: Box, rotation: Rotation): Box {
  if (rotation === 0) return box;
  const turned = { x: 1 - box.y - box.h, y: box.x, w: box.h, h: box.w };
  return rotateBox(turned, toRotation(rotation - 90));
}

/** The words are no longer level, so they lose their glyph runs. */
export function rotateTextLayer(textLayer: TextLayerWord[], rotation: Rotation): TextLayerWord[] {
  return textLayer.map(({ text, box }) => ({ text, box: rotateBox(box, rotation) }));
}

/** The caller disposes of the returned image. */
export function rotateImage(skia: SkiaApi, image: SkImage, rotation: Rotation): SkImage {
  const [width, height] = [image.width(), image.height()];
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return drawImage(skia, size, (canvas) => {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.rotate(rotation, 0, 0);
    canvas.drawImage(image, -width / 2, -height / 2);
  });
}
