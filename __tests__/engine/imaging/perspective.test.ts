import fc from 'fast-check';
import {
  estimateAspectRatio,
  getHomography,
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

test('the homography maps each corner of the unit square to its corner of the page', () => {
  const corners = projectPage(0.77, 0.5, -0.3);
  expect(FULL_FRAME.map((corner) => transformPoint(getHomography(corners), corner))).toEqual(
    corners.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
  );
});
