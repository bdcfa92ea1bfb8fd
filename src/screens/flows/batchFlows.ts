import { askChoice, askConfirmation } from '../../components/overlay/dialogs';
import { assertBatchCapacity, chooseSpecialist, countPages } from '../../engine/batch/batchRules';
import { joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { selectDocuments } from '../../store/batch/batchStore';
import type { Batch, BatchMode, Document } from '../../types/document';
import { listTitles } from './approvalFlows';
import { saveDocuments } from './outputFlows';
import { ensureSpecialist } from './specialistFlows';
import type { FlowContext } from './useFlow';

export function describeBatch({ mode, documents }: Batch): string {
  const count = countPages(documents);
  if (mode === 'receipt') return getText('receipts.count', { count });
  return joinDetails(
    getText('common.documentCount', { count: documents.length }),
    getText('common.pageCount', { count }),
  );
}

export function openBatch({ stores, navigation }: FlowContext): void {
  const name = stores.batch.getState().batch?.mode === 'receipt' ? 'Receipts' : 'Batch';
  navigation.navigate(name, undefined, { pop: true });
}

/** Resolves to whether the batch was discarded. */
export async function discardBatch(context: FlowContext): Promise<boolean> {
  const unsaved = selectDocuments(context.stores.batch.getState()).filter(
    (document) => document.status === 'approved' && !document.savedFileId,
  );
  const titles = listTitles(unsaved);
  const choice = await askChoice({
    title: getText('batch.discardTitle'),
    message:
      unsaved.length > 0
        ? getText('batch.discardUnsaved', { titles })
        : getText('batch.discardMessage'),
    choices: [
      unsaved.length > 0 && { value: 'save', label: getText('batch.saveAndDiscard') },
      { value: 'discard', label: getText('batch.discard'), variant: 'destructive' },
    ],
  });
  if (!choice) return false;
  if (choice === 'save' && !(await saveDocuments(context, unsaved))) return false;
  await context.stores.batch.getState().discardBatch();
  return true;
}

/** Resolves to whether a batch of `mode` is ready to be added to. */
export async function prepareBatch(context: FlowContext, mode: BatchMode): Promise<boolean> {
  const { batch, isUnreadable, startBatch } = context.stores.batch.getState();
  if (batch && batch.documents.length > 0) {
    const choice = await askChoice({
      title: getText('batch.inProgressTitle'),
      message: getText('batch.inProgressMessage', { summary: describeBatch(batch) }),
      choices: [
        { value: 'continue', label: getText('common.continue') },
        { value: 'discard', label: getText('batch.discard'), variant: 'secondary' },
      ],
    });
    if (choice === 'continue' && batch.mode === mode) return true;
    if (choice === 'continue') openBatch(context);
    if (choice !== 'discard' || !(await discardBatch(context))) return false;
  } else if (isUnreadable) {
    const isConfirmed = await askConfirmation({
      title: getText('batch.discardTitle'),
      message: getText('home.batchUnreadable'),
      confirmLabel: getText('batch.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
  }
  await startBatch(mode);
  return true;
}

export function openCapture({ stores, navigation }: FlowContext, documentId?: string): void {
  const addition = { documentCount: documentId ? 0 : 1, pageCount: 1 };
  assertBatchCapacity(selectDocuments(stores.batch.getState()), addition);
  navigation.navigate('Capture', { documentId });
}

export async function startCapture(context: FlowContext, mode: BatchMode): Promise<void> {
  if (!(await prepareBatch(context, mode))) return;
  // All receipts are pages of one document.
  const [firstDocument] = selectDocuments(context.stores.batch.getState());
  openCapture(context, mode === 'receipt' ? firstDocument?.id : undefined);
}

export async function redactDocuments(context: FlowContext, documents: Document[]): Promise<void> {
  const choice = context.stores.settings.getState().settings.specialist;
  for (const specialist of new Set(
    documents.map((document) => chooseSpecialist(document, choice)),
  )) {
    if (specialist !== 'none' && !(await ensureSpecialist(context, specialist))) return;
  }
  const documentIds = documents.map((document) => document.id);
  void context.stores.batch.getState().redactDocuments(documentIds, choice);
}
