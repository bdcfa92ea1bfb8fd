import type { TextSpan } from '../../../types/page';

/** What separates a token from the previous one. */
export const Gap = { None: 0, Space: 1, Cell: 2, Line: 3 } as const;
export type Gap = (typeof Gap)[keyof typeof Gap];

/** A run of letters and digits, or a single other character. */
export type Token = TextSpan & {
  text: string;
  /** `text` in lower case, without accents. */
  key: string;
  /** `key` with the characters that OCR confuses spelled alike. */
  shape: string;
  isAlphanumeric: boolean;
  gap: Gap;
};

const TOKEN = /([\p{L}\p{N}][\p{L}\p{M}\p{N}]*)|\S/gu;
const NON_ASCII = /[^ -~]/;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae' };
const LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8', rn: 'm' };

export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ıłøđßæ]/g, (letter) => BASE_LETTERS[letter]);
}

/** Gives characters that OCR confuses the same spelling. */
export function getShape(key: string): string {
  return key.replace(/[oilsb]|rn/g, (characters) => LOOKALIKES[characters]);
}

function classifyGap(whitespace: string): Gap {
  if (whitespace === ' ') return Gap.Space;
  if (whitespace === '') return Gap.None;
  return whitespace.includes('\n') ? Gap.Line : Gap.Cell;
}

/** `text` must come from `cleanText`. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  const earlierTokensByText = new Map<string, Token>();
  let previousEnd = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const charStart = match.index;
    const gap = tokens.length === 0 ? Gap.Line : classifyGap(text.slice(previousEnd, charStart));
    previousEnd = TOKEN.lastIndex;
    const earlier = earlierTokensByText.get(match[0]);
    const key = earlier?.key ?? foldText(match[0]);
    const shape = earlier?.shape ?? getShape(key);
    const isAlphanumeric = match[1] !== undefined;
    const token = {
      charStart,
      charEnd: previousEnd,
      text: match[0],
      key,
      shape,
      isAlphanumeric,
      gap,
    };
    tokens.push(token);
    if (!earlier) earlierTokensByText.set(token.text, token);
  }
  return tokens;
}

export function isCapitalized(text: string): boolean {
  return text[0] !== text[0].toLowerCase();
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** Builds a set from whitespace-separated words. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
