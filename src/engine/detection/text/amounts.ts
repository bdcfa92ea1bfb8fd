import type { TextSpan } from '../../../types/page';
import { findPatternMatches } from '../../primitives/patterns';

const CURRENCY_AMOUNT = String.raw`[$€£¥] ?\d{1,12}(?:,\d{3}){0,4}(?:\.\d{1,4})?(?!\d)`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:,\d{3}){1,4}(?:\.\d{1,4})?`;
/** OCR confuses the two separators, and other countries swap them. */
const GROUPED_WITH_CENTS = String.raw`[1-9]\d{0,2}(?:[.,]\d{3}){1,3}[.,]\d\d`;
/** Not the end of an identifier that OCR joined to the next paragraph's number. */
const DECIMAL = String.raw`(?=\d)(?<!-\d{2,8}-)(?:\d{1,9}\.\d\d|\d{1,6}\.\d)`;
const AMOUNT = new RegExp(
  String.raw`${CURRENCY_AMOUNT}|(?<!\d\.?)(?:${GROUPED_WITH_CENTS}|${GROUPED}|${DECIMAL})(?!\.?\d|-\d{1,4}-)`,
  'g',
);

/** Finds numbers with a currency sign, thousands separators or decimals, in order. */
export function findAmounts(text: string): TextSpan[] {
  return findPatternMatches(text, AMOUNT).map((match) => ({
    charStart: match.index,
    charEnd: match.index + match[0].length,
  }));
}
