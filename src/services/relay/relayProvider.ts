import type { Subscription } from '../../types/entitlement';
import { RequestError } from '../http/http';
import { AskError, type AskErrorCode, type Provider } from '../providers/provider';
import { RelayError, type RelayErrorCode } from './relayApi';
import type { RelayClient } from './relayClient';

const ASK_ERROR_CODES: Partial<Record<RelayErrorCode, AskErrorCode>> = {
  not_configured: 'not-configured',
  unauthorized: 'no-plan',
  install_mismatch: 'no-plan',
  invalid_receipt: 'no-plan',
  subscription_expired: 'no-plan',
  quota_used: 'quota-used',
  too_large: 'too-long',
  answer_refused: 'refused',
  answer_truncated: 'truncated',
  rate_limited: 'rate-limit',
  timeout: 'timeout',
};

type Dependencies = {
  client: RelayClient;
  createId(): string;
  getInstallId(): string;
  onSubscription(subscription: Subscription): void;
};

/** Repeating a question that got no answer reuses its Idempotency-Key, so it is charged once. */
export function createRelayProvider(dependencies: Dependencies): Provider {
  const { client, createId, getInstallId, onSubscription } = dependencies;
  let unanswered: { text: string; question: string; idempotencyKey: string } | null = null;

  return {
    async ask(text, question, signal) {
      if (unanswered?.text !== text || unanswered.question !== question) {
        unanswered = { text, question, idempotencyKey: createId() };
      }
      const { idempotencyKey } = unanswered;
      const body = { installId: getInstallId(), text, question };
      try {
        const { answer, ...subscription } = await client.askQuestion(body, idempotencyKey, signal);
        unanswered = null;
        onSubscription(subscription);
        return { answer, isTruncated: false };
      } catch (error) {
        if (error instanceof RelayError && error.entitlement) onSubscription(error.entitlement);
        throw new AskError(classifyError(error));
      }
    },
  };
}

function classifyError(error: unknown): AskErrorCode {
  if (error instanceof RequestError) return error.code;
  return (error instanceof RelayError && ASK_ERROR_CODES[error.code]) || 'unavailable';
}
