import { findMisreadWords } from '../../../src/engine/graphics/misreadWords';

const SIDE = 100;
const WORD_HEIGHT = 0.02;
const VALUE_ON_THE_LEFT = { x: 0.3, y: 0.5, w: 0.19, h: WORD_HEIGHT };
const VALUE_ABOVE = { x: 0.5, y: 0.482, w: 0.2, h: WORD_HEIGHT };

/** `width` is in heights of the word. */
function isCovered(
  text,
  confidence,
  { width = text.length * 0.5, isHandwritten = false, coveredBoxes = [] } = {},
) {
  // The second plane is that of handwriting.
  const probabilities = new Uint8Array(2 * SIDE * SIDE).fill(isHandwritten ? 255 : 0);
  const word = {
    charStart: 0,
    charEnd: text.length,
    box: { x: 0.5, y: 0.5, w: width * WORD_HEIGHT, h: WORD_HEIGHT },
    layoutBox: { x: 0, y: 0, w: width, h: 1 },
    confidence,
  };
  const segmentation = { width: SIDE, height: SIDE, probabilities };
  return findMisreadWords(segmentation, { text, words: [word] }, coveredBoxes).length > 0;
}

describe('a word is covered when it is', () => {
  test.each([
    ['illegible', 'rotanexample.met', 0.05, {}],
    ['doubtful handwriting', 'thyejcn', 0.4, { isHandwritten: true }],
    ['far wider than its reading', 'W', 0.7, { width: 4 }],
    ['doubtful and beside a value', 'Pruttex', 0.6, { coveredBoxes: [VALUE_ON_THE_LEFT] }],
    [
      'a handwritten ZIP code that was read as an amount',
      '852.03',
      0.4,
      { isHandwritten: true, coveredBoxes: [VALUE_ON_THE_LEFT] },
    ],
  ])('%s', (_, text, confidence, options) => {
    expect(isCovered(text, confidence, options)).toBe(true);
  });
});

describe('a word gets no box when it is', () => {
  test.each([
    ['doubtful print', 'Pruttex', 0.4, {}],
    ['confidently read handwriting', 'Zyrtec', 0.9, { isHandwritten: true }],
    ['a known word', 'Total', 0.05, {}],
    ['a handwritten amount', '362.50', 0.05, { isHandwritten: true }],
    ['a printed amount beside a value', '362.50', 0.4, { coveredBoxes: [VALUE_ON_THE_LEFT] }],
    ['a line number', '1x', 0.05, {}],
    ['a row of asterisks', '*****', 0.05, {}],
    ['below a value', 'Pruttex', 0.4, { coveredBoxes: [VALUE_ABOVE] }],
    ['covered already', 'Pruttex', 0.05, { coveredBoxes: [{ ...VALUE_ON_THE_LEFT, w: 0.5 }] }],
  ])('%s', (_, text, confidence, options) => {
    expect(isCovered(text, confidence, options)).toBe(false);
  });
});
