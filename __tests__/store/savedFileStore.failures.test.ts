import { createTextFile, LETTER_FILE } from '../../test/fakeEngine';
import { launchRuntime } from '../../test/launchRuntime';
import { createMemoryFileStore } from '../../test/memoryStores';

/** Two files for each of the two pages, six files for the document, and one directory move. */
const SAVE_STEP_COUNT = 11;
const STEP_INDEXES = [...Array(SAVE_STEP_COUNT).keys()];

/** Fails a save at `failingStepIndex`. A failed write leaves half of its bytes. */
function failSaveStep(fileStore, failingStepIndex, isKill) {
  const { writeFile, moveDirectory, deletePath } = fileStore;
  let stepCount = 0;
  const isFailingStep = (path) =>
    path.startsWith('incomplete/') && stepCount++ === failingStepIndex;
  fileStore.writeFile = async (path, bytes) => {
    if (!isFailingStep(path)) return writeFile(path, bytes);
    await writeFile(path, bytes.slice(0, bytes.length / 2));
    throw new Error('Injected failure');
  };
  fileStore.moveDirectory = async (path, parentPath) => {
    if (isFailingStep(path)) throw new Error('Injected failure');
    return moveDirectory(path, parentPath);
  };
  // A killed process runs no clean-up.
  fileStore.deletePath = isKill ? async () => {} : deletePath;
}

function listSavedFileBytes({ fileStore }) {
  return [...fileStore.files].filter(([path]) => !path.startsWith('batch/'));
}

async function prepareSecondSave() {
  const app = await launchRuntime();
  await app.saveFile(LETTER_FILE);
  const [, documentId] = await app.redactFiles(createTextFile('Lease', 'Page one', 'Page two'));
  app.getBatch().approveDocument(documentId);
  return { ...app, saveLease: () => app.stores.savedFiles.getState().saveDocument(documentId) };
}

test.each(STEP_INDEXES)(
  'a full disk at step %i leaves the saved files as they were',
  async (stepIndex) => {
    const { services, saveLease } = await prepareSecondSave();
    const expected = listSavedFileBytes(services);
    failSaveStep(services.fileStore, stepIndex, false);

    await expect(saveLease()).rejects.toThrow('Injected failure');

    expect(listSavedFileBytes(services)).toEqual(expected);
  },
);

test.each(STEP_INDEXES)(
  'after a kill at step %i, a launch finds the saved files as they were',
  async (stepIndex) => {
    const { services, saveLease } = await prepareSecondSave();
    const expected = listSavedFileBytes(services);
    failSaveStep(services.fileStore, stepIndex, true);
    await expect(saveLease()).rejects.toThrow('Injected failure');

    await launchRuntime({
      ...services,
      fileStore: createMemoryFileStore(services.fileStore.files),
    });

    expect(listSavedFileBytes(services)).toEqual(expected);
  },
);

test('a save has no step after the tested ones', async () => {
  const { services, saveLease } = await prepareSecondSave();
  failSaveStep(services.fileStore, SAVE_STEP_COUNT, false);
  await saveLease();
  expect(await services.fileStore.listDirectory('files')).toHaveLength(2);
});

test('a failed save can be repeated', async () => {
  const { services, saveLease } = await prepareSecondSave();
  failSaveStep(services.fileStore, 3, false);
  await expect(saveLease()).rejects.toThrow('Injected failure');
  await saveLease();
  expect(await services.fileStore.listDirectory('files')).toHaveLength(2);
});
