import { createLockStore } from '../../src/store/lockStore';

async function createStoreAndUnlock({ hasPasscode = true, isAuthenticated = true } = {}) {
  const store = createLockStore({
    canAuthenticateUser: async () => hasPasscode,
    authenticateUser: async () => isAuthenticated,
  });
  await store.getState().unlockApp('Unlock');
  return store;
}

afterEach(() => jest.useRealTimers());

test('a failed authentication keeps the app locked', async () => {
  const store = await createStoreAndUnlock({ isAuthenticated: false });
  expect(store.getState().isLocked).toBe(true);
});

test('a phone whose passcode was removed unlocks', async () => {
  const store = await createStoreAndUnlock({ hasPasscode: false, isAuthenticated: false });
  expect(store.getState().isLocked).toBe(false);
});

test.each([
  [29, false],
  [31, true],
  [-3600, true],
])('a clock change of %i s in the background sets isLocked to %s', async (seconds, isLocked) => {
  jest.useFakeTimers();
  const store = await createStoreAndUnlock();
  store.getState().setForeground(false);
  jest.setSystemTime(Date.now() + seconds * 1000);
  store.getState().setForeground(true);
  expect(store.getState().isLocked).toBe(isLocked);
});
