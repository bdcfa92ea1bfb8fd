import { showToast } from '../../components/overlay/toasts';
import { buildAnswerPdf } from '../../engine/export/answerPdf';
import { MAX_OUTGOING_CHARACTERS } from '../../engine/limits';
import { getText } from '../../i18n/getText';
import type { AnswerBlock, AskRoute } from '../../types/chat';
import { askLeakResolution } from './approvalFlows';
import { showError } from './errorMessages';
import { confirmOriginalAccess, ensureCopyAllowed, saveDocuments } from './outputFlows';
import { type FlowContext, runWithOverlay } from './useFlow';

/** Resolves to whether the previewed text may leave. Covering a hit changes it, so that stops. */
async function passLeakCheck({ stores }: FlowContext): Promise<boolean> {
  const { findLeaks, resolveLeaks, session: previewed } = stores.chat.getState();
  const leaks = findLeaks();
  if (leaks.length === 0) return true;
  const resolution = await askLeakResolution(leaks);
  if (!resolution) return false;
  resolveLeaks(resolution === 'cover');
  const outgoing = stores.chat.getState().session?.outgoing;
  const isUnchanged =
    outgoing?.text === previewed?.outgoing.text &&
    outgoing?.question === previewed?.outgoing.question;
  if (!isUnchanged) showToast(getText('chat.changed'));
  return isUnchanged;
}

export async function sendQuestion(context: FlowContext, route: AskRoute): Promise<void> {
  if (await passLeakCheck(context))
    context.stores.chat.getState().sendQuestion(route).catch(showError);
}

export async function copyOutgoingText(context: FlowContext): Promise<void> {
  if (!(await ensureCopyAllowed(context)) || !(await passLeakCheck(context))) return;
  await context.stores.chat.getState().copyOutgoingText();
  showToast(getText('exporting.copied'));
}

export async function pasteAnswer(context: FlowContext): Promise<void> {
  const { hasCopied, addPastedAnswer } = context.stores.chat.getState();
  if (!(await ensureCopyAllowed(context))) return;
  if (!hasCopied) return showToast(getText('chat.copyFirst'));
  const text = await context.services.system.readClipboard();
  if (!text.trim()) return showToast(getText('chat.clipboardEmpty'));
  if (text.length > MAX_OUTGOING_CHARACTERS) return showToast(getText('chat.pasteTooLong'));
  addPastedAnswer(text);
}

export async function saveChatDocuments(context: FlowContext): Promise<void> {
  const { getDocument } = context.stores.batch.getState();
  const documents = context.stores.chat.getState().session?.documents ?? [];
  await saveDocuments(
    context,
    documents.map(({ id }) => getDocument(id)),
  );
}

export async function exportAnswer(
  { services }: FlowContext,
  blocks: AnswerBlock[],
): Promise<void> {
  if (!(await confirmOriginalAccess('export'))) return;
  const bytes = await runWithOverlay('exporting.building', () =>
    buildAnswerPdf(services.engine, blocks),
  );
  await services.sharing.shareFile({ stem: 'answer', extension: 'pdf', bytes });
}
