export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export class RequestError extends Error {
  constructor(readonly code: 'network' | 'timeout' | 'canceled') {
    super(`The request ended with code ${code}`);
  }
}

export type JsonRequest = {
  headers?: Record<string, string>;
  /** Makes the request a POST. */
  body?: object;
  signal: AbortSignal;
};

/** `body` is `null` when the response is not JSON, such as a gateway's error page. */
export type JsonResponse = { status: number; body: unknown };

// A redirect would send the text and the key to a host that the user did not choose.
export const REQUEST_DEFAULTS: RequestInit = { credentials: 'omit', redirect: 'error' };

/** Gives `sendRequests` a signal that aborts after `timeoutMs`, or together with `signal`. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal | undefined,
  sendRequests: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new RequestError('canceled');
  const controller = new AbortController();
  const abortRequests = (): void => controller.abort();
  const timer = setTimeout(abortRequests, timeoutMs);
  signal?.addEventListener('abort', abortRequests);
  try {
    return await sendRequests(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new RequestError(signal?.aborted ? 'canceled' : 'timeout');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequests);
  }
}

export async function fetchJson(
  fetch: Fetch,
  url: string,
  { headers, body, signal }: JsonRequest,
): Promise<JsonResponse> {
  const response = await fetch(url, {
    ...REQUEST_DEFAULTS,
    method: body ? 'POST' : 'GET',
    headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
    body: body && JSON.stringify(body),
    signal,
  }).catch(throwNetworkError);
  const text = await response.text().catch(throwNetworkError);
  return { status: response.status, body: parseJson(text) };
}

/** Drops the cause, whose message can quote a header that holds a key. */
function throwNetworkError(): never {
  throw new RequestError('network');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
