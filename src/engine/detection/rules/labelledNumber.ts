import { countDigits } from '../../primitives/digits';
import { getSpanText } from '../../primitives/spans';
import type { Candidate, ValueKind } from '../candidate';
import type { LabelFinder, NumberLabel } from '../labels/findLabel';
import type { PageLayout } from '../text/layout';
import { isCommonWord } from '../text/nameWords';
import type { NumberRun } from '../text/numberRuns';
import { Gap } from '../text/tokens';
import { isPublicNumber } from './publicNumber';

const LOCAL_PHONE = /^\d{3}[-. ]?\d{4}$|^[\d\-. ]{10,16}$/;

function fitsLabel(value: string, kind: ValueKind, isExplicit: boolean): boolean {
  const digitCount = countDigits(value);
  const length = value.replace(/[^\dA-Za-z]/g, '').length;
  if (kind.type === 'phone') return LOCAL_PHONE.test(value);
  if (kind.type === 'date') return digitCount >= 4 && !isPublicNumber(value);
  if (/^(?:19|20)\d\d$/.test(value)) return isExplicit && kind.type !== 'other';
  if (digitCount === 0 || (isPublicNumber(value) && !(isExplicit && digitCount >= 4))) return false;
  const isSpecific = kind.type !== 'other' || kind.subtype !== undefined;
  return length >= ((isExplicit && isSpecific) || kind.subtype === 'pin' ? 3 : 4);
}

/** A state or an issuer's letters can stand apart from the digits: "Plate: ABC 1234". */
function findPrefixedLabel({ tokens }: PageLayout, run: NumberRun, findLabel: LabelFinder) {
  const { gap } = tokens[run.tokenIndex];
  const followsSeparator = gap === Gap.None && /^[./]$/.test(tokens[run.tokenIndex - 1].text);
  const prefixIndex = run.tokenIndex - (followsSeparator ? 2 : 1);
  const prefix = gap === Gap.Space || followsSeparator ? tokens[prefixIndex] : undefined;
  if (!prefix || !/^[A-Z]{1,4}$/.test(prefix.text)) return undefined;
  const label = findLabel(prefixIndex);
  const isFirstGroup = !label && run.groups.length > 1 && !isCommonWord(prefix.key);
  return label?.kind || isFirstGroup ? { label, charStart: prefix.charStart } : undefined;
}

export type LabelledRun = NumberRun & { label?: NumberLabel };

export function labelNumberRuns(
  layout: PageLayout,
  runs: NumberRun[],
  findLabel: LabelFinder,
): LabelledRun[] {
  return runs.map((run) => {
    const label = findLabel(run.tokenIndex);
    return { ...run, ...(label ? { label } : findPrefixedLabel(layout, run, findLabel)) };
  });
}

/** Finds whatever follows a private label, even when it is malformed or masked. */
export function detectLabelledNumbers({ text }: PageLayout, runs: LabelledRun[]): Candidate[] {
  return runs.flatMap(({ charStart, charEnd, label }) => {
    const span = { charStart, charEnd };
    const value = getSpanText(text, span);
    if (!label?.kind || !fitsLabel(value, label.kind, label.isExplicit)) return [];
    const isPersonalTaxId = label.kind.subtype === 'tax_id' && /^...[- ]..[- ]....$/.test(value);
    return { ...(isPersonalTaxId ? { type: 'ssn' as const } : label.kind), ...span };
  });
}
