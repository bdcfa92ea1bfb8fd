import { distance } from 'fastest-levenshtein';
import type { Size } from '../../../types/geometry';
import type { TextLayerWord } from '../../../types/page';
import { countDigits } from '../../primitives/digits';
import { normalizeTypography } from '../alphabet';
import { type DecodedWord, decodeWords, divideWord, type Frames, scoreText } from '../ctc';
import type { ReadLine } from '../lineReader';
import { getTextPrior, isKnownWord } from '../spelling';
import { getRangeBounds, joinTexts, locateOffset, type TextLine } from '../textLine';

/** In page pixels. */
type LocatedWord = { text: string; left: number; right: number; middle: number };

const MIN_LIKELIHOOD_RATIO = 0.01;
const MIN_PROBABILITY = 0.002;
const MAX_DISPUTED_EDIT_COUNT = 2;
/** How far the middle of a word's ink can be from its line's center, in cap heights. */
const MAX_WORD_DEPTH = 0.75;

/** A sans-serif font draws a capital I like a small l, so the reader can only guess. */
function mergeLookalikes(text: string): string {
  return text.replaceAll('I', 'l');
}

function findAlignedWords(line: TextLine, word: DecodedWord, row: LocatedWord[]): LocatedWord[] {
  const [start, end] = [locateOffset(line, word.start), locateOffset(line, word.end)];
  const [x, y] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
  return row.filter(({ left, right, middle }) => {
    const center = (left + right) / 2;
    const isAligned = (center > start.x && center < end.x) || (x > left && x < right);
    return isAligned && Math.abs(middle - y) < MAX_WORD_DEPTH * start.capHeight;
  });
}

/** A layer can come from another program's OCR, which turns "1" into "l" and "l" into "I". */
function looksMisread(layerText: string, readText: string): boolean {
  return (
    countDigits(layerText) < countDigits(readText) ||
    (isKnownWord(readText) && getTextPrior(layerText) < 1)
  );
}

/** Scoring ignores accents, and a loose one inside a number would hide it from the detectors. */
function isWellFormed(layerText: string): boolean {
  return /^[^\s\p{M}]+$/u.test(layerText);
}

/** Whether the pixels fit `layerText` nearly as well as they fit the reader's own `reading`. */
export function isSupportedByPixels(
  layerText: string,
  reading: Pick<DecodedWord, 'text' | 'range' | 'confidence'>,
  frames: Frames,
): boolean {
  if (!isWellFormed(layerText)) return false;
  if (layerText === reading.text) return true;
  const minProbability = Math.max(reading.confidence * MIN_LIKELIHOOD_RATIO, MIN_PROBABILITY);
  const fitsPixels =
    mergeLookalikes(layerText) === mergeLookalikes(reading.text) ||
    scoreText(frames, reading.range, layerText) >= minProbability;
  return fitsPixels && !looksMisread(layerText, reading.text);
}

function verifyWord(word: DecodedWord, frames: Frames, layerText: string): DecodedWord {
  const text = normalizeTypography(layerText);
  if (isSupportedByPixels(text, word, frames)) return { ...word, text, confidence: 1 };
  const isDisputed = isWellFormed(text) && distance(text, word.text) <= MAX_DISPUTED_EDIT_COUNT;
  return isDisputed ? { ...word, layerText: text } : word;
}

/** Splits `word` as the layer does, if the reader saw at least a trace of each space. */
function restoreSpaces(
  word: DecodedWord,
  frames: Frames,
  layerWords: LocatedWord[],
): DecodedWord[] {
  if (layerWords.length < 2) return [word];
  const parts = decodeWords(frames, word.range, MIN_LIKELIHOOD_RATIO);
  const isSame = layerWords.every(({ text }, index) => text === parts[index]?.text);
  return isSame ? divideWord(word, parts) : [word];
}

function verifyLine({ line, frames, words }: ReadLine, row: LocatedWord[]): DecodedWord[] {
  const alignedWords = words.map((word) => findAlignedWords(line, word, row));
  return words.flatMap((word, index) => {
    const layerWords = alignedWords[index];
    const layerText = joinTexts(layerWords);
    // Widely spaced letters are one word of the layer and several of the reader.
    const parts = words.filter((_, other) => alignedWords[other][0] === layerWords[0]);
    return joinTexts(parts) === layerText
      ? restoreSpaces({ ...word, confidence: 1 }, frames, layerWords)
      : verifyWord(word, frames, layerText);
  });
}

/**
 * Confirms and settles words with a PDF's own text. The layer adds no text and removes none, and
 * its spelling is taken only where the pixels fit it nearly as well as they fit the reader's.
 */
export function applyTextLayer(
  lines: ReadLine[],
  textLayer: TextLayerWord[],
  page: Size,
): ReadLine[] {
  const layerWords = textLayer.map(({ text, box }) => ({
    text,
    left: box.x * page.width,
    right: (box.x + box.w) * page.width,
    middle: (box.y + box.h / 2) * page.height,
  }));
  return lines.map((readLine) => {
    const { line } = readLine;
    const { y, h } = getRangeBounds(line, { start: 0, end: line.length });
    const row = layerWords.filter(({ middle }) => middle > y && middle < y + h);
    if (row.length === 0) return readLine;
    row.sort((first, second) => first.left - second.left);
    return { ...readLine, words: verifyLine(readLine, row) };
  });
}
