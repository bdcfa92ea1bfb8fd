import { createStore } from 'zustand';
import type { PdfPageEvents } from './pdfPageConnection';

export type MountedPdfPage = { key: number; html: string; events: PdfPageEvents };

/** The page that `PdfWebView` shows. */
export const mountedPdfPage = createStore<{ page: MountedPdfPage | null }>(() => ({ page: null }));

let nextKey = 0;

export function mountPdfPage(html: string, events: PdfPageEvents): () => void {
  mountedPdfPage.setState({ page: { key: nextKey++, html, events } });
  return () => mountedPdfPage.setState({ page: null });
}
