import type { Fetch } from '../src/services/http/http';
import type { ConnectLiveUpdates, LiveUpdateOptions } from '../src/services/relay/liveUpdates';
import type { Schemas } from '../src/services/relay/relayApi';
import { MONTHLY_QUESTIONS, type PaidPlan } from '../src/types/entitlement';
import type { SpecialistKind } from '../src/types/specialist';

/** `429` affects only /ask. `timeout` and `500` affect every route. */
export const FAKE_RELAY_MODES = ['answer', 'timeout', '429', '500'] as const;

export type FakeRelayMode = (typeof FAKE_RELAY_MODES)[number];

export type FakeRequest = {
  url: string;
  path: string;
  headers: Record<string, string>;
  body: Record<string, string>;
};

/** An in-process relay with one subscription. */
export interface FakeRelay {
  fetch: Fetch;
  connectLiveUpdates: ConnectLiveUpdates;
  requests: FakeRequest[];
  sockets: ReadonlySet<LiveUpdateOptions>;
  setMode(mode: FakeRelayMode): void;
  /** Changes the subscription, also before a purchase, and sends it to the connected sockets. */
  updateEntitlement(changes: Partial<Schemas['Entitlement']>): void;
  setSpecialist(kind: SpecialistKind, content: Uint8Array, sha256: string): void;
}

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const TOKENS: Schemas['Session'] = { token: 'fake-token', refreshToken: 'fake-refresh-token' };

export function createFakeRelay(): FakeRelay {
  const requests: FakeRequest[] = [];
  const sockets = new Set<LiveUpdateOptions>();
  const filesByPath = new Map<string, { release: Schemas['Specialist']; content: Uint8Array }>();
  const periodEnd = new Date(Date.now() + PERIOD_MS).toISOString();
  const entitlement: Schemas['Entitlement'] = {
    plan: 'free',
    state: 'expired',
    questionsUsed: 0,
    questionLimit: 0,
    periodStart: new Date().toISOString(),
    resetsAt: periodEnd,
    expiresAt: periodEnd,
  };
  let mode: FakeRelayMode = 'answer';
  let hasSession = false;

  function verifyReceipt(receipt: string): Response {
    const plan = /^fake:(personal|pro):./.exec(receipt)?.[1] as PaidPlan | undefined;
    if (!plan) return buildError(422, 'invalid_receipt');
    hasSession = true;
    Object.assign(entitlement, { plan, state: 'active', questionLimit: MONTHLY_QUESTIONS[plan] });
    return buildJson({ ...entitlement, ...TOKENS });
  }

  function answerQuestion({ text, question }: FakeRequest['body']): Response {
    const { state, questionsUsed, questionLimit } = entitlement;
    if (state === 'expired') return buildError(402, 'subscription_expired', entitlement);
    if (mode === '429' || questionsUsed >= questionLimit) {
      return buildError(429, 'quota_used', { ...entitlement, questionsUsed: questionLimit });
    }
    entitlement.questionsUsed += 1;
    const placeholders = [...new Set(`${question}\n${text}`.match(/\[[A-Z_]+_\d+\]/g))];
    const answer = `The text mentions ${placeholders.join(', ') || 'no covered details'}.`;
    return buildJson({ ...entitlement, answer });
  }

  function serveSpecialist({ path, headers }: FakeRequest): Response {
    const file = filesByPath.get(path);
    if (!file) return buildError(404, 'not_found');
    const [start, last] = headers.Range.replace('bytes=', '').split('-').map(Number);
    if (start >= file.content.length) return buildError(416, 'invalid_request');
    const init = { status: 206, headers: { ETag: `"${file.release.sha256}"` } };
    return new Response(file.content.slice(start, last + 1), init);
  }

  function routeRequest(request: FakeRequest): Response {
    const { path, body } = request;
    if (mode === 'timeout') return buildError(504, 'timeout');
    if (mode === '500') return buildError(500, 'internal_error');
    if (path === '/entitlement/verify') return verifyReceipt(body.receipt);
    if (path === '/specialists') {
      return buildJson({ specialists: [...filesByPath.values()].map((file) => file.release) });
    }
    if (path.startsWith('/specialists/')) return serveSpecialist(request);
    if (!hasSession) return buildError(401, 'unauthorized');
    if (path === '/session/refresh') return buildJson(TOKENS);
    if (path === '/entitlement') return buildJson(entitlement);
    return path === '/ask' ? answerQuestion(body) : buildError(404, 'not_found');
  }

  return {
    requests,
    sockets,
    async fetch(url, { headers = {}, body, signal }) {
      const request = {
        url,
        path: new URL(url).pathname,
        headers: headers as FakeRequest['headers'],
        body: JSON.parse(String(body ?? '{}')),
      };
      requests.push(request);
      if (signal?.aborted) throw new Error('The request was aborted');
      return routeRequest(request);
    },
    connectLiveUpdates(options) {
      sockets.add(options);
      return () => void sockets.delete(options);
    },
    setMode: (value) => void (mode = value),
    updateEntitlement(changes) {
      Object.assign(entitlement, changes);
      sockets.forEach((socket) => socket.onSubscription({ ...entitlement }));
    },
    setSpecialist(kind, content, sha256) {
      const release = { kind, version: sha256.slice(0, 12), bytes: content.length, sha256 };
      filesByPath.set(`/specialists/${kind}`, { release, content });
    },
  };
}

function buildJson(body: object, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

function buildError(
  status: number,
  code: Schemas['Error']['code'],
  entitlement: Schemas['Entitlement'] | null = null,
): Response {
  return buildJson({ code, message: code, entitlement } satisfies Schemas['Error'], status);
}
