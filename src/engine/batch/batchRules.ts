import type { AnalyzedPage, Document, DocumentStatus, Page } from '../../types/document';
import type { SpecialistChoice } from '../../types/specialist';
import { MAX_BATCH_DOCUMENTS, MAX_BATCH_PAGES } from '../limits';
import { isAnalyzedPage } from '../redaction/coverage';

export type BatchLimit = 'documents' | 'pages';

export class BatchLimitError extends Error {
  constructor(readonly limit: BatchLimit) {
    super(`The addition would exceed the batch's limit on ${limit}`);
  }
}

export function countPages(documents: Document[]): number {
  return documents.reduce((count, document) => count + document.pages.length, 0);
}

export function getAnalyzedPages(documents: Document[]): AnalyzedPage[] {
  return documents.flatMap((document) => document.pages).filter(isAnalyzedPage);
}

export function assertBatchCapacity(
  documents: Document[],
  addition: { documentCount: number; pageCount: number },
): void {
  if (documents.length + addition.documentCount > MAX_BATCH_DOCUMENTS) {
    throw new BatchLimitError('documents');
  }
  if (countPages(documents) + addition.pageCount > MAX_BATCH_PAGES) {
    throw new BatchLimitError('pages');
  }
}

export function createDocument(id: string, title: string, pages: Page[]): Document {
  return {
    id,
    title,
    pages,
    status: 'new',
    specialist: 'none',
    countedAt: null,
    sourcePageIds: null,
    savedFileId: null,
    isSample: false,
  };
}

export function isReviewable({ status }: Document): boolean {
  return status === 'review' || status === 'approved';
}

export function needsRedaction(document: Document): boolean {
  return !isReviewable(document) && document.status !== 'redacting';
}

/** All pages of a document are read with one specialist: that of its first redaction. */
export function chooseSpecialist(document: Document, choice: SpecialistChoice): SpecialistChoice {
  return document.pages.some(isAnalyzedPage) ? document.specialist : choice;
}

export function isSourceUnchanged({ pages, sourcePageIds }: Document): boolean {
  return pages.map((page) => page.id).join() === sourcePageIds?.join();
}

/** A new, rotated or cropped page revokes approval. Reordering or deleting pages keeps it. */
export function replacePages(document: Document, pages: Page[]): Document {
  const hasNewPage = pages.some((page) => !document.pages.some(({ id }) => id === page.id));
  const getStatus = (): DocumentStatus => {
    if (document.status === 'redacting') return 'redacting';
    if (!pages.every(isAnalyzedPage)) return 'new';
    return document.status === 'approved' && !hasNewPage ? 'approved' : 'review';
  };
  const isSample = document.isSample && pages.length <= document.pages.length;
  return { ...document, pages, status: getStatus(), savedFileId: null, isSample };
}

export function insertItem<T>(items: T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveItem<T>(items: T[], fromIndex: number, toIndex: number): T[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return insertItem(otherItems, toIndex, items[fromIndex]);
}
