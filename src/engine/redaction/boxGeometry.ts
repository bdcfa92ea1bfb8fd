import type { Box, Point } from '../../types/geometry';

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
