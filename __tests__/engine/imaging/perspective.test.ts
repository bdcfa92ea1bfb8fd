import fc from 'fast-check';
import { estimatePaperSize } from '../../../src/engine/imaging/paperSize';
import {
  estimateAspectRatio,
  getRectifyingHomography,
  transformPoint,
} from '../../../src/engine/imaging/perspective';
import { FULL_FRAME } from '../../../src/engine/imaging/scanner';

const PHOTO_SIZE = { width: 1000, height: 1000 };
const angles = fc.double({ min: -0.6, max: 0.6, noNaN: true });

function projectPage(aspectRatio, pitch, yaw) {
  return FULL_FRAME.map((corner) => {
    const [x, y] = [(corner.x - 0.5) * aspectRatio, corner.y - 0.5];
    const z = y * Math.sin(pitch);
    const scale = 0.75 / (1.5 + z * Math.cos(yaw) - x * Math.sin(yaw));
    return {
      x: 0.5 + (x * Math.cos(yaw) + z * Math.sin(yaw)) * scale,
      y: 0.5 + y * Math.cos(pitch) * scale,
    };
  });
}

test('a tilted page keeps its proportions', () => {
  const property = fc.property(angles, angles, (pitch, yaw) => {
    expect(estimateAspectRatio(projectPage(0.77, pitch, yaw), PHOTO_SIZE)).toBeCloseTo(0.77);
  });
  fc.assert(property, { seed: 1 });
});

test('rectification maps each corner to its corner of the page', () => {
  const corners = projectPage(0.77, 0.5, -0.3);
  const homography = getRectifyingHomography(corners, { width: 1, height: 1 });
  expect(corners.map((corner) => transformPoint(homography, corner))).toEqual(
    FULL_FRAME.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
  );
});

test.each([
  ['Letter', { width: 1710, height: 2200 }, 612],
  ['A4', { width: 2100, height: 2980 }, 595],
  ['a receipt', { width: 600, height: 2400 }, 227],
])('a page in the shape of %s gets its width', (_, size, expectedPoints) => {
  expect(estimatePaperSize(size).widthPoints).toBeCloseTo(expectedPoints);
});
