import { selectQuestionsLeft, selectStatus } from '../../src/store/entitlementSelectors';
import { createEntitlementFixture } from '../../test/entitlementFixture';
import { offlineFetch, unresponsiveFetch } from '../../test/fetchStubs';

const TEXT = ' [NAME_1]\r\nearned €52,000. ';

let fixture, relay, getState;

beforeEach(async () => {
  fixture = createEntitlementFixture();
  ({ relay } = fixture);
  ({ getState } = await fixture.launchSubscribedApp());
});

afterEach(() => jest.useRealTimers());

const getErrorCode = (question = 'Who?', signal = undefined) =>
  getState()
    .askRelay(TEXT, question, signal)
    .then(
      () => null,
      (error) => error.code,
    );

const countIdempotencyKeys = () =>
  new Set(relay.requests.flatMap(({ headers }) => headers['Idempotency-Key'] ?? [])).size;

it('sends exactly the install id, the text and the question', async () => {
  await getState().askRelay(TEXT, ' Who? ');

  expect(relay.requests.at(-1).body).toEqual({
    installId: getState().installId,
    text: TEXT,
    question: ' Who? ',
  });
});

it('returns the answer', async () => {
  expect(await getState().askRelay(TEXT, 'Who?')).toEqual({
    answer: 'The text mentions [NAME_1].',
    isTruncated: false,
  });
});

it('lowers the questions left', async () => {
  await getState().askRelay(TEXT, 'Who?');

  expect(selectQuestionsLeft(getState())).toBe(49);
});

it('stores neither the text nor the answer', async () => {
  await getState().askRelay(TEXT, 'Who?');

  const storedValues = [...fixture.storage.items.values(), ...fixture.secretStore.items.values()];
  expect(storedValues.join()).not.toContain('NAME_1');
});

it.each([
  ['timeout', 'timeout', 50],
  ['500', 'unavailable', 50],
  ['429', 'quota-used', 0],
])('reports relay mode %s as %s, with %d questions left', async (mode, code, questionsLeft) => {
  relay.setMode(mode);

  expect([await getErrorCode(), selectQuestionsLeft(getState())]).toEqual([code, questionsLeft]);
});

it.each([
  [413, 'too_large', 'too-long'],
  [422, 'answer_refused', 'refused'],
  [422, 'answer_truncated', 'truncated'],
  [503, 'rate_limited', 'rate-limit'],
  [400, 'code_of_a_later_relay', 'unavailable'],
])('reports %d %s as %s', async (status, code, expectedCode) => {
  jest.spyOn(relay, 'fetch').mockResolvedValue(Response.json({ code }, { status }));

  expect(await getErrorCode()).toBe(expectedCode);
});

it('learns of an expiry from the failed question', async () => {
  getState().setForeground(false);
  relay.updateEntitlement({ plan: 'free', state: 'expired' });

  expect([await getErrorCode(), selectStatus(getState())]).toEqual(['no-plan', 'expired']);
});

it('reports a lost connection', async () => {
  jest.spyOn(relay, 'fetch').mockImplementation(offlineFetch);

  expect(await getErrorCode()).toBe('network');
});

it('times out after 30 seconds', async () => {
  jest.useFakeTimers();
  jest.spyOn(relay, 'fetch').mockImplementation(unresponsiveFetch);
  const onSettled = jest.fn();
  getErrorCode().then(onSettled);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith('timeout');
});

it('can be canceled', async () => {
  jest.spyOn(relay, 'fetch').mockImplementation(unresponsiveFetch);
  const controller = new AbortController();
  const errorCode = getErrorCode('Who?', controller.signal);

  controller.abort();

  expect(await errorCode).toBe('canceled');
});

it('reuses the Idempotency-Key for a retry', async () => {
  relay.setMode('timeout');
  await getErrorCode();
  await getErrorCode();

  expect(countIdempotencyKeys()).toBe(1);
});

it('uses a new Idempotency-Key for an edited question', async () => {
  relay.setMode('timeout');
  await getErrorCode('Who?');
  await getErrorCode('When?');

  expect(countIdempotencyKeys()).toBe(2);
});

it('uses a new Idempotency-Key when an answered question is asked again', async () => {
  await getState().askRelay(TEXT, 'Who?');
  await getState().askRelay(TEXT, 'Who?');

  expect(countIdempotencyKeys()).toBe(2);
});

it('sends no text without a session', async () => {
  fixture.secretStore.items.clear();
  relay.requests.length = 0;

  expect(await getErrorCode()).toBe('no-plan');
  expect(relay.requests).toEqual([]);
});

it('reports a build without a relay address', async () => {
  ({ getState } = await fixture.launchApp({ relayUrl: '' }));

  expect(await getErrorCode()).toBe('not-configured');
});
