import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { appendFile, readdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { ModelCache } from '../src/services/downloads/modelCache';

export async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

export function createDiskModelCache(directory: string): ModelCache {
  const getPath = (name: string) => path.join(directory, name);
  return {
    getFreeBytes: () => statfs(directory).then(({ bavail, bsize }) => bavail * bsize),
    listFiles: () => readdir(directory),
    getSize: async (name) => statSync(getPath(name), { throwIfNoEntry: false })?.size ?? 0,
    appendBytes: (name, bytes) => appendFile(getPath(name), bytes),
    computeSha256: (name) => computeFileSha256(getPath(name)),
    renameFile: (name, newName) => rename(getPath(name), getPath(newName)),
    deleteFile: (name) => rm(getPath(name), { force: true }),
    getUri: async (name) => getPath(name),
  };
}
