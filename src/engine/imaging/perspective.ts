import type { Point, Quad, Size } from '../../types/geometry';

/** A 3 x 3 projective transform in row-major order. */
type Homography = number[];

/** Focal lengths are in units of the photo's longer side. A phone's main camera has about 0.75. */
const TYPICAL_FOCAL_LENGTH = 0.75;
const FOCAL_LENGTHS = Array.from({ length: 80 }, (_, index) => 0.4 * 1.025 ** index);
/** The cosine of a corner that weighs as much as a focal length that is off by a factor of e. */
const FOCAL_LENGTH_WEIGHT = 0.03;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  return quad.map(mapCorner) as Quad;
}

/** Returns the same corners, starting at `firstIndex`. */
export function shiftCorners(quad: Quad, firstIndex: number): Quad {
  return mapQuad(quad, (_, index) => quad[(firstIndex + index) % 4]);
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Returns the transform from the unit square to `quad`. */
export function getHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Homography {
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const h = (right.x * skew.y - skew.x * right.y) / determinant;
  const getRow = (axis: keyof Point): number[] => [
    topRight[axis] * (1 + g) - topLeft[axis],
    bottomLeft[axis] * (1 + h) - topLeft[axis],
    topLeft[axis],
  ];
  return [...getRow('x'), ...getRow('y'), g, h, 1];
}

export function transformPoint([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/**
 * Returns the width over the height of the rectangle that a pinhole camera shows as `corners`.
 * The focal length is the plausible one at which the rectangle's sides are closest to orthogonal.
 */
export function estimateAspectRatio(corners: Quad, { width, height }: Size): number {
  const longerSide = Math.max(width, height);
  const [a, b, , d, e, , g, h] = getHomography(
    mapQuad(corners, ({ x, y }) => ({
      x: ((x - 0.5) * width) / longerSide,
      y: ((y - 0.5) * height) / longerSide,
    })),
  );
  const estimates = FOCAL_LENGTHS.map((focalLength) => {
    const pageWidth = Math.hypot(a, d, g * focalLength);
    const pageHeight = Math.hypot(b, e, h * focalLength);
    const cosine = (a * b + d * e + g * h * focalLength ** 2) / (pageWidth * pageHeight);
    const deviation = Math.log(focalLength / TYPICAL_FOCAL_LENGTH) * FOCAL_LENGTH_WEIGHT;
    return { aspectRatio: pageWidth / pageHeight, cost: Math.hypot(cosine, deviation) };
  });
  return estimates.reduce((best, next) => (next.cost < best.cost ? next : best)).aspectRatio;
}

/** Returns the page's size in unrounded pixels, at the resolution of its side nearest the camera. */
export function getRectifiedSize(corners: Quad, photoSize: Size): Size {
  const aspectRatio = estimateAspectRatio(corners, photoSize);
  const [top, right, bottom, left] = scaleQuad(corners, photoSize).map((corner, index, quad) =>
    getDistance(corner, quad[(index + 1) % 4]),
  );
  const width = Math.max(top, bottom, left * aspectRatio, right * aspectRatio);
  return { width, height: width / aspectRatio };
}
