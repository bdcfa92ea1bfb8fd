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
  ['a link', '[the form](https://example.org/?q=[NAME_1])'],
  ['an image', '![the form](https://example.org/[NAME_1].png)'],
])('%s is reduced to its text', (_, answer) => {
  expect(getText(answer)).toBe('the form');
});

test.each(['<img src="x">', 'Smith & Sons < "5"', 'about ~5 or ~6 days'])(
  '"%s" is shown as written',
  (answer) => {
    expect(getText(answer)).toBe(answer);
  },
);

test('an answer cannot insert a value with the internal delimiter', () => {
  expect(getText('[NAME_1] \uE0000\uE000')).toBe('Ada 0');
});
