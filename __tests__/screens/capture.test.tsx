import { screen, waitFor } from '@testing-library/react-native';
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

  test('a denied photo permission shows a message', async () => {
    services.sharing.requestPhotoPermission = async () => false;
    await pressControls('Save all', 'Export anyway');
    expect(await screen.findByText('Allow saving to photos')).toBeOnTheScreen();
  });
});
