import { readFile } from 'node:fs/promises';

/** Offsets are UTF-16 code units. */
type LabelledSpan = { start: number; end: number; type: string; category?: string };

export type TextRecord = { id: unknown; text: string; spans?: LabelledSpan[] };

function parseRecord(line: string, location: string): TextRecord {
  let record: Partial<TextRecord> | null;
  try {
    record = JSON.parse(line);
  } catch {
    throw new Error(`${location} is not valid JSON`);
  }
  if (record?.id === undefined || typeof record.text !== 'string') {
    throw new Error(`${location} needs an "id" and a string "text"`);
  }
  return { id: record.id, text: record.text, spans: record.spans };
}

/** Reads a UTF-8 JSON Lines file. */
export async function readTextRecords(filePath: string): Promise<TextRecord[]> {
  const lines = new TextDecoder().decode(await readFile(filePath)).split(/\r\n?|\n/);
  return lines.flatMap((line, index) =>
    line.trim() ? parseRecord(line, `Line ${index + 1} of ${filePath}`) : [],
  );
}
