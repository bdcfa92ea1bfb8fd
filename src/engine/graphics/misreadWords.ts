import type { Box, Size } from '../../types/geometry';
import type { PageText, Word } from '../../types/page';
import { isOverlapping, scaleBox, subtractBox } from '../primitives/boxOperations';
import { getSpanText } from '../primitives/spans';
import { isUncertainWord } from '../recognition/legibility';
import { isKnownWord } from '../recognition/spelling';
import { isAmount } from './printedWords';
import { getBoxProbability, type Segmentation } from './segmentation';

/** A reading is taken to be wrong below these: in print, in handwriting and beside a covered value. */
const MIN_PRINT_CONFIDENCE = 0.15;
const MIN_HANDWRITING_CONFIDENCE = 0.5;
const MIN_NEIGHBOR_CONFIDENCE = 0.65;
const MIN_HANDWRITING_PROBABILITY = 0.2;
/** In heights of the word. */
const MIN_WORD_WIDTH = 1.1;
const MAX_SPACE_WIDTH = 0.8;
/** In line heights. A logo or a title is taller. */
const MAX_WORD_HEIGHT = 1.9;
/** The middle part of a word's box, which the lines above and below do not reach. */
const CORE_HEIGHT_SHARE = 0.2;
const CENTS = /\.\d\d$/;

/** A check mark, a line number and an ornament cannot be a private value. */
function hasWordShape(text: string, { w, h }: Box): boolean {
  return w > MIN_WORD_WIDTH * h && h < MAX_WORD_HEIGHT && /[\p{L}\d]/u.test(text);
}

function isBesideAny({ width, height }: Size, box: Box, others: Box[]): boolean {
  const spaceWidth = (MAX_SPACE_WIDTH * box.h * height) / width;
  const surroundings = scaleBox(box, 1 + (2 * spaceWidth) / box.w, CORE_HEIGHT_SHARE);
  return others.some((other) => isOverlapping(surroundings, other));
}

function isUnderAny(box: Box, others: Box[]): boolean {
  const core = scaleBox(box, 1, CORE_HEIGHT_SHARE);
  return others.some((other) => subtractBox(core, other).length === 0);
}

/**
 * Returns the boxes of the words outside `coveredBoxes` whose reading is probably wrong. No detector
 * could have recognized a private value in them.
 */
export function findMisreadWords(
  segmentation: Segmentation,
  pageText: PageText,
  coveredBoxes: Box[],
): Box[] {
  function isMisread(word: Word): boolean {
    const { box, layoutBox, confidence } = word;
    const text = getSpanText(pageText.text, word);
    if (!hasWordShape(text, layoutBox)) return false;
    const lacksCharacters = layoutBox.w > (text.length + 1) * layoutBox.h;
    if (lacksCharacters) return true;

    const isHandwritten =
      getBoxProbability(segmentation, 'handwriting', box) > MIN_HANDWRITING_PROBABILITY;
    const isPlausible = isKnownWord(text) || isAmount(pageText, word) || CENTS.test(text);
    if (isBesideAny(segmentation, box, coveredBoxes)) {
      return confidence < MIN_NEIGHBOR_CONFIDENCE && (isHandwritten || !isPlausible);
    }
    const minConfidence = isHandwritten ? MIN_HANDWRITING_CONFIDENCE : MIN_PRINT_CONFIDENCE;
    return confidence < minConfidence && !isPlausible;
  }

  return pageText.words
    .filter((word) => isUncertainWord(word) && isMisread(word))
    .map(({ box }) => box)
    .filter((box) => !isUnderAny(box, coveredBoxes));
}
