import type { Box } from '../../types/geometry';
import type { PageText, Word } from '../../types/page';
import { findAmounts } from '../detection/text/amounts';
import { isOverlapping, scaleBox, subtractBox } from '../primitives/boxOperations';
import { isUncertainWord } from '../recognition/legibility';
import { getBoxProbability, type Segmentation } from './segmentation';

const MIN_PRINT_PROBABILITY = 0.15;
const SPARED_HEIGHT_SHARE = 0.8;
const MAX_PUNCTUATION_COUNT = 2;

export function isAmount({ text }: PageText, { charStart, charEnd }: Word): boolean {
  return findAmounts(text.slice(charStart, charEnd)).some(
    (amount) => amount.charEnd - amount.charStart >= charEnd - charStart - MAX_PUNCTUATION_COUNT,
  );
}

function cutOutWords(box: Box, words: Word[]): Box[] {
  return words
    .map((word) => scaleBox(word.box, 1, SPARED_HEIGHT_SHARE))
    .reduce((pieces, hole) => pieces.flatMap((piece) => subtractBox(piece, hole)), [box]);
}

/**
 * Cuts out of `box` its confident amounts, and the printed words in whose box the mean probability
 * of handwriting is at most `maxCrossing`.
 */
export function sparePrintedWords(
  segmentation: Segmentation,
  pageText: PageText,
  box: Box,
  maxCrossing: number,
): Box[] {
  const isClearPrint = (word: Word): boolean =>
    getBoxProbability(segmentation, 'print', word.box) >= MIN_PRINT_PROBABILITY &&
    getBoxProbability(segmentation, 'handwriting', word.box) <= maxCrossing;
  const words = pageText.words
    .filter((word) => isOverlapping(word.box, box))
    .filter((word) => isClearPrint(word) || (isAmount(pageText, word) && !isUncertainWord(word)));
  return cutOutWords(box, words);
}
