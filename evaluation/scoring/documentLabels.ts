import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Box } from '../../src/types/geometry';

/** One page's ground truth, in the format that score_documents.py reads. */
export type PageLabels = {
  values: { type: string; text: string; boxes: Box[] }[];
  keep: { kind: 'word' | 'amount'; text: string; box: Box }[];
};

export type LabelledDocument = {
  file: string;
  domain: string;
  capture: string;
  specialist: string | null;
  pages: PageLabels[];
};

/** Returns the label of an ordinary word or an amount. Other words count neither way. */
export function labelKeptWord(text: string, box: Box): PageLabels['keep'] {
  if (/^[A-Za-z]{3,}[.,:;]?$/.test(text)) return [{ kind: 'word', text, box }];
  return /^\$?[\d,]+\.\d\d[.,]?$/.test(text) ? [{ kind: 'amount', text, box }] : [];
}

export async function writeLabelledDocument(
  directory: string,
  labels: LabelledDocument,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(path.join(directory, labels.file), bytes);
  const labelsPath = path.join(directory, `${path.parse(labels.file).name}.json`);
  await writeFile(labelsPath, JSON.stringify(labels));
}
