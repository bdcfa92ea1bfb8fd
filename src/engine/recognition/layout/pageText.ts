import type { Point, Rotation, Size } from '../../../types/geometry';
import type { PageText, Word } from '../../../types/page';
import { rotateBox } from '../../imaging/rotation';
import { clampValue } from '../../primitives/boxGeometry';
import { getRangeBounds, type WordLine } from '../textLine';
import { separateColumns } from './columns';
import { createLayoutTransform } from './deskew';
import { pairFormFields } from './formFields';
import { groupRows, type PlacedWord } from './rows';
import { gatherTextBlocks } from './textBlocks';

/** A line that is steeper than this after deskewing stands outside the page's rows. */
const MAX_ROW_SLOPE = 0.2;

/** `rows` holds cells, which hold words. */
function joinRows(rows: PlacedWord[][][]): Omit<PageText, 'rotation'> {
  let text = '';
  const words: Word[] = [];
  rows.forEach((row, rowIndex) => {
    if (rowIndex > 0) text += '\n';
    row.forEach((cell, cellIndex) => {
      if (cellIndex > 0) text += '\t';
      cell.forEach(({ text: wordText, ...word }, wordIndex) => {
        if (wordIndex > 0) text += ' ';
        words.push({ ...word, charStart: text.length, charEnd: text.length + wordText.length });
        text += wordText;
      });
    });
  });
  return { text, words };
}

/**
 * Puts the `lines` of an upright `page` in reading order, and turns their boxes by `rotation`
 * back onto the page image. Lines at another angle, such as a margin stamp, come last.
 */
export function buildPageText(lines: WordLine[], page: Size, rotation: Rotation): PageText {
  const readLines = lines.filter(({ words }) => words.length > 0);
  if (readLines.length === 0) return { text: '', words: [], rotation };
  const toLayout = createLayoutTransform(
    readLines.map(({ line }) => line),
    page,
  );
  const toFractions = ({ x, y }: Point): Point => ({
    x: clampValue(x / page.width, 0, 1),
    y: clampValue(y / page.height, 0, 1),
  });
  const placeWords = ({ line, words }: WordLine): PlacedWord[] =>
    words.map((word) => ({
      text: word.text,
      confidence: word.confidence,
      box: rotateBox(getRangeBounds(line, word, toFractions), rotation),
      layoutBox: getRangeBounds(line, word, toLayout),
    }));
  const isLevel = ({ line: { knots } }: WordLine): boolean => {
    const [first, last] = [toLayout(knots[0]), toLayout(knots[knots.length - 1])];
    return Math.abs(last.y - first.y) < MAX_ROW_SLOPE * (last.x - first.x);
  };

  const printedRows = groupRows(readLines.filter(isLevel).map(placeWords));
  const rows = pairFormFields(gatherTextBlocks(separateColumns(printedRows)));
  const levelRows = rows.map((row) => row.map(({ words }) => words));
  const turnedRows = readLines
    .filter((line) => !isLevel(line))
    .map((line) => [placeWords(line).map((word) => ({ ...word, isTurned: true }))]);
  return { ...joinRows([...levelRows, ...turnedRows]), rotation };
}
