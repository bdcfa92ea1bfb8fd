import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const HANDLE = /@(?<=(?:^|[\s("])@)[A-Za-z][\w-]{1,30}\w(?![\w.-]*\.\w)/g;
const PROFILE_URL =
  /\b(?:linkedin\.com\/in|(?:facebook|instagram|twitter|x|github|venmo)\.com|paypal\.me)\/[\w./-]{2,60}\w/gi;
const IP_ADDRESS =
  /(?<![\d.])(?:(?:25[0-5]|2[0-4]\d|1?\d?\d)\.){3}(?:25[0-5]|2[0-4]\d|1?\d?\d)(?!\.?\d)/g;
/** Shorter dotted numbers are section numbers, such as 4.2.1.3. */
const MIN_IP_ADDRESS_LENGTH = 10;
const USER_NAME = { type: 'other', subtype: 'username' } as const;

/** Finds handles, links to personal profiles and IP addresses. */
export function detectOnlineIdentifiers({ text }: PageLayout): Candidate[] {
  return [
    ...matchCandidates(text, HANDLE, USER_NAME),
    ...matchCandidates(text, PROFILE_URL, USER_NAME),
    ...matchCandidates(text, IP_ADDRESS, { type: 'other', subtype: 'ip' }).filter(
      ({ charStart, charEnd }) => charEnd - charStart >= MIN_IP_ADDRESS_LENGTH,
    ),
  ];
}
