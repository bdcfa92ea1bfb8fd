import type { SkImage } from '@shopify/react-native-skia';
import type { Box, Rotation } from '../../types/geometry';
import { drawImage } from '../imaging/pageImage';
import type { SkiaApi } from '../runtime/skia';
import { countReliableCharacters } from './legibility';
import { getLineAngle, type WordLine } from './textLine';

/** Rounds to a quarter turn. */
export function toRotation(degrees: number): Rotation {
  return ((Math.round(degrees / 90) & 3) * 90) as Rotation;
}

export function getLineRotation({ line }: WordLine): Rotation {
  return toRotation((getLineAngle(line) * 180) / Math.PI);
}

/** Returns the rotation in which most of the page's text reads. */
export function findPageRotation(lines: WordLine[]): Rotation {
  const counts = [0, 0, 0, 0];
  for (const line of lines) counts[getLineRotation(line) / 90] += countReliableCharacters(line);
  return toRotation(counts.indexOf(Math.max(...counts)) * 90);
}

/** Returns where `box` lies after its page is turned clockwise by `rotation`. */
export function rotateBox(box: Box, rotation: Rotation): Box {
  if (rotation === 0) return box;
  const turned = { x: 1 - box.y - box.h, y: box.x, w: box.h, h: box.w };
  return rotateBox(turned, toRotation(rotation - 90));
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
