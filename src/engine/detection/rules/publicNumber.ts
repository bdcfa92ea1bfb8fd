const YEAR = '(?:19|20)\\d\\d';
const PUBLIC_NUMBER = new RegExp(
  `^(?:${[
    `(?:FY|CY|TY|Q[1-4][- ]?)?${YEAR}(?:(?: ?[-/] ?| )${YEAR}){0,9}(?:[-/]\\d\\d?)?s?`,
    '(?:Form)?(?:10(?:4[01]|65|9[4589])|1120|4506|5498|94[01])-?[A-Z]{1,4}(?:/.{1,12})?',
    'Form\\d{3,4}',
    '(?:SSA|RRB)-10\\d\\dS?',
    '\\d{1,4}(?:st|nd|rd|th)',
    '\\d\\d?:\\d\\d(?::\\d\\d)?(?:[AaPp][Mm]?)?(?:-\\d\\d?:\\d\\d(?:[AaPp][Mm]?)?)?',
    '(?:40[13]|457)[KkBb]',
    'COVID-?19',
    // Decimals, and ranges such as a laboratory's reference interval.
    '\\d{1,4}\\.\\d{1,6}(?: ?- ?\\d{1,4}(?:\\.\\d{1,4})?)?',
    '[1-9]?\\d{1,2} ?[-/x] ?[1-9]\\d{0,2}',
    '[1-9]\\d?[05](?:/[1-9]\\d?[05]){2}',
    // An ICD-10 diagnosis code.
    '[A-Z]\\d\\d\\.[\\dX]{1,3}[A-Z]?',
  ].join('|')})$`,
);

/** Whether `value` is written like a year, a form number, a time, a measurement or a diagnosis. */
export function isPublicNumber(value: string): boolean {
  return PUBLIC_NUMBER.test(value);
}
