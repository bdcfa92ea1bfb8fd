import type { Box } from '../../../types/geometry';
import type { TextSpan, Word } from '../../../types/page';
import { getEnclosingBox } from '../../redaction/boxGeometry';
import { sumValues } from '../statistics';

export type PlacedWord = Omit<Word, keyof TextSpan> & { text: string };

/** Words of one line with no wide gap between them. `box` is in layout units. */
export type Cell = { words: PlacedWord[]; box: Box };

/** Cells from left to right. */
export type Row = Cell[];

/** Distances in line heights. */
const MAX_WORD_GAP = 1.3;
const MAX_FRAGMENT_GAP = 0.5;
const MAX_ROW_DEVIATION = 0.45;

export function getRight({ box }: Cell): number {
  return box.x + box.w;
}

export function getMiddle({ box }: Cell): number {
  return box.y + box.h / 2;
}

export function getCellText({ words }: Cell): string {
  return words.map(({ text }) => text).join(' ');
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
  return { words, box: { ...getEnclosingBox(boxes), y, h } };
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
    words.map((word) => createCell([word])),
    maxGap,
  );
}

/** Compares with the row's nearest cell, so that a row may drift across a curled page. */
function getRowDeviation(row: Row, cell: Cell): number {
  const nearest = row.reduce((best, other) =>
    getHorizontalGap(other, cell) < getHorizontalGap(best, cell) ? other : best,
  );
  const height = (nearest.box.h + cell.box.h) / 2;
  if (getHorizontalGap(nearest, cell) < -height) return Infinity;
  return Math.abs(getMiddle(nearest) - getMiddle(cell)) / height;
}

/** Groups lines of words into rows, from top to bottom. */
export function groupRows(lines: PlacedWord[][]): Row[] {
  const cells = lines.flatMap((words) => splitAtGaps(words, MAX_WORD_GAP));
  const rows: Row[] = [];
  for (const cell of cells.sort((first, second) => getMiddle(first) - getMiddle(second))) {
    const row = rows.at(-1);
    // Without the limit on drift, staggered columns would chain into one row.
    const isNear =
      row && getMiddle(cell) - getMiddle(row[0]) < 0.8 * Math.max(cell.box.h, row[0].box.h);
    if (isNear && getRowDeviation(row, cell) < MAX_ROW_DEVIATION) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) =>
    joinCloseCells(
      row.sort((first, second) => first.box.x - second.box.x),
      MAX_FRAGMENT_GAP,
    ),
  );
}
