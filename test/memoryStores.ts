import type { FileStore, KeyValueStorage, SecretStore } from '../src/services/storage/stores';

export function createMemoryStorage(items = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  return { ...storage, items };
}

export function createMemorySecretStore(items = new Map<string, string>()) {
  const secretStore: SecretStore = {
    getSecret: async (key) => items.get(key) ?? null,
    setSecret: async (key, value) => void items.set(key, value),
    deleteSecret: async (key) => void items.delete(key),
  };
  return { ...secretStore, items };
}

export function createMemoryFileStore(files = new Map<string, Uint8Array>()) {
  const listDescendants = (path: string) =>
    [...files.keys()].filter((key) => key.startsWith(`${path}/`));
  const fileStore: FileStore = {
    readFile: async (path) => files.get(path) ?? null,
    writeFile: async (path, bytes) => void files.set(path, bytes.slice()),
    async moveDirectory(path, parentPath) {
      for (const key of listDescendants(path)) {
        files.set(parentPath + key.slice(path.lastIndexOf('/')), files.get(key)!);
        files.delete(key);
      }
    },
    listDirectory: async (path) => [
      ...new Set(listDescendants(path).map((key) => key.slice(path.length + 1).split('/')[0])),
    ],
    async deletePath(path) {
      for (const key of [path, ...listDescendants(path)]) files.delete(key);
    },
  };
  return { ...fileStore, files };
}
