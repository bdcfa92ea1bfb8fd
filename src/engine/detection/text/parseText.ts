import type { TextSpan } from '../../../types/page';
import { findAmounts } from './amounts';
import { type CleanText, cleanText } from './cleanText';
import { type Token, tokenizeText } from './tokens';

/** Offsets refer to the clean `text`. `words` are the alphanumeric ones of `tokens`. */
export type ParsedText = CleanText & { tokens: Token[]; words: Token[]; amounts: TextSpan[] };

export function parseText(source: string): ParsedText {
  const { text, toSourceSpan } = cleanText(source);
  const tokens = tokenizeText(text);
  const words = tokens.filter((token) => token.isAlphanumeric);
  return { text, toSourceSpan, tokens, words, amounts: findAmounts(text) };
}
