import type { DirectProviderId } from '../../types/chat';
import {
  type Fetch,
  fetchJson,
  type JsonResponse,
  RequestError,
  runWithTimeout,
} from '../http/http';
import { anthropicApi } from './anthropicApi';
import { openAiApi } from './openAiApi';
import { type Answer, AskError, type AskErrorCode, type Provider } from './provider';
import type { VendorApi, VendorError } from './vendorApi';

// Longer than the relay's 30 s: the user pays for the answer whether or not the app waits for it.
const TIMEOUT_MS = 120_000;
const KEY_PATTERN = /^[!-~]+$/;

const VENDOR_APIS: Record<DirectProviderId, VendorApi> = {
  providerA: openAiApi,
  providerB: anthropicApi,
};

const CODES_BY_STATUS: Record<number, AskErrorCode | undefined> = {
  401: 'invalid-key',
  402: 'no-credit',
  403: 'invalid-key',
  413: 'too-long',
  429: 'rate-limit',
  504: 'timeout',
};

type Dependencies = { fetch: Fetch; apiKey: string | null };

export function createDirectProvider(
  providerId: DirectProviderId,
  { fetch, apiKey }: Dependencies,
): Provider {
  const api = VENDOR_APIS[providerId];
  const key = (apiKey ?? '').replace(/\p{Cf}/gu, '').trim();
  return {
    async ask(text, question, cancelSignal) {
      if (!KEY_PATTERN.test(key)) throw new AskError('invalid-key');
      const headers = { ...api.headers, Authorization: `Bearer ${key}` };
      const body = api.buildBody(text, question);
      try {
        const response = await runWithTimeout(TIMEOUT_MS, cancelSignal, (signal) =>
          fetchJson(fetch, api.url, { headers, body, signal }),
        );
        return readResponse(api, response);
      } catch (error) {
        if (error instanceof AskError) throw error;
        throw new AskError(error instanceof RequestError ? error.code : 'unavailable');
      }
    },
  };
}

function readResponse(api: VendorApi, response: JsonResponse): Answer {
  const body: { error?: VendorError } = response.body ?? {};
  if (response.status !== 200) {
    const code = api.classifyError(body.error ?? {}) ?? CODES_BY_STATUS[response.status];
    throw new AskError(code ?? 'unavailable');
  }
  const result = api.readAnswer(body);
  if (!result.answer.trim()) throw new AskError(result.isTruncated ? 'truncated' : 'unavailable');
  return result;
}
