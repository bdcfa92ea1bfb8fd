import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';
import type { GrayImage } from '../recognition/grayPage';

/** In gray levels. The reader can make out fainter print than a person can. */
const MIN_VISIBLE_CONTRAST = 16;
/** The grain of paper can be read as a character or two. */
const MIN_WORD_LENGTH = 3;

/** Skips the top of the box, where most words have no ink, so a visible word ends the search early. */
function isVisible({ width, height, levels }: GrayImage, { x, y, w, h }: Box): boolean {
  const { data, dims } = levels[0].image;
  const bottom = Math.min((y + h) * height, dims[2]);
  const right = Math.min((x + w) * width, dims[3]);
  let minTone = Infinity;
  let maxTone = -Infinity;
  for (let row = Math.floor((y + h / 3) * height); row < bottom; row++) {
    for (let column = Math.floor(x * width); column < right; column++) {
      const tone = data[row * dims[3] + column];
      minTone = Math.min(minTone, tone);
      maxTone = Math.max(maxTone, tone);
      if (maxTone - minTone >= MIN_VISIBLE_CONTRAST) return true;
    }
  }
  return false;
}

/** Returns the boxes of the words that were read although the user cannot see them on `page`. */
export function findFaintWords(page: GrayImage, { words }: PageText): Box[] {
  const faintWords = words.filter(({ box }) => !isVisible(page, box));
  const isText = faintWords.some((word) => word.charEnd - word.charStart >= MIN_WORD_LENGTH);
  return isText ? faintWords.map(({ box }) => box) : [];
}
