import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const MAX_LOCAL_PART_LENGTH = 64;
const MAX_DOMAIN_LENGTH = 120;
const LOCAL_CHARACTER = /[\p{L}\p{M}\p{N}._%+'-]/u;
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|-\n?){0,62}`;
const COMMON_TOP_LEVEL = '(?:com|org|net|edu|gov|COM|ORG|NET|EDU|GOV)';
/** A wrap or OCR can put white space around the last dot, or turn it into a comma. */
const DOMAIN = new RegExp(
  String.raw`^\s{0,8}${LABEL}(?:(?:\.${LABEL}){0,4} ?[.,]?\s?${COMMON_TOP_LEVEL}(?![.-]?[\p{L}\p{N}])` +
    String.raw`|(?:\.${LABEL}){0,4}\.\p{L}[\p{L}\d]{1,23})`,
  'u',
);

/** The domain of a large mail provider marks an address even when OCR misreads its at sign. */
const PROVIDER_ADDRESS =
  /\b(?!www\.)[a-z][\w.+-]{2,40} ?(?:[©®&]|[([]at?[)\]])? ?(?<![\w.] |\.)(?:gmail|yahoo|hotmail|outlook|icloud|aol)\.com\b/gi;

/** In broken print an at sign reads as "(a)" or gains stray marks, and the domain can lose its dot. */
const BROKEN_ADDRESS =
  /(?<![\w.+-])[\w.+-]{2,64}(?:[(:;'"]{0,2}@[):;,.'"]{0,2}[a-z]{3}[\w.-]{0,60}\w|(?:\([aeiouw@]{1,2}[):;,.'"]{0,2}|[©®]) ?[\w-]{2,40}\.(?:com|org|net|edu|gov)\b)/gi;

const SPELLED_ADDRESS =
  /\b[\w.+-]{1,40}(?: ?[([]at[)\]] ?[\w.-]{1,40}(?:\.| ?[([]dot[)\]] ?| dot )|(?: dot \w{1,20})? at [\w-]{1,40} dot )[a-z]{2,6}\b/gi;
const EMAIL = { type: 'email' } as const;

function findLocalPartStart(text: string, atIndex: number): number {
  const limit = Math.max(0, atIndex - MAX_LOCAL_PART_LENGTH);
  let start = /\s/.test(text.charAt(atIndex - 1)) ? atIndex - 1 : atIndex;
  // OCR splits the ring of an at sign off as a bracket.
  if (text[start - 1] === '(') start--;
  const end = start;
  while (start > limit && LOCAL_CHARACTER.test(text[start - 1])) start--;
  while (start < end && ".'-".includes(text[start])) start++;
  return start < end ? start : atIndex;
}

export function detectEmails({ text }: PageLayout): Candidate[] {
  const emails: Candidate[] = [];
  for (let atIndex = text.indexOf('@'); atIndex >= 0; atIndex = text.indexOf('@', atIndex + 1)) {
    const domain = DOMAIN.exec(text.slice(atIndex + 1, atIndex + MAX_DOMAIN_LENGTH));
    if (!domain) continue;
    const charStart = findLocalPartStart(text, atIndex);
    if (charStart === atIndex) continue;
    emails.push({ ...EMAIL, charStart, charEnd: atIndex + 1 + domain[0].length });
  }
  // These patterns are tried at every word, so a quick search comes first.
  if (/\.com/i.test(text)) emails.push(...matchCandidates(text, PROVIDER_ADDRESS, EMAIL));
  if (/[@©®]|\w\(/.test(text)) emails.push(...matchCandidates(text, BROKEN_ADDRESS, EMAIL));
  if (/at[)\]]| dot /i.test(text)) emails.push(...matchCandidates(text, SPELLED_ADDRESS, EMAIL));
  return emails;
}
