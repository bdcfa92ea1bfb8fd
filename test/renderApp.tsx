import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { useOverlayStack } from '../src/components/overlay/overlayStack';
import type { PickedFile } from '../src/services/pickers/pickers';
import { STORAGE_KEYS } from '../src/services/storage/storageKeys';
import { createFakeEngine, LETTER_FILE } from './fakeEngine';
import { launchRuntime } from './launchRuntime';
import { createTestServices, type TestServices } from './testServices';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } } };

/** Launches the app, and leaves the introduction if it appears. */
export async function renderApp(existingServices?: TestServices) {
  const services = existingServices ?? createTestServices(await createFakeEngine());
  useOverlayStack.setState({ overlays: [] });
  render(<App services={services} />);
  const firstText = await screen.findByText(/^(Use my own documents|Receipt mode|Unlock)$/);
  if (firstText.props.children === 'Use my own documents')
    await pressControl('Use my own documents');
  return services;
}

export async function renderSubscribedApp() {
  const { stores, services } = await launchRuntime();
  await stores.entitlement.getState().purchasePlan('personal');
  stores.entitlement.getState().setForeground(false);
  return renderApp(services);
}

/** Waits until the control with the accessibility label `label` is enabled, and presses it. */
export async function pressControl(label: string | RegExp) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
  for (const area of screen.queryAllByTestId('measured-area')) {
    await act(async () => fireEvent(area, 'layout', LAYOUT_EVENT));
  }
}

export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent(control, 'valueChange', value));
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Goes from Home or Batch to Batch. */
export async function importFiles(services: TestServices, ...files: PickedFile[]) {
  services.pickers.pickFiles = async () => files;
  await pressControls('Import', 'Browse files');
  await waitFor(() => expect(screen.queryByTestId('busy-overlay')).not.toBeOnTheScreen());
}

/** Goes from Home to the Review screen of `file`. */
export async function openReview(services: TestServices, file = LETTER_FILE) {
  await importFiles(services, file);
  await pressControls('Redact all', 'Review');
}

/** Goes from Home to Ask AI about the letter. */
export async function openChat(services: TestServices) {
  await openReview(services);
  await pressControls('Approve', 'Ask AI');
}

/** Goes from Home to the Files tab, with the letter saved. */
export async function saveLetter(services: TestServices) {
  await openReview(services);
  await pressControls('Approve', 'Save to Files', 'Back', 'Back', 'Files');
}

export async function sendQuestion(question: string) {
  await typeText('Ask a question', question);
  await pressControl('Send');
}

/** Starts on the camera, and stays there. */
export async function scanPages(pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) await pressControls('Take photo', 'Keep page');
}

type RenderedNode = string | { children: RenderedNode[] };

export function getTextContent(node: RenderedNode): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getPreviewText() {
  return screen.getAllByTestId('protected-section').map(getTextContent).join('\n\n');
}

export function getStoredEntitlement({ storage }: TestServices) {
  return JSON.parse(storage.items.get(STORAGE_KEYS.entitlement)!).state;
}

export function getAskBodies({ relay }: TestServices) {
  return relay.requests.filter(({ path }) => path === '/ask').map(({ body }) => body);
}
