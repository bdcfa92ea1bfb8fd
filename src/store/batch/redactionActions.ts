import { chooseSpecialist, getAnalyzedPages, needsRedaction } from '../../engine/batch/batchRules';
import type { Specialist } from '../../engine/detection/specialist';
import { analyzePage } from '../../engine/redaction/analyzePage';
import { applyEdit, createUpdateEdit } from '../../engine/redaction/detectionEdit';
import { findListedDetections } from '../../engine/review/valueLists';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import type { AnalyzedPage, Page } from '../../types/document';
import type { SpecialistChoice } from '../../types/specialist';
import type { BatchContext } from './batchContext';
import { applyBatchEdit, findUncoveredValues } from './batchDetections';

export type RedactionActions = {
  /** Queues the documents, and resolves when each is in review, failed or canceled. */
  redactDocuments(documentIds: string[], choice: SpecialistChoice): Promise<void>;
  cancelRedaction(documentIds: string[]): void;
};

export function createRedactionActions(context: BatchContext): RedactionActions {
  const { engine, repository, getDocument, updateDocument } = context;
  const controllersByDocumentId = new Map<string, AbortController>();
  const specialistsByUri = new Map<string, Specialist>();
  let queue: Promise<void> = Promise.resolve();

  /** Rejects when the model is gone, so that no document is redacted without its specialist. */
  async function loadSpecialist(choice: SpecialistChoice): Promise<Specialist | undefined> {
    if (choice === 'none') return undefined;
    const uri = await context.specialistStore.getState().findModelUri(choice);
    if (!uri) throw new Error(`The model of specialist "${choice}" is not in the cache`);
    const specialist = specialistsByUri.get(uri) ?? (await engine.loadSpecialist(choice, uri));
    specialistsByUri.set(uri, specialist);
    return specialist;
  }

  /** Takes each next page from the current state, since pages can change in the meantime. */
  async function analyzeNewPages(
    documentId: string,
    signal: AbortSignal,
  ): Promise<Map<string, AnalyzedPage>> {
    const specialist = await loadSpecialist(getDocument(documentId).specialist);
    const pagesById = new Map<string, AnalyzedPage>();
    const isDone = (page: Page): boolean => page.analysis !== null || pagesById.has(page.id);
    for (;;) {
      const doneCount = getDocument(documentId).pages.filter(isDone).length;
      context.setState({ redactionProgress: { documentId, doneCount } });
      await yieldToEventLoop(signal);
      const nextPage = getDocument(documentId).pages.find((page) => !isDone(page));
      if (!nextPage) return pagesById;
      const image = await repository.readPage(nextPage);
      const page = await analyzePage({ ...engine, specialist }, nextPage.id, image, signal);
      await yieldToEventLoop(signal);
      await repository.writeAnalysis(page);
      pagesById.set(page.id, showNeverCoverValues(page));
    }
  }

  function showNeverCoverValues(page: AnalyzedPage): AnalyzedPage {
    const { neverCover } = context.valueListStore.getState().lists;
    return applyEdit(
      page,
      createUpdateEdit(findListedDetections([page], neverCover), { redacted: false }),
    );
  }

  async function redactDocument(documentId: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    try {
      const pagesById = await analyzeNewPages(documentId, signal);
      updateDocument(documentId, ({ pages }) => ({
        pages: pages.map((page) => pagesById.get(page.id) ?? page),
      }));
      const edit = findUncoveredValues(context, getAnalyzedPages(context.getDocuments()));
      applyBatchEdit(context, edit, documentId);
      updateDocument(documentId, () => ({ status: 'review' }));
    } catch {
      if (!signal.aborted) updateDocument(documentId, () => ({ status: 'failed' }));
    } finally {
      context.setState({ redactionProgress: null });
    }
  }

  return {
    redactDocuments(documentIds, choice) {
      for (const document of documentIds.map(getDocument).filter(needsRedaction)) {
        const controller = new AbortController();
        controllersByDocumentId.set(document.id, controller);
        const specialist = chooseSpecialist(document, choice);
        updateDocument(document.id, () => ({ status: 'redacting', specialist }));
        queue = queue.then(() => redactDocument(document.id, controller.signal));
      }
      return queue;
    },
    cancelRedaction(documentIds) {
      for (const documentId of documentIds) {
        if (getDocument(documentId).status !== 'redacting') continue;
        controllersByDocumentId.get(documentId)?.abort();
        updateDocument(documentId, () => ({ status: 'canceled' }));
      }
    },
  };
}
