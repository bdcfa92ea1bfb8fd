import type { Box } from '../../types/geometry';
import { clampValue } from '../primitives/boxGeometry';
import { getWeightedQuantile } from '../primitives/statistics';
import { yieldToEventLoop } from '../runtime/scheduling';
import type { GrayPage } from './grayPage';
import { detectLines } from './lineDetector';
import type { RecognitionModels } from './models';
import { getLineCenter, hasSimilarAngle, type TextLine } from './textLine';
import { detectAroundLines } from './windowDetector';

/** `regions` are in page pixels. Of the lines in them, only the included ones are to be read. */
export type SearchArea = { regions: Box[]; includesLine(line: TextLine): boolean };

/** `scale` is the size, relative to `page`, at which the detector found `lines`. */
export type LineSearch = { page: GrayPage; area: SearchArea; scale: number; lines: TextLine[] };

/** A Letter page at 150 dpi. */
const PREFERRED_PIXELS = 2_100_000;
const MAX_PIXELS = 13_000_000;
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.5;
/** Cap heights, in the detector's own pixels. It is trained on 6 to 56. */
const MIN_CAP_HEIGHT = 7.5;
const PREFERRED_CAP_HEIGHT = 12;
const MAX_CAP_HEIGHT = 40;
const LARGE_TEXT_REDUCTION = 4;
/** With more of its text too small than this, the whole page is searched at a larger scale. */
const MAX_SMALL_TEXT_SHARE = 0.25;

async function detectInkedLines(
  models: RecognitionModels,
  page: GrayPage,
  area: SearchArea,
  scale: number,
  signal?: AbortSignal,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const region of area.regions) {
    await yieldToEventLoop(signal);
    lines.push(...(await detectLines(models, page, scale, region)));
  }
  return lines.filter(area.includesLine);
}

export function getWholeArea(page: GrayPage): SearchArea {
  return { regions: page.inkedRegions, includesLine: () => true };
}

/** Searches `area` at the scale that suits most of its text. */
export async function searchLines(
  models: RecognitionModels,
  page: GrayPage,
  area: SearchArea,
  signal?: AbortSignal,
): Promise<LineSearch> {
  const getScale = (pixelCount: number): number =>
    Math.sqrt(pixelCount / (page.width * page.height));
  const scale = clampValue(getScale(PREFERRED_PIXELS), MIN_SCALE, MAX_SCALE);
  const lines = await detectInkedLines(models, page, area, scale, signal);
  const smallCapHeight = getWeightedQuantile(
    lines.map((line) => ({ value: getLineCenter(line).capHeight, weight: line.length })),
    MAX_SMALL_TEXT_SHARE,
  );
  if (lines.length === 0 || smallCapHeight * scale >= MIN_CAP_HEIGHT) {
    return { page, area, scale, lines };
  }

  const largerScale = Math.min(PREFERRED_CAP_HEIGHT / smallCapHeight, getScale(MAX_PIXELS));
  return {
    page,
    area,
    scale: largerScale,
    lines: await detectInkedLines(models, page, area, largerScale, signal),
  };
}

/**
 * Searches again for text that is very large, very small or at an angle. The results may overlap
 * what the first search found of the same text.
 */
export async function searchAlternatives(
  models: RecognitionModels,
  { page, area, scale, lines }: LineSearch,
): Promise<TextLine[]> {
  if (area.regions.length === 0) return [];
  const getCapHeight = (line: TextLine): number => getLineCenter(line).capHeight * scale;
  const isHard = (line: TextLine): boolean =>
    getCapHeight(line) < MIN_CAP_HEIGHT || !hasSimilarAngle(line, 0);
  const windowLines = await detectAroundLines(models, page, lines.filter(isHard));
  const coarseLines = await detectLines(models, page, scale / LARGE_TEXT_REDUCTION);
  const largeLines = coarseLines.filter((line) => getCapHeight(line) > MAX_CAP_HEIGHT);
  return [...windowLines.filter(isHard), ...largeLines].filter(area.includesLine);
}
