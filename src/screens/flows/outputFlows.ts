import { askConfirmation, showMenu, showMessage } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { countPages } from '../../engine/batch/batchRules';
import { buildRedactedZip } from '../../engine/export/redactedZip';
import { joinSections } from '../../engine/placeholders/protectText';
import { getText } from '../../i18n/getText';
import { Files, FileText } from '../../theme/icons';
import type { Document } from '../../types/document';
import { ensureApproved } from './approvalFlows';
import { runWithPageProgress } from './pageProgress';
import { type FlowContext, runWithOverlay } from './useFlow';

export function confirmOriginalAccess(action: 'open' | 'export'): Promise<boolean> {
  return askConfirmation({
    title: getText('exporting.originalTitle'),
    message: getText(`exporting.originalMessage.${action}`),
    confirmLabel: getText(`exporting.originalConfirm.${action}`),
    isDestructive: true,
  });
}

/** Resolves to whether the user has allowed copying, and explains the setting if not. */
export async function ensureCopyAllowed({ stores }: FlowContext): Promise<boolean> {
  if (stores.settings.getState().settings.allowCopy) return true;
  await showMessage({
    title: getText('exporting.copyOffTitle'),
    message: getText('exporting.copyOffMessage'),
  });
  return false;
}

function buildRedactedPdfs({ stores }: FlowContext, documents: Document[]): Promise<Uint8Array[]> {
  return runWithPageProgress('exporting.building', countPages(documents), async (onPage) => {
    const batch = stores.batch.getState();
    const pdfs: Uint8Array[] = [];
    for (const document of batch.protectApprovedDocuments(documents.map(({ id }) => id))) {
      pdfs.push(await batch.buildRedactedPdf(document, onPage));
    }
    return pdfs;
  });
}

export async function exportRedacted(context: FlowContext, documents: Document[]): Promise<void> {
  if (!(await ensureApproved(context, documents))) return;
  const pdfs = await buildRedactedPdfs(context, documents);
  await context.services.sharing.shareFile(
    pdfs.length === 1
      ? { stem: 'redacted', extension: 'pdf', bytes: pdfs[0] }
      : {
          stem: 'redacted',
          extension: 'zip',
          bytes: await runWithOverlay('exporting.building', () => buildRedactedZip(pdfs)),
        },
  );
}

export async function printRedacted(context: FlowContext, document: Document): Promise<void> {
  if (!(await ensureApproved(context, [document]))) return;
  const [pdf] = await buildRedactedPdfs(context, [document]);
  await context.services.sharing.printPdf(pdf);
}

export async function exportOriginals(
  { stores, services }: FlowContext,
  documents: Document[],
): Promise<void> {
  if (!(await confirmOriginalAccess('export'))) return;
  async function shareOriginal(index: number): Promise<void> {
    const bytes = await runWithOverlay('exporting.building', () =>
      stores.batch.getState().buildOriginalPdf(documents[index].id),
    );
    await services.sharing.shareFile({ stem: `original-${index + 1}`, extension: 'pdf', bytes });
  }
  async function shareAllOriginals(): Promise<void> {
    for (const index of documents.keys()) await shareOriginal(index);
  }
  if (documents.length === 1) return shareAllOriginals();
  await showMenu(getText('exporting.originals'), [
    {
      icon: Files,
      title: getText('exporting.allOriginals'),
      hint: getText('exporting.allOriginalsHint'),
      onSelect: shareAllOriginals,
    },
    ...documents.map(({ title }, index) => ({
      icon: FileText,
      title,
      onSelect: () => shareOriginal(index),
    })),
  ]);
}

/** Resolves to whether every document is now in Files. */
export async function saveDocuments(context: FlowContext, documents: Document[]): Promise<boolean> {
  if (!(await ensureApproved(context, documents))) return false;
  const { saveDocument } = context.stores.savedFiles.getState();
  await runWithPageProgress('exporting.saving', countPages(documents), async (onPage) => {
    for (const { id } of documents) await saveDocument(id, onPage);
  });
  showToast(getText('exporting.saved'));
  return true;
}

export async function copyProtectedText(context: FlowContext, document: Document): Promise<void> {
  if (!(await ensureCopyAllowed(context)) || !(await ensureApproved(context, [document]))) return;
  const [{ sections }] = context.stores.batch.getState().protectApprovedDocuments([document.id]);
  await context.services.system.writeClipboard(joinSections(sections));
  showToast(getText('exporting.copied'));
}

export async function askAboutDocuments(
  context: FlowContext,
  documents: Document[],
): Promise<void> {
  if (!(await ensureApproved(context, documents))) return;
  const { getDocument } = context.stores.batch.getState();
  context.stores.chat.getState().startChat(
    documents.map(({ id }) => getDocument(id)),
    'batch',
  );
  context.navigation.navigate('Ask');
}
