import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFileStore } from '../../../src/services/storage/deviceStores';
import {
  deleteAllTemporaryCopies,
  deleteTemporaryCopy,
} from '../../../src/services/storage/temporaryFiles';
import { createMemoryFileStore } from '../../../test/memoryStores';

describe.each([
  ['device', deviceFileStore],
  ['memory', createMemoryFileStore()],
])('the %s file store', (_, fileStore) => {
  const readBytes = async (path) => [...(await fileStore.readFile(path))];

  beforeEach(() => fileStore.writeFile('incomplete/first/summary', new Uint8Array([1, 2])));

  test('replaces a file', async () => {
    await fileStore.writeFile('incomplete/first/summary', new Uint8Array([3]));
    expect(await readBytes('incomplete/first/summary')).toEqual([3]);
  });

  test('reads a missing file as null', async () => {
    expect(await fileStore.readFile('missing/summary')).toBeNull();
  });

  test('lists only direct children', async () => {
    expect(await fileStore.listDirectory('incomplete')).toEqual(['first']);
  });

  test('moves a directory into a parent that does not exist yet', async () => {
    await fileStore.moveDirectory('incomplete/first', 'files');
    expect(await readBytes('files/first/summary')).toEqual([1, 2]);
  });

  test('deletes a directory tree', async () => {
    await fileStore.deletePath('incomplete');
    expect(await fileStore.listDirectory('incomplete')).toEqual([]);
  });
});

describe('temporary copies on Android', () => {
  function createFile(directory, path) {
    const file = new File(directory, path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  beforeAll(() => {
    Platform.OS = 'android';
  });

  test.each([
    ['a copy in the cache is deleted', Paths.cache, false],
    ['the user’s own file is kept', Paths.document, true],
  ])('%s', (_, directory, exists) => {
    const file = createFile(directory, 'ImagePicker/photo.jpg');
    deleteTemporaryCopy(file.uri);
    expect(file.exists).toBe(exists);
  });

  test('a launch deletes picker copies and keeps specialists', () => {
    const files = ['ImagePicker/photo.jpg', 'specialists/model.onnx'].map((path) =>
      createFile(Paths.cache, path),
    );
    deleteAllTemporaryCopies();
    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });
});
