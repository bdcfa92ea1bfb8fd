import type { SpecialistKind } from './specialist';

/** One version of a model, as the relay's manifest lists it. */
export type SpecialistRelease = {
  kind: SpecialistKind;
  version: string;
  bytes: number;
  sha256: string;
};

export type DownloadErrorCode =
  | 'not-configured'
  | 'network'
  /** The relay failed, or does not have the model. */
  | 'unavailable'
  | 'no-space'
  /** The file does not match its SHA-256, or cannot be read back. */
  | 'corrupt';

export type SpecialistModel = {
  kind: SpecialistKind;
  state: 'absent' | 'downloading' | 'paused' | 'ready' | 'error';
  /** The size of the download or of the installed model; 0 when absent. */
  bytes: number;
  /** From 0 to 1. */
  progress: number;
  /** Set only in the `error` state. */
  errorCode: DownloadErrorCode | null;
  /** The verified model in the cache. It stays usable while an update downloads. */
  installed: SpecialistRelease | null;
  /** What the unfinished download is for. */
  target: SpecialistRelease | null;
  /** Whether the model is absent because the system cleared the cache. */
  wasCleared: boolean;
};
