import { parsePageRange } from '../../../src/engine/batch/pageRange';

test.each([
  ['2-4', [1, 2, 3]],
  [' 2 – 4 ', [1, 2, 3]],
  ['2 to 4', [1, 2, 3]],
  ['２－４', [1, 2, 3]],
  ['2\u00a0-\u00a04\n', [1, 2, 3]],
  ['4, 2; 3 2,', [1, 2, 3]],
  ['60', [59]],
])('%j selects the page indexes %j', (text, pageIndexes) => {
  expect(parsePageRange(text, 60, 5)).toEqual({ pageIndexes });
});

test.each([
  ['', 'malformed'],
  ['all', 'malformed'],
  ['4-2', 'malformed'],
  ['1.5', 'malformed'],
  ['0-2', 'outOfRange'],
  ['1-99999999999', 'outOfRange'],
  ['1-3, 7-9', 'tooMany'],
])('%j is refused as %s', (text, error) => {
  expect(parsePageRange(text, 60, 5)).toEqual({ error });
});
