import { getSpanText, getTextBefore } from '../../primitives/spans';
import type { Candidate } from '../candidate';
import { isCommonWord } from '../text/nameWords';
import { createWordSet } from '../text/tokens';

/** Words that forms print with a capital outside the labels that the definitions list. */
const FORM_WORDS = createWordSet(`
  form forms schedule part parts ii iii iv step copy omb no yes void corrected department treasury
  internal revenue service irs presidential election campaign filing status single spouse you suff
  suffix state local locality other code statutory employee employer retirement third party
  attachment sequence type print or sign here date title check enter personal information amount
  income tax taxpayer identification number tin ssn ein zip relationship dependents digital assets
  for recipient payer federal wage statement and see note caution the fatca filer box dept corp use
  only total interest medical street suite city foreign country simple complex trust initial final
  return ptin caf fax telephone agi ero efin pin practitioner method qjv remics iras requester your
  list apt`);
const HEADING_OR_FOOTER =
  /^\(?(?:Fo[rm]{1,2}m? (?:\d{3}|W-?\d)|Rev\. |Cat\. No|Part [IVl]{1,3}\b|For (?:Privacy|Paperwork|Disclosure)\b)/;
const BOX_OR_FORM_NUMBER = /^(?:\d\d?[a-z]?|10[469]\d|1120|\p{L})$/u;
const ADDRESS_SHAPE = /\bO\.? Box \d|^\d.* Street\b/i;
const FORM_TITLE = /^\d{3,4} (?:Depart\w+|U\.?S)$|^Fo[rmn]{1,3} \d{3,4}$/i;
const DEADLINE_PREFIX = /(?:\b(?:before|after|through)|Jan\. 1 ?-) ?$/;

function isFormWord(word: string): boolean {
  return isCommonWord(word) || FORM_WORDS.has(word.toLowerCase());
}

/** Whether `text`, a cell or a part of one, is the form's own wording and was not filled in. */
export function isPrintedText(text: string): boolean {
  if (HEADING_OR_FOOTER.test(text)) return true;
  const words = text.match(/\p{L}{2,}/gu) ?? [];
  const hasLowerCaseWord = words.some(isCommonWord);
  const isAddressLine = /^(?:\d{2,} |(?:Suite|Apt\.?) #?\d)/i.test(text) && !hasLowerCaseWord;
  const minimumShare = hasLowerCaseWord ? 0.45 : 0.7;
  return !isAddressLine && words.filter(isFormWord).length > words.length * minimumShare;
}

/** Whether `candidate`, which stands in printed text, has nothing that could have been filled in. */
export function isPrintedValue(text: string, candidate: Candidate): boolean {
  const value = getSpanText(text, candidate);
  if (candidate.type === 'date') return DEADLINE_PREFIX.test(getTextBefore(text, candidate, 10));
  if (candidate.type !== 'name' && candidate.type !== 'address') return false;
  if (ADDRESS_SHAPE.test(value)) return false;
  if (FORM_TITLE.test(value)) return true;
  const words = value.match(/[\p{L}\d]+/gu) ?? [];
  return words.every((word) => isFormWord(word) || BOX_OR_FORM_NUMBER.test(word));
}

/** Whether `candidate` is a month after a line number, or another date with no year. */
export function isCalendarLabel(text: string, candidate: Candidate): boolean {
  return (
    candidate.type === 'date' &&
    /^(?:\d\d? \p{L}+|\p{L}+\.? \d\d?)$/u.test(getSpanText(text, candidate))
  );
}
