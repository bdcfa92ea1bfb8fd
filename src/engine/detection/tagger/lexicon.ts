import type { InferenceRuntime } from '../../runtime/inference';
import { createLazyLoader } from '../../runtime/lazyLoader';

/**
 * An entry says what word lists and word vectors know of a word. Its bytes are defined by
 * training/entity/build_lexicon.py.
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

const NAME_BYTE_INDEX = 2;
const WORD_LIST_BYTE_INDEX = 3;
export const WordList = { Dictionary: 1, Drugs: 4 } as const;
export type WordList = (typeof WordList)[keyof typeof WordList];
/** Fewer than about 100 births for a given name, and a rank beyond about 18,000 for a surname. */
const MAX_RARE_NAME_CODE = 2;

/** Whether `key` is in `wordList` and hardly anyone has it as a name. */
export function isUnlikelyName(lexicon: Lexicon, key: string, wordList: WordList): boolean {
  const entry = lexicon(hashWord(key));
  if (!entry || !(entry[WORD_LIST_BYTE_INDEX] & wordList)) return false;
  const [givenNameCode, surnameCode] = [entry[NAME_BYTE_INDEX] & 0xf, entry[NAME_BYTE_INDEX] >> 4];
  return Math.max(givenNameCode, surnameCode) <= MAX_RARE_NAME_CODE;
}

/** `bytes` holds the sorted word hashes as little-endian uint32 values, then their entries. */
export function parseLexicon(bytes: Uint8Array): Lexicon {
  const wordCount = bytes.length / (Uint32Array.BYTES_PER_ELEMENT + LEXICON_ENTRY_LENGTH);
  const entriesOffset = wordCount * Uint32Array.BYTES_PER_ELEMENT;
  const hashes = new Uint32Array(bytes.buffer, bytes.byteOffset, wordCount);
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

const loadersByRuntime = new WeakMap<InferenceRuntime, () => Promise<Lexicon>>();

/** The entity model and the specialists of one runtime share one copy. */
export function loadLexicon(inference: InferenceRuntime): Promise<Lexicon> {
  const load =
    loadersByRuntime.get(inference) ??
    createLazyLoader(() => inference.readBundledData('lexicon.bin').then(parseLexicon));
  loadersByRuntime.set(inference, load);
  return load();
}
