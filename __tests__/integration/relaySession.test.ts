import { connectSocketUpdates } from '../../src/services/relay/socketUpdates';
import { CREDENTIAL_KEYS } from '../../src/services/storage/storageKeys';
import { selectPlan, selectQuestionsLeft } from '../../src/store/entitlementSelectors';
import { startDevRelay } from '../../test/devRelay';
import { createEntitlementFixture } from '../../test/entitlementFixture';
import { waitUntil } from '../../test/waitUntil';

let relay, fixture, connection, getState;

const readSession = () => JSON.parse(fixture.secretStore.items.get(CREDENTIAL_KEYS.sessionToken));

beforeAll(async () => {
  relay = await startDevRelay();
});

afterAll(() => relay?.stopRelay());

beforeEach(async () => {
  fixture = createEntitlementFixture();
  connection = { fetch: jest.fn(fetch), relayUrl: `${relay.url}/` };
  ({ getState } = await fixture.launchSubscribedApp(connection));
});

it('buys a plan and gets an answer from the real relay', async () => {
  const { answer } = await getState().askRelay('[NAME_1] earned $52,000.', 'Who?');

  expect(answer).toContain('[NAME_1]');
  expect([selectPlan(getState()), selectQuestionsLeft(getState())]).toEqual(['personal', 49]);
});

it('keeps the usage after a reinstall', async () => {
  await getState().askRelay('Text', 'Who?');
  const reinstall = await createEntitlementFixture().launchApp({
    ...connection,
    billing: fixture.billing,
  });

  await reinstall.getState().restorePurchases();

  expect(selectQuestionsLeft(reinstall.getState())).toBe(49);
});

it.each([
  ['token', { token: 'expired' }, ['/session/refresh']],
  [
    'refresh token',
    { token: 'expired', refreshToken: 'expired' },
    ['/session/refresh', '/entitlement/verify'],
  ],
])(
  'renews a rejected %s once, without failing a question',
  async (_name, changes, renewalPaths) => {
    const session = JSON.stringify({ ...readSession(), ...changes });
    await fixture.secretStore.setSecret(CREDENTIAL_KEYS.sessionToken, session);
    connection.fetch.mockClear();

    await getState().askRelay('Text', 'Who?');
    await getState().askRelay('Text', 'When?');

    const paths = connection.fetch.mock.calls.map(([url]) => new URL(url).pathname);
    expect(paths).toEqual(['/ask', ...renewalPaths, '/ask', '/ask']);
  },
);

it('reconnects a socket whose token was refused, and receives a plan change', async () => {
  const { token } = readSession();
  const refreshSubscription = jest.fn(async () => {});
  const onSubscription = jest.fn();
  const readToken = jest.fn(async () => token).mockResolvedValueOnce('expired');
  const disconnect = connectSocketUpdates({
    ...connection,
    readToken,
    refreshSubscription,
    onSubscription,
  });
  // Once to renew the token, and once after connecting.
  await waitUntil(() => expect(refreshSubscription).toHaveBeenCalledTimes(2));

  await getState().purchasePlan('pro');
  await waitUntil(() => expect(onSubscription).toHaveBeenCalled());
  disconnect();

  expect(onSubscription).toHaveBeenCalledWith(getState().subscription);
});
