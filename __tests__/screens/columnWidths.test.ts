import { estimateColumnWidths } from '../../src/components/chat/columnWidths';

const createColumn = (...texts: string[]) => texts.map((text) => [[{ text }]]);

test.each([
  ['fits its longest amount', ['Wages', '$1,105,599.86', '$5'], 1, 123.5],
  ['grows with the text size', ['Wages', '$1,105,599.86'], 2, 247],
  ['wraps a sentence', ['Note', 'The tenant pays for all repairs.'], 1, 133],
])('a column of an answer’s table %s', (_, texts, fontScale, expectedWidth) => {
  expect(estimateColumnWidths(createColumn(...texts), fontScale)).toEqual([expectedWidth]);
});
