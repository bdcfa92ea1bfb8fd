import type { Box } from '../../../types/geometry';
import type { PageText, TextSpan } from '../../../types/page';
import { findSpanIndex } from '../../primitives/spans';
import { type ParsedText, parseText } from './parseText';
import { Gap, type Token } from './tokens';

/** A run of words on one line with no wide gap: a table cell, a form label or a line of prose. */
export type Cell = TextSpan & {
  tokenStart: number;
  tokenEnd: number;
  /** In line heights, as `Word.layoutBox`. */
  box: Box;
  /** The cells of the same line, this one included. */
  row: Cell[];
  above?: Cell;
  below?: Cell;
  /** The top cell of this cell's table column. */
  header?: Cell;
  /** The cell starts a line that stands apart from the previous one. */
  startsParagraph?: boolean;
};

/** What detectors see of a page. */
export type PageLayout = ParsedText & {
  cells: Cell[];
  /** Parallel to `tokens`. */
  cellOfToken: Cell[];
  /** Returns the bounds of the words that `span` touches. They must be on one line. */
  getLayoutBox(span: TextSpan): Box;
};

const MAX_VERTICAL_GAP = 2.6;
/** The share of a cell's height by which the cell above may reach into it. */
const MAX_VERTICAL_OVERLAP = 0.6;
/** In the page's usual distances between lines, so that double spacing is no paragraph gap. */
const MIN_PARAGRAPH_PITCH = 1.45;
/** In line heights. */
const MIN_LINE_PITCH = 0.5;
const MAX_LINE_PITCH = 2.6;

function getWordBounds({ words }: PageText, span: TextSpan): Box {
  let [left, right, top, height, count] = [Infinity, -Infinity, 0, 0, 0];
  for (
    let index = findSpanIndex(words, span.charStart);
    words[index]?.charStart < span.charEnd;
    index++
  ) {
    const { x, y, w, h } = words[index].layoutBox;
    left = Math.min(left, x);
    right = Math.max(right, x + w);
    top += y;
    height += h;
    count += 1;
  }
  return { x: left, y: top / count, w: right - left, h: height / count };
}

function splitCells(tokens: Token[], getLayoutBox: PageLayout['getLayoutBox']): Cell[] {
  const cells: Cell[] = [];
  let row: Cell[] = [];
  let tokenStart = 0;
  for (let tokenEnd = 1; tokenEnd <= tokens.length; tokenEnd++) {
    if (tokenEnd < tokens.length && tokens[tokenEnd].gap < Gap.Cell) continue;
    if (tokens[tokenStart].gap === Gap.Line) row = [];
    const { charStart } = tokens[tokenStart];
    const { charEnd } = tokens[tokenEnd - 1];
    const box = getLayoutBox({ charStart, charEnd });
    const cell = { charStart, charEnd, tokenStart, tokenEnd, box, row };
    row.push(cell);
    cells.push(cell);
    tokenStart = tokenEnd;
  }
  return cells;
}

function chooseCellAbove(cell: Cell, candidates: Set<Cell>): Cell | undefined {
  let nearest: Cell | undefined;
  let nearestGap = Infinity;
  for (const candidate of candidates) {
    const gap = cell.box.y - candidate.box.y - candidate.box.h;
    const isAbove = gap > -MAX_VERTICAL_OVERLAP * Math.min(cell.box.h, candidate.box.h);
    // Candidates come from left to right, and the leftmost of a line wins.
    if (isAbove && gap < MAX_VERTICAL_GAP && gap < nearestGap - 0.5) {
      nearest = candidate;
      nearestGap = gap;
    }
  }
  return nearest;
}

/** Sweeps down the page, remembering the last cell of each unit-wide column. */
function linkColumns(cells: Cell[]): void {
  const lastCellByColumn = new Map<number, Cell>();
  for (const cell of [...cells].sort((first, second) => first.box.y - second.box.y)) {
    const candidates = new Set<Cell>();
    for (let column = Math.floor(cell.box.x); column < cell.box.x + cell.box.w; column++) {
      const candidate = lastCellByColumn.get(column);
      if (candidate) candidates.add(candidate);
      lastCellByColumn.set(column, cell);
    }
    const above = chooseCellAbove(cell, candidates);
    if (!above) continue;
    cell.above = above;
    if (!above.below || (above.below.row === cell.row && cell.box.x < above.below.box.x)) {
      above.below = cell;
    }
    const columnCounts = [cell.row.length, above.row.length];
    if (Math.min(...columnCounts) > 1 && Math.abs(columnCounts[0] - columnCounts[1]) <= 1) {
      cell.header = above.header ?? above;
    }
  }
}

function markParagraphs(cells: Cell[]): void {
  const lineStarts = cells.filter((cell) => cell === cell.row[0]);
  const pitches = lineStarts.slice(1).map(({ box }, index) => {
    const { row } = lineStarts[index];
    const previous = row[row.length - 1].box;
    return (box.y - previous.y) / Math.max(box.h, previous.h);
  });
  const sorted = pitches
    .filter((pitch) => pitch >= MIN_LINE_PITCH)
    .sort((first, second) => first - second);
  const usualPitch = Math.min(sorted[Math.floor(sorted.length / 4)], MAX_LINE_PITCH);
  pitches.forEach((pitch, index) => {
    lineStarts[index + 1].startsParagraph =
      pitch < MIN_LINE_PITCH || pitch > usualPitch * MIN_PARAGRAPH_PITCH;
  });
}

export function startsParagraph({ cellOfToken }: PageLayout, tokenIndex: number): boolean {
  const cell = cellOfToken[tokenIndex];
  return cell.startsParagraph === true && cell.tokenStart === tokenIndex;
}

export function analyzeLayout(page: PageText): PageLayout {
  const parsedText = parseText(page.text);
  const { tokens, toSourceSpan } = parsedText;
  const getLayoutBox = (span: TextSpan) => getWordBounds(page, toSourceSpan(span));
  const cells = splitCells(tokens, getLayoutBox);
  linkColumns(cells);
  markParagraphs(cells);
  const cellOfToken = new Array<Cell>(tokens.length);
  for (const cell of cells) cellOfToken.fill(cell, cell.tokenStart, cell.tokenEnd);
  return { ...parsedText, cells, cellOfToken, getLayoutBox };
}
