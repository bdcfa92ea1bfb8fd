import { createTextFile, FAILING_PAGE_TEXT, LETTER_FILE } from '../../../test/fakeEngine';
import { launchRuntime } from '../../../test/launchRuntime';

let app;

beforeEach(async () => {
  app = await launchRuntime();
});

const getStatuses = () => app.getDocuments().map(({ status }) => status);
const getDetections = (documentIndex) => app.getDocuments()[documentIndex].pages[0].detections;

test('one failed page fails its document, and no other', async () => {
  await app.redactFiles(createTextFile('Bad', 'Text', FAILING_PAGE_TEXT), LETTER_FILE);
  expect(getStatuses()).toEqual(['failed', 'review']);
});

test('a failed document cannot be approved', async () => {
  const [documentId] = await app.redactFiles(createTextFile('Bad', FAILING_PAGE_TEXT));
  expect(() => app.getBatch().approveDocument(documentId)).toThrow('cannot be approved');
});

test('a failed document can be retried', async () => {
  jest
    .spyOn(app.services.engine.recognizer, 'recognize')
    .mockRejectedValueOnce(new Error('Out of memory'));
  const documentIds = await app.redactFiles(LETTER_FILE);
  expect(getStatuses()).toEqual(['failed']);
  await app.getBatch().redactDocuments(documentIds, 'none');
  expect(getStatuses()).toEqual(['review']);
});

test('canceling one document lets the others finish', async () => {
  await app.importFiles([LETTER_FILE, LETTER_FILE]);
  const redaction = app.getBatch().redactDocuments(app.getDocumentIds(), 'none');
  app.getBatch().cancelRedaction(app.getDocumentIds().slice(0, 1));
  await redaction;
  expect(getStatuses()).toEqual(['canceled', 'review']);
});

test('a finished document is reviewable while the next one runs', async () => {
  const statusHistory = [];
  app.stores.batch.subscribe(() => statusHistory.push(getStatuses()));
  await app.redactFiles(LETTER_FILE, LETTER_FILE);
  expect(statusHistory).toContainEqual(['review', 'redacting']);
});

test('a document fails when its specialist is not in the cache', async () => {
  await app.importFiles([LETTER_FILE]);
  await app.getBatch().redactDocuments(app.getDocumentIds(), 'insurance');
  expect(getStatuses()).toEqual(['failed']);
});

test('a new value is covered in an approved document, with a notice', async () => {
  const [memoId] = await app.redactFiles(createTextFile('Memo', 'We met Okafor today.'));
  app.getBatch().approveDocument(memoId);
  expect(getDetections(0)).toEqual([]);

  await app.redactFiles(LETTER_FILE);

  expect(getDetections(0)).toMatchObject([{ value: 'Okafor', redacted: true }]);
  expect(app.notices).toEqual([{ kind: 'approvedDocumentChanged', titles: ['Memo'] }]);
});

describe('the value lists', () => {
  const addValue = (listName, value) =>
    app.stores.valueLists.getState().addValue(listName, { type: 'other', value });

  test('an always-cover value is covered, also after a relaunch', async () => {
    await addValue('alwaysCover', 'project heron');
    app = await launchRuntime(app.services);
    await app.redactFiles(createTextFile('Memo', 'About Project Heron.'));
    expect(getDetections(0)).toMatchObject([{ value: 'Project Heron', redacted: true }]);
  });

  test('a never-cover value is a shown detection', async () => {
    await addValue('neverCover', 'MARIA LOPEZ');
    await app.redactFiles(LETTER_FILE);
    expect(getDetections(0)[0]).toMatchObject({ value: 'Maria Lopez', redacted: false });
  });

  test('a never-cover value does not match part of a value', async () => {
    await addValue('neverCover', 'Maria');
    await app.redactFiles(LETTER_FILE);
    expect(getDetections(0)[0]).toMatchObject({ value: 'Maria Lopez', redacted: true });
  });

  test('a value is on one list at most', async () => {
    await addValue('neverCover', 'Heron');
    await addValue('alwaysCover', 'HERON');
    expect(app.stores.valueLists.getState().lists).toMatchObject({
      alwaysCover: [{ value: 'HERON' }],
      neverCover: [],
    });
  });
});
