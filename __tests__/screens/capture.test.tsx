import { screen, waitFor } from '@testing-library/react-native';
import { FULL_FRAME } from '../../src/engine/imaging/scanner';
import { LETTER_FILE } from '../../test/fakeEngine';
import { pressControl, pressControls, renderApp, scanPages } from '../../test/renderApp';

test('a denied camera permission offers the system settings', async () => {
  const { camera, system } = await renderApp();
  camera.hasPermission = camera.requestPermission = async () => false;
  const openAppSettings = jest.spyOn(system, 'openAppSettings');

  await pressControls('Scan', 'Open Settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('a blurred photo gets a hint to retake it', async () => {
  const { engine } = await renderApp();
  engine.scanner.inspectPhoto = async () => ({
    size: { width: 200, height: 200 },
    corners: null,
    isBlurred: true,
  });

  await pressControls('Scan', 'Take photo');

  expect(await screen.findByText(/This looks blurred/)).toBeOnTheScreen();
});

test('New document keeps the next pages apart', async () => {
  await renderApp();
  await pressControl('Scan');
  await scanPages(2);
  await pressControl('New document');
  await scanPages(1);
  await pressControl('Finish document');

  expect(screen.getByText('2 of 10 documents · 3 of 50 pages')).toBeOnTheScreen();
});

describe('with two photos imported as one document', () => {
  let scanner;

  beforeEach(async () => {
    const { engine, pickers } = await renderApp();
    scanner = engine.scanner;
    pickers.pickPhotos = async () => [LETTER_FILE, LETTER_FILE];
    await pressControls('Import', 'Photos as one document', 'Letter', 'Page 2');
  });

  test('Find edges crops a page to the detected corners', async () => {
    const corners = FULL_FRAME.map(({ x, y }) => ({ x: x / 2, y: y / 2 }));
    scanner.inspectPhoto = async () => ({ corners });
    const renderPage = jest.spyOn(scanner, 'renderPage');

    await pressControls('Find edges', 'Keep page');

    await screen.findByLabelText('Scan more pages');
    expect(renderPage.mock.calls[0][1].corners).toEqual(corners);
  });

  test('Find edges says when it finds none', async () => {
    await pressControl('Find edges');
    expect(await screen.findByText(/No edges were found/)).toBeOnTheScreen();
  });
});

describe('with two receipts', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressControl('Receipt mode');
    await scanPages(2);
    await pressControl('Done');
  });

  test('Save all adds each one to the photo library', async () => {
    await pressControls('Save all', 'Export anyway');
    await waitFor(() => expect(services.savedPhotos).toHaveLength(2));
  });

  test('after Save all, removing the receipts ends the batch', async () => {
    await pressControls('Save all', 'Export anyway', 'Remove from Inkover');
    expect(await screen.findByText('Cover first, then ask')).toBeOnTheScreen();
  });

  test('saving one receipt does not offer to remove both', async () => {
    await pressControls('Save to photos', 'Export anyway');
    await screen.findByText('Saved to photos');
    expect(screen.queryByLabelText('Remove from Inkover')).not.toBeOnTheScreen();
  });

  test('a denied photo permission shows a message', async () => {
    services.sharing.requestPhotoPermission = async () => false;
    await pressControls('Save all', 'Export anyway');
    expect(await screen.findByText('Allow saving to photos')).toBeOnTheScreen();
  });
});
