import { createEngine } from '../../src/engine/engine';
import { launchRuntime } from '../../test/launchRuntime';
import { createTestServices } from '../../test/testServices';

test('a launch uses no model, PDF engine, font or Skia function', async () => {
  const usedMembers = [];
  const recorder = new Proxy({}, { get: (_, name) => void usedMembers.push(name) });
  const readFontFile = (name) => usedMembers.push(name);
  const engine = createEngine({
    skia: recorder,
    inference: recorder,
    pdfRasterizer: recorder,
    readFontFile,
  });

  await launchRuntime(createTestServices(engine));

  expect(usedMembers).toEqual([]);
});

test('a fresh install makes no request', async () => {
  const { services, setForeground } = await launchRuntime();
  setForeground(true);
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect([...services.relay.requests, ...services.relay.sockets]).toEqual([]);
});

test.each([
  ['a relaunch keeps', false, 'key'],
  ['a reinstall deletes', true, null],
])('%s a provider key in the keystore', async (_, isReinstall, expectedKey) => {
  const { services, stores } = await launchRuntime();
  await stores.settings.getState().writeProviderKey('providerA', 'key');
  if (isReinstall) services.storage.items.clear();

  const relaunch = await launchRuntime(services);

  expect(await relaunch.stores.settings.getState().readProviderKey('providerA')).toBe(expectedKey);
});
