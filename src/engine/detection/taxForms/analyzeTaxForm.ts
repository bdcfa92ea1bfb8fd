import type { RecognizedTaxForm } from '../../../types/taxForm';
import { findSpanIndex } from '../../primitives/spans';
import type { Candidate } from '../candidate';
import type { PageLayout } from '../text/layout';
import { findBoxValues } from './boxValues';
import { type FieldRegion, findFieldRegions } from './fieldRegions';
import { getFieldValues } from './fieldValues';
import { COMMON_FIELDS } from './formDefinitions';
import { findFormItems } from './formItems';
import { createPhraseSearch } from './phraseSearch';
import { isCalendarLabel, isPrintedValue } from './printedText';
import { countIdentityLabels, recognizeForm } from './recognizeForm';

export type TaxFormAnalysis = {
  /** Its boxes have offsets of the page's own text. */
  taxForm: RecognizedTaxForm | null;
  regions: FieldRegion[];
  fieldValues: Candidate[];
  /** Whether a candidate is only the form's own wording. */
  isPrinted(candidate: Candidate): boolean;
};

const NO_TAX_FORM: TaxFormAnalysis = {
  taxForm: null,
  regions: [],
  fieldValues: [],
  isPrinted: () => false,
};
const TAX_WORD = /tax|omb|1099|109[58]|w-?[249]\b/i;
/** Every form of the IRS has a control number with this prefix. */
const IRS_CONTROL_NUMBER = /\b1545-\d{4}\b/;
const MIN_IDENTITY_LABEL_COUNT = 2;

/** An IRS form that has no definition still gets the common identity fields covered. */
export function analyzeTaxForm(layout: PageLayout): TaxFormAnalysis {
  if (!TAX_WORD.test(layout.text)) return NO_TAX_FORM;
  const search = createPhraseSearch(layout);
  const form = recognizeForm(layout, search);
  const isOtherForm = () =>
    IRS_CONTROL_NUMBER.test(layout.text) &&
    countIdentityLabels(layout, search, COMMON_FIELDS) >= MIN_IDENTITY_LABEL_COUNT;
  if (!form && !isOtherForm()) return NO_TAX_FORM;

  const items = findFormItems(layout, search, form?.fields ?? COMMON_FIELDS, form?.boxes ?? []);
  const regions = findFieldRegions(items);
  const fieldValues = regions.flatMap((region) => getFieldValues(layout, region));
  const isPrinted = (candidate: Candidate) => {
    const { role } = items.all[findSpanIndex(items.all, candidate.charStart)];
    const isInPrintedText = role === 'label' || role === 'printed';
    return (
      isCalendarLabel(layout.text, candidate) ||
      (isInPrintedText && isPrintedValue(layout.text, candidate))
    );
  };
  if (!form) return { taxForm: null, regions, fieldValues, isPrinted };
  const boxes = findBoxValues(items, form).map((box) => ({ ...box, ...layout.toSourceSpan(box) }));
  return {
    taxForm: { title: form.title, plan: form.plan, boxes },
    regions,
    fieldValues,
    isPrinted,
  };
}
