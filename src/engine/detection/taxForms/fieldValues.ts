import type { Box } from '../../../types/geometry';
import type { TextSpan } from '../../../types/page';
import { getEnclosingBox } from '../../primitives/boxGeometry';
import { countDigits } from '../../primitives/digits';
import { getSpanText, overlapsAny } from '../../primitives/spans';
import { type Candidate, joinCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';
import { hasDigit } from '../text/tokens';
import { type FieldRegion, isNumberField } from './fieldRegions';
import { FIELD_KINDS } from './formDefinitions';

const MIN_DIGIT_COUNT = 3;
const NEXT_COLUMN_WORD = / ?[A-Z][a-z]{2,}$/;
const WHOLE_TAX_ID = /\S{3}[- ]\S\S[- ]\d{4}|\d\d-\d{7}/;
/** In line heights. */
const MAX_COMB_HEIGHT = 2.6;

/**
 * Returns the line of a tax id that was read in pieces, across its whole field. OCR drops digits
 * from comb boxes, so the words' own boxes could leave some of them visible.
 */
export function getCombLine({
  field,
  box,
  items,
}: FieldRegion): (TextSpan & { box: Box }) | undefined {
  const pieces = items.filter((item) => hasDigit(item.text));
  if ((field.kind !== 'ssn' && field.kind !== 'taxId') || pieces.length === 0) return undefined;
  if (pieces.some((piece) => WHOLE_TAX_ID.test(piece.text))) return undefined;
  const { y, h } = getEnclosingBox(pieces.map((piece) => piece.box));
  const span = { charStart: pieces[0].charStart, charEnd: pieces[pieces.length - 1].charEnd };
  return h > MAX_COMB_HEIGHT ? undefined : { ...span, box: { ...box, y, h } };
}

/** Whether OCR made only stray letters of what the field holds, as it does of handwriting. */
export function isMisread({ field, items }: FieldRegion): boolean {
  const pieces = items.filter(({ role, text }) => role !== 'amount' && /[\p{L}\d]/u.test(text));
  const content = pieces.map(({ text }) => text).join('');
  if (!isNumberField(field)) return /^\p{Lu}$/u.test(content);
  return /\p{Lu}/u.test(content) && countDigits(content) < MIN_DIGIT_COUNT;
}

/** Returns whatever was read in an identity field, however little it looks like a value. */
export function getFieldValues({ text, amounts }: PageLayout, region: FieldRegion): Candidate[] {
  const { field } = region;
  const items = region.items.filter(
    (item) =>
      /[\p{L}\d]/u.test(item.text) && !(item.role === 'amount' && overlapsAny(amounts, item)),
  );
  if (isNumberField(field)) {
    const parts = items.map((item) => ({
      ...FIELD_KINDS[field.kind],
      charStart: item.charStart,
      charEnd: item.charStart + item.text.replace(NEXT_COLUMN_WORD, '').length,
    }));
    return joinCandidates(text, parts, /^[^\p{L}\d\n]*$/u).filter(
      (value) => countDigits(getSpanText(text, value)) >= MIN_DIGIT_COUNT,
    );
  }
  return items
    .filter((item) => item.role !== 'mark')
    .map(({ charStart, charEnd, text: line }, index) => {
      const isAddress = field.hasAddress && index > 0 && countDigits(line) > 0;
      return { ...FIELD_KINDS[isAddress ? 'address' : field.kind], charStart, charEnd };
    });
}
