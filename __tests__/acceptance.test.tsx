import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { deviceSharing } from '../src/services/share/deviceSharing';
import { LIGHT_PALETTE } from '../src/theme/palette';
import { createFakeEngine, createTextFile, LETTER_TEXT } from '../test/fakeEngine';
import { launchRuntime } from '../test/launchRuntime';
import {
  getAskBodies,
  getPreviewText,
  getStoredEntitlement,
  importFiles,
  openChat,
  openReview,
  pressControl,
  pressControls,
  renderApp,
  renderSubscribedApp,
  saveLetter,
  scanPages,
  sendQuestion,
  setSwitch,
  typeText,
} from '../test/renderApp';
import { createTestServices } from '../test/testServices';

const createLetters = (count: number) =>
  Array.from({ length: count }, (_, index) => createTextFile(`Letter ${index + 1}`, LETTER_TEXT));

test('check 1: approving a scanned 3-page document uses one free document', async () => {
  const services = await renderApp();
  await pressControl('Scan');
  await scanPages(3);
  await pressControls('Finish document', 'Redact all', 'Review', 'Approve');

  expect(screen.getByLabelText(/^Page 3,/)).toBeOnTheScreen();
  expect(getStoredEntitlement(services).freeUsed).toBe(1);
});

test('check 2: a canceled document does not count, and a third approval opens Plans', async () => {
  const services = await renderApp();
  await openReview(services);
  await pressControls('Approve', 'Back', 'More', 'Discard', 'Discard');
  await screen.findByText('Receipt mode');
  jest
    .spyOn(services.engine.recognizer, 'recognize')
    .mockImplementationOnce(
      (_image, _textLayer, signal) =>
        new Promise((_, reject) => signal!.addEventListener('abort', reject)),
    );

  await importFiles(services, ...createLetters(2));
  await pressControl('Redact all');
  await waitFor(() => expect(services.engine.recognizer.recognize).toHaveBeenCalled());
  await pressControl('Cancel Letter 1');
  await screen.findByText('Ready to review');
  await pressControls('Letter 2', 'Approve');
  expect(getStoredEntitlement(services).freeUsed).toBe(2);

  await pressControls('Back', 'Redact all', 'Review', 'Approve');
  expect(await screen.findByLabelText('Buy Personal')).toBeOnTheScreen();
  expect(getStoredEntitlement(services).freeUsed).toBe(2);
});

test('check 3: Import on a batch of 10 documents is blocked with the limit toast', async () => {
  await importFiles(await renderApp(), ...createLetters(10));
  await pressControl('Import');

  expect(screen.getByTestId('toast')).toHaveTextContent('A batch holds up to 10 documents.');
  expect(screen.queryByText('Browse files')).not.toBeOnTheScreen();
});

test('check 4: 3 redacted documents are shared as one ZIP, and the cache stays empty', async () => {
  const shares: { entryNames: string[]; cacheEntries: unknown[] }[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    const entryNames = Object.keys(unzipSync(await new File(uri).bytes()));
    shares.push({ entryNames, cacheEntries: Paths.cache.list() });
  });
  const services = { ...createTestServices(await createFakeEngine()), sharing: deviceSharing };
  await renderApp(services);
  await pressControls('Free plan', 'Buy Personal', 'Back');
  await importFiles(services, ...createLetters(3));
  await pressControl('Redact all');
  await screen.findByLabelText('Review');

  await pressControls('More', 'Export redacted', 'Approve and continue');

  const entryNames = ['redacted-1.pdf', 'redacted-2.pdf', 'redacted-3.pdf'];
  await waitFor(() => expect(shares).toEqual([{ entryNames, cacheEntries: [] }]));
  expect(Paths.cache.list()).toEqual([]);
});

test('check 5: an SSN toggled from red to green is in the preview, and names are not', async () => {
  await openReview(await renderApp());
  expect(screen.getByLabelText('531-42-8867, Redacted')).toHaveStyle({
    color: LIGHT_PALETTE.error,
  });

  await pressControls('531-42-8867, Redacted', 'Redact 531-42-8867');
  expect(screen.getByLabelText('531-42-8867, Shown')).toHaveStyle({ color: LIGHT_PALETTE.primary });

  await pressControls('Approve', 'Ask AI');
  expect(getPreviewText()).toBe('Dear [NAME_1],\nSSN 531-42-8867\n[NAME_2] owes $120.00.');
});

