import type { PickedFile } from '../src/services/pickers/pickers';
import { createAppRuntime } from '../src/store/appRuntime';
import { selectDocuments } from '../src/store/batch/batchStore';
import type { ImportOptions } from '../src/store/batch/importActions';
import type { Notice } from '../src/store/notices';
import { createFakeEngine } from './fakeEngine';
import { createTestServices, type TestServices } from './testServices';

const IMPORT_OPTIONS: ImportOptions = {
  defaultTitle: 'Photo',
  askPassword: async () => null,
  askPageIndexes: async () => null,
};

export type TestRuntime = Awaited<ReturnType<typeof launchRuntime>>;

/** Launches the stores without screens. Passing an earlier launch's services is a relaunch. */
export async function launchRuntime(existingServices?: TestServices) {
  const services = existingServices ?? createTestServices(await createFakeEngine());
  const notices: Notice[] = [];
  const runtime = createAppRuntime(services, (notice) => notices.push(notice));
  await runtime.initialize();
  const getBatch = runtime.stores.batch.getState;
  const getDocuments = () => selectDocuments(getBatch());
  const getDocumentIds = () => getDocuments().map(({ id }) => id);

  async function importFiles(files: PickedFile[], options: Partial<ImportOptions> = {}) {
    if (!getBatch().batch) await getBatch().startBatch('document');
    return getBatch().importFiles(files, { ...IMPORT_OPTIONS, ...options });
  }

  /** Resolves to the ids of all of the batch's documents. */
  async function redactFiles(...files: PickedFile[]) {
    await importFiles(files);
    await getBatch().redactDocuments(getDocumentIds(), 'none');
    return getDocumentIds();
  }

  /** Resolves to the saved file's id. */
  async function saveFile(file: PickedFile) {
    const documentId = (await redactFiles(file)).at(-1)!;
    getBatch().approveDocument(documentId);
    await runtime.stores.savedFiles.getState().saveDocument(documentId);
    return getBatch().getDocument(documentId).savedFileId!;
  }

  return {
    ...runtime,
    services,
    notices,
    getBatch,
    getDocuments,
    getDocumentIds,
    importFiles,
    redactFiles,
    saveFile,
  };
}
