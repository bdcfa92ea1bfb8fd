import type { Fetch } from '../src/services/http/http';

export const offlineFetch: Fetch = () => Promise.reject(new TypeError('Network request failed'));

/** Never responds, and rejects when the request is aborted. */
export const unresponsiveFetch: Fetch = (_url, { signal }) =>
  new Promise((_resolve, reject) => {
    if (signal?.aborted) reject(signal.reason);
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
