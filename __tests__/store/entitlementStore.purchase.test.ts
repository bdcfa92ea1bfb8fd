import { unavailableBilling } from '../../src/services/billing/unavailableBilling';
import { selectPlan, selectStatus } from '../../src/store/entitlementSelectors';
import { createEntitlementFixture, flushPromises } from '../../test/entitlementFixture';
import { offlineFetch } from '../../test/fetchStubs';

it('is pending until the relay has verified the purchase', async () => {
  const { getState, subscribe } = await createEntitlementFixture().launchApp();
  const transitions = [];
  subscribe((state) => transitions.push(`${selectStatus(state)} ${selectPlan(state)}`));

  expect(await getState().purchasePlan('pro')).toBe('active');

  expect([transitions[0], transitions.at(-1)]).toEqual(['pending free', 'active pro']);
});

it.each([
  ['cancel', 'canceled'],
  ['fail', 'failed'],
])('sends nothing when the store sheet ends in %s', async (mode, expectedResult) => {
  const { billing, relay, launchApp } = createEntitlementFixture();
  const { getState } = await launchApp();
  billing.setMode(mode);

  expect(await getState().purchasePlan('pro')).toBe(expectedResult);
  expect(relay.requests).toEqual([]);
});

it('reports a build without billing', async () => {
  const { getState } = await createEntitlementFixture().launchApp({ billing: unavailableBilling });

  expect(await getState().purchasePlan('pro')).toBe('unavailable');
  expect(await getState().restorePurchases()).toBe('unavailable');
});

it.each([
  ['the phone is offline', offlineFetch],
  ['a gateway fails', async () => new Response('Bad gateway', { status: 502 })],
  ['a captive portal answers', async () => new Response('<html>Sign in</html>')],
  [
    'the store is down',
    async () => Response.json({ plan: 'free', state: 'pending' }, { status: 202 }),
  ],
])('stays pending when %s, and verifies at the next launch', async (_cause, fetch) => {
  const { launchApp, launchSubscribedApp } = createEntitlementFixture();

  expect(selectStatus((await launchSubscribedApp({ fetch })).getState())).toBe('pending');
  expect(selectStatus((await launchApp()).getState())).toBe('active');
});

it('keeps the verified plan while an upgrade is pending', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();
  relay.setMode('500');

  await getState().purchasePlan('pro');

  expect([selectPlan(getState()), getState().pendingPlan]).toEqual(['personal', 'pro']);
});

it('gives up on a receipt that the relay rejects', async () => {
  const { billing, launchApp } = createEntitlementFixture();
  const { getState } = await launchApp();
  jest.spyOn(billing, 'purchase').mockResolvedValue({ plan: 'pro', receipt: 'invalid' });

  expect(await getState().purchasePlan('pro')).toBe('rejected');
  expect(selectStatus(getState())).toBe('none');
});

it('verifies a purchase that completes outside the app', async () => {
  const { billing, launchApp } = createEntitlementFixture();
  const { getState } = await launchApp();

  await billing.emitPurchase('pro');
  await flushPromises();

  expect(selectPlan(getState())).toBe('pro');
});

it('restores a subscription with its usage', async () => {
  const { billing, relay, launchApp } = createEntitlementFixture();
  await billing.purchase('personal');
  relay.updateEntitlement({ questionsUsed: 7 });
  const { getState } = await launchApp();

  expect(await getState().restorePurchases()).toBe('active');
  expect(getState().subscription).toMatchObject({ plan: 'personal', questionsUsed: 7 });
});

it('reports that there is nothing to restore', async () => {
  const { getState } = await createEntitlementFixture().launchApp();

  expect(await getState().restorePurchases()).toBe('not-found');
});

it.each(['answer', '500'])('keeps tokens and receipts out of plain storage (%s)', async (mode) => {
  const { relay, storage, secretStore, launchSubscribedApp } = createEntitlementFixture();
  relay.setMode(mode);

  await launchSubscribedApp();

  expect([...secretStore.items.values()].join()).toContain('fake');
  expect([...storage.items.values()].join()).not.toContain('fake');
});
