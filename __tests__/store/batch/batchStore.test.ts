import { createTextFile, LETTER_FILE, LETTER_TEXT } from '../../../test/fakeEngine';
import { launchRuntime } from '../../../test/launchRuntime';
import { createMemoryFileStore } from '../../../test/memoryStores';
import { waitUntil } from '../../../test/waitUntil';

let app;

beforeEach(async () => {
  app = await launchRuntime();
});

afterEach(() => jest.restoreAllMocks());

/** Launches on a copy of the files as they are now, which the first launch can no longer change. */
function relaunchAfterKill() {
  const fileStore = createMemoryFileStore(new Map(app.services.fileStore.files));
  return launchRuntime({ ...app.services, fileStore });
}

test('a batch and its review decisions survive a kill', async () => {
  const [documentId] = await app.redactFiles(LETTER_FILE);
  app.getBatch().setRedacted(documentId, app.getDocuments()[0].pages[0].detections.slice(1), false);

  await waitUntil(async () =>
    expect((await relaunchAfterKill()).getDocuments()).toEqual(app.getDocuments()),
  );
});

test('a document that was being redacted at a kill can be redacted again', async () => {
  const recognize = jest
    .spyOn(app.services.engine.recognizer, 'recognize')
    .mockReturnValue(new Promise(() => {}));
  void app.redactFiles(LETTER_FILE);
  await waitUntil(() => expect(recognize).toHaveBeenCalled());

  await waitUntil(async () =>
    expect((await relaunchAfterKill()).getDocuments()).toMatchObject([{ status: 'new' }]),
  );
});

test('a launch deletes the files of a deleted document', async () => {
  const [documentId] = await app.redactFiles(LETTER_FILE);
  app.getBatch().deleteDocument(documentId);

  await waitUntil(async () => {
    const { services } = await relaunchAfterKill();
    expect(await services.fileStore.listDirectory('batch/content')).toEqual([]);
  });
});

test('discarding a batch deletes all of its files', async () => {
  await app.redactFiles(LETTER_FILE);
  await app.getBatch().discardBatch();
  expect([...app.services.fileStore.files.keys()]).toEqual([]);
});

test('a batch whose key is lost is reported as unreadable', async () => {
  await app.redactFiles(LETTER_FILE);
  app.services.secretStore.items.clear();
  await waitUntil(async () =>
    expect((await relaunchAfterKill()).getBatch().isUnreadable).toBe(true),
  );
});

test('a change that cannot be stored raises a notice', async () => {
  const [documentId] = await app.redactFiles(LETTER_FILE);
  jest.spyOn(app.services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  app.getBatch().renameDocument(documentId, 'Renamed');
  await waitUntil(() => expect(app.notices).toContainEqual({ kind: 'batchNotSaved' }));
});

test('importing, redacting and exporting 50 pages decodes one page at a time', async () => {
  const { Image } = app.services.engine.skia;
  const decodeImage = Image.MakeImageFromEncoded.bind(Image);
  const disposeSpies = [];
  const decodedCounts = [];
  jest.spyOn(Image, 'MakeImageFromEncoded').mockImplementation((data) => {
    const image = decodeImage(data);
    disposeSpies.push(jest.spyOn(image, 'dispose'));
    decodedCounts.push(disposeSpies.filter((dispose) => dispose.mock.calls.length === 0).length);
    return image;
  });

  const documentIds = await app.redactFiles(createTextFile('Long', ...Array(50).fill(LETTER_TEXT)));
  app.getBatch().approveDocument(documentIds[0]);
  await app.getBatch().buildRedactedPdf(app.getBatch().protectApprovedDocuments(documentIds)[0]);

  expect(Math.max(...decodedCounts)).toBe(1);
});
