import { type Cell, getCellText, getMiddle, getRight, isAmount, type Row } from './rows';

/** A form prints its labels small, and what is filled in at least this much larger. */
const MIN_VALUE_SCALE = 1.14;
/** In heights of the value. */
const MAX_FIRST_LINE_PITCH = 1.7;
const MAX_NEXT_LINE_PITCH = 2;
const MAX_OVERHANG = 1;
const MAX_AMOUNT_DISTANCE = 12;
const MAX_SEARCHED_ROW_COUNT = 6;
const MIN_FORM_FIELD_COUNT = 3;

function isLabelRow(row: Row): boolean {
  return row.length > 1 && !row.some((cell) => /\d\.\d\d|\d{5}|: \S/.test(getCellText(cell)));
}

/** Returns the lines of larger text under `label`, between it and the next label to its right. */
function findValueLines(label: Cell, rightEdge: number, rowsBelow: Row[]): Cell[] {
  const lines: Cell[] = [];
  for (const row of rowsBelow) {
    const cells = row.filter((cell) => {
      const overhang = MAX_OVERHANG * cell.box.h;
      return getRight(cell) > label.box.x && cell.box.x < rightEdge - overhang;
    });
    if (cells.length === 0) continue;
    const [cell] = cells;
    const maxPitch = lines.length === 0 ? MAX_FIRST_LINE_PITCH : MAX_NEXT_LINE_PITCH;
    const overhang = Math.max(label.box.x - cell.box.x, getRight(cell) - rightEdge);
    const isValue =
      cells.length === 1 &&
      cell.box.h >= label.box.h * MIN_VALUE_SCALE &&
      overhang < MAX_OVERHANG * cell.box.h &&
      getMiddle(cell) - getMiddle(lines.at(-1) ?? label) < maxPitch * cell.box.h;
    if (!isValue) break;
    lines.push(cell);
  }
  return lines;
}

function findRowFields(row: Row, rowsBelow: Row[]): [Cell, Cell[]][] {
  const fields = row
    .map((label, index): [Cell, Cell[]] => [
      label,
      findValueLines(label, row[index + 1]?.box.x ?? Infinity, rowsBelow),
    ])
    .filter(([label, lines]) => lines.length > 0 && /[a-z]{2}/i.test(getCellText(label)));
  // Under a table's header, most columns go on for more than one line.
  const continuedCount = fields.filter(([, lines]) => lines.length > 1).length;
  const isTable = continuedCount > 1 && continuedCount * 2 > fields.length;
  // A row is taken apart only when none of its larger text would be left behind.
  const values = new Set(fields.flatMap(([, lines]) => lines));
  const isLeftBehind = (cell: Cell, valueRow: Row): boolean =>
    !values.has(cell) &&
    valueRow.some((other) => values.has(other) && other.box.h < cell.box.h * MIN_VALUE_SCALE);
  const breaksRow = rowsBelow.some((below) => below.some((cell) => isLeftBehind(cell, below)));
  return isTable || breaksRow ? [] : fields;
}

/** A numbered box of a tax form, such as "1 Wages", has its amount below it at any size. */
function findNumberedFields(row: Row, rowsBelow: Row[]): [Cell, Cell[]][] {
  return row.flatMap((label, index): [Cell, Cell[]][] => {
    if (!/^\d{1,2}[a-z]? [A-Z][a-z]/.test(getCellText(label))) return [];
    const maxRight = getRight(label) + MAX_AMOUNT_DISTANCE * label.box.h;
    const rightEdge = Math.min(row[index + 1]?.box.x ?? Infinity, maxRight) - label.box.h;
    const value = rowsBelow
      .flat()
      .find(
        (cell) =>
          getRight(cell) > label.box.x && cell.box.x < rightEdge && getCellText(cell) !== '$',
      );
    const isNear = value && getMiddle(value) - getMiddle(label) < MAX_NEXT_LINE_PITCH * value.box.h;
    const hasAmountBeside = index + 1 < row.length && isAmount(row[index + 1]);
    return isNear && isAmount(value) && !hasAmountBeside ? [[label, [value]]] : [];
  });
}

/** Moves each value of a form from under its label to beside it, in a row of their own. */
export function pairFormFields(rows: Row[]): Row[] {
  const valueLinesByLabel = new Map(
    rows.flatMap((row, index) => {
      const rowsBelow = rows.slice(index + 1, index + 1 + MAX_SEARCHED_ROW_COUNT);
      const fields = isLabelRow(row) ? findRowFields(row, rowsBelow) : [];
      return [...findNumberedFields(row, rowsBelow), ...fields];
    }),
  );
  if (valueLinesByLabel.size < MIN_FORM_FIELD_COUNT) return rows;

  const pairedRows: Row[] = [];
  const movedCells = new Set<Cell>();
  for (const row of rows) {
    const unpairedCells: Cell[] = [];
    for (const cell of row.filter((other) => !movedCells.has(other))) {
      const lines = (valueLinesByLabel.get(cell) ?? []).filter((line) => !movedCells.has(line));
      for (const line of lines) movedCells.add(line);
      if (lines.length === 0) unpairedCells.push(cell);
      else pairedRows.push([cell, lines[0]], ...lines.slice(1).map((line) => [line]));
    }
    // They come last, so that they stay right above any values that they have in the next row.
    pairedRows.push(unpairedCells);
  }
  return pairedRows.filter((row) => row.length > 0);
}
