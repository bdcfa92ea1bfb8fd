import { selectPlan, selectStatus } from '../../src/store/entitlementSelectors';
import { createEntitlementFixture, flushPromises } from '../../test/entitlementFixture';
import { offlineFetch } from '../../test/fetchStubs';

const REFUND = { plan: 'free', state: 'expired', questionLimit: 0 };

it('uses no network on a fresh install', async () => {
  const { relay, launchApp } = createEntitlementFixture();
  const { getState } = await launchApp();

  getState().countDocument('a');
  getState().setForeground(false);
  getState().setForeground(true);
  await getState().syncWithRelay();

  expect([...relay.requests, ...relay.sockets]).toEqual([]);
});

it('keeps a paid plan when it launches offline', async () => {
  const { launchApp, launchSubscribedApp } = createEntitlementFixture();
  await launchSubscribedApp();

  expect(selectPlan((await launchApp({ fetch: offlineFetch })).getState())).toBe('personal');
});

it('keeps a paid plan when it launches with a locked keystore', async () => {
  const { secretStore, launchApp, launchSubscribedApp } = createEntitlementFixture();
  await launchSubscribedApp();
  jest.spyOn(secretStore, 'getSecret').mockRejectedValue(new Error('Locked'));

  expect(selectPlan((await launchApp()).getState())).toBe('personal');
});

it('applies a live update at once', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();

  relay.updateEntitlement(REFUND);

  expect(selectStatus(getState())).toBe('expired');
});

it('holds one socket in the foreground and none in the background', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();
  const socketCounts = [];

  for (const isForeground of [true, false, true]) {
    getState().setForeground(isForeground);
    await getState().syncWithRelay();
    socketCounts.push(relay.sockets.size);
  }

  expect(socketCounts).toEqual([1, 0, 1]);
});

it('opens no socket when the app leaves the foreground during a sync', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();

  [false, true, false].forEach(getState().setForeground);
  await flushPromises();

  expect(relay.sockets.size).toBe(0);
});

it('catches up on a change when it returns to the foreground', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();
  getState().setForeground(false);
  relay.updateEntitlement(REFUND);

  getState().setForeground(true);
  await flushPromises();

  expect(selectStatus(getState())).toBe('expired');
});

it('does not let a slow refresh undo a later update', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  const { getState } = await launchSubscribedApp();
  jest.spyOn(relay, 'fetch').mockImplementationOnce(async () => {
    const staleResponse = Response.json(getState().subscription);
    relay.updateEntitlement(REFUND);
    return staleResponse;
  });

  await getState().syncWithRelay();

  expect(selectStatus(getState())).toBe('expired');
});
