import { getAnalyzedPages, isReviewable } from '../../engine/batch/batchRules';
import { createUpdateEdit, invertEdit } from '../../engine/redaction/detectionEdit';
import {
  type CoverTarget,
  createCoverEdit,
  createDeleteEdit,
  createMoveEdit,
  createTypeEdit,
} from '../../engine/review/manualCover';
import { findListedDetections } from '../../engine/review/valueLists';
import type { Detection, DetectionEdit, DetectionType, PrivateValue } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { Box } from '../../types/geometry';
import type { BatchContext, EditHistory } from './batchContext';
import { applyBatchEdit, findUncoveredValues } from './batchDetections';

/** `documentId` names the document under review, whose undo history records the edit. */
export type ReviewActions = {
  setRedacted(documentId: string, detections: Detection[], redacted: boolean): void;
  /** Returns the new detections: first those of `targets`, then their repeats. */
  addCovers(documentId: string, targets: CoverTarget[]): Detection[];
  moveCover(documentId: string, detection: Detection, box: Box): void;
  deleteCover(documentId: string, detection: Detection): void;
  changeCoverType(documentId: string, detection: Detection, type: DetectionType): void;
  undoEdit(documentId: string): void;
  redoEdit(documentId: string): void;
  /** Covers a new always-cover value in the whole batch, also where it was shown. */
  coverListedValue(value: PrivateValue): void;
  /** The leak check. Each hit is a detection that is not yet in its document. */
  findLeaks(documentIds: string[]): Detection[];
  resolveLeaks(leaks: Detection[], redacted: boolean): void;
  /** Returns `false` when the free allowance blocks it. */
  approveDocument(documentId: string): boolean;
};

export function createReviewActions(context: BatchContext): ReviewActions {
  const { createId, getDocument } = context;
  const getPages = (): AnalyzedPage[] => getAnalyzedPages(context.getDocuments());

  function getHistory(documentId: string): EditHistory {
    return context.getState().historyByDocumentId[documentId] ?? { undoStack: [], redoStack: [] };
  }

  function commitEdit(documentId: string, edit: DetectionEdit, history: EditHistory): void {
    applyBatchEdit(context, edit, documentId);
    const { historyByDocumentId } = context.getState();
    context.setState({ historyByDocumentId: { ...historyByDocumentId, [documentId]: history } });
  }

  function recordEdit(documentId: string, edit: DetectionEdit): void {
    if (edit.added.length + edit.removed.length === 0) return;
    const undoStack = [...getHistory(documentId).undoStack, edit];
    commitEdit(documentId, edit, { undoStack, redoStack: [] });
  }

  return {
    setRedacted: (documentId, detections, redacted) =>
      recordEdit(documentId, createUpdateEdit(detections, { redacted })),
    addCovers(documentId, targets) {
      const edit = createCoverEdit(getPages(), targets, createId);
      recordEdit(documentId, edit);
      return edit.added;
    },
    moveCover: (documentId, detection, box) =>
      recordEdit(documentId, createMoveEdit(getPages(), detection, box, createId)),
    deleteCover: (documentId, detection) =>
      recordEdit(documentId, createDeleteEdit(getPages(), detection)),
    changeCoverType: (documentId, detection, type) =>
      recordEdit(documentId, createTypeEdit(getPages(), detection, type)),
    undoEdit(documentId) {
      const { undoStack, redoStack } = getHistory(documentId);
      const edit = undoStack.at(-1);
      if (!edit) return;
      const history = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] };
      commitEdit(documentId, invertEdit(edit), history);
    },
    redoEdit(documentId) {
      const { undoStack, redoStack } = getHistory(documentId);
      const edit = redoStack.at(-1);
      if (!edit) return;
      const history = { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) };
      commitEdit(documentId, edit, history);
    },
    coverListedValue(value) {
      const shown = findListedDetections(getPages(), [value]).filter(({ redacted }) => !redacted);
      const { added } = findUncoveredValues(context, getPages());
      applyBatchEdit(context, createUpdateEdit([...shown, ...added], { redacted: true }));
    },
    findLeaks(documentIds) {
      const { added } = findUncoveredValues(
        context,
        getAnalyzedPages(documentIds.map(getDocument)),
      );
      return added.filter((detection) => detection.redacted);
    },
    resolveLeaks(leaks, redacted) {
      for (const { id, pages } of context.getDocuments()) {
        const documentLeaks = leaks.filter((leak) => pages.some((page) => page.id === leak.pageId));
        recordEdit(id, {
          removed: [],
          added: documentLeaks.map((leak) => ({ ...leak, redacted })),
        });
      }
    },
    approveDocument(documentId) {
      const document = getDocument(documentId);
      if (!isReviewable(document)) {
        throw new Error(`A document with status "${document.status}" cannot be approved`);
      }
      const mustCount = document.countedAt === null && !document.isSample;
      if (mustCount && !context.entitlementStore.getState().countDocument(documentId)) return false;
      const countedAt = mustCount ? new Date().toISOString() : document.countedAt;
      context.updateDocument(documentId, () => ({ status: 'approved', countedAt }));
      return true;
    },
  };
}
