import type { ImportErrorCode } from '../../engine/import/importer';
import type { PageImage } from '../../types/page';

/**
 * What the WebView's page does for the app. Messages are strings, so a file arrives in Base64
 * chunks through `appendChunk`, and the next `loadEngine` or `openDocument` consumes it.
 */
export type PdfPageMethods = {
  appendChunk(base64: string): Promise<void>;
  loadEngine(): Promise<void>;
  openDocument(password: string): Promise<{ documentId: number; pageCount: number }>;
  renderPage(
    documentId: number,
    pageIndex: number,
  ): Promise<Omit<PageImage, 'bytes'> & { base64: string }>;
  closeDocument(documentId: number): Promise<void>;
};

export type PdfRequest = { id: number; method: keyof PdfPageMethods; parameters: unknown[] };

export type PdfResponse =
  { id: number; result: unknown } | { id: number; error: { code?: ImportErrorCode; name: string } };
