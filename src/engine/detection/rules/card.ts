import { getSpanText, overlapsAny } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const SEPARATOR = '(?:[-.]|-? ?\\n {0,8}| {1,2})';
const GROUPED_CARD = new RegExp(
  `(?<![\\dA-Z]-?|\\d{4} )[2-6]\\d{3}${SEPARATOR}` +
    `(?:\\d{4}${SEPARATOR}\\d{4}${SEPARATOR}\\d{4}|\\d{6}${SEPARATOR}\\d{4,5})(?!-?\\d)`,
  'g',
);
const BARE_CARD = /(?<![\dA-Za-z]-?)[2-6]\d{12,18}(?!-?[\dA-Za-z])/g;
const YEAR_LIST = /^(?:(?:19|20)\d\d\D*){4}$/;
const CARD = { type: 'account', subtype: 'card' } as const;

function passesLuhnCheck(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const term = Number(digits[digits.length - 1 - index]) * (index % 2 === 1 ? 2 : 1);
    sum += term > 9 ? term - 9 : term;
  }
  return sum % 10 === 0;
}

/** Finds numbers grouped as on a payment card, and bare digit runs that pass the Luhn check. */
export function detectCards({ text, amounts }: PageLayout): Candidate[] {
  const grouped = matchCandidates(text, GROUPED_CARD, CARD).filter(
    (card) => !YEAR_LIST.test(getSpanText(text, card)),
  );
  const bare = matchCandidates(text, BARE_CARD, CARD).filter((card) =>
    passesLuhnCheck(getSpanText(text, card)),
  );
  return [...grouped, ...bare].filter((card) => !overlapsAny(amounts, card));
}
