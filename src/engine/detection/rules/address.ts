import { getSpanText } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const toAlternatives = (words: string) => {
  const spellings = words.split(',').map((word) => word.trim());
  return `(?:${[...spellings, ...spellings.map((word) => word.toUpperCase())].join('|')})`;
};

const STATE_CODE =
  '(?:A[AEKLPRSZ]|C[AOT]|D[CE]|F[LM]|G[AU]|HI|I[ADLN]|K[SY]|LA|M[ADEHINOPST]|N[CDEHJMVY]|O[HKR]|' +
  'P[ARW]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY])';
const STREET_TYPE = toAlternatives(`
  Street, St, Avenue, Ave, Road, Rd, Boulevard, Blvd, Lane, Ln, Drive, Ct, Circle, Cir, Way, Pl,
  Terrace, Ter, Parkway, Pkwy, Highway, Hwy, Trail, Trl, Pike, Turnpike, Plaza`);
const UNIT_TYPE = toAlternatives('Apt, Apartment, Suite, Ste, Unit, Floor, Bldg, Room, Lot');
const WORD = "[A-Z][A-Za-z'-]{0,24}\\.?";
const UNIT = `(?:,? (?:${UNIT_TYPE}\\.? ?#?|# ?)(?:[A-Z]?-?\\d{1,5}-?[A-Z]?|[A-Z])\\b)?`;
const ZIP = '\\d{5}(?:- ?\\n?\\d{4})?(?![\\dA-Za-z]|[.,]\\d\\d\\b)';

const STREET = new RegExp(
  `(?<![\\w$]|\\d[.,/:-])\\d{1,6}[A-Z]?(?: 1/2)?(?: (?:${WORD}|\\d{1,3}(?:st|nd|rd|th|ST|ND|RD|TH))){1,4} ` +
    `${STREET_TYPE}\\b(?:\\.? [NS][EW]\\b)?${UNIT}`,
  'g',
);
const MAIL_BOX =
  /\b(?:P\.? ?[O0]\.? ?|Post Office |(?:R\.?R\.?|HC|Rural Route|PSC|CMR|Unit) ?#?\d{1,5},? )Box ?#?\d{1,6}[A-Z]?\b/gi;
const STATE_AND_ZIP = new RegExp(`\\b${STATE_CODE}[ ,\\n]{0,3}${ZIP}`, 'g');
const CITY_WITH_COMMA = new RegExp(`(?:\\b${WORD} ){0,2}\\b${WORD},\\s?$|\\b[AFD]PO $`);
/** These codes are also words, so they count only after a city and a comma. */
const AMBIGUOUS_STATE = /^(?:ID|IN|OR|NO|OK|ME|AS|MD|PA|CO|CT|PR)/;
const COORDINATES =
  /-?\b\d\d?\.\d{4,8}(?:°? ?[NS],?|,) ?(?:-\d{2,3}\.\d{4,8}|\d{1,3}\.\d{4,8}°? ?[EW]\b)/g;
const MAX_CITY_LENGTH = 40;
const ADDRESS = { type: 'address' } as const;

/** Finds the unmistakable parts of US addresses. The entity model finds the rest. */
export function detectAddresses({ text }: PageLayout): Candidate[] {
  const cityLines = matchCandidates(text, STATE_AND_ZIP, ADDRESS).flatMap((line) => {
    const before = text.slice(Math.max(0, line.charStart - MAX_CITY_LENGTH), line.charStart);
    const city = CITY_WITH_COMMA.exec(before);
    if (city) return { ...line, charStart: line.charStart - city[0].length };
    const value = getSpanText(text, line);
    const followsCity = /[A-Z]{3} $/.test(before) && /^..\s/.test(value);
    return followsCity && !AMBIGUOUS_STATE.test(value) ? line : [];
  });
  return [
    ...matchCandidates(text, STREET, ADDRESS),
    ...matchCandidates(text, MAIL_BOX, ADDRESS),
    ...matchCandidates(text, COORDINATES, ADDRESS),
    ...cityLines,
  ];
}
