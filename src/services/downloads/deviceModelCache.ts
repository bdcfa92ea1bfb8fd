import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createHash } from 'react-native-quick-crypto';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import type { ModelCache } from './modelCache';

const HASH_CHUNK_BYTES = 2 ** 20;

const getDirectory = (): Directory => new Directory(Paths.cache, 'specialists');
const getFile = (name: string): File => new File(getDirectory(), name);

export const deviceModelCache: ModelCache = {
  getFreeBytes: async () => Paths.availableDiskSpace,
  async listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : 0;
  },
  async appendBytes(name, bytes) {
    const file = getFile(name);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append: true });
  },
  async computeSha256(name) {
    const file = getFile(name);
    const hash = createHash('sha256');
    const handle = file.open(FileMode.ReadOnly);
    try {
      for (let offset = 0; offset < file.size; offset += HASH_CHUNK_BYTES) {
        hash.update(handle.readBytes(HASH_CHUNK_BYTES));
        await yieldToEventLoop();
      }
    } finally {
      handle.close();
    }
    return hash.digest('hex');
  },
  renameFile: async (name, newName) => getFile(name).rename(newName),
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  getUri: async (name) => getFile(name).uri,
};
