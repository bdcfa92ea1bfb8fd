import { joinSections } from '../../../src/engine/placeholders/protectText';
import { createFakeEngine } from '../../../test/fakeEngine';
import fixture from '../../../test/fixtures/storage-format-1.json';
import { launchRuntime } from '../../../test/launchRuntime';
import { readSearchableText } from '../../../test/pdfContents';
import { createTestServices } from '../../../test/testServices';

const REVIEWED_TEXT = 'Dear [NAME_1],\nSSN [SSN_1]\nDaniel Okafor owes $120.00.';

describe('storage of format 1', () => {
  let app, files, file;

  beforeEach(async () => {
    const services = createTestServices(await createFakeEngine());
    for (const [key, value] of Object.entries(fixture.storage))
      services.storage.items.set(key, value);
    for (const [key, value] of Object.entries(fixture.keystore))
      services.secretStore.items.set(key, value);
    for (const [path, base64] of Object.entries(fixture.files))
      services.fileStore.files.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
    app = await launchRuntime(services);
    await app.stores.savedFiles.getState().loadEntries();
    files = app.stores.savedFiles.getState();
    file = await files.loadFile(files.entries[0].id);
  });

  async function exportDocumentText(documentId) {
    app.getBatch().approveDocument(documentId);
    const [document] = app.getBatch().protectApprovedDocuments([documentId]);
    return readSearchableText(await app.getBatch().buildRedactedPdf(document));
  }

  test('opens a saved file', () => {
    expect(file.summary).toMatchObject({ title: 'Letter', pageCount: 1, specialist: 'none' });
    expect(joinSections(file.sections)).toBe(REVIEWED_TEXT);
    expect(file.tokenEntries.map(({ value }) => value)).toEqual(['Maria Lopez', '531-42-8867']);
  });

  test('opens its original', async () => {
    expect(Buffer.from(await files.readPdf(file.summary.id, 'original')).toString()).toContain(
      'Maria Lopez',
    );
  });

  test('opens its redacted PDF', async () => {
    expect(await readSearchableText(await files.readPdf(file.summary.id, 'redacted'))).toContain(
      '[SSN_1]',
    );
  });

  test('revises it with its review decisions', async () => {
    expect(await exportDocumentText(await files.reviseFile(file))).toBe(
      REVIEWED_TEXT.replaceAll('\n', ' '),
    );
  });

  test('continues a document in review, with its manual cover', async () => {
    expect(await exportDocumentText(app.getDocumentIds()[0])).toBe(
      '[OTHER_1] belongs to [NAME_1].',
    );
  });

  test('redacts a document that was only imported', async () => {
    await app.getBatch().redactDocuments(app.getDocumentIds(), 'none');
    expect(await exportDocumentText(app.getDocumentIds()[1])).toBe('SSN [SSN_1]');
  });

  test('keeps the value lists', () => {
    expect(app.stores.valueLists.getState().lists).toMatchObject({
      alwaysCover: [{ value: 'Project Heron' }],
      neverCover: [{ value: 'Alder Accounting' }],
    });
  });

  test('keeps the settings', () => {
    expect(app.stores.settings.getState().settings).toMatchObject({
      appLock: true,
      appearance: 'dark',
    });
  });

  test('keeps the provider key', async () => {
    expect(await app.stores.settings.getState().readProviderKey('providerA')).toBe('test-key');
  });

  test('keeps the used allowance', () => {
    expect(app.stores.entitlement.getState().freeUsed).toBe(1);
  });
});
