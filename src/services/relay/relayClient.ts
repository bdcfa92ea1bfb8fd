import { runWithTimeout } from '../http/http';
import { CREDENTIAL_KEYS } from '../storage/storageKeys';
import type { SecretStore } from '../storage/stores';
import {
  callRelay,
  RELAY_TIMEOUT_MS,
  type RelayConnection,
  RelayError,
  type Schemas,
} from './relayApi';

/** The routes that need or create a session. Each call has 30 s, token renewal included. */
export interface RelayClient {
  /** Starts a session. Resolves to `null` while the relay cannot verify the purchase yet. */
  verifyPurchase(purchase: Schemas['VerifyRequest']): Promise<Schemas['Entitlement'] | null>;
  fetchEntitlement(): Promise<Schemas['Entitlement']>;
  askQuestion(
    body: Schemas['AskRequest'],
    idempotencyKey: string,
    signal?: AbortSignal,
  ): Promise<Schemas['Answer']>;
  readToken(): Promise<string | null>;
}

type StoredSession = Schemas['Session'] & {
  version: 1;
  /** Starts a new session when the refresh token is no longer accepted. */
  purchase: Schemas['VerifyRequest'];
};

type Dependencies = RelayConnection & { secretStore: SecretStore };

export function createRelayClient({ secretStore, ...connection }: Dependencies): RelayClient {
  async function readSession(): Promise<StoredSession | null> {
    const json = await secretStore.getSecret(CREDENTIAL_KEYS.sessionToken);
    return json === null ? null : JSON.parse(json);
  }

  async function requireSession(): Promise<StoredSession> {
    const session = await readSession();
    if (!session) throw new RelayError('unauthorized');
    return session;
  }

  function writeSession(session: StoredSession): Promise<void> {
    return secretStore.setSecret(CREDENTIAL_KEYS.sessionToken, JSON.stringify(session));
  }

  async function startSession(
    purchase: Schemas['VerifyRequest'],
    signal: AbortSignal,
  ): Promise<Schemas['Entitlement'] | null> {
    const result = await callRelay(connection, '/entitlement/verify', { body: purchase, signal });
    if (result.state === 'pending') return null;
    const { token, refreshToken, ...entitlement } = result;
    await writeSession({ version: 1, token, refreshToken, purchase });
    return entitlement;
  }

  async function renewSession(signal: AbortSignal): Promise<void> {
    const session = await requireSession();
    const headers = buildAuthorization(session.refreshToken);
    try {
      const tokens = await callRelay(connection, '/session/refresh', { headers, body: {}, signal });
      await writeSession({ ...session, ...tokens });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (!(await startSession(session.purchase, signal))) throw new RelayError('unavailable');
    }
  }

  function callWithSession<Result>(
    cancelSignal: AbortSignal | undefined,
    sendRequest: (headers: Record<string, string>, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(RELAY_TIMEOUT_MS, cancelSignal, async (signal) => {
      const sendWithToken = async (): Promise<Result> =>
        sendRequest(buildAuthorization((await requireSession()).token), signal);
      try {
        return await sendWithToken();
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        await renewSession(signal);
        return sendWithToken();
      }
    });
  }

  return {
    verifyPurchase: (purchase) =>
      runWithTimeout(RELAY_TIMEOUT_MS, undefined, (signal) => startSession(purchase, signal)),
    fetchEntitlement: () =>
      callWithSession(undefined, (headers, signal) =>
        callRelay(connection, '/entitlement', { headers, signal }),
      ),
    askQuestion: (body, idempotencyKey, cancelSignal) =>
      callWithSession(cancelSignal, (authorization, signal) => {
        const headers = { ...authorization, 'Idempotency-Key': idempotencyKey };
        return callRelay(connection, '/ask', { headers, body, signal });
      }),
    readToken: async () => (await readSession())?.token ?? null,
  };
}

function buildAuthorization(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof RelayError && error.code === 'unauthorized';
}
