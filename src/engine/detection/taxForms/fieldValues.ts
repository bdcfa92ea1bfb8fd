import { type Candidate, joinCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';
import { getSpanText, overlapsAny } from '../text/spans';
import { countDigits } from '../text/tokens';
import { type FieldRegion, isNumberField } from './fieldRegions';
import { FIELD_KINDS } from './formDefinitions';

const MIN_DIGIT_COUNT = 3;

/** Returns whatever was read in an identity field, however little it looks like a value. */
export function getFieldValues({ text, amounts }: PageLayout, region: FieldRegion): Candidate[] {
  const { field } = region;
  const items = region.items.filter(
    (item) =>
      /[\p{L}\d]/u.test(item.text) && !(item.role === 'amount' && overlapsAny(amounts, item)),
  );
  if (isNumberField(field)) {
    const parts = items.map(({ charStart, charEnd }) => ({
      ...FIELD_KINDS[field.kind],
      charStart,
      charEnd,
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
