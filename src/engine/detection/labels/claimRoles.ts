import { findSpanIndex, getSpanText, getTextAfter, getTextBefore } from '../../primitives/spans';
import type { Candidate } from '../candidate';
import type { Cell, PageLayout } from '../text/layout';

const ROLE = '(claimant|witness|adjuster)';
const ROLE_BEFORE = new RegExp(String.raw`\b${ROLE}(?:e?s|'s)?(?: name| #?\d)?[:,]?[ \t]*$`, 'i');
const ROLE_AFTER = new RegExp(
  String.raw`^(?:, | \()(?:the |an? |claims? |field )?${ROLE}\b(?!:)`,
  'i',
);
const EVENT = '(?:loss|accident|incident|crash|occurrence)';
const LOSS_LOCATION_BEFORE = new RegExp(
  String.raw`\b(?:${EVENT} (?:location|address|site)|(?:location|place|address) of (?:the )?${EVENT}):?[ \t]*$`,
  'i',
);
const CONTEXT_LENGTH = 32;

/** Matches `pattern` against the text before `value`, the cell above it and its column's header. */
function matchLabel(
  { text, tokens, cellOfToken }: PageLayout,
  value: Candidate,
  pattern: RegExp,
): RegExpExecArray | null {
  const cell = cellOfToken[findSpanIndex(tokens, value.charStart)];
  const matchCell = (label: Cell | undefined) =>
    label && cell.charStart === value.charStart ? pattern.exec(getSpanText(text, label)) : null;
  return (
    pattern.exec(getTextBefore(text, value, CONTEXT_LENGTH)) ??
    matchCell(cell.above) ??
    matchCell(cell.header)
  );
}

function findRole(layout: PageLayout, value: Candidate): string | undefined {
  if (value.type === 'address')
    return matchLabel(layout, value, LOSS_LOCATION_BEFORE) ? 'loss_location' : undefined;
  const match =
    ROLE_AFTER.exec(getTextAfter(layout.text, value, CONTEXT_LENGTH)) ??
    matchLabel(layout, value, ROLE_BEFORE);
  return match?.[1].toLowerCase();
}

/** Gives claimants, witnesses, adjusters and labelled loss locations their role as subtype. */
export function assignClaimRoles(layout: PageLayout, candidates: Candidate[]): Candidate[] {
  const roleByValue = new Map<string, string>();
  for (const value of candidates.filter(({ type }) => type === 'name' || type === 'address')) {
    const role = findRole(layout, value);
    if (role) roleByValue.set(getSpanText(layout.text, value), role);
  }
  return candidates.map((candidate) => {
    const subtype = roleByValue.get(getSpanText(layout.text, candidate));
    return subtype ? { ...candidate, subtype } : candidate;
  });
}
