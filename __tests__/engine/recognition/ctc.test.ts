import { decodeWords, scoreText } from '../../../src/engine/recognition/ctc';
import { createFrames, WHOLE_LINE } from '../../../test/recognition/frames';

test('decoding collapses repeats unless a blank separates them', () => {
  const words = decodeWords(createFrames('aal_l  _in'), WHOLE_LINE);
  expect(words.map(({ text }) => text)).toEqual(['all', 'in']);
});

test('a space counts although the blank is slightly more probable', () => {
  const words = decodeWords(createFrames(['a', { _: 0.55, ' ': 0.45 }, 'b']), WHOLE_LINE);
  expect(words.map(({ text }) => text)).toEqual(['a', 'b']);
});

test("a text's probability sums over its alignments", () => {
  const frames = createFrames([
    { a: 0.5, _: 0.5 },
    { a: 0.5, _: 0.5 },
  ]);
  expect(scoreText(frames, WHOLE_LINE, 'a')).toBe(0.75);
});

test('one doubtful character lowers the confidence of its word only', () => {
  const frames = createFrames([{ a: 1 }, { b: 0.5, h: 0.5 }, { ' ': 1 }, { c: 1 }]);
  expect(decodeWords(frames, WHOLE_LINE).map(({ confidence }) => confidence)).toEqual([0.5, 1]);
});

test('scoring ignores spaces, accents and typographic variants', () => {
  expect(scoreText(createFrames("fie's"), WHOLE_LINE, 'ﬁ é’s')).toBe(1);
});

test('a character outside the alphabet has probability 0', () => {
  expect(scoreText(createFrames('a__'), WHOLE_LINE, 'a語')).toBe(0);
});
