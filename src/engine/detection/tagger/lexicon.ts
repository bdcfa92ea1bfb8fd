import type { InferenceRuntime } from '../../runtime/inference';

/**
 * An entry says what word lists and word vectors know of a word. Only the models read its bytes,
 * which training/entity/build_lexicon.py defines.
 */
export const LEXICON_ENTRY_LENGTH = 12;

/** Returns the entry of the word with `hash`. */
export type Lexicon = (hash: number) => Uint8Array | undefined;

/** FNV-1a, cut to 31 bits so that it fits an int32 tensor. */
export function hashWord(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash >>> 1;
}

/** `bytes` holds the sorted word hashes as little-endian uint32 values, then their entries. */
export function parseLexicon(bytes: Uint8Array): Lexicon {
  const wordCount = bytes.length / (Uint32Array.BYTES_PER_ELEMENT + LEXICON_ENTRY_LENGTH);
  const entriesOffset = wordCount * Uint32Array.BYTES_PER_ELEMENT;
  const hashes = new Uint32Array(new Uint8Array(bytes.subarray(0, entriesOffset)).buffer);
  return (hash) => {
    let low = 0;
    let high = wordCount - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (hashes[middle] < hash) low = middle + 1;
      else high = middle;
    }
    const offset = entriesOffset + low * LEXICON_ENTRY_LENGTH;
    return hashes[low] === hash ? bytes.subarray(offset, offset + LEXICON_ENTRY_LENGTH) : undefined;
  };
}

export async function loadLexicon(inference: InferenceRuntime): Promise<Lexicon> {
  return parseLexicon(await inference.readBundledData('lexicon.bin'));
}
