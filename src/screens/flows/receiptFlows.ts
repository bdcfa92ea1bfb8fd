import { askChoice, askConfirmation } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { countPages } from '../../engine/batch/batchRules';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import { getText } from '../../i18n/getText';
import type { ExportFile } from '../../services/share/sharing';
import { selectDocuments } from '../../store/batch/batchStore';
import { confirmOriginalAccess } from './outputFlows';
import { runWithPageProgress } from './pageProgress';
import type { FlowContext } from './useFlow';

/** Receipts are originals, so a batch's first export shows the warning. */
async function confirmReceiptExport({ stores }: FlowContext): Promise<boolean> {
  if (stores.batch.getState().hasConfirmedReceiptExport) return true;
  const isConfirmed = await confirmOriginalAccess('export');
  if (isConfirmed) stores.batch.getState().confirmReceiptExport();
  return isConfirmed;
}

async function buildReceiptFile({ stores }: FlowContext, pageIndex: number): Promise<ExportFile> {
  const batch = stores.batch.getState();
  const bytes = await batch.buildPageJpeg(selectDocuments(batch)[0].pages[pageIndex].id);
  return { stem: `receipt-${pageIndex + 1}`, extension: 'jpg', bytes };
}

export async function shareReceipt(context: FlowContext, pageIndex: number): Promise<void> {
  if (!(await confirmReceiptExport(context))) return;
  await context.services.sharing.shareFile(await buildReceiptFile(context, pageIndex));
}

async function offerRemoval({ stores, navigation }: FlowContext, title: string): Promise<void> {
  const choice = await askChoice({
    title,
    message: getText('receipts.removeMessage'),
    choices: [{ value: 'remove', label: getText('receipts.remove') }],
    dismissLabel: getText('receipts.keep'),
  });
  if (!choice) return;
  await stores.batch.getState().discardBatch();
  navigation.goBack();
}

export async function saveReceipts(context: FlowContext, pageIndexes: number[]): Promise<void> {
  const { sharing, system } = context.services;
  if (!(await confirmReceiptExport(context))) return;
  if (!(await sharing.requestPhotoPermission())) {
    const opensSettings = await askConfirmation({
      title: getText('receipts.permissionTitle'),
      message: getText('receipts.permissionMessage'),
      confirmLabel: getText('common.openSettings'),
    });
    if (opensSettings) await system.openAppSettings();
    return;
  }
  await runWithPageProgress('receipts.saving', pageIndexes.length, async (onPage) => {
    for (const pageIndex of pageIndexes) {
      onPage();
      await sharing.saveToPhotos(await buildReceiptFile(context, pageIndex));
      await yieldToEventLoop();
    }
  });
  const message = getText('receipts.saved', { count: pageIndexes.length });
  if (pageIndexes.length < countPages(selectDocuments(context.stores.batch.getState())))
    showToast(message);
  else await offerRemoval(context, message);
}
