import { useState } from 'react';
import { isReviewable } from '../../engine/batch/batchRules';
import { requireAnalyzedPages } from '../../engine/redaction/coverage';
import { useApp, useDocument } from '../../store/hooks';
import type { AnalyzedPage, Document } from '../../types/document';

/** Falls back to the document as it was opened, since a closing screen can outlive its batch. */
export function useReviewedDocument(documentId: string): {
  document: Document;
  pages: AnalyzedPage[];
} {
  const batchStore = useApp().stores.batch;
  const [openedDocument] = useState(() => batchStore.getState().getDocument(documentId));
  const currentDocument = useDocument(documentId);
  const document =
    currentDocument && isReviewable(currentDocument) ? currentDocument : openedDocument;
  return { document, pages: requireAnalyzedPages(document.pages) };
}
