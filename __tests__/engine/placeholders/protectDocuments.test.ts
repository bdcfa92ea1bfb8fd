import { protectDocuments } from '../../../src/engine/placeholders/protectDocuments';
import { joinSections } from '../../../src/engine/placeholders/protectText';
import { TokenMap } from '../../../src/engine/placeholders/tokenMap';
import { parseMarkup } from '../../../test/textPages';

const protectPages = (...documents) =>
  joinSections(protectDocuments(documents, new TokenMap()).flat());
const protectMarkup = (markup) => protectPages([parseMarkup(markup)]);

test('each type is numbered in order of first appearance', () => {
  expect(protectMarkup('{name:Ada} {ssn:412-67-3908} {name:Bo} {name:Ada}')).toBe(
    '[NAME_1] [SSN_1] [NAME_2] [NAME_1]',
  );
});

test('a subtype names its placeholder', () => {
  expect(protectMarkup('{date/birth_date:1 May 1980}')).toBe('[BIRTH_DATE_1]');
});

test.each([
  ['case', '{name:Ada Byron} {name:ADA BYRON}', '[NAME_1] [NAME_1]'],
  ['whitespace', '{name:Ada Byron} {name:Ada\nByron}', '[NAME_1] [NAME_1]'],
  ['digit separators', '{ssn:412-67-3908} {ssn:412 67 3908}', '[SSN_1] [SSN_1]'],
])('values that differ only in %s share a placeholder', (_, markup, expected) => {
  expect(protectMarkup(markup)).toBe(expected);
});

test('dates with the same digits stay different values', () => {
  expect(protectMarkup('{date:1/11/25} {date:11/1/25}')).toBe('[DATE_1] [DATE_2]');
});

test('a shown value stays in the text', () => {
  expect(protectMarkup('{!name:Ada} and {name:Bo}')).toBe('Ada and [NAME_1]');
});

test('a number is skipped when a later document has that placeholder literally', () => {
  const text = protectPages([parseMarkup('{name:Ada}')], [parseMarkup('Fill in [NAME_1]')]);
  expect(text).toContain('[NAME_2]');
});

test('overlapping covered marks become one placeholder', () => {
  const marks = [
    { type: 'name', value: '', charStart: 0, charEnd: 9, redacted: true },
    { type: 'address', value: '', charStart: 4, charEnd: 14, redacted: true },
  ];
  expect(protectPages([{ text: 'Ada Byron Road.', marks }])).toBe('[NAME_1].');
});

test('a covered mark wins over a shown mark that overlaps it', () => {
  const { text, marks } = parseMarkup('{!address:Ada Byron Road}');
  const name = { type: 'name', value: 'Ada Byron', charStart: 0, charEnd: 9, redacted: true };
  expect(protectPages([{ text, marks: [...marks, name] }])).toBe('[NAME_1] Road');
});

test('documents share placeholders, under numbered headings', () => {
  const page = parseMarkup('{name:Ada}');
  expect(protectPages([page, page], [page]).split('\n\n')).toEqual([
    '--- Document 1, Page 1 ---\n[NAME_1]',
    '--- Document 1, Page 2 ---\n[NAME_1]',
    '--- Document 2 ---\n[NAME_1]',
  ]);
});

test('a tax form box is named before its value', () => {
  const taxFormBoxes = [{ name: 'Box 1, Wages', charStart: 0, charEnd: 9 }];
  expect(protectPages([{ text: '52,000.00', marks: [], taxFormBoxes }])).toBe(
    'Box 1, Wages: 52,000.00',
  );
});
