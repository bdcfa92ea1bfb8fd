import { findPatternMatches } from '../../primitives/patterns';
import type { Candidate } from '../candidate';
import type { PageLayout } from '../text/layout';

const LABEL = 'pass(?:word|phrase)|pwd|user ?(?:name|id)|login(?: id)?';
const EXPLICIT_SEPARATOR = String.raw` ?[:=][ \t]{0,8}`;
/** What follows these can be prose or the next label, so it needs a digit. */
const IMPLICIT_SEPARATOR = String.raw`(?: is |\t|: ?\n)(?=\S{0,63}\d)`;
const CREDENTIAL = new RegExp(
  String.raw`\b(${LABEL})(?:${EXPLICIT_SEPARATOR}|${IMPLICIT_SEPARATOR})(\S{3,})`,
  'gi',
);

/** Finds labelled passwords and user names. */
export function detectCredentials({ text }: PageLayout): Candidate[] {
  const found: Candidate[] = [];
  for (const { 0: whole, 1: label, 2: value, index } of findPatternMatches(text, CREDENTIAL)) {
    if (!/[A-Za-z\d]{2}/.test(value)) continue;
    const subtype = /^p/i.test(label) ? 'password' : 'username';
    const charEnd = index + whole.length;
    found.push({ type: 'other', subtype, charStart: charEnd - value.length, charEnd });
  }
  return found;
}
