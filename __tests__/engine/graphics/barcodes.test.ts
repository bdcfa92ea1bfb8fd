import { findBarcodes } from '../../../src/engine/graphics/barcodes';

const SIDE = 10;
const WHOLE_GRID = { x: 0, y: 0, w: 1, h: 1 };
/** Every cell is a barcode's, with certainty. */
const BARCODE_SEGMENTATION = {
  width: SIDE,
  height: SIDE,
  runEdges: Int32Array.from(
    Array.from({ length: SIDE }, (_, row) => [row * (SIDE + 1), row * (SIDE + 1) + SIDE]).flat(),
  ),
  probabilities: new Uint8Array(SIDE * SIDE).fill(255),
};
const EMPTY_SEGMENTATION = { ...BARCODE_SEGMENTATION, runEdges: new Int32Array() };

function findBarcodesOverWord(text, confidence) {
  const word = {
    charStart: 0,
    charEnd: text.length,
    box: WHOLE_GRID,
    layoutBox: WHOLE_GRID,
    confidence,
  };
  return findBarcodes(BARCODE_SEGMENTATION, EMPTY_SEGMENTATION, {
    text,
    words: [word],
    rotation: 0,
  });
}

test.each(['insurance', 'Liability'])('%j, read with certainty, is no barcode', (text) => {
  expect(findBarcodesOverWord(text, 1)).toEqual([]);
});

test.each([
  ['insurance', 0.6],
  ['lIlIl', 1],
])('the reading %j at confidence %d does not overrule a barcode', (text, confidence) => {
  expect(findBarcodesOverWord(text, confidence)).toEqual([WHOLE_GRID]);
});
