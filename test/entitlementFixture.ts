import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeRelay } from '../dev/fakeRelay';
import {
  createEntitlementStore,
  type EntitlementDependencies,
} from '../src/store/entitlementStore';
import { createMemorySecretStore, createMemoryStorage } from './memoryStores';

/** Lets the background work of in-memory fakes finish. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** One phone. Each `launchApp` creates a new store on the same storage, as a relaunch does. */
export function createEntitlementFixture() {
  const relay = createFakeRelay();
  const billing = createFakeBilling({ storage: createMemoryStorage(), createId: randomUUID });
  const storage = createMemoryStorage();
  const secretStore = createMemorySecretStore();

  async function launchApp(overrides: Partial<EntitlementDependencies> = {}) {
    const store = createEntitlementStore({
      storage,
      secretStore,
      billing,
      fetch: (url, init) => relay.fetch(url, init),
      connectLiveUpdates: relay.connectLiveUpdates,
      relayUrl: 'https://relay.test',
      platform: 'ios',
      createId: randomUUID,
      ...overrides,
    });
    await store.getState().initialize();
    await flushPromises();
    return store;
  }

  async function launchSubscribedApp(overrides: Partial<EntitlementDependencies> = {}) {
    const store = await launchApp(overrides);
    await store.getState().purchasePlan('personal');
    return store;
  }

  return { relay, billing, storage, secretStore, launchApp, launchSubscribedApp };
}
