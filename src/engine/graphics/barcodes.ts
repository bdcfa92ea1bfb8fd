import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';
import { mergeOverlappingBoxes, scaleBox } from '../primitives/boxOperations';
import type { Run } from '../primitives/maskRuns';
import { getSpanText } from '../primitives/spans';
import { isKnownWord } from '../recognition/spelling';
import {
  countCells,
  eraseBoxes,
  findRegions,
  getBoxProbability,
  getMeanProbability,
  getRegionBox,
  type Segmentation,
} from './segmentation';

const DETAIL_LIMITS = { minCellCount: 10, minProbability: 0.52 };
const OVERVIEW_LIMITS = { minCellCount: 30, minProbability: 0.7 };
const MIN_FOUND_PROBABILITY = 0.5;
/** Print can resemble a code. The likelier the code, the more certain the words that overrule it. */
const MIN_LIKELY_PROBABILITY = 0.8;
const MIN_WORD_CONFIDENCE = 0.3;
const MIN_CERTAIN_WORD_CONFIDENCE = 0.95;
const MIN_WORD_LENGTH = 3;
const BAR_LIKE_TEXT = /[Iil1|!]{3}/;
/** In the overview, dense text resembles a code. */
const MAX_PRINT_PROBABILITY = 0.1;
/** In cells. A single row of pixels is enough to decode a linear barcode. */
const MARGIN = 1;

/** OCR reads bars as such text, but "liability" and "billing" have it too. */
function resemblesBars(word: string): boolean {
  return BAR_LIKE_TEXT.test(word) && !isKnownWord(word);
}

/** `overview` shows the codes whose modules are too large to be recognized in `detail`. */
export function findBarcodes(
  detail: Segmentation,
  overview: Segmentation,
  { text, words }: PageText,
): Box[] {
  const printedWords = words
    .filter(({ charStart, charEnd }) => charEnd - charStart >= MIN_WORD_LENGTH)
    .filter((word) => !resemblesBars(getSpanText(text, word)));
  const isBarcode = (region: Run[]): boolean => {
    const isLikely = getMeanProbability(detail, 'barcode', region) >= MIN_LIKELY_PROBABILITY;
    const minConfidence = isLikely ? MIN_CERTAIN_WORD_CONFIDENCE : MIN_WORD_CONFIDENCE;
    const wordBoxes = printedWords
      .filter(({ confidence }) => confidence >= minConfidence)
      .map(({ box }) => box);
    return countCells(eraseBoxes(detail, region, wordBoxes, MARGIN)) > countCells(region) / 3;
  };
  const boxes = findRegions(detail, 'barcode', DETAIL_LIMITS)
    .filter(isBarcode)
    .map((region) => getRegionBox(detail, region, MARGIN));

  const largeBoxes = findRegions(overview, 'barcode', OVERVIEW_LIMITS)
    .map((region) => getRegionBox(overview, region, MARGIN / 2))
    .filter((box) => {
      const core = scaleBox(box, 0.6);
      const isFoundInDetail = getBoxProbability(detail, 'barcode', core) > MIN_FOUND_PROBABILITY;
      return !isFoundInDetail && getBoxProbability(detail, 'print', core) < MAX_PRINT_PROBABILITY;
    });
  return mergeOverlappingBoxes([...boxes, ...largeBoxes]);
}
