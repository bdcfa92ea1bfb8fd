import { joinSections } from '../../src/engine/placeholders/protectText';
import {
  createTextFile,
  LETTER_FILE,
  LETTER_TEXT,
  PROTECTED_LETTER_TEXT,
} from '../../test/fakeEngine';
import { launchRuntime } from '../../test/launchRuntime';

let app, letterId;

const getFiles = (runtime = app) => runtime.stores.savedFiles.getState();

async function listEntries(runtime) {
  await getFiles(runtime).loadEntries();
  return getFiles(runtime).entries;
}

beforeEach(async () => {
  app = await launchRuntime();
  letterId = await app.saveFile(LETTER_FILE);
});

describe('after the batch is discarded and the app is relaunched', () => {
  beforeEach(async () => {
    await app.getBatch().discardBatch();
    app = await launchRuntime(app.services);
  });

  test('the list has the title, page count and specialist', async () => {
    expect(await listEntries(app)).toMatchObject([
      { summary: { title: 'Letter', pageCount: 1, specialist: 'none' } },
    ]);
  });

  test('the file has its protected text and token map', async () => {
    const { sections, tokenEntries } = await getFiles().loadFile(letterId);
    expect(joinSections(sections)).toBe(PROTECTED_LETTER_TEXT);
    expect(tokenEntries).toContainEqual({ placeholder: '[NAME_1]', value: 'Maria Lopez' });
  });

  test('the original is the imported file', async () => {
    expect(Buffer.from(await getFiles().readPdf(letterId, 'original')).toString()).toBe(
      LETTER_TEXT,
    );
  });

  describe('Revise', () => {
    async function reviseLetter() {
      await app.getBatch().startBatch('document');
      const documentId = await getFiles().reviseFile(await getFiles().loadFile(letterId));
      app.getBatch().setRedacted(documentId, app.getDocuments()[0].pages[0].detections, false);
      app.getBatch().approveDocument(documentId);
      await getFiles().saveDocument(documentId);
    }

    test('saves a copy, and leaves the first file as it was', async () => {
      await reviseLetter();
      const files = await Promise.all(
        (await listEntries(app)).map(({ id }) => getFiles().loadFile(id)),
      );
      expect(files.map(({ sections }) => joinSections(sections))).toEqual([
        LETTER_TEXT,
        PROTECTED_LETTER_TEXT,
      ]);
    });

    test('reads no page again', async () => {
      const recognize = jest.spyOn(app.services.engine.recognizer, 'recognize');
      await reviseLetter();
      expect(recognize).not.toHaveBeenCalled();
    });

    test('uses no allowance', async () => {
      await reviseLetter();
      expect(app.stores.entitlement.getState().freeUsed).toBe(1);
    });
  });
});

test('saving an unchanged document twice keeps one file', async () => {
  await getFiles().saveDocument(app.getDocumentIds()[0]);
  expect(await listEntries(app)).toHaveLength(1);
});

test('an unapproved document cannot be saved', async () => {
  const [, documentId] = await app.redactFiles(LETTER_FILE);
  await expect(getFiles().saveDocument(documentId)).rejects.toThrow('not approved');
});

test('the list reads only summaries', async () => {
  const readFile = jest.spyOn(app.services.fileStore, 'readFile');
  await listEntries(app);
  expect(readFile.mock.calls).toEqual([[`files/${letterId}/summary`]]);
});

test('a damaged file does not hide the others', async () => {
  await app.saveFile(createTextFile('Memo', 'Text'));
  app.services.fileStore.files.get(`files/${letterId}/summary`).fill(0, 20);
  expect((await listEntries(app)).map(({ summary }) => summary?.title)).toEqual([
    'Memo',
    undefined,
  ]);
});

test('a file whose key is lost is listed as unreadable, and can be deleted', async () => {
  app.services.secretStore.items.clear();
  app = await launchRuntime(app.services);
  expect(await listEntries(app)).toEqual([{ id: letterId, summary: null }]);

  await getFiles().deleteFiles([letterId]);
  expect(await listEntries(app)).toEqual([]);
});

test('erasing all files leaves no stored file', async () => {
  await getFiles().eraseAllFiles();
  expect([...app.services.fileStore.files.keys()]).toEqual([]);
});
