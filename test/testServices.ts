import { webcrypto } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeRelay } from '../dev/fakeRelay';
import type { Engine } from '../src/engine/engine';
import type { ViewfinderProps } from '../src/services/camera/camera';
import { createDirectProvider } from '../src/services/providers/directProvider';
import type { Services } from '../src/services/services';
import type { ExportFile } from '../src/services/share/sharing';
import type { WebCrypto } from '../src/services/storage/vaultKey';
import { LETTER_TEXT } from './fakeEngine';
import { createMemoryModelCache } from './memoryModelCache';
import {
  createMemoryFileStore,
  createMemorySecretStore,
  createMemoryStorage,
} from './memoryStores';

const readLetter = async (): Promise<Uint8Array> => new TextEncoder().encode(LETTER_TEXT);

function Viewfinder({ ref, onReady }: ViewfinderProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: readLetter }));
  useEffect(onReady, [onReady]);
  return null;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone, in memory. It outlives a launch, and records what leaves it. */
export function createTestServices(engine: Engine) {
  const relay = createFakeRelay();
  const sharedFiles: ExportFile[] = [];
  const savedPhotos: ExportFile[] = [];
  const stores = {
    storage: createMemoryStorage(),
    secretStore: createMemorySecretStore(),
    fileStore: createMemoryFileStore(),
    modelCache: createMemoryModelCache(),
  };
  const billing = createFakeBilling({ storage: createMemoryStorage(), createId: () => 'account' });
  let clipboardText = '';
  const services: Services = {
    ...stores,
    platform: 'ios',
    engine,
    crypto: webcrypto as WebCrypto,
    encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
    readSampleDocument: readLetter,
    camera: { Viewfinder, hasPermission: async () => true, requestPermission: async () => true },
    pickers: { pickFiles: async () => [], pickPhotos: async () => [] },
    sharing: {
      shareFile: async (file) => void sharedFiles.push(file),
      printPdf: async (bytes) => void sharedFiles.push({ stem: 'print', extension: 'pdf', bytes }),
      requestPhotoPermission: async () => true,
      saveToPhotos: async (file) => void savedPhotos.push(file),
      deleteExpiredFiles() {},
    },
    system: {
      async applyLaunchProtections() {},
      subscribeToConnectivity: () => () => {},
      canAuthenticateUser: async () => true,
      authenticateUser: async () => true,
      writeClipboard: async (text) => void (clipboardText = text),
      readClipboard: async () => clipboardText,
      playHaptic() {},
      async openAppSettings() {},
      async openSubscriptionSettings() {},
    },
    relayUrl: 'https://relay.test',
    fetch: relay.fetch,
    connectLiveUpdates: relay.connectLiveUpdates,
    createDirectProvider,
    billing,
  };
  return { ...services, ...stores, billing, relay, sharedFiles, savedPhotos };
}
