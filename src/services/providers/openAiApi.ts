import { AskError, type AskErrorCode } from './provider';
import { INSTRUCTIONS, MAX_OUTPUT_TOKENS, type VendorApi } from './vendorApi';

const MODEL = 'gpt-6.1-terra';

type ResponseBody = {
  status?: string;
  incomplete_details?: { reason?: string } | null;
  output?: { type: string; content?: { type: string; text?: string }[] }[];
};

// OpenAI reports a billing problem with status 429, like a rate limit.
const ERROR_CODES: Record<string, AskErrorCode | undefined> = {
  insufficient_quota: 'no-credit',
  credit_balance_exhausted: 'no-credit',
  billing_not_active: 'no-credit',
  api_key_spend_limit_exceeded: 'no-credit',
  project_spend_limit_exceeded: 'no-credit',
  organization_spend_limit_exceeded: 'no-credit',
  organization_usage_limit_exceeded: 'no-credit',
  context_length_exceeded: 'too-long',
  invalid_prompt: 'refused',
};

/** The Responses API. */
export const openAiApi: VendorApi = {
  url: 'https://api.openai.com/v1/responses',
  headers: {},
  buildBody: (text, question) => ({
    model: MODEL,
    instructions: INSTRUCTIONS,
    input: [
      { role: 'user', content: text },
      { role: 'user', content: question },
    ],
    max_output_tokens: MAX_OUTPUT_TOKENS,
    reasoning: { effort: 'low' },
    store: false,
    // Explicit mode without a breakpoint keeps the text out of the prompt cache.
    prompt_cache_options: { mode: 'explicit' },
  }),
  readAnswer({ status, incomplete_details, output = [] }: ResponseBody) {
    if (status !== 'completed' && status !== 'incomplete') throw new AskError('unavailable');
    const parts = output.flatMap((item) => item.content ?? []);
    const isFiltered = incomplete_details?.reason === 'content_filter';
    if (isFiltered || parts.some((part) => part.type === 'refusal')) throw new AskError('refused');
    const texts = parts.filter((part) => part.type === 'output_text').map((part) => part.text);
    return { answer: texts.join(''), isTruncated: status === 'incomplete' };
  },
  classifyError: ({ code }) => ERROR_CODES[code ?? ''] ?? null,
};
