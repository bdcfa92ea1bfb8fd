import { expect, type Page } from '@playwright/test';
import { readSearchableText } from '../test/pdfContents';
import { findValues, LETTER_PATH, test } from './support/fixtures';

/** Long enough not to occur in ciphertext or an id by chance. */
const PLANTED_VALUES = [
  'Maria Lopez',
  'Ms. Lopez',
  'Alder Street',
  '531-42-8867',
  '7730418826',
  'Okafor',
  'sample-letter',
];

/** Records the console, and everything that is sent to a server other than Metro. */
function recordOutput(page: Page): string[] {
  const records: string[] = [];
  const isMetroUrl = (url: string) => new URL(url).host === new URL(page.url()).host;
  page.on('console', (message) => records.push(message.text()));
  page.on('request', (request) => {
    if (request.url().startsWith('data:') || isMetroUrl(request.url())) return;
    records.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });
  page.on('websocket', (socket) => {
    if (!isMetroUrl(socket.url()))
      socket.on('framesent', ({ payload }) => records.push(`${socket.url()} ${payload}`));
  });
  return records;
}

/** Returns every name and value in local storage and IndexedDB, with bytes decoded as Latin-1. */
function readBrowserStorage(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [JSON.stringify({ ...localStorage, ...sessionStorage })];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        values.push(
          ...(await Promise.all([store.getAllKeys(), store.getAll()].map(getResult))).flat(),
        );
      }
    }
    return values.map((value) =>
      typeof value === 'string' ? value : new TextDecoder('latin1').decode(value),
    );
  });
}

test('no planted value is in storage, a request, the console or the export', async ({
  app,
  page,
}) => {
  const outputRecords = recordOutput(page);
  await app.buyPersonalPlan();
  await app.reviewFile(LETTER_PATH);
  await app.pressButtons('Approve', 'Save to Files');
  await expect(page.getByText('Saved to Files')).toBeVisible();
  const { name, bytes } = await app.exportFile('Export redacted');
  await app.pressButtons('Ask AI');
  await app.typeText('Ask a question', 'Is 531-42-8867 the SSN of Maria Lopez?');
  await app.pressButtons('Send');
  await expect(page.getByTestId('answer')).toContainText('Maria Lopez');

  const searchedText = [
    ...outputRecords,
    ...(await readBrowserStorage(page)),
    name,
    bytes.toString('latin1'),
    await readSearchableText(bytes),
  ].join('\n');

  const expectedMarkers = ['Is [SSN_1] the SSN of [NAME_1]?', '/token-map'];
  expect(findValues(searchedText, [...PLANTED_VALUES, ...expectedMarkers])).toEqual(
    expectedMarkers,
  );
});
