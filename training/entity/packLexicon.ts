/** Usage: tsx packLexicon.ts ENTRIES.json LEXICON.bin */
import { readFileSync, writeFileSync } from 'node:fs';
import { hashWord } from '../../src/engine/detection/tagger/lexicon';
import { foldText } from '../../src/engine/detection/text/tokens';

const [entriesPath, lexiconPath] = process.argv.slice(2);
const entries: [string, number[]][] = JSON.parse(readFileSync(entriesPath, 'utf8'));

const entriesByHash = new Map<number, number[]>();
for (const [word, entry] of entries) {
  const key = foldText(word);
  const hash = hashWord(key);
  const other = entriesByHash.get(hash) ?? entry;
  // An accented spelling fills only the bytes that the plain spelling lacks.
  const [plain, accented] = key === word ? [entry, other] : [other, entry];
  entriesByHash.set(
    hash,
    plain.map((byte, index) => byte || accented[index]),
  );
}

const sorted = [...entriesByHash].sort(([first], [second]) => first - second);
const hashes = Uint32Array.from(sorted, ([hash]) => hash);
const rows = Buffer.from(sorted.flatMap(([, entry]) => entry));
writeFileSync(lexiconPath, Buffer.concat([Buffer.from(hashes.buffer), rows]));
