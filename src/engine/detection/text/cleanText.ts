import type { TextSpan } from '../../../types/page';

export type CleanText = {
  text: string;
  /** Converts a span of `text` to the span of the original text. */
  toSourceSpan(span: TextSpan): TextSpan;
};

const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\r(?=\n)/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** OCR reads an S as a dollar sign, which would make part of an identifier pass for an amount. */
const MISREAD_LETTER_S = new RegExp(
  [
    String.raw`\$(?<=(?:^|\s)(?:\d[A-Z\d-]{0,16}[A-Z]|[A-Z]{1,5}-?\d[A-Z\d-]{0,12})-?\$)(?=[A-Z]|\d{2,20}(?![.,]?\d))`,
    String.raw`\$(?<=(?:\b(?:[Nn][Oo]\.|[Nn]umber|NUMBER|ID|MRN|VIN|DEA|[Ll]icense|[Pp]late)|#):?\s{0,4}\$)(?=\d{5,20}(?![.,]?\d))`,
    String.raw`\$(?=\d{8,20}(?![.,]?\d)|\d{1,4}-\d{2,6}-\d)`,
  ].join('|'),
  'g',
);

/** Replaces typographic spaces, dashes and quotes with ASCII, and drops invisible characters. */
export function cleanText(source: string): CleanText {
  const text = source
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g, ' ')
    .replace(/[\r\f\v\u2028\u2029]/g, '\n')
    .replace(/[\u2010-\u2015\u2043\u2212\ufe58\ufe63]/g, '-')
    .replace(/[\u2018\u2019\u02bc\u00b4`]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(MISREAD_LETTER_S, 'S')
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
  if (text.length === source.length) {
    return { text, toSourceSpan: ({ charStart, charEnd }) => ({ charStart, charEnd }) };
  }

  const dropped = new Set(Array.from(source.matchAll(INVISIBLE_CHARACTER), ({ index }) => index));
  const sourceOffsets: number[] = [];
  for (let offset = 0; offset <= source.length; offset++) {
    if (!dropped.has(offset)) sourceOffsets.push(offset);
  }
  return {
    text,
    toSourceSpan: ({ charStart, charEnd }) => ({
      charStart: sourceOffsets[charStart],
      charEnd: charEnd > charStart ? sourceOffsets[charEnd - 1] + 1 : sourceOffsets[charStart],
    }),
  };
}
