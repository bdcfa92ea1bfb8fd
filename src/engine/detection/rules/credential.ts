import type { Candidate } from '../candidate';
import type { PageLayout } from '../text/layout';

const CREDENTIAL =
  /\b(pass(?:word|phrase)|pwd|user ?(?:name|id)|login(?: id)?)(?: ?[:=][ \t]{0,8}| is (?=\S{0,63}\d))(\S{3,64})/gi;

/** Finds labelled passwords and user names. */
export function detectCredentials({ text }: PageLayout): Candidate[] {
  const found: Candidate[] = [];
  for (const { 0: whole, 1: label, 2: value, index } of text.matchAll(CREDENTIAL)) {
    if (!/[A-Za-z\d]{2}/.test(value)) continue;
    const subtype = /^p/i.test(label) ? 'password' : 'username';
    const charEnd = index + whole.length;
    found.push({ type: 'other', subtype, charStart: charEnd - value.length, charEnd });
  }
  return found;
}
