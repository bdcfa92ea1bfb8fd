import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DownloadDependencies } from '../services/downloads/downloadModel';
import { getModelName, isModelCached } from '../services/downloads/modelFiles';
import { fetchManifest, fetchRelease } from '../services/downloads/specialistClient';
import { STORAGE_KEYS } from '../services/storage/storageKeys';
import type { KeyValueStorage } from '../services/storage/stores';
import { SPECIALIST_KINDS, type SpecialistKind } from '../types/specialist';
import type { SpecialistModel, SpecialistRelease } from '../types/specialistModel';
import { buildIdleModel, createSpecialistDownloads } from './specialistDownloads';

export type SpecialistState = {
  models: Record<SpecialistKind, SpecialistModel>;
  /** Resolves once the stored state is loaded and checked. Downloads continue in the background. */
  initialize(): Promise<void>;
  /** Rechecks the cache, and continues downloads that a kill or a lost connection interrupted. */
  refreshModels(): Promise<void>;
  /** Rechecks the cache. The URI differs between versions. */
  findModelUri(kind: SpecialistKind): Promise<string | null>;
  /** Fetches the manifest, for the download prompt. Rejects with a `DownloadError`. */
  fetchRelease(kind: SpecialistKind): Promise<SpecialistRelease>;
  /** Lists the newer releases of installed models. Rejects with a `DownloadError`. */
  checkForUpdates(): Promise<SpecialistRelease[]>;
  /** Resolves to `true` once the model is ready, and to `false` after an error, pause or cancel. */
  startDownload(release: SpecialistRelease): Promise<boolean>;
  /** Continues from the `paused` or `error` state. Resolves like `startDownload`. */
  resumeDownload(kind: SpecialistKind): Promise<boolean>;
  pauseDownload(kind: SpecialistKind): Promise<void>;
  /** Discards the unfinished download, and keeps an installed model. */
  cancelDownload(kind: SpecialistKind): Promise<void>;
  deleteModel(kind: SpecialistKind): Promise<void>;
};

export type SpecialistDependencies = DownloadDependencies & { storage: KeyValueStorage };

export function createSpecialistStore(
  dependencies: SpecialistDependencies,
): StoreApi<SpecialistState> {
  const { storage, modelCache } = dependencies;

  return createStore<SpecialistState>()(
    persist(
      (set, get, api) => {
        const getModel = (kind: SpecialistKind): SpecialistModel => get().models[kind];
        const downloads = createSpecialistDownloads(dependencies, getModel, updateModel);

        function updateModel(kind: SpecialistKind, changes: Partial<SpecialistModel>): void {
          set({ models: { ...get().models, [kind]: { ...getModel(kind), ...changes } } });
        }

        async function checkCache(kind: SpecialistKind): Promise<void> {
          const { installed } = getModel(kind);
          if (!installed || (await isModelCached(modelCache, installed))) return;
          // An update may have replaced the file during the check.
          if (getModel(kind).installed !== installed) return;
          const clearedModel = { ...buildIdleModel(kind), wasCleared: true };
          updateModel(kind, getModel(kind).target ? { installed: null } : clearedModel);
        }

        return {
          models: {
            insurance: buildIdleModel('insurance'),
            veterinary: buildIdleModel('veterinary'),
          },

          async initialize() {
            await api.persist.rehydrate();
            await get().refreshModels();
          },
          async refreshModels() {
            for (const kind of SPECIALIST_KINDS) {
              await checkCache(kind);
              const { state, errorCode } = getModel(kind);
              const isInterrupted = state === 'downloading' || errorCode === 'network';
              if (isInterrupted) void get().resumeDownload(kind);
            }
          },
          async findModelUri(kind) {
            await checkCache(kind);
            const { installed } = getModel(kind);
            return installed && modelCache.getUri(getModelName(installed));
          },
          fetchRelease: (kind) => fetchRelease(dependencies, kind),
          async checkForUpdates() {
            const releases = await fetchManifest(dependencies);
            return Object.values(get().models).flatMap(({ installed }) =>
              releases.filter(
                ({ kind, sha256 }) => kind === installed?.kind && sha256 !== installed.sha256,
              ),
            );
          },
          startDownload: downloads.startDownload,
          async resumeDownload(kind) {
            const { target, installed } = getModel(kind);
            return target ? downloads.startDownload(target) : installed !== null;
          },
          pauseDownload: downloads.pauseDownload,
          async cancelDownload(kind) {
            await downloads.pauseDownload(kind);
            updateModel(kind, buildIdleModel(kind, getModel(kind).installed));
            await downloads.deleteUnusedFiles(kind);
          },
          async deleteModel(kind) {
            await downloads.pauseDownload(kind);
            updateModel(kind, buildIdleModel(kind));
            await downloads.deleteUnusedFiles(kind);
          },
        };
      },
      {
        name: STORAGE_KEYS.specialists,
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ models }) => ({ models }),
        skipHydration: true,
      },
    ),
  );
}
