import type { AnalyzedPage } from '../../types/document';
import type { Word } from '../../types/page';

const MIN_CONFIDENCE = 0.8;

export function isUncertainWord(word: Word): boolean {
  return word.confidence < MIN_CONFIDENCE;
}

export function hasReadableText(page: AnalyzedPage): boolean {
  return !page.analysis.pageText.words.every(isUncertainWord);
}
