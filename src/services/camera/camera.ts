import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to an upright JPEG. */
  takePhoto(): Promise<Uint8Array>;
}

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export interface Camera {
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
}
