import { getExcerpt, searchPages } from '../../../src/engine/review/search';
import { createAnalyzedPage } from '../../../test/textPages';

function findTexts(text, query) {
  return searchPages([createAnalyzedPage(text)], query).map(({ span }) =>
    text.slice(span.charStart, span.charEnd),
  );
}

test.each([
  ['case', 'HERON', 'heron'],
  ['accents', 'Zoë Ávila', 'zoe avila'],
  ['decomposed accents', 'Zoë', 'Zoe\u0308'],
  ['hyphens', '412-67-3908', '412673908'],
  ['line breaks', 'Project\nHeron', ' project  heron '],
  ['curly apostrophes', "O'Hara", 'O’Hara'],
  ['invisible characters', 'Heron', '\ufeffHe\u200bron'],
])('a search ignores %s', (_, expected, query) => {
  expect(findTexts(`😀 İ ${expected} ends`, query)).toEqual([expected]);
});

test('a query is text, not a pattern', () => {
  expect(findTexts('abc a.c (a+)', 'a.c')).toEqual(['a.c']);
});

test('a single character finds nothing', () => {
  expect(findTexts('a a', 'a')).toEqual([]);
});

test('a hit says whether it is covered', () => {
  const hits = searchPages([createAnalyzedPage('{name:Ada} {!name:Ada} Ada')], 'ada');
  expect(hits.map((hit) => hit.isCovered)).toEqual([true, false, false]);
});

test('an excerpt has whole words, and stays on the line of its match', () => {
  const text = 'The first and only tenant of the house is Ada today\nNext line';
  const charStart = text.indexOf('Ada');
  expect(getExcerpt(text, { charStart, charEnd: charStart + 3 })).toEqual({
    before: '…tenant of the house is ',
    match: 'Ada',
    after: ' today',
  });
});
