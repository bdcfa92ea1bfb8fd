import type { PdfDocument, PdfRasterizer } from '../../engine/import/pdfRasterizer';
import { PdfPageConnection, type PdfPageEvents } from './pdfPageConnection';

export type PdfPageHost = {
  readAssets(): Promise<{ html: string; wasm: Uint8Array }>;
  mountPage(html: string, events: PdfPageEvents): () => void;
  fromByteArray(bytes: Uint8Array): string;
  toByteArray(base64: string): Uint8Array;
};

const CHUNK_BYTES = 1 << 20;
/** Long enough for the next file of one import to reuse the page. */
export const IDLE_TIMEOUT_MS = 10_000;

/** Runs PDFium in a hidden page, which exists only while PDFs are open, and shortly after. */
export function createWebViewRasterizer(host: PdfPageHost): PdfRasterizer {
  let current: { connection: PdfPageConnection; documentIds: Set<number> } | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let openingCount = 0;
  // Two files' chunks must not interleave.
  let openQueue: Promise<unknown> = Promise.resolve();

  async function sendFile(connection: PdfPageConnection, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      await connection.call('appendChunk', host.fromByteArray(chunk));
    }
  }

  async function connectToPage(): Promise<NonNullable<typeof current>> {
    if (current && !current.connection.isClosed) return current;
    const { html, wasm } = await host.readAssets();
    const connection = new PdfPageConnection((events) => host.mountPage(html, events));
    current = { connection, documentIds: new Set() };
    await sendFile(connection, wasm);
    await connection.call('loadEngine');
    return current;
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      if (openingCount > 0 || current?.documentIds.size !== 0) return;
      current.connection.close(new Error(`The PDF page was idle for ${IDLE_TIMEOUT_MS} ms`));
    }, IDLE_TIMEOUT_MS);
  }

  async function openDocument(bytes: Uint8Array, password: string): Promise<PdfDocument> {
    const { connection, documentIds } = await connectToPage();
    await sendFile(connection, bytes);
    const { documentId, pageCount } = await connection.call('openDocument', password);
    documentIds.add(documentId);
    return {
      pageCount,
      async renderPage(pageIndex) {
        const { base64, ...page } = await connection.call('renderPage', documentId, pageIndex);
        return { ...page, bytes: host.toByteArray(base64) };
      },
      async close() {
        documentIds.delete(documentId);
        restartIdleTimer();
        if (!connection.isClosed) await connection.call('closeDocument', documentId);
      },
    };
  }

  return {
    open(bytes, password = '') {
      openingCount++;
      const opening = openQueue.then(() => openDocument(bytes, password));
      openQueue = Promise.allSettled([opening]).then(() => {
        openingCount--;
        restartIdleTimer();
      });
      return opening;
    },
  };
}
