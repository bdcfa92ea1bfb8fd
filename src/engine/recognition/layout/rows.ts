import type { Box } from '../../../types/geometry';
import type { TextSpan, Word } from '../../../types/page';
import { getEnclosingBox } from '../../primitives/boxGeometry';
import { sumValues } from '../../primitives/statistics';

export type PlacedWord = Omit<Word, keyof TextSpan> & { text: string };

/** Words of one line with no wide gap between them. `box` is in layout units. */
export type Cell = { words: PlacedWord[]; box: Box };

/** Cells from left to right. */
export type Row = Cell[];

/** Distances in line heights. */
const MAX_WORD_GAP = 1.3;
const MAX_FRAGMENT_GAP = 0.5;
const MAX_ROW_DEVIATION = 0.45;
const MAX_ROW_DRIFT = 0.8;
/** Of two rows at a similar height, a cell joins the one that ends nearer to it. */
const COST_PER_GAP = 0.005;

export function getRight({ box }: Cell): number {
  return box.x + box.w;
}

export function getMiddle({ box }: Cell): number {
  return box.y + box.h / 2;
}

export function getCellText({ words }: Cell): string {
  return words.map(({ text }) => text).join(' ');
}

export function isAmount(cell: Cell): boolean {
  return /^[-($€£ ]*[\d,]+\.\d\d\)?$/.test(getCellText(cell));
}

/** Negative where the cells overlap. */
function getHorizontalGap(first: Cell, second: Cell): number {
  return Math.max(first.box.x, second.box.x) - Math.min(getRight(first), getRight(second));
}

/** The height is the words' mean, which a slight curve of the line does not inflate. */
export function createCell(words: PlacedWord[]): Cell {
  const boxes = words.map(({ layoutBox }) => layoutBox);
  const y = sumValues(boxes, (box) => box.y) / boxes.length;
  const h = sumValues(boxes, (box) => box.h) / boxes.length;
  const { x, w } = getEnclosingBox(boxes);
  return { words, box: { x, y, w, h } };
}

function joinCloseCells(cells: Cell[], maxGap: number): Cell[] {
  const groups: PlacedWord[][] = [];
  cells.forEach((cell, index) => {
    const isClose = index > 0 && getHorizontalGap(cells[index - 1], cell) < maxGap * cell.box.h;
    if (!isClose) groups.push([]);
    groups[groups.length - 1].push(...cell.words);
  });
  return groups.map(createCell);
}

/** `maxGap` is in line heights. */
export function splitAtGaps(words: PlacedWord[], maxGap: number): Cell[] {
  return joinCloseCells(
    words.map((word) => ({ words: [word], box: word.layoutBox })),
    maxGap,
  );
}

/** Compares with the row's last cell, so that a row may drift across a curled page. */
function getJoinCost(row: Row, cell: Cell): number {
  const last = row[row.length - 1];
  const height = (last.box.h + cell.box.h) / 2;
  const deviation = Math.abs(getMiddle(last) - getMiddle(cell)) / height;
  if (deviation > MAX_ROW_DEVIATION) return Infinity;
  const gap = getHorizontalGap(last, cell) / height;
  // Without the limit on drift, staggered columns would chain into one row.
  const drift = Math.abs(getMiddle(row[0]) - getMiddle(cell)) / Math.max(row[0].box.h, cell.box.h);
  return gap < -1 || drift > MAX_ROW_DRIFT ? Infinity : deviation + gap * COST_PER_GAP;
}

/** Groups lines of words into rows, from top to bottom. */
export function groupRows(lines: PlacedWord[][]): Row[] {
  const cells = lines.flatMap((words) => splitAtGaps(words, MAX_WORD_GAP));
  const rows: Row[] = [];
  for (const cell of cells.sort((first, second) => first.box.x - second.box.x)) {
    const costs = rows.map((row) => getJoinCost(row, cell));
    const minCost = Math.min(...costs);
    if (minCost < Infinity) rows[costs.indexOf(minCost)].push(cell);
    else rows.push([cell]);
  }
  const getRowMiddle = (row: Row): number => sumValues(row, getMiddle) / row.length;
  return rows
    .map((row) => joinCloseCells(row, MAX_FRAGMENT_GAP))
    .sort((first, second) => getRowMiddle(first) - getRowMiddle(second));
}
