import type { Rotation } from '../../types/geometry';
import { sumValues } from '../primitives/statistics';
import type { GrayPage } from './grayPage';
import { countReliableCharacters, getMeanConfidence } from './legibility';
import { type ReadLine, readLines } from './lineReader';
import type { LineSearch } from './lineSearch';
import type { RecognitionModels } from './models';
import { findPageRotation, getLineRotation } from './orientation';
import { hasSimilarAngle, reverseLine, type TextLine } from './textLine';

const MIN_UPSIDE_DOWN_SHARE = 0.3;
const PROVING_CONFIDENCE = 0.7;
const PROVING_CHARACTER_COUNT = 8;
const MIN_SIDEWAYS_SHARE = 0.8;
const SAMPLED_LINE_COUNT = 6;

/** Handwritten digits can pass for other digits when turned over, so a level line needs proof. */
function isBetterReversed(result: ReadLine, reversed: ReadLine): boolean {
  const count = countReliableCharacters(reversed);
  const isProven =
    getMeanConfidence(reversed) > PROVING_CONFIDENCE || count > PROVING_CHARACTER_COUNT;
  return count > countReliableCharacters(result) && (isProven || getLineRotation(result) !== 0);
}

/** The detector does not know which end of a line is its start, so suspect lines get both tries. */
export async function readInBestDirection(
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
