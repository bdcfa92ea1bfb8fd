import { screen, waitFor } from '@testing-library/react-native';
import { ImportError } from '../../src/engine/import/importer';
import { createTextFile, LETTER_FILE, LETTER_TEXT } from '../../test/fakeEngine';
import { launchRuntime } from '../../test/launchRuntime';
import {
  importFiles,
  openReview,
  pressControl,
  pressControls,
  renderApp,
  typeText,
} from '../../test/renderApp';

test('an unreadable file gets a message with its name and the cause', async () => {
  await importFiles(await renderApp(), createTextFile('Empty.pdf', ''), LETTER_FILE);
  expect(screen.getByText('Empty.pdf\nIt is empty.')).toBeOnTheScreen();
});

test('a protected PDF opens with the password exactly as typed', async () => {
  const services = await renderApp();
  const open = jest
    .spyOn(services.engine.importer, 'open')
    .mockRejectedValueOnce(new ImportError('password-required'));
  services.pickers.pickFiles = async () => [LETTER_FILE];
  await pressControls('Import', 'Browse files');

  await typeText('Password', ' secret ');
  await pressControl('Open');

  await screen.findByLabelText('Redact all');
  expect(open).toHaveBeenLastCalledWith(expect.anything(), ' secret ');
});

test('Undo brings a deleted document back', async () => {
  await importFiles(await renderApp(), LETTER_FILE);
  await pressControls('More for Letter', 'Delete');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();

  await pressControl('Undo');
  expect(screen.getByLabelText('Letter')).toBeOnTheScreen();
});

test('a ZIP is refused while a document is not redacted', async () => {
  const services = await renderApp();
  await openReview(services);
  await pressControls('Approve', 'Back');
  await importFiles(services, createTextFile('Memo', 'Text'));

  await pressControls('More', 'Export redacted');

  expect(screen.getByText(/none is left out:\s+• Memo$/)).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

test('an original is shared only after the warning', async () => {
  const services = await renderApp();
  await importFiles(services, LETTER_FILE);
  await pressControls('More', 'Export originals');
  expect(services.sharedFiles).toEqual([]);

  await pressControl('Export anyway');
  await waitFor(() => expect(services.sharedFiles).toMatchObject([{ stem: 'original-1' }]));
});

test('Discard names an approved, unsaved document and can save it first', async () => {
  await openReview(await renderApp());
  await pressControls('Approve', 'Back', 'More', 'Discard');
  expect(screen.getByText(/not in Files yet:\s+• Letter$/)).toBeOnTheScreen();

  await pressControls('Save all, then discard', 'Files');
  expect(await screen.findByLabelText('Letter')).toBeOnTheScreen();
});

describe('with two documents', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await importFiles(services, LETTER_FILE, createTextFile('Memo', LETTER_TEXT));
  });

  test('a row has the number that its document gets in a chat and a ZIP', async () => {
    await pressControls('More for Memo', 'Move up');
    expect(screen.getByLabelText('Memo')).toHaveTextContent(/Document 1 · 1 page/);
  });

  test('the footer counts the documents that are still being redacted', async () => {
    jest.spyOn(services.engine.recognizer, 'recognize').mockReturnValue(new Promise(() => {}));
    await pressControls('Redact all', 'Cancel Memo');
    expect(screen.getByText('1 document to go')).toBeOnTheScreen();
  });

  describe('after the first approval', () => {
    beforeEach(() => pressControls('Redact all', 'Review', 'Approve', 'Review the next document'));

    test('the review shows the next document’s position', () => {
      expect(screen.getByText('2 of 2 · Ready to review')).toBeOnTheScreen();
    });

    test('the last approval leads to a chat about all documents, with their numbers', async () => {
      await pressControls('Approve', 'Back to all documents', 'Ask AI');
      expect(screen.getByText('Document 2 · Memo')).toBeOnTheScreen();
    });
  });
});

test('a document names the specialist that Redact all will use', async () => {
  const { services, stores } = await launchRuntime();
  stores.settings.getState().updateSettings({ specialist: 'insurance' });
  await importFiles(await renderApp(services), LETTER_FILE);
  expect(screen.getByLabelText('Letter')).toHaveTextContent(/1 page · Insurance/);
});
