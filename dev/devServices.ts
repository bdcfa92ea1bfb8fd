import type { Services } from '../src/services/services';
import { useDevSettings } from './devSettings';
import { createFakeBilling } from './fakeBilling';
import { createFakeRelay } from './fakeRelay';

/** Adds the fake store, and lets the dev panel switch between the local relay and the fake one. */
export function addDevServices(services: Omit<Services, 'billing'>): Services {
  const billing = createFakeBilling({
    storage: services.storage,
    createId: () => services.crypto.randomUUID(),
  });
  const fakeRelay = createFakeRelay();

  useDevSettings.subscribe(async (settings) => {
    const purchase = await billing.restore().catch(() => null);
    billing.setMode(settings.billing);
    if (settings.relay === 'local') return;
    // The fake must know the plan that the local relay has verified.
    fakeRelay.setMode('answer');
    if (purchase)
      await fakeRelay.fetch(`${services.relayUrl}/entitlement/verify`, {
        body: JSON.stringify(purchase),
      });
    fakeRelay.setMode(settings.relay);
  });

  return {
    ...services,
    billing,
    fetch(url, init) {
      const isFaked =
        useDevSettings.getState().relay !== 'local' && url.startsWith(services.relayUrl);
      return isFaked ? fakeRelay.fetch(url, init) : services.fetch(url, init);
    },
  };
}
