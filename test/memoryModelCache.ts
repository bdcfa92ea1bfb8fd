import { createHash } from 'node:crypto';
import type { ModelCache } from '../src/services/downloads/modelCache';

export function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function createMemoryModelCache(files = new Map<string, Uint8Array>()) {
  const readFile = (name: string) => files.get(name) ?? new Uint8Array();
  const modelCache: ModelCache = {
    getFreeBytes: async () => Infinity,
    listFiles: async () => [...files.keys()],
    getSize: async (name) => readFile(name).length,
    appendBytes: async (name, bytes) =>
      void files.set(name, Buffer.concat([readFile(name), bytes])),
    computeSha256: async (name) => computeSha256(readFile(name)),
    async renameFile(name, newName) {
      files.set(newName, readFile(name));
      files.delete(name);
    },
    deleteFile: async (name) => void files.delete(name),
    getUri: async (name) => `memory://${name}`,
  };
  return { ...modelCache, files };
}
