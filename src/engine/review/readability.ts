import type { AnalyzedPage } from '../../types/document';
import { isUncertainWord } from '../recognition/legibility';

/** A texture in a photograph can be read, with confidence, as a letter or two. */
const MIN_WORD_LENGTH = 3;

export function hasReadableText(page: AnalyzedPage): boolean {
  return page.analysis.pageText.words.some(
    (word) => !isUncertainWord(word) && word.charEnd - word.charStart >= MIN_WORD_LENGTH,
  );
}
