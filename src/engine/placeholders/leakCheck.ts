import type { PrivateValue } from '../../types/detection';
import type { Mark, MarkedText } from '../../types/protectedText';
import { createValueMatcher } from '../detection/valueMatcher';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export type LeakFinder = (markedText: MarkedText) => Mark[];

export function getCoveredValues(markedTexts: MarkedText[]): PrivateValue[] {
  return markedTexts.flatMap(({ marks }) => marks.filter((mark) => mark.redacted));
}

/**
 * A leak is an occurrence of one of `values` with a letter or digit that is neither covered nor
 * shown by the user's choice. Each one is returned as the covered mark that would fix it.
 */
export function createLeakFinder(values: PrivateValue[]): LeakFinder {
  const matcher = createValueMatcher(values);
  return ({ text, marks }) => {
    const markedFlags = new Uint8Array(text.length);
    for (const mark of marks) markedFlags.fill(1, mark.charStart, mark.charEnd);
    const hasUnmarkedCharacter = (charStart: number, charEnd: number): boolean =>
      markedFlags
        .subarray(charStart, charEnd)
        .some((isMarked, index) => !isMarked && LETTER_OR_DIGIT.test(text[charStart + index]));

    return matcher
      .findMatches(text)
      .filter(({ charStart, charEnd }) => hasUnmarkedCharacter(charStart, charEnd))
      .map(({ charStart, charEnd, source }) => ({
        type: source.type,
        subtype: source.subtype,
        value: text.slice(charStart, charEnd),
        charStart,
        charEnd,
        redacted: true,
      }));
  };
}
