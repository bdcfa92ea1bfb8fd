import { getWeightedQuantile } from '../../primitives/statistics';
import {
  type Cell,
  createCell,
  getCellText,
  getMiddle,
  isAmount,
  type PlacedWord,
  type Row,
  splitAtGaps,
} from './rows';
import { isCityLine, startsInLowerCase } from './textBlocks';

/** The rows from `start` on are divided at `edges`, the right column's left edge in each row. */
type Gutter = { start: number; edges: number[]; width: number };

const MIN_GUTTER_SPACES = 1.7;
/** In line heights. */
const MIN_GUTTER_WIDTH = 0.45;
const MAX_PROSE_ROW_PITCH = 4;
const MAX_ADDRESS_ROW_PITCH = 1.7;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_PROSE_LINE_COUNT = 3;
const MAX_ADDRESS_LINE_COUNT = 7;
const MIN_TABLE_CELL_COUNT = 3;

function isProseLine({ words }: Cell): boolean {
  return words.length >= MIN_PROSE_WORD_COUNT;
}

/** A list's numbers and bullets do not count as cells. */
function isTableRow(row: Row): boolean {
  const shortCells = row.filter((cell) => !isProseLine(cell) && /\w{3}/.test(getCellText(cell)));
  return shortCells.length >= MIN_TABLE_CELL_COUNT || (row.length > 1 && row.some(isAmount));
}

/** Running text has long lines, and sentences that go on in lower case. A table has neither. */
function isProse(rows: Row[]): boolean {
  const cells = rows.flat();
  const proseCount = cells.filter(isProseLine).length;
  const continuedCount = cells.filter(startsInLowerCase).length;
  return (
    proseCount >= Math.max(MIN_PROSE_LINE_COUNT, cells.length * 0.55) &&
    continuedCount >= cells.length * 0.2
  );
}

function isAddressBlock(rows: Row[]): boolean {
  const cells = rows.flat();
  const isOneColumn = cells.length === rows.length && rows.length <= MAX_ADDRESS_LINE_COUNT;
  return isOneColumn && cells.findIndex(isCityLine) > 0 && cells.filter(isCityLine).length === 1;
}

/** The spaces of a monospaced font are wide, and often line up over several rows. */
function getMinGutterWidth({ words, box }: Cell): number {
  const gaps = words.slice(1).map(({ layoutBox }, index) => ({
    value: layoutBox.x - words[index].layoutBox.x - words[index].layoutBox.w,
    weight: 1,
  }));
  return Math.max(MIN_GUTTER_WIDTH, (MIN_GUTTER_SPACES * getWeightedQuantile(gaps)) / box.h);
}

/** Follows the edge of `cell` up and down, since a photo's perspective tilts a gutter. */
function traceGutter(rows: Row[], rowIndex: number, cell: Cell, maxPitch: number): Gutter {
  const width = getMinGutterWidth(cell) * cell.box.h;
  const traceEdges = (step: number): number[] => {
    const edges: number[] = [];
    for (let index = rowIndex + step; rows[index]; index += step) {
      const edge = edges.at(-1) ?? cell.box.x;
      const pitch = Math.abs(getMiddle(rows[index][0]) - getMiddle(rows[index - step][0]));
      const boxes = rows[index].flatMap(({ words }) => words.map((word) => word.layoutBox));
      const isCrossed = boxes.some(({ x, w }) => x < edge - width && x + w > edge - width);
      if (isCrossed || pitch > maxPitch * cell.box.h || isTableRow(rows[index])) break;
      edges.push(boxes.find(({ x }) => Math.abs(x - edge) < width)?.x ?? edge);
    }
    return edges;
  };
  const edgesAbove = traceEdges(-1).reverse();
  const edges = [...edgesAbove, cell.box.x, ...traceEdges(1)];
  return { start: rowIndex - edgesAbove.length, edges, width };
}

function splitAtGutter(rows: Row[], { start, edges, width }: Gutter): Row[][] {
  const selectSide = (isLeft: boolean, edge: number, row: Row): Row => {
    const isOnSide = ({ layoutBox }: PlacedWord): boolean => layoutBox.x < edge - width === isLeft;
    const groups = row.map(({ words }) => words.filter(isOnSide));
    return groups.filter((words) => words.length > 0).map(createCell);
  };
  return [true, false].map((isLeft) =>
    edges
      .map((edge, index) => selectSide(isLeft, edge, rows[start + index]))
      .filter((row) => row.length > 0),
  );
}

function findColumnGutter(rows: Row[]): Gutter | undefined {
  const rejected: Gutter[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    if (isTableRow(row)) continue;
    // A detected line may run across a narrow gutter.
    for (const cell of row.flatMap((whole) => splitAtGaps(whole.words, getMinGutterWidth(whole)))) {
      if (isCityLine(cell)) {
        const gutter = traceGutter(rows, rowIndex, cell, MAX_ADDRESS_ROW_PITCH);
        if (splitAtGutter(rows, gutter).every(isAddressBlock)) return gutter;
      }
      const isKnown = ({ start, edges, width }: Gutter): boolean =>
        Math.abs(edges[rowIndex - start] - cell.box.x) < width;
      if (!isProseLine(cell) || rejected.some(isKnown)) continue;
      const gutter = traceGutter(rows, rowIndex, cell, MAX_PROSE_ROW_PITCH);
      if (splitAtGutter(rows, gutter).every(isProse)) return gutter;
      rejected.push(gutter);
    }
  }
  return undefined;
}

/** Puts columns of prose, and addresses that stand side by side, one after the other. */
export function separateColumns(rows: Row[]): Row[] {
  const gutter = findColumnGutter(rows);
  if (!gutter) return rows;
  const rowsAbove = rows.slice(0, gutter.start);
  const rowsBelow = rows.slice(gutter.start + gutter.edges.length);
  return [rowsAbove, ...splitAtGutter(rows, gutter), rowsBelow].flatMap(separateColumns);
}
