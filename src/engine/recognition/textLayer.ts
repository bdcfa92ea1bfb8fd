import type { Size } from '../../types/geometry';
import type { TextLayerWord } from '../../types/page';
import { normalizeTypography } from './alphabet';
import { type DecodedWord, scoreText } from './ctc';
import type { ReadLine } from './lineReader';
import { containsPoint, getRangeBounds } from './textLine';

/** Above this confidence, no other spelling can reach `MIN_LIKELIHOOD_RATIO`. */
const MAX_AMBIGUOUS_CONFIDENCE = 0.98;
const MIN_LIKELIHOOD_RATIO = 0.02;
const MIN_PROBABILITY = 0.005;

/**
 * Settles ambiguous words with a PDF's own text. The layer adds no word and removes none, and its
 * spelling is taken only where the pixels fit it nearly as well as they fit the reader's.
 */
export function applyTextLayer(
  lines: ReadLine[],
  textLayer: TextLayerWord[],
  page: Size,
): ReadLine[] {
  const layerWords = textLayer.map(({ text, box }) => ({
    text,
    x: (box.x + box.w / 2) * page.width,
    y: (box.y + box.h / 2) * page.height,
  }));
  const verifyWord = ({ line, frames }: ReadLine, word: DecodedWord): DecodedWord => {
    if (word.confidence > MAX_AMBIGUOUS_CONFIDENCE) return word;
    const bounds = getRangeBounds(line, word);
    const parts = layerWords.filter((layerWord) => containsPoint(bounds, layerWord));
    const text = normalizeTypography(parts.map((part) => part.text).join(''));
    const minProbability = Math.max(word.confidence * MIN_LIKELIHOOD_RATIO, MIN_PROBABILITY);
    const isVerified = /^\S+$/.test(text) && scoreText(frames, word.range, text) >= minProbability;
    return isVerified ? { ...word, text, confidence: 1 } : word;
  };
  return lines.map((line) => ({
    ...line,
    words: line.words.map((word) => verifyWord(line, word)),
  }));
}
