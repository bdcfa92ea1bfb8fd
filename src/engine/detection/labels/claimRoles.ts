import type { Candidate } from '../candidate';
import type { Cell, PageLayout } from '../text/layout';
import { findSpanIndex, getSpanText, getTextAfter, getTextBefore } from '../text/spans';

const ROLE = '(claimant|witness|adjuster)';
const ROLE_BEFORE = new RegExp(String.raw`\b${ROLE}(?:e?s|'s)?(?: name| #?\d)?[:,]?[ \t]*$`, 'i');
const ROLE_AFTER = new RegExp(
  String.raw`^(?:, | \()(?:the |an? |claims? |field )?${ROLE}\b(?!:)`,
  'i',
);
const CONTEXT_LENGTH = 32;

function findRole({ text, tokens, cellOfToken }: PageLayout, name: Candidate): string | undefined {
  const cell = cellOfToken[findSpanIndex(tokens, name.charStart)];
  const matchLabel = (label: Cell | undefined) =>
    label && cell.charStart === name.charStart ? ROLE_BEFORE.exec(getSpanText(text, label)) : null;
  const match =
    ROLE_BEFORE.exec(getTextBefore(text, name, CONTEXT_LENGTH)) ??
    ROLE_AFTER.exec(getTextAfter(text, name, CONTEXT_LENGTH)) ??
    matchLabel(cell.above) ??
    matchLabel(cell.header);
  return match?.[1].toLowerCase();
}

/** Gives the names of claimants, witnesses and adjusters their role as subtype. */
export function assignClaimRoles(layout: PageLayout, candidates: Candidate[]): Candidate[] {
  const roleByName = new Map<string, string>();
  for (const name of candidates.filter(({ type }) => type === 'name')) {
    const role = findRole(layout, name);
    if (role) roleByName.set(getSpanText(layout.text, name), role);
  }
  return candidates.map((candidate) => {
    const subtype = roleByName.get(getSpanText(layout.text, candidate));
    return subtype ? { ...candidate, subtype } : candidate;
  });
}
