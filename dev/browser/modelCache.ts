import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { ModelCache } from '../../src/services/downloads/modelCache';

/** Keeps each file as a Blob in IndexedDB. */
export function createBrowserModelCache(): ModelCache {
  const store = createStore('inkover-model-cache', 'files');
  const urisByName = new Map<string, string>();
  const readBlob = async (name: string): Promise<Blob> => (await get(name, store)) ?? new Blob();

  return {
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    listFiles: () => keys<string>(store),
    getSize: async (name) => (await readBlob(name)).size,
    appendBytes: (name, bytes) =>
      update<Blob>(name, (blob = new Blob()) => new Blob([blob, bytes]), store),
    async computeSha256(name) {
      const content = await (await readBlob(name)).arrayBuffer();
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', content));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async renameFile(name, newName) {
      await set(newName, await readBlob(name), store);
      await del(name, store);
    },
    async deleteFile(name) {
      URL.revokeObjectURL(urisByName.get(name) ?? '');
      urisByName.delete(name);
      await del(name, store);
    },
    async getUri(name) {
      const uri = urisByName.get(name) ?? URL.createObjectURL(await readBlob(name));
      urisByName.set(name, uri);
      return uri;
    },
  };
}
