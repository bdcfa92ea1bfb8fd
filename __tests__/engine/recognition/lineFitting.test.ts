import { decodeRuns, groupRuns } from '../../../src/engine/primitives/maskRuns';
import { fitLines } from '../../../src/engine/recognition/lineFitting';
import { getLineAngle, getLineCenter } from '../../../src/engine/recognition/textLine';

function createBand(length, getCenterY) {
  return Array.from({ length: length / 2 }, (_, index) => index * 2 + 1).flatMap((x) =>
    [-2, 0, 2].map((depth) => ({ x, y: getCenterY(x) + depth, width: 2, capHeight: 10 })),
  );
}

test('runs of a row are joined across a small gap only', () => {
  const runs = decodeRuns(Int32Array.of(100, 103, 104, 106, 110, 112), 100, () => 2);
  expect(runs).toEqual([
    { row: 1, start: 0, end: 6 },
    { row: 1, start: 10, end: 12 },
  ]);
});

test('runs that touch through a later row form one band', () => {
  const runs = [
    [0, 0, 2],
    [0, 5, 7],
    [0, 9, 11],
    [1, 1, 6],
    [3, 1, 6],
  ];
  const groups = groupRuns(runs.map(([row, start, end]) => ({ row, start, end })));
  expect(groups.map((group) => group.length).sort()).toEqual([1, 1, 3]);
});

test('a line follows a curved band', () => {
  const [line] = fitLines([createBand(600, (x) => 100 + ((x - 300) / 75) ** 2)]);
  expect(getLineCenter(line).y).toBeCloseTo(100, 0);
});

test('the bands of two lines that touch are separated', () => {
  const lines = fitLines([[...createBand(200, () => 100), ...createBand(200, () => 113)]]);
  expect(lines.map((line) => Math.round(getLineCenter(line).y))).toEqual([100, 113]);
});

test("a single character takes the page's skew", () => {
  const [, character] = fitLines([createBand(400, (x) => x * 0.1), createBand(6, () => 300)]);
  expect(getLineAngle(character)).toBeCloseTo(0.1, 2);
});
