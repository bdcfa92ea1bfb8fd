import { getSpanText, getTextBefore } from '../../primitives/spans';
import { type Candidate, matchCandidates } from '../candidate';
import type { PageLayout } from '../text/layout';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)?';
const SPELLED_DAY =
  '(?:(?:twenty|thirty)[- ])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|' +
  '(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th)';
const SPACE = '\\s{0,3}';
const YEAR = "(?:(?:1[89]|20)\\d\\d|'\\d\\d)";
const DAYS = `${DAY}(?:${SPACE}(?:-|,|and|to|or|&)${SPACE}${DAY}){0,3}`;
/** Not inside an amount. A comma after four or more digits separates two fields. */
const NUMBER_START = '(?<![\\d$]|\\d\\.|\\b\\d{1,3},)';
const NUMBER_END = '(?![.,:]?\\d|%)';

const WRITTEN_DATE = new RegExp(
  [
    `${NUMBER_START}${DAY}[-/.]?${MONTH}[-/.]?(?:\\d{4}|\\d\\d)${NUMBER_END}`,
    `\\b\\d{4}[-/]${MONTH}[-/]${DAY}(?!\\d)`,
    `${NUMBER_START}(?:${DAYS}|\\b${SPELLED_DAY}(?=\\s(?:day|of)))\\.?${SPACE}(?:day\\s)?(?:of\\s)?${MONTH}` +
      `(?:\\.?,?${SPACE}${YEAR}(?!\\d)|(?!\\.? ${DAY}\\b))`,
    `${MONTH}\\.?${SPACE}${DAYS}[,.]?${SPACE}${YEAR}(?!\\d)`,
    `\\b${MONTH}\\.?[- \\n]?(?:the )?${DAY}(?:-\\d{4}|-\\d\\d)?(?![a-z])${NUMBER_END}`,
  ].join('|'),
  'gi',
);

const DAY_OR_MONTH = '[0-3OIl]?[\\dOIlSB]';
const NUMERIC_DATE = new RegExp(
  '(?<!\\d[-/.]?)(?:' +
    [
      `${DAY_OR_MONTH} ?/ ?${DAY_OR_MONTH} ?/\\s?(?:[12Il][\\dOIlSB]{3}|\\d\\d)`,
      '[0-3]?\\d([-.])[0-3]?\\d\\1(?:1[89]|20)\\d\\d',
      '[0-3]?\\d-[0-3]?\\d-\\d\\d',
      '[0-3]\\d\\.[0-3]\\d\\.\\d\\d',
      '(?:1[89]|20)\\d\\d([-/.])[01]?\\d\\2[0-3]?\\d',
    ].join('|') +
    ')(?![/.]?\\d|-\\d+(?![\\d/]))|(?<=/\\d{2,4}-)\\d\\d?/\\d\\d?/\\d{2,4}(?!\\d)',
  'g',
);
/** As in a statement's first column. Without the cell or "on", it could be a ratio. */
const MONTH_AND_DAY =
  /(?:0[1-9]|1[0-2])\/(?:0[1-9]|[12]\d|3[01])(?<=(?:^|[\n\t]|\s\s|\b[Oo][Nn] ).{5})(?![/.,-]?\d)/g;
const SECTION_REFERENCE = /(?:§|\b(?:section|sec\.|rule|version|code|stat\.|ann\.)) ?$/i;
/** "may" and "march" are verbs, as in "line 12 may be blank". */
const VERB_WITHOUT_YEAR = /^(?:\d\d?\.?\s+(?:may|march)|(?:may|march)\s\d\d?)$|\d\s+may$/;

/** Finds dates that have a day. */
export function detectDates({ text }: PageLayout): Candidate[] {
  const written = matchCandidates(text, WRITTEN_DATE, { type: 'date' }).filter((date) => {
    const value = getSpanText(text, date);
    return !VERB_WITHOUT_YEAR.test(value) && !value.includes('\t');
  });
  const numeric = matchCandidates(text, NUMERIC_DATE, { type: 'date' }).filter(
    (date) => !SECTION_REFERENCE.test(getTextBefore(text, date, 10)),
  );
  return [...written, ...numeric, ...matchCandidates(text, MONTH_AND_DAY, { type: 'date' })];
}
