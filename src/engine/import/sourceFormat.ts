import { readLatin1 } from './byteReading';
import type { SourceFormat } from './importer';

/** PDF viewers accept up to this many bytes before the signature. */
const HEADER_LENGTH = 1024;

const SIGNATURES: [SourceFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(?:.{4}){0,8}he[iv][cxms]/s],
  // A ZIP archive may hold an uncompressed PDF near its start.
  ['pdf', /^(?!PK).*%PDF-/s],
];

export function detectSourceFormat(bytes: Uint8Array): SourceFormat | undefined {
  const header = readLatin1(bytes, 0, HEADER_LENGTH);
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}
