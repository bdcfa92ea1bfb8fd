import { askConfirmation } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { formatByteCount } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import type { SpecialistChoice, SpecialistKind } from '../../types/specialist';
import type { SpecialistRelease } from '../../types/specialistModel';
import { type FlowContext, runWithOverlay } from './useFlow';

/** Resolves, once the user has answered, to whether the download has started. */
async function offerRelease({ stores }: FlowContext, release: SpecialistRelease): Promise<boolean> {
  const { models, startDownload } = stores.specialists.getState();
  const parameters = {
    name: getText(`specialists.names.${release.kind}`),
    size: formatByteCount(release.bytes),
  };
  const isConfirmed = await askConfirmation({
    title: getText('specialists.downloadTitle', parameters),
    message: getText(
      models[release.kind].wasCleared
        ? 'specialists.clearedMessage'
        : 'specialists.downloadMessage',
      parameters,
    ),
    confirmLabel: getText('specialists.download'),
  });
  if (isConfirmed) void startDownload(release);
  return isConfirmed;
}

export async function offerDownload(context: FlowContext, kind: SpecialistKind): Promise<boolean> {
  const release = await runWithOverlay('specialists.checking', () =>
    context.stores.specialists.getState().fetchRelease(kind),
  );
  return offerRelease(context, release);
}

/** Resolves to whether the model can be used now. If it cannot, the user is told why. */
export async function ensureSpecialist(
  context: FlowContext,
  kind: SpecialistKind,
): Promise<boolean> {
  const { findModelUri, models } = context.stores.specialists.getState();
  if (await findModelUri(kind)) return true;
  if (models[kind].target)
    showToast(
      getText('specialists.stillDownloading', { name: getText(`specialists.names.${kind}`) }),
    );
  else await offerDownload(context, kind);
  return false;
}

export async function selectSpecialist(
  context: FlowContext,
  specialist: SpecialistChoice,
): Promise<void> {
  const { findModelUri, models } = context.stores.specialists.getState();
  const isAbsent =
    specialist !== 'none' && !models[specialist].target && !(await findModelUri(specialist));
  if (isAbsent && !(await offerDownload(context, specialist))) return;
  context.stores.settings.getState().updateSettings({ specialist });
}

/** Cancels the unfinished download if there is one, and otherwise deletes the model. */
export async function removeSpecialist(
  { stores }: FlowContext,
  kind: SpecialistKind,
): Promise<void> {
  const { models, cancelDownload, deleteModel, findModelUri } = stores.specialists.getState();
  await (models[kind].target ? cancelDownload(kind) : deleteModel(kind));
  const { settings, updateSettings } = stores.settings.getState();
  if (settings.specialist === kind && !(await findModelUri(kind)))
    updateSettings({ specialist: 'none' });
}

export async function checkForUpdates(context: FlowContext): Promise<void> {
  const releases = await runWithOverlay(
    'specialists.checking',
    context.stores.specialists.getState().checkForUpdates,
  );
  if (releases.length === 0) showToast(getText('specialists.upToDate'));
  for (const release of releases) await offerRelease(context, release);
}
