export type AskErrorCode =
  | 'canceled'
  | 'network'
  | 'timeout'
  /** A 5xx status, or any other failure that the user can only try again. */
  | 'unavailable'
  | 'rate-limit'
  | 'too-long'
  | 'refused'
  /** The model stopped early, and there is no partial answer to show. */
  | 'truncated'
  // Only from the relay.
  | 'not-configured'
  | 'no-plan'
  | 'quota-used'
  // Only from a direct provider.
  | 'invalid-key'
  | 'no-credit';

export class AskError extends Error {
  constructor(readonly code: AskErrorCode) {
    super(`The question failed with code ${code}`);
  }
}

export type Answer = { answer: string; isTruncated: boolean };

export interface Provider {
  /** Sends `text` and `question` unchanged. Rejects with an `AskError`. */
  ask(text: string, question: string, signal?: AbortSignal): Promise<Answer>;
}
