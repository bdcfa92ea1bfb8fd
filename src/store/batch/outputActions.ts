import { isSourceUnchanged } from '../../engine/batch/batchRules';
import { burnInPage } from '../../engine/export/burnIn';
import { buildOriginalPdf, buildRedactedPdf } from '../../engine/export/documentExports';
import { convertToJpeg } from '../../engine/imaging/jpegRendering';
import { protectDocuments } from '../../engine/placeholders/protectDocuments';
import { TokenMap } from '../../engine/placeholders/tokenMap';
import { getMarkedText, requireAnalyzedPages } from '../../engine/redaction/coverage';
import type { Document, Page } from '../../types/document';
import type { SavedFile } from '../../types/savedFile';
import { getTaxFormPlan } from '../taxFormPlan';
import type { BatchContext } from './batchContext';

export type ProtectedDocument = Omit<SavedFile, 'summary'>;

export type OutputActions = {
  /** Throws unless every document is approved. Equal values share a placeholder across them. */
  protectApprovedDocuments(documentIds: string[]): ProtectedDocument[];
  buildRedactedPdf(document: ProtectedDocument, onPage?: () => void): Promise<Uint8Array>;
  buildOriginalPdf(documentId: string): Promise<Uint8Array>;
  buildPageJpeg(pageId: string): Promise<Uint8Array>;
  /** Returns the very JPEG that the document's redacted PDF would hold. */
  buildExportPreview(documentId: string, pageIndex: number): Promise<Uint8Array>;
  /** Records a save, unless the document's pages changed while it ran. */
  linkSavedFile(documentId: string, savedPages: Page[], savedFileId: string): void;
  unlinkSavedFile(savedFileId: string): void;
};

export function createOutputActions(context: BatchContext): OutputActions {
  const { engine, repository, getDocument } = context;

  function protectBatchDocuments(documents: Document[]): ProtectedDocument[] {
    const taxFormPlan = getTaxFormPlan(context.entitlementStore.getState());
    const pagesByDocument = documents.map((document) => requireAnalyzedPages(document.pages));
    const tokenMap = new TokenMap();
    const markedTexts = pagesByDocument.map((pages) =>
      pages.map((page) => getMarkedText(page, taxFormPlan)),
    );
    return protectDocuments(markedTexts, tokenMap).map((sections, index) => ({
      pages: pagesByDocument[index],
      sections,
      tokenEntries: tokenMap.getEntries(),
    }));
  }

  return {
    protectApprovedDocuments(documentIds) {
      const documents = documentIds.map(getDocument);
      const unapproved = documents.find((document) => document.status !== 'approved');
      if (unapproved) throw new Error(`Document "${unapproved.id}" is not approved`);
      return protectBatchDocuments(documents);
    },
    buildRedactedPdf: ({ pages, sections }, onPage) =>
      buildRedactedPdf(engine, pages, sections, (pageId) => {
        onPage?.();
        return repository.readImage(pageId);
      }),
    buildOriginalPdf(documentId) {
      const document = getDocument(documentId);
      return isSourceUnchanged(document)
        ? repository.readSource(documentId)
        : buildOriginalPdf(engine.skia, document.pages, repository.readImage);
    },
    buildPageJpeg: async (pageId) => convertToJpeg(engine.skia, await repository.readImage(pageId)),
    async buildExportPreview(documentId, pageIndex) {
      const [{ pages, sections }] = protectBatchDocuments([getDocument(documentId)]);
      const page = pages[pageIndex];
      return burnInPage(engine, await repository.readImage(page.id), page, sections[pageIndex]);
    },
    linkSavedFile: (documentId, savedPages, savedFileId) =>
      context.updateDocument(documentId, ({ pages }) =>
        pages === savedPages ? { savedFileId } : {},
      ),
    unlinkSavedFile(savedFileId) {
      const document = context.getDocuments().find((other) => other.savedFileId === savedFileId);
      if (document) context.updateDocument(document.id, () => ({ savedFileId: null }));
    },
  };
}
