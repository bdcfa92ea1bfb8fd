import { countDigits } from '../../primitives/digits';
import { getSpanText, overlapsAny } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const DIGIT = '[\\dOoIlSB]';
const SEPARATOR = '(?: ?[-./·] ?\\n?|[ \\n])';
const EXTENSION = '(?:,? ?(?:[Ee]xt(?:ension)?|EXT|[xX])[.:]? ?\\d{1,6})?';
const NORTH_AMERICAN = new RegExp(
  `(?<!\\d-?|[A-Z]-)(?:\\+?1[-. ]?|001-)?(?:\\( ?${DIGIT}{3} ?\\)[-\\s]?|${DIGIT}{3}\\)?${SEPARATOR})` +
    `${DIGIT}{3}(?:${SEPARATOR}|(?<=\\) ?\\d{3}))${DIGIT}{4}${EXTENSION}(?!-?\\d)`,
  'g',
);
const INTERNATIONAL = new RegExp(
  `(?<![\\dA-Za-z])\\+ ?[1-9]\\d{0,14}(?:[-. ]?\\(\\d{1,4}\\) ?\\d{1,8})?(?:[-. ]\\d{1,10}){0,6}(?!\\d)${EXTENSION}`,
  'g',
);
const MIN_DIGIT_COUNT = 8;

/** Finds phone numbers by their grouping. Ungrouped and local numbers need a label. */
export function detectPhones({ text, amounts }: PageLayout): Candidate[] {
  return [INTERNATIONAL, NORTH_AMERICAN]
    .flatMap((pattern) => matchCandidates(text, pattern, { type: 'phone' }))
    .filter((phone) => countDigits(getSpanText(text, phone)) >= MIN_DIGIT_COUNT)
    .filter((phone) => !overlapsAny(amounts, phone));
}
