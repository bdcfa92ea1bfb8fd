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
  const first = { x: Infinity, y: Infinity };
  const second = { x: -Infinity, y: -Infinity };
  for (const { x, y, w, h } of boxes) {
    first.x = Math.min(first.x, x);
    first.y = Math.min(first.y, y);
    second.x = Math.max(second.x, x + w);
    second.y = Math.max(second.y, y + h);
  }
  return createBoxFromCorners(first, second);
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
