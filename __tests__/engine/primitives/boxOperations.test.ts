import fc from 'fast-check';
import {
  intersectBoxes,
  isOverlapping,
  mergeOverlappingBoxes,
  subtractBox,
} from '../../../src/engine/primitives/boxOperations';

const fractions = fc.integer({ min: 1, max: 32 }).map((value) => value / 64);
const boxes = fc.record({ x: fractions, y: fractions, w: fractions, h: fractions });
const getArea = ({ w, h }) => w * h;

test('subtraction removes no more than the hole', () => {
  const property = fc.property(boxes, boxes, (box, hole) => {
    const area = subtractBox(box, hole).reduce((sum, piece) => sum + getArea(piece), 0);
    expect(area).toBe(getArea(box) - getArea(intersectBoxes(box, hole)));
  });
  fc.assert(property, { seed: 1 });
});

test('subtraction leaves nothing in the hole', () => {
  const property = fc.property(boxes, boxes, (box, hole) => {
    expect(subtractBox(box, hole).filter((piece) => isOverlapping(piece, hole))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('each box lies wholly in one merged box, and touches no other', () => {
  const property = fc.property(fc.array(boxes), (inputs) => {
    const merged = mergeOverlappingBoxes(inputs);
    for (const box of inputs) {
      const neighbors = merged.filter((other) => isOverlapping(box, other));
      expect(neighbors.map((other) => intersectBoxes(box, other))).toEqual([box]);
    }
  });
  fc.assert(property, { seed: 1 });
});
