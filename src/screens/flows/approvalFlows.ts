import { askChoice, askConfirmation, showMessage } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { isReviewable } from '../../engine/batch/batchRules';
import { requireAnalyzedPages } from '../../engine/redaction/coverage';
import { hasReadableText } from '../../engine/review/readability';
import { getText } from '../../i18n/getText';
import type { PrivateValue } from '../../types/detection';
import type { Document } from '../../types/document';
import type { FlowContext } from './useFlow';

const MAX_LISTED_LEAK_COUNT = 8;

async function confirmUnreadablePages(
  { navigation }: FlowContext,
  document: Document,
): Promise<boolean> {
  const pageNumbers = requireAnalyzedPages(document.pages).flatMap((page, index) =>
    hasReadableText(page) ? [] : [index + 1],
  );
  if (pageNumbers.length === 0) return true;
  const count = pageNumbers.length;
  const choice = await askChoice({
    title: getText('approval.unreadableTitle', { count, numbers: pageNumbers.join(', ') }),
    message: getText('approval.unreadableMessage', { title: document.title }),
    choices: [
      { value: 'show', label: getText('approval.showPage', { number: pageNumbers[0] }) },
      { value: 'approve', label: getText('approval.checked'), variant: 'secondary' },
    ],
  });
  if (choice === 'show') {
    navigation.navigate(
      'Review',
      { documentId: document.id, pageIndex: pageNumbers[0] - 1 },
      { pop: true },
    );
  }
  return choice === 'approve';
}

/** Resolves to whether the document is approved. Opens Plans when the allowance is used. */
export async function approveDocument(context: FlowContext, document: Document): Promise<boolean> {
  if (!(await confirmUnreadablePages(context, document))) return false;
  const isApproved = context.stores.batch.getState().approveDocument(document.id);
  if (!isApproved) {
    showToast(getText('approval.allowanceUsed'));
    context.navigation.navigate('Plans');
  }
  return isApproved;
}

export function askLeakResolution(leaks: PrivateValue[]): Promise<'cover' | 'keep' | null> {
  const lines = [...new Set(leaks.map((leak) => `• ${leak.value}`))];
  const listedLines =
    lines.length > MAX_LISTED_LEAK_COUNT ? [...lines.slice(0, MAX_LISTED_LEAK_COUNT), '…'] : lines;
  return askChoice({
    title: getText('approval.leakTitle'),
    message: getText('approval.leakMessage', { values: listedLines.join('\n') }),
    choices: [
      { value: 'cover', label: getText('approval.coverIt') },
      { value: 'keep', label: getText('approval.keepVisible'), variant: 'secondary' },
    ],
  });
}

async function resolveLeaks({ stores }: FlowContext, documentIds: string[]): Promise<boolean> {
  const batch = stores.batch.getState();
  // Covering a misread variant of a value can bring further variants to light.
  for (
    let leaks = batch.findLeaks(documentIds);
    leaks.length > 0;
    leaks = batch.findLeaks(documentIds)
  ) {
    const resolution = await askLeakResolution(leaks);
    if (!resolution) return false;
    batch.resolveLeaks(leaks, resolution === 'cover');
  }
  return true;
}

export function listTitles(documents: Document[]): string {
  return documents.map((document) => `• ${document.title}`).join('\n');
}

/**
 * The gate before Save, export, print, copy and Ask AI. Resolves to whether every one of
 * `documents` is approved and has passed the leak check.
 */
export async function ensureApproved(
  context: FlowContext,
  documents: Document[],
): Promise<boolean> {
  const unfinished = documents.filter((document) => !isReviewable(document));
  if (unfinished.length > 0) {
    await showMessage({
      title: getText('approval.unfinishedTitle'),
      message: getText('approval.unfinishedMessage', { titles: listTitles(unfinished) }),
    });
    return false;
  }
  const unapproved = documents.filter((document) => document.status !== 'approved');
  if (unapproved.length > 0) {
    const isConfirmed = await askConfirmation({
      title: getText('approval.approveFirstTitle'),
      message: getText('approval.approveFirstMessage', { titles: listTitles(unapproved) }),
      confirmLabel: getText('approval.approveAndContinue'),
    });
    if (!isConfirmed) return false;
  }
  for (const document of unapproved) if (!(await approveDocument(context, document))) return false;
  return resolveLeaks(
    context,
    documents.map(({ id }) => id),
  );
}
