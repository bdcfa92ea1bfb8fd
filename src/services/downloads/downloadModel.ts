import type { SpecialistRelease } from '../../types/specialistModel';
import type { RelayConnection } from '../relay/relayApi';
import type { ModelCache } from './modelCache';
import { getModelName, getPartialName } from './modelFiles';
import { DownloadError, fetchChunk } from './specialistClient';

export const CHUNK_BYTES = 2 ** 20;
const RETRY_DELAYS_MS = [250, 2_000, 8_000];

export type DownloadDependencies = RelayConnection & { modelCache: ModelCache };

type DownloadOptions = { signal: AbortSignal; onProgress(progress: number): void };

/**
 * Continues the partial file of `release`, then verifies and installs it. Resolves to `outdated`
 * when the relay now has another version. Only one chunk is in memory at a time.
 */
export async function downloadModel(
  dependencies: DownloadDependencies,
  release: SpecialistRelease,
  { signal, onProgress }: DownloadOptions,
): Promise<'installed' | 'outdated'> {
  const { modelCache } = dependencies;
  const partialName = getPartialName(release);
  let start = await modelCache.getSize(partialName);
  if ((await modelCache.getFreeBytes()) < release.bytes - start)
    throw new DownloadError('no-space');

  while (start < release.bytes) {
    const range = { start, end: Math.min(start + CHUNK_BYTES, release.bytes) };
    const chunk = await retryRequest(
      () => fetchChunk(dependencies, release, range, signal),
      signal,
    );
    if (!chunk) return 'outdated';
    // The system may have cleared the cache during the request.
    if ((await modelCache.getSize(partialName)) === start) {
      await modelCache.appendBytes(partialName, chunk).catch(() => {
        throw new DownloadError('no-space');
      });
    }
    start = await modelCache.getSize(partialName);
    onProgress(Math.min(start / release.bytes, 1));
  }

  await installModel(modelCache, release);
  return 'installed';
}

async function installModel(modelCache: ModelCache, release: SpecialistRelease): Promise<void> {
  const partialName = getPartialName(release);
  if ((await modelCache.computeSha256(partialName)) !== release.sha256) {
    await modelCache.deleteFile(partialName);
    throw new DownloadError('corrupt');
  }
  await modelCache.deleteFile(getModelName(release));
  await modelCache.renameFile(partialName, getModelName(release));
}

async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (signal.aborted) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
  return sendRequest();
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const endDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);
  });
}
