import { restoreAnswerBlocks } from '../../../src/engine/chat/answerBlocks';

const parseAnswer = (answer, value = 'Ada') =>
  restoreAnswerBlocks(answer, [{ placeholder: '[NAME_1]', value }]);
const joinRuns = (runs) => runs.map((run) => run.text).join('');
const getText = (answer) =>
  parseAnswer(answer)
    .map((block) => joinRuns(block.runs))
    .join('\n');

test('a restored value keeps the style around its placeholder', () => {
  expect(parseAnswer('**[NAME_1]**')[0].runs).toEqual([
    { text: 'Ada', isBold: true, isRestored: true },
  ]);
});

test('Markdown inside a restored value stays text', () => {
  const value = '**A** | [b](c) <i>';
  expect(parseAnswer('[NAME_1]', value)[0].runs).toEqual([{ text: value, isRestored: true }]);
});

test('a placeholder before a parenthesis is not read as a link', () => {
  expect(getText('[NAME_1](the tenant)')).toBe('Ada(the tenant)');
});

test('a placeholder before a colon is not read as a link definition', () => {
  expect(getText('[NAME_1]: tenant')).toBe('Ada: tenant');
});

test('a table keeps its rows and cells', () => {
  const [table] = parseAnswer('| Who | Owes |\n| - | - |\n| [NAME_1] | $5 |');
  expect(table.rows.map((cells) => cells.map(joinRuns))).toEqual([
    ['Who', 'Owes'],
    ['Ada', '$5'],
  ]);
});

test('list items have their marker and depth', () => {
  expect(parseAnswer('3. Rent\n   - Late fee\n4. Deposit')).toMatchObject([
    { marker: '3.', depth: 1 },
    { marker: '•', depth: 2 },
    { marker: '4.', depth: 1 },
  ]);
});

test.each([
  ['keeps the numbers of the clauses that it cites', '4. Rent\n12. Pets', ['4.', '12.']],
  ['counts items that all have one number', '1. Rent\n1. Pets', ['1.', '2.']],
])('a numbered list %s', (_, answer, expected) => {
  expect(parseAnswer(answer).map((block) => block.marker)).toEqual(expected);
});

test.each([
  ['*late*', { isItalic: true }],
  ['~~late~~', { isStruck: true }],
])('"%s" is styled', (answer, style) => {
  expect(parseAnswer(`(${answer})`)[0].runs[1]).toEqual({ text: 'late', ...style });
});

test('invisible characters of a pasted answer are dropped', () => {
  expect(parseAnswer('\ufeff# [NAME_\u200b1]')).toMatchObject([
    { kind: 'heading', runs: [{ text: 'Ada' }] },
  ]);
});

test.each([
  ['a link', '[the form](https://example.org/?q=[NAME_1])'],
  ['an image', '![the form](https://example.org/[NAME_1].png)'],
])('%s is reduced to its text', (_, answer) => {
  expect(getText(answer)).toBe('the form');
});

test.each([
  '<img src="x">',
  'Smith & Sons < "5"',
  'about ~5 or ~6 days',
  'from (~5%) to~6%',
  '5*3*2 = 30',
  '(rate+1)*hours*2',
])('"%s" is shown as written', (answer) => {
  expect(getText(answer)).toBe(answer);
});

test('an answer cannot insert a value with the internal delimiter', () => {
  expect(getText('[NAME_1] \uE0000\uE000')).toBe('Ada 0');
});
