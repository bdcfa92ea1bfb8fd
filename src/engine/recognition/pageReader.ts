import { mergeAlternative } from './alternatives';
import { isLegible } from './legibility';
import { readInBestDirection } from './lineDirection';
import type { ReadLine } from './lineReader';
import { type LineSearch, searchAlternatives } from './lineSearch';
import type { RecognitionModels } from './models';
import { removeNoise } from './noise';
import { readAsColumn } from './numberColumns';
import { getLineRotation } from './orientation';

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
  const legibleAlternatives = results.slice(lines.length).filter(isLegible);
  return removeNoise(legibleAlternatives.reduce(mergeAlternative, firstResults));
}
