import { type Cell, getCellText, getMiddle, isAmount, type Row } from './rows';

type BlockLine = { cell: Cell; rowIndex: number };

/** In line heights. */
const MAX_LINE_PITCH = 1.55;
const MAX_INDENT = 0.5;
const SPACE_WIDTH = 0.5;
const MAX_HEIGHT_RATIO = 1.2;
const MAX_SEARCHED_ROW_COUNT = 3;
const MIN_PARAGRAPH_LINE_COUNT = 3;
const MIN_WORDS_PER_LINE = 2;
const WORDS_PER_FULL_LINE = 6;
const MAX_ADDRESS_LINE_COUNT = 5;

export function isCityLine(cell: Cell): boolean {
  return /\b[A-Z]{2},? \d{5}(?:-\d{4})?$/.test(getCellText(cell));
}

export function startsInLowerCase({ words }: Cell): boolean {
  return /^[a-z]/.test(words[0].text);
}

/** Returns the cell of the same size right below `line` that has its left or right edge. */
function findNextLine(rows: Row[], line: BlockLine): BlockLine | undefined {
  const { x, w, h } = line.cell.box;
  const lastIndex = Math.min(line.rowIndex + MAX_SEARCHED_ROW_COUNT, rows.length - 1);
  for (let rowIndex = line.rowIndex + 1; rowIndex <= lastIndex; rowIndex++) {
    const cell = rows[rowIndex].find(
      ({ box }) => Math.min(Math.abs(box.x - x), Math.abs(box.x + box.w - x - w)) < MAX_INDENT * h,
    );
    if (!cell) continue;
    const pitch = (getMiddle(cell) - getMiddle(line.cell)) / h;
    const hasSameSize = Math.max(cell.box.h / h, h / cell.box.h) < MAX_HEIGHT_RATIO;
    return hasSameSize && pitch > 0 && pitch < MAX_LINE_PITCH ? { cell, rowIndex } : undefined;
  }
  return undefined;
}

function findAddress(rows: Row[], first: BlockLine): BlockLine[] | undefined {
  const lines: BlockLine[] = [];
  let line: BlockLine | undefined = first;
  for (; line && lines.length < MAX_ADDRESS_LINE_COUNT; line = findNextLine(rows, line)) {
    lines.push(line);
    if (!isCityLine(line.cell)) continue;
    // A table's column of cities has no street line.
    const hasStreet = lines
      .slice(0, -1)
      .some(({ cell }) => /^\d+ \w|Box \d/i.test(getCellText(cell)));
    return hasStreet ? lines : undefined;
  }
  return undefined;
}

/** Text wraps where the next word does not fit, which is not so in a table's column. */
function isWrapped(cells: Cell[]): boolean {
  const width = Math.max(...cells.map(({ box }) => box.w));
  return cells.slice(1).every(({ words: [{ layoutBox }] }, index) => {
    return cells[index].box.w + SPACE_WIDTH * layoutBox.h + layoutBox.w > width;
  });
}

function findParagraph(rows: Row[], first: BlockLine): BlockLine[] | undefined {
  const lines = [first];
  const cells = [first.cell];
  for (let line = findNextLine(rows, first); line; line = findNextLine(rows, line)) {
    const startsTableRow = !startsInLowerCase(line.cell) && rows[line.rowIndex].some(isAmount);
    if (startsTableRow || !isWrapped([...cells, line.cell])) break;
    lines.push(line);
    cells.push(line.cell);
  }
  const wordsPerLine = cells.flatMap(({ words }) => words).length / cells.length;
  const isSentence = /^[^a-z].*[.:]$/.test(cells.map(getCellText).join(' '));
  const isParagraph =
    cells.length >= MIN_PARAGRAPH_LINE_COUNT &&
    cells.filter(startsInLowerCase).length >= cells.length / 2 &&
    wordsPerLine >= (isSentence ? MIN_WORDS_PER_LINE : WORDS_PER_FULL_LINE);
  return isParagraph ? lines : undefined;
}

/** Returns the rows that `lines` span with the block apart, unless it belongs to their cells. */
function separateBlock(rows: Row[], lines: BlockLine[]): Row[] | undefined {
  const [{ cell: firstCell, rowIndex }] = lines;
  const label = rows[rowIndex][rows[rowIndex].indexOf(firstCell) - 1];
  const block = lines.map(({ cell }) => [cell]);
  const spannedRows = rows.slice(rowIndex, lines[lines.length - 1].rowIndex + 1);
  const isOutside = (cell: Cell): boolean => !block.some((row) => row.includes(cell));
  const neighbors = spannedRows.slice(1).flat().filter(isOutside);
  if (!neighbors.some((cell) => /[a-z]{3}/i.test(getCellText(cell)))) return undefined;

  const isLeftmost = neighbors.every(({ box }) => box.x > firstCell.box.x);
  if (isLeftmost) block[0] = rows[rowIndex].filter(({ box }) => box.x <= firstCell.box.x);
  else if (label && getCellText(label).endsWith(':')) block[0].unshift(label);
  const otherRows = spannedRows.map((row) => row.filter(isOutside)).filter((row) => row.length > 0);
  return isLeftmost ? [...block, ...otherRows] : [...otherRows, ...block];
}

/** Keeps the lines of an address or a side note together where other text stands beside them. */
export function gatherTextBlocks(sourceRows: Row[]): Row[] {
  const rows = [...sourceRows];
  const visitedCells = new Set<Cell>();
  for (let rowIndex = 0; rowIndex < rows.length;) {
    const cell = rows[rowIndex].find((candidate) => !visitedCells.has(candidate));
    if (!cell) {
      rowIndex++;
      continue;
    }
    visitedCells.add(cell);
    const lines = findAddress(rows, { cell, rowIndex }) ?? findParagraph(rows, { cell, rowIndex });
    if (!lines) continue;
    for (const line of lines) visitedCells.add(line.cell);
    const separatedRows = separateBlock(rows, lines);
    const spannedCount = lines[lines.length - 1].rowIndex + 1 - rowIndex;
    if (separatedRows) rows.splice(rowIndex, spannedCount, ...separatedRows);
  }
  return rows;
}
