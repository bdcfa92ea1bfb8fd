import { readFileSync } from 'node:fs';
import { restoreParts } from '../../../src/engine/placeholders/restoreText';

const records = readFileSync('evaluation/data/faults/restoration.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const ENTRIES = [{ placeholder: '[NAME_1]', value: 'Ada' }];

const restoreText = (text, entries) =>
  restoreParts(text, entries)
    .map((part) => part.text)
    .join('');

test.each(records)('restores an answer with $kind', ({ answer, entries, expected }) => {
  expect(restoreText(answer, entries)).toBe(expected);
});

test('only the real values are marked as restored', () => {
  expect(restoreParts('Ask [NAME_1].', ENTRIES)).toEqual([
    { text: 'Ask ', isRestored: false },
    { text: 'Ada', isRestored: true },
    { text: '.', isRestored: false },
  ]);
});

test.each(['LAST_NAME_1', 'NAME_1_OLD', 'NAME_12', 'The name 1 time', 'It was cut at [NAME_1'])(
  '"%s" is left as it is',
  (text) => {
    expect(restoreText(text, ENTRIES)).toBe(text);
  },
);

test.each(['[NAME\u00a01]', '[\u202fNAME\u202f1\u202f]', '[NAME\u20111]'])(
  'restores %j, which has a no-break space or hyphen',
  (text) => {
    expect(restoreText(text, ENTRIES)).toBe('Ada');
  },
);
