import type { PrivateValue } from '../../../types/detection';
import { countDigits } from '../../primitives/digits';
import { LEGAL_FORMS, NAME_PARTICLES, NAME_SUFFIXES, NAME_TITLES } from '../text/nameWords';
import { parseText } from '../text/parseText';
import { hasDigit, isCapitalized, type Token } from '../text/tokens';

/** A value, or a part that identifies it alone, such as a surname. */
export type Pattern = {
  source: PrivateValue;
  /** The keys of all the words of `source`. */
  sourceKeys: ReadonlySet<string>;
  /** The keys of the pattern's words, joined without separators. */
  key: string;
  /** `key` with the characters that OCR confuses spelled alike. */
  shape: string;
  wordCount: number;
  isNumeric: boolean;
  isCapitalized: boolean;
  isNamePart: boolean;
  containsAmount: boolean;
};

/** Shorter numbers are line numbers, counts and days far more often than the covered value. */
const MIN_NUMBER_LENGTH = 3;
const MIN_WORD_LENGTH = 2;

function isPersonName({ type, subtype }: PrivateValue): boolean {
  return type === 'name' && subtype !== 'organization';
}

function isDistinctiveNameWord({ key }: Token): boolean {
  const isAffix = NAME_TITLES.has(key) || NAME_PARTICLES.has(key) || NAME_SUFFIXES.has(key);
  return !isAffix && key.length > 1 && countDigits(key) < key.length / 2;
}

function getParts(source: PrivateValue, text: string, words: Token[]): Token[][] {
  if (words.length < 2) return [];
  if (isPersonName(source)) {
    const parts = words.filter(isDistinctiveNameWord);
    const ends = parts.length > 1 ? [parts[0], parts[parts.length - 1]] : [];
    return [ends, [...ends].reverse(), ...parts.map((word) => [word])];
  }
  if (source.type === 'name' && LEGAL_FORMS.has(words[words.length - 1].key)) {
    return [words.slice(0, -1)];
  }
  if (source.type === 'address') {
    const streetEnd = text.search(/[,\n#]|\b(?:apt|suite|ste|unit)\b|$/i);
    const street = words.filter(({ charEnd }) => charEnd <= streetEnd);
    if (street.length >= 3 && hasDigit(street[0].key)) return [street];
  }
  return [];
}

export function createPatterns(source: PrivateValue): Pattern[] {
  const { text, words: valueWords, amounts } = parseText(source.value);
  const sourceKeys = new Set(valueWords.map(({ key }) => key));
  return [valueWords, ...getParts(source, text, valueWords)].flatMap((words) => {
    const key = words.map((word) => word.key).join('');
    const isNumeric = countDigits(key) >= key.length / 2;
    if (key.length < (isNumeric ? MIN_NUMBER_LENGTH : MIN_WORD_LENGTH)) return [];
    return {
      source,
      sourceKeys,
      key,
      shape: words.map((word) => word.shape).join(''),
      wordCount: words.length,
      isNumeric,
      isCapitalized: isCapitalized(words[0].text),
      isNamePart: words !== valueWords && isPersonName(source),
      containsAmount: amounts.length > 0,
    };
  });
}
