import type { GrayPage } from './grayPage';
import { detectLines } from './lineDetector';
import { type ReadLine, readLines } from './lineReader';
import type { RecognitionModels } from './models';
import { countReliableCharacters, getLineRotation } from './orientation';
import { sumValues } from './statistics';
import {
  containsPoint,
  getLineCenter,
  getRangeBounds,
  reverseLine,
  type TextLine,
} from './textLine';

const MIN_UPSIDE_DOWN_SHARE = 0.3;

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
    return countReliableCharacters(reversed) > countReliableCharacters(result) ? reversed : result;
  });
}

/** A large line replaces the lines inside it when it reads better than they do. */
function mergeLargeLine(lines: ReadLine[], largeLine: ReadLine): ReadLine[] {
  const bounds = getRangeBounds(largeLine.line, { start: 0, end: largeLine.line.length });
  const isInside = ({ line }: ReadLine): boolean => containsPoint(bounds, getLineCenter(line));
  const insideCount = sumValues(lines.filter(isInside), countReliableCharacters);
  if (countReliableCharacters(largeLine) <= Math.max(insideCount, 1)) return lines;
  return [...lines.filter((line) => !isInside(line)), largeLine];
}

/** Finds and reads every line of `page`, at any size and angle. */
export async function readPage(
  models: RecognitionModels,
  page: GrayPage,
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const { lines, largeLines } = await detectLines(models, page);
  const results = await readInBestDirection(models, page, [...lines, ...largeLines], signal);
  return results.slice(lines.length).reduce(mergeLargeLine, results.slice(0, lines.length));
}
