import type { Candidate } from '../candidate';
import type { PageLayout } from '../text/layout';

const CREDENTIAL =
  /\b(pass(?:word|phrase)|pwd|user ?(?:name|id)|login(?: id)?)(?: ?[:=][ \t]{0,8}| is (?=\S{0,63}\d))(\S{3,64})/gi;
const IP_ADDRESS =
  /(?<![\d.])(?:(?:25[0-5]|2[0-4]\d|1?\d?\d)\.){3}(?:25[0-5]|2[0-4]\d|1?\d?\d)(?!\.?\d)/g;
/** Shorter dotted numbers are section numbers, such as 4.2.1.3. */
const MIN_IP_ADDRESS_LENGTH = 10;

/** Finds labelled passwords and user names, and IP addresses. */
export function detectCredentials({ text }: PageLayout): Candidate[] {
  const found: Candidate[] = [];
  for (const { 0: whole, 1: label, 2: value, index } of text.matchAll(CREDENTIAL)) {
    if (!/[A-Za-z\d]{2}/.test(value)) continue;
    const subtype = /^p/i.test(label) ? 'password' : 'username';
    const charEnd = index + whole.length;
    found.push({ type: 'other', subtype, charStart: charEnd - value.length, charEnd });
  }
  for (const { 0: value, index: charStart } of text.matchAll(IP_ADDRESS)) {
    if (value.length < MIN_IP_ADDRESS_LENGTH) continue;
    found.push({ type: 'other', subtype: 'ip', charStart, charEnd: charStart + value.length });
  }
  return found;
}
