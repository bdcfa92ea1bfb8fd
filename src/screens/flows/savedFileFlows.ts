import { askConfirmation } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { createLeakFinder } from '../../engine/placeholders/leakCheck';
import { joinSections } from '../../engine/placeholders/protectText';
import { getMarkedText } from '../../engine/redaction/coverage';
import { getText } from '../../i18n/getText';
import type { SavedFile, SavedPdfKind } from '../../types/savedFile';
import { askLeakResolution } from './approvalFlows';
import { prepareBatch } from './batchFlows';
import { confirmOriginalAccess, ensureCopyAllowed } from './outputFlows';
import { type FlowContext, runWithOverlay } from './useFlow';

export async function reviseFile(context: FlowContext, file: SavedFile): Promise<void> {
  if (!(await prepareBatch(context, 'document'))) return;
  const documentId = await runWithOverlay('files.opening', () =>
    context.stores.savedFiles.getState().reviseFile(file),
  );
  context.navigation.navigate('Review', { documentId });
  showToast(getText('files.revising'));
}

/**
 * The file passed the leak check when it was saved, but the always-cover list can have grown.
 * Covering a hit opens a revision, since a saved file is never changed.
 */
async function checkForLeaks(context: FlowContext, file: SavedFile): Promise<boolean> {
  const findLeaks = createLeakFinder(context.stores.valueLists.getState().lists.alwaysCover);
  const leaks = file.pages.flatMap((page) => findLeaks(getMarkedText(page)));
  if (leaks.length === 0) return true;
  const resolution = await askLeakResolution(leaks);
  if (resolution === 'cover') await reviseFile(context, file);
  return resolution === 'keep';
}

function readPdf(
  { stores }: FlowContext,
  file: SavedFile,
  kind: SavedPdfKind,
): Promise<Uint8Array> {
  return runWithOverlay('exporting.building', () =>
    stores.savedFiles.getState().readPdf(file.summary.id, kind),
  );
}

export async function exportSavedFile(
  context: FlowContext,
  file: SavedFile,
  kind: SavedPdfKind,
): Promise<void> {
  const mayExport =
    kind === 'original' ? confirmOriginalAccess('export') : checkForLeaks(context, file);
  if (!(await mayExport)) return;
  const bytes = await readPdf(context, file, kind);
  await context.services.sharing.shareFile({ stem: kind, extension: 'pdf', bytes });
}

export async function printSavedFile(context: FlowContext, file: SavedFile): Promise<void> {
  if (!(await checkForLeaks(context, file))) return;
  await context.services.sharing.printPdf(await readPdf(context, file, 'redacted'));
}

export async function copySavedText(context: FlowContext, file: SavedFile): Promise<void> {
  if (!(await ensureCopyAllowed(context)) || !(await checkForLeaks(context, file))) return;
  await context.services.system.writeClipboard(joinSections(file.sections));
  showToast(getText('exporting.copied'));
}

export async function askAboutFiles(
  { stores, navigation }: FlowContext,
  fileIds: string[],
): Promise<void> {
  await runWithOverlay('files.opening', async () => {
    const files: SavedFile[] = [];
    for (const id of fileIds) files.push(await stores.savedFiles.getState().loadFile(id));
    stores.chat.getState().startChat(
      files.map(({ summary, pages }) => ({ ...summary, pages })),
      'files',
    );
  });
  navigation.navigate('Ask');
}

/** Resolves to whether the files were deleted. */
export async function deleteFiles({ stores }: FlowContext, fileIds: string[]): Promise<boolean> {
  const isConfirmed = await askConfirmation({
    title: getText('files.deleteTitle', { count: fileIds.length }),
    message: getText('files.deleteMessage'),
    confirmLabel: getText('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) await stores.savedFiles.getState().deleteFiles(fileIds);
  return isConfirmed;
}
