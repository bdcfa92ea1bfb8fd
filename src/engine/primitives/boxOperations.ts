import type { Box } from '../../types/geometry';
import { getEnclosingBox } from './boxGeometry';

export const WHOLE_PAGE: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Below this, in fractions of the page, a box is a rounding error. */
const MIN_SIDE = 1e-6;

function hasArea({ w, h }: Box): boolean {
  return Math.min(w, h) > MIN_SIDE;
}

export function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return { x, y, w: Math.max(w, 0), h: Math.max(h, 0) };
}

export function isOverlapping(first: Box, second: Box): boolean {
  return hasArea(intersectBoxes(first, second));
}

/** Scales `box` about its center, within the page. */
export function scaleBox({ x, y, w, h }: Box, scaleX: number, scaleY = scaleX): Box {
  return intersectBoxes(WHOLE_PAGE, {
    x: x + (w * (1 - scaleX)) / 2,
    y: y + (h * (1 - scaleY)) / 2,
    w: w * scaleX,
    h: h * scaleY,
  });
}

/** Returns up to four boxes that together are `box` without `hole`. */
export function subtractBox(box: Box, hole: Box): Box[] {
  const cut = intersectBoxes(box, hole);
  if (!hasArea(cut)) return [box];
  const [right, bottom] = [cut.x + cut.w, cut.y + cut.h];
  return [
    { ...box, h: cut.y - box.y },
    { ...cut, x: box.x, w: cut.x - box.x },
    { ...cut, x: right, w: box.x + box.w - right },
    { ...box, y: bottom, h: box.y + box.h - bottom },
  ].filter(hasArea);
}

/** Replaces boxes that overlap with the box around them, until none do. */
export function mergeOverlappingBoxes(boxes: Box[]): Box[] {
  const merged = boxes.reduce<Box[]>((result, box) => {
    const neighbors = result.filter((other) => isOverlapping(box, other));
    const others = result.filter((other) => !neighbors.includes(other));
    return [...others, getEnclosingBox([box, ...neighbors])];
  }, []);
  return merged.length < boxes.length ? mergeOverlappingBoxes(merged) : merged;
}
