import { getSpanText } from '../../primitives/spans';
import type { ValueKind } from '../candidate';
import type { Cell, PageLayout } from '../text/layout';
import { createWordSet, getShape, type Token } from '../text/tokens';
import { findCsvHeaders, type TokenRange } from './csvHeaders';
import {
  LABEL_FILLERS,
  NUMBER_MARKERS,
  PRIVATE_NUMBER_LABELS,
  PUBLIC_NUMBER_LABELS,
} from './numberLabels';

export type NumberLabel = {
  /** Null for a label of something public, such as an amount or a form number. */
  kind: ValueKind | null;
  /** A number with more consecutive digits than this is not the public thing that the label names. */
  maxDigitCount?: number;
  /** True with a colon, "no." or "ending in", or in a cell of its own; false in running prose. */
  isExplicit: boolean;
};

/** Returns the label of the value that starts at token `tokenIndex`. */
export type LabelFinder = (tokenIndex: number) => NumberLabel | undefined;

const MAX_PHRASE_WORD_COUNT = 4;
const MAX_DISTANCE_TOKEN_COUNT = 12;
const MAX_LABEL_CELL_TOKEN_COUNT = 14;
const NUMBER_START = /^(?:[A-Za-z]{0,4}\W{0,4}|[\WXx]{0,20})\d/;
const MARKERS = createWordSet(NUMBER_MARKERS);
const FILLERS = createWordSet(LABEL_FILLERS);
const EXPLICIT_FILLERS = createWordSet(': # = ending ends digits four last');

type Meaning = Omit<NumberLabel, 'isExplicit'>;

const MEANING_BY_PHRASE = new Map<string, Meaning>(
  [
    ...PUBLIC_NUMBER_LABELS.map(([maxDigitCount, phrases]) => ({
      kind: null,
      maxDigitCount,
      phrases,
    })),
    ...PRIVATE_NUMBER_LABELS.map(([kind, phrases]) => ({ kind, phrases })),
  ].flatMap(({ phrases, ...meaning }) =>
    // Without spaces and by shape, so that "Acc0unt" and "SocialSecurity" match.
    phrases.split(',').map((phrase) => [getShape(phrase.replace(/\W/g, '')), meaning] as const),
  ),
);

/** Looks up the longest phrase that ends at token `last` and starts at `limit` or later. */
function findPhraseMeaning(tokens: Token[], last: number, limit: number) {
  let meaning: Meaning | undefined;
  let phrase = '';
  for (let index = last, count = 0; index >= limit && count < MAX_PHRASE_WORD_COUNT; index--) {
    const { key, isAlphanumeric } = tokens[index];
    if (!isAlphanumeric) continue;
    phrase = (index === last ? key.replace(/(?<=...)(?:number|no)$/, '') : key) + phrase;
    count += 1;
    if (/^[a-z]|[a-z]{3}/.test(phrase))
      meaning = MEANING_BY_PHRASE.get(getShape(phrase)) ?? meaning;
  }
  return meaning;
}

/** Reads backwards from token `end`, over punctuation and filler words, down to token `start`. */
function findLabelBefore(tokens: Token[], start: number, end: number): NumberLabel | undefined {
  const limit = Math.max(start, end - MAX_DISTANCE_TOKEN_COUNT);
  let isExplicit = false;
  let hasMarker = false;
  for (let index = end - 1; index >= limit; index--) {
    const { key, isAlphanumeric } = tokens[index];
    if (key === '§' || key === '¶') return { kind: null, isExplicit: true };
    const meaning = isAlphanumeric ? findPhraseMeaning(tokens, index, limit) : undefined;
    // "Tax no." and "Sales no." introduce identifiers, unlike "Tax" and "Sales".
    if (meaning?.kind === null && hasMarker && /^(?:tax|sales|pay|notice|title)$/.test(key)) break;
    if (meaning) return { ...meaning, isExplicit: isExplicit || MARKERS.has(key) };
    hasMarker ||= key === '#' || MARKERS.has(key) || key === 'ending';
    isExplicit ||= hasMarker || EXPLICIT_FILLERS.has(key);
    const isLastFour = key === '4' && tokens[index - 1]?.key === 'last';
    if (isAlphanumeric && !MARKERS.has(key) && !FILLERS.has(key) && !isLastFour) break;
  }
  return hasMarker ? { kind: { type: 'other' }, isExplicit: true } : undefined;
}

function findCellLabel(tokens: Token[], cell: TokenRange): NumberLabel | undefined {
  if (cell.tokenEnd - cell.tokenStart > MAX_LABEL_CELL_TOKEN_COUNT) return undefined;
  const label = findLabelBefore(tokens, cell.tokenStart, cell.tokenEnd);
  return label && { ...label, isExplicit: true };
}

/** A label counts before its value, in the cell above it, or as the header of its column. */
export function createLabelFinder(layout: PageLayout): LabelFinder {
  const { text, tokens, cells, cellOfToken } = layout;
  const csvHeaders = findCsvHeaders(layout);
  const labelsAbove = new Map<Cell, NumberLabel | undefined>();
  const findLabelAbove = (cell: Cell) => {
    if (!cell.above) return undefined;
    const continuesColumn = cell.header !== undefined || cell.row.length === cell.above.row.length;
    return (
      findCellLabel(tokens, cell.above) ??
      (continuesColumn ? labelsAbove.get(cell.above) : undefined) ??
      (cell.header && findCellLabel(tokens, cell.header))
    );
  };
  for (const cell of cells) {
    if (NUMBER_START.test(getSpanText(text, cell))) labelsAbove.set(cell, findLabelAbove(cell));
  }

  return (tokenIndex) => {
    const csvHeader = csvHeaders.get(tokenIndex);
    const csvLabel = csvHeader && findCellLabel(tokens, csvHeader);
    // A list in prose can pass for a header line, so such a header never makes a number public.
    if (csvLabel?.kind) return csvLabel;
    const cell = cellOfToken[tokenIndex];
    const before = findLabelBefore(tokens, 0, tokenIndex);
    const startsCell = tokens
      .slice(Math.max(cell.tokenStart, tokenIndex - 3), tokenIndex)
      .every((token) => !token.isAlphanumeric);
    if (!startsCell) return before;
    const above = labelsAbove.get(cell);
    const previousCell: Cell | undefined = cellOfToken[cell.tokenStart - 1];
    if (previousCell?.row === cell.row) {
      return before?.isExplicit ? before : (above ?? (before && { ...before, isExplicit: true }));
    }
    // The last cell of a table row does not label the first cell of the next row.
    return above ?? (previousCell?.row.length === 1 ? before : undefined);
  };
}
