import type { AnalyzedPage } from '../../types/document';
import type { Word } from '../../types/page';

const MIN_CONFIDENCE = 0.8;
/** A texture in a photograph can be read, with confidence, as a letter or two. */
const MIN_WORD_LENGTH = 3;

export function isUncertainWord(word: Word): boolean {
  return word.confidence < MIN_CONFIDENCE;
}

export function hasReadableText(page: AnalyzedPage): boolean {
  return page.analysis.pageText.words.some(
    (word) => !isUncertainWord(word) && word.charEnd - word.charStart >= MIN_WORD_LENGTH,
  );
}
