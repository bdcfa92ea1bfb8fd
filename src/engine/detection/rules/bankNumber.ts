import { countDigits } from '../../primitives/digits';
import { getSpanText } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

/** Only the bank code can be all letters, which keeps a following word out of the match. */
const IBAN =
  /\b[A-Z]{2}\d\d\s?[A-Z\d]{4}(?:\s?(?=[A-Z]{0,3}\d)[A-Z\d]{4}){1,6}(?:\s?(?=[A-Z]{0,2}\d)[A-Z\d]{1,3})?\b(?![.,]\d)/g;
const MIN_IBAN_DIGIT_COUNT = 12;
const VIN_LENGTH = 17;
const MICR_ROUTING = /(?<=⑆ ?)\d{9}(?= ?⑆)/g;
const MICR_FIELD = /(?<=[⑆⑈] {0,3})\d[\d⑉ -]{2,20}\d(?= ?⑈)/g;

const ELIDED_ACCOUNT = /(?:[.•·][-.•·]{2}|…)(?<![.…]\S{3}|[.…]…)\d{4}(?![.,]?\d)/g;

/** Finds IBANs, accounts such as "...4471", and the routing and account fields of a MICR line. */
export function detectBankNumbers({ text }: PageLayout): Candidate[] {
  const ibans = matchCandidates(text, IBAN, { type: 'account' }).filter((iban) => {
    const value = getSpanText(text, iban);
    return countDigits(value) >= MIN_IBAN_DIGIT_COUNT && value.length !== VIN_LENGTH;
  });
  const accounts = [...ibans, ...matchCandidates(text, ELIDED_ACCOUNT, { type: 'account' })];
  if (!/[⑆⑈]/.test(text)) return accounts;
  return [
    ...accounts,
    ...matchCandidates(text, MICR_ROUTING, { type: 'account', subtype: 'routing' }),
    ...matchCandidates(text, MICR_FIELD, { type: 'account' }),
  ];
}
