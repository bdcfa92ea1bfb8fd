import { getAnalyzedPages } from '../../engine/batch/batchRules';
import { normalizeValue } from '../../engine/detection/valueMatcher';
import { applyEdit } from '../../engine/redaction/detectionEdit';
import { getCoveredPageValues, propagateValues } from '../../engine/redaction/propagation';
import type { DetectionEdit } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { BatchContext } from './batchContext';

/**
 * Finds, on `pages`, the undetected occurrences of every value that is covered in the batch or is
 * on the always-cover list. One that equals a never-cover value is added as shown.
 */
export function findUncoveredValues(context: BatchContext, pages: AnalyzedPage[]): DetectionEdit {
  const { alwaysCover, neverCover } = context.valueListStore.getState().lists;
  const batchValues = getCoveredPageValues(getAnalyzedPages(context.getDocuments()));
  const edit = propagateValues(pages, [...batchValues, ...alwaysCover], context.createId);
  const shownValues = new Set(neverCover.map(normalizeValue));
  const added = edit.added.map((detection) => ({
    ...detection,
    redacted: !shownValues.has(normalizeValue(detection)),
  }));
  return { ...edit, added };
}

/** Applies `edit` across the batch, with a notice when it reaches another, approved document. */
export function applyBatchEdit(
  context: BatchContext,
  edit: DetectionEdit,
  originDocumentId?: string,
): void {
  const titles: string[] = [];
  const documents = context.getDocuments().map((document) => {
    const pages = document.pages.map((page) => applyEdit(page, edit));
    if (pages.every((page, index) => page === document.pages[index])) return document;
    if (document.status === 'approved' && document.id !== originDocumentId) {
      titles.push(document.title);
    }
    return { ...document, pages, savedFileId: null };
  });
  context.setDocuments(documents);
  if (titles.length > 0) context.onNotice({ kind: 'approvedDocumentChanged', titles });
}
