/**
 * Usage: tsx exportFeatures.ts LEXICON.bin RECORDS.jsonl OUTPUT_PREFIX
 *
 * Encodes tagged records with the app's own tokenizer, layout analysis and features. It writes int32
 * tables: `.forms` (distinct forms), `.tokens` (all records in sequence) and `.labels` (each
 * token's index into the JSON list `.tags`, and whether a value starts there).
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { layoutPlainText } from '../../src/engine/detection/plainText';
import {
  encodeFeatures,
  FORM_FEATURE_COUNT,
  TOKEN_FEATURE_COUNT,
} from '../../src/engine/detection/tagger/features';
import { parseLexicon } from '../../src/engine/detection/tagger/lexicon';
import { cleanText } from '../../src/engine/detection/text/cleanText';
import { analyzeLayout } from '../../src/engine/detection/text/layout';
import type { Token } from '../../src/engine/detection/text/tokens';
import { findSpanIndex } from '../../src/engine/primitives/spans';

type TaggedSpan = { start: number; end: number; tag: string; isStart: boolean };

const FIRST_RANGE_COLUMN = 2;
const [lexiconPath, recordsPath, outputPrefix] = process.argv.slice(2);
const lexicon = parseLexicon(readFileSync(lexiconPath));
const tags = [''];
const formIndexes = new Map<string, number>();
const tables = {
  forms: [] as Int32Array[],
  tokens: [] as Int32Array[],
  labels: [] as Int32Array[],
};

function encodeLabels(tokens: Token[], spans: TaggedSpan[]): Int32Array {
  const labels = new Int32Array(tokens.length * 2);
  for (const { start, end, tag, isStart } of spans) {
    if (!tags.includes(tag)) tags.push(tag);
    for (let index = findSpanIndex(tokens, start); tokens[index]?.charStart < end; index++) {
      labels[index * 2] = tags.indexOf(tag);
      labels[index * 2 + 1] ||= Number(isStart);
    }
  }
  return labels;
}

let tokenOffset = 0;
for (const line of readFileSync(recordsPath, 'utf8').trimEnd().split('\n')) {
  const { text, spans }: { text: string; spans: TaggedSpan[] } = JSON.parse(line);
  if (cleanText(text).text.length !== text.length) continue;
  const layout = analyzeLayout(layoutPlainText(text));
  const { forms, tokens } = encodeFeatures(layout, lexicon, 0, layout.tokens.length);
  for (const [index, token] of layout.tokens.entries()) {
    const row = index * TOKEN_FEATURE_COUNT;
    const formIndex = formIndexes.get(token.text) ?? formIndexes.size;
    if (formIndex === formIndexes.size) {
      formIndexes.set(token.text, formIndex);
      const formOffset = tokens[row] * FORM_FEATURE_COUNT;
      tables.forms.push(forms.slice(formOffset, formOffset + FORM_FEATURE_COUNT));
    }
    tokens[row] = formIndex;
    for (let column = FIRST_RANGE_COLUMN; column < TOKEN_FEATURE_COUNT; column++) {
      tokens[row + column] += tokenOffset;
    }
  }
  tables.tokens.push(tokens);
  tables.labels.push(encodeLabels(layout.tokens, spans));
  tokenOffset += layout.tokens.length;
}

for (const [name, rows] of Object.entries(tables)) {
  writeFileSync(
    `${outputPrefix}.${name}`,
    Buffer.concat(rows.map((row) => Buffer.from(row.buffer))),
  );
}
writeFileSync(`${outputPrefix}.tags`, JSON.stringify(tags));
