import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getFixturePath(name: string): string {
  return path.join(__dirname, '../fixtures/files', name);
}

export function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(getFixturePath(name)));
}
