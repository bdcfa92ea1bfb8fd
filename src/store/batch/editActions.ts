import {
  assertBatchCapacity,
  createDocument,
  insertItem,
  moveItem,
  replacePages,
} from '../../engine/batch/batchRules';
import { rotatePageClockwise } from '../../engine/imaging/jpegRendering';
import { keepPhysicalScale } from '../../engine/imaging/physicalScale';
import type { PageAdjustments } from '../../engine/imaging/scanner';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import type { Page } from '../../types/document';
import type { PageImage } from '../../types/page';
import type { BatchContext } from './batchContext';

/** A deleted item's encrypted files stay until the next launch, or until the batch is discarded. */
export type UndoDeletion = () => void;

/** Each action that adds something throws a `BatchLimitError` past a limit. */
export type EditActions = {
  /** Resolves to the new document's id. */
  addDocument(title: string, image: PageImage): Promise<string>;
  addPage(documentId: string, image: PageImage): Promise<void>;
  readPage(page: Page): Promise<PageImage>;
  adjustPage(documentId: string, pageIndex: number, adjustments: PageAdjustments): Promise<void>;
  rotatePages(documentId: string, pages: Page[]): Promise<void>;
  renameDocument(documentId: string, title: string): void;
  moveDocument(fromIndex: number, toIndex: number): void;
  movePage(documentId: string, fromIndex: number, toIndex: number): void;
  deleteDocument(documentId: string): UndoDeletion;
  /** Deleting a document's only page deletes the document. */
  deletePage(documentId: string, pageIndex: number): UndoDeletion;
};

export function createEditActions(
  context: BatchContext,
  cancelRedaction: (documentIds: string[]) => void,
): EditActions {
  const { repository, getDocuments, getDocument, setDocuments, updateDocument } = context;

  function updatePages(documentId: string, update: (pages: Page[]) => Page[]): void {
    updateDocument(documentId, (document) => replacePages(document, update(document.pages)));
  }

  /** An undo does nothing once its batch is discarded, since the files are gone. */
  function bindToBatch(undo: UndoDeletion): UndoDeletion {
    const batchId = context.getState().batch?.id;
    return () => {
      if (context.getState().batch?.id === batchId) undo();
    };
  }

  async function replacePage(documentId: string, pageId: string, image: PageImage): Promise<void> {
    const newPage = await context.storePage(image);
    updatePages(documentId, (pages) => pages.map((page) => (page.id === pageId ? newPage : page)));
  }

  function deleteDocument(documentId: string): UndoDeletion {
    cancelRedaction([documentId]);
    const document = getDocument(documentId);
    const index = getDocuments().indexOf(document);
    setDocuments(getDocuments().filter((other) => other !== document));
    return bindToBatch(() => {
      assertBatchCapacity(getDocuments(), { documentCount: 1, pageCount: document.pages.length });
      setDocuments(insertItem(getDocuments(), index, document));
    });
  }

  return {
    deleteDocument,
    readPage: (page) => repository.readPage(page),
    async addDocument(title, image) {
      assertBatchCapacity(getDocuments(), { documentCount: 1, pageCount: 1 });
      const document = createDocument(context.createId(), title, [await context.storePage(image)]);
      setDocuments([...getDocuments(), document]);
      return document.id;
    },
    async addPage(documentId, image) {
      assertBatchCapacity(getDocuments(), { documentCount: 0, pageCount: 1 });
      const page = await context.storePage(image);
      updatePages(documentId, (pages) => [...pages, page]);
    },
    async adjustPage(documentId, pageIndex, adjustments) {
      const page = getDocument(documentId).pages[pageIndex];
      const image = await context.engine.scanner.renderPage(
        await repository.readImage(page.id),
        adjustments,
      );
      await replacePage(documentId, page.id, keepPhysicalScale(image, page, adjustments.corners));
    },
    async rotatePages(documentId, pages) {
      for (const page of pages) {
        await yieldToEventLoop();
        const image = rotatePageClockwise(context.engine.skia, await repository.readPage(page));
        await replacePage(documentId, page.id, image);
      }
    },
    renameDocument: (documentId, title) =>
      updateDocument(documentId, () => ({ title, savedFileId: null })),
    moveDocument: (fromIndex, toIndex) =>
      setDocuments(moveItem(getDocuments(), fromIndex, toIndex)),
    movePage: (documentId, fromIndex, toIndex) =>
      updatePages(documentId, (pages) => moveItem(pages, fromIndex, toIndex)),
    deletePage(documentId, pageIndex) {
      if (getDocument(documentId).pages.length === 1) return deleteDocument(documentId);
      const page = getDocument(documentId).pages[pageIndex];
      updatePages(documentId, (pages) => pages.filter((other) => other !== page));
      return bindToBatch(() => {
        assertBatchCapacity(getDocuments(), { documentCount: 0, pageCount: 1 });
        updatePages(documentId, (pages) => insertItem(pages, pageIndex, page));
      });
    },
  };
}
