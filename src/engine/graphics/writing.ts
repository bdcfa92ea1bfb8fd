import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';
import type { Run } from '../primitives/maskRuns';
import { isUncertainWord } from '../recognition/legibility';
import { isAmount } from './printedWords';
import {
  countCells,
  eraseBoxes,
  findRegions,
  getClassRuns,
  getMeanProbability,
  getRegionBox,
  type Segmentation,
} from './segmentation';

const HANDWRITING_LIMITS = { minCellCount: 14, minProbability: 0.42 };
/** Broken print resembles handwriting, whose probability must exceed that of print by this much. */
const MIN_LEAD_OVER_PRINT = 0.42;
const MIN_SMALL_LEAD_OVER_PRINT = 0.55;
const SMALL_CELL_COUNT = 45;
const PRINT_LIMITS = { minCellCount: 14, minProbability: 0.6 };
/** A checked box, a bullet or a line number is shorter than this. */
const MIN_LINE_ASPECT_RATIO = 2.5;
const MIN_FIELD_CELL_COUNT = 8;
/** Distances in cells. The mask of a stroke is wider than its ink. */
const WORD_MARGIN = 1;
const STROKE_MARGIN = 0.5;

export function isHandwritten(segmentation: Segmentation, region: Run[]): boolean {
  const lead =
    getMeanProbability(segmentation, 'handwriting', region) -
    getMeanProbability(segmentation, 'print', region);
  const isSmall = countCells(region) < SMALL_CELL_COUNT;
  return lead >= (isSmall ? MIN_SMALL_LEAD_OVER_PRINT : MIN_LEAD_OVER_PRINT);
}

/** Handwriting that no confident word accounts for, and print in which no word was found. */
export type UnreadInk = { handwriting: Run[]; print: Run[] };

export function findUnreadInk(segmentation: Segmentation, pageText: PageText): UnreadInk {
  // An amount is never private, so it counts as read at any confidence.
  const readWords = pageText.words.filter(
    (word) => !isUncertainWord(word) || isAmount(pageText, word),
  );
  const eraseWords = (graphicClass: keyof UnreadInk, words: PageText['words']): Run[] => {
    const boxes = words.map(({ box }) => box);
    return eraseBoxes(segmentation, getClassRuns(segmentation, graphicClass), boxes, WORD_MARGIN);
  };
  return {
    handwriting: eraseWords('handwriting', readWords),
    print: eraseWords('print', pageText.words),
  };
}

export function hasInkInBox(segmentation: Segmentation, ink: UnreadInk, box: Box): boolean {
  const runs = [...ink.handwriting, ...ink.print];
  const outsideRuns = eraseBoxes(segmentation, runs, [box], 0);
  return countCells(runs) - countCells(outsideRuns) >= MIN_FIELD_CELL_COUNT;
}

/** Returns boxes around the parts of `ink` that lie outside `coveredBoxes`. */
export function getUncoveredBoxes(
  segmentation: Segmentation,
  ink: UnreadInk,
  coveredBoxes: Box[],
): Record<keyof UnreadInk, Box[]> {
  const strokes = eraseBoxes(segmentation, ink.handwriting, coveredBoxes, WORD_MARGIN);
  const handwriting = findRegions(segmentation, 'handwriting', HANDWRITING_LIMITS, strokes)
    .filter((region) => isHandwritten(segmentation, region))
    .map((region) => getRegionBox(segmentation, region, STROKE_MARGIN));
  const lines = eraseBoxes(segmentation, ink.print, [...coveredBoxes, ...handwriting], WORD_MARGIN);
  const print = findRegions(segmentation, 'print', PRINT_LIMITS, lines)
    .map((region) => getRegionBox(segmentation, region, WORD_MARGIN))
    .filter(
      ({ w, h }) => w * segmentation.width >= MIN_LINE_ASPECT_RATIO * h * segmentation.height,
    );
  return { handwriting, print };
}
