import { ImportError } from '../../../src/engine/import/importer';
import { MAX_FILE_BYTES } from '../../../src/engine/limits';
import { createTextFile, LETTER_FILE } from '../../../test/fakeEngine';
import { launchRuntime } from '../../../test/launchRuntime';

let app;

beforeEach(async () => {
  app = await launchRuntime();
});

const createLongFile = (pageCount) => createTextFile('Long.pdf', ...Array(pageCount).fill('Text'));
const getPageCounts = () => app.getDocuments().map(({ pages }) => pages.length);

test('each file becomes a document of its own', async () => {
  await app.importFiles([createLongFile(2), LETTER_FILE]);
  expect(getPageCounts()).toEqual([2, 1]);
});

test('with isOneDocument, the readable files become the pages of the tenth document', async () => {
  await app.importFiles(Array(9).fill(LETTER_FILE));
  const emptyFile = createTextFile('Empty.jpg', '');
  await app.importFiles([emptyFile, LETTER_FILE, emptyFile, LETTER_FILE], { isOneDocument: true });
  expect(getPageCounts()).toEqual([...Array(9).fill(1), 2]);
});

test('with isOneDocument, the fifty-first page is refused', async () => {
  const failures = await app.importFiles(Array(51).fill(LETTER_FILE), { isOneDocument: true });
  expect(failures).toMatchObject([{ error: { limit: 'pages' } }]);
});

test('the progress runs once over all files', async () => {
  const values = new Set();
  app.stores.batch.subscribe(
    ({ importProgress }) => importProgress && values.add(importProgress.progress),
  );
  await app.importFiles([createLongFile(2), createLongFile(2)]);
  expect([...values]).toEqual([0, 0.25, 0.5, 0.75]);
});

test.each([
  ['Lease.PDF', 'Lease'],
  ['Smith v. Jones', 'Smith v. Jones'],
  ['.pdf', '.pdf'],
  [null, 'Photo'],
])('the file name %j gives the title %j', async (name, title) => {
  await app.importFiles([createTextFile(name, 'Text')]);
  expect(app.getDocuments()).toMatchObject([{ title }]);
});

test('an unreadable file is reported by name, and the other files are kept', async () => {
  const failures = await app.importFiles([createTextFile('Empty.pdf', ''), LETTER_FILE]);
  expect(failures).toMatchObject([{ fileName: 'Empty.pdf', error: { code: 'empty-file' } }]);
  expect(app.getDocuments()).toMatchObject([{ title: 'Letter' }]);
});

test('a file past the size limit is refused without being read', async () => {
  const file = { ...LETTER_FILE, byteCount: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
  expect(await app.importFiles([file])).toMatchObject([{ error: { code: 'size-limit' } }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('the eleventh document is refused', async () => {
  const failures = await app.importFiles(Array(11).fill(LETTER_FILE));
  expect(failures).toMatchObject([{ error: { limit: 'documents' } }]);
});

test('a PDF that is longer than the remaining capacity asks for a page range', async () => {
  const askPageIndexes = jest.fn(async () => [0, 2]);
  await app.importFiles([LETTER_FILE, createLongFile(50)], { askPageIndexes });
  expect(askPageIndexes).toHaveBeenCalledWith('Long.pdf', 50, 49);
  expect(getPageCounts()).toEqual([1, 2]);
});

test('a wrong password is asked for again', async () => {
  const error = new ImportError('password-required');
  jest
    .spyOn(app.services.engine.importer, 'open')
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);
  const askPassword = jest.fn(async () => 'password');
  await app.importFiles([LETTER_FILE], { askPassword });
  expect(askPassword.mock.calls).toEqual([
    ['Letter.pdf', false],
    ['Letter.pdf', true],
  ]);
});

describe('a canceled import', () => {
  const release = jest.fn();

  beforeEach(async () => {
    release.mockClear();
    app.stores.batch.subscribe(({ importProgress, cancelImport }) => {
      if (importProgress?.title === 'Long' && importProgress.progress > 0.4) cancelImport();
    });
    await app.importFiles(
      [LETTER_FILE, createLongFile(5), LETTER_FILE].map((file) => ({ ...file, release })),
    );
  });

  test('keeps only the files that were complete', () => {
    expect(getPageCounts()).toEqual([1]);
  });

  test('releases the temporary copy of every file', () => {
    expect(release).toHaveBeenCalledTimes(3);
  });
});
