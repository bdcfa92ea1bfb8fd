import { GRAPHIC_SUBTYPES, type PrivateValue } from '../../types/detection';
import type { TextSpan } from '../../types/page';
import { countDigits } from '../primitives/digits';
import { findSpanIndex, getTextBefore } from '../primitives/spans';
import { hasNameContext } from './matching/nameContext';
import { createPatternIndex, MAX_SIMILAR_LENGTH, type PatternIndex } from './matching/patternIndex';
import { createPatterns, type Pattern } from './matching/patterns';
import { cleanText } from './text/cleanText';
import { isCommonWord } from './text/nameWords';
import { type ParsedText, parseText } from './text/parseText';
import { hasDigit, isCapitalized, type Token } from './text/tokens';

/** The matched text can differ from `source.value`: a surname alone, or a misread number. */
type ValueMatch = TextSpan & { source: PrivateValue };

export type ValueMatcher = {
  /** Returns sorted matches that do not overlap. */
  findMatches(text: string): ValueMatch[];
  /** The same for a text that is parsed already, in offsets of its clean text. */
  findParsedMatches(parsedText: ParsedText): ValueMatch[];
};

/** `first` and `last` are indexes of `ParsedText.words`. */
type WordMatch = { first: number; last: number; pattern: Pattern };

/** Separators carry meaning here: 1/11/25 is not 11/1/25, May 1-3 is not May 13, 12.50 is not 1250. */
const SHORT_NUMBER_SEPARATOR = /(?<=(?:^|\D)\d\d?)[-./ ]+(?=\d\d?(?!\d))/g;
const DECIMAL_NUMBER = /^\D{0,4}[\d,]{1,20}\.\d\d?\D{0,4}$/;
const YEAR_OR_FORM_NUMBER = /^(?:(?:19|20)\d\d|1040|1041|1065|109[589]|1120)$/;
/** More digits in short groups are one identifier, as in comb boxes. */
const MAX_DATE_DIGIT_COUNT = 8;
const MAX_SEPARATOR_LENGTH = 3;

/** Two values are the same value when this returns the same string for both. */
export function normalizeValue({ value }: PrivateValue): string {
  const text = cleanText(value).text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (text.includes('@')) return text.replace(/ /g, '');
  if (DECIMAL_NUMBER.test(text)) return text.replace(/,/g, '');
  const mayBeDate = countDigits(text) <= MAX_DATE_DIGIT_COUNT;
  return removeDigitSeparators(mayBeDate ? text.replace(SHORT_NUMBER_SEPARATOR, '|') : text);
}

function removeDigitSeparators(text: string): string {
  return text.replace(/[-./() ]+/g, (separator, index: number) =>
    hasDigit(text.charAt(index - 1) + text.charAt(index + separator.length)) ? '' : separator,
  );
}

function getSeparator({ text, words }: ParsedText, index: number): string {
  return text.slice(words[index - 1].charEnd, words[index].charStart);
}

function conflictsWithAmount({ words, amounts }: ParsedText, match: WordMatch): boolean {
  const { charStart } = words[match.first];
  const { charEnd } = words[match.last];
  const firstAmount = amounts[findSpanIndex(amounts, charStart)];
  if (!firstAmount || firstAmount.charStart >= charEnd) return false;
  if (!match.pattern.containsAmount) return true;
  const lastAmount = amounts[findSpanIndex(amounts, charEnd)];
  const startsInside = match.first > 0 && firstAmount.charStart < words[match.first - 1].charEnd;
  return startsInside || (lastAmount !== undefined && lastAmount.charStart < charEnd);
}

function isGraphic({ subtype }: PrivateValue): boolean {
  return GRAPHIC_SUBTYPES.some((graphicSubtype) => graphicSubtype === subtype);
}

