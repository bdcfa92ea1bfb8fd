import { countDigits } from '../../primitives/digits';
import { getSpanText, overlapsAny } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

/** A digit, or a letter that OCR reads for one. */
const DIGIT = '[\\dOoIlSBZ|]';
const DASH = ' ?- ?\\n? {0,8}';
/** Not inside a number or a word, and not at an amount with cents. */
const START = '(?<!\\d-?|[A-Za-z](?=[A-Za-z]))(?!\\d{3}\\.\\d\\d\\s)';
const END = '(?![-.]?\\d|(?<=[A-Za-z])[A-Za-z])';

const GROUPED_SSN = new RegExp(
  `${START}${DIGIT}{3}(?:${DASH}|[ .\\n])${DIGIT}{2}(?:${DASH}|[ .\\n])${DIGIT}{4}${END}`,
  'g',
);
const MASKED_SSN = new RegExp(`[Xx*•#]{3}[- ][Xx*•#]{2}[- ]${DIGIT}{4}(?!\\d)`, 'g');
const BARE_SSN = /(?<![\dA-Za-z][-./]?)\d{9}(?![-./]?\d|-?[A-Za-z])/g;

function hasIssuableNumbers(digits: string): boolean {
  if (digits[0] === '9') return /^9\d\d(?:5\d|6[0-5]|7\d|8[0-8]|9[0-24-9])/.test(digits);
  return /^(?!000|666)\d{3}(?!00)\d\d(?!0000)/.test(digits);
}

/** Finds SSNs and ITINs that are grouped 3-2-4, whole or masked. */
export function detectSsns({ text }: PageLayout): Candidate[] {
  const findSsns = (pattern: RegExp, minDigitCount: number) =>
    matchCandidates(text, pattern, { type: 'ssn' }).filter(
      (ssn) => countDigits(getSpanText(text, ssn)) >= minDigitCount,
    );
  return [...findSsns(GROUPED_SSN, 5), ...findSsns(MASKED_SSN, 2)];
}

/** Finds runs of nine digits that could have been issued as an SSN or ITIN. */
export function detectBareSsns({ text, amounts }: PageLayout): Candidate[] {
  return matchCandidates(text, BARE_SSN, { type: 'ssn' }).filter(
    (run) => hasIssuableNumbers(getSpanText(text, run)) && !overlapsAny(amounts, run),
  );
}
