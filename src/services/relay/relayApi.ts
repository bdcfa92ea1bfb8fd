import { type Fetch, fetchJson, type JsonRequest } from '../http/http';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type RelayErrorCode = Schemas['Error']['code'] | 'not_configured';

export class RelayError extends Error {
  constructor(
    readonly code: RelayErrorCode,
    readonly entitlement: Schemas['Entitlement'] | null = null,
  ) {
    super(`The relay request failed with code ${code}`);
  }
}

export const RELAY_TIMEOUT_MS = 30_000;

/** `relayUrl` is empty in a build that has no relay. */
export type RelayConnection = { fetch: Fetch; relayUrl: string };

type Responses<Path extends keyof paths> = NonNullable<paths[Path]['get' | 'post']>['responses'];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

type SuccessBody<Path extends keyof paths> = JsonContent<
  Responses<Path>[keyof Responses<Path> & (200 | 202)]
>;

export function buildRelayUrl(relayUrl: string, path: string): string {
  if (!relayUrl) throw new RelayError('not_configured');
  return relayUrl.replace(/\/$/, '') + path;
}

/** Rejects with a `RelayError`, or with a `RequestError` when no response arrives. */
export async function callRelay<Path extends keyof paths>(
  { fetch, relayUrl }: RelayConnection,
  path: Path,
  request: JsonRequest,
): Promise<SuccessBody<Path>> {
  const { status, body } = await fetchJson(fetch, buildRelayUrl(relayUrl, path), request);
  if (status < 300 && body) return body as SuccessBody<Path>;
  // A gateway in front of the relay answers without a code.
  const error: Partial<Schemas['Error']> = body ?? {};
  throw new RelayError(error.code ?? 'unavailable', error.entitlement);
}
