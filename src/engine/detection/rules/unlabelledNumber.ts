import type { TextSpan } from '../../../types/page';
import { countDigits } from '../../primitives/digits';
import { getSpanText, overlapsAny } from '../../primitives/spans';
import { type Candidate, joinCandidates, type ValueKind } from '../candidate';
import type { NumberLabel } from '../labels/findLabel';
import type { PageLayout } from '../text/layout';
import { DIGIT_GROUP } from '../text/numberRuns';
import type { LabelledRun } from './labelledNumber';
import { isPublicNumber } from './publicNumber';

const KIND_BY_SHAPE: [RegExp, ValueKind][] = [
  [/^(?=.*[A-Z])(?=(?:.*\d){5})[A-Z\d]{17}$/, { type: 'other', subtype: 'vin' }],
  [/^\d\d-\d{7}$/, { type: 'other', subtype: 'tax_id' }],
  [/^\d{0,6}[- ]?(?:[*•●Xx][- ]?){2,16}\d{3,6}$|^[*x]\d{4}$/, { type: 'account' }],
];
const MAX_SHAPE_LENGTH = 32;
const ROUND_NUMBER = /^[1-9]\d{0,3}000(?:000)?$|^[1-9]\d{3}00$/;
const MIN_SPACED_DIGIT_COUNT = 8;

function hasProductCheckDigit(value: string): boolean {
  if (!/^\d{12,13}$/.test(value)) return false;
  const digits = Array.from(value, Number).reverse();
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0) % 10 === 0;
}

function classifyShape(value: string): ValueKind | undefined {
  if (value.length > MAX_SHAPE_LENGTH) return undefined;
  return KIND_BY_SHAPE.find(([shape]) => shape.test(value))?.[1];
}

function fitsPublicLabel(value: string, label: NumberLabel | undefined): boolean {
  const maxDigitCount = label?.maxDigitCount;
  if (!maxDigitCount || classifyShape(value)) return false;
  return value.split(/\D+/).every((digits) => digits.length <= maxDigitCount);
}

function classifyNumber(value: string): ValueKind | undefined {
  const shapeKind = classifyShape(value);
  if (shapeKind) return shapeKind;
  if (isPublicNumber(value) || ROUND_NUMBER.test(value)) return undefined;
  const digitCount = countDigits(value);
  if (value.includes(' ')) {
    const isGrouped = /^[\dA-Z]{2,6}(?: (?:- )?[\dA-Z]{2,7}){1,7}$/.test(value);
    return isGrouped && digitCount >= MIN_SPACED_DIGIT_COUNT ? { type: 'other' } : undefined;
  }
  if (/[a-z]{4}/.test(value)) return /\d{7}/.test(value) ? { type: 'other' } : undefined;
  const isCode =
    /[A-Z]/.test(value) && digitCount >= 4 && value.length >= 6 && !/[A-Z]{5}/.test(value);
  return isCode || digitCount >= 6 ? { type: 'other' } : undefined;
}

/**
 * Finds the digit groups that one space separates from a number of the sorted `found`. A rule can
 * match only part of a long number, as on a cheque's bottom line.
 */
export function detectAdjacentGroups(
  { text }: PageLayout,
  runs: LabelledRun[],
  found: Candidate[],
): Candidate[] {
  const numbers = found.filter(({ type }) => type !== 'date' && type !== 'email');
  const isFound = (offset: number) =>
    overlapsAny(numbers, { charStart: offset, charEnd: offset + 1 });
  const touchesNumber = (run: LabelledRun) =>
    overlapsAny(numbers, run) ||
    (text[run.charStart - 1] === ' ' && isFound(run.charStart - 2)) ||
    (text[run.charEnd] === ' ' && isFound(run.charEnd + 1));
  const groups = runs
    .filter((run) => run.label?.kind !== null && touchesNumber(run))
    .flatMap((run) => run.groups.filter((group) => DIGIT_GROUP.test(getSpanText(text, group))))
    .map((group): Candidate => ({ type: 'other', ...group }));
  return joinCandidates(text, groups, /^ $/);
}

/** Finds long numbers and codes that nothing marks as public. */
export function detectUnlabelledNumbers({ text }: PageLayout, runs: LabelledRun[]): Candidate[] {
  const toCandidate = ({ charStart, charEnd }: TextSpan) => {
    const kind = classifyNumber(text.slice(charStart, charEnd).replace(/(?<=\d)\n/, ' '));
    return kind && { ...kind, charStart, charEnd };
  };
  const candidates = runs.flatMap((run) => {
    // A public label applies only to the number that follows it directly.
    const isPublic = fitsPublicLabel(getSpanText(text, run.groups[0]), run.label);
    const whole = isPublic || run.groups.length === 1 ? undefined : toCandidate(run);
    return whole ?? run.groups.slice(isPublic ? 1 : 0).flatMap((group) => toCandidate(group) ?? []);
  });
  // One number in ten has a UPC's check digit by chance, but several on a page are a receipt's items.
  const values = candidates.map((candidate) => getSpanText(text, candidate));
  const productCodes = new Set(values.filter(hasProductCheckDigit));
  const longNumbers = new Set(values.filter((value) => /^\d{12,13}$/.test(value)));
  if (productCodes.size < 3 || productCodes.size < longNumbers.size * 0.7) return candidates;
  return candidates.filter((_, index) => !productCodes.has(values[index]));
}
