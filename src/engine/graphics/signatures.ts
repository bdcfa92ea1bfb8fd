import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';
import { isOverlapping, mergeOverlappingBoxes } from '../primitives/boxOperations';
import type { Run } from '../primitives/maskRuns';
import { getSpanText } from '../primitives/spans';
import {
  countCells,
  findRegions,
  getMeanProbability,
  getRegionBox,
  type Segmentation,
} from './segmentation';
import { isHandwritten } from './writing';

/** A `certain` signature has an unmistakable look, or lies by a word such as "Sincerely". */
export type Signatures = { certain: Box[]; likely: Box[] };

const LIMITS = { minCellCount: 24, minProbability: 0.4 };
/** A tick or a crease is smaller than this. */
const MIN_UNLABELLED_CELL_COUNT = 45;
const MIN_CERTAIN_PROBABILITY = 0.65;
const MIN_PROBABILITY = 0.45;
/** This suffices together with a label, or for what is clearly handwriting. */
const MIN_SUPPORTED_PROBABILITY = 0.25;
const LABEL = /^\W*(?:sign(?:atures?|ed)?|initials?|sincerely|regards|yours|witness)\b/i;
/** Distances in cells. The thin end of a stroke fades out of the mask. */
const CERTAIN_MARGIN = 2.5;
const LIKELY_MARGIN = 1.5;
const MAX_LABEL_DISTANCE = 6;

/** Finds signatures by their look and their label, whatever was read in them. */
export function findSignatures(segmentation: Segmentation, { text, words }: PageText): Signatures {
  const labels = words.filter((word) => LABEL.test(getSpanText(text, word)));

  function isLabelled(region: Run[]): boolean {
    const surroundings = getRegionBox(segmentation, region, MAX_LABEL_DISTANCE);
    return labels.some(({ box }) => isOverlapping(box, surroundings));
  }

  function isSignature(region: Run[]): boolean {
    const probability = getMeanProbability(segmentation, 'signature', region);
    const isWritten = isHandwritten(segmentation, region);
    if (isLabelled(region)) return isWritten || probability >= MIN_SUPPORTED_PROBABILITY;
    const minProbability = isWritten ? MIN_SUPPORTED_PROBABILITY : MIN_PROBABILITY;
    return probability >= minProbability && countCells(region) >= MIN_UNLABELLED_CELL_COUNT;
  }

  const signatures = findRegions(segmentation, 'handwriting', LIMITS).filter(isSignature);
  const isCertain = (region: Run[]): boolean =>
    isLabelled(region) ||
    getMeanProbability(segmentation, 'signature', region) >= MIN_CERTAIN_PROBABILITY;
  const getBoxes = (regions: Run[][], margin: number): Box[] =>
    mergeOverlappingBoxes(regions.map((region) => getRegionBox(segmentation, region, margin)));
  return {
    certain: getBoxes(signatures.filter(isCertain), CERTAIN_MARGIN),
    likely: getBoxes(
      signatures.filter((region) => !isCertain(region)),
      LIKELY_MARGIN,
    ),
  };
}
