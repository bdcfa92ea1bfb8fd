import { BatchLimitError } from '../../../src/engine/batch/batchRules';
import { createTextFile, createTextPage, LETTER_FILE } from '../../../test/fakeEngine';
import { launchRuntime } from '../../../test/launchRuntime';

let app, leaseId;

const getLease = () => app.getBatch().getDocument(leaseId);
const getTitles = () => app.getDocuments().map(({ title }) => title);
const getLeaseTexts = () => getLease().pages.map((page) => page.analysis.pageText.text);
const readOriginal = async () =>
  Buffer.from(await app.getBatch().buildOriginalPdf(leaseId)).toString();

beforeEach(async () => {
  app = await launchRuntime();
  [leaseId] = await app.redactFiles(createTextFile('Lease', 'One', 'Two', 'Three'), LETTER_FILE);
  app.getBatch().approveDocument(leaseId);
});

test('documents can be reordered', () => {
  app.getBatch().moveDocument(0, 1);
  expect(getTitles()).toEqual(['Letter', 'Lease']);
});

test('reordering pages keeps the approval', () => {
  app.getBatch().movePage(leaseId, 2, 0);
  expect(getLeaseTexts()).toEqual(['Three', 'One', 'Two']);
  expect(getLease().status).toBe('approved');
});

test('undo puts a deleted page back at its index', () => {
  const undoDeletion = app.getBatch().deletePage(leaseId, 1);
  expect(getLeaseTexts()).toEqual(['One', 'Three']);
  undoDeletion();
  expect(getLeaseTexts()).toEqual(['One', 'Two', 'Three']);
});

test('undo puts a deleted document back at its index', () => {
  const undoDeletion = app.getBatch().deleteDocument(leaseId);
  expect(getTitles()).toEqual(['Letter']);
  undoDeletion();
  expect(getTitles()).toEqual(['Lease', 'Letter']);
});

test('undo cannot exceed the document limit', async () => {
  const undoDeletion = app.getBatch().deleteDocument(leaseId);
  await app.importFiles(Array(9).fill(LETTER_FILE));
  expect(undoDeletion).toThrow(BatchLimitError);
});

test('undo adds nothing to a later batch', async () => {
  const undoDeletion = app.getBatch().deleteDocument(leaseId);
  await app.getBatch().startBatch('document');
  undoDeletion();
  expect(getTitles()).toEqual([]);
});

test('deleting the only page deletes its document', () => {
  app.getBatch().deletePage(app.getDocumentIds()[1], 0);
  expect(getTitles()).toEqual(['Lease']);
});

test.each([
  [
    'adding',
    () => app.getBatch().addPage(leaseId, createTextPage(app.services.engine.skia, 'Four')),
  ],
  ['rotating', () => app.getBatch().rotatePages(leaseId, getLease().pages.slice(0, 1))],
])('%s a page revokes the approval, and only that page is read again', async (_, changePage) => {
  await changePage();
  expect(getLease().status).toBe('new');

  const recognize = jest.spyOn(app.services.engine.recognizer, 'recognize');
  await app.getBatch().redactDocuments([leaseId], 'none');
  expect(recognize).toHaveBeenCalledTimes(1);
});

test('an imported PDF goes out as it came in', async () => {
  app.getBatch().renameDocument(leaseId, 'Renamed');
  expect(await readOriginal()).toBe('One\fTwo\fThree');
});

test('an original is rebuilt once a page is deleted', async () => {
  app.getBatch().deletePage(leaseId, 1);
  expect(await readOriginal()).toMatch(/^%PDF[^]*\/Count 2/);
});
