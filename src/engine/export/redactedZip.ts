import { mergeUint8Arrays } from '@cantoo/pdf-lib';
import { Zip, ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../runtime/scheduling';

/** The checksum is computed in JavaScript, so the UI gets a turn after each chunk. */
const CHUNK_BYTES = 2 ** 19;

/** Entry names are neutral. The PDFs are stored uncompressed, since they consist of JPEGs. */
export async function buildRedactedZip(pdfs: Uint8Array[]): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, pdf] of pdfs.entries()) {
    const entry = new ZipPassThrough(`redacted-${index + 1}.pdf`);
    zip.add(entry);
    for (let start = 0; start < pdf.length; start += CHUNK_BYTES) {
      await yieldToEventLoop();
      const end = start + CHUNK_BYTES;
      entry.push(pdf.subarray(start, end), end >= pdf.length);
    }
  }
  zip.end();
  return mergeUint8Arrays(chunks);
}
