import { type Cell, type PageLayout, startsParagraph } from '../text/layout';
import type { Token } from '../text/tokens';
import { hashWord, type Lexicon, LEXICON_ENTRY_LENGTH } from './lexicon';

/**
 * The taggers' input, for the app and for training. A change here needs retrained models.
 *
 * A form is a distinct token text. Its row is: word hash, letter case, lexicon entry, characters.
 * A token's row is: form index, gap, then the token ranges of the cell above, of the column's
 * header and of the cell below.
 */
export type Features = { forms: Int32Array; tokens: Int32Array };

const PREFIX_LENGTH = 8;
const SUFFIX_LENGTH = 6;
const CHARACTER_OFFSET = 2 + LEXICON_ENTRY_LENGTH;
export const FORM_FEATURE_COUNT = CHARACTER_OFFSET + PREFIX_LENGTH + SUFFIX_LENGTH;
export const TOKEN_FEATURE_COUNT = 8;
const FIRST_TOKEN_GAP = 4;
const PARAGRAPH_GAP = 5;
const ASCII_END = 127;

function classifyLetterCase({ text, isAlphanumeric }: Token): number {
  if (!isAlphanumeric) return 0;
  const lowerText = text.toLowerCase();
  const isUpper = text === text.toUpperCase();
  if (text === lowerText) return isUpper ? 1 : 2;
  if (isUpper) return text.length === 1 ? 3 : 4;
  return text.slice(1) === text.slice(1).toLowerCase() ? 5 : 6;
}

function encodeForm(token: Token, lexicon: Lexicon, rows: Int32Array, offset: number): void {
  const key = token.key.replace(/\d/g, '0');
  const hash = hashWord(key);
  rows[offset] = hash;
  const hasAccent = token.key !== token.text.toLowerCase();
  rows[offset + 1] = classifyLetterCase(token) + (hasAccent ? 8 : 0);
  rows.set(lexicon(hash) ?? [], offset + 2);
  const isLong = key.length > PREFIX_LENGTH + SUFFIX_LENGTH;
  const characters = isLong ? key.slice(0, PREFIX_LENGTH) + key.slice(-SUFFIX_LENGTH) : key;
  for (let index = 0; index < characters.length; index++) {
    const code = characters.charCodeAt(index);
    // Other characters share the codes of ASCII's control characters.
    rows[offset + CHARACTER_OFFSET + index] = code < ASCII_END ? code : 1 + (code % 31);
  }
}

/** Encodes the tokens of `layout` from index `start` up to, but not including, index `end`. */
export function encodeFeatures(
  layout: PageLayout,
  lexicon: Lexicon,
  start: number,
  end: number,
): Features {
  const forms = new Int32Array((end - start) * FORM_FEATURE_COUNT);
  const tokens = new Int32Array((end - start) * TOKEN_FEATURE_COUNT);
  const formIndexes = new Map<string, number>();
  const writeRange = (cell: Cell | undefined, offset: number) => {
    if (!cell || cell.tokenStart < start || cell.tokenEnd > end) return;
    tokens[offset] = cell.tokenStart - start;
    tokens[offset + 1] = cell.tokenEnd - start;
  };

  for (let index = start; index < end; index++) {
    const token = layout.tokens[index];
    let formIndex = formIndexes.get(token.text);
    if (formIndex === undefined) {
      formIndex = formIndexes.size;
      formIndexes.set(token.text, formIndex);
      encodeForm(token, lexicon, forms, formIndex * FORM_FEATURE_COUNT);
    }
    const offset = (index - start) * TOKEN_FEATURE_COUNT;
    const cell = layout.cellOfToken[index];
    tokens[offset] = formIndex;
    const gap = startsParagraph(layout, index) ? PARAGRAPH_GAP : token.gap;
    tokens[offset + 1] = index === 0 ? FIRST_TOKEN_GAP : gap;
    writeRange(cell.above, offset + 2);
    writeRange(cell.header, offset + 4);
    writeRange(cell.below, offset + 6);
  }
  return { forms: forms.slice(0, formIndexes.size * FORM_FEATURE_COUNT), tokens };
}
