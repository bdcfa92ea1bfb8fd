import { createDirectProvider } from '../../../src/services/providers/directProvider';
import { offlineFetch, unresponsiveFetch } from '../../../test/fetchStubs';

const TEXT = ' [NAME_1] earned €52,000.\n';
const QUESTION = 'Who?';

const stubFetch = (body, status = 200) => jest.fn(async () => Response.json(body, { status }));

/** Resolves to the answer, or to the error's code. */
function askProvider(providerId, fetch, { apiKey = 'key', text = TEXT, signal } = {}) {
  const provider = createDirectProvider(providerId, { fetch, apiKey });
  return provider.ask(text, QUESTION, signal).catch((error) => error.code);
}

async function captureRequest(providerId, options) {
  const fetch = stubFetch({});
  await askProvider(providerId, fetch, options);
  const [url, init] = fetch.mock.calls[0];
  return { url, ...init, body: JSON.parse(init.body) };
}

afterEach(() => jest.useRealTimers());

describe.each(['providerA', 'providerB'])('%s', (providerId) => {
  it.each([' key\n', '\u200e ke\u200by'])(
    'sends only the visible characters of the pasted key %j',
    async (apiKey) => {
      const { headers } = await captureRequest(providerId, { apiKey });

      expect(headers.Authorization).toBe('Bearer key');
    },
  );

  it.each([null, '', 'two words', 'key…'])('sends nothing with the key %j', async (apiKey) => {
    const fetch = stubFetch({});

    expect(await askProvider(providerId, fetch, { apiKey })).toBe('invalid-key');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('sends nothing once canceled', async () => {
    const fetch = stubFetch({});

    expect(await askProvider(providerId, fetch, { signal: AbortSignal.abort() })).toBe('canceled');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('follows no redirect', async () => {
    expect((await captureRequest(providerId)).redirect).toBe('error');
  });

  it('reports a lost connection', async () => {
    expect(await askProvider(providerId, offlineFetch)).toBe('network');
  });

  it('times out', async () => {
    jest.useFakeTimers();
    const result = askProvider(providerId, unresponsiveFetch);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toBe('timeout');
  });

  it.each([200, 502])('reports an HTML page with status %d as unavailable', async (status) => {
    const fetch = async () => new Response('<html></html>', { status });

    expect(await askProvider(providerId, fetch)).toBe('unavailable');
  });
});

describe('OpenAI', () => {
  const textPart = { type: 'output_text', text: 'Hello' };
  const buildResponse = (content, reason = null) => ({
    status: reason ? 'incomplete' : 'completed',
    incomplete_details: reason && { reason },
    output: [
      { type: 'reasoning', summary: [], content: [{ type: 'reasoning_text', text: 'Thinking' }] },
      { type: 'message', role: 'assistant', content },
    ],
  });

  it('sends the text and the question unchanged', async () => {
    const { url, body } = await captureRequest('providerA');

    expect(url).toBe('https://api.openai.com/v1/responses');
    expect(body.input.map((message) => message.content)).toEqual([TEXT, QUESTION]);
  });

  it('turns storage and prompt caching off', async () => {
    const { body } = await captureRequest('providerA');

    expect(body).toMatchObject({ store: false, prompt_cache_options: { mode: 'explicit' } });
  });

  it.each([
    ['an answer', buildResponse([textPart]), { answer: 'Hello', isTruncated: false }],
    [
      'a partial answer',
      buildResponse([textPart], 'max_output_tokens'),
      { answer: 'Hello', isTruncated: true },
    ],
    ['truncation before any text', buildResponse([], 'max_output_tokens'), 'truncated'],
    ['a refusal', buildResponse([{ type: 'refusal', refusal: 'No' }]), 'refused'],
    ['a filtered answer', buildResponse([textPart], 'content_filter'), 'refused'],
    ['a failed response', { ...buildResponse([textPart]), status: 'failed' }, 'unavailable'],
  ])('reads %s', async (_kind, body, expected) => {
    expect(await askProvider('providerA', stubFetch(body))).toEqual(expected);
  });

  it.each([
    [401, 'invalid_api_key', 'invalid-key'],
    [429, 'insufficient_quota', 'no-credit'],
    [429, 'credit_balance_exhausted', 'no-credit'],
    [429, 'rate_limit_exceeded', 'rate-limit'],
    [400, 'context_length_exceeded', 'too-long'],
    [500, null, 'unavailable'],
  ])('reports %d %s as %s', async (status, code, expected) => {
    expect(await askProvider('providerA', stubFetch({ error: { code } }, status))).toBe(expected);
  });
});

describe('Anthropic', () => {
  it('sends the text and the question unchanged', async () => {
    const { url, body } = await captureRequest('providerB');

    expect(url).toBe('https://api.anthropic.com/v1/messages');
    expect(body.messages[0].content.map((block) => block.text)).toEqual([TEXT, QUESTION]);
  });

  it('sends no blank text block', async () => {
    const { body } = await captureRequest('providerB', { text: '\n' });

    expect(body.messages[0].content).toEqual([{ type: 'text', text: QUESTION }]);
  });

  it.each([
    ['end_turn', { answer: 'Hello', isTruncated: false }],
    ['max_tokens', { answer: 'Hello', isTruncated: true }],
    ['model_context_window_exceeded', { answer: 'Hello', isTruncated: true }],
    ['refusal', 'refused'],
  ])('reads the stop reason %s', async (stopReason, expected) => {
    const content = [
      { type: 'thinking', thinking: 'Thinking' },
      { type: 'text', text: 'Hello' },
    ];
    const fetch = stubFetch({ type: 'message', content, stop_reason: stopReason });

    expect(await askProvider('providerB', fetch)).toEqual(expected);
  });

  it.each([
    [401, 'authentication_error', 'Invalid key', 'invalid-key'],
    [402, 'billing_error', 'Payment required', 'no-credit'],
    [400, 'invalid_request_error', 'Your credit balance is too low', 'no-credit'],
    [400, 'invalid_request_error', 'prompt is too long: 2000000 tokens', 'too-long'],
    [429, 'rate_limit_error', 'Rate limited', 'rate-limit'],
    [529, 'overloaded_error', 'Overloaded', 'unavailable'],
  ])('reports %d %s "%s" as %s', async (status, type, message, expected) => {
    const fetch = stubFetch({ type: 'error', error: { type, message } }, status);

    expect(await askProvider('providerB', fetch)).toBe(expected);
  });
});
