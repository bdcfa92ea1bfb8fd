import type { SpecialistKind } from '../../types/specialist';
import type { DownloadErrorCode, SpecialistRelease } from '../../types/specialistModel';
import { REQUEST_DEFAULTS, RequestError, runWithTimeout } from '../http/http';
import {
  buildRelayUrl,
  callRelay,
  RELAY_TIMEOUT_MS,
  type RelayConnection,
  RelayError,
} from '../relay/relayApi';

const CHUNK_TIMEOUT_MS = 60_000;

export class DownloadError extends Error {
  constructor(readonly code: DownloadErrorCode) {
    super(`The download failed with code ${code}`);
  }
}

export async function fetchManifest(
  connection: RelayConnection,
  cancelSignal?: AbortSignal,
): Promise<SpecialistRelease[]> {
  const manifest = await runWithTimeout(RELAY_TIMEOUT_MS, cancelSignal, (signal) =>
    callRelay(connection, '/specialists', { signal }),
  ).catch(throwDownloadError);
  return manifest.specialists;
}

export async function fetchRelease(
  connection: RelayConnection,
  kind: SpecialistKind,
  signal?: AbortSignal,
): Promise<SpecialistRelease> {
  const release = (await fetchManifest(connection, signal)).find((item) => item.kind === kind);
  if (!release) throw new DownloadError('unavailable');
  return release;
}

/**
 * Fetches the bytes from `start` up to `end`, or `null` when the relay's file is no longer
 * `release`. It compares the ETag itself, since a stale If-Range would return the whole file.
 */
export function fetchChunk(
  { fetch, relayUrl }: RelayConnection,
  release: SpecialistRelease,
  { start, end }: { start: number; end: number },
  cancelSignal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer> | null> {
  return runWithTimeout(CHUNK_TIMEOUT_MS, cancelSignal, async (signal) => {
    const url = buildRelayUrl(relayUrl, `/specialists/${release.kind}`);
    const headers = { Range: `bytes=${start}-${end - 1}` };
    const response = await fetch(url, { ...REQUEST_DEFAULTS, headers, signal });
    if (response.status === 416) return null;
    if (response.status !== 206) throw new RelayError('unavailable');
    if (!response.headers.get('ETag')?.includes(release.sha256)) return null;
    const chunk = new Uint8Array(await response.arrayBuffer());
    if (chunk.length !== end - start) throw new RequestError('network');
    return chunk;
  }).catch(throwDownloadError);
}

function throwDownloadError(error: unknown): never {
  if (!(error instanceof RelayError)) throw new DownloadError('network');
  throw new DownloadError(error.code === 'not_configured' ? 'not-configured' : 'unavailable');
}
