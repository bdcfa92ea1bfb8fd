import type { Box, Point, Quad } from '../../types/geometry';

const MIN_CORNER_AREA = 0.004;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function createBoxFromCorners(first: Point, second: Point): Box {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(first.x - second.x),
    h: Math.abs(first.y - second.y),
  };
}

export function getEnclosingBox(boxes: Box[]): Box {
  return createBoxFromCorners(
    { x: Math.min(...boxes.map((box) => box.x)), y: Math.min(...boxes.map((box) => box.y)) },
    {
      x: Math.max(...boxes.map((box) => box.x + box.w)),
      y: Math.max(...boxes.map((box) => box.y + box.h)),
    },
  );
}

/** Whether every corner turns clockwise, so that no two sides cross. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every((first, index) => {
    const second = quad[(index + 1) % 4];
    const third = quad[(index + 2) % 4];
    const crossProduct =
      (second.x - first.x) * (third.y - second.y) - (second.y - first.y) * (third.x - second.x);
    return crossProduct > MIN_CORNER_AREA;
  });
}
