import { Directory, File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceSharing } from '../../../src/services/share/deviceSharing';

const EXPORT_FILE = { stem: 'redacted', extension: 'pdf', bytes: new Uint8Array([1, 2, 3]) };

const getStagedFile = (consumer) => new File(jest.mocked(consumer).mock.lastCall[0]);

afterEach(() => {
  jest.useRealTimers();
  Platform.OS = 'ios';
});

test('a shared file is deleted when the share sheet closes', async () => {
  await deviceSharing.shareFile(EXPORT_FILE);
  expect(getStagedFile(shareAsync).exists).toBe(false);
});

test('a shared file is deleted when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await expect(deviceSharing.shareFile(EXPORT_FILE)).rejects.toThrow('No activity');
  expect(getStagedFile(shareAsync).exists).toBe(false);
});

test('a saved photo leaves no copy', async () => {
  await deviceSharing.saveToPhotos(EXPORT_FILE);
  expect(getStagedFile(Asset.create).exists).toBe(false);
});

test('on Android, a shared file exists for ten minutes', async () => {
  jest.useFakeTimers();
  Platform.OS = 'android';
  await deviceSharing.shareFile(EXPORT_FILE);
  deviceSharing.deleteExpiredFiles();
  expect(getStagedFile(shareAsync).exists).toBe(true);

  jest.advanceTimersByTime(10 * 60_000);
  expect(getStagedFile(shareAsync).exists).toBe(false);
});

test('a file that a kill left behind is deleted as expired', () => {
  const file = new File(new Directory(Paths.document, 'share', '1'), 'original-1.pdf');
  file.create({ intermediates: true });
  deviceSharing.deleteExpiredFiles();
  expect(file.exists).toBe(false);
});
