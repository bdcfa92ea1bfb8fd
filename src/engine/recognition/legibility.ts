import type { Word } from '../../types/page';
import { sumValues } from '../primitives/statistics';
import { joinTexts, type WordLine } from './textLine';

const MIN_LEGIBLE_CONFIDENCE = 0.35;
const MIN_CERTAIN_CONFIDENCE = 0.8;

export function isUncertainWord(word: Word): boolean {
  return word.confidence < MIN_CERTAIN_CONFIDENCE;
}

/** Returns the expected number of characters in correctly read words. */
export function countReliableCharacters({ words }: WordLine): number {
  return sumValues(words, ({ text, confidence }) => text.length * confidence);
}

export function getMeanConfidence(line: WordLine): number {
  return countReliableCharacters(line) / Math.max(joinTexts(line.words).length, 1);
}

export function isLegible(line: WordLine): boolean {
  return getMeanConfidence(line) > MIN_LEGIBLE_CONFIDENCE;
}
