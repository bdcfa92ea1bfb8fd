import { findSpanIndex, getSpanText } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { LabelFinder } from '../labels/findLabel';
import type { PageLayout } from '../text/layout';

/** OCR joins some neighbouring boxes, and reads the lines between others as bars. */
const COMB =
  /(?<![\dA-Za-z$]|\d[.,/:-])\d{1,4}(?:[ \t|!:;-]{1,7}\d{1,4}){3,19}(?![\dA-Za-z]|[.,/]\d)/g;
const MIN_DIGIT_COUNT = 5;
const SSN_DIGIT_COUNT = 9;

function isCounting(numbers: string[]): boolean {
  return numbers.every((number, index) => Number(number) === Number(numbers[0]) + index);
}

/** Finds numbers that are written one digit to a box. */
export function detectCombBoxes({ text, tokens }: PageLayout, findLabel: LabelFinder): Candidate[] {
  return matchCandidates(text, COMB, { type: 'other' }).flatMap((comb) => {
    const groups = getSpanText(text, comb).split(/\D+/);
    const digitCount = groups.join('').length;
    const singleCount = groups.filter((group) => group.length === 1).length;
    if (digitCount < MIN_DIGIT_COUNT || singleCount < groups.length * 0.6) return [];
    const label = findLabel(findSpanIndex(tokens, comb.charStart));
    if (label?.kind) return { ...comb, ...label.kind };
    if (isCounting(groups) || digitCount < SSN_DIGIT_COUNT - 1) return [];
    return digitCount === SSN_DIGIT_COUNT ? { ...comb, type: 'ssn' as const } : comb;
  });
}
