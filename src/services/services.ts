import type { Engine } from '../engine/engine';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { ModelCache } from './downloads/modelCache';
import type { Fetch } from './http/http';
import type { Pickers } from './pickers/pickers';
import type { createDirectProvider } from './providers/directProvider';
import type { ConnectLiveUpdates } from './relay/liveUpdates';
import type { Sharing } from './share/sharing';
import type { FileStore, KeyValueStorage, SecretStore } from './storage/stores';
import type { WebCrypto } from './storage/vaultKey';
import type { System } from './system/system';

/** Everything that an entry point hands to the app. */
export type Services = {
  platform: 'ios' | 'android';
  engine: Engine;
  crypto: WebCrypto;
  encodeBase64(bytes: Uint8Array): string;
  readSampleDocument(): Promise<Uint8Array>;

  storage: KeyValueStorage;
  secretStore: SecretStore;
  fileStore: FileStore;
  modelCache: ModelCache;

  camera: Camera;
  pickers: Pickers;
  sharing: Sharing;
  system: System;

  /** Empty in a build that has no relay. */
  relayUrl: string;
  fetch: Fetch;
  connectLiveUpdates: ConnectLiveUpdates;
  createDirectProvider: typeof createDirectProvider;
  billing: Billing;
};
