import type { TextSpan } from '../../../types/page';
import { getTextBefore } from '../../primitives/spans';
import type { PageLayout } from '../text/layout';
import { type FieldDefinition, type FormDefinition, TAX_FORMS } from './formDefinitions';
import type { PhraseSearch } from './phraseSearch';

const MIN_LABEL_COUNT = 3;
const HEADING_SCORE = 4;
const NUMBER_SCORE = 2;
/** Forms mention each other, but only a form's own number stands in a cell of its own. */
const TITLE_SCORE = 4;

/** Whether `span` starts its cell or follows a box number or an owner, unlike words in prose. */
export function isLabelPosition(text: string, span: TextSpan): boolean {
  return /(?:^|[\n\t]\(?|\s\s|\b(?:\d\d?[a-z]?|[b-z]|[A-Z])[.)]? |^a |[\n\t(]a\)? |'[sS] |Your |List |Taxpayer |\tor |\/)$/.test(
    getTextBefore(text, span, 12),
  );
}

/** Counts the `labels` that the page prints as labels. */
function countLabels({ text }: PageLayout, search: PhraseSearch, labels: string[]): number {
  return [...new Set(labels)].filter((label) =>
    search(label).some((span) => isLabelPosition(text, span)),
  ).length;
}

export function countIdentityLabels(
  layout: PageLayout,
  search: PhraseSearch,
  fields: FieldDefinition[],
): number {
  return countLabels(
    layout,
    search,
    fields.flatMap((field) => field.labels),
  );
}

function isTitle(text: string, span: TextSpan): boolean {
  return (
    /(?:^|[\n\t]|\s\s)(?:form )?$/i.test(getTextBefore(text, span, 8)) &&
    !/^(?:[-,.)]| [a-z]{2}(?!r 20))/.test(text.slice(span.charEnd, span.charEnd + 8))
  );
}

/** Returns the form that the page is, and not one that it only mentions. */
export function recognizeForm(
  layout: PageLayout,
  search: PhraseSearch,
): FormDefinition | undefined {
  let best: FormDefinition | undefined;
  let bestScore = 0;
  for (const form of TAX_FORMS) {
    const numbers = search(form.number);
    const hasHeading = search(form.heading).length > 0;
    const hasTitle = numbers.some((span) => isTitle(layout.text, span));
    if (!hasHeading && !hasTitle) continue;
    const boxCount = countLabels(
      layout,
      search,
      form.boxes.map((box) => box.label),
    );
    const fieldCount = countIdentityLabels(layout, search, form.fields);
    if (boxCount + fieldCount < MIN_LABEL_COUNT) continue;
    const isCorroborated = (hasHeading && numbers.length > 0) || boxCount >= MIN_LABEL_COUNT;
    const score =
      boxCount +
      (hasHeading ? HEADING_SCORE : 0) +
      (numbers.length > 0 ? NUMBER_SCORE : 0) +
      (hasTitle ? TITLE_SCORE : 0);
    if (isCorroborated && score > bestScore) [best, bestScore] = [form, score];
  }
  return best;
}
