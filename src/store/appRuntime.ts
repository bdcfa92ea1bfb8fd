import type { StoreApi } from 'zustand';
import type { Services } from '../services/services';
import { BatchRepository } from '../services/storage/batchRepository';
import { SavedFileRepository } from '../services/storage/savedFileRepository';
import { CREDENTIAL_KEYS, STORAGE_KEYS } from '../services/storage/storageKeys';
import { createVault, type Vault } from '../services/storage/vault';
import { type BatchState, createBatchStore } from './batch/batchStore';
import { type ConversationState, createConversationStore } from './conversationStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createLockStore, type LockState } from './lockStore';
import type { NoticeListener } from './notices';
import { createSavedFileStore, type SavedFileState } from './savedFileStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSpecialistStore, type SpecialistState } from './specialistStore';
import { createValueListStore, type ValueListState } from './valueListStore';

export type StoreStates = {
  batch: BatchState;
  chat: ConversationState;
  entitlement: EntitlementState;
  lock: LockState;
  savedFiles: SavedFileState;
  settings: SettingsState;
  specialists: SpecialistState;
  valueLists: ValueListState;
};

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** One run of the app, from launch to kill. */
export type AppRuntime = {
  services: Services;
  stores: Stores;
  vault: Vault;
  /** Loads what is stored. After a rejection, it can be called again. */
  initialize(): Promise<void>;
  setForeground(isForeground: boolean): void;
};

async function deleteStaleCredentials({ storage, secretStore }: Services): Promise<void> {
  if (await storage.getItem(STORAGE_KEYS.installMarker)) return;
  for (const key of Object.values(CREDENTIAL_KEYS)) await secretStore.deleteSecret(key);
  await storage.setItem(STORAGE_KEYS.installMarker, '1');
}

export function createAppRuntime(services: Services, onNotice: NoticeListener): AppRuntime {
  const { engine, sharing, system } = services;
  const createId = (): string => services.crypto.randomUUID();
  const vault = createVault(services);
  const savedFileRepository = new SavedFileRepository(vault);

  const settingsStore = createSettingsStore(services);
  const entitlementStore = createEntitlementStore({ ...services, createId });
  const specialistStore = createSpecialistStore(services);
  const valueListStore = createValueListStore(vault, onNotice);
  const batchStore = createBatchStore({
    engine,
    repository: new BatchRepository(vault),
    entitlementStore,
    specialistStore,
    valueListStore,
    createId,
    onNotice,
  });
  const stores: Stores = {
    batch: batchStore,
    chat: createConversationStore({
      services,
      batchStore,
      entitlementStore,
      settingsStore,
      valueListStore,
    }),
    entitlement: entitlementStore,
    lock: createLockStore(system),
    savedFiles: createSavedFileStore({
      engine,
      repository: savedFileRepository,
      batchStore,
      createId,
    }),
    settings: settingsStore,
    specialists: specialistStore,
    valueLists: valueListStore,
  };

  return {
    services,
    stores,
    vault,
    async initialize() {
      await system.applyLaunchProtections();
      sharing.deleteExpiredFiles();
      await deleteStaleCredentials(services);
      await savedFileRepository.deleteIncompleteFiles();
      for (const store of [
        settingsStore,
        valueListStore,
        batchStore,
        entitlementStore,
        specialistStore,
      ]) {
        await store.getState().initialize();
      }
    },
    setForeground(isForeground) {
      stores.lock.getState().setForeground(isForeground);
      entitlementStore.getState().setForeground(isForeground);
      if (!isForeground) return;
      sharing.deleteExpiredFiles();
      void specialistStore.getState().refreshModels();
    },
  };
}
