import type { PageText, Word } from '../../types/page';

/** A monospaced character's width, in line heights. */
const COLUMN_WIDTH = 0.5;
/** Wider than most cells, so that the columns of tab-separated rows align. */
const TAB_STOP_COLUMNS = 48;

/** Lays out `text` on a character grid. The text and its offsets are unchanged. */
export function layoutPlainText(text: string): PageText {
  const gridWords: Omit<Word, 'box'>[] = [];
  let line = 0;
  let columnOrigin = 0;
  let columnCount = 1;
  for (const { 0: piece, index } of text.matchAll(/\r\n|[\r\n\t]|\S+/g)) {
    const column = index - columnOrigin;
    const charEnd = index + piece.length;
    if (piece === '\t') {
      columnOrigin = charEnd - (Math.floor(column / TAB_STOP_COLUMNS) + 1) * TAB_STOP_COLUMNS;
    } else if (piece[0] === '\n' || piece[0] === '\r') {
      line += 1;
      columnOrigin = charEnd;
    } else {
      const layoutBox = { x: column * COLUMN_WIDTH, y: line, w: piece.length * COLUMN_WIDTH, h: 1 };
      gridWords.push({ charStart: index, charEnd, layoutBox, confidence: 1 });
      columnCount = Math.max(columnCount, column + piece.length);
    }
  }
  const width = columnCount * COLUMN_WIDTH;
  const height = line + 1;
  const words = gridWords.map(({ charStart, charEnd, layoutBox, confidence }) => {
    const { x, y, w, h } = layoutBox;
    const box = { x: x / width, y: y / height, w: w / width, h: h / height };
    return { charStart, charEnd, box, layoutBox, confidence };
  });
  return { text, words, rotation: 0 };
}
