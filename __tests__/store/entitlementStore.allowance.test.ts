import { createEntitlementFixture } from '../../test/entitlementFixture';

it('counts a document once, however often it is approved', async () => {
  const { getState } = await createEntitlementFixture().launchApp();

  getState().countDocument('a');
  getState().countDocument('a');

  expect(getState().freeUsed).toBe(1);
});

it('blocks a third document, but not the two that were counted', async () => {
  const { getState } = await createEntitlementFixture().launchApp();

  expect(['a', 'b', 'c', 'a'].map(getState().countDocument)).toEqual([true, true, false, true]);
});

it('neither counts nor blocks documents on a paid plan', async () => {
  const { getState } = await createEntitlementFixture().launchSubscribedApp();

  expect(['a', 'b', 'c'].map(getState().countDocument)).toEqual([true, true, true]);
  expect(getState().freeUsed).toBe(0);
});

it('does not unlock documents while a purchase is pending', async () => {
  const { relay, launchSubscribedApp } = createEntitlementFixture();
  relay.setMode('500');
  const { getState } = await launchSubscribedApp();

  expect(['a', 'b', 'c'].map(getState().countDocument)).toEqual([true, true, false]);
});

it('keeps the count and the install id across launches', async () => {
  const { launchApp } = createEntitlementFixture();
  const { installId, countDocument } = (await launchApp()).getState();
  countDocument('a');

  expect((await launchApp()).getState()).toMatchObject({ installId, freeUsed: 1 });
});

it('reads version 1 of the stored state', async () => {
  const { storage, launchApp } = createEntitlementFixture();
  const state = {
    installId: 'id',
    freeUsed: 2,
    countedDocumentIds: ['a', 'b'],
    subscription: null,
    pendingPlan: null,
  };
  await storage.setItem('inkover.entitlement', JSON.stringify({ state, version: 1 }));

  expect((await launchApp()).getState()).toMatchObject(state);
});

it('does not overwrite the stored state when reading it fails', async () => {
  const { storage, launchApp } = createEntitlementFixture();
  (await launchApp()).getState().countDocument('a');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(launchApp()).rejects.toThrow('inkover.entitlement');

  expect((await launchApp()).getState().freeUsed).toBe(1);
});