function isPlausible(parsedText: ParsedText, match: WordMatch): boolean {
  const { first, last, pattern } = match;
  const words = parsedText.words.slice(first, last + 1);
  const key = words.map((word) => word.key).join('');
  if (conflictsWithAmount(parsedText, match)) return false;
  if (pattern.isNumeric) {
    // The last four digits of a card or SSN do not make that year private.
    const isAmbiguous = pattern.source.type !== 'other' && YEAR_OR_FORM_NUMBER.test(key);
    if (!isAmbiguous) return hasDigit(key);
    return /(?:[*•#x]|\.\.|ending(?: in)?|card|account)[-: ]{0,2}$/i.test(
      getTextBefore(parsedText.text, words[0], 12),
    );
  }

  const isOrdinary = words.every((word) => word.key.length <= 2 || isCommonWord(word.key));
  if (!isOrdinary) return key === pattern.key || (key.length > 3 && /[a-z]/.test(key));
  if (key !== pattern.key) return false;
  // A common word under a signature is private only if it is a name.
  if (isGraphic(pattern.source) && !pattern.isCapitalized) return false;
  if (words.length > pattern.wordCount) return /^-\n$/.test(getSeparator(parsedText, last));
  if (pattern.source.type === 'other' && !pattern.source.subtype) return true;
  if (words.length === 1 && (pattern.source.type !== 'other' || isGraphic(pattern.source))) {
    return hasNameContext(parsedText.text, parsedText.words, first);
  }
  return isCapitalized(words[0].text) || !pattern.isCapitalized;
}

function findExactMatch(
  parsedText: ParsedText,
  index: PatternIndex,
  first: number,
): WordMatch | undefined {
  let longest: WordMatch | undefined;
  let shape = '';
  for (let last = first; last < parsedText.words.length; last++) {
    const checkedLength = shape.length;
    shape += parsedText.words[last].shape;
    if (!index.mayContinue(shape, checkedLength)) break;
    for (const pattern of index.findExact(shape)) {
      const match = { first, last, pattern };
      if (longest?.last !== last && isPlausible(parsedText, match)) longest = match;
    }
  }
  return longest;
}

function findSimilarMatch(
  parsedText: ParsedText,
  index: PatternIndex,
  first: number,
): WordMatch | undefined {
  const { words } = parsedText;
  const isNumeric = hasDigit(words[first].key);
  if (!isNumeric && (!isCapitalized(words[first].text) || isCommonWord(words[first].key))) return;
  const continuesNumber = (wordIndex: number) =>
    wordIndex > 0 &&
    wordIndex < words.length &&
    hasDigit(words[wordIndex - 1].key) &&
    hasDigit(words[wordIndex].key) &&
    words[wordIndex].charStart - words[wordIndex - 1].charEnd <= MAX_SEPARATOR_LENGTH &&
    !/[\t\n,:]/.test(getSeparator(parsedText, wordIndex));
  if (continuesNumber(first)) return;

  let last = first;
  let shape = words[first].shape;
  while (shape.length <= MAX_SIMILAR_LENGTH && continuesNumber(last + 1))
    shape += words[++last].shape;
  return index
    .findSimilar(shape)
    .map((pattern) => ({ first, last, pattern }))
    .find((match) => isPlausible(parsedText, match));
}

/** Whether the word at `wordIndex` belongs to the name that is matched beside it. */
function isNameWord(parsedText: ParsedText, match: WordMatch, wordIndex: number): boolean {
  const word: Token | undefined = parsedText.words[wordIndex];
  if (!word || !isCapitalized(word.text)) return false;
  const separatorIndex = wordIndex < match.first ? wordIndex + 1 : wordIndex;
  const followsInitial = parsedText.words[separatorIndex - 1].key.length === 1;
  const allowed = followsInitial ? /^(?:\.? ?|')$/ : /^(?:,? |[-',])$/;
  if (!allowed.test(getSeparator(parsedText, separatorIndex))) return false;
  return match.pattern.sourceKeys.has(word.key);
}

function findWordMatches(parsedText: ParsedText, index: PatternIndex): WordMatch[] {
  const matches: WordMatch[] = [];
  let firstFree = 0;
  for (let first = 0; first < parsedText.words.length; first = Math.max(first + 1, firstFree)) {
    const match =
      findExactMatch(parsedText, index, first) ?? findSimilarMatch(parsedText, index, first);
    if (!match) continue;
    if (match.pattern.isNamePart) {
      while (match.first > firstFree && isNameWord(parsedText, match, match.first - 1))
        match.first--;
      while (isNameWord(parsedText, match, match.last + 1)) match.last++;
    }
    matches.push(match);
    firstFree = match.last + 1;
  }
  return matches;
}

function selectDistinctValues(values: PrivateValue[]): PrivateValue[] {
  const getKey = ({ type, subtype, value }: PrivateValue) => `${type}:${subtype}:${value}`;
  return [...new Map(values.map((value) => [getKey(value), value])).values()];
}

/** Finds other occurrences of `values`, in time that is linear in the text. */
export function createValueMatcher(values: PrivateValue[]): ValueMatcher {
  const patterns = selectDistinctValues(values).flatMap(createPatterns);
  // Where a text equals both a whole value and a part of another, the whole value is the source.
  patterns.sort((first, second) => Number(first.isNamePart) - Number(second.isNamePart));
  const index = createPatternIndex(patterns);
  const findParsedMatches = (parsedText: ParsedText): ValueMatch[] =>
    findWordMatches(parsedText, index).map(({ first, last, pattern }) => ({
      charStart: parsedText.words[first].charStart,
      charEnd: parsedText.words[last].charEnd,
      source: pattern.source,
    }));
  return {
    findParsedMatches,
    findMatches(text) {
      if (patterns.length === 0) return [];
      const parsedText = parseText(text);
      return findParsedMatches(parsedText).map((match) => ({
        ...match,
        ...parsedText.toSourceSpan(match),
      }));
    },
  };
}
