import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { FileStore, SecretStore } from '../../src/services/storage/stores';

/** A browser has no keystore. The preview is for development, never for real client papers. */
export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(`keystore:${key}`),
  setSecret: async (key, value) => localStorage.setItem(`keystore:${key}`, value),
  deleteSecret: async (key) => localStorage.removeItem(`keystore:${key}`),
};

const database = createStore('inkover-files', 'files');

async function listDescendants(path: string): Promise<string[]> {
  return (await keys<string>(database)).filter((key) => key.startsWith(`${path}/`));
}

export const browserFileStore: FileStore = {
  readFile: async (path) => (await get<Uint8Array>(path, database)) ?? null,
  writeFile: (path, bytes) => set(path, bytes, database),
  async moveDirectory(sourcePath, parentPath) {
    const paths = await listDescendants(sourcePath);
    const contents = await getMany<Uint8Array>(paths, database);
    await setMany(
      paths.map((path, index) => [
        parentPath + path.slice(sourcePath.lastIndexOf('/')),
        contents[index],
      ]),
      database,
    );
    await delMany(paths, database);
  },
  async listDirectory(path) {
    const names = (await listDescendants(path)).map((key) => key.slice(path.length).split('/')[1]);
    return [...new Set(names)];
  },
  deletePath: async (path) => delMany([path, ...(await listDescendants(path))], database),
};
