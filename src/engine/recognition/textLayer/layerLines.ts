import type { Box } from '../../../types/geometry';
import type { GrayImage } from '../grayPage';
import { removeNoise } from '../noise';
import {
  containsPoint,
  getLineCenter,
  getRangeBounds,
  hasSimilarAngle,
  type WordLine,
} from '../textLine';
import { createLineThrough, type LayerWord } from './layerWords';

/** In cap heights. */
const MAX_WORD_GAP = 2;
const MAX_SPACE_WIDTH = 0.8;
const ANTIALIASING_MARGIN = 0.15;
const MAX_COPY_OVERHANG = 0.35;
const MAX_BASELINE_OFFSET = 0.25;
/** In gray levels. */
const MIN_DIVIDER_CONTRAST = 32;
const MAX_SIZE_DEVIATION = 0.12;
/** A watermark or a signature that lies across a word is larger than this. */
const MAX_SAME_PRINT_RATIO = 1.5;

/** Whether ink, such as a cell's border, stands between two words at half their height. */
function hasDivider({ levels }: GrayImage, previous: LayerWord, word: LayerWord): boolean {
  const { data, dims } = levels[0].image;
  const rowStart = Math.floor(word.baseline - word.capHeight / 2) * dims[3];
  const margin = ANTIALIASING_MARGIN * word.capHeight;
  const tones = data.subarray(
    rowStart + Math.ceil(previous.right + margin),
    rowStart + Math.floor(word.left - margin),
  );
  return Math.max(...tones) - Math.min(...tones) >= MIN_DIVIDER_CONTRAST;
}

function continuesLine(page: GrayImage, previous: LayerWord | undefined, word: LayerWord): boolean {
  if (previous?.baseline !== word.baseline) return false;
  if (Math.abs(word.capHeight / previous.capHeight - 1) > MAX_SIZE_DEVIATION) return false;
  const gap = (word.left - previous.right) / word.capHeight;
  return gap < MAX_SPACE_WIDTH || (gap < MAX_WORD_GAP && !hasDivider(page, previous, word));
}

function createWordLine(words: LayerWord[]): WordLine {
  const first = words[0];
  return {
    line: createLineThrough(first, words[words.length - 1]),
    words: words.map(({ text, left, right }) => ({
      text,
      start: (left - first.left) / first.capHeight,
      end: (right - first.left) / first.capHeight,
      confidence: 1,
    })),
  };
}

function findRepeatedWords({ line, words }: WordLine, layerWords: LayerWord[]): LayerWord[] {
  if (!hasSimilarAngle(line, 0)) return [];
  const center = getLineCenter(line);
  const boxes = words.map((word) => getRangeBounds(line, word));
  return layerWords.filter(({ left, right, baseline, capHeight }) => {
    const y = baseline - capHeight / 2;
    return (
      Math.abs(y - center.y) < capHeight / 2 &&
      center.capHeight < MAX_SAME_PRINT_RATIO * capHeight &&
      boxes.some((box) => containsPoint(box, { x: (left + right) / 2, y }))
    );
  });
}

/** Whether `box` holds the smaller `layerWord` and nothing else. */
function isEnlargedCopy(box: Box, lineCapHeight: number, layerWord: LayerWord): boolean {
  const { left, right, baseline, capHeight } = layerWord;
  return (
    lineCapHeight >= MAX_SAME_PRINT_RATIO * capHeight &&
    containsPoint(box, { x: (left + right) / 2, y: baseline - capHeight / 2 }) &&
    Math.max(left - box.x, box.x + box.w - right) < MAX_COPY_OVERHANG * lineCapHeight
  );
}

/** A small word in a line of large print is read at the wrong size, so the layer's word is kept. */
export function removeEnlargedCopies<Line extends WordLine>(
  readLines: Line[],
  layerWords: LayerWord[],
): Line[] {
  return readLines.flatMap((readLine) => {
    const { line } = readLine;
    if (readLine.words.length === 0 || !hasSimilarAngle(line, 0)) return readLine;
    const { y, capHeight } = getLineCenter(line);
    const row = layerWords.filter(
      ({ baseline }) => Math.abs(baseline - y - capHeight / 2) < MAX_BASELINE_OFFSET * capHeight,
    );
    const words = readLine.words.filter((word) => {
      const box = getRangeBounds(line, word);
      return !row.some((other) => isEnlargedCopy(box, capHeight, other));
    });
    return words.length > 0 ? { ...readLine, words } : [];
  });
}

/**
 * Returns lines of the `layerWords` that `readLines` do not hold already. The words must be in the
 * order of `selectOrdinaryWords`.
 */
export function buildLayerLines(
  page: GrayImage,
  layerWords: LayerWord[],
  readLines: WordLine[],
): WordLine[] {
  const repeatedWords = new Set(readLines.flatMap((line) => findRepeatedWords(line, layerWords)));
  const words = layerWords.filter((word) => !repeatedWords.has(word));
  const groups: LayerWord[][] = [];
  words.forEach((word, index) => {
    if (!continuesLine(page, words[index - 1], word)) groups.push([]);
    groups[groups.length - 1].push(word);
  });
  return removeNoise(groups.map(createWordLine));
}
