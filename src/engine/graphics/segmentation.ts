import type { Box, Size } from '../../types/geometry';
import { clampValue, createBoxFromCorners } from '../primitives/boxGeometry';
import { decodeRuns, groupRuns, type Run } from '../primitives/maskRuns';
import { sumValues } from '../primitives/statistics';

/** In the order of the model's output. `signature` has a meaning only within `handwriting`. */
const GRAPHIC_CLASSES = ['barcode', 'handwriting', 'picture', 'signature', 'print'] as const;

export type GraphicClass = (typeof GRAPHIC_CLASSES)[number];

/** A grid of cells over the page. Both arrays hold one plane for each class. */
export type Segmentation = Size & { runEdges: Int32Array; probabilities: Uint8Array };

const MAX_RUN_GAP = 2;

export function getClassRuns(
  { width, height, runEdges }: Segmentation,
  graphicClass: GraphicClass,
): Run[] {
  const planeLength = (width + 1) * height;
  const planeStart = GRAPHIC_CLASSES.indexOf(graphicClass) * planeLength;
  const edges = runEdges
    .map((edge) => edge - planeStart)
    .filter((edge) => edge >= 0 && edge < planeLength);
  return decodeRuns(edges, width + 1, () => MAX_RUN_GAP);
}

export function countCells(runs: Run[]): number {
  return sumValues(runs, ({ start, end }) => end - start);
}

export function getMeanProbability(
  { width, height, probabilities }: Segmentation,
  graphicClass: GraphicClass,
  runs: Run[],
): number {
  const firstRow = GRAPHIC_CLASSES.indexOf(graphicClass) * height;
  const sum = sumValues(runs, ({ row, start, end }) => {
    const offset = (firstRow + row) * width;
    return probabilities.subarray(offset + start, offset + end).reduce((a, b) => a + b, 0);
  });
  return sum / 255 / Math.max(countCells(runs), 1);
}

export type RegionLimits = { minCellCount: number; minProbability: number };

/** Returns the connected parts of `runs` that are large and certain enough. */
export function findRegions(
  segmentation: Segmentation,
  graphicClass: GraphicClass,
  { minCellCount, minProbability }: RegionLimits,
  runs = getClassRuns(segmentation, graphicClass),
): Run[][] {
  return groupRuns(runs).filter(
    (region) =>
      countCells(region) >= minCellCount &&
      getMeanProbability(segmentation, graphicClass, region) >= minProbability,
  );
}

/** `margin` is in cells. */
export function getRegionBox({ width, height }: Size, region: Run[], margin: number): Box {
  const toPoint = (column: number, row: number) => ({
    x: clampValue(column / width, 0, 1),
    y: clampValue(row / height, 0, 1),
  });
  const left = region.reduce((minimum, { start }) => Math.min(minimum, start), width);
  const right = region.reduce((maximum, { end }) => Math.max(maximum, end), 0);
  return createBoxFromCorners(
    toPoint(left - margin, region[0].row - margin),
    toPoint(right + margin, region[region.length - 1].row + 1 + margin),
  );
}

function findCellEdge(fraction: number, cellCount: number, offset: number): number {
  return clampValue(Math.round(fraction * cellCount + offset), 0, cellCount);
}

/** Returns the cells whose center is within `margin` cells of `box`. */
function getBoxRuns({ width, height }: Size, { x, y, w, h }: Box, margin = 0): Run[] {
  const start = findCellEdge(x, width, -margin);
  const end = findCellEdge(x + w, width, margin);
  const bottom = findCellEdge(y + h, height, margin);
  const runs: Run[] = [];
  for (let row = findCellEdge(y, height, -margin); row < bottom; row++)
    runs.push({ row, start, end });
  return runs;
}

export function getBoxProbability(
  segmentation: Segmentation,
  graphicClass: GraphicClass,
  box: Box,
): number {
  return getMeanProbability(segmentation, graphicClass, getBoxRuns(segmentation, box));
}

/** Returns `runs` without the cells within `margin` cells of `boxes`. */
export function eraseBoxes(grid: Size, runs: Run[], boxes: Box[], margin: number): Run[] {
  if (runs.length === 0) return runs;
  const { width, height } = grid;
  const mask = new Uint8Array(width * height);
  for (const { row, start, end } of boxes.flatMap((box) => getBoxRuns(grid, box, margin))) {
    mask.fill(1, row * width + start, row * width + end);
  }
  function eraseRun({ row, start: firstColumn, end: endColumn }: Run): Run[] {
    const cells = mask.subarray(row * width, row * width + endColumn);
    const start = cells.indexOf(0, firstColumn);
    if (start < 0) return [];
    const end = cells.indexOf(1, start);
    if (end < 0) return [{ row, start, end: endColumn }];
    return [{ row, start, end }, ...eraseRun({ row, start: end, end: endColumn })];
  }
  return runs.flatMap(eraseRun);
}