test('check 6: Send delivers exactly the preview, restores names and counts one question', async () => {
  const services = await renderSubscribedApp();
  await openChat(services);
  const text = getPreviewText();

  await sendQuestion('Who owes money?');

  expect(await screen.findByTestId('answer')).toHaveTextContent(
    'The text mentions Maria Lopez, 531-42-8867, Daniel Okafor.',
  );
  const { installId, subscription } = getStoredEntitlement(services);
  expect(getAskBodies(services)).toEqual([{ installId, text, question: 'Who owes money?' }]);
  expect(subscription.questionsUsed).toBe(1);
});

test('check 7: with 50 questions used, Send is disabled with the reset date', async () => {
  const services = await renderSubscribedApp();
  await openChat(services);
  act(() =>
    services.relay.updateEntitlement({ questionsUsed: 50, resetsAt: '2099-03-15T12:00:00' }),
  );
  await typeText('Ask a question', 'Who is Maria Lopez?');
  await screen.findByTestId('protected-question');

  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByText(/They reset on .*15.*2099/)).toBeOnTheScreen();
});

test('check 8: provider switches start off, and turning one on makes no request', async () => {
  const { relay } = await renderApp();
  await pressControl('Settings');
  expect(screen.getByLabelText('Use my OpenAI key')).not.toBeChecked();
  expect(screen.getByLabelText('Use my Anthropic key')).not.toBeChecked();

  await setSwitch('Use my OpenAI key', true);
  await typeText('OpenAI API key', 'test-key');

  expect(screen.getByLabelText('Use my OpenAI key')).toBeChecked();
  expect([...relay.requests, ...relay.sockets]).toEqual([]);
});

test('check 9: Open original warns first, and leaves the allowance unchanged', async () => {
  const services = await renderApp();
  await saveLetter(services);

  await pressControls('Letter', 'More', 'Open original');
  expect(screen.getByText(/The original shows every private value/)).toBeOnTheScreen();
  expect(
    screen.queryByText(/This is the original/, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();

  await pressControl('Open anyway');
  expect(screen.getByText(/This is the original/)).toBeOnTheScreen();
  expect(getStoredEntitlement(services).freeUsed).toBe(1);
});

test('check 10: offline, Send is disabled with the offline banner', async () => {
  const services = await renderSubscribedApp();
  const subscribe = jest.spyOn(services.system, 'subscribeToConnectivity');
  await openChat(services);
  await typeText('Ask a question', 'Who owes money?');
  await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());

  act(() => subscribe.mock.calls[0][0](false));

  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('check 11: sharing each of 4 receipts gives 4 separate JPGs', async () => {
  const { sharedFiles } = await renderApp();
  await pressControl('Receipt mode');
  await scanPages(4);
  await pressControls('Done', 'Share as JPG', 'Export anyway');
  for (const sharedCount of [1, 2, 3]) {
    await waitFor(() => expect(sharedFiles).toHaveLength(sharedCount));
    await pressControls('Next page', 'Share as JPG');
  }

  await waitFor(() => expect(sharedFiles).toHaveLength(4));
  expect(
    sharedFiles.map(({ stem, extension, bytes }) => [stem, extension, bytes[0], bytes[1]]),
  ).toEqual([1, 2, 3, 4].map((number) => [`receipt-${number}`, 'jpg', 0xff, 0xd8]));
});

test('check 12: after a kill and a relaunch, no chat history exists', async () => {
  const services = await renderSubscribedApp();
  await openChat(services);
  await sendQuestion('Who owes money?');
  await screen.findByTestId('answer');
  const storedPaths = [...services.fileStore.files.keys()];
  const storedItems = [...services.storage.items.values(), ...services.secretStore.items.values()];
  screen.unmount();

  const { vault } = await launchRuntime(services);
  const decryptedFiles = Buffer.concat(await Promise.all(storedPaths.map(vault.readFile)));
  expect(`${decryptedFiles}${storedItems}`).not.toMatch(/Who owes money|The text mentions/);
  await renderApp(services);
  await pressControls('Continue your batch', 'Ask AI', 'Answers');
  expect(screen.getByText('No answers yet')).toBeOnTheScreen();
});
