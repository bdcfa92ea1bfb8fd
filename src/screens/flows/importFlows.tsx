import { ImportProgressOverlay } from '../../components/batch/ImportProgressOverlay';
import { showMenu, showMessage } from '../../components/overlay/dialogs';
import { pushOverlay } from '../../components/overlay/overlayStack';
import { askText } from '../../components/overlay/textPrompt';
import { assertBatchCapacity } from '../../engine/batch/batchRules';
import { parsePageRange } from '../../engine/batch/pageRange';
import { getText } from '../../i18n/getText';
import type { PickedFile } from '../../services/pickers/pickers';
import { selectDocuments } from '../../store/batch/batchStore';
import type { ImportOptions } from '../../store/batch/importActions';
import { FileUp, Images, Layers } from '../../theme/icons';
import { openBatch, prepareBatch } from './batchFlows';
import { describeError } from './errorMessages';
import type { FlowContext } from './useFlow';

function askPassword(fileName: string, isRetry: boolean): Promise<string | null> {
  return askText({
    title: getText('importing.passwordTitle'),
    message: getText('importing.passwordMessage', { fileName }),
    field: {
      label: getText('importing.password'),
      secureTextEntry: true,
      autoCapitalize: 'none',
      error: isRetry ? getText('importing.wrongPassword') : undefined,
    },
    confirmLabel: getText('common.open'),
    parseInput: (value) => ({ value }),
  });
}

function askPageIndexes(
  fileName: string,
  pageCount: number,
  count: number,
): Promise<number[] | null> {
  return askText<number[]>({
    title: getText('importing.rangeTitle'),
    message: getText('importing.rangeMessage', { fileName, pageCount, count }),
    field: {
      label: getText('importing.rangeLabel'),
      defaultValue: count > 1 ? `1-${count}` : '1',
      keyboardType: 'numbers-and-punctuation',
    },
    confirmLabel: getText('home.import'),
    parseInput(text) {
      const result = parsePageRange(text, pageCount, count);
      return 'error' in result
        ? { error: getText(`importing.rangeErrors.${result.error}`, { pageCount, count }) }
        : { value: result.pageIndexes };
    },
  });
}

async function importPickedFiles(
  context: FlowContext,
  files: PickedFile[],
  flags: Pick<ImportOptions, 'isSample' | 'isOneDocument'> = {},
): Promise<void> {
  const removeOverlay = pushOverlay(<ImportProgressOverlay />);
  const options = {
    ...flags,
    defaultTitle: getText('importing.photoTitle'),
    askPassword,
    askPageIndexes,
  };
  const countDocuments = (): number => selectDocuments(context.stores.batch.getState()).length;
  const initialCount = countDocuments();
  const failures = await context.stores.batch
    .getState()
    .importFiles(files, options)
    .finally(removeOverlay);
  if (countDocuments() > initialCount) openBatch(context);
  if (failures.length === 0) return;
  await showMessage({
    title: getText('importing.failedTitle', { count: failures.length }),
    message: failures
      .map(({ fileName, error }) => `${fileName}\n${describeError(error)}`)
      .join('\n\n'),
  });
}

export async function importFiles(context: FlowContext): Promise<void> {
  const { pickers } = context.services;
  assertBatchCapacity(selectDocuments(context.stores.batch.getState()), {
    documentCount: 1,
    pageCount: 1,
  });
  await showMenu(getText('importing.sourceTitle'), [
    {
      icon: FileUp,
      title: getText('importing.fromFiles'),
      hint: getText('importing.fromFilesHint'),
      onSelect: async () => importPickedFiles(context, await pickers.pickFiles()),
    },
    {
      icon: Images,
      title: getText('importing.fromPhotos'),
      hint: getText('importing.fromPhotosHint'),
      onSelect: async () => importPickedFiles(context, await pickers.pickPhotos()),
    },
    {
      icon: Layers,
      title: getText('importing.photosAsPages'),
      hint: getText('importing.photosAsPagesHint'),
      onSelect: async () =>
        importPickedFiles(context, await pickers.pickPhotos(), { isOneDocument: true }),
    },
  ]);
}

export async function startImport(context: FlowContext): Promise<void> {
  if (await prepareBatch(context, 'document')) await importFiles(context);
}

export async function importSample(context: FlowContext): Promise<void> {
  if (!(await prepareBatch(context, 'document'))) return;
  const bytes = await context.services.readSampleDocument();
  const file = {
    name: getText('introduction.sampleTitle'),
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
  await importPickedFiles(context, [file], { isSample: true });
}
