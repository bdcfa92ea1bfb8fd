import type { Rotation } from '../../types/geometry';
import type { GrayPage } from './grayPage';
import { type ReadLine, readLines } from './lineReader';
import { type LineSearch, searchAlternatives } from './lineSearch';
import type { RecognitionModels } from './models';
import { countReliableCharacters, findPageRotation, getLineRotation } from './orientation';
import { sumValues } from './statistics';
import {
  getLineAngle,
  getLineCenter,
  hasSimilarAngle,
  type LineWord,
  projectOntoLine,
  reverseLine,
  type TextLine,
} from './textLine';

const MIN_SIDEWAYS_SHARE = 0.8;
const SAMPLED_LINE_COUNT = 6;
const MIN_UPSIDE_DOWN_SHARE = 0.3;
const MIN_REVERSED_CONFIDENCE = 0.75;
const MIN_LEGIBLE_CHARACTER_COUNT = 1.5;
const MIN_SYMBOL_CONFIDENCE = 0.8;
/** In cap heights. */
const MIN_UNREAD_LINE_LENGTH = 2;
const MAX_FRAGMENT_DEPTH = 0.7;

/** Handwritten digits can pass for other digits when turned over, so a level line needs proof. */
function isBetterReversed(result: ReadLine, reversed: ReadLine): boolean {
  const characterCount = sumValues(reversed.words, ({ text }) => text.length);
  const minCount = getLineRotation(result) === 0 ? MIN_REVERSED_CONFIDENCE * characterCount : 0;
  return countReliableCharacters(reversed) > Math.max(countReliableCharacters(result), minCount);
}

/** The detector does not know which end of a line is its start, so suspect lines get both tries. */
async function readInBestDirection(
  models: RecognitionModels,
  page: GrayPage,
  lines: TextLine[],
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const results = await readLines(models, page, lines, signal);
  const suspects = results.filter(
    (result) => result.upsideDownShare > MIN_UPSIDE_DOWN_SHARE || getLineRotation(result) !== 0,
  );
  const reversedLines = suspects.map(({ line }) => reverseLine(line));
  const reversedResults = await readLines(models, page, reversedLines, signal);
  const alternatives = new Map(suspects.map((result, index) => [result, reversedResults[index]]));
  return results.map((result) => {
    const reversed = alternatives.get(result) ?? result;
    return isBetterReversed(result, reversed) ? reversed : result;
  });
}

/** Lone specks and leader dots read as punctuation. */
function isNoise({ line, words }: ReadLine): boolean {
  const isMeaningful = ({ text, confidence }: LineWord): boolean =>
    /[\p{L}\d]/u.test(text) || (confidence > MIN_SYMBOL_CONFIDENCE && /[^.,'_•]/.test(text));
  return words.length > 0 ? !words.some(isMeaningful) : line.length < MIN_UNREAD_LINE_LENGTH;
}

function removeLeaderDots(result: ReadLine): ReadLine {
  const { words } = result;
  // A widely spaced decimal point is a word of its own too.
  const isDecimalPoint = (index: number): boolean =>
    /\d \. \d/.test([-1, 0, 1].map((step) => words[index + step]?.text).join(' '));
  return {
    ...result,
    words: words.filter(({ text }, index) => /[^.]/.test(text) || isDecimalPoint(index)),
  };
}

/**
 * An alternative replaces the fragments that the first pass found of it, when it reads better
 * than they do. Legible print of another size or angle, as under a watermark, is no fragment.
 */
function mergeAlternative(lines: ReadLine[], alternative: ReadLine): ReadLine[] {
  const { line } = alternative;
  const isFragment = (other: ReadLine): boolean => {
    const center = getLineCenter(other.line);
    const { offset, depth } = projectOntoLine(line, center);
    const reach = (other.line.length * center.capHeight) / getLineCenter(line).capHeight / 2;
    if (Math.abs(depth) > MAX_FRAGMENT_DEPTH || offset < -reach || offset > line.length + reach) {
      return false;
    }
    const isSmaller = center.capHeight < getLineCenter(line).capHeight / 2;
    const isSeparate = isSmaller || !hasSimilarAngle(line, getLineAngle(other.line));
    return !isSeparate || countReliableCharacters(other) < MIN_LEGIBLE_CHARACTER_COUNT;
  };
  const fragments = new Set(lines.filter(isFragment));
  const fragmentCount = sumValues([...fragments], countReliableCharacters);
  if (countReliableCharacters(alternative) <= Math.max(fragmentCount, 1)) return lines;
  return [...lines.filter((other) => !fragments.has(other)), alternative];
}

/** Returns 0 unless most text is vertical. Then it reads a few lines to find their direction. */
export async function findSidewaysRotation(
  models: RecognitionModels,
  { page, lines }: LineSearch,
): Promise<Rotation> {
  const verticalLines = lines.filter((line) => hasSimilarAngle(line, Math.PI / 2));
  const getLength = ({ length }: TextLine): number => length;
  if (sumValues(verticalLines, getLength) <= MIN_SIDEWAYS_SHARE * sumValues(lines, getLength))
    return 0;
  const samples = verticalLines
    .sort((first, second) => second.length - first.length)
    .slice(0, SAMPLED_LINE_COUNT);
  return findPageRotation(await readInBestDirection(models, page, samples));
}

/** Reads every line of a page, at any size and angle. */
export async function readPage(
  models: RecognitionModels,
  search: LineSearch,
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const { page, lines } = search;
  const alternatives = await searchAlternatives(models, search);
  const results = await readInBestDirection(models, page, [...lines, ...alternatives], signal);
  return results
    .slice(lines.length)
    .reduce(mergeAlternative, results.slice(0, lines.length))
    .filter((result) => !isNoise(result))
    .map(removeLeaderDots);
}
