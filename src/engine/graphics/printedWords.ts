import type { Box } from '../../types/geometry';
import type { PageText, Word } from '../../types/page';
import { findAmounts } from '../detection/text/amounts';
import { isUncertainWord } from '../review/readability';
import { isOverlapping, scaleBox, subtractBox } from './boxOperations';
import { countCells, getBoxRuns, getMeanProbability, type Segmentation } from './segmentation';

const MAX_CROSSED_CELL_COUNT = 4;
const MIN_PRINT_PROBABILITY = 0.2;
/** Shares of a word's height. */
const CORE_HEIGHT_SHARE = 0.6;
const SPARED_HEIGHT_SHARE = 0.8;
const MAX_PUNCTUATION_COUNT = 2;

export function isAmount({ text }: PageText, { charStart, charEnd }: Word): boolean {
  return findAmounts(text.slice(charStart, charEnd)).some(
    (amount) => amount.charEnd - amount.charStart >= charEnd - charStart - MAX_PUNCTUATION_COUNT,
  );
}

/** Cuts out of `box` its amounts, and the print that no pen stroke crosses, such as a label. */
export function sparePrintedWords(segmentation: Segmentation, pageText: PageText, box: Box): Box[] {
  function isClearPrint(word: Word): boolean {
    const runs = getBoxRuns(segmentation, scaleBox(word.box, 1, CORE_HEIGHT_SHARE));
    const crossedCellCount =
      getMeanProbability(segmentation, 'handwriting', runs) * countCells(runs);
    return (
      getMeanProbability(segmentation, 'print', runs) >= MIN_PRINT_PROBABILITY &&
      crossedCellCount <= MAX_CROSSED_CELL_COUNT
    );
  }
  return pageText.words
    .filter((word) => isOverlapping(word.box, box))
    .filter((word) => isClearPrint(word) || (isAmount(pageText, word) && !isUncertainWord(word)))
    .map((word) => scaleBox(word.box, 1, SPARED_HEIGHT_SHARE))
    .reduce((pieces, hole) => pieces.flatMap((piece) => subtractBox(piece, hole)), [box]);
}
