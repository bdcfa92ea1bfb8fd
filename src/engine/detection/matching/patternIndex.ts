import type { Pattern } from './patterns';

export type PatternIndex = {
  /**
   * False only when no pattern starts with `shape`. Its first `checkedLength` characters have passed
   * this check already.
   */
  mayContinue(shape: string, checkedLength: number): boolean;
  findExact(shape: string): Pattern[];
  /** Finds the patterns that differ from `shape` by one added, dropped or changed character. */
  findSimilar(shape: string): Pattern[];
};

const MIN_SIMILAR_WORD_LENGTH = 6;
const MIN_SIMILAR_NUMBER_LENGTH = 7;
export const MAX_SIMILAR_LENGTH = 40;

function replaceAt(text: string, index: number, length: number, replacement: string): string {
  return text.slice(0, index) + replacement + text.slice(index + length);
}

function toleratesError({ key, isNumeric, source, containsAmount }: Pattern): boolean {
  // A date or an amount with another digit is another value.
  if (source.type === 'date' || containsAmount || key.length > MAX_SIMILAR_LENGTH) return false;
  return key.length >= (isNumeric ? MIN_SIMILAR_NUMBER_LENGTH : MIN_SIMILAR_WORD_LENGTH);
}

/** Whether two patterns match in the same places. */
function isEquivalent(first: Pattern, second: Pattern): boolean {
  return (
    first.key === second.key &&
    first.source.type === second.source.type &&
    first.source.subtype === second.source.subtype &&
    first.wordCount === second.wordCount &&
    first.isCapitalized === second.isCapitalized &&
    first.containsAmount === second.containsAmount
  );
}

/** Every lookup takes time that depends on the shape's length, not on the number of `patterns`. */
export function createPatternIndex(patterns: Pattern[]): PatternIndex {
  const patternsByShape = new Map<string, Pattern[]>();
  /** Keyed by the shape with one character replaced by "?". */
  const patternByWildcard = new Map<string, Pattern>();
  /** Only prefixes whose length is a power of two, which keeps a long value's entries few. */
  const prefixes = new Set<string>();
  /** One error leaves the first or the last two characters intact. */
  const edges = new Set<string>();

  for (const pattern of patterns) {
    const { shape } = pattern;
    const sameShape = patternsByShape.get(shape);
    if (sameShape) {
      if (!sameShape.some((other) => isEquivalent(other, pattern))) sameShape.push(pattern);
      continue;
    }
    patternsByShape.set(shape, [pattern]);
    for (let length = 1; length <= shape.length; length *= 2) prefixes.add(shape.slice(0, length));
    if (!toleratesError(pattern)) continue;
    edges.add(`^${shape.slice(0, 2)}`).add(`${shape.slice(-2)}$`);
    for (let index = 0; index < shape.length; index++) {
      patternByWildcard.set(replaceAt(shape, index, 1, '?'), pattern);
    }
  }

  // Hashing each prefix of a long shape would take quadratic time.
  const lengths = new Set(patterns.map(({ shape }) => shape.length));
  const findExact = (shape: string) =>
    (lengths.has(shape.length) && patternsByShape.get(shape)) || [];
  return {
    mayContinue(shape, checkedLength) {
      const prefixLength = 2 ** Math.floor(Math.log2(shape.length));
      return prefixLength <= checkedLength || prefixes.has(shape.slice(0, prefixLength));
    },
    findExact,
    findSimilar(shape) {
      if (shape.length < MIN_SIMILAR_WORD_LENGTH || shape.length > MAX_SIMILAR_LENGTH) return [];
      if (!edges.has(`^${shape.slice(0, 2)}`) && !edges.has(`${shape.slice(-2)}$`)) return [];
      const similar: (Pattern | undefined)[] = [];
      for (let index = 0; index <= shape.length; index++) {
        similar.push(
          patternByWildcard.get(replaceAt(shape, index, 1, '?')),
          patternByWildcard.get(replaceAt(shape, index, 0, '?')),
          findExact(replaceAt(shape, index, 1, '')).find(toleratesError),
        );
      }
      return similar.filter((pattern) => pattern !== undefined);
    },
  };
}
