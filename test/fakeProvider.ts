import {
  type Answer,
  AskError,
  type AskErrorCode,
  type Provider,
} from '../src/services/providers/provider';

/** Records each question. Answers with `result`, fails with it, or by default echoes the text. */
export function createFakeProvider(result?: Answer | AskErrorCode) {
  const requests: { text: string; question: string }[] = [];
  const provider: Provider = {
    async ask(text, question, signal) {
      if (signal?.aborted) throw new AskError('canceled');
      requests.push({ text, question });
      if (typeof result === 'string') throw new AskError(result);
      return result ?? { answer: text, isTruncated: false };
    },
  };
  return { ...provider, requests };
}
