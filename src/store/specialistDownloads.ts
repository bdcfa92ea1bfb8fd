import { type DownloadDependencies, downloadModel } from '../services/downloads/downloadModel';
import { deleteModelFiles, getModelName, getPartialName } from '../services/downloads/modelFiles';
import { DownloadError, fetchRelease } from '../services/downloads/specialistClient';
import type { SpecialistKind } from '../types/specialist';
import type { SpecialistModel, SpecialistRelease } from '../types/specialistModel';

export interface SpecialistDownloads {
  /** Joins the download that is already running for the kind, if there is one. */
  startDownload(release: SpecialistRelease): Promise<boolean>;
  /** Resolves once the download no longer touches the cache or the state. */
  pauseDownload(kind: SpecialistKind): Promise<void>;
  /** Deletes the files that are neither the installed model nor the unfinished download. */
  deleteUnusedFiles(kind: SpecialistKind): Promise<void>;
}

/** A model with no unfinished download. */
export function buildIdleModel(
  kind: SpecialistKind,
  installed: SpecialistRelease | null = null,
): SpecialistModel {
  return {
    kind,
    state: installed ? 'ready' : 'absent',
    bytes: installed?.bytes ?? 0,
    progress: installed ? 1 : 0,
    errorCode: null,
    installed,
    target: null,
    wasCleared: false,
  };
}

export function createSpecialistDownloads(
  dependencies: DownloadDependencies,
  getModel: (kind: SpecialistKind) => SpecialistModel,
  updateModel: (kind: SpecialistKind, changes: Partial<SpecialistModel>) => void,
): SpecialistDownloads {
  const downloadsByKind = new Map<
    SpecialistKind,
    { controller: AbortController; result: Promise<boolean> }
  >();

  function deleteUnusedFiles(kind: SpecialistKind): Promise<void> {
    const { installed, target } = getModel(kind);
    const keptNames = [installed && getModelName(installed), target && getPartialName(target)];
    return deleteModelFiles(
      dependencies.modelCache,
      kind,
      keptNames.filter((name) => name !== null),
    );
  }

  /** Resolves to `false` when the relay's file is no longer `target`. */
  async function installRelease(target: SpecialistRelease, signal: AbortSignal): Promise<boolean> {
    const { kind, bytes, sha256 } = target;
    const previous = getModel(kind);
    const progress = previous.target?.sha256 === sha256 ? previous.progress : 0;
    updateModel(kind, { state: 'downloading', target, bytes, progress, errorCode: null });
    await deleteUnusedFiles(kind);

    const onProgress = (progress: number): void => updateModel(kind, { progress });
    const result = await downloadModel(dependencies, target, { signal, onProgress });
    if (result === 'outdated') return false;
    updateModel(kind, buildIdleModel(kind, target));
    await deleteUnusedFiles(kind);
    return true;
  }

  async function runDownload(release: SpecialistRelease, signal: AbortSignal): Promise<boolean> {
    const { kind } = release;
    try {
      if (await installRelease(release, signal)) return true;
      if (await installRelease(await fetchRelease(dependencies, kind, signal), signal)) return true;
      throw new DownloadError('unavailable');
    } catch (error) {
      const errorCode = error instanceof DownloadError ? error.code : 'corrupt';
      updateModel(kind, signal.aborted ? { state: 'paused' } : { state: 'error', errorCode });
      return false;
    } finally {
      downloadsByKind.delete(kind);
    }
  }

  return {
    startDownload(release) {
      const runningDownload = downloadsByKind.get(release.kind);
      if (runningDownload) return runningDownload.result;
      const controller = new AbortController();
      const result = runDownload(release, controller.signal);
      downloadsByKind.set(release.kind, { controller, result });
      return result;
    },
    async pauseDownload(kind) {
      const download = downloadsByKind.get(kind);
      download?.controller.abort();
      await download?.result;
    },
    deleteUnusedFiles,
  };
}
