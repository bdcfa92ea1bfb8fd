import type { TextSpan } from '../../types/page';

const LEADING_PUNCTUATION = /^[("'“‘[]+(?=.)/;
const TRAILING_PUNCTUATION = /(?<=.)[)"'”’\].,;:!?]{1,4}$/;

/** Returns the span from one word to another, without the punctuation around it. */
export function selectWords(text: string, first: TextSpan, second: TextSpan): TextSpan {
  const charStart = Math.min(first.charStart, second.charStart);
  const charEnd = Math.max(first.charEnd, second.charEnd);
  const trimmedStart = text.slice(charStart, charEnd).replace(LEADING_PUNCTUATION, '');
  const start = charEnd - trimmedStart.length;
  return {
    charStart: start,
    charEnd: start + trimmedStart.replace(TRAILING_PUNCTUATION, '').length,
  };
}

/** A tap on a neighbouring word extends the selection, which is the alternative to dragging. */
export function selectTappedWord(text: string, word: TextSpan, selection?: TextSpan): TextSpan {
  if (!selection) return selectWords(text, word, word);
  const gap = text.slice(
    Math.min(word.charEnd, selection.charEnd),
    Math.max(word.charStart, selection.charStart),
  );
  const isNeighbour = /^[^\p{L}\p{N}]+$/u.test(gap);
  return selectWords(text, isNeighbour ? selection : word, word);
}
