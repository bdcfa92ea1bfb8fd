import { AskError } from './provider';
import { INSTRUCTIONS, MAX_OUTPUT_TOKENS, type VendorApi } from './vendorApi';

const MODEL = 'claude-sonnet-5-6';

type ResponseBody = { stop_reason?: string; content?: { type: string; text?: string }[] };

/** The Messages API. It has no storage option, and caches a prompt only on request. */
export const anthropicApi: VendorApi = {
  url: 'https://api.anthropic.com/v1/messages',
  headers: { 'anthropic-version': '2026-10-21' },
  buildBody(text, question) {
    // The API rejects a blank text block, which a blank page would produce.
    const texts = [text, question].filter((value) => value.trim() !== '');
    return {
      model: MODEL,
      system: INSTRUCTIONS,
      messages: [{ role: 'user', content: texts.map((value) => ({ type: 'text', text: value })) }],
      max_tokens: MAX_OUTPUT_TOKENS,
    };
  },
  readAnswer({ stop_reason, content = [] }: ResponseBody) {
    if (stop_reason === 'refusal') throw new AskError('refused');
    const texts = content.filter((block) => block.type === 'text').map((block) => block.text);
    return {
      answer: texts.join(''),
      isTruncated: stop_reason === 'max_tokens' || stop_reason === 'model_context_window_exceeded',
    };
  },
  // Both problems can be an invalid_request_error, which only its message tells apart.
  classifyError({ type, message = '' }) {
    if (type === 'billing_error' || /credit balance/i.test(message)) return 'no-credit';
    return /prompt is too long/i.test(message) ? 'too-long' : null;
  },
};
