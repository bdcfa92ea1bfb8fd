/** Usage: tsx packLexicon.ts ENTRIES.json LEXICON.bin */
import { readFileSync, writeFileSync } from 'node:fs';
import {
  hashWord,
  LEXICON_FIELD_BITS,
  LEXICON_FIELDS,
} from '../../src/engine/detection/tagger/lexicon';
import { foldText } from '../../src/engine/detection/text/tokens';

type Entry = Partial<Record<(typeof LEXICON_FIELDS)[number], number>>;

const [entriesPath, lexiconPath] = process.argv.slice(2);
const entries: Record<string, Entry> = JSON.parse(readFileSync(entriesPath, 'utf8'));

const entriesByHash = new Map<number, Entry>();
for (const [word, entry] of Object.entries(entries)) {
  const key = foldText(word);
  const hash = hashWord(key);
  const other = entriesByHash.get(hash);
  // An accented spelling fills only the fields that the plain spelling lacks.
  entriesByHash.set(hash, key === word ? { ...other, ...entry } : { ...entry, ...other });
}

const sorted = [...entriesByHash].sort(([first], [second]) => first - second);
const packEntry = (entry: Entry) =>
  LEXICON_FIELDS.reduce(
    (packed, field, index) => packed | ((entry[field] ?? 0) << (index * LEXICON_FIELD_BITS)),
    0,
  );
const table = sorted.map(([hash]) => hash).concat(sorted.map(([, entry]) => packEntry(entry)));
writeFileSync(lexiconPath, Uint32Array.from(table));
