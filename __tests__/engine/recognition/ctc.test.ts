import { CLASS_COUNT, encodeText } from '../../../src/engine/recognition/alphabet';
import { decodeWords, scoreText } from '../../../src/engine/recognition/ctc';

const WHOLE_LINE = { start: 0, end: 100 };

/** Each frame maps characters to probabilities, the best first. "_" is the blank. */
function createFrames(distributions) {
  const getClass = (character) => (character === '_' ? 0 : encodeText(character)[0]);
  const probabilities = new Float32Array(distributions.length * CLASS_COUNT);
  distributions.forEach((distribution, frame) => {
    for (const [character, probability] of Object.entries(distribution)) {
      probabilities[frame * CLASS_COUNT + getClass(character)] = probability;
    }
  });
  const bestClasses = Int32Array.from(distributions, (frame) => getClass(Object.keys(frame)[0]));
  return { start: 0, step: 1, probabilities, bestClasses };
}

function createCertainFrames(path) {
  return createFrames([...path].map((character) => ({ [character]: 1 })));
}

test('decoding collapses repeats unless a blank separates them', () => {
  const words = decodeWords(createCertainFrames('aal_l  _in'), WHOLE_LINE);
  expect(words.map(({ text }) => text)).toEqual(['all', 'in']);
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
  expect(scoreText(createCertainFrames("fie's"), WHOLE_LINE, 'ﬁ é’s')).toBe(1);
});

test('a character outside the alphabet has probability 0', () => {
  expect(scoreText(createCertainFrames('a__'), WHOLE_LINE, 'a語')).toBe(0);
});
