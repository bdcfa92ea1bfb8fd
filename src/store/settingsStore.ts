import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { CREDENTIAL_KEYS, STORAGE_KEYS } from '../services/storage/storageKeys';
import type { KeyValueStorage, SecretStore } from '../services/storage/stores';
import type { DirectProviderId } from '../types/chat';
import type { Settings } from '../types/settings';

const DEFAULT_SETTINGS: Settings = {
  providerA: false,
  providerB: false,
  allowCopy: false,
  appLock: false,
  appearance: 'system',
  specialist: 'none',
  hasSeenIntroduction: false,
};

export type SettingsState = {
  settings: Settings;
  initialize(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  readProviderKey(providerId: DirectProviderId): Promise<string | null>;
  /** `null` deletes the key. */
  writeProviderKey(providerId: DirectProviderId, key: string | null): Promise<void>;
};

type Dependencies = { storage: KeyValueStorage; secretStore: SecretStore };

export function createSettingsStore({
  storage,
  secretStore,
}: Dependencies): StoreApi<SettingsState> {
  return createStore<SettingsState>()(
    persist(
      (set, get, api) => ({
        settings: DEFAULT_SETTINGS,
        async initialize() {
          await api.persist.rehydrate();
          // The defaults would switch the app lock off.
          if (!api.persist.hasHydrated())
            throw new Error(`Reading "${STORAGE_KEYS.settings}" failed`);
        },
        updateSettings: (changes) => void set({ settings: { ...get().settings, ...changes } }),
        readProviderKey: (providerId) => secretStore.getSecret(CREDENTIAL_KEYS[providerId]),
        writeProviderKey: (providerId, key) =>
          key === null
            ? secretStore.deleteSecret(CREDENTIAL_KEYS[providerId])
            : secretStore.setSecret(CREDENTIAL_KEYS[providerId], key),
      }),
      {
        name: STORAGE_KEYS.settings,
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ settings }) => ({ settings }),
        skipHydration: true,
      },
    ),
  );
}
