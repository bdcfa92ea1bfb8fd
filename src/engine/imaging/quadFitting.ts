import type { Point, Quad } from '../../types/geometry';
import { isConvexQuad } from '../primitives/boxGeometry';
import type { Run } from '../primitives/maskRuns';
import { sumValues } from '../primitives/statistics';
import { getDistance, mapQuad } from './perspective';

export type Segment = [Point, Point];

/** `overlap` is the intersection over union of the quad and the mask, inside the frame. */
type FittedQuad = { corners: Quad; overlap: number };

/** The extent of the mask on one row, in fractions of the frame. */
type Row = { y: number; left: number; right: number };

/** Distances in cells of the mask. */
const OUTLINE_TOLERANCE = 1.5;
const CLIMBING_STEPS = [2, 1, 0.4];
const MAX_CLIMBING_ROUNDS = 4;
const MAX_CANDIDATE_COUNT = 8;
/** In fractions of the frame. */
const MAX_OVERHANG = 0.35;

function intersectLines([first, second]: Segment, [third, fourth]: Segment): Point {
  const cross = (from: Point, to: Point): number =>
    (to.x - from.x) * (fourth.y - third.y) - (to.y - from.y) * (fourth.x - third.x);
  const position = cross(first, third) / cross(first, second);
  return {
    x: first.x + (second.x - first.x) * position,
    y: first.y + (second.y - first.y) * position,
  };
}

/** Returns the corner at the start of each of four `sides`. */
export function intersectSides(sides: Segment[]): Quad {
  return sides.map((side, index) => intersectLines(sides[(index + 3) % 4], side)) as Quad;
}

function mergeRunsByRow(runs: Run[], maskSide: number): Row[] {
  const rows = new Map<number, Row>();
  for (const { row, start, end } of runs) {
    const left = rows.get(row)?.left ?? start / maskSide;
    rows.set(row, { y: (row + 0.5) / maskSide, left, right: end / maskSide });
  }
  return [...rows.values()];
}

/** The Douglas-Peucker algorithm. */
function simplifyPath(points: Point[], tolerance: number): Segment[] {
  const [start, end] = [points[0], points[points.length - 1]];
  const areas = points.map(({ x, y }) =>
    Math.abs((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)),
  );
  const maxArea = Math.max(...areas);
  if (maxArea <= tolerance * getDistance(start, end)) return [[start, end]];
  const index = areas.indexOf(maxArea);
  return [
    ...simplifyPath(points.slice(0, index + 1), tolerance),
    ...simplifyPath(points.slice(index), tolerance),
  ];
}

/** Returns the outline's longest straight parts, clockwise. */
function findCandidateSides(rows: Row[], cellSize: number): Segment[] {
  const rightPath = rows.map(({ y, right }) => ({ x: right, y }));
  const leftPath = rows.map(({ y, left }) => ({ x: left, y })).reverse();
  const segments = [
    ...simplifyPath([leftPath[rows.length - 1], ...rightPath], OUTLINE_TOLERANCE * cellSize),
    ...simplifyPath([rightPath[rows.length - 1], ...leftPath], OUTLINE_TOLERANCE * cellSize),
  ];
  const longest = [...segments]
    .sort((first, second) => getDistance(...second) - getDistance(...first))
    .slice(0, MAX_CANDIDATE_COUNT);
  return segments.filter((segment) => longest.includes(segment));
}

function listCombinations<T>(items: T[], count: number): T[][] {
  if (count === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), count - 1).map((rest) => [item, ...rest]),
  );
}

export function isPlausibleQuad(corners: Quad): boolean {
  const isNearFrame = (value: number): boolean => Math.abs(value - 0.5) < 0.5 + MAX_OVERHANG;
  return corners.every(({ x, y }) => isNearFrame(x) && isNearFrame(y)) && isConvexQuad(corners);
}

function measureOverlap(corners: Quad, rows: Row[], maskSide: number): number {
  if (!isPlausibleQuad(corners)) return 0;
  const lefts = new Float32Array(maskSide);
  const rights = new Float32Array(maskSide);
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % 4];
    const bounds = end.y > start.y ? rights : lefts;
    const slope = (end.x - start.x) / (end.y - start.y);
    const firstRow = Math.max(Math.round(Math.min(start.y, end.y) * maskSide), 0);
    const endRow = Math.min(Math.round(Math.max(start.y, end.y) * maskSide), maskSide);
    for (let row = firstRow; row < endRow; row++) {
      bounds[row] = Math.min(Math.max(start.x + ((row + 0.5) / maskSide - start.y) * slope, 0), 1);
    }
  });
  const quadArea = rights.reduce((area, right, row) => area + right - lefts[row], 0);
  const maskArea = sumValues(rows, ({ left, right }) => right - left);
  const sharedArea = sumValues(rows, ({ y, left, right }) => {
    const row = Math.floor(y * maskSide);
    return Math.max(Math.min(right, rights[row]) - Math.max(left, lefts[row]), 0);
  });
  return sharedArea / (quadArea + maskArea - sharedArea);
}

/**
 * Returns the clockwise quad that best matches the connected `runs` of a square mask. A corner that
 * is out of frame, folded or under a thumb lies where its two sides meet.
 */
export function fitQuad(runs: Run[], maskSide: number): FittedQuad | undefined {
  const rows = mergeRunsByRow(runs, maskSide);
  const scoreQuad = (corners: Quad): FittedQuad => ({
    corners,
    overlap: measureOverlap(corners, rows, maskSide),
  });
  const candidates = listCombinations(findCandidateSides(rows, 1 / maskSide), 4)
    .map((sides) => scoreQuad(intersectSides(sides)))
    .sort((first, second) => second.overlap - first.overlap);
  if (candidates.length === 0) return undefined;

  let best = candidates[0];
  for (const step of CLIMBING_STEPS.map((cellCount) => cellCount / maskSide)) {
    const moves = [-step, step].flatMap((distance) => [
      { x: distance, y: 0 },
      { x: 0, y: distance },
    ]);
    for (let round = 0, previous; round < MAX_CLIMBING_ROUNDS && best !== previous; round++) {
      previous = best;
      for (let movedIndex = 0; movedIndex < 4; movedIndex++) {
        for (const move of moves) {
          const next = scoreQuad(
            mapQuad(best.corners, ({ x, y }, index) =>
              index === movedIndex ? { x: x + move.x, y: y + move.y } : { x, y },
            ),
          );
          if (next.overlap > best.overlap) best = next;
        }
      }
    }
  }
  return best;
}
