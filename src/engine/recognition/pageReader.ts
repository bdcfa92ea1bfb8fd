import { countReliableCharacters, isLegible } from './legibility';
import { readInBestDirection } from './lineDirection';
import type { ReadLine } from './lineReader';
import { type LineSearch, searchAlternatives } from './lineSearch';
import type { RecognitionModels } from './models';
import { readAsColumn } from './numberColumns';
import { getLineRotation } from './orientation';
import { sumValues } from './statistics';
import {
  getLineAngle,
  getLineCenter,
  hasSimilarAngle,
  type LineWord,
  projectOntoLine,
} from './textLine';

const MIN_LEGIBLE_CHARACTER_COUNT = 1.5;
const MIN_SYMBOL_CONFIDENCE = 0.8;
/** In cap heights. */
const MIN_UNREAD_LINE_LENGTH = 2;
const MAX_FRAGMENT_DEPTH = 0.7;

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

/** Reads every line of a page, at any size and angle. */
export async function readPage(
  models: RecognitionModels,
  search: LineSearch,
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const { page, lines } = search;
  const alternatives = await searchAlternatives(models, search);
  const results = await readInBestDirection(models, page, [...lines, ...alternatives], signal);
  const firstResults: ReadLine[] = [];
  for (const result of results.slice(0, lines.length)) {
    const isSuspect = getLineRotation(result) % 180 !== 0 && !isLegible(result);
    firstResults.push(...(isSuspect ? await readAsColumn(models, search, result) : [result]));
  }
  return results
    .slice(lines.length)
    .filter(isLegible)
    .reduce(mergeAlternative, firstResults)
    .filter((result) => !isNoise(result))
    .map(removeLeaderDots);
}
