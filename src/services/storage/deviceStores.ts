import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { FileStore, SecretStore } from './stores';

const KEYSTORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key, KEYSTORE_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYSTORE_OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, KEYSTORE_OPTIONS),
};

// plugins/withPrivateStorage.js excludes `Paths.document` from backups.
const getUri = (path: string): string => Paths.join(Paths.document, 'vault', path);

export const deviceFileStore: FileStore = {
  async readFile(path) {
    const file = new File(getUri(path));
    return file.exists ? file.bytes() : null;
  },
  async writeFile(path, bytes) {
    const file = new File(getUri(path));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async moveDirectory(path, parentPath) {
    const parent = new Directory(getUri(parentPath));
    parent.create({ intermediates: true, idempotent: true });
    await new Directory(getUri(path)).move(parent);
  },
  async listDirectory(path) {
    const directory = new Directory(getUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deletePath(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
