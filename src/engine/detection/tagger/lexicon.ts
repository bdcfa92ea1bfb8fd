import type { InferenceRuntime } from '../../runtime/inference';

/** What word lists say of a word. Each field is a code from 0 to 15, and 0 means "not listed". */
export const LEXICON_FIELDS = [
  'lowerFrequency',
  'titleFrequency',
  'titleRatio',
  'upperRatio',
  'givenName',
  'surname',
  'wordLists',
  'wordClass',
] as const;

export const LEXICON_FIELD_BITS = 4;

/** Returns the fields of the word with `hash`, packed from the lowest bits up. */
export type Lexicon = (hash: number) => number;

/** FNV-1a, cut to 31 bits so that it fits an int32 tensor. */
export function hashWord(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash >>> 1;
}

/** `bytes` holds little-endian uint32 values: the sorted word hashes, then their packed fields. */
export function parseLexicon(bytes: Uint8Array): Lexicon {
  const table = new Uint32Array(new Uint8Array(bytes).buffer);
  const wordCount = table.length / 2;
  return (hash) => {
    let low = 0;
    let high = wordCount - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (table[middle] < hash) low = middle + 1;
      else high = middle;
    }
    return table[low] === hash ? table[wordCount + low] : 0;
  };
}

export async function loadLexicon(inference: InferenceRuntime): Promise<Lexicon> {
  return parseLexicon(await inference.readBundledData('lexicon.bin'));
}
