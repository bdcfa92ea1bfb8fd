import { sumValues } from '../primitives/statistics';
import { countReliableCharacters, getMeanConfidence } from './legibility';
import type { ReadLine } from './lineReader';
import {
  getLineAngle,
  getLineCenter,
  hasSimilarAngle,
  projectOntoLine,
  type TextLine,
} from './textLine';

const MIN_LEGIBLE_CHARACTER_COUNT = 1.5;
/** In cap heights. */
const MAX_FRAGMENT_DEPTH = 0.7;
const MAX_OVERHANG = 0.6;
/** The fragments of a tilted line overlap, so only this share of their characters is distinct. */
const DISTINCT_CHARACTER_SHARE = 0.8;
const MAX_ENLARGEMENT = 2.5;
const MIN_CERTAIN_CONFIDENCE = 0.9;

function liesOnLine(other: TextLine, line: TextLine): boolean {
  const center = getLineCenter(other);
  const { offset, depth } = projectOntoLine(line, center);
  const reach = (other.length * center.capHeight) / getLineCenter(line).capHeight / 2;
  return Math.abs(depth) <= MAX_FRAGMENT_DEPTH && offset >= -reach && offset <= line.length + reach;
}

/** Legible print of another size or angle, as under a watermark, is no fragment. */
function isFragmentOf(other: ReadLine, line: TextLine): boolean {
  const isSmaller = getLineCenter(other.line).capHeight < getLineCenter(line).capHeight / 2;
  const isSeparate = isSmaller || !hasSimilarAngle(line, getLineAngle(other.line));
  return !isSeparate || countReliableCharacters(other) < MIN_LEGIBLE_CHARACTER_COUNT;
}

function joinsTiltedFragments(line: TextLine, fragments: ReadLine[]): boolean {
  if (fragments.length < 2 || hasSimilarAngle(line, 0)) return false;
  return fragments
    .flatMap((fragment) => fragment.line.knots)
    .map((knot) => projectOntoLine(line, knot).offset)
    .every((offset) => offset > -MAX_OVERHANG && offset < line.length + MAX_OVERHANG);
}

/** The search for large text can take print for a line of twice its size, and misread it. */
function isEnlargedMisreading(alternative: ReadLine, overlappedLines: ReadLine[]): boolean {
  const minCapHeight = getLineCenter(alternative.line).capHeight / MAX_ENLARGEMENT;
  const certainLines = overlappedLines.filter(
    (other) =>
      getLineCenter(other.line).capHeight > minCapHeight &&
      getMeanConfidence(other) > MIN_CERTAIN_CONFIDENCE,
  );
  return (
    getMeanConfidence(alternative) < MIN_CERTAIN_CONFIDENCE &&
    sumValues(certainLines, countReliableCharacters) > countReliableCharacters(alternative)
  );
}

/** `alternative` replaces the fragments that the first search found of it, if it reads better. */
export function mergeAlternative(lines: ReadLine[], alternative: ReadLine): ReadLine[] {
  const { line } = alternative;
  const overlappedLines = lines.filter((other) => liesOnLine(other.line, line));
  const fragments = overlappedLines.filter((other) => isFragmentOf(other, line));
  const distinctShare = joinsTiltedFragments(line, fragments) ? DISTINCT_CHARACTER_SHARE : 1;
  const fragmentCount = distinctShare * sumValues(fragments, countReliableCharacters);
  const isBetter = countReliableCharacters(alternative) > Math.max(fragmentCount, 1);
  if (!isBetter || isEnlargedMisreading(alternative, overlappedLines)) return lines;
  return [...lines.filter((other) => !fragments.includes(other)), alternative];
}
