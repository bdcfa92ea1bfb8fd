import { joinSections } from '../../../src/engine/placeholders/protectText';
import {
  createTextFile,
  createTextPage,
  LETTER_FILE,
  LETTER_TEXT,
  PROTECTED_LETTER_TEXT,
} from '../../../test/fakeEngine';
import { launchRuntime } from '../../../test/launchRuntime';

let app, letterId, memoId;

const getFreeUsed = () => app.stores.entitlement.getState().freeUsed;
const getFirstPage = (documentId) => app.getBatch().getDocument(documentId).pages[0];
const showLetterValues = () =>
  app.getBatch().setRedacted(letterId, getFirstPage(letterId).detections, false);

function approveAndProtect(documentId) {
  app.getBatch().approveDocument(documentId);
  return joinSections(app.getBatch().protectApprovedDocuments([documentId])[0].sections);
}

beforeEach(async () => {
  app = await launchRuntime();
  [letterId, memoId] = await app.redactFiles(
    LETTER_FILE,
    createTextFile('Memo', 'Heron starts.', 'Heron ends.'),
  );
});

test('undo reverts a toggle', () => {
  showLetterValues();
  app.getBatch().undoEdit(letterId);
  expect(approveAndProtect(letterId)).toBe(PROTECTED_LETTER_TEXT);
});

test('redo repeats an undone toggle', () => {
  showLetterValues();
  app.getBatch().undoEdit(letterId);
  app.getBatch().redoEdit(letterId);
  expect(approveAndProtect(letterId)).toBe(LETTER_TEXT);
});

test('a toggle keeps the identity of every document that it does not change', () => {
  const memo = app.getBatch().getDocument(memoId);
  showLetterValues();
  expect(app.getBatch().getDocument(memoId)).toBe(memo);
});

describe('a page that was absent while a value was covered', () => {
  beforeEach(() => {
    const undoDeletion = app.getBatch().deletePage(memoId, 1);
    app
      .getBatch()
      .addCovers(memoId, [{ pageId: getFirstPage(memoId).id, span: { charStart: 0, charEnd: 5 } }]);
    undoDeletion();
  });

  test('fails the leak check', () => {
    expect(app.getBatch().findLeaks([letterId, memoId])).toMatchObject([{ value: 'Heron' }]);
  });

  test.each([
    [true, '[OTHER_1] ends.'],
    [false, 'Heron ends.'],
  ])('passes it once the leak is resolved with redacted = %s', (redacted, expected) => {
    app.getBatch().resolveLeaks(app.getBatch().findLeaks([letterId, memoId]), redacted);
    expect(app.getBatch().findLeaks([letterId, memoId])).toEqual([]);
    expect(approveAndProtect(memoId)).toContain(expected);
  });
});

describe('the free allowance', () => {
  test('counts a document once, however often it is edited', async () => {
    app.getBatch().approveDocument(letterId);
    await app.getBatch().rotatePages(letterId, [getFirstPage(letterId)]);
    await app.getBatch().redactDocuments([letterId], 'none');
    app.getBatch().approveDocument(letterId);
    expect(getFreeUsed()).toBe(1);
  });

  test('leaves a third document unapproved', async () => {
    const documentIds = await app.redactFiles(LETTER_FILE);
    expect(documentIds.map(app.getBatch().approveDocument)).toEqual([true, true, false]);
    expect(() => app.getBatch().protectApprovedDocuments(documentIds)).toThrow('not approved');
  });

  test.each([
    ['does not count the sample', [], 0],
    ['counts a sample with an added page', ['Added page'], 1],
  ])('%s', async (_, addedTexts, expectedCount) => {
    await app.importFiles([LETTER_FILE], { isSample: true });
    const sampleId = app.getDocumentIds()[2];
    for (const text of addedTexts)
      await app.getBatch().addPage(sampleId, createTextPage(app.services.engine.skia, text));
    await app.getBatch().redactDocuments([sampleId], 'none');
    app.getBatch().approveDocument(sampleId);
    expect(getFreeUsed()).toBe(expectedCount);
  });
});
