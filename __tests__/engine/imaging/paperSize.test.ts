import { estimatePaperSize } from '../../../src/engine/imaging/paperSize';

test.each([
  ['Letter', { width: 1710, height: 2200 }, 612],
  ['A4', { width: 2100, height: 2980 }, 595],
  ['a receipt', { width: 600, height: 2400 }, 227],
])('a page in the shape of %s gets its width', (_, size, expectedPoints) => {
  expect(estimatePaperSize(size).widthPoints).toBeCloseTo(expectedPoints);
});
